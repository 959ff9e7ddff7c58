import { failureOf, RequestFailed } from './failure';
import type { Http } from './http';
import { newKey } from './newKey';

const PAUSES_MS = [250, 750, 2_000];
/** No repeat starts later than this, so that a call that has timed out is left to the member. */
const REPEATS_WITHIN_MS = 8_000;
/** A quote is asked for with POST, but changes nothing. */
const QUOTE = /quotes?$/;

function isUnanswered(error: unknown): boolean {
  const { code, status } = failureOf(error);
  return code === 'request_in_progress' || (status === undefined && code !== 'insecure_address');
}

/**
 * Makes every write safe against a lost reply. It goes under a key, by which the server knows a
 * repeat, and is repeated. If it is still unanswered the next write takes over its key, so the
 * member's own "Try again" is a repeat too. The request itself is never kept.
 */
export function withSafeRepeats(http: Http): Http {
  let unansweredKey: string | undefined;
  return async <Reply>(...request: Parameters<Http>): Promise<Reply> => {
    const [method, path, call] = request;
    if (method === 'GET' || QUOTE.test(path)) return http<Reply>(...request);
    const idempotencyKey = unansweredKey ?? newKey();
    unansweredKey = undefined;
    // A payment has its own key, which it keeps across restarts.
    if (call?.idempotencyKey) return http<Reply>(...request);

    const startedAt = Date.now();
    for (let round = 0; ; round++) {
      try {
        return await http<Reply>(method, path, { ...call, idempotencyKey });
      } catch (error) {
        // A server in trouble may not have looked the key up.
        if ((failureOf(error).status ?? 0) >= 500) unansweredKey = idempotencyKey;
        if (!isUnanswered(error)) throw error;
      }
      const pause = PAUSES_MS[round];
      if (pause === undefined || Date.now() - startedAt > REPEATS_WITHIN_MS) break;
      await new Promise((resume) => setTimeout(resume, pause));
    }
    unansweredKey = idempotencyKey;
    throw new RequestFailed({ code: 'unconfirmed', message: 'No answer came' });
  };
}
