import 'react-native-get-random-values';

import uuid from 'react-native-uuid';

declare const crypto: { getRandomValues: (bytes: Uint8Array) => Uint8Array };

/** Without bytes of ours, the library would draw on Math.random. */
export function newId(): string {
  return uuid.v4({ random: [...crypto.getRandomValues(new Uint8Array(16))] });
}
