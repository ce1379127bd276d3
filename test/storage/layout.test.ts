import { add } from '@domain/changes';
import { chooseCase, unassignCase } from '@domain/commands/bookings';
import { importCases } from '@domain/commands/cases';
import { addDays } from '@domain/dates';

import { aCase, DAMAGED, PAPERWORK } from '../support/builders';
import { openBusyCounter } from '../support/busyCounter';
import { openCounter } from '../support/counter';
import { dice } from '../support/dice';

const keysRead = ({ calls }) =>
  calls
    .filter(({ name }) => name === 'getMany')
    .flatMap(({ argument }) => argument);
const largestValue = ({ values }) =>
  Math.max(...[...values.values()].map(value => Buffer.byteLength(value)));
const stock = (count, fields) =>
  Array.from({ length: count }, (_, index) => ({
    id: `case-${index}`,
    details: aCase({ tag: `C-${index}`, ...fields }),
  }));

test('a collection is JSON under its own key', async () => {
  const counter = await openCounter();
  await counter.book(await counter.addCase());
  const stored = key => JSON.parse(counter.storage.values.get(key));
  expect(stored('cases')).toMatchObject([{ tag: 'C-0042' }]);
  expect(stored('rentals')).toMatchObject([{ traveller: 'Ana' }]);
  expect(stored('events')).toMatchObject([
    { type: 'created' },
    { type: 'assigned' },
  ]);
  expect(stored('manifest')).toMatchObject({ version: 1 });
});

test('launch writes nothing and reads nothing of the archive', async () => {
  const { storage, records } = await openBusyCounter();
  expect(storage.calls.map(({ name }) => name)).toEqual(['getMany', 'getMany']);
  expect(keysRead(storage).join()).not.toMatch(/closedRentals|releasedHolds/);
  expect(records.closedCount).toBe(150);
});

test('an action is one write, of only the pages that it changed', async () => {
  const counter = await openCounter();
  await counter.must(importCases, stock(400));
  counter.storage.calls = [];
  await counter.editCase('case-200', { dailyRate: '9.00' });
  expect(
    counter.storage.calls.map(({ name, argument }) => [
      name,
      Object.keys(argument),
    ]),
  ).toEqual([['setMany', ['cases.2', 'manifest']]]);
});

test('nothing can be saved before the records have been loaded', async () => {
  const counter = await openBusyCounter();
  counter.storage.values.set('cases', '[{');
  await expect(counter.repository.load()).rejects.toThrow();
  await expect(
    counter.repository.save([add('cases', aCase())]),
  ).rejects.toThrow('not been loaded');
});

describe('no stored value passes 1 MB', () => {
  const longest = characters => `e${'\u20D0'.repeat(15)}`.repeat(characters);
  const pieces = Array.from({ length: 30 }, (_, index) => ({
    name: `${index}${longest(38)}`,
    qty: 60,
  }));

  test('when a full page of records grows to the longest texts', async () => {
    const counter = await openCounter();
    await counter.must(importCases, stock(100));
    await counter.must(
      importCases,
      stock(100, { depositNote: longest(500), pieces }),
    );
    expect(largestValue(counter.storage)).toBeLessThan(1e6);
    expect((await counter.relaunch()).records).toEqual(counter.records);
  });

  test('for a rental with the longest texts and the longest history', async () => {
    const counter = await openCounter();
    const caseId = await counter.addCase({ tag: '🧳'.repeat(40), pieces });
    const rentalId = await counter.book(caseId, {
      traveller: longest(80),
      destination: longest(80),
      contact: longest(80),
    });
    while (counter.history(rentalId).length < 500) {
      await counter.must(unassignCase, rentalId);
      await counter.must(chooseCase, { rentalId, caseId });
    }
    const note = longest(500);
    const notes = { shell: note, zipper: note, wheels: note, handle: note };
    await counter.handOut(rentalId, {
      paperwork: { ...PAPERWORK, depositNote: note, accessoriesOut: pieces },
    });
    await counter.takeBack(
      rentalId,
      { ...DAMAGED, notes, reason: note },
      { accessoriesIn: pieces.map(piece => ({ ...piece, qty: 0 })) },
    );
    await counter.close(rentalId);
    await counter.release(counter.holds()[0], note);
    expect(largestValue(counter.storage)).toBeLessThan(1e6);
    expect((await counter.closed())[0].events).toHaveLength(506);
  });
});

describe('the archive', () => {
  test('lists the last closed first', async () => {
    const names = (await (await openBusyCounter()).closed()).map(
      ({ traveller }) => traveller,
    );
    expect(names).toEqual(
      Array.from({ length: 150 }, (_, index) => `Émilie ${149 - index}.`),
    );
  });

  test('answers any filter as reading all of it would', async () => {
    const counter = await openBusyCounter();
    const all = await counter.closed();
    const roll = dice(3, 1000);
    for (let tries = 0; tries < 80; tries++) {
      const start = addDays('2025-11-01', roll(600));
      const [from, to] = [start, addDays(start, roll(3) * roll(40))].map(day =>
        roll(4) ? day : undefined,
      );
      const caseId = [undefined, undefined, 'a', 'rare', 'unknown'][roll(5)];
      const expected = all.filter(
        rental =>
          (!caseId || rental.caseId === caseId) &&
          (!from || rental.returnDate >= from) &&
          (!to || rental.departDate <= to),
      );
      expect(
        (await counter.closed({ caseId, from, to })).map(({ id }) => id),
      ).toEqual(expected.map(({ id }) => id));
    }
  });

  test.each([{ caseId: 'rare' }, { to: '2026-01-05' }])(
    'reads one page for %o',
    async query => {
      const counter = await openBusyCounter();
      await counter.closed(query);
      expect(
        keysRead(counter.storage).filter(key =>
          /^closedRentals(\.\d+)?$/.test(key),
        ),
      ).toHaveLength(1);
    },
  );
});
