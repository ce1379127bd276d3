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
        reason: redactName(hold.reason, traveller),
      };
      if (hold.releaseNote === null)
        return update('holds', { ...hold, ...detached });
      const releaseNote = redactName(hold.releaseNote, traveller);
      return update('releasedHolds', { ...hold, ...detached, releaseNote });
    });
}

/** Replaces the traveller's full `name`, and each word of it, with an ellipsis. */
function redactName(text: string, name: string): string {
  const words = name.split(/\s+/).filter(word => word.length > 1);
  return [name, ...words].reduce(redactPhrase, text);
}

/** Skips a match inside a longer word: "Li" stays in "Lid". */
function redactPhrase(text: string, phrase: string): string {
  const escapedPhrase = phrase.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  // A single word matches case-sensitively, since it may be an ordinary word: "Will" and "will".
  const flags = phrase.includes(' ') ? 'gi' : 'g';
  const isLetter = (character = '') =>
    character.toLowerCase() !== character.toUpperCase();
  return text.replace(
    new RegExp(escapedPhrase, flags),
    (match, index: number) =>
      isLetter(text[index - 1]) || isLetter(text[index + match.length])
        ? match
        : '…',
  );
}
