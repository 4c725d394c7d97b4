import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Context, Services } from '@stationsklar/server/context';
import { closeDatabase, openDatabase, type Database } from '@stationsklar/server/db/database';
import { createLogger } from '@stationsklar/server/logger';
import { createSmtpMailer } from '@stationsklar/server/mailer';
import { migrateDatabase } from '@stationsklar/server/migrate';
import type { Course } from '@stationsklar/server/modules/authoring/course';
import { loadCourse } from '@stationsklar/server/modules/authoring/load-course';
import { importCourse } from '@stationsklar/server/modules/content/import-course';
import { createServer } from '@stationsklar/server/server';
import cors from 'cors';
import { readLocalReceipt } from '../local-store';
import { startMailCatcher, type MailCatcher, type MailCatcherOptions } from './mail-catcher';
import { createDatabaseIfMissing } from './postgres';
import { seed } from './seed';

export interface BackendOptions extends MailCatcherOptions {
  databaseUrl: string;
  /** Any free port if left out. */
  port?: number;
  host?: string;
  contentDir?: string;
  /** Imported in place of the course in `contentDir`, whose audio folder still holds the clips. */
  course?: Course;
  /** Replaces single services, such as the clock or the logger. */
  services?: Partial<Omit<Services, 'db' | 'mediaDir'>>;
}

export interface Backend extends MailCatcher {
  apiUrl: string;
  db: Database;
  /** For calling the server's own functions. */
  context: Context;
}

export const CONTENT_DIR = fileURLToPath(new URL('../../content', import.meta.url));
const browserPreview = cors({ exposedHeaders: ['ETag', 'Retry-After'], maxAge: 600 });

/** The real server with the course, a mail catcher, local purchases, and the test logins and codes. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { databaseUrl, port = 0, host = '127.0.0.1', contentDir = CONTENT_DIR } = options;
  const cleanups: (() => Promise<void>)[] = [];
  const stop = async (): Promise<void> => {
    for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
  };

  try {
    await createDatabaseIfMissing(databaseUrl);
    const db = openDatabase(databaseUrl);
    cleanups.push(() => closeDatabase(db));
    const mediaDir = await mkdtemp(join(tmpdir(), 'stationsklar-media-'));
    cleanups.push(() => rm(mediaDir, { recursive: true, maxRetries: 5 }));
    const mailCatcher = await startMailCatcher(options);
    cleanups.push(mailCatcher.stop);

    await migrateDatabase(db);
    const course = options.course ?? (await loadCourse(contentDir));
    await importCourse(db, course, { contentDir, mediaDir });
    const services: Services = {
      db,
      mediaDir,
      mailer: createSmtpMailer(mailCatcher.smtpUrl, 'Stationsklar <post@stationsklar.test>'),
      clock: () => new Date(),
      logger: createLogger('error'),
      receiptVerifier: { verify: async (receipt) => readLocalReceipt(receipt) },
      jwtSecret: 'a fixed secret that only signs tokens in development',
      // Every test and benchmark client calls from the loopback address.
      attemptsPerAddress: 1_000_000,
      ...options.services,
    };
    const server = await createServer(services, [browserPreview]);
    await seed(server.context, course);
    const api = await server.listen(port, host);
    cleanups.push(api.close);
    return { ...mailCatcher, apiUrl: api.url, db, context: server.context, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
