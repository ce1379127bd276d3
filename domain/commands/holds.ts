import { findClosedRental } from '../archive';
import { add, type Change, remove, update } from '../changes';
import { accept, type Context, type Outcome, refuse } from '../command';
import type { Id } from '../fields';
import type { Hold } from '../hold';
import { holderOf } from '../lookups';
import type { Records } from '../records';
import { type Entry, log, withEntry } from './shared/history';
import { openHold } from './shared/openHold';

/** Holds a case for damage found on the shelf. The form picks the id, so saving twice makes one. */
export function placeHold(
  records: Records,
  hold: Pick<Hold, 'id' | 'caseId' | 'reason'>,
  context: Context,
): Outcome {
  if (records.holds.has(hold.id)) return accept();
  if (!records.cases.has(hold.caseId))
    return refuse('This case has been deleted.');
  if (holderOf(records, hold.caseId)) {
    return refuse('This case is out. Record the damage when it comes back.');
  }
  return accept(openHold({ ...hold, rentalId: null }, context));
}

export async function releaseHold(
  records: Records,
  { holdId, note }: { holdId: Id; note: string },
  context: Context,
): Promise<Outcome> {
  const hold = records.holds.get(holdId);
  if (!hold) return refuse('This hold has already been released.');
  return accept(
    remove('holds', hold),
    add('releasedHolds', {
      ...hold,
      releasedAt: context.now,
      releaseNote: note,
    }),
    await logOnRentalOf(hold, records, context, [
      'hold_released',
      `Hold released: ${note}`,
    ]),
  );
}

async function logOnRentalOf(
  { rentalId: id, caseId }: Hold,
  records: Records,
  context: Context,
  entry: Entry,
): Promise<Change[]> {
  if (id === null) return [];
  if (records.rentals.has(id)) return log(records, id, context, entry);
  const closed = await findClosedRental(context.readArchive, { id, caseId });
  return closed
    ? [update('closedRentals', withEntry(closed, context, entry))]
    : [];
}
