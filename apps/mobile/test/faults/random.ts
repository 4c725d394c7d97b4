import { hashOf } from '@stationsklar/core';

/** A deterministic generator: the same `seed` yields the same sequence. */
export function createRandom(seed) {
  let counter = 0;
  const nextInt = (limit) => hashOf(`${seed}/${counter++}`) % limit;
  return {
    nextInt,
    nextId: () => `id${counter++}`,
    pickItem: (items) => items[nextInt(items.length)],
  };
}
