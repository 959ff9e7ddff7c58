import type { CardLabel } from '@gym-finder/core/contract/cards';
import type { DeclineReason, LineItem } from '@gym-finder/core/contract/payments';
import type { CancelCause } from '@gym-finder/core/contract/timeline';
import { needsAnotherCard } from '@gym-finder/core/rules/billing/cards';
import { vatIn } from '@gym-finder/core/rules/billing/price';
import type { NoticeFacts } from '@gym-finder/core/rules/billing/records';
import { grouped } from '@gym-finder/core/wording/digits';
import { WORDING } from '@gym-finder/core/wording/wording';
import type { Letter, Letters, Of } from './letter';

const { won, fullDay, name, plan: planName } = WORDING.en;

const WHERE = 'open the membership under My Memberships in the app';
const HOW_TO_STOP = `To stop at any time, ${WHERE} and tap Cancel.`;
const ENDINGS: Record<CancelCause, string> = {
  member: 'is canceled, as you asked',
  declines: 'is canceled, because its payment was declined three times',
  replaced: 'has been replaced by your new plan',
  account_deleted: 'is canceled, because you deleted your account',
  operator: 'is canceled by our support',
  closure: 'has ended, because it no longer admits to any center',
};

const DECLINES: Record<DeclineReason, string> = {
  declined: 'was declined',
  insufficient_funds: 'was declined, because its account has too little money',
  over_limit: 'was declined, because it is over its limit',
  card_expired: 'has expired',
  card_unusable: 'can no longer be used',
};

const centers = (count: number): string => (count === 1 ? '1 center' : `${grouped(count)} centers`);
const cardName = ({ brand, last4 }: CardLabel): string => `${brand} ending in ${last4}`;
const yours = ({ plan, centerName }: NoticeFacts): string =>
  `Your ${planName(plan)} membership at ${centerName}`;

function dropped(names: string[]): string | false {
  return (
    names.length > 0 &&
    `No longer offered at your center, so not charged: ${names.map(name).join(', ')}.`
  );
}

function itemised(items: LineItem[]): string[] {
  return items.map(
    (item) => `${item.kind === 'plan' ? planName(item) : name(item.name)}: ${won(item.amountKrw)}`,
  );
}

function receipt(paid: Of<'purchased' | 'renewed'>): Letter['lines'] {
  const { items, amountKrw, card, period, nextBillingDate } = paid;
  return [
    '',
    ...itemised(items),
    `Total: ${won(amountKrw)}, including VAT of ${won(vatIn(amountKrw))}`,
    `Card: ${cardName(card)}`,
    `Covers: ${fullDay(period.start)} to ${fullDay(period.end)}`,
    '',
    nextBillingDate === null
      ? 'This pass is paid once and does not renew.'
      : `It renews automatically every month, next on ${fullDay(nextBillingDate)} for ${won(amountKrw)}.`,
    HOW_TO_STOP,
  ];
}

