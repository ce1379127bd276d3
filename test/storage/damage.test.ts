import { rawCopy } from '@app/features/recovery/rawCopy';
import { loadRecords } from '@app/store/thunks';

import { textOf } from '../support/builders';
import { openBusyCounter } from '../support/busyCounter';

const rewrite = (key, change) => values =>
  values.set(key, change(values.get(key)));

test.each([
  ['a page cut short', 'damaged', rewrite('cases', json => json.slice(0, -9))],
  [
    'an invalid record',
    'damaged',
    rewrite('rentals', json => json.replace('handed_out', 'gone')),
  ],
  ['an emptied value', 'damaged', rewrite('holds', () => '')],
  [
    'a value of the wrong kind',
    'damaged',
    rewrite('backupStatus', () => 'null'),
  ],
  ['a missing page', 'damaged', values => values.delete('events')],
  ['a missing manifest', 'damaged', values => values.delete('manifest')],
  ['a newer format', 'newer', rewrite('manifest', () => '{"version":2}')],
])(
  '%s stops the launch, and nothing is overwritten',
  async (_, why, damage) => {
    const { storage, relaunch } = await openBusyCounter();
    damage(storage.values);
    const found = new Map(storage.values);

    const counter = await relaunch();
    expect(counter.store.getState().loadFailure).toMatchObject({ why });
    await expect(counter.addCase()).rejects.toThrow();
    expect(storage.values).toEqual(found);
    expect(
      JSON.parse(await textOf(rawCopy(counter.repository, () => {}))),
    ).toEqual(Object.fromEntries(found));
  },
);

test('a launch that storage did not answer can be retried', async () => {
  const { storage, relaunch, records } = await openBusyCounter();
  storage.fails = () => true;
  const { store } = await relaunch();
  expect(store.getState().loadFailure).toEqual({
    why: 'failed',
    detail: 'Disk full',
  });
  storage.fails = () => false;
  await store.dispatch(loadRecords());
  expect(store.getState()).toMatchObject({ loadFailure: null, records });
});

test('a damaged archive is reported, kept as it is, and stops none of today’s work', async () => {
  const counter = await openBusyCounter();
  const { values } = counter.storage;
  const damaged = [...values.keys()].filter(key =>
    /^(closedRentals|releasedHolds)/.test(key),
  );
  for (const key of damaged) values.set(key, '{oops');

  await counter.release(counter.holds()[0]);
  await counter.close(await counter.rent('a'));

  expect(await counter.closed({ caseId: 'a' })).toMatchObject([
    { traveller: 'Ana' },
  ]);
  expect(
    (await counter.repository.readArchive('closedRentals', {}).next()).value
      .damagedPages,
  ).toBe(1);
  expect(new Set(damaged.map(key => values.get(key)))).toEqual(
    new Set(['{oops']),
  );
});

test('a damaged index hides no rental', async () => {
  const counter = await openBusyCounter();
  counter.storage.values.set('closedRentals.case.rare', 'oops');
  expect(await counter.closed({ caseId: 'rare' })).toHaveLength(1);
});
