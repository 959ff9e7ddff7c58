import { expect, test } from 'vitest';
import { bestWayOn, centersMissed, cheapestFor, premiumLike } from './wayOn';

const center = (regionId, tier = 'standard', acceptedPlanTypes = ['monthly', 'period']): any => ({
  regionId,
  tier,
  acceptedPlanTypes,
});
const CENTERS = {
  home: center('seoul'),
  club: center('seoul', 'premium'),
  passesOnly: center('seoul', 'standard', ['period']),
  harbour: center('busan'),
};
const plan = (id, tier, months, priceKrw): any => ({
  id,
  tier,
  months: months || 1,
  type: months ? 'period' : 'monthly',
  priceKrw,
  regionId: 'seoul',
});
const PLANS = {
  premiumPass: plan('premiumPass', 'premium', 3, 360_000),
  premium: plan('premium', 'premium', 0, 139_000),
  monthly: plan('monthly', 'standard', 0, 69_000),
  month: plan('month', 'standard', 1, 85_000),
  pass: plan('pass', 'standard', 3, 180_000),
};
const centersNamed = (names) => names.split(' ').map((name) => CENTERS[name]);

test.each([
  ['home', 'monthly'],
  ['home passesOnly', 'month'],
  ['home club', 'premium'],
  ['home harbour', 'premium'],
])('the cheapest plan for %s is %s', (names, id) => {
  expect(cheapestFor(Object.values(PLANS), centersNamed(names)).id).toBe(id);
});

test('where no plan admits to them all, each names what it misses', () => {
  const centers = centersNamed('home passesOnly harbour');
  expect(cheapestFor([PLANS.monthly, PLANS.pass], centers)).toBeUndefined();
  expect(centersMissed(PLANS.monthly, centers)).toEqual(centersNamed('passesOnly harbour'));
  expect(centersMissed(PLANS.pass, centers)).toEqual([CENTERS.harbour]);
});

test.each([
  ['monthly', 'premium'],
  ['pass', 'premiumPass'],
  ['month', 'premium'],
])('the premium plan most like %s is %s', (held, id) => {
  expect(premiumLike(Object.values(PLANS), PLANS[held]).id).toBe(id);
});

/** "status plan", and then the plan of a pending change. */
function holding(text) {
  const [status, id, pending] = text.split(' ');
  return {
    text,
    status,
    plan: PLANS[id],
    pendingChange: pending ? { plan: PLANS[pending] } : null,
  };
}

test.each([
  ['active monthly', 'home', ['enter']],
  ['active premium', 'club harbour', ['enter']],
  ['active monthly', 'harbour', ['upgrade', 'change']],
  ['active monthly', 'home club', ['upgrade', 'change']],
  ['active monthly premium', 'club', ['wait', 'upgrade']],
  ['active pass', 'harbour', ['change']],
  ['scheduled monthly', 'home', ['wait']],
  ['scheduled monthly', 'club', ['change']],
  ['cancel_pending monthly', 'home', ['keep']],
  ['cancel_pending monthly', 'club', undefined],
  ['past_due monthly', 'home', ['pay']],
  ['past_due monthly', 'club', ['upgrade']],
  ['past_due monthly premium', 'club', ['pay']],
  ['past_due premium monthly', 'club', ['upgrade']],
  ['ended pass', 'home', undefined],
  ['canceled monthly', 'club', undefined],
])('with "%s", the ways on at %s are %j', (held, names, ways) => {
  expect(bestWayOn([holding(held)], centersNamed(names))?.ways).toEqual(ways);
});

test.each([
  [['past_due monthly', 'active pass'], 'home', 'active pass'],
  [['active monthly', 'cancel_pending premium'], 'club', 'cancel_pending premium'],
  [['active monthly', 'past_due premium'], 'club', 'past_due premium'],
  [['active pass', 'active monthly'], 'harbour', 'active monthly'],
])('of %j, the way on at %s starts from "%s"', (held, names, best) => {
  expect(bestWayOn(held.map(holding), centersNamed(names))?.membership.text).toBe(best);
});
