import { add, type Change } from '../../changes';
import type { Context } from '../../command';
import type { Hold } from '../../hold';

export function openHold(
  hold: Pick<Hold, 'id' | 'caseId' | 'rentalId' | 'reason'>,
  context: Context,
): Change {
  return add('holds', {
    ...hold,
    openedAt: context.now,
    releasedAt: null,
    releaseNote: null,
  });
}
