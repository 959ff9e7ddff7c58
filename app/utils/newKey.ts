import { getRandomValues } from 'expo-crypto';

/** An Idempotency-Key of 128 random bits. A browser on plain http has no `randomUUID`. */
export function newKey(): string {
  return Array.from(getRandomValues(new Uint8Array(16)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}
