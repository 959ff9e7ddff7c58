import { describe, expect, it } from 'vitest';
import { APPROVED, refusalOf, SITUATIONS, startStory } from '../../testing/story';
import { quoteCancel } from './cancellation';
import { payNow } from './payNow';
import { isRenewing, NEXT_STATUSES } from './statuses';

describe('a subscription', () => {
  it.each([
    ['03-10', ['04-10', '05-10', '06-10']],
    ['01-31', ['02-28', '03-31', '04-30']],
    ['01-30', ['02-28', '03-30', '04-30']],
    ['02-28', ['03-28', '04-28', '05-28']],
  ])('bought on %s renews on %j, as it said it would', (first, renewals) => {
    const story = startStory(first);
    const id = story.buy('monthly');
    const { billingDates } = story.view(id);
    expect(billingDates).toHaveLength(12);
    expect(billingDates.slice(0, 3)).toEqual(renewals.map((day) => `2027-${day}`));
    story.billThrough(renewals.at(-1)!);
    expect(story.payments()).toEqual([first, ...renewals].map((day) => `${day} succeeded 59000`));
  });

  it.each([
    ['04-10', '2027-05-10'],
    ['04-17', '2027-05-10'],
    ['04-18', '2027-05-18'],
    ['07-02', '2027-08-02'],
  ])('first billed on %s is charged once, and next on %s', (day, next) => {
    const story = startStory();
    const id = story.buy('monthly');
    story.jumpTo(day);
    expect(story.view(id).billingDates[1]).toBe(next);
    story.bill();
    story.bill();
    expect(story.payments().slice(1)).toEqual([`${day} succeeded 59000`]);
    expect(story.view(id).nextBillingDate).toBe(next);
  });

  it.each([
    ['04-10', 'active', '2027-05-10'],
    ['04-11', 'active', '2027-05-11'],
    ['04-13', 'active', '2027-05-13'],
    ['04-14', 'canceled', null],
  ])('whose card is good from %s is then %s, and next due on %s', (goodFrom, status, next) => {
    const story = startStory();
    const id = story.buy('monthly');
    for (const day of ['04-10', '04-11', '04-12', '04-13', '04-14']) {
      story.gateway = day < goodFrom ? { result: 'declined' } : APPROVED;
      story.billThrough(day);
    }
    expect(story.view(id)).toMatchObject({ status, nextBillingDate: next });
  });

  it('renews only in the statuses that are named for it', () => {
    const renews = (status) => isRenewing({ status, nextBillingDate: '2027-04-10' });
    expect([...Object.keys(NEXT_STATUSES), 'paused'].filter(renews)).toEqual([
      'scheduled',
      'active',
      'past_due',
    ]);
  });
});

describe('Pay now', () => {
  it.each([
    ['past-due subscription', null],
    ['active subscription', 'nothing_due'],
    ['subscription whose renewal an outage delays', 'nothing_due'],
    ['running pass', 'nothing_due'],
  ] as const)('for a %s is refused with %s', (situation, code) => {
    const story = startStory();
    const id = SITUATIONS[situation](story);
    expect(refusalOf(() => story.act((books) => payNow(books, id, {})))).toBe(code);
  });
});

it('after an outage and then a lock-out, the timeline dates each from when it began', () => {
  const story = startStory();
  const id = SITUATIONS['subscription whose renewal an outage delays'](story);
  expect(quoteCancel(story.books(), id).lastDay).toBe('2027-04-12');
  story.gateway = { result: 'declined' };
  story.billThrough('04-14');
  expect(quoteCancel(story.books(), id).lastDay).toBe('2027-04-13');
  story.gateway = APPROVED;
  story.billThrough('04-16');
  expect(story.eventsOf('billing_day_moved')).toMatchObject([
    { cause: 'outage', from: '2027-04-10', to: '2027-04-13' },
    { cause: 'locked_out', from: '2027-04-13', to: '2027-04-16' },
  ]);
});
