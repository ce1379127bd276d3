import { useState } from 'react';

import type { Case } from '@domain/case';
import { placeHold } from '@domain/commands/holds';
import { reasonSchema } from '@domain/fields';
import { NoteDialog } from '@app/components/overlays/NoteDialog';
import { useCommand } from '@app/hooks/useCommand';
import { useServices } from '@app/services/Services';

export function PlaceHoldDialog({
  suitcase,
  onDismiss,
}: {
  suitcase: Case;
  onDismiss: () => void;
}) {
  const run = useCommand();
  const [id] = useState(useServices().newId);
  return (
    <NoteDialog
      title="Put this case on hold?"
      message={`${suitcase.tag} can’t be matched or handed out until the hold is released.`}
      field={{
        label: 'Reason',
        placeholder: 'What is wrong with it?',
        schema: reasonSchema,
      }}
      confirm={{ label: 'Place hold' }}
      onConfirm={reason => run(placeHold, { id, caseId: suitcase.id, reason })}
      onDismiss={onDismiss}
    />
  );
}
