import type { CaseDetails } from '../case';
import { add, type Change, update } from '../changes';
import {
  accept,
  type Context,
  type Outcome,
  type Refusal,
  refuse,
} from '../command';
import type { Id } from '../fields';
import { bookingsOf, caseWithTag, holderOf } from '../lookups';
import type { Records } from '../records';
import { tagKey } from '../tags';

interface CaseEdit {
  id: Id;
  details: CaseDetails;
}

function refuseTag(records: Records, id: Id, tag: string): Refusal | undefined {
  const owner = caseWithTag(records, tag);
  if (owner && owner.id !== id) return refuse('Tag already in use.');
  if (holderOf(records, id) && records.cases.get(id)?.tag !== tag) {
    return refuse('The tag can’t be changed while the case is out.');
  }
  return undefined;
}

/** Adds a case or edits it. The form picks the id, so saving twice makes one. */
export function saveCase(
  records: Records,
  { id, details }: CaseEdit,
  context: Context,
): Outcome {
  const { tag } = details;
  const refusal = refuseTag(records, id, tag);
  if (refusal) return refusal;

  const existing = records.cases.get(id);
  if (!existing)
    return accept(add('cases', { ...details, id, createdAt: context.now }));

  // Whoever has yet to collect the case will be handed it under its new tag.
  const retagged = bookingsOf(records, id)
    .filter(
      ({ status, caseTerms }) => status === 'assigned' && caseTerms.tag !== tag,
    )
    .map(booking =>
      update('rentals', {
        ...booking,
        caseTerms: { ...booking.caseTerms, tag },
      }),
    );
  return accept(update('cases', { ...existing, ...details }), retagged);
}

/** Saves every case or none. */
export function importCases(
  records: Records,
  edits: CaseEdit[],
  context: Context,
): Outcome {
  const changes: Change[] = [];
  const tags = new Set<string>();
  for (const edit of edits) {
    const { tag } = edit.details;
    if (tags.has(tagKey(tag))) return refuse(`${tag} is listed twice.`);
    tags.add(tagKey(tag));
    const outcome = saveCase(records, edit, context);
    if (!outcome.ok) return refuse(`${tag}: ${outcome.reason}`);
    changes.push(...outcome.changes);
  }
  return accept(changes);
}
