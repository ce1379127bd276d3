import type { Id } from './fields';
import {
  type Collection,
  isOneOf,
  LIVE,
  type Live,
  type RecordOf,
  type Records,
  SINGLES,
} from './records';

/** One step of a write. It carries the whole record, even to remove it. */
export interface Change<C extends Collection = Collection> {
  action: 'add' | 'update' | 'remove';
  collection: C;
  record: RecordOf<C>;
}

const change =
  (action: Change['action']) =>
  <C extends Collection>(collection: C, record: RecordOf<C>): Change => ({
    action,
    collection,
    record,
  });

export const add = change('add');
export const update = change('update');
export const remove = change('remove');

/** A filter for the changes to some collections. */
export const changesTo =
  <C extends Collection>(...collections: C[]) =>
  (candidate: Change): candidate is Change<C> =>
    isOneOf(collections, candidate.collection);

export function closedCountAfter(count: number, changes: Change[]): number {
  const step = { add: 1, update: 0, remove: -1 };
  return changes
    .filter(changesTo('closedRentals'))
    .reduce((sum, { action }) => sum + step[action], count);
}

/** Untouched tables keep their identity, so what was derived from them holds. */
export function applyChanges(records: Records, changes: Change[]): Records {
  const next = {
    ...records,
    closedCount: closedCountAfter(records.closedCount, changes),
  };
  for (const { collection, record } of changes.filter(changesTo(...SINGLES))) {
    Object.assign(next, { [collection]: record });
  }
  for (const collection of LIVE) {
    const own = changes.filter(changesTo(collection));
    if (own.length === 0) continue;
    const table = new Map<Id, RecordOf<Live>>(records[collection]);
    for (const { action, record } of own) {
      if (action === 'remove') table.delete(record.id);
      else table.set(record.id, record);
    }
    Object.assign(next, { [collection]: table });
  }
  return next;
}
