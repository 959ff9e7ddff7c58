import type { AttemptLimit } from '../db/attempts';

const MINUTE = 60;
const HOUR = 60 * MINUTE;

export const LIMITS = {
  signIn: { max: 10, windowSeconds: 15 * MINUTE },
  codeSends: { max: 5, windowSeconds: HOUR },
  /** So that many accounts together cannot flood someone else's phone or mailbox. */
  codesToOneRecipient: { max: 10, windowSeconds: 24 * HOUR },
  /** Sending a new code starts this count again. */
  codeGuesses: { max: 5, windowSeconds: 15 * MINUTE },
  /** Without this, a stranger could try 600 reset codes a day. */
  dailyCodeGuesses: { max: 20, windowSeconds: 24 * HOUR },
  /** Generous, since a carrier puts many phones behind one address. */
  networkAddress: { max: 600, windowSeconds: 10 * MINUTE },
} satisfies Record<string, AttemptLimit>;
