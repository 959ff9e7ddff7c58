import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';

/** Derived from what only the caller holds, so a copy of the database opens and confirms nothing. */
export interface Secrets {
  keyHash: string;
  requestHash: string;
  /** Never stored. */
  cipherKey: Buffer;
}

export function secretsOf(caller: unknown, request: unknown): Secrets {
  const derive = (...facts: unknown[]): Buffer =>
    createHmac('sha256', JSON.stringify(caller)).update(JSON.stringify(facts)).digest();
  return {
    keyHash: derive('key').toString('base64url'),
    requestHash: derive('request', request).toString('base64url'),
    cipherKey: derive('cipher', request),
  };
}

export function seal({ cipherKey }: Secrets, text: string): string {
  const nonce = randomBytes(12);
  const cipher = createCipheriv(CIPHER, cipherKey, nonce);
  const hidden = Buffer.concat([cipher.update(text), cipher.final()]);
  return Buffer.concat([nonce, cipher.getAuthTag(), hidden]).toString('base64');
}

export function unseal({ cipherKey }: Secrets, sealed: string): string {
  const bytes = Buffer.from(sealed, 'base64');
  const decipher = createDecipheriv(CIPHER, cipherKey, bytes.subarray(0, 12));
  decipher.setAuthTag(bytes.subarray(12, 28));
  return Buffer.concat([decipher.update(bytes.subarray(28)), decipher.final()]).toString();
}
