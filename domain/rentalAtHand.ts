import type { Day } from './dates';
import type { Id } from './fields';
import { urgencyOf } from './lateness';
import { bookingsOf, holderOf } from './lookups';
import type { Records } from './records';
import type { Booking } from './rental';

/** The rental that a case lying on the counter is about: coming back, or leaving today. */
export function rentalAtHand(
  records: Records,
  caseId: Id,
  today: Day,
): Booking | undefined {
  return (
    holderOf(records, caseId) ??
    bookingsOf(records, caseId).find(
      booking => urgencyOf(booking, today) === 'Leaving today',
    )
  );
}
