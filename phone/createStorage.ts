import { Platform } from 'react-native';
import {
  DocumentDirectoryPath,
  exists,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { UnreadableRecords } from '@app/services/Repository';
import type { KeyValueStore } from '@app/storage/values';

const MARKER_PATH = `${DocumentDirectoryPath}/database-has-records`;

export function createStorage(): KeyValueStore {
  const storage = createAsyncStorage('valise');
  return Platform.OS === 'android' ? addDeletionCheck(storage) : storage;
}

/**
 * Android replaces a corrupt SQLite file with an empty one. A marker file outside
 * the database tells that apart from a fresh install.
 */
function addDeletionCheck(storage: KeyValueStore): KeyValueStore {
  return {
    getMany: keys => storage.getMany(keys),
    removeMany: keys => storage.removeMany(keys),

    async getAllKeys() {
      const keys = await storage.getAllKeys();
      if (keys.length === 0 && (await exists(MARKER_PATH))) {
        throw new UnreadableRecords(
          'damaged',
          'This phone had records, but its storage is now empty. Android empties storage that it finds damaged.',
        );
      }
      return keys;
    },

    async setMany(entries) {
      await storage.setMany(entries);
      // The entries are committed, so a marker failure must not reject. The next write retries it.
      await writeFile(MARKER_PATH, '').catch(() => undefined);
    },

    async clear() {
      if (await exists(MARKER_PATH)) await unlink(MARKER_PATH);
      await storage.clear();
    },
  };
}
