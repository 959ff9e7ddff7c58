import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { LIMITS } from './accounts/limits';
import { attempts } from './db/schema/accounts';
import { sandboxServices } from './sandbox/services';
import type { Services } from './services';
import { clientOf, ok } from './testing/client';
import { IDENTITY } from './testing/member';
import { useSandbox } from './testing/useSandbox';
import { type AppOptions, buildApp } from './app';
import { createLogger } from './http/logger';

const box = useSandbox();

async function clientWith(changes: Partial<Services>, options?: AppOptions) {
  const app = await buildApp({ ...box.services, log: createLogger('silent'), ...changes }, options);
  onTestFinished(() => app.close());
  return clientOf(app);
}

test.each([
  [undefined, undefined],
  ['', 'application/json'],
  ['', 'application/x-www-form-urlencoded'],
  ['{}', 'text/plain'],
])('a body of %j as %s works where every field is optional', async (body, type) => {
  const { center, monthly } = await box.addGym();
  const member = await box.newMember();
  const { membership } = await member.buy({ planId: monthly.id, homeCenterId: center.id });
  const url = `/memberships/${membership.id}/cancel`;
  const answer = await ok(member.post(url, body, type ? { 'content-type': type } : {}));
  expect(answer.membership.status).toBe('cancel_pending');
});

test("a browser on another origin may use every method and the API's headers", async () => {
  const { statusCode, headers } = await box.app.inject({
    method: 'OPTIONS',
    url: '/cards/1',
    headers: {
      origin: 'http://localhost:8081',
      'access-control-request-method': 'DELETE',
      'access-control-request-headers': 'authorization,idempotency-key',
    },
  });
  expect(statusCode).toBe(204);
  expect(headers['access-control-allow-methods']).toMatch(/PUT.*DELETE/);
  expect(headers['access-control-allow-headers']).toBe('authorization,idempotency-key');
});

test('the web build is served, compressed where it can be, and shadows no route', async () => {
  const webDir = await mkdtemp(join(tmpdir(), 'web-'));
  onTestFinished(() => rm(webDir, { recursive: true }));
  const files = { 'index.html': '<p>App', 'a.js': 'code', 'a.js.gz': gzipSync('code'), me: 'file' };
  for (const [name, data] of Object.entries(files)) await writeFile(join(webDir, name), data);
  const client = await clientWith({}, { webDir });
  const gzip = { 'accept-encoding': 'br, gzip' };

  expect((await client.get('/', gzip)).body).toBe('<p>App');
  expect((await client.get('/a.js')).body).toBe('code');
  expect((await client.get('/a.js', gzip)).headers['content-encoding']).toBe('gzip');
  expect((await client.get('/me')).status).toBe(401);
  expect(await client.get('/missing.js', gzip)).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
});

test('a database that drops its connections, or is down, gives 503', async () => {
  const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const db = drizzle(`postgres://gym@127.0.0.1:${(server.address() as AddressInfo).port}/gym`);
  const client = await clientWith(sandboxServices(db, createLogger('silent')));
  async function expectUnavailable() {
    for (const url of ['/health', '/regions', '/me']) {
      const { status, body } = await client.get(url, { authorization: 'Bearer token' });
      expect([status, body.code], url).toEqual([503, 'service_unavailable']);
    }
  }
  await expectUnavailable();
  await once(server.close(), 'close');
  await expectUnavailable();
});

test('a fault of ours gives 500 and none of its details', async () => {
  const client = await clientWith({ clock: { now: () => Promise.reject(new Error('Details')) } });
  const { status, body } = await client.get('/health');
  expect([status, body]).toEqual([
    500,
    { code: 'internal_error', message: 'Something went wrong on our side' },
  ]);
});

describe('live mode', () => {
  test('sends HSTS and has no sandbox routes; the sandbox never forces https', async () => {
    const live = await clientWith({ sandbox: false }, { sandbox: { key: 'key' } });
    expect((await live.get('/health')).headers['strict-transport-security']).toContain('max-age');
    for (const url of ['/sandbox/outbox', '/sandbox/console']) {
      expect((await live.get(url, { 'x-sandbox-key': 'key' })).status).toBe(404);
    }
    const { headers } = await box.guest.get('/health');
    expect(headers['strict-transport-security']).toBeUndefined();
    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  });

  test('answers a reset without waiting for the mail server', async () => {
    const send = vi.fn(() => new Promise<void>(() => undefined));
    const live = await clientWith({ sandbox: false, messenger: { send } });
    const { email } = await box.signUp();
    expect(await ok(live.post('/auth/reset', { email }))).toEqual({});
    await expect.poll(() => send.mock.calls, { timeout: 10_000 }).toMatchObject([[{ to: email }]]);
  });

  test('gives no SMS code back, and limits the texts to one phone', async () => {
    const live = await clientWith({ sandbox: false });
    const answers = [];
    for (let sent = 0; sent <= LIMITS.codesToOneRecipient.max; sent++) {
      const authorization = `Bearer ${(await box.signUp()).token}`;
      answers.push((await live.post('/verify/sms', IDENTITY, { authorization })).body);
    }
    expect(answers.pop().code).toBe('too_many_attempts');
    expect(answers).toEqual(Array(LIMITS.codesToOneRecipient.max).fill({}));
  });

  test.each([
    { sandbox: false, trustProxy: ['127.0.0.1'], statuses: [429, 403] },
    { sandbox: false, trustProxy: [], statuses: [429, 429] },
    { sandbox: true, trustProxy: ['127.0.0.1'], statuses: [403, 403] },
  ])(
    'limits a network address, believing only known proxies: %j',
    async ({ sandbox, trustProxy, statuses }) => {
      const client = await clientWith({ sandbox }, { trustProxy });
      async function statusFrom(address: string) {
        const body = { email: `${crypto.randomUUID()}@example.com`, password: 'a guess' };
        return (await client.post('/auth/sign-in', body, { 'x-forwarded-for': address })).status;
      }
      await box.db.delete(attempts);
      expect(await statusFrom('192.0.2.1')).toBe(403);
      await box.db.update(attempts).set({ count: sql`${LIMITS.networkAddress.max}` });
      expect([await statusFrom('192.0.2.1'), await statusFrom('192.0.2.2')]).toEqual(statuses);
    },
  );
});
