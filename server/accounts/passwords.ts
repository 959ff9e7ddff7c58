import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { Refusal } from '@gym-finder/core/contract/refusals';

// Each hash takes 19 MiB and one of Node's four worker threads, which files and DNS need too.
const hashing = pLimit(2);
const MAX_WAITING = 200;

function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  if (hashing.pendingCount >= MAX_WAITING) {
    throw new Refusal('too_many_attempts', { retryAfterSeconds: 5 });
  }
  return hashing(work);
}

// Keyboards differ in whether they send Hangul as syllables or as their letters.
const composed = (password: string): string => password.normalize('NFC');

/** Argon2id, at the library's default cost: 19 MiB and two passes. */
export async function hashPassword(password: string): Promise<string> {
  return inTurn(() => hash(composed(password)));
}

/** Takes as long without a hash, so that the time does not tell whether an account exists. */
export async function isPassword(password: string, passwordHash?: string | null): Promise<boolean> {
  if (passwordHash) return inTurn(() => verify(passwordHash, composed(password)));
  await hashPassword(password);
  return false;
}
