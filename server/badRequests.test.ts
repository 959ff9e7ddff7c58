import { afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import { dumpDatabase } from './testing/dump';
import { allRoutes, type Route, subscriberWithRequests } from './testing/routes';
import { useSandbox } from './testing/useSandbox';
import { BODY_LIMIT_BYTES } from './http/input';

const box = useSandbox();
let routes: Route[];
let member: Awaited<ReturnType<typeof subscriberWithRequests>>;
let before: Record<string, string>;

beforeAll(async () => {
  routes = await allRoutes(box);
  member = await subscriberWithRequests(box);
  expect(routes.length).toBeGreaterThan(40);
});
beforeEach(async () => {
  before = await dumpDatabase(box.db);
});
afterEach(async () => expect(await dumpDatabase(box.db), 'nothing is written').toEqual(before));

function send(route: Route, url: string, body: unknown) {
  return member.send(route.method, url, body, { 'x-sandbox-key': box.key, 'idempotency-key': 'k' });
}

async function expectNamed(field: string, route: Route, url: string, body: unknown) {
  const answer = await send(route, url, body);
  expect.soft(answer, `${route.name} ${url} ${JSON.stringify(body)?.slice(0, 300)}`).toMatchObject({
    status: 400,
    body: { code: 'invalid_request', field, message: expect.stringContaining(field) },
  });
}

const NEVER_VALID = [null, {}, 1.5, -1, 1e21, 'abcd\0efgh', 'abcd\ud800efgh', 'x'.repeat(2000)];

test('each field of each body is named when it is wrong or missing', async () => {
  for (const route of routes) {
    const { url, body } = member.requestFor(route);
    for (const field of route.fields) {
      const wrong = route.required.includes(field) ? [...NEVER_VALID, undefined] : NEVER_VALID;
      for (const value of wrong) await expectNamed(field, route, url, { ...body, [field]: value });
    }
  }
});

test('each query parameter and id is named when it is wrong', async () => {
  for (const route of routes) {
    const { url, body } = member.requestFor(route);
    for (const name of route.query) {
      for (const value of ['%00', 'x'.repeat(300), `1&${name}=2`]) {
        await expectNamed(name, route, `${url}?${name}=${value}`, body);
      }
    }
    if (!route.path.includes('{id}')) continue;
    for (const id of ['12', '%00'])
      await expectNamed('id', route, route.path.replace('{id}', id), body);
  }
});

test('a body that is no JSON object is named, and one that is too large is refused', async () => {
  const nested = '['.repeat(8000) + ']'.repeat(8000);
  for (const route of routes.filter(({ fields }) => fields.length > 0)) {
    const { url } = member.requestFor(route);
    for (const body of ['{"a":', 'a=1', '[]', '7', nested, '{"__proto__":{"a":1}}']) {
      await expectNamed('body', route, url, body);
    }
    const { status, body } = await send(route, url, { padding: 'x'.repeat(BODY_LIMIT_BYTES) });
    expect.soft([status, body.code], route.name).toEqual([413, 'request_too_large']);
  }
});

test('values that only look right are named', async () => {
  const [purchase, list] = ['POST /memberships', 'GET /memberships'].map((wanted) =>
    routes.find(({ name }) => name === wanted),
  );
  const { url, body } = member.requestFor(purchase!);
  await expectNamed('startDate', purchase!, url, { ...body, startDate: '2027-02-30' });
  await expectNamed('addOnIds.0', purchase!, url, { ...body, addOnIds: ['towel'] });
  await expectNamed('limit', list!, `${url}?limit=201`, undefined);
  expect((await member.post(url, body)).body).toMatchObject({ field: 'idempotency-key' });
});

test.each(['0000-01-01', '0001-01-01', '9999-12-31'])(
  'the date %s breaks nothing',
  async (startDate) => {
    for (const route of routes) {
      const { url, body } = member.requestFor(route);
      if (route.query.includes('startDate')) {
        expect
          .soft((await send(route, `${url}?startDate=${startDate}`, body)).status, route.name)
          .toBeLessThan(500);
      } else if (route.required.includes('startDate')) {
        expect
          .soft([400, 422], route.name)
          .toContain((await send(route, url, { ...body, startDate })).status);
      }
    }
  },
);

test('a malformed address and an unknown route get a refusal of the usual shape', async () => {
  expect(await member.get('/memberships/%E0%A4%A')).toMatchObject({
    status: 400,
    body: { code: 'invalid_request' },
  });
  expect(await member.get('/nothing')).toMatchObject({ status: 404, body: { code: 'not_found' } });
});
