/** Above the minutes of a day, and the dates of five years. */
const MAX_CACHE_SIZE = 2000;

/** Caches a pure function of one primitive. A full cache is emptied, which bounds its memory. */
export function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    const cachedValue = cache.get(key);
    if (cachedValue !== undefined) return cachedValue;
    if (cache.size >= MAX_CACHE_SIZE) cache.clear();
    const value = compute(key);
    cache.set(key, value);
    return value;
  };
}
