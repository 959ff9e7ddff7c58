import { describe, expect, it } from 'vitest';
import { refusalOf, SITUATIONS, startStory, type Story } from '../../testing/story';
import { cancel } from './cancellation';
import { quoteChange } from './changeQuote';
import { changePlan, withdrawChange } from './planChange';

function change(story: Story, id: string, choice: { planId: string; [more: string]: unknown }) {
  const asked = { addOnIds: [], ...choice };
  const quote = quoteChange(story.books(), id, asked);
  story.act((books) => changePlan(books, id, { expectedTotalKrw: quote.totalKrw, ...asked }));
  return quote;
}

describe('a change to premium', () => {
  it.each([
    ['scheduled pass', 'new_purchase', '03-25', ['03-10 succeeded 99000', '03-10 refunded 150000']],
    ['running pass', 'new_purchase', '03-20', ['03-20 succeeded 99000', '03-20 refunded 116217']],
    ['active subscription', 'next_cycle', '04-10', ['04-10 succeeded 99000']],
    ['past-due subscription', 'next_cycle', '04-11', ['04-11 succeeded 99000']],
    [
      'subscription whose renewal an outage delays',
      'next_cycle',
      '04-12',
      ['04-12 succeeded 99000'],
    ],
  ] as const)('of a %s is a %s from %s', (situation, applies, start, moved) => {
    const story = startStory();
    const id = SITUATIONS[situation](story);
    const before = story.payments().length;
    expect(change(story, id, { planId: 'premium' })).toMatchObject({
      applies,
      startDate: `2027-${start}`,
    });
    story.bill();
    story.billThrough('04-15');
    expect(story.payments().slice(before)).toEqual(moved);
  });

  it('leaves a pass as it was if the new purchase is declined', () => {
    const story = startStory();
    const id = SITUATIONS['running pass'](story);
    const before = story.view(id);
    story.gateway = { result: 'declined' };
    change(story, id, { planId: 'premium' });
    expect(story.view(id)).toEqual(before);
  });

  it.each([
    ['withdrawn', (books, id) => withdrawChange(books, id), ['04-10 succeeded 59000']],
    ['overtaken by a cancel', (books, id) => cancel(books, id, {}), []],
  ])('that is %s is never charged', (_, undo, renewals) => {
    const story = startStory();
    const id = story.buy('monthly');
    change(story, id, { planId: 'premium' });
    story.act((books) => undo(books, id));
    story.billThrough('04-15');
    expect(story.payments().slice(1)).toEqual(renewals);
  });

  it.each([
    [{}, 'resume_required'],
    [{ resume: true, expectedTotalKrw: 1 }, 'price_changed'],
    [{ resume: true, expectedStartDate: '2027-04-09' }, 'date_changed'],
    [{ resume: true }, null],
  ])('of a cancelled subscription, with %j, is refused with %s', (request, code) => {
    const story = startStory();
    const id = story.buy('monthly');
    story.act((books) => cancel(books, id, {}));
    expect(refusalOf(() => change(story, id, { planId: 'premium', ...request }))).toBe(code);
  });
});

it('a subscription that changes to a pass pays for it on its billing date, and stops renewing', () => {
  const story = startStory();
  const id = story.buy('monthly');
  change(story, id, { planId: 'pass' });
  expect(story.view(id).billingDates).toEqual(['2027-04-10']);
  story.billThrough('08-01');
  expect(story.payments().slice(1)).toEqual(['04-10 succeeded 150000']);
  expect(story.view(id)).toMatchObject({ status: 'ended', endDate: '2027-07-09' });
});

