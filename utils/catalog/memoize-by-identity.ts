/** Caches one result per argument object, for as long as that object is reachable. */
export function memoizeByIdentity<Key extends object, Value extends object>(
  createValue: (key: Key) => Value,
): (key: Key) => Value {
  const valueByKey = new WeakMap<Key, Value>();
  return (key) => {
    const cachedValue = valueByKey.get(key);
    if (cachedValue) return cachedValue;
    const value = createValue(key);
    valueByKey.set(key, value);
    return value;
  };
}
