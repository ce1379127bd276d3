import { reportLost } from '@domain/commands/returns';
import { type Id, reasonSchema } from '@domain/fields';
import { NoteDialog } from '@app/components/overlays/NoteDialog';
import { useCommand } from '@app/hooks/useCommand';

export function LostCaseDialog({
  rentalId,
  onDismiss,
}: {
  rentalId: Id;
  onDismiss: () => void;
}) {
  const run = useCommand();
  return (
    <NoteDialog
      title="End without a return?"
      message="This records an exception with no inspection, and puts the case on hold. The rental can then be closed."
      field={{
        label: 'Reason',
        placeholder: 'What happened to the case?',
        schema: reasonSchema,
      }}
      confirm={{ label: 'Record exception', tone: 'red' }}
      onConfirm={reason => run(reportLost, { rentalId, reason })}
      onDismiss={onDismiss}
    />
  );
}