describe("a subscription's change", () => {
  const reprice = (story: Story, id: string, priceKrw: number) =>
    Object.assign(
      story.catalog.plans.find((plan) => plan.id === id)!,
      { priceKrw },
    );
  const names = (items: { name: string }[]) => items.map(({ name }) => name);

  it.each([
    [
      'drops the locker',
      'monthly',
      [],
      59_000,
      { added: [], dropped: ['Locker'], kept: ['Standard monthly'] },
    ],
    [
      'adds a towel',
      'monthly',
      ['locker', 'towel'],
      74_000,
      { added: ['Towel'], dropped: [], kept: ['Standard monthly', 'Locker'] },
    ],
    [
      'goes premium',
      'premium',
      ['locker'],
      109_000,
      { added: ['Premium monthly'], dropped: ['Standard monthly'], kept: ['Locker'] },
    ],
  ])(
    'that %s after a price rise keeps the agreed price of the rest',
    (_, planId, addOnIds, totalKrw, lines) => {
      const story = startStory();
      const id = story.buy('monthly', { addOnIds: ['locker'] });
      Object.assign(reprice(story, 'monthly', 79_000), { active: false });
      story.catalog.addOns[1]!.monthlyPriceKrw = 20_000;
      const { added, dropped, kept, ...quote } = change(story, id, { planId, addOnIds });
      expect({ added: names(added), dropped: names(dropped), kept: names(kept) }).toEqual(lines);
      expect(quote).toMatchObject({ totalKrw, previousTotalKrw: 69_000 });
      story.billThrough('04-10');
      expect(story.payments().at(-1)).toBe(`04-10 succeeded ${totalKrw}`);
    },
  );

  it.each([
    ['monthly', 'home', { planId: 'monthly', homeCenterId: 'work' }, 'move', 'work', 59_000],
    [
      'premium',
      'club',
      { planId: 'busanPremium', homeCenterId: 'harbour' },
      'move',
      'harbour',
      99_000,
    ],
    ['premium', 'club', { planId: 'monthly', homeCenterId: 'work' }, 'next_cycle', 'club', 59_000],
    [
      'monthly',
      'home',
      { planId: 'busanMonthly', homeCenterId: 'harbour' },
      'next_cycle',
      'home',
      49_000,
    ],
  ])(
    'from %s at %s to %j is a %s, with the home center %s for now',
    (planId, homeCenterId, choice, applies, meanwhile, totalKrw) => {
      const story = startStory();
      const id = story.buy(planId, { homeCenterId });
      expect(change(story, id, choice)).toMatchObject({ applies, totalKrw });
      expect(story.view(id).homeCenterId).toBe(meanwhile);
      story.billThrough('04-10');
      expect(story.view(id)).toMatchObject({ homeCenterId: choice.homeCenterId, totalKrw });
    },
  );

  it('cannot move to a center that the plan does not admit to', () => {
    const story = startStory();
    const id = story.buy('monthly');
    expect(refusalOf(() => change(story, id, { planId: 'monthly', homeCenterId: 'harbour' }))).toBe(
      'plan_unavailable',
    );
  });

  it('that only moves drops what the new center lacks from the next renewal, and revives no cancel', () => {
    const story = startStory();
    const id = story.buy('monthly', { addOnIds: ['locker', 'towel'] });
    const move = (homeCenterId) =>
      change(story, id, {
        planId: 'monthly',
        homeCenterId,
        addOnIds: ['locker', 'towel'],
        resume: true,
      });
    expect(move('work')).toMatchObject({
      applies: 'move',
      totalKrw: 64_000,
      dropped: [{ name: 'Locker' }],
    });
    expect(story.view(id).nextCharge).toMatchObject({
      amountKrw: 64_000,
      droppedAddOns: ['Locker'],
    });
    story.act((books) => cancel(books, id, {}));
    move('home');
    expect(story.view(id)).toMatchObject({ status: 'cancel_pending', homeCenterId: 'home' });
  });
});

it('premium is one plan in every region, so a second subscription to it is a duplicate', () => {
  const story = startStory();
  story.buy('premium');
  expect(
    refusalOf(() =>
      story.buy('busanPremium', { homeCenterId: 'harbour', startDate: '2027-03-12' }),
    ),
  ).toBe('duplicate_purchase');
});
