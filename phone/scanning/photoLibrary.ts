import { launchImageLibrary } from 'react-native-image-picker';

import type { PhotoLibrary } from '@app/services/scanning';

import { pathOf } from '../files/paths';
import { pictureAt } from './pictureAt';

/** Leaves a 12-megapixel photo whole, and spares the reader a 200-megapixel one. */
const LONGEST_SIDE = 4096;

export const photoLibrary: PhotoLibrary = {
  async pick() {
    const { didCancel, errorCode, errorMessage, assets } =
      await launchImageLibrary({
        mediaType: 'photo',
        maxWidth: LONGEST_SIDE,
        maxHeight: LONGEST_SIDE,
      });
    if (didCancel) return 'cancelled';
    if (errorCode === 'permission') return 'denied';

    const { uri, width = 0 } = assets?.[0] ?? {};
    const picture = uri ? pictureAt(pathOf(uri)) : undefined;
    // A photo that failed to load still gets a URI, but no width.
    if (picture && width > 0) return picture;
    await picture?.discard();
    throw new Error(errorMessage ?? 'The photo could not be opened.');
  },
};
