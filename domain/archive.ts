import type { Day } from './dates';
import type { Id } from './fields';
import type { Archived, RecordOf } from './records';
import { type ClosedRental, getRentalPeriod } from './rental';

/** `from` and `to` select the rentals whose `getRentalPeriod` overlaps that range. */
export interface ArchiveQuery {
  caseId?: Id;
  from?: Day;
  to?: Day;
  oldestFirst?: boolean;
}

export interface Batch<Row> {
  rows: Row[];
  /** Stored pages that were passed over because they could not be read. */
  damagedPages: number;
  /** How much of the query has been answered, from 0 to 1. */
  progress: number;
}

/** Reads past records a batch at a time, the latest first unless told. */
export type ReadArchive = <C extends Archived>(
  collection: C,
  query: ArchiveQuery,
) => AsyncGenerator<Batch<RecordOf<C>>, void>;

/** Enough to find a closed rental without reading the whole archive. */
export interface RentalLocator {
  id: Id;
  caseId: Id;
  departDate?: Day;
}

export async function findClosedRental(
  readArchive: ReadArchive,
  { id, caseId, departDate }: RentalLocator,
): Promise<ClosedRental | undefined> {
  const query = { caseId, from: departDate, to: departDate };
  for await (const { rows } of readArchive('closedRentals', query)) {
    const found = rows.find(rental => rental.id === id);
    if (found) return found;
  }
  return undefined;
}

export async function hasClosedRentals(
  readArchive: ReadArchive,
  caseId: Id,
): Promise<boolean> {
  for await (const { rows } of readArchive('closedRentals', { caseId })) {
    if (rows.length > 0) return true;
  }
  return false;
}

export async function releasedHoldsOf(readArchive: ReadArchive, caseId: Id) {
  const holds = [];
  for await (const { rows } of readArchive('releasedHolds', { caseId })) {
    holds.push(...rows);
  }
  return holds;
}

export function answersQuery(
  record: RecordOf<Archived>,
  { caseId, from, to }: ArchiveQuery,
): boolean {
  if (caseId && record.caseId !== caseId) return false;
  if (!('departDate' in record)) return true;
  if (from && to && to < from) return false;
  const { departDate, returnDate } = getRentalPeriod(record);
  return (!from || from <= returnDate) && (!to || departDate <= to);
}
