import { catalogFactsOf } from '@gym-finder/core/rules/catalogFacts';
import { createLocalBilling } from '../billing/localBilling';
import { ADD_ONS, CENTER, PLANS, PREMIUM_CENTER, REGION, TODAY } from './samples';

/** The local BillingService on the sample records. Change `catalog` and `clock.day` at will. */
export async function sampleBilling(cardNumbers = ['4242424242424242']) {
  const catalog: any = catalogFactsOf({
    regions: [REGION],
    centers: [CENTER, PREMIUM_CENTER],
    plans: PLANS,
    addOns: ADD_ONS,
  });
  const clock = { day: TODAY };
  const billing = createLocalBilling(catalog, () => new Date(`${clock.day}T03:00:00Z`));
  for (const number of cardNumbers) {
    await billing.addCard({ number, expMonth: 12, expYear: 2060, cvc: '123' });
  }
  return { billing, catalog, clock };
}
