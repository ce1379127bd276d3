import { reportLost } from '@domain/commands/returns';
import { type Id, reasonSchema } from '@domain/fields';
import { NoteDialog } from '@app/components/overlays/NoteDialog';
import { useCommand } from '@app/hooks/useCommand';

interface Props {
  rentalId: Id;
  onSaved?: () => void;
  onDismiss: () => void;
}

export const LOST_CASE_ACTION = {
  label: 'Case lost or tag unreadable',
  icon: 'bag-suitcase-off-outline',
} as const;

export function LostCaseDialog({ rentalId, onSaved, onDismiss }: Props) {
  const run = useCommand();

  async function saveReason(reason: string) {
    const isSaved = await run(reportLost, { rentalId, reason });
    if (isSaved) onSaved?.();
    return isSaved;
  }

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
      onConfirm={saveReason}
      onDismiss={onDismiss}
    />
  );
}
