import {
  findClosedRental,
  hasClosedRentals,
  releasedHoldsOf,
  type RentalLocator,
} from '../archive';
import { add, type Change, remove, update } from '../changes';
import { accept, type Context, type Outcome, refuse } from '../command';
import type { Id } from '../fields';
import { historyOf, holdsOf } from '../lookups';
import { whyCaseMustStay, whyRentalMustStay } from '../mustStay';
import type { Records } from '../records';
import type { Rental } from '../rental';
import { refuseAsStale } from './shared/history';

export async function deleteRental(
  records: Records,
  rentalId: Id,
  context: Context,
): Promise<Outcome> {
  const rental = records.rentals.get(rentalId);
  if (!rental) return refuseAsStale(rental);
  const reason = whyRentalMustStay(rental);
  if (reason) return refuse(reason);
  return accept(
    remove('rentals', rental),
    historyOf(records, rentalId).map(event => remove('events', event)),
    await detachHolds(records, rental, context),
  );
}

export async function deleteClosedRental(
  records: Records,
  locator: RentalLocator,
  context: Context,
): Promise<Outcome> {
  const rental = await findClosedRental(context.readArchive, locator);
  if (!rental) return refuse('This rental has already been deleted.');
  return accept(
    remove('closedRentals', rental),
    await detachHolds(records, rental, context),
  );
}

export async function deleteCase(
  records: Records,
  caseId: Id,
  context: Context,
): Promise<Outcome> {
  const suitcase = records.cases.get(caseId);
  if (!suitcase) return refuse('This case has already been deleted.');
  const reason = whyCaseMustStay(records, caseId);
  if (reason) return refuse(reason);

  const pastHolds = await releasedHoldsOf(context.readArchive, caseId);
  const wasRented = await hasClosedRentals(context.readArchive, caseId);
  return accept(
    remove('cases', suitcase),
    pastHolds.map(hold => remove('releasedHolds', hold)),
    wasRented ? add('deletedCases', { id: caseId, tag: suitcase.tag }) : [],
  );
}

/** A hold belongs to its case and stays, but forgets the rental and the traveller. */
async function detachHolds(
  records: Records,
  { id, caseId, traveller }: Rental,
  context: Context,
): Promise<Change[]> {
  if (caseId === null) return [];
  const holds = [
    ...holdsOf(records, caseId),
    ...(await releasedHoldsOf(context.readArchive, caseId)),
  ];
  return holds
    .filter(hold => hold.rentalId === id)
    .map(hold => {
      const detached = {
        rentalId: null,
        reason: withoutName(hold.reason, traveller),
      };
      if (hold.releaseNote === null)
        return update('holds', { ...hold, ...detached });
      const releaseNote = withoutName(hold.releaseNote, traveller);
      return update('releasedHolds', { ...hold, ...detached, releaseNote });
    });
}

/** Strikes out the name, but not where it is part of a word: Li stays in "Lid". */
function withoutName(note: string, name: string): string {
  const literal = name.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  // A lone name may also be a word, as in "will not close", so its case counts.
  const flags = name.includes(' ') ? 'gi' : 'g';
  const isLetter = (character = '') =>
    character.toLowerCase() !== character.toUpperCase();
  return note.replace(new RegExp(literal, flags), (found, start: number) =>
    isLetter(note[start - 1]) || isLetter(note[start + found.length])
      ? found
      : '…',
  );
}
