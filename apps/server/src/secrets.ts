import { createHash, createHmac, subtle, type webcrypto } from 'node:crypto';

export interface Secrets {
  signingKey: webcrypto.CryptoKey;
  /** A hash that only this server can compute, so a copy of the database gives no guessable value away. */
  keyedHash(purpose: string, value: string): string;
}

export async function deriveSecrets(secret: string): Promise<Secrets> {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  return {
    signingKey: await subtle.importKey('raw', Buffer.from(secret), algorithm, false, ['sign', 'verify']),
    keyedHash: (purpose, value) =>
      createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url'),
  };
}

export function sha256(data: string | Buffer): string {
  return createHash('sha256').update(data).digest('hex');
}
