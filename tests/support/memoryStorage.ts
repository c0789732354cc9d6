/** The storage interface in memory. `fails(operation, key)` makes a call throw. */
export function memoryStorage(records = {}) {
  const text = (record) => (typeof record === 'string' ? record : JSON.stringify(record))
  const items = new Map(Object.entries(records).map(([name, value]) => [`v1/${name}`, text(value)]))

  const operation = (name, act) => async (key, value) => {
    if (storage.fails(name, key)) throw new Error(`Could not ${name} ${key}`)
    return act(key, value)
  }
  const storage = {
    items,
    fails: (_operation, _key) => false,
    record: (name) => JSON.parse(items.get(`v1/${name}`) ?? 'null'),
    get: operation('get', (key) => items.get(key) ?? null),
    set: operation('set', (key, value) => void items.set(key, value)),
    remove: operation('remove', (key) => void items.delete(key)),
  }
  return storage
}
