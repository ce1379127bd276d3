import { add, applyChanges } from '@domain/changes';
import { historyOf } from '@domain/lookups';
import { NO_RECORDS } from '@domain/records';
import { rentalAtHand } from '@domain/rentalAtHand';

import { june } from '../support/builders';
import { openCounter } from '../support/counter';

test('a history is ordered by position, whatever the stored order', () => {
  const changes = [2, 0, 1].map(position =>
    add('events', { id: `event-${position}`, rentalId: 'rental', position }),
  );

  const history = historyOf(applyChanges(NO_RECORDS, changes), 'rental');

  expect(history.map(({ position }) => position)).toEqual([0, 1, 2]);
});

test.each([
  ['2027-06-09', undefined],
  ['2027-06-10', 'Ana'],
  ['2027-06-16', 'Ben'],
])(
  'on %s, a scanned case resolves to the booking of %s',
  async (today, expectedTraveller) => {
    const counter = await openCounter();
    const caseId = await counter.addCase();
    await counter.book(caseId, { traveller: 'Ana', ...june(10, 15) });
    await counter.book(caseId, { traveller: 'Ben', ...june(16, 20) });

    const rental = rentalAtHand(counter.records, caseId, today);

    expect(rental?.traveller).toBe(expectedTraveller);
  },
);
