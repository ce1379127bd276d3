import { describeObstacle, type Obstacle, obstaclesTo } from './availability';
import type { Case } from './case';
import { inTagOrder } from './lookups';
import type { Records } from './records';
import type { Booking, OpenRental } from './rental';
import { isOversized, neededVolume } from './volume';

export type Exclusion =
  Obstacle | { kind: 'too small' | 'not cabin' | 'not rough-ready' };

export interface FittingCase {
  suitcase: Case;
  oversized: boolean;
}

export interface ExcludedCase {
  suitcase: Case;
  exclusions: Exclusion[];
}

/** Gives, for any case, every reason why it won't do for this rental. */
export function exclusionsFor(records: Records, rental: OpenRental) {
  const needL = neededVolume(rental, records.settings).total;
  return (suitcase: Case): Exclusion[] => {
    const exclusions: Exclusion[] = [];
    if (suitcase.capacityL < needL) exclusions.push({ kind: 'too small' });
    if (rental.needCabin && !suitcase.cabinSize)
      exclusions.push({ kind: 'not cabin' });
    if (rental.needRough && !suitcase.roughReady)
      exclusions.push({ kind: 'not rough-ready' });
    return exclusions.concat(obstaclesTo(records, suitcase.id, rental));
  };
}

/** Fitting cases come in order of capacity, then rate, then tag. */
export function matchCases(records: Records, rental: OpenRental) {
  const need = neededVolume(rental, records.settings);
  const exclusionsOf = exclusionsFor(records, rental);
  const fitting: FittingCase[] = [];
  const excluded: ExcludedCase[] = [];
  for (const suitcase of inTagOrder(records.cases)) {
    if (suitcase.id === rental.caseId) continue;
    const exclusions = exclusionsOf(suitcase);
    const oversized = isOversized(suitcase.capacityL, need.total);
    if (exclusions.length > 0) excluded.push({ suitcase, exclusions });
    else fitting.push({ suitcase, oversized });
  }
  fitting.sort(
    ({ suitcase: a }, { suitcase: b }) =>
      a.capacityL - b.capacityL || Number(a.dailyRate) - Number(b.dailyRate),
  );
  return { need, fitting, excluded };
}

/** Completes a sentence that starts "C-0042 is …". */
export function describeExclusion(exclusion: Exclusion): string {
  switch (exclusion.kind) {
    case 'too small':
    case 'not rough-ready':
      return exclusion.kind;
    case 'not cabin':
      return 'not cabin size';
    case 'date clash':
      return `${describeObstacle(exclusion)} (date clash)`;
    default:
      return describeObstacle(exclusion);
  }
}

/** A Returned rental to close, when such rentals are all that is in the way. */
export function rentalToClose(exclusions: Exclusion[]): Booking | undefined {
  const returned = exclusions.flatMap(each =>
    each.kind === 'date clash' && each.rental.status === 'returned'
      ? [each.rental]
      : [],
  );
  return returned.length === exclusions.length ? returned[0] : undefined;
}
