import fc from 'fast-check';

/** Seeded, so that every run tries the same inputs. */
export function forAll<T extends [unknown, ...unknown[]]>(
  arbitraries: { [K in keyof T]: fc.Arbitrary<T[K]> },
  check: (...values: T) => void,
) {
  fc.assert(
    fc.property(fc.tuple<T>(...arbitraries), (values) => void check(...values)),
    { seed: 2027, numRuns: 200 },
  );
}

/** Counts in UTC, apart from the arithmetic under test. */
export const nthDay = (count: number) => new Date(Date.UTC(2027, 0, 1 + count)).toISOString().slice(0, 10);

export const anyDay = fc.integer({ min: 0, max: 3650 }).map(nthDay);
