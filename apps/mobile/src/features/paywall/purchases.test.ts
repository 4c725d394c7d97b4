import { grantsAccess } from '@stationsklar/core';
import { describe, expect, test, vi } from 'vitest';
import { issueLocalReceipt } from '../../../../../dev/local-store';
import { DAY_MS } from '../../../test/learning';
import {
  dropRequest,
  dropResponse,
  forwardRequest,
  interceptRoute,
  returnPortalPage,
  returnServerError,
} from '../../../test/networks';
import { startServer } from '../../../test/server';

const server = await startServer();
const RECEIPT_ROUTE = 'POST /billing/receipts';
const PRODUCT_ID = 'premium-1';

async function registerCustomer() {
  const storeEntitlements = [];
  function completePayment(productId) {
    const entitlement = { productId, receipt: issueLocalReceipt(productId, server.context.clock()) };
    storeEntitlements.push(entitlement);
    return { status: 'purchased', ...entitlement };
  }
  const billing = {
    purchase: vi.fn(async (productId) => completePayment(productId)),
    restore: async () => storeEntitlements,
    getEntitlements: async () => storeEntitlements,
  };
  return { phone: await server.registerPhone(billing), billing, completePayment };
}

const buyProduct = (phone) => phone.learner.purchases.buy(PRODUCT_ID);

function getActiveProductIds({ state, now }) {
  return state.entitlements
    .filter((entitlement) => grantsAccess(entitlement, now()))
    .map(({ productId }) => productId);
}

async function restartOnline(phone) {
  phone.network = forwardRequest;
  await phone.restart();
  await phone.learner.catchUp();
}

test('a purchase grants access immediately', async () => {
  const { phone } = await registerCustomer();
  expect(await buyProduct(phone)).toBe('purchased');
  expect(getActiveProductIds(phone)).toEqual([PRODUCT_ID]);
});

test('a cached entitlement is valid offline until expiresAt', async () => {
  const { phone } = await registerCustomer();
  await buyProduct(phone);
  phone.network = dropRequest;
  await phone.restart();
  server.advanceClock(30 * DAY_MS);
  expect(getActiveProductIds(phone)).toEqual([PRODUCT_ID]);
  server.advanceClock(2 * DAY_MS);
  expect(getActiveProductIds(phone)).toEqual([]);
});

test('no payment starts while the server is unreachable', async () => {
  const { phone, billing } = await registerCustomer();
  phone.network = dropRequest;
  await expect(buyProduct(phone)).rejects.toMatchObject({ code: 'offline' });
  expect(billing.purchase).not.toHaveBeenCalled();
});

test('a cancelled purchase resolves without an error', async () => {
  const { phone, billing } = await registerCustomer();
  billing.purchase.mockResolvedValue({ status: 'cancelled' });
  expect(await buyProduct(phone)).toBe('cancelled');
});

test('a failed payment rejects with the error of the store', async () => {
  const { phone, billing } = await registerCustomer();
  billing.purchase.mockRejectedValue(new Error('Card declined'));
  await expect(buyProduct(phone)).rejects.toThrow('Card declined');
});

test('restore() uploads a receipt that only the store has', async () => {
  const { phone, completePayment } = await registerCustomer();
  completePayment(PRODUCT_ID);
  await phone.learner.purchases.restore();
  expect(getActiveProductIds(phone)).toEqual([PRODUCT_ID]);
});

test.each(Object.entries({ dropRequest, dropResponse, returnPortalPage, returnServerError }))(
  'a receipt upload that fails with %s is retried at the next launch',
  async (_name, network) => {
    const { phone } = await registerCustomer();
    phone.network = interceptRoute(RECEIPT_ROUTE, network);
    expect(await buyProduct(phone)).toBe('undelivered');
    await restartOnline(phone);
    expect(phone.getRequests(RECEIPT_ROUTE)).toHaveLength(2);
    expect(getActiveProductIds(phone)).toEqual([PRODUCT_ID]);
  },
);

test('an accepted receipt is not uploaded again', async () => {
  const { phone } = await registerCustomer();
  await buyProduct(phone);
  await restartOnline(phone);
  expect(phone.getRequests(RECEIPT_ROUTE)).toHaveLength(1);
});

test('a purchase survives a kill during the payment', async () => {
  const { phone, billing, completePayment } = await registerCustomer();
  billing.purchase.mockImplementation(async (productId) => {
    phone.kill();
    return completePayment(productId);
  });
  await expect(buyProduct(phone)).rejects.toThrow('after kill()');
  await restartOnline(phone);
  expect(getActiveProductIds(phone)).toEqual([PRODUCT_ID]);
});

test.each([
  ['is cancelled', async () => ({ status: 'cancelled' })],
  ['fails', () => Promise.reject(new Error('Card declined'))],
])('a delayed purchase is completed even if a second attempt %s', async (_outcome, purchaseAgain) => {
  const { phone, billing, completePayment } = await registerCustomer();
  billing.purchase.mockResolvedValueOnce({ status: 'delayed' }).mockImplementationOnce(purchaseAgain);
  expect(await buyProduct(phone)).toBe('delayed');
  await buyProduct(phone).catch(() => undefined);
  completePayment(PRODUCT_ID);
  await restartOnline(phone);
  expect(getActiveProductIds(phone)).toEqual([PRODUCT_ID]);
});

describe('with a second account on the phone', () => {
  async function buyAndSwitchAccounts(receiptNetwork) {
    const { phone } = await registerCustomer();
    const buyerEmail = phone.learner.email;
    phone.network = interceptRoute(RECEIPT_ROUTE, receiptNetwork);
    await buyProduct(phone);
    await phone.signOut();
    await restartOnline(await phone.register());
    return { phone, buyerEmail };
  }

  test('restore() rejects a receipt that the first account used', async () => {
    const { phone } = await buyAndSwitchAccounts(forwardRequest);
    await expect(phone.learner.purchases.restore()).rejects.toMatchObject({ code: 'receipt_used' });
  });

  test('a rejected receipt is not uploaded again', async () => {
    const { phone } = await buyAndSwitchAccounts(forwardRequest);
    await phone.learner.purchases.restore().catch(() => undefined);
    phone.requests = [];
    await restartOnline(phone);
    expect(phone.getRequests(RECEIPT_ROUTE)).toEqual([]);
  });

  test('an undelivered receipt grants access to the buyer only', async () => {
    const { phone, buyerEmail } = await buyAndSwitchAccounts(dropRequest);
    expect(getActiveProductIds(phone)).toEqual([]);
    await phone.signOut();
    await restartOnline(await phone.signIn(buyerEmail));
    expect(getActiveProductIds(phone)).toEqual([PRODUCT_ID]);
  });
});
