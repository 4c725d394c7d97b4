export interface VerifiedPurchase {
  /** The store's id of the purchase; the same for every renewal of a subscription. */
  transactionId: string;
  productId: string;
  expiresAt: Date | null;
}

export interface ReceiptVerifier {
  /** Answers `null` for a receipt that the store does not vouch for, and throws if the store cannot be asked. */
  verify(receipt: string): Promise<VerifiedPurchase | null>;
}
