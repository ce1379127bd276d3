import {
  changeDates,
  chooseCase,
  swapCase,
  unassignCase,
} from '@domain/commands/bookings';
import { importCases, saveCase } from '@domain/commands/cases';
import {
  deleteCase,
  deleteClosedRental,
  deleteRental,
} from '@domain/commands/deletion';
import { handOut } from '@domain/commands/handoff';
import { placeHold, releaseHold } from '@domain/commands/holds';
import { saveJourney } from '@domain/commands/journeys';
import { closeRental, reportLost, takeBack } from '@domain/commands/returns';
import { noteBackup, saveSettings } from '@domain/commands/settings';
import { DEFAULT_SETTINGS } from '@domain/settings';

import { aCase, aJourney, CLEAN, DAMAGED, june, PAPERWORK } from './builders';

/** Every command, with how often to try it and how to make up its input. */
const MOVES = [
  [saveCase, 2, any => any.caseEdit()],
  [importCases, 1, any => [any.caseEdit(), any.caseEdit()]],
  [deleteCase, 1, any => any.caseId()],
  [
    saveJourney,
    4,
    any => ({
      id: any.oneIn(5) ? any.rentalId('draft') : any.newId(),
      journey: any.journey(),
    }),
  ],
  [
    chooseCase,
    9,
    any => ({ rentalId: any.rentalId('draft'), caseId: any.caseId() }),
  ],
  [
    swapCase,
    2,
    any => ({ rentalId: any.rentalId('assigned'), caseId: any.caseId() }),
  ],
  [unassignCase, 1, any => any.rentalId('assigned')],
  [changeDates, 3, any => any.dateChange()],
  [handOut, 7, any => ({ ...any.scan('assigned'), paperwork: PAPERWORK })],
  [
    takeBack,
    3,
    any => ({
      ...any.scan('handed_out'),
      inspection: any.oneIn(3) ? DAMAGED : CLEAN,
      accessoriesIn: [],
    }),
  ],
  [
    reportLost,
    1,
    any => ({
      rentalId: any.rentalId('handed_out'),
      reason: 'Left on a train',
    }),
  ],
  [closeRental, 3, any => any.rentalId('returned')],
  [deleteRental, 1, any => any.rentalId()],
  [deleteClosedRental, 1, any => any.closedRental()],
  [
    placeHold,
    1,
    any => ({ id: any.newId(), caseId: any.caseId(), reason: 'Dented' }),
  ],
  [releaseHold, 3, any => ({ holdId: any.holdId(), note: 'Mended' })],
  [saveSettings, 1, any => ({ ...DEFAULT_SETTINGS, counterName: any.newId() })],
  [noteBackup, 1, () => '2027-06-01T08:00:00.000Z'],
];

export const COMMANDS = MOVES.map(([command]) => command);

/** Mostly sensible, sometimes stale or wrong. `roll(n)` gives a number below n. */
export function randomMove({ records, newId }, closed, roll) {
  const pick = items => items[roll(items.length)];
  const idIn = items => pick([...items])?.id ?? newId();
  const rentals = [...records.rentals.values()];
  const dates = (from = 1 + roll(24)) => june(from, from + roll(6));

  const any = {
    newId,
    oneIn: odds => roll(odds) === 0,
    caseId: () => idIn(records.cases.values()),
    holdId: () => idIn(records.holds.values()),
    rentalId: status =>
      idIn(
        status && roll(8) > 0
          ? rentals.filter(rental => rental.status === status)
          : rentals,
      ),
    closedRental: () => pick(closed) ?? { id: newId(), caseId: any.caseId() },
    journey: () => aJourney({ traveller: `Traveller ${newId()}.`, ...dates() }),
    caseEdit: () => ({
      id: any.oneIn(2) ? any.caseId() : newId(),
      details: aCase({
        tag: `${pick('Cc')}-${roll(5)}`,
        retired: any.oneIn(6),
      }),
    }),
    scan(status) {
      const rentalId = any.rentalId(status);
      const tag = roll(10) > 0 && records.rentals.get(rentalId)?.caseTerms?.tag;
      return { rentalId, reading: { tag: tag || 'C-0', method: 'typed' } };
    },
    dateChange() {
      const rentalId = any.rentalId(pick(['assigned', 'handed_out']));
      const from = any.oneIn(2)
        ? records.rentals.get(rentalId)?.departDate.slice(-2)
        : undefined;
      return {
        rentalId,
        ...dates(from && Number(from)),
        displace: any.oneIn(2) ? [...records.rentals.keys()] : [],
      };
    },
  };

  const [command, , inputFor] = pick(
    MOVES.flatMap(move => Array(move[1]).fill(move)),
  );
  return { command, input: inputFor(any) };
}
