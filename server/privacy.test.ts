import { beforeAll, expect, test } from 'vitest';
import { ok } from './testing/client';
import { dumpDatabase } from './testing/dump';
import { IDENTITY } from './testing/member';
import { allRoutes, type Route, subscriberWithRequests } from './testing/routes';
import { useSandbox } from './testing/useSandbox';

const box = useSandbox();
let routes: Route[];
beforeAll(async () => {
  routes = await allRoutes(box);
});
const withKey = () => ({ 'idempotency-key': crypto.randomUUID() });

test('only the catalogue, the seller, the health check and the ways to sign in are open to all', async () => {
  const open = routes.filter(({ guard }) => !guard).map(({ path }) => path);
  expect(open.filter((path) => !path.startsWith('/sample-photos')).sort()).toEqual([
    '/add-ons',
    '/auth/reset',
    '/auth/reset/confirm',
    '/auth/sign-in',
    '/auth/sign-up',
    '/centers',
    '/centers/{id}',
    '/health',
    '/plans',
    '/regions',
    '/service',
  ]);

  const { requestFor, token } = await subscriberWithRequests(box);
  const refusals = { session: [401, 'session_required'], sandboxKey: [403, 'wrong_key'] };
  const wrong = {
    session: [
      {},
      { authorization: 'Bearer wrong' },
      { authorization: token },
      { 'x-sandbox-key': box.key },
    ],
    sandboxKey: [{}, { 'x-sandbox-key': 'wrong' }, { authorization: `Bearer ${token}` }],
  };
  for (const route of routes) {
    const { url, body } = requestFor(route);
    for (const headers of route.guard ? wrong[route.guard] : []) {
      const answer = await box.guest.send(route.method, url, body, headers);
      expect.soft([answer.status, answer.body.code], route.name).toEqual(refusals[route.guard!]);
    }
  }
});

test("no member reads or changes another's records", async () => {
  const [owner, stranger] = [await subscriberWithRequests(box), await subscriberWithRequests(box)];
  await ok(
    owner.post('/checkin', { ...(await box.centerCode(owner.gym.center.id)), method: 'code' }),
  );
  const before = await dumpDatabase(box.db);

  const memberRoutes = routes.filter(({ guard }) => guard === 'session');
  const aboutOneRecord = memberRoutes.filter(({ path }) => path.includes('{id}'));
  expect(aboutOneRecord.length).toBeGreaterThan(10);
  for (const route of aboutOneRecord) {
    const { url } = owner.requestFor(route);
    const answer = await stranger.send(
      route.method,
      url,
      stranger.requestFor(route).body,
      withKey(),
    );
    expect.soft([answer.status, answer.body.code], route.name).toEqual([404, 'not_found']);
  }
  expect((await stranger.get(`/checkins?membershipId=${owner.membership.id}`)).status).toBe(404);

  for (const { path } of memberRoutes.filter(
    ({ method, path }) => method === 'GET' && !path.includes('{'),
  )) {
    const shown = JSON.stringify(await ok(stranger.get(path)));
    for (const id of [owner.profileId, owner.cardId, owner.membership.id, owner.payment.id]) {
      expect.soft(shown, path).not.toContain(id);
    }
  }
  expect(await dumpDatabase(box.db)).toEqual(before);
});

test("no member pays with another's card, in any state that takes one", async () => {
  const [{ cardId }, member] = [await box.newMember(), await subscriberWithRequests(box)];
  const { center, pass, premium } = member.gym;
  const url = `/memberships/${member.membership.id}`;
  const expectNotFound = async (path: string, body = {}) =>
    expect.soft((await member.pay(path, { ...body, cardId })).status, path).toBe(404);
  const change = { planId: premium.id, expectedTotalKrw: 99_000 };

  await expectNotFound(
    '/memberships',
    await member.purchaseBody({ planId: pass.id, homeCenterId: center.id }),
  );
  await expectNotFound(`${url}/card`);
  await expectNotFound(`${url}/change`, change);
  const { membership } = await member.buy({ planId: pass.id, homeCenterId: center.id });
  await expectNotFound(`/memberships/${membership.id}/change`, change);
  await ok(member.post(`${url}/cancel`));
  await expectNotFound(`${url}/resume`);
  await ok(member.post(`${url}/resume`));
  await box.setGateway('decline');
  await box.moveClock('2027-04-10');
  await expectNotFound(`${url}/pay`);
});

test("one member's Idempotency-Key gives another nothing of theirs", async () => {
  const { center, pass } = await box.addGym();
  for (const member of await box.newMembers(2)) {
    const { body } = await member.tryToBuy({ planId: pass.id, homeCenterId: center.id }, 'same');
    expect(body.membership.profileId).toBe(member.profileId);
  }
});

test('no card number, password or token is in a table or the log, and no secret in an answer', async () => {
  const { center, monthly } = await box.addGym();
  const member = await box.signUp();
  const { email, password } = member;
  await member.verify();
  await member.addCard('5555 5555 5555 4444');
  await member.post('/cards', {
    number: '4111111111111111',
    expMonth: 1,
    expYear: 2020,
    cvc: '123',
  });
  await member.post('/cards', '{"number":"4012888888881881",');
  await box.guest.post('/auth/sign-in', { email, password: 'a mistyped password' });
  const { token } = await ok(box.guest.post('/auth/sign-in', { email, password }));
  const { membership } = await member.buy({ planId: monthly.id, homeCenterId: center.id });
  await box.moveClock('2027-04-10');

  const stored = Object.values(await dumpDatabase(box.db)).join('\n');
  const logged = box.logLines.join('');
  const numbers = ['5555555555554444', '5555 5555', '4111111111111111', '4012888888881881'];
  expect(stored).toContain(member.profileId);
  for (const secret of [...numbers, password, 'a mistyped password', token, member.token]) {
    expect(stored + logged).not.toContain(secret);
  }
  for (const personal of [email, IDENTITY.legalName]) expect(logged).not.toContain(personal);

  const paths = [
    '/me',
    '/cards',
    '/payments',
    `/memberships/${membership.id}`,
    `/centers?regionId=${center.regionId}`,
  ];
  for (const path of paths) {
    const shown = JSON.stringify(await ok(member.get(path)));
    expect(shown).not.toMatch(/qrSecret|gatewayToken|passwordHash|sandbox_4444_|argon2/);
  }
});
