import { Platform } from 'react-native';
import { moveFile, read, stat } from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { keepLocalCopy, pick } from '@react-native-documents/picker';

import type { PickedFile } from '@app/services/files';

import { folderOf, pathOf } from './paths';
import { discard, temporaryFile } from './temporary';
import { unlessCancelled } from './unlessCancelled';

interface LocalCopy {
  path: () => Promise<string>;
  discard: () => Promise<void>;
}

export async function pickFile(): Promise<PickedFile | null> {
  // Every type is on offer, since providers disagree on what to call a CSV.
  const picked = await unlessCancelled(pick({ mode: 'import' }));
  if (!picked) return null;

  const [file] = picked;
  const copy =
    Platform.OS === 'ios'
      ? await moveToUniquePath(file.uri)
      : copyOnDemand(file.uri);
  // Some Android providers don't say how large a file is.
  const size = file.size ?? (await stat(await copy.path())).size;

  return {
    name: file.name ?? 'Unnamed file',
    size,
    async read(start, end) {
      // Asked for nothing, iOS reads everything. Past the end, Android fails.
      const length = Math.min(end, size) - start;
      if (length <= 0) return new Uint8Array();
      return fromBase64(await read(await copy.path(), length, start, 'base64'));
    },
    discard: copy.discard,
  };
}

/** The iOS picker names its copy after the file, so a second pick of that file would share the path. */
async function moveToUniquePath(uri: string): Promise<LocalCopy> {
  const file = await temporaryFile('picked');
  await moveFile(pathOf(uri), file.path);
  return { path: () => Promise.resolve(file.path), discard: file.discard };
}

/** Android lends the original, so a file refused for its size is never copied. */
function copyOnDemand(uri: string): LocalCopy {
  let copying: Promise<string> | undefined;
  return {
    path: () => (copying ??= copyToCache(uri)),
    async discard() {
      const path = await copying?.catch(() => undefined);
      if (path) await discard(folderOf(path));
    },
  };
}

/** The library gives each copy a folder of its own. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  return pathOf(copy.localUri);
}
