import { type Day, daysBetween, tripLength } from './dates';
import { estimatedTotal } from './money';
import { plural } from './plural';
import {
  type Booking,
  type ClosedRental,
  getRentalPeriod,
  type Rental,
} from './rental';

export type Urgency =
  'Leaving today' | 'Not collected' | 'Due today' | 'Overdue';

export function urgencyOf(rental: Rental, today: Day): Urgency | undefined {
  const { status, departDate, returnDate } = rental;
  if (status === 'handed_out' && returnDate < today) return 'Overdue';
  if (status === 'handed_out' && returnDate === today) return 'Due today';
  if (status === 'assigned' && departDate < today) return 'Not collected';
  const isWaiting = status === 'draft' || status === 'assigned';
  return isWaiting && departDate === today ? 'Leaving today' : undefined;
}

/** Within one status, the rental whose next step falls due first comes first. */
export function byUrgency(a: Rental, b: Rental): number {
  const compare = (x: string, y: string) => Number(x > y) - Number(x < y);
  return (
    compare(nextStepDay(a), nextStepDay(b)) ||
    compare(a.createdAt, b.createdAt) ||
    compare(a.id, b.id)
  );
}

function nextStepDay({ status, departDate, returnDate }: Rental): Day {
  return status === 'draft' || status === 'assigned' ? departDate : returnDate;
}

/** Counts the days up to `returnedOn`, from the departure date or an earlier handoff. Display only. */
export function calculateUsage(
  rental: Booking | ClosedRental,
  returnedOn: Day,
) {
  const { departDate } = getRentalPeriod(rental);
  const dayCount = Math.max(
    1,
    tripLength({ departDate, returnDate: returnedOn }),
  );
  return {
    dayCount,
    daysLate: daysBetween(rental.returnDate, returnedOn),
    estimate: estimatedTotal(rental.caseTerms.dailyRate, dayCount),
  };
}

export function formatLateness(daysLate: number): string {
  if (daysLate === 0) return 'On time';
  return `${plural(Math.abs(daysLate), 'day')} ${daysLate > 0 ? 'late' : 'early'}`;
}
