import { clashingBookings, describeClash } from '../availability';
import { type Change, update } from '../changes';
import { accept, type Context, type Outcome, refuse } from '../command';
import { formatTrip, type TripDates } from '../dates';
import type { Id } from '../fields';
import { describeExclusion, exclusionsFor } from '../matching';
import type { Records } from '../records';
import type { Booking, OpenRental } from '../rental';
import { log, refuseAsStale, refuseIfHistoryIsFull } from './shared/history';

interface Choice {
  rentalId: Id;
  caseId: Id;
}

export function chooseCase(
  records: Records,
  { rentalId, caseId }: Choice,
  context: Context,
): Outcome {
  const rental = records.rentals.get(rentalId);
  if (rental?.status !== 'draft') return refuseAsStale(rental);
  return assign(records, rental, caseId, context);
}

export function swapCase(
  records: Records,
  { rentalId, caseId }: Choice,
  context: Context,
): Outcome {
  const rental = records.rentals.get(rentalId);
  if (rental?.status !== 'assigned') return refuseAsStale(rental);
  if (rental.caseId === caseId) return accept();
  return assign(records, rental, caseId, context);
}

export function unassignCase(
  records: Records,
  rentalId: Id,
  context: Context,
): Outcome {
  const rental = records.rentals.get(rentalId);
  if (rental?.status !== 'assigned') return refuseAsStale(rental);
  return accept(unassign(records, rental, context));
}

interface DateChange extends TripDates {
  rentalId: Id;
  /** The clashing bookings that the clerk has agreed to unassign. */
  displace: Id[];
}

export function changeDates(
  records: Records,
  { rentalId, displace, departDate, returnDate }: DateChange,
  context: Context,
): Outcome {
  const rental = records.rentals.get(rentalId);
  if (rental?.status !== 'assigned' && rental?.status !== 'handed_out')
    return refuseAsStale(rental);
  const movesDeparture = departDate !== rental.departDate;
  if (!movesDeparture && returnDate === rental.returnDate) return accept();
  if (movesDeparture && rental.status === 'handed_out') {
    return refuse('The case has left, so only the return date can change.');
  }

  const moved = { ...rental, departDate, returnDate };
  const clashes = clashingBookings(records, moved);
  const inTheWay = clashes.find(
    ({ id, status }) => status !== 'assigned' || !displace.includes(id),
  );
  if (inTheWay) return refuse(describeClash(inTheWay));

  const detail = `Dates changed from ${formatTrip(rental)} to ${formatTrip(moved)}`;
  return (
    refuseIfHistoryIsFull(records, rentalId) ??
    accept(
      update('rentals', moved),
      log(records, rentalId, context, ['dates_changed', detail]),
      // No history names another traveller: that name must go when they are deleted.
      ...clashes.map(other =>
        unassign(records, other, context, ': another rental’s dates changed'),
      ),
    )
  );
}

function assign(
  records: Records,
  rental: OpenRental,
  caseId: Id,
  context: Context,
): Outcome {
  const suitcase = records.cases.get(caseId);
  if (!suitcase) return refuse('That case has been deleted. Choose another.');
  const { tag, category, dailyRate } = suitcase;

  const exclusions = exclusionsFor(records, rental)(suitcase);
  if (exclusions.length > 0) {
    return refuse(
      `${tag} is ${exclusions.map(describeExclusion).join(' and ')}. Choose another case.`,
    );
  }

  const replaced = rental.caseTerms
    ? ` in place of ${rental.caseTerms.tag}`
    : '';
  return (
    refuseIfHistoryIsFull(records, rental.id) ??
    accept(
      update('rentals', {
        ...rental,
        status: 'assigned',
        caseId,
        caseTerms: { tag, category, dailyRate },
      }),
      log(records, rental.id, context, [
        'assigned',
        `Assigned ${tag}${replaced}`,
      ]),
    )
  );
}

function unassign(
  records: Records,
  booking: Booking,
  context: Context,
  because = '',
): Change[] {
  return [
    update('rentals', {
      ...booking,
      status: 'draft',
      caseId: null,
      caseTerms: null,
    }),
    ...log(records, booking.id, context, [
      'unassigned',
      `Unassigned ${booking.caseTerms.tag}${because}`,
    ]),
  ];
}
