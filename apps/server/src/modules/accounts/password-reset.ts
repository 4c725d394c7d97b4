import { randomInt } from 'node:crypto';
import type { ResetConfirmRequest, SignIn } from '@stationsklar/core';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, getTableColumns, gt, lt, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { resetCodes, users } from '../../db/schema/accounts';
import { Refusal } from '../../failures';
import type { Mail } from '../../mailer';
import { replacePassword } from './accounts';
import { findUserByEmail } from './users';

const CODE_DIGITS = 8;
const LIFETIME_MINUTES = 15;
const MAX_TRIES = 5;

/** Answers before the account is looked up, so that neither the answer nor its time tells whether there is one. */
export async function requestReset(context: Context, email: string): Promise<void> {
  await context.attempts.count('resetMail', email);
  context.background.run('reset mail', () => mailResetCode(context, email));
}

export async function confirmReset(
  context: Context,
  { email, code, password }: ResetConfirmRequest,
): Promise<SignIn> {
  await context.attempts.count('resetCode', email);
  const [pending] = await context.db
    .update(resetCodes)
    .set({ tries: sql`${resetCodes.tries} + 1` })
    .from(users)
    .where(
      and(
        eq(users.email, email),
        eq(resetCodes.userId, users.id),
        lt(resetCodes.tries, MAX_TRIES),
        gt(resetCodes.expiresAt, context.clock()),
      ),
    )
    .returning({ ...getTableColumns(users), codeHash: resetCodes.codeHash });
  const signIn =
    pending?.codeHash === hashCode(context, email, code) &&
    (await replacePassword(context, pending, password));
  if (!signIn) throw new Refusal('invalid_reset_code', 'The code is wrong, used or expired.');
  await context.attempts.forgive('login', email);
  return signIn;
}

async function mailResetCode(context: Context, email: string): Promise<void> {
  const user = await findUserByEmail(context.db, email);
  if (!user) return;
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const fresh = {
    codeHash: hashCode(context, email, code),
    tries: 0,
    expiresAt: addMinutes(context.clock(), LIFETIME_MINUTES),
  };
  await context.db
    .insert(resetCodes)
    .values({ userId: user.id, ...fresh })
    .onConflictDoUpdate({ target: resetCodes.userId, set: fresh });
  await context.mailer.send(resetMail(email, code));
}

function hashCode({ secrets }: Context, email: string, code: string): string {
  return secrets.keyedHash('reset', `${email}:${code}`);
}

function resetMail(to: string, code: string): Mail {
  const paragraphs = [
    'Guten Tag,',
    'mit diesem Code legen Sie in der App ein neues Passwort fest:',
    code,
    `Der Code gilt ${LIFETIME_MINUTES} Minuten. Bitte geben Sie ihn nicht weiter.`,
    'Sie haben keinen Code angefordert? Dann müssen Sie nichts tun. Ihr Passwort bleibt gleich.',
    'Ihr Team von Stationsklar',
  ];
  return { to, subject: 'Stationsklar: Ihr Code für ein neues Passwort', text: paragraphs.join('\n\n') };
}
