import type { Day } from '@domain/dates';
import { actualUse, formatLateness } from '@domain/lateness';
import { plural } from '@domain/plural';
import type { Booking, ClosedRental } from '@domain/rental';
import { Row } from '@app/components/Row';
import { Detail } from '@app/components/Text';
import { useMoney } from '@app/store/hooks';

interface Props {
  rental: Booking | ClosedRental;
  /** Null until the case is back. */
  backOn: Day | null;
}

/** What there is to settle: the deposit agreed, and the days really used. */
export function SettlementRows({ rental, backOn }: Props) {
  const money = useMoney();
  const used = backOn === null ? undefined : actualUse(rental, backOn);
  return (
    <>
      {rental.depositAmount !== null && (
        <Row
          title="Deposit agreed"
          detail={rental.depositNote}
          value={money(rental.depositAmount)}
        />
      )}
      {used && (
        <Row
          title={`Estimate for ${plural(used.days, 'day')} used`}
          detail={
            <Detail colour={used.daysLate > 0 ? 'red' : 'secondary'}>
              {formatLateness(used.daysLate)}
            </Detail>
          }
          value={money(used.estimate)}
        />
      )}
    </>
  );
}
