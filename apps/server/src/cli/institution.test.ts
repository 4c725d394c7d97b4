import { expect, test } from 'vitest';
import { startApi } from '../../test/api';
import { refusal } from '../../test/client';
import { npmRun } from '../../test/programs';
import { getInstitution, updateInstitution } from '../modules/access/institutions';

const api = await startApi();

const institution = (...args) => npmRun('institution', args, { DATABASE_URL: api.databaseUrl });
const lastWord = ({ stdout }) => stdout.trim().split(' ').at(-1);
const redeem = ({ call }, code) => call('POST /institution/redeem', { code });

test('an operator creates an institution, renews it with a new code, and removes a member', async () => {
  const [anna, ben] = [await api.register(), await api.register()];
  const leaked = lastWord(
    await institution('create', '--name', "St. Jürgen's", '--seats', '1', '--until', '31. März 2998'),
  );
  expect((await redeem(anna, leaked)).body).toMatchObject({
    institutionName: "St. Jürgen's",
    expiresAt: '2998-03-31T21:59:59.999Z',
  });

  const code = lastWord(
    await institution('update', leaked.toLowerCase(), '--new-code', '--seats', '2', '--until', '31.12.2999'),
  );
  expect(await redeem(ben, leaked)).toMatchObject(refusal('unknown'));
  expect((await redeem(ben, code)).status).toBe(200);
  expect((await anna.sync()).entitlements).toMatchObject([
    { active: true, expiresAt: '2999-12-31T22:59:59.999Z' },
  ]);

  await institution('remove-member', "st. jürgen's", anna.email.toUpperCase());
  expect(await anna.call('GET /exams/fall.exam1')).toMatchObject(refusal('locked'));
  expect((await institution('list')).stdout).toContain(
    `St. Jürgen's: 1 of 2 seats taken, until 2999-12-31, code ${code}\n`,
  );
});

test.each([
  ['30', '02/06/2027', /could be swapped/],
  ['1.000', '2027-12-31', /digits only/],
])('%s seats until %s are refused with the cause', async (seats, until, cause) => {
  expect(await institution('create', '--name', 'Klinik', '--seats', seats, '--until', until)).toMatchObject({
    code: 1,
    stdout: '',
    stderr: expect.stringMatching(cause),
  });
});

test('a name that fits two institutions is refused', async () => {
  for (const name of ['Marienhaus', 'marienhaus']) await api.institution({ name });
  await expect(getInstitution(api.db, 'Marienhaus')).rejects.toThrow('fits several');
});

test('the seats cannot fall below the members', async () => {
  const { id, code } = await api.institution({ seats: 5 });
  for (const phone of [await api.register(), await api.register()]) await redeem(phone, code);
  await expect(updateInstitution(api.db, id, { seats: 1 })).rejects.toThrow('2 seats are taken');
  expect((await getInstitution(api.db, id)).seats).toBe(5);
});

test.each([
  ['Haus am See', 'Haus  am See '],
  ['Klinikum Nord', 'Klinikum\u00A0Nord'],
])('the name %j is found when typed as %j', async (name, typedName) => {
  const { id } = await api.institution({ name });
  expect(await getInstitution(api.db, typedName)).toMatchObject({ id });
});
