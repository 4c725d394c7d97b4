import type { ErrorCode } from '@stationsklar/core';
import { counted } from './german';

/** `offline` stands for any answer that did not come from our server: none, a cut one, or a captive portal's. */
export type FailureCode = ErrorCode | 'offline';

export class Failure extends Error {
  readonly code: FailureCode;
  readonly retryAfterSec: number | undefined;

  constructor(code: FailureCode, details: { retryAfterSec?: number; cause?: unknown } = {}) {
    super(code, { cause: details.cause });
    this.code = code;
    this.retryAfterSec = details.retryAfterSec;
  }
}

export function failureOf(error: unknown): Failure {
  return error instanceof Failure ? error : new Failure('internal', { cause: error });
}

export const OFFLINE_MESSAGE = 'Offline – bitte später erneut';

const MESSAGES: Partial<Record<FailureCode, string>> = {
  offline: OFFLINE_MESSAGE,
  unavailable: 'Der Server ist gerade nicht bereit. Bitte versuchen Sie es gleich noch einmal.',
  unauthorized: 'Bitte melden Sie sich noch einmal an.',
  invalid_credentials: 'Die E-Mail-Adresse oder das Passwort stimmt nicht.',
  wrong_password: 'Das Passwort stimmt nicht.',
  weak_password: 'Das Passwort braucht 8 bis 128 Zeichen.',
  email_taken: 'Für diese E-Mail-Adresse gibt es schon ein Konto.',
  invalid_reset_code: 'Der Code stimmt nicht oder ist abgelaufen.',
  locked: 'Dafür brauchen Sie Premium.',
  unknown: 'Diesen Code kennen wir nicht. Bitte prüfen Sie die Eingabe.',
  expired: 'Die Lizenz für diesen Code ist abgelaufen. Bitte fragen Sie Ihre Einrichtung.',
  no_seats: 'Alle Plätze für diesen Code sind vergeben. Bitte fragen Sie Ihre Einrichtung.',
  invalid_receipt: 'Wir konnten den Kauf nicht bestätigen.',
  receipt_used: 'Dieser Kauf gehört zu einem anderen Konto.',
};

/** What to tell the learner about anything that was thrown. */
export function messageFor(error: unknown): string {
  const { code, retryAfterSec = 60 } = failureOf(error);
  if (code === 'rate_limited') {
    return `Zu viele Versuche. Bitte warten Sie ${counted(Math.ceil(retryAfterSec / 60), 'Minute', 'Minuten')}.`;
  }
  return MESSAGES[code] ?? 'Das hat nicht geklappt. Bitte versuchen Sie es noch einmal.';
}
