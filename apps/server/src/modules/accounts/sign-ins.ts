import { randomBytes, randomUUID } from 'node:crypto';
import type { SignIn } from '@stationsklar/core';
import { addDays } from 'date-fns/addDays';
import { and, eq, gt, lte, or, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { inTransaction } from '../../db/database';
import { signIns, users, type User } from '../../db/schema/accounts';
import { Refusal } from '../../failures';
import { sha256 } from '../../secrets';
import { entitlementsOf } from '../access/entitlements';
import { issueAccessToken } from './access-tokens';
import { getUser, profileOf } from './users';

const IDLE_DAYS = 365;

export const signInEnded = (): Refusal => new Refusal('unauthorized', 'This sign-in has ended.');

export async function openSignIn(context: Context, user: User): Promise<SignIn> {
  const now = context.clock();
  const id = randomUUID();
  const refreshToken = randomBytes(32).toString('base64url');
  await inTransaction(context.db, async (tx) => {
    // A reset that ran while the old password was being checked must end this sign-in too.
    const [unchanged] = await tx
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash)))
      .for('share');
    if (!unchanged) throw signInEnded();
    await tx.delete(signIns).where(and(eq(signIns.userId, user.id), lte(signIns.expiresAt, now)));
    await tx
      .insert(signIns)
      .values({ id, userId: user.id, tokenHash: sha256(refreshToken), expiresAt: addDays(now, IDLE_DAYS) });
  });
  return describeSignIn(context, user, id, refreshToken);
}

/**
 * A token holds until its successor is used, and always yields the same successor.
 * So neither a lost answer nor a request that arrives late signs the learner out.
 */
export async function refreshSignIn(context: Context, refreshToken: string): Promise<SignIn> {
  const now = context.clock();
  const successor = context.secrets.keyedHash('refresh', refreshToken);
  const [signIn] = await context.db
    .update(signIns)
    .set({
      tokenHash: sha256(successor),
      previousTokenHash: sha256(refreshToken),
      expiresAt: addDays(now, IDLE_DAYS),
    })
    .where(and(holds(refreshToken), gt(signIns.expiresAt, now)))
    .returning();
  if (!signIn) throw signInEnded();
  return describeSignIn(context, await getUser(context.db, signIn.userId), signIn.id, successor);
}

export async function endSignIn({ db }: Context, refreshToken: string): Promise<void> {
  await db.delete(signIns).where(holds(refreshToken));
}

function holds(refreshToken: string): SQL | undefined {
  const hash = sha256(refreshToken);
  return or(eq(signIns.tokenHash, hash), eq(signIns.previousTokenHash, hash));
}

async function describeSignIn(
  context: Context,
  user: User,
  signInId: string,
  refreshToken: string,
): Promise<SignIn> {
  const [accessToken, profile, entitlements] = await Promise.all([
    issueAccessToken(context, { userId: user.id, signInId }),
    profileOf(context.db, user),
    entitlementsOf(context, user.id),
  ]);
  return { accessToken, refreshToken, profile, entitlements, serverTime: context.clock().toISOString() };
}
