import { openCounter } from './counter';
import { memoryStore } from './memoryStore';

/**
 * Fails each storage call of an action in turn, once and then from there on. Memory and
 * a relaunch must both show the whole change if the action succeeded, and none if it threw.
 */
export async function expectAllOrNothing(values, act) {
  async function attempt(fails) {
    const counter = await openCounter(memoryStore(values), 'fault');
    Object.assign(counter.storage, { calls: [], fails });
    const succeeded = await act(counter).then(
      () => true,
      () => false,
    );
    const callCount = counter.storage.calls.length;
    counter.storage.fails = () => false;
    return { counter, succeeded, callCount };
  }

  const before = await (await openCounter(memoryStore(values))).everything();
  const unhindered = await attempt(() => false);
  const after = await unhindered.counter.everything();
  expect(unhindered.succeeded).toBe(true);

  for (let failing = 1; failing <= unhindered.callCount; failing++) {
    for (const fails of [
      (_, call) => call === failing,
      (_, call) => call >= failing,
    ]) {
      const { counter, succeeded } = await attempt(fails);
      const expected = succeeded ? after : before;
      expect(await counter.everything()).toEqual(expected);
      expect(await (await counter.relaunch()).everything()).toEqual(expected);
    }
  }
}
