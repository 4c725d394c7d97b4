import { grantsAccess, type Entitlement } from '@stationsklar/core';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { entitlements } from '../../db/schema/access';

type Grant = Omit<typeof entitlements.$inferSelect, 'userId'>;

export const GRANT_COLUMNS = {
  source: entitlements.source,
  productId: entitlements.productId,
  institutionId: entitlements.institutionId,
  institutionName: entitlements.institutionName,
  expiresAt: entitlements.expiresAt,
};

export function asEntitlement(grant: Grant, now: Date): Entitlement {
  const granted = { ...grant, expiresAt: grant.expiresAt?.toISOString() ?? null, active: true };
  return { ...granted, active: grantsAccess(granted, now) };
}

export async function entitlementsOf({ db, clock }: Context, userId: string): Promise<Entitlement[]> {
  const grants = await db.select(GRANT_COLUMNS).from(entitlements).where(eq(entitlements.userId, userId));
  return grants.map((grant) => asEntitlement(grant, clock()));
}
