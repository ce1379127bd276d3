import { z } from 'zod';

import { type Day, dayOf, daysBetween } from './dates';
import { instantSchema } from './fields';

export const backupStatusSchema = z.object({
  lastBackupAt: instantSchema.nullable(),
  /** When the oldest change that no backup holds was made. */
  changedAt: instantSchema.nullable(),
});

type BackupStatus = z.output<typeof backupStatusSchema>;

export function backupIsDue({ changedAt }: BackupStatus, today: Day): boolean {
  return changedAt !== null && daysBetween(dayOf(changedAt), today) >= 7;
}
