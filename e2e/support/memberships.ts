import type { Page } from 'playwright-core';
import { beforeEach } from 'vitest';
import type { Gym } from '../../server/testing/catalog';
import { ok } from '../../server/testing/client';
import type { Member } from '../../server/testing/sandbox';
import { useProduct } from './product';
import { onScreen, tap } from './steps';

export const DECLINING_CARD = '4000000000000002';
export const SECOND_CARD = '5555555555554444';

export async function openMembership(page: Page) {
  await tap(page, 'My Memberships', 'tab');
  await page.getByTestId('membership').filter({ visible: true }).first().click();
  await onScreen(page, 'Membership');
}

/** Each test starts on 10 March 2027 with a new member, a gym and a gateway that approves. */
export function useMember() {
  const product = useProduct();
  const world = {
    product,
    gym: {} as Gym,
    member: {} as Member,

    async buy(plan: { id: string }, choice = {}) {
      const homeCenterId = world.gym.center.id;
      return (await world.member.buy({ planId: plan.id, homeCenterId, ...choice })).membership;
    },
    /** The app on a small phone, newly opened on the member's first membership. */
    async open() {
      const page = await product.open({ member: world.member, size: [320, 568] });
      await openMembership(page);
      return page;
    },
    /** What the gateway did with the member's money, oldest first. */
    async ledger() {
      const entries = await product.sandbox.ledger(world.member.profileId);
      return entries.map(({ kind, result, amountKrw }) => `${kind} ${result} ${amountKrw}`);
    },
    stored: (id: string) => ok(world.member.get(`/memberships/${id}`)),
  };
  beforeEach(async () => {
    await product.sandbox.setClock('2027-03-10');
    await product.sandbox.setGateway('approve');
    world.gym = await product.sandbox.addGym();
    world.member = await product.sandbox.newMember();
  });
  return world;
}
