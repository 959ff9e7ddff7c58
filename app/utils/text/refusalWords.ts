import type { Failure } from '../failure';
import type { Wording } from './wording';

/** A refused step's heading, and then what became of the member's money, as far as that is known. */
export function refusalWords(
  words: Wording,
  failure: Failure,
  advice?: string,
): { title: string; text: string } {
  const { t } = words;
  const { code, status = 500, card, reason, refundKrw } = failure;
  if (code === 'membership_ended' && refundKrw) {
    return {
      title: t('confirming.overtaken'),
      text: t('confirming.overtakenText', { amount: words.won(refundKrw) }),
    };
  }
  const why = code === 'card_declined' && card && words.decline(card, reason);
  // Any other failure may have been a lost reply.
  const outcome = advice ?? (status < 500 && t('changed.nothingDone'));
  return { title: words.failure(failure), text: [why, outcome].filter(Boolean).join(' ') };
}
