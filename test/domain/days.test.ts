import { backupIsDue } from '@domain/backupStatus';
import { noteBackup } from '@domain/commands/settings';
import { formatTrip, tripLength } from '@domain/dates';
import { byUrgency, urgencyOf } from '@domain/lateness';

import { june } from '../support/builders';
import { openCounter } from '../support/counter';

describe.each([
  ['2027-06-10', '2027-06-10', 1, '10 Jun'],
  ['2026-03-28', '2026-03-30', 3, '28–30 Mar 2026'],
  ['2027-01-31', '2027-03-01', 30, '31 Jan – 1 Mar'],
  ['2027-12-31', '2028-01-01', 2, '31 Dec 2027 – 1 Jan 2028'],
])(
  'a trip from %s to %s',
  (departDate, returnDate, expectedDayCount, expectedText) => {
    const trip = { departDate, returnDate };

    test(`has a length of ${expectedDayCount}`, () => {
      expect(tripLength(trip)).toBe(expectedDayCount);
    });

    test(`is formatted as ${expectedText}`, () => {
      expect(formatTrip(trip, '2027-06-01')).toBe(expectedText);
    });
  },
);

test.each([
  ['assigned', '09', undefined],
  ['assigned', '10', 'Leaving today'],
  ['draft', '10', 'Leaving today'],
  ['assigned', '11', 'Not collected'],
  ['handed_out', '10', undefined],
  ['handed_out', '15', 'Due today'],
  ['handed_out', '16', 'Overdue'],
  ['returned', '16', undefined],
])(
  'a 10–15 June rental that is %s on %s June is: %s',
  (status, day, urgency) => {
    expect(urgencyOf({ status, ...june(10, 15) }, `2027-06-${day}`)).toBe(
      urgency,
    );
  },
);

test('the most urgent is the first to leave, or the first due back', () => {
  const order = status =>
    [
      { id: 'short', status, ...june(5, 6) },
      { id: 'long', status, ...june(1, 20) },
    ]
      .sort(byUrgency)
      .map(({ id }) => id);
  expect([order('assigned'), order('handed_out')]).toEqual([
    ['long', 'short'],
    ['short', 'long'],
  ]);
});

test('a backup falls due a week after the first change that it would save', async () => {
  const counter = await openCounter();
  const isDueOn = day => backupIsDue(counter.records.backupStatus, day);
  expect(isDueOn('2030-01-01')).toBe(false);
  await counter.addCase();
  counter.today = '2027-06-15';
  await counter.takeIn();
  expect([isDueOn('2027-06-16'), isDueOn('2027-06-17')]).toEqual([false, true]);
  await counter.must(noteBackup, '2027-06-17T10:00:00.000Z');
  expect(isDueOn('2030-01-01')).toBe(false);
});
