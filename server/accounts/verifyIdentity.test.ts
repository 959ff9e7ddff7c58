import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { oneTimeCodes } from '../db/schema/accounts';
import { type Client, ok } from '../testing/client';
import { IDENTITY } from '../testing/member';
import { useSandbox } from '../testing/useSandbox';
import { LIMITS } from './limits';

const UNREACHABLE = '01099999999';
const box = useSandbox({
  wrapMessenger: (outbox) => ({
    send: (message) =>
      message.to === UNREACHABLE ? Promise.reject(new Error('down')) : outbox.send(message),
  }),
});
const send = (member: Client, facts = {}) => member.post('/verify/sms', { ...IDENTITY, ...facts });
const confirm = (member: Client, code: string) => member.post('/verify/confirm', { code });

test('the code from the text verifies the identity that it was sent for', async () => {
  const member = await box.signUp();
  await ok(send(member, { legalName: 'A Typo' }));
  const typed = { phone: '+82 10-5555-0101', birthDate: '19940517' };
  const { sandboxCode } = await ok(send(member, typed));
  expect(await box.outbox('010 5555 0101')).toMatchObject([
    {
      channel: 'sms',
      to: '01055550101',
      code: sandboxCode,
      text: expect.stringContaining(sandboxCode),
    },
  ]);
  expect((await ok(member.get('/me'))).profile).toMatchObject({ verifiedAt: null, phone: null });

  expect((await ok(confirm(member, sandboxCode))).profile).toMatchObject({
    legalName: '김하늘',
    birthDate: '1994-05-17',
    phone: '01055550101',
    verifiedAt: expect.stringMatching(/^2027-03-10/),
  });
  expect((await confirm(member, sandboxCode)).body.code).toBe('already_verified');
  expect((await send(member)).body.code).toBe('already_verified');
});

test.each([
  ['2013-03-10', undefined],
  ['2013-03-11', 'under_age'],
  ['2027-03-11', 'invalid_request'],
])('on 10 March 2027, born on %s is refused with %s', async (birthDate, code) => {
  expect((await send(await box.signUp(), { birthDate })).body.code).toBe(code);
});

test('consent is recorded with the time at which it was given, if the request says so', async () => {
  const [asked, unasked] = [await box.signUp(), await box.signUp()];
  const codes = [await ok(send(asked, { consent: true })), await ok(send(unasked))];
  await box.setClock('2027-03-10T10:05:00+09:00');
  const { profile } = await ok(confirm(asked, codes[0].sandboxCode));
  expect(profile.consentedAt).toMatch(/^2027-03-10T01:00/);
  expect((await ok(confirm(unasked, codes[1].sandboxCode))).profile.consentedAt).toBeNull();
  expect((await send(await box.signUp(), { consent: false })).body.field).toBe('consent');
});

test('a code expires by real time', async () => {
  const member = await box.signUp();
  const { sandboxCode } = await ok(send(member));
  await box.db.update(oneTimeCodes).set({ expiresAt: sql`now()` });
  expect((await confirm(member, sandboxCode)).body.code).toBe('wrong_code');
});

test('after too many guesses the right code is refused too, until a new one is sent', async () => {
  const member = await box.signUp();
  const { sandboxCode } = await ok(send(member));
  for (let guess = 1; guess <= LIMITS.codeGuesses.max; guess++) {
    const wrong = String((Number(sandboxCode) + guess) % 1e6).padStart(6, '0');
    expect((await confirm(member, wrong)).body.code).toBe('wrong_code');
  }
  expect((await confirm(member, sandboxCode)).status).toBe(429);
  expect((await confirm(member, (await ok(send(member))).sandboxCode)).status).toBe(200);
});

test('sends are limited per member', async () => {
  const member = await box.signUp();
  for (let sent = 0; sent < LIMITS.codeSends.max; sent++) await ok(send(member));
  expect((await send(member, { phone: '010-7777-0000' })).status).toBe(429);
  expect(await box.outbox('010-7777-0000')).toEqual([]);
  expect((await send(await box.signUp())).status).toBe(200);
});

test('a text that could not be sent is not called sent', async () => {
  const { status, body } = await send(await box.signUp(), { phone: UNREACHABLE });
  expect([status, body.code]).toEqual([503, 'service_unavailable']);
});
