import { caseStatus } from '@domain/availability';
import { placeHold } from '@domain/commands/holds';
import { reportLost } from '@domain/commands/returns';
import { missingPieces, returnOutcome } from '@domain/inspection';
import { calculateUsage, formatLateness } from '@domain/lateness';
import { endingOf } from '@domain/rental';

import { CLEAN, DAMAGED, june } from '../support/builders';
import { openCounter } from '../support/counter';

let counter, caseId, rentalId;
beforeEach(async () => {
  counter = await openCounter();
  caseId = await counter.addCase();
  rentalId = await counter.book(caseId);
  await counter.handOut(rentalId);
});

const eventsSinceHandoff = () =>
  counter
    .history(rentalId)
    .slice(3)
    .map(({ type }) => type);

test('only the case that went out can come back', async () => {
  const reading = { tag: 'C-0099', method: 'scanned' };
  await expect(counter.takeBack(rentalId, CLEAN, { reading })).rejects.toThrow(
    'does not match',
  );
});

test('a rental that is still out can’t be closed', async () => {
  await expect(counter.close(rentalId)).rejects.toThrow('Handed out');
});

test('a Returned rental keeps its tag when the case is retagged', async () => {
  await counter.takeBack(rentalId);

  await counter.editCase(caseId, { tag: 'C-1000' });

  expect(counter.rental(rentalId).caseTerms.tag).toBe('C-0042');
});

test('a clean return opens no hold', async () => {
  await counter.takeBack(rentalId);
  expect(eventsSinceHandoff()).toEqual(['return', 'inspection']);
  expect(counter.history(rentalId)[3].detail).toBe(
    'Return of C-0042, tag scanned',
  );
  expect(counter.holds()).toEqual([]);
});

test('an exception, even tapped twice, opens one hold and writes its three events once', async () => {
  await Promise.allSettled([
    counter.takeBack(rentalId, DAMAGED),
    counter.takeBack(rentalId, DAMAGED),
  ]);
  expect(eventsSinceHandoff()).toEqual(['return', 'inspection', 'exception']);
  expect(counter.holds()).toMatchObject([
    { caseId, rentalId, reason: 'Cracked wheel' },
  ]);
});

test.each(['shell', 'zipper', 'wheels', 'handle'])(
  'a failed %s forces an exception',
  async part => {
    await expect(
      counter.takeBack(rentalId, { ...CLEAN, [part]: 'fail' }),
    ).rejects.toThrow('A check failed');
    expect(returnOutcome({ [part]: 'fail' }, [], 'clean')).toBe('exception');
  },
);

test.each([null, '', '  '])(
  'an exception’s reason can’t be %j',
  async reason => {
    await expect(
      counter.takeBack(rentalId, { ...DAMAGED, reason }),
    ).rejects.toThrow('Enter a reason.');
  },
);

test('shortness is per piece, and only suggests an exception', () => {
  const pieces = (locks, cubes) => [
    { name: 'Lock', qty: locks },
    { name: 'Cube', qty: cubes },
  ];
  const missing = missingPieces(pieces(1, 3), pieces(0, 4));
  expect(missing).toEqual([{ name: 'Lock', qty: 1 }]);
  expect(missingPieces(pieces(1, 3), pieces(1, 3))).toEqual([]);
  expect([
    returnOutcome(CLEAN, missing),
    returnOutcome(CLEAN, missing, 'clean'),
  ]).toEqual(['exception', 'clean']);
});

test.each([
  ['2027-06-15', 'On time', '39.00'],
  ['2027-06-18', '3 days late', '58.50'],
  ['2027-06-14', '1 day early', '32.50'],
  ['2027-06-08', '7 days early', '6.50'],
])('back on %s is %s, at %s', (day, lateness, estimate) => {
  const usage = calculateUsage(counter.rental(rentalId), day);
  expect([formatLateness(usage.daysLate), usage.estimate]).toEqual([
    lateness,
    estimate,
  ]);
});

test.each([
  ['an early handoff counts from the handoff day', '2027-06-08', 8],
  ['a late handoff counts from the departure date', '2027-06-12', 6],
])('days used after %s', async (_, handoffDay, expectedDayCount) => {
  const id = await counter.book(
    await counter.addCase({ tag: 'C-2' }),
    june(10, 15),
  );
  counter.today = handoffDay;
  await counter.handOut(id);

  const usage = calculateUsage(counter.rental(id), '2027-06-15');

  expect(usage.dayCount).toBe(expectedDayCount);
});

test('a lost case is an exception with a hold and no inspection, and can be closed', async () => {
  await expect(
    counter.must(reportLost, { rentalId, reason: ' ' }),
  ).rejects.toThrow('Enter a reason.');
  await counter.must(reportLost, { rentalId, reason: 'Left on a train' });
  expect(eventsSinceHandoff()).toEqual(['exception']);
  await counter.close(rentalId);
  const [closed] = await counter.closed();
  expect([closed.inspection, endingOf(closed)]).toEqual([null, 'lost']);
  expect(counter.holds()).toMatchObject([{ reason: 'Left on a train' }]);
});

describe('holds', () => {
  const status = () =>
    caseStatus(counter.records, counter.records.cases.get(caseId));
  const hold = () =>
    counter.must(placeHold, { id: 'shelf', caseId, reason: 'Dent' });

  test('a case is the first that applies of Out, On hold, Retired, Available', async () => {
    await counter.editCase(caseId, { retired: true });
    expect(status()).toBe('Out');
    await counter.takeBack(rentalId, DAMAGED);
    await Promise.all([hold(), hold()]);
    await counter.release(counter.holds()[0]);
    expect(status()).toBe('On hold');
    await counter.release(counter.holds()[0]);
    expect(status()).toBe('Retired');
    await counter.editCase(caseId, { retired: false });
    expect(status()).toBe('Available');
  });

  test('a case that is out can’t be held from the shelf', async () => {
    await expect(hold()).rejects.toThrow('This case is out.');
  });

  test('a release needs a note, keeps it, and writes to an open rental', async () => {
    await counter.takeBack(rentalId, DAMAGED);
    await expect(counter.release(counter.holds()[0], ' ')).rejects.toThrow(
      'Enter a release note.',
    );
    await counter.release(counter.holds()[0], 'New wheel');
    expect(await counter.released()).toMatchObject([
      { releaseNote: 'New wheel' },
    ]);
    expect(eventsSinceHandoff().at(-1)).toBe('hold_released');
  });

  test('a release writes to a closed rental too', async () => {
    await counter.takeBack(rentalId, DAMAGED);
    await counter.close(rentalId);
    await counter.release(counter.holds()[0]);
    expect((await counter.closed())[0].events.slice(-2)).toMatchObject([
      { type: 'closed' },
      { type: 'hold_released' },
    ]);
  });
});
