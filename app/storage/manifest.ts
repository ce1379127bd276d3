import { z } from 'zod';

import { daySchema } from '@domain/fields';
import { ARCHIVED, type Collection, LIVE, SINGLES } from '@domain/records';

export const FORMAT_VERSION = 1;
export const MANIFEST_KEY = 'manifest';

/** The table of contents. Every write includes it, and every load starts from it. */
export const manifestSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  /** Which set of keys is in use. A restore fills the next set, then switches. */
  generation: z.int().min(0),
  /** Whether keys of another generation may be lying around. */
  hasLeftovers: z.boolean(),
  pageCounts: z.record(
    z.enum([...LIVE, ...ARCHIVED, ...SINGLES]),
    z.int().min(0).max(1_000_000),
  ),
  closedCount: z.int().min(0),
  /** From the earliest departure to the latest return in the archive. */
  span: z.object({ departDate: daySchema, returnDate: daySchema }).nullable(),
});

export type Manifest = z.output<typeof manifestSchema>;

export const EMPTY_MANIFEST: Manifest = {
  version: FORMAT_VERSION,
  generation: 0,
  hasLeftovers: false,
  pageCounts: {
    cases: 0,
    deletedCases: 0,
    rentals: 0,
    events: 0,
    holds: 0,
    closedRentals: 0,
    releasedHolds: 0,
    settings: 0,
    backupStatus: 0,
  },
  closedCount: 0,
  span: null,
};

export function pageNumbers(
  manifest: Manifest,
  collection: Collection,
): number[] {
  return Array.from(
    { length: manifest.pageCounts[collection] },
    (_, index) => index + 1,
  );
}

/** `cases`, `cases.2` or `closedRentals.week.1431`; after a restore, `cases@1`. */
export function keyOf(
  { generation }: Manifest,
  collection: Collection,
  part: number | string = 1,
): string {
  const name = part === 1 ? collection : `${collection}.${part}`;
  return generation === 0 ? name : `${name}@${generation}`;
}

export function isLeftover({ generation }: Manifest, key: string): boolean {
  return key !== MANIFEST_KEY && Number(key.split('@')[1] ?? 0) !== generation;
}
