import { chooseCase } from '@domain/commands/bookings';
import { placeHold } from '@domain/commands/holds';
import { matchCases, rentalToClose } from '@domain/matching';
import { DEFAULT_SETTINGS } from '@domain/settings';
import { isOversized, neededVolume } from '@domain/volume';

import { DAMAGED, june } from '../support/builders';
import { openCounter } from '../support/counter';

let counter;
beforeEach(async () => (counter = await openCounter()));

async function match(journey) {
  const rentalId = await counter.takeIn({ traveller: 'Ben', ...journey });
  return matchCases(counter.records, counter.rental(rentalId));
}
const reasons = ({ excluded }) =>
  excluded.map(({ exclusions }) => exclusions.map(({ kind }) => kind));

test.each([
  [[3, 4, 1.5], [4, 1, 2], 24],
  [[3, 4, 1.5], [0, 0, 1], 7],
  [[3, 4, 1.2], [0, 0, 1], 7],
  [[2.2, 4, 1.5], [25, 0, 0], 60],
  [[2.7, 4, 1.2], [6, 1, 4], 30],
])(
  'factors %j with counts %j need %i L',
  (
    [litresPerDay, litresPerShoe, litresPerTech],
    [clothingDays, shoePairs, techItems],
    litres,
  ) => {
    const settings = {
      ...DEFAULT_SETTINGS,
      litresPerDay,
      litresPerShoe,
      litresPerTech,
    };
    expect(
      neededVolume({ clothingDays, shoePairs, techItems }, settings).total,
    ).toBe(litres);
  },
);

test('for 24 L, 23 is too small, 24 to 38 fit, and 39 up is oversized but can be chosen', async () => {
  for (const capacityL of [39, 23, 38, 24])
    await counter.addCase({ tag: `T${capacityL}`, capacityL }, `${capacityL}`);
  const result = await match();
  expect(
    result.fitting.map(({ suitcase, oversized }) => [
      suitcase.capacityL,
      oversized,
    ]),
  ).toEqual([
    [24, false],
    [38, false],
    [39, true],
  ]);
  expect(reasons(result)).toEqual([['too small']]);
  expect(counter.rental(await counter.book('39')).status).toBe('assigned');
});

test('exactly 1.6 times the need is still a good fit', () => {
  expect([isOversized(40, 25), isOversized(41, 25)]).toEqual([false, true]);
});

test('cases come by capacity, then rate, then tag', async () => {
  const stock = [
    ['A', 50, '1.00'],
    ['B', 30, '10.00'],
    ['C-10', 30, '9.00'],
    ['C-9', 30, '9.00'],
  ];
  for (const [tag, capacityL, dailyRate] of stock)
    await counter.addCase({ tag, capacityL, dailyRate });
  expect((await match()).fitting.map(({ suitcase }) => suitcase.tag)).toEqual([
    'C-9',
    'C-10',
    'B',
    'A',
  ]);
});

test('an excluded case shows every reason that applies', async () => {
  const caseId = await counter.addCase({ cabinSize: false });
  await counter.book(caseId);
  await counter.must(placeHold, { id: 'hold', caseId, reason: 'Dent' });
  await counter.editCase(caseId, { retired: true });
  expect(
    reasons(
      await match({ clothingDays: 30, needCabin: true, needRough: true }),
    ),
  ).toEqual([
    [
      'too small',
      'not cabin',
      'not rough-ready',
      'date clash',
      'on hold',
      'retired',
    ],
  ]);
});

test.each([
  [15, 20, [['date clash']]],
  [5, 10, [['date clash']]],
  [11, 12, [['date clash']]],
  [16, 20, []],
  [5, 9, []],
])(
  'with 10–15 June booked, %i–%i June is excluded for %j',
  async (from, to, expected) => {
    await counter.book(await counter.addCase());
    expect(reasons(await match(june(from, to)))).toEqual(expected);
  },
);

test('a case that is out is excluded whatever the dates', async () => {
  await counter.handOut(await counter.book(await counter.addCase()));
  expect(reasons(await match(june(25, 28)))).toEqual([['handed out']]);
});

test('a Returned rental clashes until it is closed, and is offered for closing', async () => {
  const returned = await counter.rent(await counter.addCase());
  expect(rentalToClose((await match()).excluded[0].exclusions).id).toBe(
    returned,
  );
  expect(
    rentalToClose((await match({ needRough: true })).excluded[0].exclusions),
  ).toBeUndefined();
  await counter.close(returned);
  expect((await match()).fitting).toHaveLength(1);
});

test('closing leaves the hold on the case, and only a release lifts it', async () => {
  await counter.close(await counter.rent(await counter.addCase(), {}, DAMAGED));
  expect(reasons(await match())).toEqual([['on hold']]);
  await counter.release(counter.holds()[0]);
  expect((await match()).fitting).toHaveLength(1);
});

test('Choose checks availability again when it saves', async () => {
  const caseId = await counter.addCase();
  const drafts = [
    await counter.takeIn(),
    await counter.takeIn({ traveller: 'Ben' }),
  ];
  const outcomes = await Promise.all(
    drafts.map(rentalId => counter.run(chooseCase, { rentalId, caseId })),
  );
  expect(outcomes).toMatchObject([
    { ok: true },
    { reason: expect.stringContaining('booked by Ana') },
  ]);
});

test('a swap does not list the case that is already assigned', async () => {
  const rentalId = await counter.book(await counter.addCase());

  const result = matchCases(counter.records, counter.rental(rentalId));

  expect(result).toMatchObject({ fitting: [], excluded: [] });
});
