import { addDays, dayOf, preferencesSchema, type Change, type LoginRequest } from '@stationsklar/core';
import type { Context } from '@stationsklar/server/context';
import { institutions, memberships } from '@stationsklar/server/db/schema/access';
import { getInstitution, type Licence } from '@stationsklar/server/modules/access/institutions';
import { register, replacePassword } from '@stationsklar/server/modules/accounts/accounts';
import { isPassword } from '@stationsklar/server/modules/accounts/passwords';
import { findUserByEmail } from '@stationsklar/server/modules/accounts/users';
import type { Course } from '@stationsklar/server/modules/authoring/course';
import { writeChanges } from '@stationsklar/server/modules/sync/write-changes';
import { historyOf } from '../history';
import { TEST_CODES, TEST_LOGINS } from '../test-accounts';

/** Safe to repeat: the logins keep their progress, and the codes return to what their names say. */
export async function seed(context: Context, course: Course): Promise<void> {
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

  const preferences = preferencesSchema.parse({ level: 'B2', updatedAt: context.clock().toISOString() });
  const onboarded: Change[] = [{ collection: 'profile', record: preferences }];
  await ensureLogin(context, TEST_LOGINS.free, onboarded);
  const members = [
    await ensureLogin(context, TEST_LOGINS.premium, onboarded),
    await ensureLogin(context, TEST_LOGINS.history, historyOf(course, { days: 42, results: 14, today })),
  ];
  const { id: institutionId } = await getInstitution(db, TEST_CODES.valid);
  await db
    .insert(memberships)
    .values(members.map((userId) => ({ userId, institutionId })))
    .onConflictDoNothing();
}

async function ensureLogin(context: Context, login: LoginRequest, firstRecords: Change[]): Promise<string> {
  const existing = await findUserByEmail(context.db, login.email);
  if (existing) {
    if (!(await isPassword(login.password, existing.passwordHash)))
      await replacePassword(context, existing, login.password);
    return existing.id;
  }
  const now = context.clock().toISOString();
  const { profile } = await register(context, { ...login, disclaimerAcceptedAt: now });
  await writeChanges(context.db, profile.id, firstRecords);
  return profile.id;
}
