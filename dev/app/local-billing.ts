import type { Billing, StoreEntitlement } from '@stationsklar/mobile/src/services/billing';
import type { KeyValueStore } from '@stationsklar/mobile/src/services/storage';
import { issueLocalReceipt, LOCAL_PRODUCTS } from '../local-store';
import { SWITCHES } from '../switches';

const OWNED = 'dev.store.owned';

/** A store that sells fixed products for nothing. A switch makes it refuse, cancel or delay. */
export function createLocalBilling(storage: KeyValueStore): Billing {
  const owned = async (): Promise<StoreEntitlement[]> => JSON.parse((await storage.getItem(OWNED)) ?? '[]');
  const concluded = async (): Promise<StoreEntitlement[]> =>
    (await storage.getItem(SWITCHES.store)) === 'delay' ? [] : owned();
  return {
    getProducts: async () => LOCAL_PRODUCTS,
    async purchase(productId) {
      const behaviour = await storage.getItem(SWITCHES.store);
      if (behaviour === 'refuse') throw new Error('The store refused the payment');
      if (behaviour === 'cancel') return { status: 'cancelled' };
      const bought = { productId, receipt: issueLocalReceipt(productId) };
      await storage.setItem(OWNED, JSON.stringify([...(await owned()), bought]));
      return behaviour === 'delay' ? { status: 'delayed' } : { status: 'purchased', ...bought };
    },
    restore: concluded,
    getEntitlements: concluded,
  };
}
