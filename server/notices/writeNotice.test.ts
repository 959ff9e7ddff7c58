import { beforeAll, describe, expect, test } from 'vitest';
import type { OutboxMessage } from '@gym-finder/core/contract/sandbox';
import { ok } from '../testing/client';
import { startSandbox } from '../testing/sandbox';
import { writeNotice } from './writeNotice';

/** Takes one member through everything that sends an e-mail, and gives those oldest first. */
async function lifeOf(language: 'en' | 'ko'): Promise<OutboxMessage[]> {
  const box = await startSandbox();
  try {
    const { center, monthly, premium, pass, towel } = await box.addGym();
    const member = await box.signUp(undefined, language);
    await member.verify();
    await member.addCard(undefined, { expMonth: 4, expYear: 2027 });
    const at = { homeCenterId: center.id };

    const passId = (await member.buy({ ...at, planId: pass.id, addOnIds: [towel.id] })).membership
      .id;
    await ok(member.post(`/memberships/${passId}/cancel`));
    const url = `/memberships/${(await member.buy({ ...at, planId: monthly.id })).membership.id}`;
    await ok(member.pay(`${url}/change`, { planId: premium.id, expectedTotalKrw: 99_000 }));
    await ok(member.delete(`${url}/change`));
    await ok(member.post(`${url}/cancel`));
    await ok(member.post(`${url}/resume`));
    await box.moveClock('2027-05-20');
    return (await box.outbox(member.email)).reverse();
  } finally {
    await box.close();
  }
}

const STORY = [
  [
    'purchased',
    [
      '₩165,000',
      '₩15,000',
      '10 Mar 2027 to 9 Jun 2027',
      'does not renew',
      'admits to 1 center in Region',
    ],
    ['165,000원', '스탠다드 3개월권', '2027년 6월 9일', '갱신되지 않습니다', '센터 1곳'],
  ],
  ['canceled', ['as you asked', 'refunding ₩146,885'], ['해지되었습니다', '146,885원']],
  ['refunded', ['₩146,885', '4242'], ['146,885원', '4242']],
  [
    'purchased',
    ['next on 10 Apr 2027 for ₩59,000', 'VAT of ₩5,364', 'Cancel'],
    ['2027년 4월 10일에 59,000원', '부가세 5,364원', '해지'],
  ],
  [
    'change_scheduled',
    ['On 10 Apr 2027 your membership changes to Premium monthly', 'Premium monthly: ₩99,000'],
    ['프리미엄 월 구독', '99,000원'],
  ],
  ['change_withdrawn', ['₩59,000 on 10 Apr 2027'], ['2027년 4월 10일에 59,000원']],
  ['canceled', ['through 9 Apr 2027', 'Keep subscription'], ['2027년 4월 9일까지', '구독 유지']],
  ['resumed', ['₩59,000 on 10 Apr 2027'], ['2027년 4월 10일에 59,000원']],
  [
    'renewal_reminder',
    ['10 Apr 2027', '₩59,000', 'Cancel'],
    ['2027년 4월 10일', '59,000원', '해지'],
  ],
  ['renewed', ['10 Apr 2027 to 9 May 2027', '10 May 2027'], ['2027년 4월 10일 ~ 2027년 5월 9일']],
  ['renewal_reminder', ['will have expired'], ['유효기간이 끝납니다']],
  [
    'declined',
    ['₩59,000', 'has expired', '11 May 2027 and 13 May 2027', 'Pay now', 'Cancel'],
    ['59,000원', '2027년 5월 11일과 2027년 5월 13일', '지금 결제', '해지할 수'],
  ],
  ['declined', ['again on 13 May 2027, from 10:00.'], ['2027년 5월 13일에 10:00부터 다시']],
  ['declined', ['declined three times', 'owe nothing'], ['세 번 거절', '내실 금액은 없으며']],
] as const;

describe.each(['en', 'ko'] as const)('e-mails in %s', (language) => {
  let mails: OutboxMessage[];
  beforeAll(async () => {
    mails = await lifeOf(language);
  });

  test('each goes out once, in order', () => {
    expect(mails.map(({ kind }) => kind)).toEqual(STORY.map(([kind]) => kind));
  });

  test.each(STORY.map((step, place) => [step[0], place, step[language === 'en' ? 1 : 2]] as const))(
    '%s (%i) gives its amounts, its dates and what to do',
    (_kind, place, phrases) => {
      const { subject, text } = mails[place]!;
      for (const phrase of phrases) expect(text).toContain(phrase);
      expect(subject + text).not.toMatch(/undefined|null|false|NaN/);
      expect(/[가-힣]/.test(subject!)).toBe(language === 'ko');
    },
  );

  test('only the reminder for an expiring card warns of it', () => {
    expect(mails[8]!.text).not.toMatch(/expired|유효기간/);
  });
});

test('a Korean e-mail names common add-ons in Korean, charged or dropped', () => {
  const plan = { type: 'monthly', tier: 'standard', months: 1 };
  const renewed = {
    kind: 'renewed',
    amountKrw: 3_000,
    card: { brand: 'Visa', last4: '4242' },
    items: [{ kind: 'add_on', name: 'Towel', amountKrw: 3_000 }],
    period: { start: '2027-04-10', end: '2027-05-09' },
    nextBillingDate: '2027-05-10',
    droppedAddOns: ['Yoga', 'Aerial hoop'],
  };
  const { text } = writeNotice({ plan, centerName: 'Gym', happening: renewed }, 'ko');
  expect(text).toContain('수건: 3,000원');
  expect(text).toContain('제외: 요가, Aerial hoop');
});

test.each([
  [{ kind: 'pass_ending', lastDay: '2027-05-31' }, 'through 31 May 2027', '2027년 5월 31일까지'],
  [
    { kind: 'home_center_closed', centerName: 'Gym', centerCount: 1200, endsOn: null },
    'still admits to 1,200 centers',
    '1,200곳',
  ],
  [
    { kind: 'home_center_closed', centerName: 'Gym', centerCount: 0, endsOn: '2027-04-10' },
    'ends on 10 Apr 2027',
    '2027년 4월 10일에 종료',
  ],
  [
    { kind: 'refunded', amountKrw: 1, card: {}, reason: 'Bank transfer', outside: true },
    'Reason: Bank transfer',
    '사유: Bank transfer',
  ],
  [
    { kind: 'canceled', cause: 'operator', reason: 'By phone', lastDay: null },
    'Reason: By phone',
    '사유: By phone',
  ],
])('the e-mail for %j says what matters', (happening, english, korean) => {
  const facts = {
    plan: { type: 'monthly', tier: 'standard', months: 1 },
    centerName: 'Gym',
    happening,
  };
  for (const [language, phrase] of [
    ['en', english],
    ['ko', korean],
  ]) {
    const { text } = writeNotice(facts, language);
    expect(text).toContain(phrase);
    expect(text).not.toMatch(/undefined|null|false|NaN/);
  }
});
