/** Calls with the same key share one run for as long as it lasts. */
export function sharedPerKey<A, R>(
  keyOf: (argument: A) => string,
  run: (argument: A) => Promise<R>,
): (argument: A) => Promise<R> {
  const running = new Map<string, Promise<R>>();
  return (argument) => {
    const key = keyOf(argument);
    const result = running.get(key) ?? run(argument).finally(() => running.delete(key));
    running.set(key, result);
    return result;
  };
}
