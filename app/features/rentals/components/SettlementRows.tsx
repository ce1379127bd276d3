import type { Day } from '@domain/dates';
import { calculateUsage, formatLateness } from '@domain/lateness';
import { plural } from '@domain/plural';
import type { Booking, ClosedRental } from '@domain/rental';
import { Row } from '@app/components/Row';
import { Detail } from '@app/components/Text';
import { useMoney } from '@app/store/hooks';

interface Props {
  rental: Booking | ClosedRental;
  /** Null until the case is back. */
  returnedOn: Day | null;
}

/** What there is to settle: the deposit agreed, and the days really used. */
export function SettlementRows({ rental, returnedOn }: Props) {
  const money = useMoney();
  const usage =
    returnedOn === null ? undefined : calculateUsage(rental, returnedOn);
  return (
    <>
      {rental.depositAmount !== null && (
        <Row
          title="Deposit agreed"
          detail={rental.depositNote}
          value={money(rental.depositAmount)}
        />
      )}
      {usage && (
        <Row
          title={`Estimate for ${plural(usage.dayCount, 'day')} used`}
          detail={
            <Detail colour={usage.daysLate > 0 ? 'red' : 'secondary'}>
              {formatLateness(usage.daysLate)}
            </Detail>
          }
          value={money(usage.estimate)}
        />
      )}
    </>
  );
}
