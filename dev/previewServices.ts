import type { Services } from '@app/services/Services';
import { createRepository } from '@app/storage/createRepository';

import { camera } from './standIns/camera';
import { DateInput } from './standIns/DateInput';
import { files } from './standIns/files';
import { photoLibrary, tagReader } from './standIns/pictures';
import { storage } from './standIns/storage';

export const previewServices: Services = {
  repository: createRepository(storage),
  camera,
  photoLibrary,
  tagReader,
  files,
  DatePicker: DateInput,
  haptic: kind => navigator.vibrate?.(kind === 'success' ? 30 : [60, 60, 60]),
  openSystemSettings: () =>
    alert(
      'A phone opens its settings here. In a browser, allow the camera from the address bar, and untick “Deny the camera”.',
    ),
  now: () => new Date(),
  newId: () => crypto.randomUUID(),
};
