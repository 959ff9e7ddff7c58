import type { CardLabel } from '@gym-finder/core/contract/cards';
import type { CheckIn } from '@gym-finder/core/contract/checkins';
import type { Instant } from '@gym-finder/core/contract/common';
import type { MembershipDetail } from '@gym-finder/core/contract/memberships';
import type { Payment } from '@gym-finder/core/contract/payments';
import type { TimelineEntry } from '@gym-finder/core/contract/timeline';
import { seoulDay, seoulTime } from '@gym-finder/core/rules/calendar';
import { WORDING } from '@gym-finder/core/wording/wording';
import type { FoundProfile } from '../support/findMembers';
import type { MemberReport, OpenOrder } from '../support/memberReport';
import { withHyphens } from '../support/phoneNumber';
import { count, table, won } from './output';

const CHECK_INS_SHOWN = 30;

const when = (at: Instant): string => `${seoulDay(at)} ${seoulTime(at)}`;
const cardName = ({ brand, last4 }: CardLabel): string => `${brand} ${last4}`;
const labelled = (label: string, value: string | null | undefined): string | false =>
  Boolean(value) && `${label} ${value}`;

function detailOf(entry: TimelineEntry): string {
  return [
    'plan' in entry && WORDING.en.plan(entry.plan),
    'centerName' in entry && entry.centerName,
    'centerCount' in entry && `centers that still admit: ${count(entry.centerCount)}`,
    'amountKrw' in entry && won(entry.amountKrw),
    'totalKrw' in entry && won(entry.totalKrw),
    'outside' in entry && entry.outside
      ? 'returned outside'
      : 'card' in entry && cardName(entry.card),
    'period' in entry && `for ${entry.period.start} to ${entry.period.end}`,
    'date' in entry && `on ${entry.date}`,
    'from' in entry && `from ${entry.from} to ${entry.to}`,
    'termsVersion' in entry && `terms ${entry.termsVersion}`,
    'cause' in entry && `cause: ${entry.cause}`,
    'reason' in entry && labelled('reason:', entry.reason),
    'retryDates' in entry && labelled('retry on', entry.retryDates.join(' and ')),
    'droppedAddOns' in entry && labelled('without', entry.droppedAddOns.join(' and ')),
    'lastDay' in entry && labelled('last day', entry.lastDay),
    'endsOn' in entry && labelled('ends on', entry.endsOn),
    'refundKrw' in entry && `refund ${won(entry.refundKrw)}`,
    entry.emailed && 'e-mailed',
  ]
    .filter(Boolean)
    .join(', ');
}

function describeMembership(held: MembershipDetail): string[] {
  const { nextCharge, pendingChange, pastDue, closure } = held;
  const openEnd = held.status === 'canceled' ? ', never started' : ' to further notice';
  const facts = [
    ['Membership', held.id],
    ['Plan', [WORDING.en.plan(held.plan), ...held.addOns.map(({ name }) => name)].join(' + ')],
    ['Price', `${won(held.totalKrw)} on ${cardName(held.card)}`],
    ['Center', held.homeCenterName + (closure ? ' (closed to this plan)' : '')],
    ['Status', held.status],
    ['Dates', held.startDate + (held.endDate ? ` to ${held.endDate}` : openEnd)],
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

function describeOpenOrders(orders: OpenOrder[]): string {
  return table([
    ['Unconfirmed order', 'Time (Seoul)', 'Amount', 'State', 'Purpose'],
    ...orders.map(({ orderId, createdAt, amountKrw, state, purpose }) => [
      orderId,
      when(createdAt),
      won(amountKrw),
      state,
      purpose,
    ]),
  ]);
}

function describeCheckIns(checkIns: CheckIn[]): string {
  const latest = table([
    ['Check-in (Seoul)', 'Center', 'Method', 'Result'],
    ...checkIns
      .slice(0, CHECK_INS_SHOWN)
      .map(({ at, centerName, method, reason }) => [when(at), centerName, method, reason ?? 'ok']),
  ]);
  const earlier = checkIns.length - CHECK_INS_SHOWN;
  return earlier > 0 ? `${latest}\n${count(earlier)} more, which --json lists.` : latest;
}

export function describeProfiles(profiles: FoundProfile[]): string {
  return table([
    ['Member', 'Name', 'Born', 'Phone', 'E-mail'],
    ...profiles.map(({ id, legalName, birthDate, phone, email }) => [
      id,
      legalName,
      birthDate,
      withHyphens(phone),
      email,
    ]),
  ]);
}

export function describeMember(report: MemberReport): (string | false)[] {
  const { profile, memberships, payments, openOrders, checkIns } = report;
  const { email, emailConfirmedAt, verifiedAt, deletionRequestedAt } = profile;
  return [
    table([
      ['Member', profile.id],
      ['E-mail', email && (emailConfirmedAt ? email : `${email} (not confirmed)`)],
      ['Name', profile.legalName],
      ['Born', profile.birthDate],
      ['Phone', withHyphens(profile.phone)],
      ['Verified', verifiedAt && when(verifiedAt)],
      ...(deletionRequestedAt ? [['Deleted', when(deletionRequestedAt)]] : []),
    ]),
    ...(memberships.length > 0 ? memberships.flatMap(describeMembership) : ['No memberships.']),
    payments.length > 0 ? describePayments(payments) : 'No payments.',
    openOrders.length > 0 && describeOpenOrders(openOrders),
    checkIns.length > 0 ? describeCheckIns(checkIns) : 'No check-ins.',
  ];
}
