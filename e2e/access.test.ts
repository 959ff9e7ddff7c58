import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { createWording } from '../app/utils/text/wording';
import { centers } from '../server/db/schema/catalog';
import { faultsOf } from './support/inspect';
import { useMember } from './support/memberships';
import { find, onScreen, openCenter, see, tap } from './support/steps';

const world = useMember();
const { product } = world;
let centersAdded = 0;

/** A standard center, in a region of its own. */
async function addFarCenter() {
  const region = await product.sandbox.addRegion({ centroidLat: 35.2, centroidLng: 129.1 });
  const facts = { name: `Harbour Gym ${++centersAdded}`, lat: 35.2, lng: 129.1 };
  return product.sandbox.addCenter(region.id, facts);
}

describe.each([
  ['en', 'light'],
  ['ko', 'dark'],
] as const)('at 320 wide, in %s, %s', (language, theme) => {
  const words = createWording(language, '2027-03-10');
  const { t, won, day } = words;

  async function open() {
    const page = await product.open({ member: world.member, size: [320, 568], language, theme });
    const press = (name: string, role: 'button' | 'radio' = 'button') =>
      page.getByRole(role, { name }).last().click();
    return {
      page,
      press,
      inspect: async () => expect(await faultsOf(page, ['picker', 'checkout', 'move'])).toEqual([]),
      async search(name: string) {
        await page.getByRole('dialog').getByRole('textbox').fill(name);
        await press(name);
      },
      async pay(amountKrw: number) {
        await page.getByRole('checkbox').last().click();
        await tap(page, t('checkout.confirm', { amount: won(amountKrw) }));
        await onScreen(page, t('titles.memberships'));
      },
    };
  }

  test('a plan is chosen for centers in two regions, and admits to both', async () => {
    const { region, center, premium } = world.gym;
    const far = await addFarCenter();
    const { page, press, search, inspect, pay } = await open();
    await openCenter(page, region.name, center.name);
    await tap(page, t('common.buy'));
    await tap(page, t('picker.otherCenters'));
    await search(far.name);
    await see(page, t('picker.misses', { centers: far.name }));
    await inspect();

    await tap(page, t('picker.choose', { plan: words.plan(premium) }));
    await see(page, t('picker.cheapest'));
    await press(language === 'en' ? 'Lets you into' : '이용 가능');
    await page.getByTestId('center-row').filter({ visible: true }).first().waitFor();
    await tap(page, t('common.back'));
    await see(page.getByTestId('running-total'), won(99_000));

    await tap(page, t('common.buy'));
    await pay(99_000);
    for (const { id } of [center, far]) {
      const { code } = await product.sandbox.centerCode(id);
      expect((await world.member.post('/checkin', { code, method: 'code' })).body.result).toBe(
        'ok',
      );
    }
  });

  test('premium starts today, and the old subscription stops renewing', async () => {
    const { region, premiumCenter, monthly, premium } = world.gym;
    const old = await world.buy(monthly);
    await product.sandbox.moveClock('2027-03-20');
    const { page, press, inspect, pay } = await open();
    await openCenter(page, region.name, premiumCenter.name);
    await tap(page, t('common.buy'));
    await see(page, t('wayOn.later', { amount: won(99_000), date: day('2027-04-10') }));
    await inspect();

    await press(t('wayOn.upgrade', { plan: words.plan(premium) }));
    await see(page, t('checkout.stops.title', { plan: words.plan(monthly) }));
    const days = words.period({ start: '2027-03-20', end: '2027-04-09' });
    await see(page.getByRole('checkbox'), days);
    await inspect();
    await pay(99_000);

    expect((await world.stored(old.id)).status).toBe('cancel_pending');
    await product.sandbox.moveClock('2027-04-20');
    expect(await world.ledger()).toEqual(
      [59_000, 99_000, 99_000].map((it) => `charge approved ${it}`),
    );
  });

  test('a member whose home center closes is told, and moves to another free of charge', async () => {
    const { region, center, monthly, towel } = world.gym;
    const name = `Next Door Gym ${++centersAdded}`;
    const next = await product.sandbox.addCenter(region.id, { name });
    const { id } = await world.buy(monthly, { addOnIds: [towel.id] });
    await product.sandbox.db
      .update(centers)
      .set({ active: false })
      .where(eq(centers.id, center.id));
    const { page, press, search, inspect } = await open();
    await tap(page, t('titles.memberships'), 'tab');
    await press(t('closure.title', { center: center.name }));
    await see(page, t('closure.others', { count: 1, centers: 1 }));
    await inspect();

    await tap(page, t('move.choose'));
    await onScreen(page, t('titles.changePlan'));
    await tap(page, t('move.choose'));
    await search(name);
    await see(page, t('picker.lost.addOns', { names: towel.name }));
    await tap(page, t('picker.review'));
    await see(page, t('next.renews', { date: day('2027-04-10'), amount: won(59_000) }));
    await inspect();
    await tap(page, t('move.confirm'));

    await see(page, t('timeline.homeMoved', { center: name }));
    expect(await find(page, 'button', t('move.choose')).count()).toBe(0);
    expect(await world.stored(id)).toMatchObject({ homeCenterId: next.id, closure: null });
    expect(await world.ledger()).toEqual(['charge approved 64000']);
  });
});
