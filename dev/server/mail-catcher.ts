import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { listen } from '@stationsklar/server/http/listen';
import type { Mail } from '@stationsklar/server/mailer';
import escapeHtml from 'escape-html';
import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface MailCatcher {
  smtpUrl: string;
  /** A page to read the mails on. `<inboxUrl>/mails` lists them as JSON. */
  inboxUrl: string;
  /** Newest first. */
  mails: Mail[];
  stop(): Promise<void>;
}

export interface MailCatcherOptions {
  inboxPort?: number;
  smtpPort?: number;
  onMail?: (mail: Mail) => void;
}

// Mails hold reset codes, so they stay on this machine even when the API is open to the network.
const LOOPBACK = '127.0.0.1';

export async function startMailCatcher({
  inboxPort = 0,
  smtpPort = 0,
  onMail,
}: MailCatcherOptions = {}): Promise<MailCatcher> {
  const mails: Mail[] = [];
  const pages = express()
    .get('/', (_request, response) => response.send(inboxPage(mails)))
    .get('/mails', (_request, response) => response.json(mails));
  const inbox = await listen(pages, inboxPort, LOOPBACK);

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const mail = { to: envelope.rcptTo.map(({ address }) => address).join(', '), subject, text };
        mails.unshift(mail);
        onMail?.(mail);
        done();
      }, done);
    },
  });
  smtp.on('error', (error) => console.error(`Mail catcher: ${error.message}`));
  await once(smtp.listen(smtpPort, LOOPBACK), 'listening');

  return {
    smtpUrl: `smtp://${LOOPBACK}:${(smtp.server.address() as AddressInfo).port}`,
    inboxUrl: inbox.url,
    mails,
    async stop() {
      await Promise.all([inbox.close(), new Promise<void>((resolve) => smtp.close(resolve))]);
    },
  };
}

function inboxPage(mails: Mail[]): string {
  const articles = mails.map(
    ({ to, subject, text }) =>
      `<hr><h2>${escapeHtml(subject)}</h2><p>To ${escapeHtml(to)}</p><pre>${escapeHtml(text)}</pre>`,
  );
  return `<!doctype html><meta charset="utf-8"><title>Inbox</title>
    <style>body { font: 16px system-ui; max-width: 44rem; margin: 2rem auto } pre { white-space: pre-wrap }</style>
    <h1>Inbox</h1>${articles.join('') || '<p>No mail yet. Reload this page once one is sent.</p>'}`;
}
