import { entitlementListSchema } from '@stationsklar/core';
import pLimit from 'p-limit';
import { z } from 'zod';
import { failureOf, type FailureCode } from '../../lib/failure';
import type { Billing, Product, PurchaseOutcome, StoreEntitlement } from '../../services/billing';
import { jsonAs, type Call, type Http } from '../../services/http';
import type { AccountData } from '../learner/account-data';
import type { RecordStore } from '../records/record-store';

const pendingSchema = z.object({
  /** Paid for, but not yet seen by the server. */
  receipts: z.array(z.string()),
  /** Purchases that were started and that the store has not completed. */
  pendingProductIds: z.array(z.string()),
});
type Pending = z.infer<typeof pendingSchema>;

const PERMANENT_ERROR_CODES: FailureCode[] = ['invalid_receipt', 'receipt_used'];

/** Carries purchases from the store to the server, which alone grants access. */
export interface Purchases {
  getProducts(): Promise<Product[]>;
  /** `undelivered` means paid, with the receipt kept until the server can be reached. */
  buy(productId: string): Promise<PurchaseOutcome['status'] | 'undelivered'>;
  restore(): Promise<void>;
  deliverPending(): Promise<void>;
}

export function createPurchases({
  billing,
  api,
  data,
  records,
}: {
  billing: Billing;
  api: Http;
  data: AccountData;
  records: RecordStore;
}): Purchases {
  const runExclusive = pLimit(1);
  const readPending = async (): Promise<Pending> =>
    (await data.readEntry('receipts', pendingSchema)) ?? { receipts: [], pendingProductIds: [] };
  const updatePending = async (edit: (pending: Pending) => Partial<Pending>): Promise<void> => {
    const pending = await readPending();
    await data.writeEntry('receipts', { ...pending, ...edit(pending) });
  };

  const storeReceipts = (owned: readonly StoreEntitlement[]): Promise<void> =>
    updatePending(({ receipts, pendingProductIds }) => ({
      receipts: [...new Set([...receipts, ...owned.map(({ receipt }) => receipt)])],
      pendingProductIds: pendingProductIds.filter((id) => !owned.some(({ productId }) => productId === id)),
    }));

  async function requestEntitlements(call: Omit<Call<unknown>, 'read'>): Promise<void> {
    records.applyResponse(await api({ ...call, read: jsonAs(entitlementListSchema) }));
  }

  async function uploadReceipts(): Promise<void> {
    let permanentError: unknown;
    for (const receipt of (await readPending()).receipts) {
      try {
        await requestEntitlements({ method: 'post', path: 'billing/receipts', json: { receipt } });
      } catch (error) {
        if (!PERMANENT_ERROR_CODES.includes(failureOf(error).code)) throw error;
        permanentError = error;
      }
      await updatePending(({ receipts }) => ({ receipts: receipts.filter((other) => other !== receipt) }));
    }
    if (permanentError) throw permanentError;
  }

  async function buyProduct(productId: string): ReturnType<Purchases['buy']> {
    // Fails before the payment if the server, which grants the entitlement, is unreachable.
    await requestEntitlements({ path: 'entitlements' });
    const { pendingProductIds } = await readPending();
    await updatePending(() => ({ pendingProductIds: [...pendingProductIds, productId] }));
    let outcome: PurchaseOutcome | undefined;
    try {
      outcome = await billing.purchase(productId);
    } finally {
      if (!outcome || outcome.status === 'cancelled') await updatePending(() => ({ pendingProductIds }));
    }
    if (outcome.status !== 'purchased') return outcome.status;
    await storeReceipts([outcome]);
    try {
      await uploadReceipts();
      return 'purchased';
    } catch (error) {
      if (PERMANENT_ERROR_CODES.includes(failureOf(error).code)) throw error;
      return 'undelivered';
    }
  }

  return {
    getProducts: () => billing.getProducts(),
    buy: (productId) => runExclusive(buyProduct, productId),
    restore: () =>
      runExclusive(async () => {
        await requestEntitlements({ path: 'entitlements' });
        await storeReceipts(await billing.restore());
        await uploadReceipts();
      }),
    deliverPending: () =>
      runExclusive(async () => {
        // Only `pendingProductIds`: the store's other purchases may belong to another account on this device.
        const { pendingProductIds } = await readPending();
        if (pendingProductIds.length > 0)
          await storeReceipts(
            (await billing.getEntitlements()).filter(({ productId }) =>
              pendingProductIds.includes(productId),
            ),
          );
        await uploadReceipts();
      }),
  };
}
