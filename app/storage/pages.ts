import { z } from 'zod';

import type { Change } from '@domain/changes';
import { memoize } from '@domain/memoize';
import {
  type Archived,
  type Live,
  type RecordOf,
  SCHEMAS,
} from '@domain/records';

import { decode } from './values';

/** In characters of JSON. Small, since a save rewrites each page that it touches. */
const PAGE_SIZE = 32_000;
/** Records may grow where they lie until their page reaches this. */
const GROWN_PAGE_SIZE = 2 * PAGE_SIZE;

export type Paged = Live | Archived;

export interface Page<C extends Paged> {
  rows: RecordOf<C>[];
  size: number;
}

/** Pages by their number, which starts at 1. */
export type Pages<C extends Paged> = ReadonlyMap<number, Page<C>>;

const EMPTY_PAGE = { rows: [], size: 1 };

const listOf = memoize((schema: z.ZodType) => z.array(schema));
const sizeOf = (row: object) => JSON.stringify(row).length + 1;

export function decodePage<C extends Paged>(
  collection: C,
  json: string | null | undefined,
): Page<C> | undefined {
  const rows = decode(listOf(SCHEMAS[collection]), json) as
    RecordOf<C>[] | undefined;
  return rows && json ? { rows, size: json.length } : undefined;
}

export interface Shelf<C extends Paged> {
  /** Every page that may hold a changed record, and those that may take a new one. */
  pages: Pages<C>;
  pageCount: number;
  /** New records go to the first page from here on that has room. */
  fillFrom: number;
}

/** Works out which pages the changes alter, and where each new record lands. */
export function editPages<C extends Paged>(
  { pages, pageCount, fillFrom }: Shelf<C>,
  changes: Change<C>[],
) {
  const edited = new Map<number, Page<C>>();
  const placed: [row: RecordOf<C>, pageNumber: number][] = [];
  const homeless = changes
    .filter(({ action }) => action === 'add')
    .map(({ record }) => record);
  const revisions = new Map(
    changes
      .filter(({ action }) => action !== 'add')
      .map(change => [change.record.id, change]),
  );

  function append(
    number: number,
    row: RecordOf<C>,
    size: number,
    limit: number,
  ): boolean {
    const page = edited.get(number) ?? pages.get(number);
    if (!page || (page.rows.length > 0 && page.size + size > limit))
      return false;
    edited.set(number, { rows: [...page.rows, row], size: page.size + size });
    return true;
  }

  for (const [number, page] of revisions.size > 0 ? pages : []) {
    if (!page.rows.some(({ id }) => revisions.has(id))) continue;
    edited.set(number, EMPTY_PAGE);
    for (const stored of page.rows) {
      const revision = revisions.get(stored.id);
      if (revision?.action === 'remove') continue;
      const row = revision?.record ?? stored;
      if (!append(number, row, sizeOf(row), GROWN_PAGE_SIZE))
        homeless.push(row);
    }
  }

  let number = fillFrom;
  for (const row of homeless) {
    const size = sizeOf(row);
    while (!append(number, row, size, PAGE_SIZE)) {
      if (++number > pageCount) edited.set(number, EMPTY_PAGE);
    }
    placed.push([row, number]);
  }
  return { edited, placed };
}
