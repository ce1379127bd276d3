import {
  mkdir,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';

import { newId } from '../newId';

interface TemporaryFile {
  path: string;
  discard: () => Promise<void>;
}

// iOS ends this path with a slash and Android doesn't.
const ROOT = TemporaryDirectoryPath.replace(/\/$/, '');

/** Deletes a file or folder. What can't go now goes at the next launch. */
export function discard(path: string): Promise<void> {
  return unlink(path).catch(() => undefined);
}

/** A crash can strand a copy that holds travellers' names. */
export async function discardLeftovers(): Promise<void> {
  const leftovers = await readDir(ROOT);
  await Promise.all(leftovers.map(({ path }) => discard(path)));
}

/** Sheets show a file's own name, so a folder around it keeps it unique. */
export async function temporaryFile(name: string): Promise<TemporaryFile> {
  const folder = `${ROOT}/${newId()}`;
  await mkdir(folder);
  return {
    path: `${folder}/${name.replace(/[/\\:*?"<>|]/g, '-')}`,
    discard: () => discard(folder),
  };
}
