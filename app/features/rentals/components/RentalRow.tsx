import { memo } from 'react';

import { handoffObstacle } from '@domain/availability';
import { type Day, formatTrip } from '@domain/dates';
import { urgencyOf } from '@domain/lateness';
import type { Rental } from '@domain/rental';
import { STATUS_LOOKS } from '@app/components/looks';
import { LinkRow } from '@app/components/Row';
import { Tag } from '@app/components/Text';
import { useStack } from '@app/navigation/routes';
import { useCounter } from '@app/store/hooks';

import { rentalChips } from '../rentalChips';

export const RentalRow = memo(function RentalRow({
  rental,
  today,
}: {
  rental: Rental;
  today: Day;
}) {
  const stack = useStack();
  const obstacle = useCounter(({ records }) =>
    rental.status === 'assigned'
      ? handoffObstacle(records, rental, today)?.kind
      : undefined,
  );
  // In a list, only what needs attention earns a chip.
  const chips = rentalChips(rental, today, obstacle).filter(
    ({ tone }) => tone !== 'green',
  );
  const { icon, tone } = STATUS_LOOKS[rental.status];

  function open() {
    if (rental.status !== 'closed')
      return stack.navigate('Rental', { rentalId: rental.id });
    const { id, caseId, departDate } = rental;
    stack.navigate('ClosedRental', { id, caseId, departDate });
  }

  return (
    <LinkRow
      icon={icon}
      tone={urgencyOf(rental, today) === 'Overdue' ? 'red' : tone}
      title={rental.traveller}
      detail={
        <>
          {rental.destination} · {formatTrip(rental, today)}
          {rental.caseTerms && (
            <>
              {' '}
              · <Tag>{rental.caseTerms.tag}</Tag>
            </>
          )}
        </>
      }
      chips={chips}
      onPress={open}
    />
  );
});
