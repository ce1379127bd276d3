import './nativeModules';

import { NativeModules, Platform } from 'react-native';

import { createStorage } from '../../phone/createStorage';
import { openCounter } from '../support/counter';

const { ReactNativeFs, RNAsyncStorage } = NativeModules;
const database = new Map();

beforeEach(() => {
  database.clear();
  Object.assign(RNAsyncStorage, {
    getKeys: async () => [...database.keys()],
    getValues: async (_, keys) =>
      keys.map(key => ({ key, value: database.get(key) ?? null })),
    setValues: async (_, entries) =>
      entries.forEach(({ key, value }) => database.set(key, value)),
    clearStorage: async () => database.clear(),
  });
});

async function getLoadFailure() {
  const counter = await openCounter(createStorage());
  return counter.store.getState().loadFailure;
}

it('loads saved records after a relaunch', async () => {
  const counter = await openCounter(createStorage());
  await counter.addCase();

  const relaunched = await openCounter(createStorage());

  expect(relaunched.records).toEqual(counter.records);
});

it('loads as a fresh install after clear()', async () => {
  const counter = await openCounter(createStorage());
  await counter.addCase();

  await counter.repository.clear();

  expect(await getLoadFailure()).toBeNull();
});

if (Platform.OS === 'android') {
  it('reports a database that the system emptied as damaged', async () => {
    const counter = await openCounter(createStorage());
    await counter.addCase();

    database.clear();

    expect(await getLoadFailure()).toMatchObject({ why: 'damaged' });
  });

  it('completes a save when the marker file cannot be written', async () => {
    const counter = await openCounter(createStorage());
    jest
      .spyOn(ReactNativeFs, 'writeFile')
      .mockRejectedValueOnce(new Error('ENOSPC'));

    await counter.addCase();

    expect(counter.records.cases.size).toBe(1);
  });
}
