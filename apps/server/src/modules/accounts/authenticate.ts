import type { Entitlement } from '@stationsklar/core';
import { eq, sql } from 'drizzle-orm';
import type { Request } from 'express';
import type { Context } from '../../context';
import { preparedOnce } from '../../db/database';
import { entitlements } from '../../db/schema/access';
import { signIns } from '../../db/schema/accounts';
import { asEntitlement, GRANT_COLUMNS } from '../access/entitlements';
import { readAccessToken } from './access-tokens';
import { signInEnded } from './sign-ins';

export interface Caller {
  userId: string;
  entitlements: Entitlement[];
}

// Joined on the parameter and not on the column, which PostgreSQL would not carry into the view.
const grantsOfSignIn = preparedOnce((db) =>
  db
    .select(GRANT_COLUMNS)
    .from(signIns)
    .leftJoin(entitlements, eq(entitlements.userId, sql.placeholder('userId')))
    .where(eq(signIns.id, sql.placeholder('signInId')))
    .prepare('grants_of_sign_in'),
);

/** Looks the sign-in up on every request, so that its tokens stop the moment it ends. */
export async function authenticate(context: Context, request: Request): Promise<Caller> {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
  const { userId, signInId } = await readAccessToken(context, token);
  const rows = await grantsOfSignIn(context.db).execute({ userId, signInId });
  if (rows.length === 0) throw signInEnded();
  const now = context.clock();
  return {
    userId,
    entitlements: rows.flatMap(({ source, ...grant }) =>
      source ? asEntitlement({ source, ...grant }, now) : [],
    ),
  };
}
