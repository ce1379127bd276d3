import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { Platform } from 'react-native';

const onIos = Platform.OS === 'ios';
const temporary = mkdtempSync(join(tmpdir(), 'valise '));

beforeEach(() => fs.mkdir(temporary, { recursive: true }));
afterEach(() => fs.rm(temporary, { recursive: true }));

export const temporaryFiles = () => readdirSync(temporary);

export function putTemporary(name: string, content: string | Uint8Array = '') {
  const path = join(temporary, name);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
  return path;
}

/** The native half of react-native-fs on a real folder, with each platform's quirks. */
export const nativeFileSystem = {
  getConstants: () => ({
    TemporaryDirectoryPath: onIos ? `${temporary}/` : temporary,
    DocumentDirectoryPath: temporary,
    LibraryDirectoryPath: onIos ? `${temporary}/Library` : undefined,
  }),
  mkdir: jest.fn(path => fs.mkdir(path, { recursive: true })),
  exists: async path => existsSync(path),
  unlink: async path => rmSync(path, { recursive: true }),
  moveFile: (from, to) => fs.rename(from, to),
  stat: path => fs.stat(path),
  writeFile: (path, base64) => fs.writeFile(path, base64, 'base64'),
  appendFile: jest.fn((path, base64) => fs.appendFile(path, base64, 'base64')),
  readDir: async folder =>
    readdirSync(folder).map(name => ({ name, path: join(folder, name) })),
  async read(path, length, position) {
    const rest = (await fs.readFile(path)).subarray(position);
    if (onIos && length === 0) return rest.toString('base64');
    if (!onIos && rest.length === 0) throw new Error('EUNSPECIFIED');
    return rest.subarray(0, length).toString('base64');
  },
};
