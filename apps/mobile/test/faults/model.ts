import { expect } from 'vitest';

const omitTimestamp = (record) => ({ ...record, updatedAt: undefined });

/**
 * The test oracle. It knows the real order of the user's writes, and nothing of timestamps, versions or queues.
 * A write with `isPersisted` must survive. One that was interrupted by a kill or a full disk may or may not.
 */
export function createModel() {
  /** By `collection/key`: the writes that may be the final value, and whether the record must exist. */
  const expectations = new Map();
  const roundsByDay = new Map();

  function addCandidate(collection, key, write, isOverwritten) {
    const address = `${collection}/${key}`;
    const { candidates = [], isRequired = false } = expectations.get(address) ?? {};
    expectations.set(address, {
      collection,
      key,
      candidates: [...candidates.filter((earlier) => !isOverwritten(earlier)), write],
      isRequired: isRequired || write.isPersisted,
    });
  }

  function verifyLatestWrites(collections) {
    for (const [address, { collection, key, candidates, isRequired }] of expectations) {
      const actual = collections[collection][key];
      const allowed = candidates.map(({ record }) => omitTimestamp(record));
      if (actual || isRequired) expect(allowed, address).toContainEqual(omitTimestamp(actual));
    }
  }

  /** The larger count wins, so a day lies between the highest count of one phone and the total. */
  function verifyActiveDays(streak) {
    for (const [day, rounds] of roundsByDay) {
      const countPersistedRounds = ({ phone }) =>
        rounds.filter((round) => round.isPersisted && round.phone === phone).length;
      const actualCount = streak[day]?.rounds ?? 0;
      expect(actualCount, `streak/${day}`).toBeGreaterThanOrEqual(
        Math.max(...rounds.map(countPersistedRounds)),
      );
      expect(actualCount, `streak/${day}`).toBeLessThanOrEqual(rounds.length);
    }
  }

  function verifyNoExtraRecords(collections, streak) {
    const addresses = Object.entries(collections).flatMap(([collection, records]) =>
      Object.keys(records).map((key) => `${collection}/${key}`),
    );
    expect(addresses.filter((address) => !expectations.has(address))).toEqual([]);
    expect(Object.keys(streak).filter((day) => !roundsByDay.has(day))).toEqual([]);
  }

  return {
    /**
     * A persisted write overwrites all earlier ones, with one exception. After a clock rollback a phone cannot
     * date its writes until it has synced, so they may win or lose against other writes made before that sync.
     */
    recordUpdate(collection, key, write) {
      const isOverwritten = (earlier) =>
        write.isPersisted && !write.clockRollback && !earlier.clockRollback?.isUnsynced;
      addCandidate(collection, key, write, isOverwritten);
    },
    /** Results are immutable: if two phones save the same attempt, either copy may reach the server first. */
    recordResult(result, isPersisted) {
      addCandidate('simulationResults', result.id, { record: result, isPersisted }, () => false);
    },
    recordRound(day, round) {
      roundsByDay.set(day, [...(roundsByDay.get(day) ?? []), round]);
    },
    verifyRecords({ streak, ...collections }) {
      verifyLatestWrites(collections);
      verifyActiveDays(streak);
      verifyNoExtraRecords(collections, streak);
    },
  };
}
