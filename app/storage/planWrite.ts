import { type Change, changesTo, closedCountAfter } from '@domain/changes';
import {
  ARCHIVED,
  type Archived,
  type Collection,
  LIVE,
  SINGLES,
} from '@domain/records';
import { getRentalPeriod } from '@domain/rental';

import { archiveIndex, type IndexUpdate, widenSpan } from './archiveIndex';
import type { Ledger } from './loadLedger';
import { keyOf, type Manifest } from './manifest';
import { editPages, type Shelf } from './pages';
import { readPages } from './readArchive';
import type { KeyValueStore } from './values';

/**
 * Returns the page values that apply `changes`, and the ledger after they are written.
 * Adds the page of each new archive record to `indexUpdate`.
 */
export async function planWrite(
  store: KeyValueStore,
  { manifest, ...ledger }: Ledger,
  changes: Change[],
  indexUpdate: IndexUpdate,
) {
  const entries: Record<string, string> = {};
  const pageCounts = { ...manifest.pageCounts };
  const livePages = { ...ledger.livePages };

  function put(collection: Collection, number: number, value: unknown) {
    entries[keyOf(manifest, collection, number)] = JSON.stringify(value);
    pageCounts[collection] = Math.max(pageCounts[collection], number);
  }

  for (const { collection, record } of changes.filter(changesTo(...SINGLES))) {
    put(collection, 1, record);
  }

  // Open work fills the gaps that closed rentals leave, so its pages stay few.
  for (const collection of LIVE) {
    const own = changes.filter(changesTo(collection));
    if (own.length === 0) continue;
    const pages = new Map(livePages[collection]);
    const { edited } = editPages(
      { pages, pageCount: pages.size, fillFrom: 0 },
      own,
    );
    edited.forEach((page, number) => put(collection, number, page.rows));
    livePages[collection] = new Map([...pages, ...edited]);
  }

  // The archive only grows at its end, so its pages stay in order of closing.
  for (const collection of ARCHIVED) {
    const own = changes.filter(changesTo(collection));
    if (own.length === 0) continue;
    const { edited, placed } = editPages(
      await archiveShelf(store, manifest, collection, own),
      own,
    );
    edited.forEach((page, number) => put(collection, number, page.rows));
    const index = archiveIndex(store, manifest, collection);
    for (const [row, pageNumber] of placed) {
      indexUpdate.addPage(index.getKeys(row), pageNumber);
    }
  }

  const closedCount = closedCountAfter(manifest.closedCount, changes);
  const span = changes
    .filter(changesTo('closedRentals'))
    .map(({ record }) => getRentalPeriod(record))
    .reduce(widenSpan, manifest.span);
  const next: Ledger = {
    manifest: { ...manifest, pageCounts, closedCount, span },
    livePages,
  };
  return { entries, next };
}

async function archiveShelf(
  store: KeyValueStore,
  manifest: Manifest,
  collection: Archived,
  changes: Change<Archived>[],
): Promise<Shelf<Archived>> {
  const pageCount = manifest.pageCounts[collection];
  const index = archiveIndex(store, manifest, collection);
  const numbers = new Set([pageCount]);
  for (const { action, record } of changes) {
    if (action === 'add') continue;
    const day = 'departDate' in record ? record.departDate : undefined;
    const candidates = await index.lookUp({
      caseId: record.caseId,
      from: day,
      to: day,
    });
    candidates.forEach(number => numbers.add(number));
  }
  const pages = await readPages(store, manifest, collection, [...numbers]);
  return { pages, pageCount, fillFrom: pageCount };
}
