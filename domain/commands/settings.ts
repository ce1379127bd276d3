import { update } from '../changes';
import { accept, type Outcome } from '../command';
import type { Instant } from '../dates';
import type { Records } from '../records';
import type { Settings } from '../settings';

export function saveSettings(_: Records, settings: Settings): Outcome {
  return accept(update('settings', settings));
}

export function noteBackup(_: Records, lastBackupAt: Instant): Outcome {
  return accept(update('backupStatus', { lastBackupAt, changedAt: null }));
}
