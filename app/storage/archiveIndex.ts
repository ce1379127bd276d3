import { z } from 'zod';

import type { ArchiveQuery } from '@domain/archive';
import {
  type Day,
  daysBetween,
  getEarlierDay,
  getLaterDay,
  type TripDates,
} from '@domain/dates';
import type { Archived, RecordOf } from '@domain/records';
import { getRentalPeriod } from '@domain/rental';

import { keyOf, type Manifest, pageNumbers } from './manifest';
import { decode, type KeyValueStore, readValues } from './values';

// For each case and each week, one key lists the pages worth reading. An index
// only saves time: a damaged one is left alone, and stands for every page.

const indexSchema = z.array(z.int().min(1));

/** Returns no pages for an absent index, and undefined for an invalid one. */
const decodeIndex = (json: string | null | undefined) =>
  decode(indexSchema, json ?? '[]');

const getCaseLabel = (caseId: string) => `case.${caseId}`;

const getWeekIndex = (day: Day) =>
  Math.floor(daysBetween('2000-01-01', day) / 7);

function getWeekLabels({ departDate, returnDate }: TripDates): string[] {
  const labels = [];
  const lastIndex = getWeekIndex(returnDate);
  for (let index = getWeekIndex(departDate); index <= lastIndex; index++) {
    labels.push(`week.${index}`);
  }
  return labels;
}

export function archiveIndex(
  store: KeyValueStore,
  manifest: Manifest,
  collection: Archived,
) {
  const allPages = () => pageNumbers(manifest, collection);

  const indexKey = (label: string) => keyOf(manifest, collection, label);

  async function readPageNumbers(labels: string[]): Promise<number[]> {
    const keys = labels.map(indexKey);
    const values = await readValues(store, keys);
    const pages = keys.flatMap(key => decodeIndex(values[key]) ?? allPages());
    return [...new Set(pages)].sort((a, b) => a - b);
  }

  function pagesBetween(from = '', to = '9999'): Promise<number[]> {
    if (!manifest.span) return Promise.resolve([]);
    const { departDate, returnDate } = manifest.span;
    return readPageNumbers(
      getWeekLabels({
        departDate: getLaterDay(from, departDate),
        returnDate: getEarlierDay(to, returnDate),
      }),
    );
  }

  return {
    /** The pages that may hold an answer, oldest first. */
    async lookUp({ caseId, from, to }: ArchiveQuery): Promise<number[]> {
      const ofCase = caseId
        ? await readPageNumbers([getCaseLabel(caseId)])
        : undefined;
      if (collection !== 'closedRentals' || !(from ?? to))
        return ofCase ?? allPages();
      const ofDates = await pagesBetween(from, to);
      const allowed = new Set(ofCase ?? ofDates);
      return ofDates.filter(page => allowed.has(page));
    },

    /** Returns the key of each index that must list the page of `row`. */
    getKeys(row: RecordOf<Archived>): string[] {
      const weekLabels =
        'departDate' in row ? getWeekLabels(getRentalPeriod(row)) : [];
      return [getCaseLabel(row.caseId), ...weekLabels].map(indexKey);
    },
  };
}

export type IndexUpdate = ReturnType<typeof createIndexUpdate>;

/** Collects additions to the indexes, so that a restore writes each index once and not after every batch. */
export function createIndexUpdate(store: KeyValueStore) {
  const pagesByKey = new Map<string, Set<number>>();
  return {
    addPage(keys: string[], pageNumber: number) {
      for (const key of keys) {
        const pages = pagesByKey.get(key) ?? new Set();
        pagesByKey.set(key, pages.add(pageNumber));
      }
    },

    /** Merges the additions with the stored indexes, and returns the values that changed. */
    async planEntries() {
      const values = await readValues(store, [...pagesByKey.keys()]);
      const entries: Record<string, string> = {};
      for (const [key, addedPages] of pagesByKey) {
        const storedPages = decodeIndex(values[key]);
        if (!storedPages) continue;
        const pages = new Set([...storedPages, ...addedPages]);
        if (pages.size > storedPages.length)
          entries[key] = JSON.stringify([...pages]);
      }
      return entries;
    },
  };
}

export function widenSpan(
  span: TripDates | null,
  period: TripDates,
): TripDates {
  if (!span) return period;
  return {
    departDate: getEarlierDay(span.departDate, period.departDate),
    returnDate: getLaterDay(span.returnDate, period.returnDate),
  };
}
