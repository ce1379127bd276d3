import { z } from 'zod';

import type { ArchiveQuery } from '@domain/archive';
import {
  type Day,
  daysBetween,
  getEarlierDay,
  getLaterDay,
  type TripDates,
} from '@domain/dates';
import { groupBy } from '@domain/groupBy';
import type { Archived, RecordOf } from '@domain/records';
import { getRentalPeriod } from '@domain/rental';

import { keyOf, type Manifest, pageNumbers } from './manifest';
import { decode, type KeyValueStore, readValues } from './values';

// For each case and each week, one key lists the pages worth reading. An index
// only saves time: a damaged one is left alone, and stands for every page.

const indexSchema = z.array(z.int().min(1));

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

  /** Fetches the indexes in one call, and gives a way to look each up. */
  async function read(labels: string[]) {
    const values = await readValues(store, labels.map(indexKey));
    return (label: string) =>
      decode(indexSchema, values[indexKey(label)] ?? '[]');
  }

  async function pagesUnder(labels: string[]): Promise<number[]> {
    const listedUnder = await read(labels);
    const pages = labels.flatMap(label => listedUnder(label) ?? allPages());
    return [...new Set(pages)].sort((a, b) => a - b);
  }

  function pagesBetween(from = '', to = '9999'): Promise<number[]> {
    if (!manifest.span) return Promise.resolve([]);
    const { departDate, returnDate } = manifest.span;
    return pagesUnder(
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
        ? await pagesUnder([getCaseLabel(caseId)])
        : undefined;
      if (collection !== 'closedRentals' || !(from ?? to))
        return ofCase ?? allPages();
      const ofDates = await pagesBetween(from, to);
      const allowed = new Set(ofCase ?? ofDates);
      return ofDates.filter(page => allowed.has(page));
    },

    /** The index values to write, now that these records lie on these pages. */
    async entriesFor(placed: [row: RecordOf<Archived>, pageNumber: number][]) {
      const mentions = placed.flatMap(([row, page]) =>
        [
          getCaseLabel(row.caseId),
          ...('departDate' in row ? getWeekLabels(getRentalPeriod(row)) : []),
        ].map(label => ({ label, page })),
      );
      const byLabel = groupBy(mentions, ({ label }) => label);
      const listedUnder = await read([...byLabel.keys()]);
      const entries: Record<string, string> = {};
      for (const [label, own] of byLabel) {
        const listed = listedUnder(label);
        const fresh = new Set(
          own.map(({ page }) => page).filter(page => !listed?.includes(page)),
        );
        if (listed && fresh.size > 0)
          entries[indexKey(label)] = JSON.stringify([...listed, ...fresh]);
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
