import type { Entitlement } from '@stationsklar/core';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { inTransaction, type Queryable } from '../../db/database';
import { institutions, memberships, type Institution } from '../../db/schema/access';
import { Refusal } from '../../failures';
import { findUserByEmail } from '../accounts/users';
import { asEntitlement } from './entitlements';

export async function countSeatsUsed(db: Queryable, institutionId: string): Promise<number> {
  return db.$count(memberships, eq(memberships.institutionId, institutionId));
}

export function redeemCode({ db, clock }: Context, userId: string, code: string): Promise<Entitlement> {
  return inTransaction(db, async (tx) => {
    // The lock queues everyone who wants a seat here, across all processes.
    const [institution] = await tx
      .select()
      .from(institutions)
      .where(eq(institutions.code, code))
      .for('update');
    if (!institution) throw new Refusal('unknown', 'No institution has this code.');
    const { id: institutionId, name: institutionName, expiresAt, seats } = institution;
    const entitlement = asEntitlement(
      { source: 'institution', productId: null, institutionId, institutionName, expiresAt },
      clock(),
    );
    if (!entitlement.active) throw new Refusal('expired', 'The licence of this institution has ended.');

    const [joined] = await tx
      .insert(memberships)
      .values({ userId, institutionId })
      .onConflictDoNothing()
      .returning();
    if (joined && (await countSeatsUsed(tx, institutionId)) > seats) {
      throw new Refusal('no_seats', 'All seats of this institution are taken.');
    }
    return entitlement;
  });
}

export async function removeMember(db: Queryable, institution: Institution, email: string): Promise<void> {
  const user = await findUserByEmail(db, email);
  const removed =
    user &&
    (await db
      .delete(memberships)
      .where(and(eq(memberships.institutionId, institution.id), eq(memberships.userId, user.id))));
  if (!removed?.rowCount) throw new Refusal('not_found', `${email} is not a member of ${institution.name}.`);
}
