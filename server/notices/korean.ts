import type { CardLabel } from '@gym-finder/core/contract/cards';
import type { DeclineReason, LineItem } from '@gym-finder/core/contract/payments';
import type { CancelCause } from '@gym-finder/core/contract/timeline';
import { needsAnotherCard } from '@gym-finder/core/rules/billing/cards';
import { vatIn } from '@gym-finder/core/rules/billing/price';
import type { NoticeFacts } from '@gym-finder/core/rules/billing/records';
import { grouped } from '@gym-finder/core/wording/digits';
import { WORDING } from '@gym-finder/core/wording/wording';
import type { Letter, Letters, Of } from './letter';

const { won, fullDay, name, plan: planName } = WORDING.ko;

const WHERE = '앱의 내 이용권에서 해당 이용권을 열고';
const HOW_TO_STOP = `언제든지 ${WHERE} 해지할 수 있습니다.`;
const ENDINGS: Record<CancelCause, string> = {
  member: '요청에 따라 해지되었습니다',
  declines: '결제가 세 번 거절되어 해지되었습니다',
  replaced: '새 이용권으로 변경되었습니다',
  account_deleted: '계정 삭제에 따라 해지되었습니다',
  operator: '고객센터에서 해지 처리되었습니다',
  closure: '이용할 수 있는 센터가 없어 종료되었습니다',
};

const DECLINES: Record<DeclineReason, string> = {
  declined: '의 승인이 거절되어',
  insufficient_funds: '의 잔액이 부족하여',
  over_limit: '의 한도가 초과되어',
  card_expired: '의 유효기간이 지나',
  card_unusable: '를 더 이상 사용할 수 없어',
};

const cardName = ({ brand, last4 }: CardLabel): string => `${brand}(끝자리 ${last4}) 카드`;
const yours = ({ plan, centerName }: NoticeFacts): string => `${centerName}의 ${planName(plan)}`;

function dropped(names: string[]): string | false {
  return (
    names.length > 0 &&
    `센터에서 더 이상 제공하지 않아 결제에서 제외: ${names.map(name).join(', ')}`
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
    `합계: ${won(amountKrw)} (부가세 ${won(vatIn(amountKrw))} 포함)`,
    `결제 수단: ${cardName(card)}`,
    `이용 기간: ${fullDay(period.start)} ~ ${fullDay(period.end)}`,
    '',
    nextBillingDate === null
      ? '한 번만 결제되며 자동으로 갱신되지 않습니다.'
      : `매월 자동으로 갱신되며, 다음에는 ${fullDay(nextBillingDate)}에 ${won(amountKrw)}이 결제됩니다.`,
    HOW_TO_STOP,
  ];
}

