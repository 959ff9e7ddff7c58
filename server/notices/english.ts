import type { CardLabel } from '@gym-finder/core/contract/cards';
import type { LineItem } from '@gym-finder/core/contract/payments';
import type { CancelCause } from '@gym-finder/core/contract/timeline';
import { vatIn } from '@gym-finder/core/rules/billing/price';
import type { NoticeFacts } from '@gym-finder/core/rules/billing/records';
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
};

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
    lines: [`${yours(about)} starts on ${fullDay(paid.period.start)}.`, ...receipt(paid)],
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

  declined({ amountKrw, card, reason, retryDates }, about) {
    const why = reason === 'card_expired' ? 'has expired' : 'was declined';
    const opening = `We could not charge ${won(amountKrw)}: your ${cardName(card)} ${why}.`;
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
        `We try again on ${retryDates.map(fullDay).join(' and ')}.`,
        `If it is still unpaid on ${fullDay(lastTry)}, it is canceled with nothing owed.`,
        '',
        `To pay with any saved card, ${WHERE} and tap Pay now.`,
        HOW_TO_STOP,
      ],
    };
  },

  canceled: ({ cause, endsNow, lastDay, refundKrw }, about) => ({
    subject: cause === 'replaced' ? 'Your plan has changed' : 'Your membership is canceled',
    lines: [
      `${yours(about)} ${ENDINGS[cause]}. It will not be charged again.`,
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

  refunded: ({ amountKrw, card }, { plan, centerName }) => ({
    subject: `We refunded ${won(amountKrw)}`,
    lines: [
      `We refunded ${won(amountKrw)} to your ${cardName(card)}, for ${planName(plan)} at ${centerName}.`,
      'Your card company may take a few days to show it.',
    ],
  }),
};
