import { useState } from 'react';
import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';

import { Dialog } from './Dialog';

/** Asks before the clerk backs out of a screen with unsaved changes. */
export function DiscardGuard({ when }: { when: boolean }) {
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction>();

  usePreventRemove(when, ({ data: { action } }) => {
    // A screen that has saved leaves by resetting the stack: see useFinish.
    if (action.type === 'RESET') navigation.dispatch(action);
    else setHeldBack(action);
  });

  if (!heldBack) return null;
  return (
    <Dialog
      title="Discard changes?"
      message="What you entered here has not been saved."
      dismissLabel="Keep editing"
      onDismiss={() => setHeldBack(undefined)}
      confirm={{
        label: 'Discard',
        tone: 'red',
        onPress: () => navigation.dispatch(heldBack),
      }}
    />
  );
}
