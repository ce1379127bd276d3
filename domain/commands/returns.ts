import { formatPieces, type Piece } from '../case';
import { add, remove, update } from '../changes';
import { accept, type Context, type Outcome, refuse } from '../command';
import type { Id } from '../fields';
import { failedParts, type Inspection, missingPieces } from '../inspection';
import { historyOf } from '../lookups';
import type { Records } from '../records';
import { tagMismatch, type TagReading } from '../tags';
import { type Entry, log, refuseAsStale, withEntry } from './shared/history';
import { openHold } from './shared/openHold';

interface Return {
  rentalId: Id;
  reading: TagReading;
  inspection: Inspection;
  accessoriesIn: Piece[];
}

export function takeBack(
  records: Records,
  { rentalId, reading, inspection, accessoriesIn }: Return,
  context: Context,
): Outcome {
  const rental = records.rentals.get(rentalId);
  if (rental?.status !== 'handed_out') return refuseAsStale(rental);
  const { caseId, caseTerms } = rental;
  const mismatch = tagMismatch(caseTerms.tag, reading);
  if (mismatch) return refuse(mismatch);

  const returned = update('rentals', {
    ...rental,
    status: 'returned',
    returnedOn: context.today,
    inspection,
    accessoriesIn,
  });
  const missing = missingPieces(rental.accessoriesOut, accessoriesIn);
  const entries: Entry[] = [
    ['return', `Return of ${caseTerms.tag}, tag ${reading.method}`],
    ['inspection', describeInspection(inspection, missing)],
  ];
  if (inspection.outcome === 'clean') {
    return accept(returned, log(records, rentalId, context, ...entries));
  }

  const reason = inspection.reason ?? '';
  return accept(
    returned,
    log(records, rentalId, context, ...entries, [
      'exception',
      `Exception: ${reason}`,
    ]),
    openHold({ id: context.newId(), caseId, rentalId, reason }, context),
  );
}

/** Ends a rental whose case can't be verified. Nothing was inspected, and none is recorded. */
export function reportLost(
  records: Records,
  { rentalId, reason }: { rentalId: Id; reason: string },
  context: Context,
): Outcome {
  const rental = records.rentals.get(rentalId);
  if (rental?.status !== 'handed_out') return refuseAsStale(rental);
  return accept(
    update('rentals', { ...rental, status: 'returned', lostReason: reason }),
    log(records, rentalId, context, [
      'exception',
      `Case lost or tag unreadable: ${reason}`,
    ]),
    openHold(
      { id: context.newId(), caseId: rental.caseId, rentalId, reason },
      context,
    ),
  );
}

/** Moves a rental and its history to the archive. Any hold stays on the case. */
export function closeRental(
  records: Records,
  rentalId: Id,
  context: Context,
): Outcome {
  const rental = records.rentals.get(rentalId);
  if (rental?.status !== 'returned') return refuseAsStale(rental);
  const events = historyOf(records, rentalId);
  const closed = {
    ...rental,
    status: 'closed' as const,
    closedAt: context.now,
    events,
  };
  return accept(
    remove('rentals', rental),
    events.map(event => remove('events', event)),
    add(
      'closedRentals',
      withEntry(closed, context, ['closed', 'Rental closed']),
    ),
  );
}

function describeInspection(inspection: Inspection, missing: Piece[]): string {
  const failed = failedParts(inspection).join(', ');
  const checks = failed ? `${failed} failed` : 'all checks passed';
  const pieces = missing.length > 0 ? `; missing ${formatPieces(missing)}` : '';
  return `Inspection: ${checks}${pieces}`;
}
