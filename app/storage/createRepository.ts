import { applyChanges, type Change } from '@domain/changes';
import { NO_RECORDS } from '@domain/records';
import type { Repository } from '@app/services/Repository';

import { createIndexUpdate } from './archiveIndex';
import { EMPTY_LEDGER, type Ledger, loadLedger } from './loadLedger';
import { isLeftover, type Manifest, MANIFEST_KEY } from './manifest';
import { planWrite } from './planWrite';
import { readArchive } from './readArchive';
import { type KeyValueStore, splitByKeyLimit } from './values';

/** Bounds the number of records that a restore holds in memory. */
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
  async function stageRecords(batches: Parameters<Repository['replace']>[0]) {
    const generation = ledger().manifest.generation + 1;
    const indexUpdate = createIndexUpdate(store);
    let staged = amended(EMPTY_LEDGER, { generation, hasLeftovers: true });
    let records = NO_RECORDS;
    let pendingChanges: Change[] = [];

    // Staged values are unreachable until the commit, so these writes need not be atomic.
    async function writeEntries(entries: Record<string, string>) {
      for (const chunk of splitByKeyLimit(Object.entries(entries))) {
        await store.setMany(Object.fromEntries(chunk));
      }
    }

    async function flushChanges() {
      const { entries, next } = await planWrite(
        store,
        staged,
        pendingChanges,
        indexUpdate,
      );
      await writeEntries(entries);
      staged = next;
      records = applyChanges(records, pendingChanges);
      pendingChanges = [];
    }

    for await (const batch of batches) {
      pendingChanges = pendingChanges.concat(batch);
      if (pendingChanges.length >= RECORDS_PER_WRITE) await flushChanges();
    }
    await flushChanges();
    await writeEntries(await indexUpdate.planEntries());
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
      const indexUpdate = createIndexUpdate(store);
      const { entries, next } = await planWrite(
        store,
        ledger(),
        changes,
        indexUpdate,
      );
      const indexEntries = await indexUpdate.planEntries();
      await commit(next, { ...entries, ...indexEntries });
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
        const { staged, records } = await stageRecords(batches);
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
