export type Random = () => number;

/** Returns a generator of numbers in [0, 1) that is the same for the same `seed` (Park-Miller). */
export function createRandom(seed: number): Random {
  const modulus = 2_147_483_647;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

export function pickRandomItem<T>(items: readonly T[], random: Random): T {
  const item = items[Math.floor(random() * items.length)];
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}

/** Returns a generator of distinct ids with the length and shape of a UUID. */
export function createIdGenerator(): () => string {
  let count = 0;
  return () => {
    count += 1;
    const scattered = (Math.imul(count, 2_654_435_761) >>> 0).toString(16).padStart(8, '0');
    return [scattered, '0000', '4000', '8000', count.toString(16).padStart(12, '0')].join('-');
  };
}
