import { useState } from 'react';

import { type Action, IconButton } from '../Button';
import { ActionRow } from '../Row';
import { Dialog } from './Dialog';

/** The header button that holds a screen's less common actions. */
export function MoreMenu({
  title,
  actions,
}: {
  title: string;
  actions: Action[];
}) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        label="More"
        icon="dots-horizontal"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog title={title} onDismiss={() => setOpen(false)}>
          {actions.map(action => (
            <ActionRow
              key={action.label}
              {...action}
              onPress={() => {
                setOpen(false);
                action.onPress();
              }}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}
