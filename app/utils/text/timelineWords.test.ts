import { membershipEvent } from '@gym-finder/core/contract/timeline';
import { itemsOf } from '@gym-finder/core/rules/billing/price';
import { CARD, PREMIUM_MONTHLY, TODAY } from '../../testing/samples';
import { timelineWords } from './timelineWords';
import { createWording } from './wording';

const VALUES = {
  termsVersion: '2027-01',
  totalKrw: 59_000,
  amountKrw: 59_000,
  refundKrw: 11_298,
  card: CARD,
  plan: PREMIUM_MONTHLY,
  period: { start: '2027-04-10', end: '2027-05-09' },
  date: '2027-04-10',
  from: '2027-04-10',
  to: '2027-04-11',
  lastDay: '2027-04-09',
  retryDates: ['2027-04-11', '2027-04-13'],
  droppedAddOns: ['Towel'],
  cardWillHaveExpired: true,
  endsNow: true,
  items: itemsOf({ plan: PREMIUM_MONTHLY, addOns: [] }),
  centerName: 'Sample Gym',
  centerCount: 3,
};

/** Every kind in the contract, with each of its causes or reasons. */
const entries = membershipEvent.options.flatMap(({ shape }: any) => {
  const facts = Object.fromEntries(Object.keys(shape).map((key) => [key, VALUES[key]]));
  return ((shape.cause ?? shape.reason)?.options ?? [undefined]).map((why) => ({
    ...facts,
    kind: shape.kind.value,
    cause: why,
    reason: why,
  }));
});
const wordsIn = (language, entry) =>
  Object.values(timelineWords(createWording(language, TODAY), entry)).join('\n');

test.each(['en', 'ko'])('every kind of entry has words of its own in %s', (language) => {
  const texts = entries.map((entry) => wordsIn(language, entry));
  expect(new Set(texts).size).toBe(entries.length);
  for (const text of texts) expect(text).not.toMatch(/{{|undefined|timeline\.|₩0|\b0원| {2}/);
});

test('a single day without access is not written as a period', () => {
  const moved = entries.find(({ cause }) => cause === 'locked_out');
  expect(wordsIn('en', moved)).toContain('You could not check in for 10 Apr, so');
});
