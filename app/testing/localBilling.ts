import { createLocalBilling } from '../billing/localBilling';
import { ADD_ONS, CENTER, PLANS, PREMIUM_CENTER, TODAY } from './samples';

const byId = (records) => new Map<string, any>(records.map((record) => [record.id, record]));

/** The local BillingService on the sample records. Change `catalog` and `clock.day` at will. */
export async function sampleBilling(cardNumbers = ['4242424242424242']) {
  const catalog = {
    centers: byId([CENTER, PREMIUM_CENTER]),
    plans: byId(PLANS),
    addOns: byId(ADD_ONS),
  };
  const clock = { day: TODAY };
  const billing = createLocalBilling(catalog, () => new Date(`${clock.day}T03:00:00Z`));
  for (const number of cardNumbers) {
    await billing.addCard({ number, expMonth: 12, expYear: 2060, cvc: '123' });
  }
  return { billing, catalog, clock };
}
