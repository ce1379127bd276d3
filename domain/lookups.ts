import type { Case } from './case';
import type { Id } from './fields';
import { groupBy } from './groupBy';
import type { Hold } from './hold';
import { memoize } from './memoize';
import type { Records } from './records';
import type { Booking, RentalEvent } from './rental';
import { compareTags, stripReaderPrefix, tagKey } from './tags';

const casesByTag = memoize(
  (cases: Records['cases']) =>
    new Map([...cases.values()].map(each => [tagKey(each.tag), each])),
);
const bookingsByCase = memoize((rentals: Records['rentals']) =>
  groupBy(
    [...rentals.values()].filter(rental => rental.status !== 'draft'),
    booking => booking.caseId,
  ),
);
const holdsByCase = memoize((holds: Records['holds']) =>
  groupBy(holds.values(), hold => hold.caseId),
);
const eventsByRental = memoize((events: Records['events']) =>
  groupBy(events.values(), event => event.rentalId),
);

export const inTagOrder = memoize((cases: Records['cases']) =>
  [...cases.values()].sort((a, b) => compareTags(a.tag, b.tag)),
);

export function caseWithTag(records: Records, tag: string): Case | undefined {
  return casesByTag(records.cases).get(tagKey(tag));
}

/** Looks up a tag that was typed into a search box, by hand or by a hardware scanner. */
export function findCaseByTypedTag(
  records: Records,
  input: string,
): Case | undefined {
  return (
    caseWithTag(records, input) ??
    caseWithTag(records, stripReaderPrefix(input))
  );
}

export function bookingsOf(records: Records, caseId: Id): Booking[] {
  return bookingsByCase(records.rentals).get(caseId) ?? [];
}

/** The rental that has the case right now. */
export function holderOf(records: Records, caseId: Id): Booking | undefined {
  return bookingsOf(records, caseId).find(
    ({ status }) => status === 'handed_out',
  );
}

export function holdsOf(records: Records, caseId: Id): Hold[] {
  return holdsByCase(records.holds).get(caseId) ?? [];
}

/** An open rental's events, oldest first. */
export function historyOf(records: Records, rentalId: Id): RentalEvent[] {
  const events = eventsByRental(records.events).get(rentalId) ?? [];
  return [...events].sort((a, b) => a.position - b.position);
}

export function countCasesOut({ rentals }: Records): number {
  return [...rentals.values()].filter(({ status }) => status === 'handed_out')
    .length;
}
