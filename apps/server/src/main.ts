import { runCommand, untilStopped } from './cli/run-command';
import { withDatabase } from './cli/with-database';
import { createLogger } from './logger';
import { createSmtpMailer } from './mailer';
import { createServer } from './server';
import { readServerSettings } from './settings';

await runCommand(async () => {
  const settings = readServerSettings();
  const logger = createLogger();
  await withDatabase(settings.DATABASE_URL, async (db) => {
    const server = await createServer({
      db,
      logger,
      mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
      clock: () => new Date(),
      jwtSecret: settings.JWT_SECRET,
      mediaDir: settings.MEDIA_DIR,
      trustProxy: settings.TRUST_PROXY,
    });
    const listener = await server.listen(settings.PORT, settings.HOST);
    const stopped = untilStopped();
    logger.info({ url: listener.url }, 'listening');
    await stopped;
    logger.info('shutting down');
    await listener.close();
  });
});
