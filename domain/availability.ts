import type { Case } from './case';
import {
  type Day,
  formatDay,
  formatTrip,
  getLaterDay,
  overlap,
  type TripDates,
} from './dates';
import type { Id } from './fields';
import type { Hold } from './hold';
import { bookingsOf, holderOf, holdsOf } from './lookups';
import type { Records } from './records';
import { type Booking, getRentalPeriod } from './rental';

export type Obstacle =
  | { kind: 'handed out' | 'date clash'; rental: Booking }
  | { kind: 'on hold'; hold: Hold }
  | { kind: 'retired' };

/** Everything that keeps a case from a rental. No obstacles means available. */
export function obstaclesTo(
  records: Records,
  caseId: Id,
  wanted: TripDates & { id: Id },
): Obstacle[] {
  const obstacles: Obstacle[] = [];
  for (const rental of bookingsOf(records, caseId)) {
    if (rental.id === wanted.id) continue;
    if (rental.status === 'handed_out')
      obstacles.push({ kind: 'handed out', rental });
    if (overlap(rental, wanted)) obstacles.push({ kind: 'date clash', rental });
  }
  for (const hold of holdsOf(records, caseId))
    obstacles.push({ kind: 'on hold', hold });
  if (records.cases.get(caseId)?.retired) obstacles.push({ kind: 'retired' });
  return obstacles;
}

/** What would stop this booking's case from leaving the counter today. */
export function handoffObstacle(
  records: Records,
  booking: Booking,
  today: Day,
): Obstacle | undefined {
  // The case is away from today, even if the booking starts later or has already ended.
  const obstacles = obstaclesTo(records, booking.caseId, {
    id: booking.id,
    departDate: today,
    returnDate: getLaterDay(today, booking.returnDate),
  });
  return (
    obstacles.find(({ kind }) => kind !== 'date clash') ??
    obstacles.find(
      each => 'rental' in each && each.rental.status === 'assigned',
    )
  );
}

/** The other bookings that need the case on any of this booking's days. */
export function clashingBookings(
  records: Records,
  booking: Booking,
): Booking[] {
  const clashes = obstaclesTo(records, booking.caseId, booking).flatMap(each =>
    'rental' in each && overlap(getRentalPeriod(each.rental), booking)
      ? [each.rental]
      : [],
  );
  return [...new Set(clashes)];
}

/** Completes a sentence that starts "C-0042 is …". */
export function describeObstacle(obstacle: Obstacle): string {
  switch (obstacle.kind) {
    case 'handed out':
      return `handed out to ${obstacle.rental.traveller}, due ${formatDay(obstacle.rental.returnDate)}`;
    case 'date clash':
      return obstacle.rental.status === 'returned'
        ? `booked by ${obstacle.rental.traveller} until that rental is closed`
        : `booked by ${obstacle.rental.traveller} for ${formatTrip(obstacle.rental)}`;
    case 'on hold':
      return `on hold (${obstacle.hold.reason})`;
    case 'retired':
      return 'retired';
  }
}

export function describeClash(rental: Booking): string {
  const kind = rental.status === 'handed_out' ? 'handed out' : 'date clash';
  return `${rental.caseTerms.tag} is ${describeObstacle({ kind, rental })}.`;
}

export const CASE_STATUSES = [
  'Available',
  'Out',
  'On hold',
  'Retired',
] as const;
export type CaseStatus = (typeof CASE_STATUSES)[number];

export function caseStatus(
  records: Records,
  { id, retired }: Case,
): CaseStatus {
  if (holderOf(records, id)) return 'Out';
  if (holdsOf(records, id).length > 0) return 'On hold';
  return retired ? 'Retired' : 'Available';
}