export const KOREAN: Letters = {
  purchased: (paid, about) => ({
    subject: `${won(paid.amountKrw)} 결제 영수증`,
    lines: [
      `${yours(about)}이 ${fullDay(paid.period.start)}에 시작됩니다.`,
      paid.admits &&
        `${paid.admits.regions.map(name).join(', ')}의 센터 ${grouped(paid.admits.centerCount)}곳에서 이용할 수 있습니다.`,
      ...receipt(paid),
    ],
  }),

  renewal_reminder: ({ date, amountKrw, card, cardWillHaveExpired, droppedAddOns }, about) => ({
    subject: `${fullDay(date)}에 ${won(amountKrw)}이 결제됩니다`,
    lines: [
      `${yours(about)} 요금 ${won(amountKrw)}이 ${fullDay(date)}에 ${cardName(card)}로 결제됩니다.`,
      cardWillHaveExpired &&
        `이 카드는 결제일 전에 유효기간이 끝납니다. ${WHERE} 다른 카드를 선택해 주세요.`,
      dropped(droppedAddOns),
      '',
      HOW_TO_STOP,
    ],
  }),

  renewed: (paid, about) => ({
    subject: `${won(paid.amountKrw)} 갱신 결제 완료`,
    lines: [`${yours(about)}이 결제되었습니다.`, dropped(paid.droppedAddOns), ...receipt(paid)],
  }),

  declined({ amountKrw, card, reason, retryDates, retryTime = '00:00' }, about) {
    const opening = `${cardName(card)}${DECLINES[reason]} ${won(amountKrw)}을 결제하지 못했습니다.`;
    const lastTry = retryDates.at(-1);
    if (lastTry === undefined) {
      return {
        subject: '구독이 종료되었습니다',
        lines: [
          opening,
          `${yours(about)}은 ${ENDINGS.declines}.`,
          '내실 금액은 없으며 더 이상 결제를 시도하지 않습니다. 앱에서 다시 구독할 수 있습니다.',
        ],
      };
    }
    return {
      subject: `${won(amountKrw)} 결제에 실패했습니다`,
      lines: [
        opening,
        `${yours(about)}은 결제될 때까지 이용이 중지되며, 그동안의 요금은 받지 않습니다.`,
        `${retryDates.map(fullDay).join('과 ')}에 ${retryTime}부터 다시 결제를 시도합니다.`,
        `${fullDay(lastTry)} ${retryTime}까지 결제되지 않고 그날의 시도도 실패하면 내실 금액 없이 해지됩니다.`,
        '',
        needsAnotherCard(reason) &&
          '이 카드로는 더 이상 결제할 수 없으니 다른 카드를 등록해 주세요.',
        `${WHERE} '지금 결제'를 누르면 저장된 어느 카드로든 결제할 수 있습니다.`,
        HOW_TO_STOP,
      ],
    };
  },

  canceled: ({ cause, endsNow, lastDay, refundKrw, reason }, about) => ({
    subject: cause === 'replaced' ? '이용권이 변경되었습니다' : '이용권이 해지되었습니다',
    lines: [
      `${yours(about)}이 ${ENDINGS[cause]}. 이 이용권은 더 이상 결제되지 않습니다.`,
      reason && `사유: ${reason}`,
      lastDay !== null &&
        (endsNow
          ? `이용이 종료되었으며, 마지막 이용일은 ${fullDay(lastDay)}입니다.`
          : `${fullDay(lastDay)}까지 이용할 수 있습니다. 그때까지는 앱에서 '구독 유지'로 되돌릴 수 있습니다.`),
      refundKrw > 0 && `결제하신 카드로 ${won(refundKrw)}을 환불해 드립니다.`,
    ],
  }),

  change_scheduled: ({ plan, items, totalKrw, date }, { centerName }) => ({
    subject: `${fullDay(date)}에 이용권이 변경됩니다`,
    lines: [
      `이용권이 ${fullDay(date)}에 ${centerName} ${planName(plan)}으로 변경됩니다.`,
      '',
      ...itemised(items),
      '',
      plan.type === 'monthly'
        ? `그날부터 매월 ${won(totalKrw)}이 결제됩니다.`
        : `그날 ${won(totalKrw)}이 한 번 결제되고, 구독은 더 이상 갱신되지 않습니다.`,
      '',
      `그 전까지 ${WHERE} 변경을 취소하거나 해지할 수 있습니다.`,
    ],
  }),

  change_withdrawn: ({ totalKrw, date }, about) => ({
    subject: '이용권 변경이 취소되었습니다',
    lines: [
      `${yours(about)}이 그대로 유지되며, ${fullDay(date)}에 ${won(totalKrw)}이 결제됩니다.`,
      '',
      HOW_TO_STOP,
    ],
  }),

  resumed: ({ totalKrw, date }, about) => ({
    subject: '구독이 유지됩니다',
    lines: [
      `${yours(about)} 해지가 취소되었습니다. ${fullDay(date)}에 ${won(totalKrw)}이 결제됩니다.`,
      '',
      HOW_TO_STOP,
    ],
  }),

  pass_ending: ({ lastDay }, about) => ({
    subject: `이용권이 ${fullDay(lastDay)}에 끝납니다`,
    lines: [
      `${yours(about)}은 ${fullDay(lastDay)}까지 이용할 수 있습니다.`,
      '자동으로 갱신되지 않으며 추가 결제도 없습니다. 앱에서 새로 구매할 수 있습니다.',
    ],
  }),

  home_center_closed: ({ centerName, centerCount, endsOn, ofChange }, { plan }) => ({
    subject: `${centerName}에서 더 이상 이용할 수 없습니다`,
    lines: ofChange
      ? [
          `변경 예정인 ${planName(plan)}은 ${centerName}에서 더 이상 이용할 수 없습니다.`,
          endsOn
            ? `이용할 수 있는 다른 센터도 없어, 이대로 두면 구독이 ${fullDay(endsOn)}에 종료됩니다.`
            : `다른 센터 ${grouped(centerCount)}곳에서는 이용할 수 있습니다.`,
          `${WHERE} 다시 선택하거나 변경을 취소할 수 있습니다.`,
        ]
      : [
          `홈 센터인 ${centerName}에서 ${planName(plan)}을 더 이상 이용할 수 없습니다.`,
          ...(centerCount > 0
            ? [
                `다른 센터 ${grouped(centerCount)}곳에서는 계속 이용할 수 있습니다. ${WHERE} 홈 센터를 무료로 바꿀 수 있습니다.`,
                plan.type === 'period' &&
                  '홈 센터를 바꾸기 전까지는 수수료 없이 해지할 수 있습니다.',
              ]
            : [
                '이용할 수 있는 다른 센터도 없습니다.',
                endsOn &&
                  `그때까지 이용할 수 있는 센터가 없으면 ${fullDay(endsOn)}에 종료되며, 더 이상 결제되지 않습니다.`,
                `종료되기 전에 ${WHERE} 해지하시면 이용할 수 없게 된 뒤의 모든 날을 수수료 없이 환불해 드립니다.`,
              ]),
        ],
  }),

  refunded: ({ amountKrw, card, reason, outside }, about) => ({
    subject: `${won(amountKrw)}이 환불되었습니다`,
    lines: [
      `${yours(about)} 결제 금액 중 ${won(amountKrw)}을 ${outside ? '' : `${cardName(card)}로 `}환불했습니다.`,
      reason && `사유: ${reason}`,
      !outside && '카드사에 따라 반영까지 며칠이 걸릴 수 있습니다.',
    ],
  }),
};
