import type { Case } from '@domain/case';
import { saveCase } from '@domain/commands/cases';
import { deleteCase } from '@domain/commands/deletion';
import { whyCaseMustStay } from '@domain/mustStay';
import { Dialog } from '@app/components/overlays/Dialog';
import { useCommand } from '@app/hooks/useCommand';
import { useFinish } from '@app/navigation/useFinish';
import { useRecords } from '@app/store/hooks';

export function DeleteCaseDialog({
  suitcase,
  onDismiss,
}: {
  suitcase: Case;
  onDismiss: () => void;
}) {
  const { id, tag, retired } = suitcase;
  const run = useCommand();
  const finish = useFinish();
  const reason = whyCaseMustStay(useRecords(), id);

  async function retire() {
    if (await run(saveCase, { id, details: { ...suitcase, retired: true } }))
      onDismiss();
  }

  async function remove() {
    if (await run(deleteCase, id)) finish.back();
  }

  if (reason && retired)
    return (
      <Dialog
        title="This case is in use"
        message={reason}
        dismissLabel="OK"
        onDismiss={onDismiss}
      />
    );
  if (reason) {
    return (
      <Dialog
        title="Retire it instead?"
        message={`${reason} Retiring takes it out of matching and keeps its history.`}
        confirm={{ label: 'Retire case', onPress: retire }}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Dialog
      title="Delete this case?"
      message={`${tag} and its past holds will be gone for good. Its closed rentals stay in the archive.`}
      confirm={{ label: 'Delete case', tone: 'red', onPress: remove }}
      onDismiss={onDismiss}
    />
  );
}
