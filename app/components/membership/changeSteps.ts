import type { Membership } from '@gym-finder/core/contract/memberships';
import type { ChangeQuote } from '@gym-finder/core/contract/quotes';
import type { Wording } from '../../utils/text/wording';
import type { Step } from '../ui/Steps';

/** The dialog's question, and the label of its Confirm. */
export function changeHeading(
  { t, plan, won }: Wording,
  quote: ChangeQuote | undefined,
): { title: string; label: string } {
  if (!quote) return { title: t('titles.changePlan'), label: t('change.confirm') };
  if (quote.applies === 'move') {
    return { title: t('move.title', { center: quote.homeCenterName }), label: t('move.confirm') };
  }
  const keepsPlan = quote.kept.some(({ kind }) => kind === 'plan');
  return {
    title: t(keepsPlan ? 'change.titleSamePlan' : 'change.title', { plan: plan(quote.plan) }),
    label:
      quote.applies === 'new_purchase'
        ? t('change.confirmPay', { amount: won(quote.totalKrw) })
        : t('change.confirm'),
  };
}

function newPlanText(words: Wording, quote: ChangeQuote): string {
  const { t, day, period } = words;
  const { startDate: start, billingDates } = quote;
  const plan = quote.items.map(words.line).join(' + ');
  const [renewal] = billingDates;
  return renewal
    ? t('change.monthlyText', { plan, date: day(start), renewal: day(renewal) })
    : t('change.passText', { plan, period: period({ start, end: quote.lastPaidDay }) });
}

/** The two steps of a plan change, each with its day and amount. */
export function changeSteps(words: Wording, membership: Membership, quote: ChangeQuote): Step[] {
  const { t, day, weekdayAndDay, won } = words;
  const today = t('checkout.step.today', { date: day(quote.today) });
  const old = { plan: words.plan(membership.plan), date: day(membership.period.end) };
  const purchase = { amount: won(quote.totalKrw), text: newPlanText(words, quote) };
  if (quote.applies === 'new_purchase') {
    const refund = t('change.back', { amount: won(quote.refundKrw) });
    return [
      { dot: 'filled', when: today, ...purchase },
      { dot: 'grey', when: t('change.then'), amount: refund, text: t('change.oldEnds', old) },
    ];
  }
  const text = membership.pastDue ? t('change.staysUnpaid') : t('change.stays', old);
  return [
    { dot: 'grey', when: today, amount: won(0), text },
    { dot: 'outlined', when: weekdayAndDay(quote.startDate), ...purchase },
  ];
}

/** A change from the next cycle charges nothing today, which Checkout's consent would claim. */
export function laterConsent({ t, day, won }: Wording, quote: ChangeQuote): string | undefined {
  if (quote.applies === 'new_purchase') return undefined;
  const facts = { amount: won(quote.totalKrw), date: day(quote.startDate) };
  return t(quote.endDate ? 'change.consentOnce' : 'change.consentMonthly', facts);
}
