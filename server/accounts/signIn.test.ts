import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { attempts, profiles, sessions } from '../db/schema/accounts';
import { ok } from '../testing/client';
import { PASSWORD } from '../testing/member';
import { useSandbox } from '../testing/useSandbox';
import { LIMITS } from './limits';

const box = useSandbox();
const signIn = (email: string, password = PASSWORD) =>
  box.guest.post('/auth/sign-in', { email, password });

test('a new member is signed in, unverified, and their password is an Argon2id hash', async () => {
  const member = await box.signUp(' Hana@Example.COM ', 'ko');
  expect(await ok(member.get('/me'))).toEqual({
    today: '2027-03-10',
    profile: {
      id: member.profileId,
      email: 'hana@example.com',
      language: 'ko',
      legalName: null,
      birthDate: null,
      phone: null,
      verifiedAt: null,
      emailConfirmedAt: null,
      consentedAt: null,
      deletionRequestedAt: null,
      createdAt: expect.stringMatching(/^2027-03-10T01:0/),
    },
  });
  const [row] = await box.db.select().from(profiles).where(eq(profiles.id, member.profileId));
  expect(row!.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);

  expect((await ok(signIn('HANA@example.com'))).profile.id).toBe(member.profileId);
  const again = await box.guest.post('/auth/sign-up', {
    email: 'hana@EXAMPLE.com',
    password: PASSWORD,
  });
  expect([again.status, again.body.code]).toEqual([409, 'email_taken']);
});

test.each([
  ['a'.repeat(7), 400],
  ['a'.repeat(8), 200],
  [' '.repeat(8), 200],
  ['💪'.repeat(128), 200],
  ['a'.repeat(129), 400],
])("a password's only rule is its length (%#)", async (password, status) => {
  const email = `${crypto.randomUUID()}@example.com`;
  expect((await box.guest.post('/auth/sign-up', { email, password })).status).toBe(status);
});

test('a Korean password works however the keyboard composes it', async () => {
  const password = '아주긴비밀번호입니다';
  await ok(box.guest.post('/auth/sign-up', { email: 'hangul@example.com', password }));
  expect((await signIn('hangul@example.com', password.normalize('NFD'))).status).toBe(200);
});

test('a wrong password and an unknown address get the same answer, which is no 401', async () => {
  const wrong = await signIn((await box.signUp()).email, 'not the password');
  const unknown = await signIn('nobody@example.com');
  expect([wrong.status, wrong.body.code]).toEqual([403, 'wrong_credentials']);
  expect([unknown.status, unknown.body]).toEqual([wrong.status, wrong.body]);
});

test('wrong passwords are limited per account, on real time', async () => {
  const [{ email }, other] = [await box.signUp(), await box.signUp()];
  for (let guess = 0; guess < LIMITS.signIn.max; guess++) {
    expect((await signIn(email, 'not the password')).status).toBe(403);
  }
  await box.moveClock('2027-03-12');
  const { status, body, headers } = await signIn(email.toUpperCase());
  expect([status, body.code]).toEqual([429, 'too_many_attempts']);
  expect(Number(headers['retry-after'])).toBeGreaterThan(LIMITS.signIn.windowSeconds - 120);
  expect(Number(headers['retry-after'])).toBeLessThanOrEqual(LIMITS.signIn.windowSeconds);
  expect((await signIn(other.email)).status).toBe(200);

  await box.db.update(attempts).set({ expiresAt: sql`now()` });
  expect((await signIn(email)).status).toBe(200);
});

test('signing in rightly uses up no attempts', async () => {
  const { email } = await box.signUp();
  for (let time = 0; time <= LIMITS.signIn.max; time++) {
    expect((await signIn(email)).status).toBe(200);
  }
});

test('signing out ends that session and no other', async () => {
  const member = await box.signUp();
  const { token } = await ok(signIn(member.email));
  expect((await member.post('/auth/sign-out')).status).toBe(204);
  expect((await member.get('/me')).status).toBe(401);
  expect((await box.guest.get('/me', { authorization: `Bearer ${token}` })).status).toBe(200);
});

test('a session expires by real time, not by the sandbox clock', async () => {
  const member = await box.signUp();
  await box.setClock('2040-01-01');
  expect((await member.get('/me')).status).toBe(200);
  await box.db.update(sessions).set({ expiresAt: sql`now()` });
  expect((await member.get('/me')).body.code).toBe('session_required');
});

test('the language can be changed', async () => {
  const member = await box.signUp();
  await ok(member.put('/me/language', { language: 'ko' }));
  expect((await ok(member.get('/me'))).profile.language).toBe('ko');
});
