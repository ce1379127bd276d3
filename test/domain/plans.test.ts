import {
  changeDates,
  chooseCase,
  swapCase,
  unassignCase,
} from '@domain/commands/bookings';
import { bookedTotal } from '@domain/rental';

import { june } from '../support/builders';
import { openCounter } from '../support/counter';

let counter, caseId, ana;
beforeEach(async () => {
  counter = await openCounter();
  caseId = await counter.addCase();
  ana = await counter.book(caseId, june(10, 15));
});

const move = (rentalId, dates, displace = []) =>
  counter.must(changeDates, { rentalId, ...dates, displace });
const types = id => counter.history(id).map(({ type }) => type);

test('saving a journey twice makes one draft, and saving it changed edits that draft', async () => {
  await Promise.all([counter.takeIn({}, 'draft'), counter.takeIn({}, 'draft')]);
  expect(types('draft')).toEqual(['created']);
  await counter.takeIn({ destination: 'Oslo' }, 'draft');
  expect([counter.records.rentals.size, types('draft')]).toEqual([
    2,
    ['created', 'edited'],
  ]);
});

test('only a draft can be edited', async () => {
  await expect(counter.takeIn(june(1, 30), ana)).rejects.toThrow(
    'now Assigned',
  );
});

test('a rental keeps the rate and category that it was booked at', async () => {
  await counter.editCase(caseId, { dailyRate: '8.00', category: 'large' });
  expect([
    bookedTotal(counter.rental(ana)),
    counter.rental(ana).caseTerms.category,
  ]).toEqual(['39.00', 'cabin']);
});

test('events keep their order when the clock goes back', async () => {
  counter.today = '2027-06-01';
  await counter.must(unassignCase, ana);
  counter = await counter.relaunch();
  expect(types(ana)).toEqual(['created', 'assigned', 'unassigned']);
  expect(counter.rental(ana)).toMatchObject({ status: 'draft', caseId: null });
});

test('a rental never clashes with itself', async () => {
  await move(ana, june(12, 18));
  expect(counter.rental(ana)).toMatchObject(june(12, 18));
  expect(counter.history(ana).at(-1).detail).toBe(
    'Dates changed from 10–15 Jun 2027 to 12–18 Jun 2027',
  );
});

test('once the case is out only the return date moves, and never before the departure', async () => {
  await counter.handOut(ana);
  await expect(move(ana, june(11, 15))).rejects.toThrow('only the return date');
  await expect(move(ana, june(10, 9))).rejects.toThrow('before the departure');
  await move(ana, june(10, 25));
});

test('a swap takes the new case’s terms in one step, or changes nothing', async () => {
  const small = await counter.addCase({ tag: 'S', capacityL: 10 });
  const other = await counter.addCase({ tag: 'C-2', dailyRate: '8.00' });
  await expect(
    counter.must(swapCase, { rentalId: ana, caseId: small }),
  ).rejects.toThrow('S is too small');
  expect(counter.rental(ana).caseId).toBe(caseId);
  await counter.must(swapCase, { rentalId: ana, caseId: other });
  expect(bookedTotal(counter.rental(ana))).toBe('48.00');
  expect(counter.history(ana).at(-1).detail).toBe(
    'Assigned C-2 in place of C-0042',
  );
});

test('a rental can be replanned only so often', async () => {
  async function replanForEver() {
    for (;;) {
      await counter.must(unassignCase, ana);
      await counter.must(chooseCase, { rentalId: ana, caseId });
      expect(types(ana).length).toBeLessThan(510);
    }
  }
  await expect(replanForEver()).rejects.toThrow('changed 500 times');
});

describe('with Ben booked for 16–20 June', () => {
  let ben;
  beforeEach(
    async () =>
      (ben = await counter.book(caseId, { traveller: 'Ben', ...june(16, 20) })),
  );

  test('a longer stay names him, and unassigns him only once that is agreed', async () => {
    await counter.handOut(ana);
    await expect(move(ana, june(10, 16))).rejects.toThrow('booked by Ben');
    await move(ana, june(10, 16), [ben]);
    expect([counter.rental(ben).status, types(ben).at(-1)]).toEqual([
      'draft',
      'unassigned',
    ]);
  });

  test('he can move later while the case is out, but can’t displace Ana', async () => {
    await counter.handOut(ana);
    await move(ben, june(17, 21));
    await expect(move(ben, june(15, 21), [ana])).rejects.toThrow(
      'handed out to Ana',
    );
  });

  test('he can’t move into the days that Ana gained by collecting early', async () => {
    counter.today = '2027-06-05';
    await counter.handOut(ana);
    await expect(move(ben, june(6, 8))).rejects.toThrow('handed out to Ana');
  });
});
