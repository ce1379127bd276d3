import { applyChanges, type Change } from '@domain/changes';
import { NO_RECORDS } from '@domain/records';
import type { Repository } from '@app/services/Repository';

import { EMPTY_LEDGER, type Ledger, loadLedger } from './loadLedger';
import { isLeftover, type Manifest, MANIFEST_KEY } from './manifest';
import { planWrite } from './planWrite';
import { readArchive } from './readArchive';
import { type KeyValueStore, splitByKeyLimit } from './values';

/** Each write of a restore also rewrites indexes, so it pays to make few. */
const RECORDS_PER_WRITE = 1000;

const amended = (ledger: Ledger, fields: Partial<Manifest>): Ledger => ({
  ...ledger,
  manifest: { ...ledger.manifest, ...fields },
});

export function createRepository(store: KeyValueStore): Repository {
  let loaded: Ledger | undefined;

  function ledger(): Ledger {
    if (!loaded) throw new Error('The records have not been loaded.');
    return loaded;
  }

  /** The one atomic write. Memory follows only once storage has taken it. */
  async function commit(next: Ledger, entries: Record<string, string> = {}) {
    await store.setMany({
      ...entries,
      [MANIFEST_KEY]: JSON.stringify(next.manifest),
    });
    loaded = next;
  }

  /** Removes what a restore replaced or abandoned: it holds travellers' names. */
  async function sweep() {
    const { manifest } = ledger();
    if (!manifest.hasLeftovers) return;
    const leftovers = (await store.getAllKeys()).filter(key =>
      isLeftover(manifest, key),
    );
    for (const chunk of splitByKeyLimit(leftovers))
      await store.removeMany(chunk);
    await commit(amended(ledger(), { hasLeftovers: false }));
  }

  /** Fills the next generation of keys, which nothing reads until it is committed. */
  async function stage(batches: Parameters<Repository['replace']>[0]) {
    const generation = ledger().manifest.generation + 1;
    let staged = amended(EMPTY_LEDGER, { generation, hasLeftovers: true });
    let records = NO_RECORDS;
    let waiting: Change[] = [];

    async function flush() {
      if (waiting.length === 0) return;
      const { entries, next } = await planWrite(store, staged, waiting);
      // Staged values are unreachable until the commit, so these writes need not be atomic.
      for (const chunk of splitByKeyLimit(Object.entries(entries))) {
        await store.setMany(Object.fromEntries(chunk));
      }
      staged = next;
      records = applyChanges(records, waiting);
      waiting = [];
    }

    for await (const batch of batches) {
      waiting = waiting.concat(batch);
      if (waiting.length >= RECORDS_PER_WRITE) await flush();
    }
    await flush();
    return { staged, records };
  }

  return {
    async load() {
      loaded = undefined;
      const found = await loadLedger(store);
      loaded = found.ledger;
      return found.records;
    },

    async save(changes) {
      await sweep();
      const { entries, next } = await planWrite(store, ledger(), changes);
      await commit(next, entries);
    },

    async clear() {
      await store.clear();
      loaded = EMPTY_LEDGER;
    },

    readArchive: (collection, query) =>
      readArchive(store, ledger().manifest, collection, query),

    async replace(batches) {
      await sweep();
      await commit(amended(ledger(), { hasLeftovers: true }));
      try {
        const { staged, records } = await stage(batches);
        await commit(staged);
        return records;
      } finally {
        // The outcome is settled either way, and the next save sweeps again.
        await sweep().catch(() => undefined);
      }
    },

    async *readRaw() {
      const keys = await store.getAllKeys();
      for (const [index, key] of keys.entries()) {
        // One value that storage can't return must not cost the rest.
        const values = await store.getMany([key]).catch(() => undefined);
        yield {
          key,
          value: values?.[key] ?? null,
          progress: (index + 1) / keys.length,
        };
      }
    },
  };
}
