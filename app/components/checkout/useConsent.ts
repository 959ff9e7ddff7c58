import type { Offer } from '@gym-finder/core/contract/quotes';
import { useState } from 'react';
import { termsKey } from '../../utils/quoteFacts';

export interface Consent {
  agreed: boolean;
  /** The member has tried to confirm with something left unticked. */
  missed: boolean;
  toggle(): void;
  miss(): void;
}

/** The tick under a quote's terms. It lapses when the terms change. */
export function useConsent(quote: Offer | undefined): Consent {
  const [agreedTo, setAgreedTo] = useState<string>();
  const [missed, setMissed] = useState(false);
  const terms = quote && termsKey(quote);
  const agreed = terms !== undefined && agreedTo === terms;
  return {
    agreed,
    missed,
    toggle: () => setAgreedTo(agreed ? undefined : terms),
    miss: () => setMissed(true),
  };
}
