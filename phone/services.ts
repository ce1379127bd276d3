import { Linking } from 'react-native';

import type { Services } from '@app/services/Services';
import { createRepository } from '@app/storage/createRepository';

import { createStorage } from './createStorage';
import { DatePicker } from './dates/DatePicker';
import { pickFile } from './files/pickFile';
import { print } from './files/print';
import { saveFile } from './files/saveFile';
import { haptic } from './haptic';
import { newId } from './newId';
import { camera } from './scanning/camera';
import { photoLibrary } from './scanning/photoLibrary';
import { tagReader } from './scanning/tagReader';

export const phoneServices: Services = {
  repository: createRepository(createStorage()),
  camera,
  photoLibrary,
  tagReader,
  files: { pick: pickFile, save: saveFile, print },
  DatePicker,
  haptic,
  openSystemSettings: () => void Linking.openSettings(),
  now: () => new Date(),
  newId,
};
