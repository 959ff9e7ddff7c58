import type { LineItem } from '@gym-finder/core/contract/payments';
import { useState } from 'react';
import { type Failure, failureOf, isUnconfirmed } from '../../utils/failure';
import type { Loadable } from '../../utils/loadable';
import { type AnyQuote, atSeenPrices } from '../../utils/text/quoteChanges';
import { useOnline } from './state';

/** The result of a quote's query hook. */
interface QuoteQuery<Quoted> extends Loadable<Quoted> {
  currentData?: Quoted;
  originalArgs?: unknown;
}

/** The tick under a quote's terms. It lapses when any fact of the quote changes. */
export interface Consent {
  agreed: boolean;
  /** The member has tried to confirm with something left unticked. */
  missed: boolean;
  toggle(): void;
  miss(): void;
}

export interface Confirmation<Quoted extends AnyQuote = AnyQuote> {
  quote: Loadable<Quoted>;
  /** False while the quote on screen is still the one for the member's previous choice. */
  ready: boolean;
  /** What the member saw before, if the quote has changed by itself since. */
  before: Quoted | undefined;
  /** Why the server will not quote this step: it has come too late, or its choices have gone. */
  obstacle: Failure | undefined;
  /** Why the last Confirm did nothing, unless the new quote tells that. */
  refused: Failure | undefined;
  sending: boolean;
  consent: Consent;
  /** Sends the quote on screen, once. `send` gives a mutation's result, or null to leave it be. */
  confirm<Data>(
    send: (quote: Quoted) => Promise<{ data?: Data; error?: unknown } | null>,
  ): Promise<Data | undefined>;
}

const STALE = ['quote_changed', 'price_changed', 'refund_changed', 'date_changed'];

/** The server has read the request and will not do it, as against being away or busy. */
const isFinal = ({ status = 0 }: Failure): boolean => [402, 404, 409, 422].includes(status);

/**
 * The one way to confirm a step that moves money or ends access. `pricesSeen` are those that an
 * earlier screen showed.
 */
export function useConfirmation<Quoted extends AnyQuote>(
  query: QuoteQuery<Quoted>,
  pricesSeen: readonly LineItem[] = [],
): Confirmation<Quoted> {
  const { data, currentData, error, isFetching, refetch } = query;
  const online = useOnline();
  const asked = JSON.stringify(query.originalArgs);
  const [seen, setSeen] = useState<{ asked: string; quote: Quoted }>();
  // Held from Confirm on, since a later quote would describe what the request has just changed.
  const [held, setHeld] = useState<Quoted>();
  const [refusal, setRefusal] = useState<{ asked: string; failure: Failure }>();
  const [agreedTo, setAgreedTo] = useState<string>();
  const [missed, setMissed] = useState(false);

  const refused = refusal?.asked === asked ? refusal?.failure : undefined;
  // A request that went unanswered may have been done, so only that same one can be sent again.
  const sent = !refusal || refused ? held : undefined;
  const sending = sent !== undefined && !refused;
  const failure = error && !sent ? failureOf(error) : undefined;
  const obstacle = failure && isFinal(failure) ? failure : undefined;
  // Offline, where nothing can be confirmed, the last quote may still be read.
  const withheld = obstacle ?? (failure && !isFetching && (online || !currentData));
  const current = sent ?? (withheld ? undefined : currentData);
  const quote = current ?? (withheld ? undefined : data);

  // What the member changes themselves is no news to them, but a price that rose meanwhile is.
  if (current && (!seen || seen.asked !== asked)) {
    const prices = seen && 'totalKrw' in seen.quote ? seen.quote.items : pricesSeen;
    setSeen({ asked, quote: atSeenPrices(current, prices) });
  }
  const before =
    current && seen?.quote.fingerprint !== current.fingerprint ? seen?.quote : undefined;
  const toldByQuote = obstacle ?? (before && STALE.includes(refused?.code ?? ''));
  const agreed = quote !== undefined && agreedTo === quote.fingerprint;

  return {
    quote: { data: quote, error, isFetching, refetch },
    ready: current !== undefined,
    before,
    // That a cancel overtook the payment matters more than that nothing is due any longer.
    obstacle: obstacle && refused?.code === 'membership_ended' ? refused : obstacle,
    refused: toldByQuote ? undefined : refused,
    sending,
    consent: {
      agreed,
      missed,
      toggle: () => setAgreedTo(agreed ? undefined : quote?.fingerprint),
      miss: () => setMissed(true),
    },
    async confirm(send) {
      if (!current || sending) return undefined;
      setHeld(current);
      setSeen({ asked, quote: current });
      setRefusal(undefined);
      const result = await send(current);
      if (!result?.error) return result?.data;
      const refusedWith = failureOf(result.error);
      if (STALE.includes(refusedWith.code)) setAgreedTo(undefined);
      if (isFinal(refusedWith)) await refetchIfShown(refetch);
      setRefusal({ asked, failure: refusedWith });
      if (!isUnconfirmed(refusedWith)) setHeld(undefined);
      return undefined;
    },
  };
}

/** RTK Query throws if the dialog has been closed meanwhile. */
async function refetchIfShown(refetch: () => unknown): Promise<void> {
  try {
    await refetch();
  } catch {}
}
