import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { purchases } from '../../db/schema/access';
import { Refusal } from '../../failures';

/** Safe to repeat. The first account that sends a receipt keeps it. */
export async function acceptReceipt(
  { db, attempts, receiptVerifier }: Context,
  userId: string,
  receipt: string,
): Promise<void> {
  if (!receiptVerifier) throw new Refusal('purchases_unavailable', 'This server takes no purchases.');
  await attempts.count('receipt', userId);
  const purchase = await receiptVerifier.verify(receipt).catch((cause: unknown) => {
    throw new Refusal('unavailable', 'The store cannot be reached.', { cause });
  });
  if (!purchase) throw new Refusal('invalid_receipt', 'The store does not know this receipt.');
  const [stored] = await db
    .insert(purchases)
    .values({ ...purchase, userId })
    .onConflictDoUpdate({
      target: purchases.transactionId,
      set: purchase,
      setWhere: eq(purchases.userId, userId),
    })
    .returning();
  if (!stored) throw new Refusal('receipt_used', 'This purchase belongs to another account.');
}
