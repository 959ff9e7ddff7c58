import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { sql } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import { tidyUp } from '../accounts/tidyUp';
import { finishPaymentsInFlight } from '../billing/engine/applyRule';
import { writeReplies } from '../db/schema/accounts';
import { ok } from '../testing/client';
import { dumpDatabase, tablesHolding } from '../testing/dump';
import { IDENTITY, PASSWORD } from '../testing/member';
import { allRoutes } from '../testing/routes';
import { useSandbox } from '../testing/useSandbox';

const registering = vi.fn(async () => {});
const box = useSandbox({
  listen: true,
  wrapGateway: (standIn) => ({
    registerCard: (...call) => registering().then(() => standIn.registerCard(...call)),
  }),
});

const CARD = { number: '5555555555554444', expMonth: 12, expYear: 2060, cvc: '123' };
const keyed = (key: string = randomUUID()) => ({ 'idempotency-key': key });
const newEmail = () => `${randomUUID()}@example.com`;

async function subscriber() {
  const gym = await box.addGym();
  const member = await box.newMember();
  const { membership } = await member.buy({ planId: gym.monthly.id, homeCenterId: gym.center.id });
  const change = { planId: gym.premium.id, expectedTotalKrw: gym.premium.priceKrw };
  return { gym, member, change, id: membership.id, url: `/memberships/${membership.id}` };
}

async function verified() {
  const member = await box.signUp();
  await member.verify();
  return member;
}

/** The second step of a change, after its first. */
async function withCode(member, path, body?) {
  const { sandboxCode: code } = await ok(member.post(path, body));
  return { member, body: { code } };
}

/** For each write, a request that succeeds. */
const WRITES: Record<string, () => Promise<{ member?: any; id?: string; body?: object }>> = {
  'POST /auth/sign-up': async () => ({ body: { email: newEmail(), password: PASSWORD } }),
  'POST /auth/sign-in': async () => ({
    body: { email: (await box.signUp()).email, password: PASSWORD },
  }),
  'POST /auth/sign-out': async () => ({ member: await box.newMember() }),
  'POST /auth/reset': async () => ({ body: { email: (await box.signUp()).email } }),
  async 'POST /auth/reset/confirm'() {
    const { email } = await box.signUp();
    await ok(box.guest.post('/auth/reset', { email }));
    const [{ code }] = await box.outbox(email);
    return { body: { email, code, password: 'another password' } };
  },
  'POST /verify/sms': async () => ({ member: await box.signUp(), body: IDENTITY }),
  'POST /verify/confirm': async () => withCode(await box.signUp(), '/verify/sms', IDENTITY),
  'POST /verify/email': async () => ({ member: await box.signUp() }),
  'POST /verify/email/confirm': async () => withCode(await box.signUp(), '/verify/email'),
  'POST /me/email': async () => ({
    member: await box.signUp(),
    body: { email: newEmail(), password: PASSWORD },
  }),
  'POST /me/email/confirm': async () =>
    withCode(await box.signUp(), '/me/email', { email: newEmail(), password: PASSWORD }),
  'POST /me/phone': async () => ({
    member: await verified(),
    body: { phone: '01099998888', password: PASSWORD },
  }),
  'POST /me/phone/confirm': async () =>
    withCode(await verified(), '/me/phone', { phone: '01099998888', password: PASSWORD }),
  'PUT /me/language': async () => ({ member: await box.newMember(), body: { language: 'ko' } }),
  'POST /account/delete': subscriber,
  async 'POST /checkin'() {
    const { member, gym } = await subscriber();
    return { member, body: { code: (await box.centerCode(gym.center.id)).code, method: 'code' } };
  },
  'POST /cards': async () => ({ member: await box.newMember(), body: CARD }),
  async 'POST /cards/{id}/default'() {
    const { member } = await subscriber();
    return { member, id: (await member.addCard(CARD.number)).id };
  },
  async 'DELETE /cards/{id}'() {
    const member = await box.newMember();
    return { member, id: member.cardId };
  },
  async 'POST /memberships'() {
    const { member, gym } = await subscriber();
    return {
      member,
      body: await member.purchaseBody({ planId: gym.pass.id, homeCenterId: gym.center.id }),
    };
  },
  'POST /memberships/{id}/cancel': subscriber,
  async 'POST /memberships/{id}/resume'() {
    const held = await subscriber();
    await ok(held.member.post(`${held.url}/cancel`));
    return held;
  },
  async 'POST /memberships/{id}/card'() {
    const held = await subscriber();
    return { ...held, body: { cardId: (await held.member.addCard(CARD.number)).id } };
  },
  async 'POST /memberships/{id}/pay'() {
    const held = await subscriber();
    await box.setGateway('decline');
    await box.moveClock('2027-04-10');
    await box.setGateway('approve');
    return held;
  },
  async 'POST /memberships/{id}/change'() {
    const held = await subscriber();
    return { ...held, body: held.change };
  },
  async 'DELETE /memberships/{id}/change'() {
    const held = await subscriber();
    await ok(held.member.pay(`${held.url}/change`, held.change));
    return held;
  },
};

