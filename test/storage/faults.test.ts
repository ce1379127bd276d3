import { readdirSync } from 'node:fs';

import { eraseRecords } from '@app/store/thunks';

import { openBusyCounter } from '../support/busyCounter';
import { openCounter } from '../support/counter';
import { dice } from '../support/dice';
import { expectAllOrNothing } from '../support/faults';
import { COMMANDS, randomMove } from '../support/moves';

/** For each command, some moments from a random shift at which it changed something. */
const moments = new Map(COMMANDS.map(command => [command, []]));

beforeAll(async () => {
  const counter = await openCounter();
  const roll = dice(7);
  for (let step = 0; step < 800; step++) {
    const { command, input } = randomMove(
      counter,
      await counter.closed(),
      roll,
    );
    const values = [...counter.storage.values];
    const outcome = await counter.run(command, input);
    if (outcome.changes?.length) moments.get(command).push({ values, input });
  }
});

test.each(COMMANDS.map(command => [command.name, command]))(
  '%s is wholly saved or wholly absent',
  async (_, command) => {
    expect(moments.get(command)).not.toHaveLength(0);
    for (const { values, input } of moments.get(command).slice(0, 5)) {
      await expectAllOrNothing(values, counter => counter.run(command, input));
    }
  },
);

test('Delete all data is wholly done or wholly absent', async () => {
  const { storage } = await openBusyCounter();
  await expectAllOrNothing(storage.values, ({ store }) =>
    store.dispatch(eraseRecords()),
  );
});

test('every command takes part in the fault and random tests', () => {
  const exported = readdirSync('domain/commands')
    .filter(name => name.endsWith('.ts'))
    .flatMap(name =>
      Object.keys(jest.requireActual(`../../domain/commands/${name}`)),
    );
  expect(COMMANDS.map(({ name }) => name).sort()).toEqual(exported.sort());
});
