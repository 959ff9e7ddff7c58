import { hash } from 'node:crypto';
import type { Books } from '@gym-finder/core/rules/billing/books';
import {
  type Acted,
  actOnce,
  answerTo,
  type KeyedAnswer,
  releaseKey,
  wasNotAttempted,
} from '@gym-finder/core/rules/billing/keyedRequest';
import type { Services } from '../../services';
import { applyRule } from './applyRule';
import type { AccountQuery } from './readBooks';

/** As `applyRule`, but a repeat of the same key and request only reports the first one's outcome. */
export async function applyOnce(
  services: Services,
  query: AccountQuery & { key: string },
  { action, body: { repeatOnly, ...body } }: { action: string; body: { repeatOnly?: boolean } },
  rule: (books: Books) => Acted,
): Promise<KeyedAnswer> {
  // A parsed body has its fields in the schema's order, so equal requests give equal text.
  const fingerprint = hash(
    'sha256',
    JSON.stringify([action, query.membershipIds, body]),
    'base64url',
  );
  const { key } = query;
  const { books } = await applyRule(services, query, (open) =>
    actOnce(open, { key, fingerprint, repeatOnly }, () => rule(open)),
  );
  if (!wasNotAttempted(books, key)) return answerTo(books, key);
  return answerTo((await applyRule(services, query, (open) => releaseKey(open, key))).books, key);
}
