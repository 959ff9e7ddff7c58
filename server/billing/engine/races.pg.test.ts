import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { beforeAll, describe, expect, it } from 'vitest';
import { sumOf } from '@gym-finder/core/rules/billing/price';
import { type RunningServer, startServer } from '../../cli/testing/command';
import { ok } from '../../testing/client';
import { OTHER_CARD, useScenario } from '../../testing/scenario';
import { refundByOperator } from '../refundByOperator';

const scene = useScenario({ engine: 'postgres' });
const serve = () =>
  startServer(['--sandbox', '--no-billing'], { DATABASE_URL: scene.sandbox.databaseUrl });
let servers: RunningServer[];

beforeAll(async () => {
  // A database with a region gets no sample data.
  await scene.sandbox.addRegion();
  servers = await Promise.all([serve(), serve()]);
  return () => Promise.all(servers.map((server) => server.stop()));
});

async function send(server: RunningServer, method, path, body?, key: string = randomUUID()) {
  const response = await fetch(server.url + path, {
    method,
    body: JSON.stringify(body ?? {}),
    headers: {
      'content-type': 'application/json',
      authorization: `Bearer ${scene.member.token}`,
      'idempotency-key': key,
      'x-sandbox-key': server.sandboxKey,
    },
  });
  return { status: response.status, body: await response.json().catch(() => null) };
}

/** Fifty at once, spread over two servers. */
const fifty = (request: (server: RunningServer, index: number) => Promise<any>) =>
  Promise.all(Array.from({ length: 50 }, (_, index) => request(servers[index % 2], index)));
const statusesOf = (answers) => answers.map(({ status }) => status).sort();

describe.each([0, 150])('with a gateway that takes %i ms, 50 simultaneous', (latencyMs) => {
  it('Confirms with one key make one charge and one membership', async () => {
    await scene.sandbox.setGateway('approve', latencyMs);
    const body = await scene.member.purchaseBody(scene.pass());
    const answers = await fifty((server) => send(server, 'POST', '/memberships', body, 'one'));
    expect(statusesOf(answers).filter((status) => status !== 201 && status !== 202)).toEqual([]);
    expect(await scene.ledger()).toHaveLength(1);
    expect(await scene.memberships()).toHaveLength(1);
  });

  it('Confirms with a key each make one charge and one membership', async () => {
    await scene.sandbox.setGateway('approve', latencyMs);
    const body = await scene.member.purchaseBody(scene.pass());
    const answers = await fifty((server) => send(server, 'POST', '/memberships', body));
    expect(statusesOf(answers)).toEqual([201, ...Array(49).fill(409)]);
    expect(await scene.ledger()).toHaveLength(1);
    expect(await scene.memberships()).toHaveLength(1);
  });

  it('subscriptions to one plan, on different days, make one', async () => {
    await scene.sandbox.setGateway('approve', latencyMs);
    const body = await scene.member.purchaseBody(scene.sub());
    await fifty((server, index) =>
      send(server, 'POST', '/memberships', { ...body, startDate: `2027-03-${10 + (index % 20)}` }),
    );
    expect(await scene.ledger()).toHaveLength(1);
  });

  it('cancels refund once, and all give the same answer', async () => {
    const path = await scene.buy(scene.pass({ startDate: '2027-03-20' }));
    await scene.sandbox.setGateway('approve', latencyMs);
    const answers = await fifty((server) => send(server, 'POST', `${path}/cancel`));
    expect(answers.map(({ body }) => body.refundKrw)).toEqual(Array(50).fill(165_000));
    expect(await scene.history()).toEqual(['03-10 succeeded 165000', '03-10 refunded 165000']);
  });

  it('Pay nows and billing runs pay a past-due cycle once', async () => {
    const path = await scene.pastDue();
    await scene.switchCard(path, OTHER_CARD);
    await scene.sandbox.setClock('2027-04-11');
    await scene.sandbox.setGateway('approve', latencyMs);
    await fifty((server, index) =>
      send(server, 'POST', index % 5 ? `${path}/pay` : '/sandbox/billing-run'),
    );
    expect((await scene.history()).slice(2)).toEqual(['04-11 succeeded 59000']);
  });
});

