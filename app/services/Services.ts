import { type ComponentType, createContext, type ReactNode, use } from 'react';

import type { Day } from '@domain/dates';

import type { Files } from './files';
import type { Repository } from './Repository';
import type { Camera, PhotoLibrary, TagReader } from './scanning';

export interface DatePickerProps {
  /** The control's accessible name. */
  label: string;
  value: Day | null;
  /** Where the calendar opens while there is no value. */
  today: Day;
  onChange: (day: Day) => void;
  /** The date as the app draws it. Pressing it opens the system's calendar. */
  children: ReactNode;
}

/** Everything the app needs from the device. Each entry point hands in its own. */
export interface Services {
  repository: Repository;
  camera: Camera;
  photoLibrary: PhotoLibrary;
  tagReader: TagReader;
  files: Files;
  DatePicker: ComponentType<DatePickerProps>;
  haptic: (kind: 'success' | 'error') => void;
  openSystemSettings: () => void;
  now: () => Date;
  newId: () => string;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('Services are only available inside <App>.');
  return services;
}
