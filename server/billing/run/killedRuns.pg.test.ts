import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { purchase } from '@gym-finder/core/rules/billing/purchase';
import { runCommand, spawnCommand } from '../../cli/testing/command';
import { claimMode } from '../../live/mode';
import { createMembers } from '../../sandbox/members';
import { useScenario } from '../../testing/scenario';
import { applyRule } from '../engine/applyRule';

const SUBSCRIPTIONS = 20_000;
const ROUNDS = 11;

const scene = useScenario({ engine: 'postgres' });
const rows = async (query) => ((await scene.sandbox.db.execute(query)) as any).rows;
const holders = async () =>
  (
    await rows(
      sql`select distinct lease_holder from billing_accounts where lease_holder is not null`,
    )
  ).map((row) => row.lease_holder);

async function subscribeEveryone() {
  const { services } = scene.sandbox;
  const choice = {
    ...scene.sub(),
    addOnIds: [],
    startDate: '2027-03-10',
    expectedTotalKrw: 59_000,
  };
  for (let made = 0; made < SUBSCRIPTIONS; made += 1_000) {
    const members = await createMembers(services, 1_000);
    await Promise.all(
      members.map(({ profileId, cardId }) =>
        applyRule(services, { profileId }, (books) => purchase(books, { ...choice, cardId })),
      ),
    );
  }
}

it('bills 20,000 subscriptions once each through 22 kills', { timeout: 600_000 }, async () => {
  const { sandbox } = scene;
  const settings = { DATABASE_URL: sandbox.databaseUrl };
  await claimMode(sandbox.db, 'sandbox');
  await subscribeEveryone();
  await sandbox.setClock('2027-04-10');

  function startTwoRuns() {
    const runs = [spawnCommand(['bill'], settings), spawnCommand(['bill'], settings)];
    onTestFinished(() => runs.forEach(({ child }) => child.kill('SIGKILL')));
    return runs;
  }

  const dead = new Set<string>();
  for (let round = 0; round < ROUNDS; round++) {
    // Different latencies and delays land the kills before, during and after gateway calls.
    await sandbox.setGateway('approve', 100 + (round % 3) * 100);
    const runs = startTwoRuns();
    const working = async () => (await holders()).filter((holder) => !dead.has(holder));
    await expect.poll(working, { timeout: 60_000, interval: 20 }).toHaveLength(2);
    await sleep(round * 70);
    const ended = await Promise.all(runs.map((run) => run.stop('SIGKILL')));
    expect(ended.map(({ status }) => status)).toEqual([null, null]);
    for (const holder of await holders()) dead.add(holder);
  }
  const [{ unrecorded }] = await rows(
    sql`select ((select count(*) from sandbox_ledger) - (select count(*) from payments))::int as unrecorded`,
  );
  expect(unrecorded).toBeGreaterThan(0);

  // Too slow a gateway to finish in a minute, so the dead runs' work has to be taken up on the way.
  await sandbox.setGateway('approve', 400);
  const runs = startTwoRuns();
  const abandoned = async () => (await holders()).filter((holder) => dead.has(holder));
  await expect.poll(abandoned, { timeout: 60_000, interval: 500 }).toEqual([]);
  await sandbox.setGateway('approve');
  expect(await Promise.all(runs.map(({ ended }) => ended))).toMatchObject([
    { status: 0 },
    { status: 0 },
  ]);

  expect(
    await rows(sql`select charges, count(*)::int as members
      from (select count(*)::int as charges from sandbox_ledger group by profile_id) each group by charges`),
  ).toEqual([{ charges: 2, members: SUBSCRIPTIONS }]);
  expect(await rows(sql`select distinct next_billing_date::text as next from memberships`)).toEqual(
    [{ next: '2027-05-10' }],
  );
  const audit = await runCommand(['audit', '--json'], settings);
  expect([audit.status, JSON.parse(audit.stdout).findings]).toEqual([0, []]);
});
