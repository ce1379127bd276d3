import { deleteClosedRental, deleteRental } from '@domain/commands/deletion';
import { whyRentalMustStay } from '@domain/mustStay';
import type { Rental } from '@domain/rental';
import { Dialog } from '@app/components/overlays/Dialog';
import { useCommand } from '@app/hooks/useCommand';
import { useFinish } from '@app/navigation/useFinish';

export function DeleteRentalDialog({
  rental,
  onDismiss,
}: {
  rental: Rental;
  onDismiss: () => void;
}) {
  const run = useCommand();
  const finish = useFinish();

  async function confirm() {
    const deleted =
      rental.status === 'closed'
        ? run(deleteClosedRental, rental)
        : run(deleteRental, rental.id);
    if (await deleted) finish.back();
  }

  const reason = whyRentalMustStay(rental);
  if (reason)
    return (
      <Dialog
        title="The case is still out"
        message={reason}
        dismissLabel="OK"
        onDismiss={onDismiss}
      />
    );
  return (
    <Dialog
      title="Delete this rental?"
      message={`The rental of ${rental.traveller} and its history will be gone for good. Any hold on the case stays.`}
      confirm={{ label: 'Delete rental', tone: 'red', onPress: confirm }}
      onDismiss={onDismiss}
    />
  );
}
