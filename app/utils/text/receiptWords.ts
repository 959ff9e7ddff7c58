import type { Profile } from '@gym-finder/core/contract/accounts';
import type { Payment } from '@gym-finder/core/contract/payments';
import { seoulDay, seoulTime } from '@gym-finder/core/rules/calendar';
import type { Wording } from './wording';

export interface ReceiptFact {
  label: string;
  value: string;
}

export function purposeName({ t }: Wording, { purpose }: Payment): string {
  return t([`payments.purpose.${purpose}`, 'payments.purpose.unknown']);
}

/** Who paid, when and how; and then the numbers by which the payment can be traced. */
export function receiptFacts(
  words: Wording,
  payment: Payment,
  buyer: Profile | undefined,
): { facts: ReceiptFact[]; references: ReceiptFact[] } {
  const { t, fullDay } = words;
  const { paidAt, period } = payment;
  const known = (rows: [string, string | null | undefined][]): ReceiptFact[] =>
    rows.flatMap(([label, value]) => (value ? { label, value } : []));
  return {
    facts: known([
      [t('receipt.buyer'), buyer?.legalName],
      [
        t('receipt.date'),
        t('date.withTime', { date: fullDay(seoulDay(paidAt)), time: seoulTime(paidAt) }),
      ],
      [t('receipt.kind'), purposeName(words, payment)],
      [t('receipt.period'), period && words.period(period)],
      [t('receipt.card'), words.card(payment.card)],
    ]),
    references: known([
      [t('receipt.order'), payment.orderId],
      [t('receipt.reference'), payment.gatewayRef],
    ]),
  };
}

/** The whole receipt as plain text, to be shared or saved. */
export function receiptText(
  words: Wording,
  payment: Payment,
  buyer: Profile | undefined,
  sellerText: string,
): string {
  const { t, won } = words;
  const { facts, references } = receiptFacts(words, payment, buyer);
  const status = t([`paymentStatus.${payment.status}`, 'status.unknown']);
  return [
    [`${t('titles.receipt')} (${status})`, `${words.plan(payment.plan)} · ${payment.centerName}`],
    [
      ...payment.items.map((item) => `${words.line(item)}: ${won(item.amountKrw)}`),
      `${t('common.total')}: ${won(payment.amountKrw)}`,
      `${t('common.vat')}: ${won(payment.vatKrw)}`,
    ],
    [...facts, ...references].map(({ label, value }) => `${label}: ${value}`),
    [sellerText],
  ]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
