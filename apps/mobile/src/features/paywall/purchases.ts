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
  /** The product of a purchase that the store has not concluded. */
  awaited: z.string().nullable(),
});
type Pending = z.infer<typeof pendingSchema>;

const FINAL_REFUSALS: FailureCode[] = ['invalid_receipt', 'receipt_used'];

/** Carries purchases from the store to the server, which alone grants access. */
export interface Purchases {
  products(): Promise<Product[]>;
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
  const inTurn = pLimit(1);
  const readPending = async (): Promise<Pending> =>
    (await data.readEntry('receipts', pendingSchema)) ?? { receipts: [], awaited: null };
  const editPending = async (edit: (pending: Pending) => Partial<Pending>): Promise<void> => {
    const pending = await readPending();
    await data.writeEntry('receipts', { ...pending, ...edit(pending) });
  };

  const keep = (owned: readonly StoreEntitlement[]): Promise<void> =>
    editPending(({ receipts, awaited }) => ({
      receipts: [...new Set([...receipts, ...owned.map(({ receipt }) => receipt)])],
      awaited: owned.some(({ productId }) => productId === awaited) ? null : awaited,
    }));

  async function adoptEntitlements(call: Omit<Call<unknown>, 'read'>): Promise<void> {
    records.receive(await api({ ...call, read: jsonAs(entitlementListSchema) }));
  }

  async function deliver(): Promise<void> {
    let refusal: unknown;
    for (const receipt of (await readPending()).receipts) {
      try {
        await adoptEntitlements({ method: 'post', path: 'billing/receipts', json: { receipt } });
      } catch (error) {
        if (!FINAL_REFUSALS.includes(failureOf(error).code)) throw error;
        refusal = error;
      }
      await editPending(({ receipts }) => ({ receipts: receipts.filter((other) => other !== receipt) }));
    }
    if (refusal) throw refusal;
  }

  async function buy(productId: string): ReturnType<Purchases['buy']> {
    // Nobody should pay while the server that unlocks the course is out of reach.
    await adoptEntitlements({ path: 'entitlements' });
    await editPending(() => ({ awaited: productId }));
    let outcome: PurchaseOutcome | undefined;
    try {
      outcome = await billing.purchase(productId);
    } finally {
      if (!outcome || outcome.status === 'cancelled') await editPending(() => ({ awaited: null }));
    }
    if (outcome.status !== 'purchased') return outcome.status;
    await keep([outcome]);
    try {
      await deliver();
      return 'purchased';
    } catch (error) {
      if (FINAL_REFUSALS.includes(failureOf(error).code)) throw error;
      return 'undelivered';
    }
  }

  return {
    products: () => billing.getProducts(),
    buy: (productId) => inTurn(buy, productId),
    restore: () =>
      inTurn(async () => {
        await adoptEntitlements({ path: 'entitlements' });
        await keep(await billing.restore());
        await deliver();
      }),
    deliverPending: () =>
      inTurn(async () => {
        // Only the purchase that this account began: the store's others may belong to someone else on this phone.
        const { awaited } = await readPending();
        if (awaited)
          await keep((await billing.getEntitlements()).filter(({ productId }) => productId === awaited));
        await deliver();
      }),
  };
}
