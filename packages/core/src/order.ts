type Comparator<T> = (a: T, b: T) => number;

/** Orders by a number, a day or an instant. `localeCompare` is far slower on Hermes. */
export function ascending<T>(keyOf: (item: T) => string | number): Comparator<T> {
  return (a, b) => {
    const [first, second] = [keyOf(a), keyOf(b)];
    return Number(first > second) - Number(first < second);
  };
}

export function descending<T>(keyOf: (item: T) => string | number): Comparator<T> {
  const compare = ascending(keyOf);
  return (a, b) => compare(b, a);
}
