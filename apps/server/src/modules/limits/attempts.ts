import { getTableName, inArray } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database, Queryable } from '../../db/database';
import { rateLimits } from '../../db/schema/limits';
import { Refusal } from '../../failures';
import type { Secrets } from '../../secrets';

const LIMITS = {
  login: { points: 10, minutes: 15 },
  resetMail: { points: 5, minutes: 60 },
  resetCode: { points: 15, minutes: 15 },
  passwordChange: { points: 10, minutes: 15 },
  institutionCode: { points: 10, minutes: 15 },
  receipt: { points: 60, minutes: 15 },
  // Wide, because a whole class or hospital can share one address.
  address: { points: 600, minutes: 10 },
};
type AttemptKind = keyof typeof LIMITS;
const KINDS = Object.keys(LIMITS) as AttemptKind[];

/** A subject is an email, an account's id or a network address. Only its hash is stored. */
export interface Attempts {
  /** Call it before the attempt, so that parallel ones cannot slip past. Refuses once the limit is reached. */
  count(kind: AttemptKind, subject: string): Promise<void>;
  forgive(kind: AttemptKind, subject: string): Promise<void>;
  erase(tx: Queryable, subjects: string[]): Promise<void>;
}

export function createAttempts(db: Database, secrets: Secrets, perAddress = LIMITS.address.points): Attempts {
  const createLimiter = (kind: AttemptKind): RateLimiterPostgres =>
    new RateLimiterPostgres({
      storeClient: db.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      keyPrefix: kind,
      points: kind === 'address' ? perAddress : LIMITS[kind].points,
      duration: LIMITS[kind].minutes * 60,
      // One sweeper serves the shared table.
      clearExpiredByTimeout: kind === 'address',
    });
  const limiters = Object.fromEntries(KINDS.map((kind) => [kind, createLimiter(kind)])) as Record<
    AttemptKind,
    RateLimiterPostgres
  >;
  const hashed = (subject: string): string => secrets.keyedHash('attempt', subject);

  return {
    async count(kind, subject) {
      try {
        await limiters[kind].consume(hashed(subject));
      } catch (reason) {
        if (!(reason instanceof RateLimiterRes)) throw reason;
        const retryAfterSec = Math.max(1, Math.ceil(reason.msBeforeNext / 1000));
        throw new Refusal('rate_limited', `Too many attempts. Try again in ${retryAfterSec} seconds.`, {
          retryAfterSec,
        });
      }
    },
    async forgive(kind, subject) {
      await limiters[kind].delete(hashed(subject));
    },
    async erase(tx, subjects) {
      const keys = KINDS.flatMap((kind) => subjects.map((subject) => limiters[kind].getKey(hashed(subject))));
      await tx.delete(rateLimits).where(inArray(rateLimits.key, keys));
    },
  };
}
