// Mock of expo-secure-store that enforces its key format and value size.
const MAX_VALUE_LENGTH = 2048;

export const keychain = new Map<string, { value: string; keychainAccessible?: number }>();

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

function validateKey(key: string) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid SecureStore key: ${key}`);
}

export async function getItemAsync(key) {
  validateKey(key);
  return keychain.get(key)?.value ?? null;
}

export async function setItemAsync(key, value, options) {
  validateKey(key);
  if (value.length > MAX_VALUE_LENGTH)
    throw new Error(`value.length ${value.length} exceeds ${MAX_VALUE_LENGTH}`);
  keychain.set(key, { value, ...options });
}

export async function deleteItemAsync(key) {
  validateKey(key);
  keychain.delete(key);
}
