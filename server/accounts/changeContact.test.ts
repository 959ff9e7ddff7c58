import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { type Client, ok } from '../testing/client';
import { IDENTITY, PASSWORD } from '../testing/member';
import { useSandbox } from '../testing/useSandbox';
import { LIMITS } from './limits';

const box = useSandbox();
const newAddress = () => `${randomUUID()}@example.com`;
const ask = (member: Client, what: string, to: string, password = PASSWORD) =>
  member.post(`/me/${what}`, { [what]: to, password });
const confirm = (member: Client, what: string, code: string) =>
  member.post(`/me/${what}/confirm`, { code });
const change = async (member: Client, what: string, to: string) =>
  ok(confirm(member, what, (await ok(ask(member, what, to))).sandboxCode));
const reset = (email: string, code?: string) =>
  box.guest.post('/auth/reset/confirm', { email, code, password: 'a brand new password' });

async function verifiedMember() {
  const member = await box.signUp();
  await member.verify();
  return member;
}

async function resetCodeAt(to: string, email: string) {
  await ok(box.guest.post('/auth/reset', { email }));
  return (await box.outbox(to))[0]!.code;
}

test('an address changes once the code sent to it is entered, and is then confirmed', async () => {
  const [member, email] = [await box.signUp(), newAddress()];
  const { sandboxCode } = await ok(ask(member, 'email', ` ${email.toUpperCase()}`));
  expect(await box.outbox(email)).toMatchObject([{ kind: 'email_change', code: sandboxCode }]);
  expect((await ok(member.get('/me'))).profile.email).toBe(member.email);

  const { profile } = await ok(confirm(member, 'email', sandboxCode));
  expect(profile).toMatchObject({ email, emailConfirmedAt: expect.any(String) });
  expect((await box.guest.post('/auth/sign-in', { ...member, email })).status).toBe(200);
  expect((await box.guest.post('/auth/sign-in', member)).status).toBe(403);
});

test('e-mails that were still queued follow the change', async () => {
  const { center, pass } = await box.addGym();
  const [member, email] = [await verifiedMember(), newAddress()];
  await member.addCard();
  await member.buy({ planId: pass.id, homeCenterId: center.id });
  await change(member, 'email', email);
  expect((await box.outbox(email)).map(({ kind }) => kind)).toEqual(['purchased', 'email_change']);
  expect(await box.outbox(member.email)).toEqual([]);
});

test('a reset code that went to the old address is no good for either address', async () => {
  const [member, email] = [await box.signUp(), newAddress()];
  const code = await resetCodeAt(member.email, member.email);
  await change(member, 'email', email);
  for (const named of [member.email, email]) {
    expect((await reset(named, code)).body.code).toBe('wrong_code');
  }
});

test("only the latest request's code counts, and for its own purpose alone", async () => {
  const [member, email] = [await verifiedMember(), newAddress()];
  const first = await ok(ask(member, 'email', newAddress()));
  const second = await ok(ask(member, 'email', email));
  expect((await confirm(member, 'email', first.sandboxCode)).body.code).toBe('wrong_code');
  expect((await confirm(member, 'phone', second.sandboxCode)).body.code).toBe('wrong_code');
  expect((await ok(confirm(member, 'email', second.sandboxCode))).profile.email).toBe(email);
});

test("another account's address is refused, also when it was taken after the code was sent", async () => {
  const [member, email] = [await box.signUp(), newAddress()];
  const { sandboxCode } = await ok(ask(member, 'email', email));
  await box.signUp(email);
  expect((await confirm(member, 'email', sandboxCode)).body.code).toBe('email_taken');
  expect((await ask(member, 'email', email)).body.code).toBe('email_taken');
});

test('a phone changes by a code sent to it, and the old one can no longer reset', async () => {
  const member = await verifiedMember();
  const stale = await resetCodeAt(IDENTITY.phone, member.email);
  const { profile } = await change(member, 'phone', '+82 10-9999-0001');
  expect(profile).toMatchObject({ phone: '01099990001', legalName: IDENTITY.legalName });
  expect(await box.outbox('01099990001')).toMatchObject([{ kind: 'phone_change' }]);
  expect((await reset(member.email, stale)).body.code).toBe('wrong_code');
  await ok(reset(member.email, await resetCodeAt('01099990001', member.email)));
});

test('an unverified member has no phone to change', async () => {
  const answer = await ask(await box.signUp(), 'phone', '01099990002');
  expect(answer.body.code).toBe('verification_required');
});

test.each([
  ['email', newAddress()],
  ['phone', '01099990003'],
])('a wrong password sends no code to the new %s, and guesses are limited', async (what, to) => {
  const member = await verifiedMember();
  for (let guess = 0; guess < LIMITS.signIn.max; guess++) {
    const { status, body } = await ask(member, what, to, 'a guess');
    expect([status, body.code]).toEqual([403, 'wrong_password']);
  }
  expect((await ask(member, what, to)).status).toBe(429);
  expect(await box.outbox(to)).toEqual([]);
});
