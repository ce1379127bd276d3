import { z } from 'zod';

import { idSchema, instantSchema, noteSchema, reasonSchema } from './fields';

export const releaseNoteSchema = noteSchema.min(1, 'Enter a release note.');

export const holdSchema = z.object({
  id: idSchema,
  caseId: idSchema,
  /** Null for damage found on the shelf, and once the rental is deleted. */
  rentalId: idSchema.nullable(),
  reason: reasonSchema,
  openedAt: instantSchema,
  releasedAt: z.null(),
  releaseNote: z.null(),
});

export const releasedHoldSchema = holdSchema.extend({
  releasedAt: instantSchema,
  releaseNote: releaseNoteSchema,
});

export type Hold = z.output<typeof holdSchema>;