test('no write is left out', async () => {
  const writes = (await allRoutes(box)).filter(
    ({ method, path, guard }) =>
      method !== 'GET' && guard !== 'sandboxKey' && !/quotes?$/.test(path),
  );
  expect(Object.keys(WRITES).sort()).toEqual(writes.map(({ name }) => name).sort());
});

describe('after its reply is lost, a repeat gets that reply and changes nothing', () => {
  test.each(Object.keys(WRITES))('%s', async (route) => {
    const [method, path] = route.split(' ');
    const { member = box.guest, id, body } = await WRITES[route]();
    const headers = keyed();
    const send = () => member.send(method, path.replace('{id}', id), body, headers);
    const lost = await send();
    expect(lost.status).toBeLessThan(300);
    await finishPaymentsInFlight(box.services);
    const before = await dumpDatabase(box.db);
    const { status, body: repeated } = await send();
    expect([status, repeated]).toEqual([lost.status, lost.body]);
    expect(await dumpDatabase(box.db)).toEqual(before);
  });
});

test('a repeat waits for a copy whose caller has hung up, and the gateway is asked once', async () => {
  const member = await box.newMember();
  const headers = { ...keyed(), authorization: `Bearer ${member.token}` };
  const first = request(`${box.url}/cards`, { method: 'POST', headers }).on('error', () => {});
  let release;
  const reached = new Promise((arrive) =>
    registering
      .mockClear()
      .mockImplementationOnce(() => new Promise((done) => arrive((release = done)))),
  );
  first.end(JSON.stringify(CARD));
  await reached;
  first.destroy();
  const repeat = member.post('/cards', CARD, headers);
  setTimeout(release, 300);
  expect(await repeat).toMatchObject({ status: 201, body: { last4: '4444' } });
  expect(registering).toHaveBeenCalledTimes(1);
});

test('another request under the same key is a new write, and so is a return to the first', async () => {
  const member = await box.newMember();
  const headers = keyed();
  for (const language of ['ko', 'en', 'ko']) {
    await ok(member.send('PUT', '/me/language', { language }, headers));
    expect((await ok(member.get('/me'))).profile.language).toBe(language);
  }
});

test('a reply goes only to the same session with the same request', async () => {
  const [member, other] = [await box.signUp(), await box.newMember()];
  const [headers, { email }] = [keyed(), member];
  await ok(member.post('/cards', CARD, headers));
  expect((await box.guest.post('/cards', CARD, headers)).status).toBe(401);
  expect((await ok(other.post('/cards', CARD, headers))).profileId).toBe(other.profileId);
  await ok(box.guest.post('/auth/sign-in', { email, password: PASSWORD }, headers));
  const guess = await box.guest.post('/auth/sign-in', { email, password: 'a guess' }, headers);
  expect(guess.body.code).toBe('wrong_credentials');
});

test('a refusal is not kept, so its repeat can succeed', async () => {
  const [member, headers] = [await box.newMember(), keyed()];
  await box.setGateway('unavailable');
  expect((await member.post('/cards', CARD, headers)).status).toBe(503);
  await box.setGateway('approve');
  expect((await member.post('/cards', CARD, headers)).status).toBe(201);
});

test('no token, key or address can be read from what is kept, and it goes when its time is over', async () => {
  const [key, body] = [randomUUID(), { email: newEmail(), password: PASSWORD }];
  const signUp = () => box.guest.post('/auth/sign-up', body, keyed(key));
  const { token } = await ok(signUp());
  const decoded = (await box.db.select().from(writeReplies)).map(({ sealed }) => atob(sealed!));
  for (const secret of [token, key, PASSWORD, body.email]) {
    expect(await tablesHolding(box.db, secret)).not.toContain('write_replies');
    expect(decoded.join()).not.toContain(secret);
  }

  await box.db.update(writeReplies).set({ expiresAt: sql`now()` });
  expect((await signUp()).body.code).toBe('email_taken');
  await tidyUp(box.services);
  expect(await box.db.select().from(writeReplies)).toEqual([]);
});

test('a write with no key, or a short one, is made every time', async () => {
  const { email } = await box.signUp();
  const tokens = new Set();
  for (const headers of [{}, {}, keyed('1'), keyed('1')]) {
    tokens.add(
      (await ok(box.guest.post('/auth/sign-in', { email, password: PASSWORD }, headers))).token,
    );
  }
  expect(tokens.size).toBe(4);
});
