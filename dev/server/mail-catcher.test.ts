import { createSmtpMailer } from '@stationsklar/server/mailer';
import { expect, onTestFinished, test } from 'vitest';
import { startMailCatcher } from './mail-catcher';

test('a mail sent by SMTP is listed as JSON, and shown as text on the inbox page', async () => {
  const { smtpUrl, inboxUrl, stop } = await startMailCatcher();
  onTestFinished(stop);
  const mail = { to: 'ana@example.org', subject: 'Grüße <b>', text: '<script>alert(1)</script>\n' };
  await createSmtpMailer(smtpUrl, 'post@stationsklar.test').send(mail);

  expect(await (await fetch(`${inboxUrl}/mails`)).json()).toEqual([mail]);
  const page = await (await fetch(inboxUrl)).text();
  expect(page).toContain('Grüße &lt;b&gt;');
  expect(page).not.toContain('<script>');
});
