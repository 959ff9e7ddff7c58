import { describe, expect, it } from 'vitest';
import { refusalOf, SITUATIONS, startStory, type Story } from '../../testing/story';
import { cancel } from './cancellation';
import { changePlan, quoteChange, withdrawChange } from './planChange';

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
