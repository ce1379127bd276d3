import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@app/storage/values';

import { arrange, conditions } from '../conditions';

const indexedDb = createAsyncStorage('valise');

function write(call: () => Promise<void>): Promise<void> {
  if (!conditions().failsNextWrite) return call();
  arrange({ failsNextWrite: false });
  return Promise.reject(new Error('This write was set to fail.'));
}

export const storage: KeyValueStore = {
  getMany: keys => indexedDb.getMany(keys),
  getAllKeys: () => indexedDb.getAllKeys(),
  setMany: entries => write(() => indexedDb.setMany(entries)),
  removeMany: keys => write(() => indexedDb.removeMany(keys)),
  clear: () => write(() => indexedDb.clear()),
};
