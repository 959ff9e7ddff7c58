import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { oneTimeCodes } from '../db/schema/accounts';
import { ok } from '../testing/client';
import { useSandbox } from '../testing/useSandbox';
import { LIMITS } from './limits';

const box = useSandbox({
  wrapMessenger: (outbox) => ({
    send: (message) =>
      message.to.startsWith('bounces') ? Promise.reject(new Error('down')) : outbox.send(message),
  }),
});
const password = 'a brand new password';
const confirm = (email: string, code: string) =>
  box.guest.post('/auth/reset/confirm', { email, code, password });
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

async function codeFor(email: string) {
  await ok(box.guest.post('/auth/reset', { email }));
  return (await box.outbox(email))[0]!.code!;
}

test('a reset sets the password, ends every session and works once', async () => {
  const member = await box.signUp();
  const { email } = member;
  const code = await codeFor(email);
  expect((await confirm(email, code)).status).toBe(204);
  expect((await member.get('/me')).status).toBe(401);
  expect((await box.guest.post('/auth/sign-in', { email, password: member.password })).status).toBe(
    403,
  );
  expect((await box.guest.post('/auth/sign-in', { email, password })).status).toBe(200);
  expect((await confirm(email, code)).body.code).toBe('wrong_code');
});

test('known, unknown and unreachable addresses are answered alike, up to the limits', async () => {
  async function answersTo(email: string) {
    const answers = [];
    for (let send = 0; send <= LIMITS.codeSends.max; send++) {
      answers.push(await box.guest.post('/auth/reset', { email }));
    }
    const wrong = otherThan((await box.outbox(email))[0]?.code ?? '');
    for (let guess = 0; guess <= LIMITS.codeGuesses.max; guess++) {
      answers.push(await confirm(email, wrong));
    }
    return answers.map(({ status, body: { retryAfterSeconds, ...body } }) => ({ status, body }));
  }
  const known = await answersTo((await box.signUp()).email);
  expect(known.map(({ status }) => status).join(' ')).toBe(
    '200 200 200 200 200 429 422 422 422 422 422 429',
  );
  expect(await answersTo('unknown@example.com')).toEqual(known);
  expect(await answersTo((await box.signUp('bounces@example.com')).email)).toEqual(known);
  expect(await box.outbox('unknown@example.com')).toEqual([]);
});

test("a wrong code, another member's and an expired one change nothing", async () => {
  const [member, other] = [await box.signUp(), await box.signUp()];
  const { email } = member;
  const code = await codeFor(email);
  expect((await confirm(email, otherThan(code))).body.code).toBe('wrong_code');
  expect((await confirm(other.email, code)).body.code).toBe('wrong_code');
  await box.db.update(oneTimeCodes).set({ expiresAt: sql`now()` });
  expect((await confirm(email, code)).body.code).toBe('wrong_code');
  expect((await member.get('/me')).status).toBe(200);
  expect((await box.guest.post('/auth/sign-in', { email, password: member.password })).status).toBe(
    200,
  );
});

test("a reset lets in a member whom someone else's guesses locked out", async () => {
  const { email } = await box.signUp(undefined, 'ko');
  for (let guess = 0; guess < LIMITS.signIn.max; guess++) {
    await box.guest.post('/auth/sign-in', { email, password: 'a guess' });
  }
  const code = await codeFor(email);
  expect((await box.outbox(email))[0]!.text).toContain(`인증번호는 ${code}입니다`);
  await ok(confirm(email, code));
  expect((await box.guest.post('/auth/sign-in', { email, password })).status).toBe(200);
});
