import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { ok } from '../../testing/client';
import { refusal, useScenario } from '../../testing/scenario';

const scene = useScenario();

it.each([
  ['profiles', 'id'],
  ['billing_accounts', 'profile_id'],
  ['memberships', 'profile_id'],
])(
  "an open transaction on one member's row of %s holds up only that member",
  async (table, column) => {
    const others = await scene.sandbox.newMembers(30);
    await Promise.all(others.map((member) => member.buy(scene.sub())));
    const path = await scene.buy(scene.sub());
    await scene.sandbox.setClock('2027-04-10');

    const operator = new pg.Client(scene.sandbox.databaseUrl);
    await operator.connect();
    onTestFinished(() => operator.end());
    await operator.query('begin');
    await operator.query(`select from ${table} where ${column} = $1 for update`, [
      scene.member.profileId,
    ]);

    const repeats = Promise.all(
      Array.from({ length: 15 }, () => scene.member.post(`${path}/cancel`)),
    );
    const [summary] = await Promise.all([
      scene.sandbox.runBilling(),
      ...others.map((member) => member.buy(scene.pass())),
    ]);
    expect(
      (await scene.sandbox.ledger()).filter(({ amountKrw }) => amountKrw === 59_000),
    ).toHaveLength(31 + 30);
    expect(summary.notices.sent).toBeGreaterThanOrEqual(31 + 30);
    for (const answer of await repeats)
      expect(answer).toMatchObject(refusal(503, 'service_unavailable'));
    await ok(scene.sandbox.guest.get('/health'));

    await operator.query('rollback');
    expect(await scene.sandbox.runBilling()).toMatchObject({ charged: 1 });
  },
);
