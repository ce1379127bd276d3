import { add, update } from '../changes';
import { accept, type Context, type Outcome } from '../command';
import type { Id } from '../fields';
import type { Records } from '../records';
import type { Journey } from '../rental';
import { log, refuseAsStale, refuseIfHistoryIsFull } from './shared/history';

/** Starts a draft or edits it. The form picks the id, so saving twice makes one. */
export function saveJourney(
  records: Records,
  { id, journey }: { id: Id; journey: Journey },
  context: Context,
): Outcome {
  const rental = records.rentals.get(id);
  if (!rental) {
    return accept(
      add('rentals', {
        id,
        ...journey,
        status: 'draft',
        caseId: null,
        caseTerms: null,
        depositAmount: null,
        depositNote: '',
        agreementSigned: false,
        accessoriesOut: [],
        accessoriesIn: [],
        inspection: null,
        lostReason: null,
        handedOutOn: null,
        returnedOn: null,
        createdAt: context.now,
        closedAt: null,
      }),
      log(records, id, context, ['created', 'Journey created']),
    );
  }

  if (rental.status !== 'draft') return refuseAsStale(rental);
  const edited = { ...rental, ...journey };
  if (JSON.stringify(edited) === JSON.stringify(rental)) return accept();
  return (
    refuseIfHistoryIsFull(records, id) ??
    accept(
      update('rentals', edited),
      log(records, id, context, ['edited', 'Journey edited']),
    )
  );
}
