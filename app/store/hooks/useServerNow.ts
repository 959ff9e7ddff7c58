import type { Instant } from '@gym-finder/core/contract/common';
import { MINUTE_MS } from '@gym-finder/core/rules/calendar';
import { useEffect, useState } from 'react';
import { catalogApi } from '../catalogApi';

/** The server's time, to the minute. The phone's clock only counts on from its last word. */
export function useServerNow(): Instant {
  const { data, fulfilledTimeStamp } = catalogApi.endpoints.health.useQueryState();
  const [phoneNow, setPhoneNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setPhoneNow(Date.now()), MINUTE_MS / 4);
    return () => clearInterval(timer);
  }, []);
  const heard = data?.now && fulfilledTimeStamp;
  const now = heard ? Date.parse(data.now) + Math.max(0, phoneNow - heard) : phoneNow;
  return new Date(now).toISOString();
}
