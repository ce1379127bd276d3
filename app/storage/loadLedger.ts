import { z } from 'zod';

import { add, applyChanges, type Change, update } from '@domain/changes';
import {
  LIVE,
  type Live,
  NO_RECORDS,
  type Records,
  SCHEMAS,
  type Single,
  SINGLES,
} from '@domain/records';
import { UnreadableRecords } from '@app/services/Repository';

import {
  EMPTY_MANIFEST,
  FORMAT_VERSION,
  keyOf,
  type Manifest,
  MANIFEST_KEY,
  manifestSchema,
  pageNumbers,
} from './manifest';
import { decodePage, type Page, type Pages } from './pages';
import { decode, type KeyValueStore, readValues } from './values';

/** What is known to be in storage: enough to write open work without reading. */
export interface Ledger {
  manifest: Manifest;
  livePages: Partial<Record<Live, Pages<Live>>>;
}

export const EMPTY_LEDGER: Ledger = { manifest: EMPTY_MANIFEST, livePages: {} };

export async function loadLedger(
  store: KeyValueStore,
): Promise<{ ledger: Ledger; records: Records }> {
  const manifest = await loadManifest(store);
  const keys = [...LIVE, ...SINGLES].flatMap(collection =>
    pageNumbers(manifest, collection).map(number =>
      keyOf(manifest, collection, number),
    ),
  );
  const values = await readValues(store, keys);

  const livePages: Ledger['livePages'] = {};
  const changes: Change[] = [];
  for (const collection of LIVE) {
    const pages = new Map<number, Page<Live>>();
    for (const number of pageNumbers(manifest, collection)) {
      const key = keyOf(manifest, collection, number);
      const page = decodePage(collection, values[key]) ?? damaged(key);
      pages.set(number, page);
      changes.push(...page.rows.map(row => add(collection, row)));
    }
    livePages[collection] = pages;
  }

  const readSingle = <C extends Single>(collection: C) => {
    const key = keyOf(manifest, collection);
    return update(
      collection,
      decode(SCHEMAS[collection], values[key]) ?? damaged(key),
    );
  };
  changes.push(
    ...SINGLES.filter(single => manifest.pageCounts[single] > 0).map(
      readSingle,
    ),
  );

  return {
    ledger: { manifest, livePages },
    records: applyChanges(
      { ...NO_RECORDS, closedCount: manifest.closedCount },
      changes,
    ),
  };
}

async function loadManifest(store: KeyValueStore): Promise<Manifest> {
  const { [MANIFEST_KEY]: json } = await store.getMany([MANIFEST_KEY]);
  if (!json && (await store.getAllKeys()).length === 0) return EMPTY_MANIFEST;

  const version = decode(z.object({ version: z.number() }), json)?.version ?? 0;
  if (version > FORMAT_VERSION) {
    throw new UnreadableRecords(
      'newer',
      `The records are in format ${version}. This version reads format ${FORMAT_VERSION}.`,
    );
  }
  return decode(manifestSchema, json) ?? damaged(MANIFEST_KEY);
}

function damaged(key: string): never {
  throw new UnreadableRecords(
    'damaged',
    `The stored value “${key}” is missing or damaged.`,
  );
}
