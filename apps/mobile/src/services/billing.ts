export interface Product {
  id: string;
  title: string;
  description: string;
  /** Formatted by the store, with its currency. */
  price: string;
}

/** What the store says that its customer owns. Only the server turns the receipt into access. */
export interface StoreEntitlement {
  productId: string;
  receipt: string;
}

export type PurchaseOutcome =
  | ({ status: 'purchased' } & StoreEntitlement)
  /** The store waits for a payment or an approval. The purchase later shows in `getEntitlements`. */
  | { status: 'delayed' }
  | { status: 'cancelled' };

/** An app store. A purchase that fails rejects. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseOutcome>;
  /** May ask the customer to sign in to the store. */
  restore(): Promise<StoreEntitlement[]>;
  /** Never asks anything. */
  getEntitlements(): Promise<StoreEntitlement[]>;
}
