import { unassignCase } from '@domain/commands/bookings';
import { closeRental } from '@domain/commands/returns';
import type { OpenRental } from '@domain/rental';
import { Button } from '@app/components/Button';
import { useFeedback } from '@app/components/overlays/Feedback';
import { useCommand } from '@app/hooks/useCommand';
import { useStack } from '@app/navigation/routes';
import { useFinish } from '@app/navigation/useFinish';

/** The bottom bar of an open rental. */
export function NextStep({
  rental,
  isBlocked,
}: {
  rental: OpenRental;
  isBlocked: boolean;
}) {
  const rentalId = rental.id;
  const stack = useStack();
  const finish = useFinish();
  const run = useCommand();
  const { toast } = useFeedback();

  async function close() {
    if (!(await run(closeRental, rentalId))) return;
    finish.back();
    toast('Closed. The rental is in the archive.');
  }

  switch (rental.status) {
    case 'draft':
      return (
        <>
          <Button
            kind="tinted"
            label="Edit"
            onPress={() => stack.navigate('Intake', { rentalId })}
          />
          <Button
            label="Match"
            onPress={() => stack.navigate('Matcher', { rentalId })}
          />
        </>
      );
    case 'assigned':
      return (
        <>
          <Button
            kind="tinted"
            label="Unassign"
            onPress={() => run(unassignCase, rentalId)}
          />
          <Button
            label="Start handoff"
            disabled={isBlocked}
            onPress={() => stack.navigate('Handoff', { rentalId })}
          />
        </>
      );
    case 'handed_out':
      return (
        <Button
          label="Start return"
          onPress={() => stack.navigate('Return', { rentalId })}
        />
      );
    case 'returned':
      return (
        <Button
          label="Close"
          icon="archive-arrow-down-outline"
          onPress={close}
        />
      );
  }
}
