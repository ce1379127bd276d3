import { z } from 'zod';

import type { Piece } from './case';
import { noteSchema, reasonSchema } from './fields';

export const PARTS = ['shell', 'zipper', 'wheels', 'handle'] as const;
export type Part = (typeof PARTS)[number];

export const PART_NAMES: Record<Part, string> = {
  shell: 'Shell',
  zipper: 'Zipper',
  wheels: 'Wheels',
  handle: 'Handle',
};

const verdictSchema = z.enum(['pass', 'fail'], 'Choose Pass or Fail.');
export type Verdict = z.output<typeof verdictSchema>;

/** The four checks, some perhaps not made yet. */
type Checks = Partial<Record<Part, Verdict>>;

export const inspectionSchema = z
  .object({
    shell: verdictSchema,
    zipper: verdictSchema,
    wheels: verdictSchema,
    handle: verdictSchema,
    notes: z.partialRecord(z.enum(PARTS), noteSchema),
    outcome: z.enum(['clean', 'exception']),
    reason: reasonSchema.nullable(),
  })
  .refine(made => made.outcome === 'exception' || !failedParts(made).length, {
    path: ['outcome'],
    error: 'A check failed, so this return is an exception.',
  })
  .refine(made => made.outcome === 'clean' || made.reason !== null, {
    path: ['reason'],
    error: 'Enter a reason.',
  });

export type Inspection = z.output<typeof inspectionSchema>;
export type ReturnOutcome = Inspection['outcome'];

export function failedParts(checks: Checks): Part[] {
  return PARTS.filter(part => checks[part] === 'fail');
}

/** Per piece: a spare packing cube does not make up for a lost padlock. */
export function missingPieces(wentOut: Piece[], cameBack: Piece[]): Piece[] {
  const back = new Map(cameBack.map(({ name, qty }) => [name, qty]));
  return wentOut
    .map(({ name, qty }) => ({ name, qty: qty - (back.get(name) ?? 0) }))
    .filter(({ qty }) => qty > 0);
}

/** A failed check forces an exception. A missing piece only suggests one. */
export function returnOutcome(
  checks: Checks,
  missing: Piece[],
  picked?: ReturnOutcome,
): ReturnOutcome {
  if (failedParts(checks).length > 0) return 'exception';
  return picked ?? (missing.length > 0 ? 'exception' : 'clean');
}
