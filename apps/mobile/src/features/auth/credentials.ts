import type { SignIn } from '@stationsklar/core';
import { z } from 'zod';
import type { KeyValueStore } from '../../services/storage';

const KEY = 'credentials.1';

const credentialsSchema = z.object({
  userId: z.string(),
  email: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
  /** True while the outcome of a `DELETE /account` request is unknown. */
  isDeleting: z.boolean().optional(),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export function credentialsOf({ profile, accessToken, refreshToken }: SignIn): Credentials {
  return { userId: profile.id, email: profile.email, accessToken, refreshToken };
}

export async function readCredentials(secrets: KeyValueStore): Promise<Credentials | null> {
  try {
    return credentialsSchema.nullable().parse(JSON.parse((await secrets.getItem(KEY)) ?? 'null'));
  } catch {
    // After a reinstall the key that encrypted them is gone. Signing in again mends that.
    return null;
  }
}

export function writeCredentials(secrets: KeyValueStore, credentials: Credentials | null): Promise<void> {
  return credentials ? secrets.setItem(KEY, JSON.stringify(credentials)) : secrets.removeItem(KEY);
}
