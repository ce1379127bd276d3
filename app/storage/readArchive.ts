import { answersQuery, type ArchiveQuery, type Batch } from '@domain/archive';
import type { Archived, RecordOf } from '@domain/records';

import { archiveIndex } from './archiveIndex';
import { keyOf, type Manifest } from './manifest';
import { decodePage, type Page, type Pages } from './pages';
import type { KeyValueStore } from './values';

/** Few enough that checking one batch never holds up a tap. */
const PAGES_PER_READ = 2;

/** Damaged pages are left out, so nothing is ever written over them. */
export async function readPages<C extends Archived>(
  store: KeyValueStore,
  manifest: Manifest,
  collection: C,
  numbers: number[],
): Promise<Pages<C>> {
  const key = (number: number) => keyOf(manifest, collection, number);
  const values = await store.getMany(numbers.map(key));
  const pages = new Map<number, Page<C>>();
  for (const number of numbers) {
    const page = decodePage(collection, values[key(number)]);
    if (page) pages.set(number, page);
  }
  return pages;
}

export async function* readArchive<C extends Archived>(
  store: KeyValueStore,
  manifest: Manifest,
  collection: C,
  query: ArchiveQuery,
): AsyncGenerator<Batch<RecordOf<C>>, void> {
  const inOrder = <Item>(items: Item[]) =>
    query.oldestFirst ? items : items.reverse();
  const numbers = inOrder(
    await archiveIndex(store, manifest, collection).lookUp(query),
  );

  for (let done = 0; done < numbers.length; done += PAGES_PER_READ) {
    const wanted = numbers.slice(done, done + PAGES_PER_READ);
    const pages = await readPages(store, manifest, collection, wanted);
    yield {
      rows: [...pages.values()].flatMap(page =>
        inOrder(page.rows.filter(row => answersQuery(row, query))),
      ),
      damagedPages: wanted.length - pages.size,
      progress: (done + wanted.length) / numbers.length,
    };
  }
}
