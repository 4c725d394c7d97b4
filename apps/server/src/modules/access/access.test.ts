import { entitlementSchema } from '@stationsklar/core';
import { describe, expect, test, vi } from 'vitest';
import { issueLocalReceipt } from '../../../../../dev/local-store';
import { TEST_CODES } from '../../../../../dev/test-accounts';
import { NOW, startApi } from '../../../test/api';
import { refusal, tally, times } from '../../../test/client';
import { oneOfEach } from '../../../test/records';
import { getInstitution, randomCode, updateInstitution } from './institutions';

const api = await startApi();

const redeem = ({ call }, code) => call('POST /institution/redeem', { code });
const sendReceipt = ({ call }, receipt) => call('POST /billing/receipts', { receipt });
const hasAccess = async ({ call }) => (await call('GET /modules/bezahlt/content')).status === 200;

function signInAt(instant, { email }) {
  api.setClock(instant);
  return api.login(email);
}

describe('institution codes', () => {
  test('a code unlocks at once, in any case and with spaces or hyphens', async () => {
    const phone = await api.register();
    const { id, code } = await api.institution();
    const { body } = await redeem(phone, ` ${code.slice(0, 4).toLowerCase()} – ${code.slice(4)}\n`);
    expect(entitlementSchema.parse(body)).toMatchObject({
      source: 'institution',
      institutionId: id,
      active: true,
    });
    expect((await phone.call('GET /entitlements')).body).toEqual({ entitlements: [body] });
    expect(await hasAccess(phone)).toBe(true);
  });

  test.each([
    ['unknown', 'FALSCH24'],
    ['expired', TEST_CODES.expired],
    ['no_seats', TEST_CODES.full],
  ])('the refusal "%s" leaves access unchanged', async (reason, code) => {
    const phone = await api.register();
    expect(await redeem(phone, code)).toMatchObject(refusal(reason));
    expect((await phone.sync()).entitlements).toEqual([]);
  });

  test('codes are random and hold no look-alikes', () => {
    const codes = times(200, randomCode);
    expect(new Set(codes).size).toBe(200);
    for (const code of codes) expect(code).toMatch(/^[^0OQ1IL2Z5S8BUV]{8}$/);
  });

  test('redeeming again takes no second seat, and deleting the account frees the first', async () => {
    const [anna, ben] = [await api.register(), await api.register()];
    const { code } = await api.institution({ seats: 1 });
    expect(tally(await Promise.all(times(3, () => redeem(anna, code))))).toEqual({ ok: 3 });
    expect(await redeem(ben, code)).toMatchObject(refusal('no_seats'));
    expect((await getInstitution(api.db, code)).seatsUsed).toBe(1);
    await anna.call('DELETE /account');
    expect((await redeem(ben, code)).status).toBe(200);
  });

  test.each([
    ['2027-01-31', '2027-01-31T22:59:59.999Z', '2027-01-31T23:00:00.000Z'],
    ['2027-03-28', '2027-03-28T21:59:59.999Z', '2027-03-28T22:00:00.000Z'],
  ])('a licence until %s lasts to the end of that day in Berlin', async (licenceEnd, lastInstant, lapse) => {
    const phone = await api.register();
    const { code } = await api.institution({ licenceEnd });
    expect((await redeem(phone, code)).body.expiresAt).toBe(lastInstant);
    expect(await hasAccess(await signInAt(lastInstant, phone))).toBe(true);
    expect(await hasAccess(await signInAt(lapse, phone))).toBe(false);
  });

  test('a lapsed licence still takes progress, and renewing it restores its members', async () => {
    const member = await api.register();
    const { id, code } = await api.institution({ licenceEnd: '2027-01-31' });
    await redeem(member, code);
    const phone = await signInAt('2027-02-10T08:00:00Z', member);
    expect(await phone.sync(oneOfEach())).toMatchObject({
      ...oneOfEach(),
      entitlements: [{ active: false }],
    });
    await updateInstitution(api.db, id, { licenceEnd: '2028-01-31' });
    expect(await hasAccess(phone)).toBe(true);
  });
});

describe('receipts', () => {
  const newReceipt = () => issueLocalReceipt('premium-1', new Date(NOW));

  test('a receipt grants its product until it expires, once however often it is sent', async () => {
    const phone = await api.register();
    const receipt = newReceipt();
    await sendReceipt(phone, receipt);
    expect((await sendReceipt(phone, receipt)).body.entitlements).toMatchObject([
      { source: 'store', productId: 'premium-1', expiresAt: '2027-02-07T10:00:00.000Z', active: true },
    ]);
    expect(await hasAccess(phone)).toBe(true);
    expect(await hasAccess(await signInAt('2027-02-07T10:00:01Z', phone))).toBe(false);
  });

  test('a receipt serves one account', async () => {
    const phones = [await api.register(), await api.register()];
    const receipt = newReceipt();
    expect(tally(await Promise.all(phones.map((phone) => sendReceipt(phone, receipt))))).toEqual({
      ok: 1,
      receipt_used: 1,
    });
    expect((await Promise.all(phones.map(hasAccess))).sort()).toEqual([false, true]);
  });

  test('a false receipt grants nothing, and a store that is down is not taken for one', async () => {
    const phone = await api.register();
    expect(await sendReceipt(phone, 'made up')).toMatchObject(refusal('invalid_receipt'));
    vi.spyOn(api.context.receiptVerifier, 'verify').mockRejectedValueOnce(new Error('The store is down'));
    expect(await sendReceipt(phone, newReceipt())).toMatchObject(refusal('unavailable'));
    expect(await hasAccess(phone)).toBe(false);
  });
});
