import type { Billing, StoreEntitlement } from '@stationsklar/mobile/src/services/billing';
import type { KeyValueStore } from '@stationsklar/mobile/src/services/storage';
import { issueLocalReceipt, LOCAL_PRODUCTS } from '../local-store';
import { SWITCHES } from '../switches';

/** A fake store without payment. `SWITCHES.store` makes it refuse, cancel or delay purchases. */
export function createLocalBilling(storage: KeyValueStore): Billing {
  const readPurchases = async (): Promise<StoreEntitlement[]> =>
    JSON.parse((await storage.getItem(SWITCHES.purchases)) ?? '[]');
  const readCompletedPurchases = async (): Promise<StoreEntitlement[]> =>
    (await storage.getItem(SWITCHES.store)) === 'delay' ? [] : readPurchases();
  return {
    getProducts: async () => LOCAL_PRODUCTS,
    async purchase(productId) {
      const mode = await storage.getItem(SWITCHES.store);
      if (mode === 'refuse')
        throw new Error(`Purchase of ${productId} failed: ${SWITCHES.store} is "refuse"`);
      if (mode === 'cancel') return { status: 'cancelled' };
      const purchase = { productId, receipt: issueLocalReceipt(productId) };
      await storage.setItem(SWITCHES.purchases, JSON.stringify([...(await readPurchases()), purchase]));
      return mode === 'delay' ? { status: 'delayed' } : { status: 'purchased', ...purchase };
    },
    restore: readCompletedPurchases,
    getEntitlements: readCompletedPurchases,
  };
}
