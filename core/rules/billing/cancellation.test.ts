import { describe, expect, it } from 'vitest';
import { refusalOf, SITUATIONS, startStory } from '../../testing/story';
import { updateMembership } from './books';
import { cancel, quoteCancel } from './cancellation';
import { quotePurchase } from './purchase';
import { resume } from './resume';

describe('cancelling', () => {
  it.each([
    ['scheduled subscription', 'canceled', 59_000, null],
    ['scheduled pass', 'canceled', 150_000, null],
    ['active subscription', 'cancel_pending', 0, '2027-04-09'],
    ['running pass', 'canceled', 116_217, '2027-03-20'],
    ['ended pass', 'ended', 0, '2027-06-09'],
  ] as const)(
    'a %s leaves it %s and returns %d, as quoted',
    (situation, status, refundKrw, lastDay) => {
      const story = startStory();
      const id = SITUATIONS[situation](story);
      expect(quoteCancel(story.books(), id)).toMatchObject({ refundKrw, lastDay });
      for (let repeats = 0; repeats < 2; repeats++) {
        expect(story.act((books) => cancel(books, id, {}))).toBe(refundKrw);
      }
      expect(story.view(id)).toMatchObject({ status, endDate: lastDay, nextCharge: null });
      const returned = story.account.payments.filter((payment) => payment.status === 'refunded');
      expect(returned.map(({ amountKrw }) => amountKrw)).toEqual(refundKrw ? [refundKrw] : []);
    },
  );

  it.each(['past-due subscription', 'subscription whose renewal an outage delays'] as const)(
    'a %s ends it at once, with no further charge',
    (situation) => {
      const story = startStory();
      const id = SITUATIONS[situation](story);
      const before = story.payments();
      story.act((books) => cancel(books, id, {}));
      expect(story.view(id).status).toBe('canceled');
      story.billThrough('05-20');
      expect(story.payments()).toEqual(before);
    },
  );

  it('returns a share of what was charged, whatever the agreement says by now', () => {
    const story = startStory();
    const id = SITUATIONS['running pass'](story);
    const { agreement } = story.account.memberships[0]!;
    story.act((books) => updateMembership(books, id, { agreement: { ...agreement, addOns: [] } }));
    expect(quoteCancel(story.books(), id)).toMatchObject({ paidKrw: 165_000, refundKrw: 116_217 });
  });
});

describe('keeping a cancelled subscription', () => {
  it.each([
    ['04-09 23:59', null],
    ['04-10 00:00', 'membership_ended'],
  ])('at %s is refused with %s', (when, code) => {
    const story = startStory();
    const id = story.buy('monthly');
    story.act((books) => cancel(books, id, {}));
    story.jumpTo(when);
    expect(refusalOf(() => story.act((books) => resume(books, id, {})))).toBe(code);
    story.jumpTo('04-10');
    story.bill();
    expect(story.payments()).toHaveLength(code ? 1 : 2);
  });
});

it.each([0, 1])(
  "a pass's quote names the refund that a cancel then gives (example %d)",
  (example) => {
    const story = startStory();
    const choice = { planId: 'pass', homeCenterId: 'home', addOnIds: [], startDate: '2027-03-10' };
    const { day, refundKrw } = quotePurchase(story.books(), choice).passRefunds[example]!;
    const id = story.buy('pass');
    story.jumpTo(day.slice(5));
    expect(story.act((books) => cancel(books, id, {}))).toBe(refundKrw);
  },
);
