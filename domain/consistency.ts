import { overlap } from './dates';
import { bookingsOf, caseWithTag, historyOf } from './lookups';
import type { Archived, RecordOf, Records } from './records';
import {
  type Booking,
  endingOf,
  type Rental,
  type RentalEvent,
} from './rental';

// Commands keep records consistent. Records that come from a file have to show it.

/** Each way in which open work contradicts itself. */
export function* contradictionsIn(records: Records): Generator<string, void> {
  for (const { id, tag } of records.cases.values()) {
    if (caseWithTag(records, tag)?.id !== id)
      yield `two cases have the tag ${tag}`;
    if (isDoubleBooked(bookingsOf(records, id))) yield `${tag} is booked twice`;
  }
  for (const rental of records.rentals.values()) {
    yield* contradictionsInRental(rental, historyOf(records, rental.id));
    if (rental.status === 'draft') continue;
    const tag = records.cases.get(rental.caseId)?.tag;
    if (!tag) yield 'a rental’s case is missing';
    else if (rental.status !== 'returned' && tag !== rental.caseTerms.tag)
      yield `a rental of ${tag} names another tag`;
  }
  for (const { rentalId } of records.events.values()) {
    if (!records.rentals.has(rentalId)) yield 'an event’s rental is missing';
  }
  for (const { caseId } of records.holds.values()) {
    if (!records.cases.has(caseId)) yield 'a hold’s case is missing';
  }
}

/** Each way in which one past record contradicts itself or open work. */
export function* contradictionsInPast(
  past: RecordOf<Archived>,
  records: Records,
): Generator<string, void> {
  if (
    !records.cases.has(past.caseId) &&
    !records.deletedCases.has(past.caseId)
  ) {
    yield 'a past record’s case is missing';
  }
  if ('events' in past) yield* contradictionsInRental(past, past.events);
}

function* contradictionsInRental(rental: Rental, history: RentalEvent[]) {
  const isInOrder = history.every(
    ({ rentalId, position }, index) =>
      rentalId === rental.id && position === index,
  );
  if (history.length === 0 || !isInOrder)
    yield 'a rental’s history is incomplete';
  const isBack = rental.status === 'returned' || rental.status === 'closed';
  if (isBack !== (endingOf(rental) !== undefined))
    yield 'a rental’s status and its return disagree';
}

function isDoubleBooked(bookings: Booking[]): boolean {
  return bookings.some((a, index) =>
    bookings
      .slice(index + 1)
      .some(
        b =>
          overlap(a, b) ||
          (a.status === 'handed_out' && b.status === 'handed_out'),
      ),
  );
}
