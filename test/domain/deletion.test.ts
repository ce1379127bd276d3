import { changeDates } from '@domain/commands/bookings';
import {
  deleteCase,
  deleteClosedRental,
  deleteRental,
} from '@domain/commands/deletion';
import { saveSettings } from '@domain/commands/settings';
import { NO_RECORDS } from '@domain/records';
import { eraseRecords } from '@app/store/thunks';

import { DAMAGED, june } from '../support/builders';
import { openCounter } from '../support/counter';

const traveller = 'Zenobia Quist';

let counter, caseId;
beforeEach(async () => {
  counter = await openCounter();
  caseId = await counter.addCase();
});

const stored = () => [...counter.storage.values].join();

test('a rental that is handed out can’t be deleted', async () => {
  const rentalId = await counter.book(caseId);
  await counter.handOut(rentalId);
  await expect(counter.must(deleteRental, rentalId)).rejects.toThrow(
    'until it is returned',
  );
});

test('deleting a rental takes its events and its name, and leaves its hold', async () => {
  const rentalId = await counter.rent(
    caseId,
    { traveller },
    { ...DAMAGED, reason: 'zenobia quist dropped it' },
  );
  await counter.must(deleteRental, rentalId);
  expect(counter.records.events.size).toBe(0);
  expect(counter.holds()).toMatchObject([
    { rentalId: null, reason: '… dropped it' },
  ]);
  await counter.release(counter.holds()[0]);
  expect(counter.records.events.size).toBe(0);
  expect(stored()).not.toMatch(/zenobia/i);
});

test('a name that is also a word, or part of one, leaves the rest of a hold as it was', async () => {
  const reason = 'Will says the Willow zip will not close';
  await counter.must(
    deleteRental,
    await counter.rent(caseId, { traveller: 'Will' }, { ...DAMAGED, reason }),
  );
  expect(counter.holds()[0].reason).toBe(
    '… says the Willow zip will not close',
  );
});

test('deleting a rental redacts each word of the name from its hold', async () => {
  const inspection = {
    ...DAMAGED,
    reason: 'Zenobia dropped it, says Mr Quist',
  };
  const rentalId = await counter.rent(caseId, { traveller }, inspection);

  await counter.must(deleteRental, rentalId);

  expect(counter.holds()[0].reason).toBe('… dropped it, says Mr …');
});

test('deleting from the archive leaves the name nowhere, whomever it displaced', async () => {
  const id = await counter.book(caseId, { traveller });
  const ben = await counter.book(caseId, { traveller: 'Ben', ...june(16, 20) });
  await counter.must(changeDates, {
    rentalId: id,
    ...june(10, 17),
    displace: [ben],
  });
  await counter.handOut(id);
  await counter.takeBack(id, DAMAGED);
  await counter.close(id);
  await counter.release(counter.holds()[0], `${traveller} paid`);

  await counter.must(deleteClosedRental, { id, caseId });
  expect([await counter.closed(), counter.records.closedCount]).toEqual([
    [],
    0,
  ]);
  expect(stored()).not.toContain('Zenobia');
});

test('a case can’t be deleted while a rental or a hold is open, and the archive outlives it', async () => {
  const rentalId = await counter.rent(caseId, {}, DAMAGED);
  await expect(counter.must(deleteCase, caseId)).rejects.toThrow(
    'rental of Ana is open',
  );
  await counter.close(rentalId);
  await expect(counter.must(deleteCase, caseId)).rejects.toThrow('on hold');
  await counter.release(counter.holds()[0]);
  await counter.must(deleteCase, caseId);

  expect([...counter.records.deletedCases.values()]).toEqual([
    { id: caseId, tag: 'C-0042' },
  ]);
  expect(await counter.closed({ caseId })).toMatchObject([
    { caseTerms: { tag: 'C-0042' } },
  ]);
  expect(await counter.released()).toEqual([]);
});

test('deleting a rental leaves the hold of another rental unchanged', async () => {
  const otherRentalId = await counter.book(caseId, june(16, 20));
  await counter.rent(caseId, june(10, 15), DAMAGED);
  const holdsBefore = counter.holds();

  await counter.must(deleteRental, otherRentalId);

  expect(counter.holds()).toEqual(holdsBefore);
});

test('deleting a case that was never rented removes its tag from storage', async () => {
  await counter.must(deleteCase, caseId);

  expect(stored()).not.toContain('C-0042');
});

test('Delete all data resets settings, and no write on either side of it in the queue survives', async () => {
  await counter.must(saveSettings, {
    ...counter.records.settings,
    currency: '€',
  });
  await Promise.allSettled([
    counter.takeIn(),
    counter.store.dispatch(eraseRecords()),
    counter.takeIn(),
  ]);
  expect([counter.records, counter.storage.values.size]).toEqual([
    NO_RECORDS,
    0,
  ]);
  await counter.addCase();
  expect((await counter.relaunch()).records).toEqual(counter.records);
});
