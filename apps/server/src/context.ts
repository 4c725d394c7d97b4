import type { Logger } from 'pino';
import { createBackground, type Background } from './background';
import type { Database } from './db/database';
import type { Mailer } from './mailer';
import type { ReceiptVerifier } from './modules/access/receipt-verifier';
import { createAttempts, type Attempts } from './modules/limits/attempts';
import { deriveSecrets, type Secrets } from './secrets';

/** What an entry point hands to the server. */
export interface Services {
  db: Database;
  mailer: Mailer;
  clock: () => Date;
  logger: Logger;
  /** Without one, nothing can be bought. */
  receiptVerifier?: ReceiptVerifier;
  jwtSecret: string;
  mediaDir: string;
  /** Express's `trust proxy`: the number of proxies, or their addresses. */
  trustProxy?: number | string[];
  /** Replaces the limit on attempts from one network address. */
  attemptsPerAddress?: number;
}

/** What every module works with. */
export interface Context extends Omit<Services, 'jwtSecret'> {
  secrets: Secrets;
  attempts: Attempts;
  background: Background;
}

export async function createContext({ jwtSecret, ...services }: Services): Promise<Context> {
  const secrets = await deriveSecrets(jwtSecret);
  return {
    ...services,
    secrets,
    attempts: createAttempts(services.db, secrets, services.attemptsPerAddress),
    background: createBackground(services.logger),
  };
}
