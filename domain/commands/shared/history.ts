import { add, type Change } from '../../changes';
import { type Context, type Refusal, refuse } from '../../command';
import type { Id } from '../../fields';
import { historyOf } from '../../lookups';
import type { Records } from '../../records';
import {
  type ClosedRental,
  type OpenRental,
  type RentalEvent,
  STATUS_NAMES,
} from '../../rental';

export type Entry = [type: RentalEvent['type'], detail: string];

function event(
  rentalId: Id,
  position: number,
  [type, detail]: Entry,
  context: Context,
): RentalEvent {
  return {
    id: context.newId(),
    rentalId,
    position,
    type,
    at: context.now,
    detail,
  };
}

/** Adds entries to the history of an open rental. */
export function log(
  records: Records,
  rentalId: Id,
  context: Context,
  ...entries: Entry[]
): Change[] {
  const start = historyOf(records, rentalId).length;
  return entries.map((entry, index) =>
    add('events', event(rentalId, start + index, entry, context)),
  );
}

/** A closed rental carries its own history. */
export function withEntry(
  rental: ClosedRental,
  context: Context,
  entry: Entry,
): ClosedRental {
  const { id, events } = rental;
  return {
    ...rental,
    events: [...events, event(id, events.length, entry, context)],
  };
}

const MAX_PLAN_CHANGES = 500;

/** Keeps a rental and its history small enough for one stored value. */
export function refuseIfHistoryIsFull(
  records: Records,
  rentalId: Id,
): Refusal | undefined {
  if (historyOf(records, rentalId).length < MAX_PLAN_CHANGES) return undefined;
  return refuse(
    `This rental has been changed ${MAX_PLAN_CHANGES} times, which is the limit. Start a new journey.`,
  );
}

/** The answer to a double tap or a stale screen. */
export function refuseAsStale(rental: OpenRental | undefined): Refusal {
  return refuse(
    rental
      ? `This rental is now ${STATUS_NAMES[rental.status]}, so that step no longer applies.`
      : 'This rental has been closed or deleted.',
  );
}
