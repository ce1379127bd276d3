import { z } from 'zod';

import { instantSchema } from '@domain/fields';
import { ARCHIVED, LIVE } from '@domain/records';

// A backup is JSON Lines: a header, then a line for each record with open work
// first, then a line that counts them. It is written and read a piece at a time.

export const BACKUP_FORMAT = 'valise-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_GIGABYTES = 1;

export const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().min(1),
  // A later version's header only has to say that it is one.
  createdAt: instantSchema.optional().catch(undefined),
});

export const lineSchema = z.tuple([
  z.enum(['settings', ...LIVE, ...ARCHIVED, 'end']),
  z.unknown(),
]);