it('sells different passes to one member at the same moment, each once', async () => {
  await scene.sandbox.setGateway('approve', 20);
  const body = await scene.member.purchaseBody(scene.pass());
  const answers = await fifty((server, index) =>
    send(server, 'POST', '/memberships', { ...body, startDate: `2027-03-${10 + (index % 10)}` }),
  );
  expect(statusesOf(answers)).toEqual([...Array(10).fill(201), ...Array(40).fill(409)]);
  expect(await scene.ledger()).toHaveLength(10);
});

it("keeps an operator's refunds and a cancel within the charge", async () => {
  const { membership, payment } = await scene.member.buy(scene.pass({ startDate: '2027-03-20' }));
  const byHand = () =>
    refundByOperator(scene.sandbox.services, payment.id, { amountKrw: 20_000, reason: 'Goodwill' });
  await Promise.allSettled([
    ...Array.from({ length: 10 }, byHand),
    send(servers[0], 'POST', `/memberships/${membership.id}/cancel`),
  ]);
  expect(sumOf((await scene.ledger()).slice(1))).toBe(165_000);
});

it('never leaves a subscription on a card that was removed as it was bought', async () => {
  for (let round = 0; round < 20; round++) {
    scene.member = await scene.sandbox.newMember();
    const body = await scene.member.purchaseBody(scene.sub());
    const answers = await Promise.all([
      send(servers[0], 'POST', '/memberships', body),
      sleep(round % 4).then(() => send(servers[1], 'DELETE', `/cards/${body.cardId}`)),
    ]);
    expect([
      [201, 409],
      [403, 204],
    ]).toContainEqual(answers.map(({ status }) => status));
  }
});

it('leaves a member who cancels during the renewal either a cycle or their money', async () => {
  const members = await scene.sandbox.newMembers(200);
  const bought = await Promise.all(members.map((member) => member.buy(scene.sub())));
  await scene.sandbox.setClock('2027-04-10');
  await scene.sandbox.setGateway('approve', 100);
  await Promise.all([
    ...servers.map((server) => send(server, 'POST', '/sandbox/billing-run')),
    ...members.map((member, index) =>
      sleep(index * 4).then(() =>
        ok(member.post(`/memberships/${bought[index].membership.id}/cancel`)),
      ),
    ),
  ]);
  await scene.sandbox.runBilling();
  for (const member of members) {
    const [{ status }] = (await ok(member.get('/memberships'))).items;
    const ledger = await scene.sandbox.ledger(member.profileId);
    const net = ledger.reduce(
      (sum, { kind, amountKrw }) => sum + (kind === 'charge' ? amountKrw : -amountKrw),
      0,
    );
    expect([
      ['canceled', 59_000],
      ['cancel_pending', 118_000],
    ]).toContainEqual([status, net]);
  }
});

describe("after kill -9 between the gateway's approval and our record of it", () => {
  async function killMidPurchase() {
    const doomed = await serve();
    await scene.sandbox.setGateway('approve', 30_000);
    const body = await scene.member.purchaseBody(scene.sub());
    const lost = send(doomed, 'POST', '/memberships', body, 'kept').catch(() => 'no answer');
    await expect.poll(scene.ledger, { timeout: 10_000 }).toHaveLength(1);
    await doomed.stop('SIGKILL');
    expect(await lost).toBe('no answer');
    expect(await scene.memberships()).toEqual([]);
    return body;
  }

  it('a repeated request gives the membership, with one charge', async () => {
    const body = await killMidPurchase();
    const repeat = async () =>
      (await send(servers[0], 'POST', '/memberships', body, 'kept')).status;
    await expect.poll(repeat, { timeout: 60_000, interval: 500 }).toBe(201);
    expect(await scene.ledger()).toHaveLength(1);
    expect(await scene.memberships()).toHaveLength(1);
  });

  it('one billing run gives it, if the member never comes back', async () => {
    await killMidPurchase();
    await scene.sandbox.runBilling();
    expect(await scene.ledger()).toHaveLength(1);
    expect(await scene.memberships()).toMatchObject([{ status: 'active' }]);
  });
});
