import { sql } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { payments } from '../../db/schema/billing';
import { ok } from '../../testing/client';
import { auditFindings, useScenario } from '../../testing/scenario';

const scene = useScenario({ auditAfterEach: false });
const run = (statement) => scene.sandbox.db.execute(statement);
const kinds = async () =>
  (await auditFindings(scene.sandbox)).map(({ kind, difference }) => difference && kind);
let charge;

beforeEach(async () => {
  await ok(scene.member.post(`${await scene.buy(scene.pass())}/cancel`));
  charge = (await scene.member.buy(scene.sub())).payment;
});

it('finds nothing in sound books', async () => {
  expect(await kinds()).toEqual([]);
});

it('finds a charge for which we have no payment', async () => {
  await run(sql`delete from payments where id = ${charge.id}`);
  expect(await auditFindings(scene.sandbox)).toMatchObject([
    {
      kind: 'missing_payment',
      orderId: charge.orderId,
      profileId: scene.member.profileId,
      amountKrw: 59_000,
    },
  ]);
});

it('finds a payment that the gateway does not have', async () => {
  await run(sql`delete from sandbox_ledger where order_id = ${charge.orderId}`);
  expect(await kinds()).toEqual(['missing_at_gateway']);
});

it('finds a cycle that was paid twice', async () => {
  const { seq, ...paid } = (await scene.sandbox.db.select().from(payments)).find(
    ({ id }) => id === charge.id,
  );
  await scene.sandbox.db.insert(payments).values({ ...paid, id: crypto.randomUUID() });
  expect(await kinds()).toEqual(['missing_at_gateway', 'doubled']);
});

it('finds an order that the gateway took twice', async () => {
  const { gateway } = scene.sandbox.services;
  const { listOrders } = gateway;
  gateway.listOrders = async function* (from, to) {
    yield* listOrders(from, to);
    yield [{ orderId: charge.orderId, kind: 'charge', result: 'approved', amountKrw: 59_000 }];
  };
  expect(await kinds().finally(() => (gateway.listOrders = listOrders))).toEqual(['doubled']);
});

it('finds a wrong amount and a wrong result', async () => {
  await run(sql`update sandbox_ledger set amount_krw = 69000 where order_id = ${charge.orderId}`);
  await run(sql`update sandbox_ledger set result = 'declined' where kind = 'refund'`);
  expect((await kinds()).sort()).toEqual(['wrong_amount', 'wrong_result']);
});

it('relies on payments that cannot be edited', async () => {
  await expect(run(sql`update payments set amount_krw = 1`)).rejects.toMatchObject({
    cause: { message: 'payments are only ever added to' },
  });
});
