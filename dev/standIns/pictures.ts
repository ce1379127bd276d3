import type { PhotoLibrary, Picture, TagReader } from '@app/services/scanning';

import { chooseFile } from './chooseFile';
import { decode } from './decode';

export function pictureOf(image: Blob): Picture {
  const uri = URL.createObjectURL(image);
  return { uri, discard: () => Promise.resolve(URL.revokeObjectURL(uri)) };
}

export const photoLibrary: PhotoLibrary = {
  async pick() {
    const file = await chooseFile('image/*');
    return file ? pictureOf(file) : 'cancelled';
  },
};

export const tagReader: TagReader = {
  read: async ({ uri }) => decode(await (await fetch(uri)).blob()),
};
