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
