import { z } from 'zod';
import { instantSchema } from '../time/days';

export const entitlementSchema = z.object({
  source: z.enum(['store', 'institution']),
  productId: z.string().nullable(),
  institutionId: z.string().nullable(),
  institutionName: z.string().nullable(),
  /** The last instant of access. */
  expiresAt: instantSchema.nullable(),
  active: z.boolean(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** `GET /entitlements` and `POST /billing/receipts`. `POST /institution/redeem` answers with one entitlement. */
export const entitlementListSchema = z.object({ entitlements: z.array(entitlementSchema) });

/** Also true offline, where the server's last word holds until it expires. */
export function grantsAccess({ active, expiresAt }: Entitlement, now: Date): boolean {
  return active && (expiresAt === null || now.getTime() <= Date.parse(expiresAt));
}

export const INSTITUTION_CODE_LENGTH = 8;

/** A code as people copy it: in any case, with spaces, any kind of dash or a document's invisible break marks. */
export const typedCodeSchema = z
  .string()
  .max(64, 'Der Code ist zu lang.')
  .transform((code) =>
    code
      .normalize('NFKC')
      .replace(/[\s\u00AD\u200B\u2010-\u2015\u2212-]/g, '')
      .toUpperCase(),
  );

export const redeemRequestSchema = z.object({
  code: typedCodeSchema.pipe(
    z
      .string()
      .regex(new RegExp(`^[A-Z0-9]{${INSTITUTION_CODE_LENGTH}}$`), 'Der Code hat 8 Buchstaben oder Ziffern.'),
  ),
});

export const receiptRequestSchema = z.object({ receipt: z.string().min(1).max(100_000) });
