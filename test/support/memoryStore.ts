/** async-storage in memory. Set `fails` to make calls throw; a call that throws changes nothing. */
export function memoryStore(entries = []) {
  const values = new Map(entries);
  const call = (name, work) => async argument => {
    store.calls.push({ name, argument });
    if (store.fails(name, store.calls.length)) throw new Error('Disk full');
    return work(argument);
  };
  const store = {
    values,
    calls: [],
    fails: () => false,
    getMany: call('getMany', keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    ),
    setMany: call('setMany', written =>
      Object.entries(written).forEach(entry => values.set(...entry)),
    ),
    removeMany: call('removeMany', keys =>
      keys.forEach(key => values.delete(key)),
    ),
    getAllKeys: call('getAllKeys', () => [...values.keys()]),
    clear: call('clear', () => values.clear()),
  };
  return store;
}
