import { describeObstacle, type Obstacle } from '@domain/availability';
import type { Booking } from '@domain/rental';
import { Notice } from '@app/components/Notice';
import { useToday } from '@app/hooks/useToday';
import { useStack } from '@app/navigation/routes';

/** Says why the booked case can't leave today, and offers another. */
export function HandoffNotice({
  booking,
  obstacle,
}: {
  booking: Booking;
  obstacle: Obstacle;
}) {
  const stack = useStack();
  const today = useToday();

  // Another booking before the departure date is normal, and only rules out an early handoff.
  if (obstacle.kind === 'date clash' && today < booking.departDate) {
    return (
      <Notice
        tone="blue"
        icon="information-outline"
        message={`${booking.caseTerms.tag} can’t be collected early: it is ${describeObstacle(obstacle)}.`}
      />
    );
  }
  return (
    <Notice
      tone="amber"
      message={`${booking.caseTerms.tag} can’t leave today: it is ${describeObstacle(obstacle)}.`}
      actions={[
        {
          label: 'Find another case',
          onPress: () => stack.navigate('Matcher', { rentalId: booking.id }),
        },
      ]}
    />
  );
}
