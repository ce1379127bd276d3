import { z } from 'zod';

import type { Piece } from '@domain/case';
import {
  inspectionSchema,
  missingPieces,
  type Part,
  type ReturnOutcome,
  returnOutcome,
  type Verdict,
} from '@domain/inspection';
import { accessoriesSchema } from '@domain/rental';
import type { FormOf } from '@app/hooks/useSchemaForm';

/** The form holds only what the clerk said. The outcome follows from it. */
export interface ReturnDraft extends Partial<Record<Part, Verdict>> {
  notes: Record<Part, string>;
  accessoriesIn: z.input<typeof accessoriesSchema>;
  picked?: ReturnOutcome;
  reason: string;
}

export function blankReturn(wentOut: Piece[]): ReturnDraft {
  return {
    shell: undefined,
    zipper: undefined,
    wheels: undefined,
    handle: undefined,
    notes: { shell: '', zipper: '', wheels: '', handle: '' },
    accessoriesIn: wentOut,
    reason: '',
  };
}

export function assess(draft: ReturnDraft, wentOut: Piece[]) {
  const cameBack =
    accessoriesSchema.safeParse(draft.accessoriesIn).data ?? wentOut;
  const missing = missingPieces(wentOut, cameBack);
  return { missing, outcome: returnOutcome(draft, missing, draft.picked) };
}

const completedSchema = inspectionSchema.safeExtend({
  accessoriesIn: accessoriesSchema,
});

export function returnSchema(wentOut: Piece[]) {
  return z
    .custom<ReturnDraft>()
    .transform((draft): unknown => {
      const { outcome } = assess(draft, wentOut);
      const notes = Object.entries(draft.notes).filter(
        ([, note]) => note.trim() !== '',
      );
      return {
        ...draft,
        notes: Object.fromEntries(notes),
        outcome,
        reason: outcome === 'exception' ? draft.reason : null,
      };
    })
    .pipe(completedSchema);
}

export interface StepProps {
  form: FormOf<ReturnType<typeof returnSchema>>;
  draft: ReturnDraft;
  wentOut: Piece[];
  isLocked: boolean;
}
