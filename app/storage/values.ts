import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

export type KeyValueStore = Pick<
  AsyncStorage,
  'getMany' | 'setMany' | 'removeMany' | 'getAllKeys' | 'clear'
>;

/** What a stored value holds, or nothing if it is missing or damaged. */
export function decode<Value>(
  schema: z.ZodType<Value>,
  json: string | null | undefined,
): Value | undefined {
  try {
    return schema.parse(JSON.parse(json ?? ''));
  } catch {
    return undefined;
  }
}

/** async-storage binds all keys of a call in one SQL statement, and Android 11 allows 999 variables. */
const MAX_KEYS_PER_CALL = 999;

export function splitByKeyLimit<Item>(items: Item[]): Item[][] {
  const chunks = [];
  for (let start = 0; start < items.length; start += MAX_KEYS_PER_CALL) {
    chunks.push(items.slice(start, start + MAX_KEYS_PER_CALL));
  }
  return chunks;
}

/** Reads any number of `keys`, in as few storage calls as the key limit allows. */
export async function readValues(store: KeyValueStore, keys: string[]) {
  const values: Record<string, string | null> = {};
  for (const chunk of splitByKeyLimit(keys)) {
    Object.assign(values, await store.getMany(chunk));
  }
  return values;
}
