import type { Id } from './fields';
import { bookingsOf, holdsOf } from './lookups';
import type { Records } from './records';
import type { Rental } from './rental';

export function whyRentalMustStay(rental: Rental): string | undefined {
  if (rental.status !== 'handed_out') return undefined;
  return `${rental.traveller} still has ${rental.caseTerms.tag}. A rental that is handed out can’t be deleted until it is returned.`;
}

export function whyCaseMustStay(
  records: Records,
  caseId: Id,
): string | undefined {
  const [booking] = bookingsOf(records, caseId);
  if (booking)
    return `This case can’t be deleted while the rental of ${booking.traveller} is open.`;
  if (holdsOf(records, caseId).length > 0)
    return 'This case can’t be deleted while it is on hold.';
  return undefined;
}
