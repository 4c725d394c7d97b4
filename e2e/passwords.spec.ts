import { freeModule } from './support/course';
import { expect, test } from './support/fixtures';

const NEW_PASSWORD = 'Spätdienst 14:00';

test.describe('password reset', () => {
  /** Submits the reset form and returns the code from the mail that the server sent over SMTP. */
  async function requestResetCode({ app, server }, email) {
    await app.launch();
    await app.tapButton('Anmelden');
    await app.tapButton('Passwort vergessen?');
    await expect(app.getButton('Code senden')).toBeVisible();
    await app.submitForm({ 'E-Mail-Adresse': email }, 'Code senden');
    const findMail = () => server.mails.find(({ to }) => to === email);
    await expect.poll(findMail).toBeDefined();
    return findMail().text.match(/\d{8}/)[0];
  }

  const submitResetCode = (app, code) =>
    app.submitForm({ 'Code aus der E-Mail': code, 'Neues Passwort': NEW_PASSWORD }, 'Passwort speichern');

  test('replaces the password, given the code from the mail', async ({ app, server }) => {
    const { email, password } = await server.createAccount();
    await submitResetCode(app, await requestResetCode({ app, server }, email));

    await app.expectHome();
    expect(await server.requestLogin(email, password)).toMatchObject({ status: 401 });
    expect(await server.requestLogin(email, NEW_PASSWORD)).toMatchObject({ status: 200 });
  });

  test('rejects a wrong code inline and allows another attempt', async ({ app, server, phone }) => {
    const { email } = await server.createAccount();
    const code = await requestResetCode({ app, server }, email);
    phone.allowHttpStatus(400);
    await submitResetCode(app, code === '11111111' ? '22222222' : '11111111');
    await expect(app.getAlert('Der Code stimmt nicht')).toBeVisible();

    await submitResetCode(app, code);
    await app.expectHome();
  });
});

test.describe('password change', () => {
  async function changePassword(app, currentPassword) {
    await app.openSettings('Passwort ändern');
    await app.submitForm(
      { 'Aktuelles Passwort': currentPassword, 'Neues Passwort': NEW_PASSWORD },
      'Passwort speichern',
    );
  }

  test('rejects a wrong current password inline', async ({ app, phone, signInNewAccount }) => {
    await signInNewAccount();
    phone.allowHttpStatus(403);
    await changePassword(app, 'falsch');
    await expect(app.getAlert('Das Passwort stimmt nicht.')).toBeVisible();
  });

  test('requires the new password on other devices only', async ({ app, server, signInNewAccount }) => {
    const otherDevice = await signInNewAccount();
    await changePassword(app, otherDevice.password);
    await expect(app.getHeading('Ihr Passwort ist geändert')).toBeVisible();
    expect(await otherDevice.call('GET /entitlements')).toMatchObject({ status: 401 });
    expect(await server.requestLogin(otherDevice.email, NEW_PASSWORD)).toMatchObject({ status: 200 });

    // Loading a module that is not downloaded needs a valid session.
    await app.launch();
    await app.tapRows(freeModule.title, 'Karteikarten');
    await expect(app.getButton('Umdrehen')).toBeVisible();
  });
});
