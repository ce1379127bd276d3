import { handOut } from '@domain/commands/handoff';

import { june } from '../support/builders';
import { openCounter } from '../support/counter';
import { dice } from '../support/dice';
import { COMMANDS, randomMove } from '../support/moves';

const SHIFTS = 40;
const COMMANDS_PER_SHIFT = 300;

const EVENT_FOR_STATUS = {
  draft: /created|unassigned/,
  assigned: /^assigned/,
  handed_out: /handoff/,
  returned: /return|exception/,
  closed: /closed/,
};

/** Every rental, open or closed, with its events. */
const snapshot = (counter, closed) =>
  new Map(
    [
      ...[...counter.records.rentals.values()].map(rental => ({
        ...rental,
        events: counter.history(rental.id),
      })),
      ...closed,
    ].map(rental => [rental.id, rental]),
  );

/** Worked out afresh from the records, with none of the app's own rules. */
function* brokenPromises(records, before, after) {
  const booked = [...records.rentals.values()].filter(({ caseId }) => caseId);
  for (const a of booked) {
    if (!records.cases.has(a.caseId)) yield 'a booked case is gone';
    for (const b of booked.filter(
      other => other !== a && other.caseId === a.caseId,
    )) {
      if (a.status === 'handed_out' && b.status === 'handed_out')
        yield 'a case is out twice';
      if (a.departDate <= b.returnDate && b.departDate <= a.returnDate)
        yield 'bookings overlap';
    }
  }
  for (const { rentalId } of records.events.values()) {
    if (!records.rentals.has(rentalId)) yield 'an event is an orphan';
  }
  for (const { rentalId, caseId } of records.holds.values()) {
    if (!records.cases.has(caseId) || (rentalId && !after.has(rentalId)))
      yield 'a hold is an orphan';
  }
  for (const { id, status, events } of after.values()) {
    const earlier = before.get(id);
    const added = events.slice(earlier?.events.length);
    if (
      earlier?.status !== status &&
      !added.some(({ type }) => EVENT_FOR_STATUS[status].test(type))
    ) {
      yield `no event for ${status}`;
    }
  }
  if (after.size !== records.rentals.size + records.closedCount)
    yield 'the archive is miscounted';
}

test('no run of commands, double submits, failed writes and relaunches breaks a promise', async () => {
  const accepted = new Set();

  for (let seed = 1; seed <= SHIFTS; seed++) {
    const roll = dice(seed, 5000);
    let counter = await openCounter();
    let closed = [];

    for (let step = 0; step < COMMANDS_PER_SHIFT; step++) {
      const { records: earlier, storage } = counter;
      const before = snapshot(counter, closed);
      const { command, input } = randomMove(counter, closed, roll);
      const failingCall = roll(10) === 0 && 1 + roll(2);
      Object.assign(storage, {
        calls: [],
        fails: (_, call) => call === failingCall,
      });
      counter.today = june(1 + roll(28), 30).departDate;

      const submits = Array.from({ length: roll(6) === 0 ? 2 : 1 }, () =>
        counter.run(command, input),
      );
      const results = await Promise.allSettled(submits);
      storage.fails = () => false;
      closed = await counter.closed();

      const broken = [
        ...brokenPromises(counter.records, before, snapshot(counter, closed)),
      ];
      broken.push(
        ...results.flatMap(({ reason }) =>
          reason && reason.message !== 'Disk full' ? [reason] : [],
        ),
      );
      if (results.some(({ value }) => value?.ok)) {
        accepted.add(command);
        const caseId =
          command === handOut && earlier.rentals.get(input.rentalId).caseId;
        if (earlier.cases.get(caseId)?.retired)
          broken.push('a retired case left');
        if ([...earlier.holds.values()].some(hold => hold.caseId === caseId))
          broken.push('a held case left');
      }
      expect({ seed, step, broken }).toEqual({ seed, step, broken: [] });

      if (roll(25) === 0 || step === COMMANDS_PER_SHIFT - 1) {
        const { records } = counter;
        counter = await openCounter(storage, `run${step}`);
        expect(counter.records).toEqual(records);
      }
    }
  }

  expect(accepted).toEqual(new Set(COMMANDS));
}, 240_000);
