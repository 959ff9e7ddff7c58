import type { LineItem } from '@gym-finder/core/contract/payments';
import type {
  CancelQuote,
  ChangeQuote,
  CycleQuote,
  DeletionQuote,
  Quote,
} from '@gym-finder/core/contract/quotes';
import { sumOf } from '@gym-finder/core/rules/billing/price';
import type { Wording } from './wording';

export type AnyQuote = Quote | ChangeQuote | CycleQuote | CancelQuote | DeletionQuote;

export interface QuoteChange {
  label: string;
  before: string;
  now: string;
}

/** A label and its value, which is falsy where there is none. */
type Fact = [string, string | false | null];

function paidFor(
  { t, won, period }: Wording,
  { paidKrw, paidPeriod }: Pick<CancelQuote, 'paidKrw' | 'paidPeriod'>,
): string {
  return t('changed.fact.paidFor', { amount: won(paidKrw), period: period(paidPeriod) });
}

function endingFacts(words: Wording, quote: Omit<CancelQuote, 'fingerprint'>): Fact[] {
  const { t, won, day, plan } = words;
  const { lastDay, clearsChangeTo, chargeInProgressKrw: moving } = quote;
  const runsOut = !quote.endsNow && lastDay && t('changed.fact.until', { date: day(lastDay) });
  return [
    [t('changed.fact.paid'), paidFor(words, quote)],
    [t('changed.fact.access'), runsOut || t(lastDay ? 'cancel.endsNow' : 'cancel.neverStarts')],
    [t('changed.fact.refund'), won(quote.refundKrw)],
    [t('changed.fact.inProgress'), moving > 0 && won(moving)],
    [t('changed.fact.pendingChange'), clearsChangeTo && plan(clearsChangeTo)],
  ];
}

function deletionFacts(words: Wording, quote: DeletionQuote): Fact[] {
  const { t, won, plan } = words;
  const { memberships, refundKrw, chargeInProgressKrw: moving } = quote;
  return [
    ...memberships.flatMap((it): Fact[] => {
      const name = `${plan(it.plan)} · ${it.homeCenterName}`;
      return [
        [name, t('checkout.cancel.back', { amount: won(it.refundKrw) })],
        [`${t('changed.fact.paid')}: ${name}`, paidFor(words, it)],
      ];
    }),
    [t('changed.fact.refund'), won(refundKrw)],
    [t('changed.fact.inProgress'), moving > 0 && won(moving)],
  ];
}

function cycleFacts({ t, day, period, card }: Wording, quote: CycleQuote): Fact[] {
  return [
    [t('changed.fact.chargeDay'), day(quote.date)],
    [t('changed.fact.period'), period(quote.period)],
    [t('changed.fact.card'), quote.card && card(quote.card)],
  ];
}

function offerFacts(words: Wording, quote: Quote | ChangeQuote): Fact[] {
  const { t, won, day, plan } = words;
  const overlaps = quote.overlaps.map(
    (it) => `${plan(it.plan)} (${t([`status.${it.status}`, 'status.unknown'])})`,
  );
  const replaced: Fact[] =
    'applies' in quote
      ? [[t('changed.fact.refund'), won(quote.refundKrw)]]
      : quote.stops
        ? endingFacts(words, quote.stops)
        : [];
  return [
    [t('changed.fact.start'), day(quote.startDate)],
    [t('changed.fact.end'), quote.endDate && day(quote.endDate)],
    [
      t('changed.fact.refundToday'),
      t(quote.startsLater ? 'changed.fact.inFull' : 'changed.fact.started'),
    ],
    [t('changed.fact.home'), quote.homeCenterName],
    [t('changed.fact.overlaps'), overlaps.join(', ')],
    [t('changed.fact.terms'), quote.termsVersion],
    ...replaced,
  ];
}

function factsOf(words: Wording, quote: AnyQuote): Fact[] {
  if ('memberships' in quote) return deletionFacts(words, quote);
  if ('endsNow' in quote) return endingFacts(words, quote);
  const { t, won, line } = words;
  return [
    ...quote.items.map((item): Fact => [line(item), won(item.amountKrw)]),
    [t('changed.fact.total'), won(quote.totalKrw)],
    ...('period' in quote ? cycleFacts(words, quote) : offerFacts(words, quote)),
  ];
}

/** Each fact that differs between two quotes for the same step. */
export function quoteChanges(words: Wording, seen: AnyQuote, quote: AnyQuote): QuoteChange[] {
  const none = words.t('changed.none');
  const before = new Map(factsOf(words, seen));
  const now = new Map(factsOf(words, quote));
  return [...new Set([...now.keys(), ...before.keys()])]
    .map((label) => ({ label, before: before.get(label) || none, now: now.get(label) || none }))
    .filter((change) => change.before !== change.now);
}

/** The quote that a member expects, who has seen these prices for some of its lines. */
export function atSeenPrices<Quoted extends AnyQuote>(
  quote: Quoted,
  seen: readonly LineItem[],
): Quoted {
  if (!('totalKrw' in quote)) return quote;
  const items = quote.items.map((item) => seen.find(({ name }) => name === item.name) ?? item);
  if (items.every((item, index) => item.amountKrw === quote.items[index]?.amountKrw)) return quote;
  return { ...quote, items, totalKrw: sumOf(items), fingerprint: '' };
}
