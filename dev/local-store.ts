import { addMonths } from 'date-fns/addMonths';

export interface LocalProduct {
  id: string;
  title: string;
  description: string;
  price: string;
  months: number;
}

export const LOCAL_PRODUCTS: LocalProduct[] = [
  {
    id: 'premium-1',
    title: '1 Monat',
    description: 'Für die letzten Wochen vor der Prüfung',
    price: '14,99 €',
    months: 1,
  },
  {
    id: 'premium-3',
    title: '3 Monate',
    description: 'Genug Zeit für den ganzen Kurs',
    price: '34,99 €',
    months: 3,
  },
  {
    id: 'premium-12',
    title: '12 Monate',
    description: 'In Ruhe lernen, neben der Arbeit',
    price: '89,99 €',
    months: 12,
  },
];

const RECEIPT = /^local:([\w-]+):(\d{1,13}):\w{1,20}$/;

/** What the local Billing hands the app in place of a store's receipt. */
export function issueLocalReceipt(productId: string, now: Date = new Date()): string {
  return `local:${productId}:${now.getTime()}:${Math.random().toString(36).slice(2)}`;
}

export function readLocalReceipt(
  receipt: string,
): { transactionId: string; productId: string; expiresAt: Date } | null {
  const [, productId, boughtAt] = RECEIPT.exec(receipt) ?? [];
  const product = LOCAL_PRODUCTS.find(({ id }) => id === productId);
  if (!product) return null;
  return {
    transactionId: receipt,
    productId: product.id,
    expiresAt: addMonths(Number(boughtAt), product.months),
  };
}
