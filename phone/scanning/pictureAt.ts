import type { Picture } from '@app/services/scanning';

import { uriOf } from '../files/paths';
import { discard } from '../files/temporary';

export function pictureAt(path: string): Picture {
  return { uri: uriOf(path), discard: () => discard(path) };
}
