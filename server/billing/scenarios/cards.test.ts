import { expect, it } from 'vitest';
import { cards } from '../../db/schema/billing';
import { ok } from '../../testing/client';
import { OTHER_CARD, refusal, useScenario } from '../../testing/scenario';

const scene = useScenario();
const listed = async () => (await scene.read('/cards')).items;

it('makes the first card the default, and another when that is removed', async () => {
  const second = await scene.member.addCard(OTHER_CARD);
  expect(await listed()).toMatchObject([
    { id: second.id, brand: 'Mastercard', last4: '4444', isDefault: false },
    { isDefault: true },
  ]);
  await ok(scene.member.delete(`/cards/${scene.member.cardId}`));
  expect(await listed()).toMatchObject([{ id: second.id, isDefault: true }]);
});

it('moves only the subscriptions on the old default to a new one', async () => {
  const onDefault = await scene.buy(scene.sub());
  const own = await scene.member.addCard('4000056655665556');
  const onItsOwn = await scene.buy(scene.sub({ planId: scene.gym.premium.id, cardId: own.id }));
  const next = await scene.member.addCard(OTHER_CARD);
  for (const id of [next.id, scene.member.cardId, next.id])
    await ok(scene.member.post(`/cards/${id}/default`));
  expect((await scene.read(onDefault)).cardId).toBe(next.id);
  expect((await scene.read(onItsOwn)).cardId).toBe(own.id);
});

it.each([
  ['scheduled', () => scene.buy(scene.sub({ startDate: '2027-03-20' }))],
  ['active', () => scene.buy(scene.sub())],
  ['past-due', () => scene.pastDue()],
])('keeps the card of a %s subscription until another is chosen', async (_, subscribe) => {
  const path = await subscribe();
  const card = `/cards/${(await scene.read(path)).cardId}`;
  expect(await scene.member.delete(card)).toMatchObject(refusal(409, 'card_in_use'));
  await scene.switchCard(path, OTHER_CARD);
  expect((await scene.member.delete(card)).status).toBe(204);
});

it('is valid through its expiry month', async () => {
  await scene.member.addCard(OTHER_CARD, { expMonth: 3, expYear: 2027 });
  await scene.sandbox.setClock('2027-03-31T23:59:00+09:00');
  expect((await listed())[0].expired).toBe(false);
  await scene.sandbox.setClock('2027-04-01T00:00:00+09:00');
  expect((await listed())[0].expired).toBe(true);
  const again = { number: OTHER_CARD, cvc: '123', expMonth: 3, expYear: 2027 };
  expect(await scene.member.post('/cards', again)).toMatchObject(refusal(422, 'card_expired'));
});

it("revokes a removed card's token, once the gateway is back", async () => {
  const tokens = async () =>
    (await scene.sandbox.db.select().from(cards)).map((card) => card.gatewayToken);
  await scene.sandbox.setGateway('unavailable');
  await ok(scene.member.delete(`/cards/${scene.member.cardId}`));
  expect(await tokens()).toEqual([expect.any(String)]);
  await scene.sandbox.setGateway('approve');
  await scene.sandbox.runBilling();
  expect(await tokens()).toEqual([null]);
});

it('is listed newest first, page by page', async () => {
  const newest = await scene.member.addCard(OTHER_CARD);
  const first = await scene.read('/cards?limit=1');
  await ok(scene.member.delete(`/cards/${newest.id}`));
  const second = await scene.read(`/cards?limit=1&cursor=${first.nextCursor}`);
  expect([first, second]).toMatchObject([
    { items: [{ id: newest.id }] },
    { items: [{ id: scene.member.cardId }], nextCursor: null },
  ]);
});
