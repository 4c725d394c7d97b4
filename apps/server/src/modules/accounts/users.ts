import type { Profile } from '@stationsklar/core';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { users, type User } from '../../db/schema/accounts';
import { Refusal } from '../../failures';
import { preferencesOf } from '../sync/stored-records';

export async function findUserByEmail(db: Queryable, email: string): Promise<User | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

export async function getUser(db: Queryable, userId: string): Promise<User> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user) throw new Refusal('unauthorized', 'The account has been deleted.');
  return user;
}

export async function profileOf(db: Queryable, user: User): Promise<Profile> {
  return {
    ...(await preferencesOf(db, user.id)),
    id: user.id,
    email: user.email,
    createdAt: user.createdAt.toISOString(),
    disclaimerAcceptedAt: user.disclaimerAcceptedAt.toISOString(),
  };
}
