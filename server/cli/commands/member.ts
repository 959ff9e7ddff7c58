import type { CardLabel } from '@gym-finder/core/contract/cards';
import type { Instant } from '@gym-finder/core/contract/common';
import type { MembershipDetail } from '@gym-finder/core/contract/memberships';
import type { Payment } from '@gym-finder/core/contract/payments';
import type { TimelineEntry } from '@gym-finder/core/contract/timeline';
import { seoulDay, seoulTime } from '@gym-finder/core/rules/calendar';
import { WORDING } from '@gym-finder/core/wording/wording';
import { memberReport } from '../../billing/memberReport';
import { type OutputOptions, print, table, won } from '../output';
import { withServices } from '../services';

const when = (at: Instant): string => `${seoulDay(at)} ${seoulTime(at)}`;
const cardName = ({ brand, last4 }: CardLabel): string => `${brand} ${last4}`;
const labelled = (label: string, value: string | null): string | false =>
  Boolean(value) && `${label} ${value}`;

function detailOf(entry: TimelineEntry): string {
  return [
    'plan' in entry && WORDING.en.plan(entry.plan),
    'amountKrw' in entry && won(entry.amountKrw),
    'totalKrw' in entry && won(entry.totalKrw),
    'card' in entry && cardName(entry.card),
    'period' in entry && `for ${entry.period.start} to ${entry.period.end}`,
    'date' in entry && `on ${entry.date}`,
    'from' in entry && `from ${entry.from} to ${entry.to}`,
    'termsVersion' in entry && `terms ${entry.termsVersion}`,
    'reason' in entry && entry.reason,
    'cause' in entry && `cause: ${entry.cause}`,
    'retryDates' in entry && labelled('retry on', entry.retryDates.join(' and ')),
    'droppedAddOns' in entry && labelled('without', entry.droppedAddOns.join(' and ')),
    'lastDay' in entry && labelled('last day', entry.lastDay),
    'refundKrw' in entry && `refund ${won(entry.refundKrw)}`,
    entry.emailed && 'e-mailed',
  ]
    .filter(Boolean)
    .join(', ');
}

function describeMembership(held: MembershipDetail): string[] {
  const { nextCharge, pendingChange, pastDue } = held;
  const facts = [
    ['Membership', held.id],
    ['Plan', [WORDING.en.plan(held.plan), ...held.addOns.map(({ name }) => name)].join(' + ')],
    ['Price', `${won(held.totalKrw)} on ${cardName(held.card)}`],
    ['Center', held.homeCenterName],
    ['Status', held.status],
    ['Dates', `${held.startDate} to ${held.endDate ?? 'further notice'}`],
    ['Next charge', nextCharge && `${won(nextCharge.amountKrw)} on ${nextCharge.date}`],
    ['Past due', pastDue && `${won(pastDue.amountKrw)}, ends on ${pastDue.cancelsOn} if unpaid`],
    [
      'Changes to',
      pendingChange && `${WORDING.en.plan(pendingChange.plan)} on ${pendingChange.date}`,
    ],
    ['Refund owed', held.refundOwedKrw > 0 ? won(held.refundOwedKrw) : null],
  ];
  return [
    table(facts.filter(([, value]) => value)),
    table(held.timeline.map((entry) => [`  ${when(entry.at)}`, entry.kind, detailOf(entry)])),
  ];
}

function describePayments(payments: Payment[]): string {
  return table([
    ['Payment', 'Time (Seoul)', 'Amount', 'Status', 'Purpose', 'Card', 'Items'],
    ...payments.map((payment) => [
      payment.id,
      when(payment.paidAt),
      won(payment.amountKrw),
      payment.status,
      payment.purpose,
      cardName(payment.card),
      payment.items.map(({ name }) => name).join(', '),
    ]),
  ]);
}

export async function member(emailOrId: string, options: OutputOptions): Promise<void> {
  const report = await withServices((services) => memberReport(services, emailOrId));
  const { profile, memberships, payments } = report;
  await print(options, report, () => [
    table([
      ['Member', profile.id],
      ['E-mail', profile.email],
      ['Name', profile.legalName],
      ['Phone', profile.phone],
      ['Verified', profile.verifiedAt && when(profile.verifiedAt)],
      ...(profile.deletionRequestedAt ? [['Deleted', when(profile.deletionRequestedAt)]] : []),
    ]),
    ...(memberships.length > 0 ? memberships.flatMap(describeMembership) : ['No memberships.']),
    payments.length > 0 ? describePayments(payments) : 'No payments.',
  ]);
}
