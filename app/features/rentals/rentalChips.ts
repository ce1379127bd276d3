import type { Obstacle } from '@domain/availability';
import { type Day, daysBetween } from '@domain/dates';
import { type Urgency, urgencyOf } from '@domain/lateness';
import { plural } from '@domain/plural';
import { ENDING_NAMES, endingOf, type Rental } from '@domain/rental';
import type { ChipProps } from '@app/components/Chip';
import type { Tone } from '@app/theme/palette';

const URGENCY_TONES: Record<Urgency, Tone> = {
  'Leaving today': 'blue',
  'Not collected': 'amber',
  'Due today': 'accent',
  Overdue: 'red',
};

const ENDING_TONES = {
  clean: 'green',
  exception: 'amber',
  lost: 'red',
} as const;

// A date clash only rules out collecting early, which is no problem until someone tries.
const OBSTACLE_LABELS: Partial<Record<Obstacle['kind'], string>> = {
  'handed out': 'Case still out',
  'on hold': 'Case on hold',
  retired: 'Case retired',
};

/** What a clerk should know about a rental before opening it. */
export function rentalChips(
  rental: Rental,
  today: Day,
  obstacle?: Obstacle['kind'],
): ChipProps[] {
  const chips: ChipProps[] = [];
  const urgency = urgencyOf(rental, today);
  if (urgency) {
    const label =
      urgency === 'Overdue'
        ? `${plural(daysBetween(rental.returnDate, today), 'day')} overdue`
        : urgency;
    chips.push({ label, tone: URGENCY_TONES[urgency] });
  }
  const problem = obstacle && OBSTACLE_LABELS[obstacle];
  if (problem) chips.push({ label: problem, tone: 'amber' });
  const ending = endingOf(rental);
  if (ending)
    chips.push({ label: ENDING_NAMES[ending], tone: ENDING_TONES[ending] });
  return chips;
}
