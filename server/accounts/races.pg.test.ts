import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { ok } from '../testing/client';
import { IDENTITY, PASSWORD } from '../testing/member';
import { useSandbox } from '../testing/useSandbox';
import { takeAttempt } from '../db/attempts';

const box = useSandbox({ engine: 'postgres' });
const atOnce = <Result>(count: number, work: () => Promise<Result>) =>
  Array.from({ length: count }, work);

test('of 50 simultaneous attempts, just the allowed number pass', async () => {
  const limit = { max: 7, windowSeconds: 600 };
  const outcomes = await Promise.allSettled(
    atOnce(50, () => takeAttempt(box.services, 'key', limit)),
  );
  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(7);
});

test('simultaneous sign-ups with one address make one account', async () => {
  const body = { email: 'twice@example.com', password: PASSWORD };
  const answers = await Promise.all(atOnce(10, () => box.guest.post('/auth/sign-up', body)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(9).fill(409)]);
});

test('a sign-in with the old password that races a reset leaves no session', async () => {
  const { email } = await box.signUp();
  await box.guest.post('/auth/reset', { email });
  const { code } = (await box.outbox(email))[0]!;
  const [reset, ...signIns] = await Promise.all([
    box.guest.post('/auth/reset/confirm', { email, code, password: 'a brand new password' }),
    ...atOnce(9, () => box.guest.post('/auth/sign-in', { email, password: PASSWORD })),
  ]);
  expect(reset.status).toBe(204);
  for (const { body } of signIns) {
    expect((await box.guest.get('/me', { authorization: `Bearer ${body.token}` })).status).toBe(
      401,
    );
  }
});

test("a reset by mail that races a verification never gets a verified member's account", async () => {
  for (let round = 0; round < 10; round++) {
    const member = await box.signUp();
    const { email } = member;
    const { sandboxCode } = await ok(member.post('/verify/sms', IDENTITY));
    await box.guest.post('/auth/reset', { email });
    const { code } = (await box.outbox(email))[0]!;
    const answers = await Promise.all([
      box.guest.post('/auth/reset/confirm', { email, code, password: 'a brand new password' }),
      // The pause sweeps across the time that hashing the new password takes.
      sleep(round * 3).then(() => member.post('/verify/confirm', { code: sandboxCode })),
    ]);
    expect(answers.filter(({ status }) => status < 300)).toHaveLength(1);
  }
});

test('of members who change to one address at once, one gets it', async () => {
  const members = await Promise.all(atOnce(5, () => box.signUp()));
  const body = { email: 'wanted@example.com', password: PASSWORD };
  const sent = await Promise.all(members.map((member) => ok(member.post('/me/email', body))));
  const answers = await Promise.all(
    members.map((member, n) => member.post('/me/email/confirm', { code: sent[n].sandboxCode })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409]);
});
