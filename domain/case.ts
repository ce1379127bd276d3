import { z } from 'zod';

import {
  idSchema,
  instantSchema,
  noteSchema,
  tagSchema,
  text,
  wholeNumber,
} from './fields';
import { moneySchema } from './money';

export const CATEGORIES = ['cabin', 'medium', 'large', 'trunk'] as const;
export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_NAMES: Record<Category, string> = {
  cabin: 'Cabin',
  medium: 'Medium',
  large: 'Large',
  trunk: 'Trunk',
};

export const MAX_PIECES = 30;
export const MAX_QUANTITY = 60;

export function piecesSchema(minQuantity: number) {
  const piece = z.object({
    name: text(40).min(1, 'Name the piece.'),
    qty: wholeNumber(minQuantity, MAX_QUANTITY),
  });
  return z
    .array(piece)
    .max(MAX_PIECES, `A case has at most ${MAX_PIECES} pieces.`)
    .superRefine((pieces, context) => {
      const names = pieces.map(({ name }) => name.normalize().toLowerCase());
      names.forEach((name, index) => {
        if (names.indexOf(name) === index) return;
        context.addIssue({
          code: 'custom',
          path: [index, 'name'],
          message: 'This piece is already listed. Raise its quantity instead.',
        });
      });
    });
}

export const caseDetailsSchema = z.object({
  tag: tagSchema,
  category: z.enum(CATEGORIES, 'Choose cabin, medium, large or trunk.'),
  capacityL: wholeNumber(5, 300, ' L'),
  cabinSize: z.boolean('Enter yes or no.'),
  roughReady: z.boolean('Enter yes or no.'),
  dailyRate: moneySchema,
  depositNote: noteSchema,
  pieces: piecesSchema(1),
  retired: z.boolean('Enter yes or no.'),
});

export const caseSchema = z.object({
  id: idSchema,
  ...caseDetailsSchema.shape,
  createdAt: instantSchema,
});

/** What remains of a deleted case, so that the archive can still filter by it. */
export const deletedCaseSchema = caseSchema.pick({ id: true, tag: true });

export type CaseDetails = z.output<typeof caseDetailsSchema>;
export type Case = z.output<typeof caseSchema>;
export type DeletedCase = z.output<typeof deletedCaseSchema>;
export type Piece = Case['pieces'][number];

/** Returns the display name of each flag that is set. */
export function getFlagNames({
  cabinSize,
  roughReady,
  retired,
}: CaseDetails): string[] {
  const names = [];
  if (cabinSize) names.push('Cabin size');
  if (roughReady) names.push('Rough-route ready');
  if (retired) names.push('Retired');
  return names;
}

/** Padlock × 1, Packing cube × 3 */
export function formatPieces(pieces: Piece[]): string {
  return pieces.map(({ name, qty }) => `${name} × ${qty}`).join(', ');
}
