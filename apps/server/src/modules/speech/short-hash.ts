import { createHash } from 'node:crypto';

/** Ids and keys come from this, so a change here would cut learners off from their progress. */
export function shortHash(data: string | Uint8Array, length: number): string {
  return createHash('sha256').update(data).digest('hex').slice(0, length);
}
