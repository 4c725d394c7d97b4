import {
  packChanges,
  type LoginRequest,
  type PasswordChangeRequest,
  type RegisterRequest,
  type SignIn,
} from '@stationsklar/core';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { inTransaction } from '../../db/database';
import { resetCodes, signIns, users, type User } from '../../db/schema/accounts';
import { Refusal } from '../../failures';
import { allRecordsOf } from '../sync/stored-records';
import type { Caller } from './authenticate';
import { hashPassword, isPassword } from './passwords';
import { openSignIn } from './sign-ins';
import { findUserByEmail, getUser, profileOf } from './users';

export async function register(
  context: Context,
  { email, password, disclaimerAcceptedAt }: RegisterRequest,
): Promise<SignIn> {
  const acceptedAt = new Date(disclaimerAcceptedAt);
  if (acceptedAt.getTime() < 0)
    throw new Refusal('invalid_request', 'disclaimerAcceptedAt: must not lie before 1970');
  const passwordHash = await hashPassword(password);
  const [user] = await context.db
    .insert(users)
    .values({ email, passwordHash, createdAt: context.clock(), disclaimerAcceptedAt: acceptedAt })
    .onConflictDoNothing()
    .returning();
  if (!user) throw new Refusal('email_taken', 'An account with this email exists.');
  return openSignIn(context, user);
}

export async function login(context: Context, { email, password }: LoginRequest): Promise<SignIn> {
  await context.attempts.count('login', email);
  const user = await findUserByEmail(context.db, email);
  if (!(await isPassword(password, user?.passwordHash)) || !user) {
    throw new Refusal('invalid_credentials', 'The email or the password is wrong.');
  }
  await context.attempts.forgive('login', email);
  return openSignIn(context, user);
}

export async function changePassword(
  context: Context,
  userId: string,
  { currentPassword, newPassword }: PasswordChangeRequest,
): Promise<SignIn> {
  await context.attempts.count('passwordChange', userId);
  const user = await getUser(context.db, userId);
  const signIn =
    (await isPassword(currentPassword, user.passwordHash)) &&
    (await replacePassword(context, user, newPassword));
  if (!signIn) throw new Refusal('wrong_password', 'The current password is wrong.');
  return signIn;
}

/**
 * Ends every sign-in and reset code of the account, and opens a new sign-in.
 * Answers `undefined` if another request has replaced the password since `user` was read.
 */
export async function replacePassword(
  context: Context,
  user: User,
  password: string,
): Promise<SignIn | undefined> {
  const passwordHash = await hashPassword(password);
  const changed = await inTransaction(context.db, async (tx) => {
    const [updated] = await tx
      .update(users)
      .set({ passwordHash })
      .where(and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash)))
      .returning();
    if (!updated) return undefined;
    await tx.delete(signIns).where(eq(signIns.userId, user.id));
    await tx.delete(resetCodes).where(eq(resetCodes.userId, user.id));
    return updated;
  });
  return changed && openSignIn(context, changed);
}

export async function exportAccount(
  { db, clock }: Context,
  { userId, entitlements }: Caller,
): Promise<object> {
  return {
    exportedAt: clock().toISOString(),
    ...packChanges(await allRecordsOf(db, userId)),
    profile: await profileOf(db, await getUser(db, userId)),
    entitlements,
  };
}

export async function deleteAccount({ db, attempts }: Context, userId: string): Promise<void> {
  await inTransaction(db, async (tx) => {
    const [user] = await tx.delete(users).where(eq(users.id, userId)).returning();
    if (user) await attempts.erase(tx, [user.id, user.email]);
  });
}
