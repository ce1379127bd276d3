import type { ReadArchive } from '@domain/archive';
import type { Change } from '@domain/changes';
import type { Records } from '@domain/records';

/** Where the records are kept. Calls that write must not overlap. */
export interface Repository {
  /** Reads what open work needs. Rejects rather than leave anything out. */
  load: () => Promise<Records>;
  /** Writes all the changes, or rejects having written none. */
  save: (changes: Change[]) => Promise<void>;
  clear: () => Promise<void>;
  readArchive: ReadArchive;
  /** Swaps every record for the given ones, or rejects and keeps the old. */
  replace: (
    records: AsyncIterable<Change[]> | Iterable<Change[]>,
  ) => Promise<Records>;
  /** Every stored value as it is, readable or not. Null if it can't be fetched. */
  readRaw: () => AsyncIterable<{
    key: string;
    value: string | null;
    progress: number;
  }>;
}

/** Storage answered, but with something that this version can't take as records. */
export class UnreadableRecords extends Error {
  constructor(
    readonly why: 'damaged' | 'newer',
    message: string,
  ) {
    super(message);
  }
}