export const ENGLISH: Letters = {
  purchased: (paid, about) => ({
    subject: `Your receipt for ${won(paid.amountKrw)}`,
    lines: [
      `${yours(about)} starts on ${fullDay(paid.period.start)}.`,
      paid.admits &&
        `It admits to ${centers(paid.admits.centerCount)} in ${paid.admits.regions.map(name).join(', ')}.`,
      ...receipt(paid),
    ],
  }),

  renewal_reminder: ({ date, amountKrw, card, cardWillHaveExpired, droppedAddOns }, about) => ({
    subject: `We will charge ${won(amountKrw)} on ${fullDay(date)}`,
    lines: [
      `${yours(about)} is next charged on ${fullDay(date)}: ${won(amountKrw)} to your ${cardName(card)}.`,
      cardWillHaveExpired && `That card will have expired by then. To choose another, ${WHERE}.`,
      dropped(droppedAddOns),
      '',
      HOW_TO_STOP,
    ],
  }),

  renewed: (paid, about) => ({
    subject: `Renewed for ${won(paid.amountKrw)}`,
    lines: [`${yours(about)} is paid.`, dropped(paid.droppedAddOns), ...receipt(paid)],
  }),

  declined({ amountKrw, card, reason, retryDates, retryTime = '00:00' }, about) {
    const opening = `We could not charge ${won(amountKrw)}: your ${cardName(card)} ${DECLINES[reason]}.`;
    const lastTry = retryDates.at(-1);
    if (lastTry === undefined) {
      return {
        subject: 'Your subscription has ended',
        lines: [
          opening,
          `${yours(about)} ${ENDINGS.declines}.`,
          'You owe nothing, and we will not try again. You can subscribe again in the app.',
        ],
      };
    }
    return {
      subject: `Your payment of ${won(amountKrw)} failed`,
      lines: [
        opening,
        `${yours(about)} is paused until it is paid, and you pay nothing for the days between.`,
        `We try again on ${retryDates.map(fullDay).join(' and ')}, from ${retryTime}.`,
        `If it is still unpaid on ${fullDay(lastTry)} at ${retryTime}, and that try fails too, it is canceled with nothing owed.`,
        '',
        needsAnotherCard(reason) && 'That card will not work again, so please add another.',
        `To pay with any saved card, ${WHERE} and tap Pay now.`,
        HOW_TO_STOP,
      ],
    };
  },

  canceled: ({ cause, endsNow, lastDay, refundKrw, reason }, about) => ({
    subject: cause === 'replaced' ? 'Your plan has changed' : 'Your membership is canceled',
    lines: [
      `${yours(about)} ${ENDINGS[cause]}. It will not be charged again.`,
      reason && `Reason: ${reason}`,
      lastDay !== null &&
        (endsNow
          ? `It has ended, and its last day was ${fullDay(lastDay)}.`
          : `You can use it through ${fullDay(lastDay)}. Until then, Keep subscription in the app undoes this.`),
      refundKrw > 0 && `We are refunding ${won(refundKrw)} to the card that you paid with.`,
    ],
  }),

  change_scheduled: ({ plan, items, totalKrw, date }, { centerName }) => ({
    subject: `Your plan changes on ${fullDay(date)}`,
    lines: [
      `On ${fullDay(date)} your membership changes to ${planName(plan)} at ${centerName}.`,
      '',
      ...itemised(items),
      '',
      plan.type === 'monthly'
        ? `We charge ${won(totalKrw)} on that day, and then every month.`
        : `We charge ${won(totalKrw)} once on that day, and the subscription stops renewing.`,
      '',
      `To withdraw the change or cancel before then, ${WHERE}.`,
    ],
  }),

  change_withdrawn: ({ totalKrw, date }, about) => ({
    subject: 'Your plan change is withdrawn',
    lines: [
      `${yours(about)} stays as it is. We charge ${won(totalKrw)} on ${fullDay(date)}.`,
      '',
      HOW_TO_STOP,
    ],
  }),

  resumed: ({ totalKrw, date }, about) => ({
    subject: 'Your subscription continues',
    lines: [
      `${yours(about)} is no longer canceled. We next charge ${won(totalKrw)} on ${fullDay(date)}.`,
      '',
      HOW_TO_STOP,
    ],
  }),

  pass_ending: ({ lastDay }, about) => ({
    subject: `Your pass ends on ${fullDay(lastDay)}`,
    lines: [
      `${yours(about)} can be used through ${fullDay(lastDay)}.`,
      'It does not renew, and nothing more is charged. You can buy another in the app.',
    ],
  }),

  home_center_closed: ({ centerName, centerCount, endsOn, ofChange }, { plan }) => ({
    subject: `${centerName} no longer takes your plan`,
    lines: ofChange
      ? [
          `${centerName} no longer admits ${planName(plan)}, the plan that you are changing to.`,
          endsOn
            ? `No other center does, so as things stand your subscription ends on ${fullDay(endsOn)}.`
            : `It still admits to ${centers(centerCount)}.`,
          `To choose again or withdraw the change, ${WHERE}.`,
        ]
      : [
          `Your home center, ${centerName}, no longer admits your ${planName(plan)} membership.`,
          ...(centerCount > 0
            ? [
                `It still admits to ${centers(centerCount)}. To choose another home center, free of charge, ${WHERE}.`,
                plan.type === 'period' && 'Until you do, cancelling the pass costs no fee.',
              ]
            : [
                'No other center admits it either.',
                endsOn &&
                  `Unless one does by then, it ends on ${fullDay(endsOn)} and is not charged again.`,
                `Cancel it before it ends, and we return every day since it stopped admitting, with no fee: ${WHERE} and tap Cancel.`,
              ]),
        ],
  }),

  refunded: ({ amountKrw, card, reason, outside }, { plan, centerName }) => ({
    subject: `We refunded ${won(amountKrw)}`,
    lines: [
      `We refunded ${won(amountKrw)}${outside ? '' : ` to your ${cardName(card)}`}, for ${planName(plan)} at ${centerName}.`,
      reason && `Reason: ${reason}`,
      !outside && 'Your card company may take a few days to show it.',
    ],
  }),
};
