import { addDays, dayOf, preferencesSchema, type LoginRequest } from '@stationsklar/core';
import type { Context } from '@stationsklar/server/context';
import { institutions, memberships } from '@stationsklar/server/db/schema/access';
import { getInstitution, type Licence } from '@stationsklar/server/modules/access/institutions';
import { register, replacePassword } from '@stationsklar/server/modules/accounts/accounts';
import { isPassword } from '@stationsklar/server/modules/accounts/passwords';
import { findUserByEmail } from '@stationsklar/server/modules/accounts/users';
import { writeChanges } from '@stationsklar/server/modules/sync/write-changes';
import { TEST_CODES, TEST_LOGINS } from '../test-accounts';

/** Safe to repeat: the logins keep their progress, and the codes return to what their names say. */
export async function seed(context: Context): Promise<void> {
  const { db } = context;
  const today = dayOf(context.clock());
  const licences: Licence[] = [
    { name: 'Klinikum am Stadtpark', code: TEST_CODES.valid, seats: 10_000, licenceEnd: addDays(today, 365) },
    { name: 'Pflegeschule Nord', code: TEST_CODES.expired, seats: 30, licenceEnd: addDays(today, -30) },
    { name: 'Seniorenhaus Lindenhof', code: TEST_CODES.full, seats: 0, licenceEnd: addDays(today, 365) },
  ];
  for (const licence of licences) {
    await db
      .insert(institutions)
      .values(licence)
      .onConflictDoUpdate({ target: institutions.code, set: licence });
  }

  await ensureLogin(context, TEST_LOGINS.free);
  const userId = await ensureLogin(context, TEST_LOGINS.premium);
  const { id: institutionId } = await getInstitution(db, TEST_CODES.valid);
  await db.insert(memberships).values({ userId, institutionId }).onConflictDoNothing();
}

async function ensureLogin(context: Context, login: LoginRequest): Promise<string> {
  const existing = await findUserByEmail(context.db, login.email);
  if (existing) {
    if (!(await isPassword(login.password, existing.passwordHash)))
      await replacePassword(context, existing, login.password);
    return existing.id;
  }
  const now = context.clock().toISOString();
  const { profile } = await register(context, { ...login, disclaimerAcceptedAt: now });
  const onboarded = preferencesSchema.parse({ level: 'B2', onboarded: true, updatedAt: now });
  await writeChanges(context.db, profile.id, [{ collection: 'profile', record: onboarded }]);
  return profile.id;
}
