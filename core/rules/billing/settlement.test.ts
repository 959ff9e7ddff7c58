import { describe, expect, it } from 'vitest';
import { APPROVED, startStory } from '../../testing/story';
import { cancel, closeAccount } from './cancellation';

describe('a purchase', () => {
  it.each([
    ['approved', 'approved', ['03-10 succeeded 59000']],
    ['declined', 'declined', ['03-10 failed 59000']],
    ['unavailable', 'not_attempted', []],
    ['unknown', 'unknown', []],
  ] as const)('to which the gateway says %s is %s', (result, state, payments) => {
    const story = startStory();
    story.gateway = { ...APPROVED, result };
    story.buy('monthly');
    expect(story.account.orders).toMatchObject([{ state }]);
    expect(story.payments()).toEqual(payments);
    expect(story.account.memberships).toHaveLength(result === 'approved' ? 1 : 0);
  });

  it('that is confirmed after its start date starts on that day', () => {
    const story = startStory();
    story.gateway = { result: 'unknown' };
    const id = story.buy('pass');
    story.gateway = APPROVED;
    story.jumpTo('03-12');
    story.bill();
    expect(story.view(id)).toMatchObject({ startDate: '2027-03-12', endDate: '2027-06-11' });
  });
});

describe('a renewal', () => {
  it.each([
    ['approved', 'active', '2027-05-10', ['04-10 succeeded 59000']],
    ['declined', 'past_due', '2027-04-10', ['04-10 failed 59000']],
    ['unavailable', 'active', '2027-04-10', []],
    ['unknown', 'active', '2027-04-10', []],
  ] as const)(
    'to which the gateway says %s leaves it %s, due on %s',
    (result, status, due, payments) => {
      const story = startStory();
      const id = story.buy('monthly');
      story.gateway = { ...APPROVED, result };
      story.billThrough('04-10');
      expect(story.view(id)).toMatchObject({ status, nextBillingDate: due });
      expect(story.payments().slice(1)).toEqual(payments);
    },
  );

  it.each([
    ['a cancel', 'approved', ['04-10 succeeded 59000', '04-10 refunded 59000']],
    ['a deletion', 'approved', ['04-10 succeeded 59000', '04-10 refunded 59000']],
    ['a cancel', 'declined', ['04-10 failed 59000']],
  ] as const)(
    'that %s overtakes, and that turns out %s, costs nothing',
    (leaving, result, payments) => {
      const story = startStory();
      const id = story.buy('monthly');
      story.gateway = { result: 'unknown' };
      story.billThrough('04-10');
      story.act((books) => (leaving === 'a cancel' ? cancel(books, id, {}) : closeAccount(books)));
      story.gateway = { ...APPROVED, result };
      story.bill();
      expect(story.view(id).status).toBe('canceled');
      expect(story.payments().slice(1)).toEqual(payments);
    },
  );
});
