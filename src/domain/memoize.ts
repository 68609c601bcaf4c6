interface Cache<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

/**
 * Caches `compute` by its argument. The default cache never evicts, so pass a `WeakMap` unless
 * the number of distinct arguments is small.
 */
export function memoize<Key, Value extends NonNullable<unknown>>(
  compute: (key: Key) => Value,
  cache: Cache<Key, Value> = new Map(),
): (key: Key) => Value {
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}
