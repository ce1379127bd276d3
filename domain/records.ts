import type { z } from 'zod';

import { backupStatusSchema } from './backupStatus';
import { caseSchema, deletedCaseSchema } from './case';
import type { Id } from './fields';
import { holdSchema, releasedHoldSchema } from './hold';
import { closedRentalSchema, eventSchema, openRentalSchema } from './rental';
import { DEFAULT_SETTINGS, settingsSchema } from './settings';

/** Collections that open work needs. They stay small, and are held in memory. */
export const LIVE = [
  'cases',
  'deletedCases',
  'rentals',
  'events',
  'holds',
] as const;
/** Collections that grow with the years, and are read only when asked for. */
export const ARCHIVED = ['closedRentals', 'releasedHolds'] as const;
/** Records that there is only one of. */
export const SINGLES = ['settings', 'backupStatus'] as const;

export type Live = (typeof LIVE)[number];
export type Archived = (typeof ARCHIVED)[number];
export type Single = (typeof SINGLES)[number];
export type Collection = Live | Archived | Single;

const schemas = {
  cases: caseSchema,
  deletedCases: deletedCaseSchema,
  rentals: openRentalSchema,
  events: eventSchema,
  holds: holdSchema,
  closedRentals: closedRentalSchema,
  releasedHolds: releasedHoldSchema,
  settings: settingsSchema,
  backupStatus: backupStatusSchema,
};

type RecordTypes = { [C in Collection]: z.output<(typeof schemas)[C]> };
export type RecordOf<C extends Collection> = RecordTypes[C];
export const SCHEMAS: { [C in Collection]: z.ZodType<RecordOf<C>> } = schemas;

export type Table<Row> = ReadonlyMap<Id, Row>;

/** All that the counter needs for open work. */
export type Records = { [C in Live]: Table<RecordOf<C>> } & {
  [C in Single]: RecordOf<C>;
} & { closedCount: number };

export const NO_RECORDS: Records = {
  cases: new Map(),
  deletedCases: new Map(),
  rentals: new Map(),
  events: new Map(),
  holds: new Map(),
  settings: DEFAULT_SETTINGS,
  backupStatus: { lastBackupAt: null, changedAt: null },
  closedCount: 0,
};

export function isOneOf<Kind extends Collection>(
  kinds: readonly Kind[],
  collection: Collection,
): collection is Kind {
  return (kinds as readonly Collection[]).includes(collection);
}
