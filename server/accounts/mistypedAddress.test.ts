import { expect, test } from 'vitest';
import { ok } from '../testing/client';
import { IDENTITY } from '../testing/member';
import { useSandbox } from '../testing/useSandbox';

let whileRegistering: (() => Promise<unknown>) | undefined;
const box = useSandbox({
  wrapGateway: (standIn) => ({
    async registerCard(...order) {
      await whileRegistering?.();
      return standIn.registerCard(...order);
    },
  }),
});
const password = "the stranger's password";
const askForReset = (email: string) => ok(box.guest.post('/auth/reset', { email }));
const reset = (email: string, code?: string) =>
  box.guest.post('/auth/reset/confirm', { email, code, password });
const latestTo = async (to: string) => (await box.outbox(to))[0];

async function resetByMail(email: string) {
  await askForReset(email);
  await ok(reset(email, (await latestTo(email))!.code));
}

async function cardsAfterSignIn(email: string) {
  const { token } = await ok(box.guest.post('/auth/sign-in', { email, password }));
  return (await ok(box.guest.get('/cards', { authorization: `Bearer ${token}` }))).items;
}

test("the owner of a verified member's mistyped address does not get in, and learns no name or number", async () => {
  const { center, monthly } = await box.addGym();
  const member = await box.signUp();
  const { email } = member;
  await member.verify();
  await member.addCard();
  await member.buy({ planId: monthly.id, homeCenterId: center.id });
  await box.moveClock('2027-04-10');
  const { sandboxCode } = await ok(member.post('/verify/email'));

  expect(await askForReset(email)).toEqual({});
  expect((await reset(email, sandboxCode)).body.code).toBe('wrong_code');
  const mailbox = await box.outbox(email);
  expect(mailbox.map(({ kind }) => kind)).toContain('renewed');
  expect(mailbox.filter(({ code }) => code).map(({ kind }) => kind)).toEqual([
    'email_confirmation',
  ]);
  expect(JSON.stringify(mailbox)).not.toMatch(/김하늘|2345-?6789/);
  expect((await member.get('/me')).status).toBe(200);

  const text = await latestTo(IDENTITY.phone);
  expect(text).toMatchObject({ channel: 'sms', kind: 'password_reset' });
  await ok(reset(email, text!.code));
  expect(await cardsAfterSignIn(email)).toHaveLength(1);
});

test('a reset code that was mailed before verification is no good after it', async () => {
  const member = await box.signUp();
  await askForReset(member.email);
  const { code } = (await latestTo(member.email))!;
  await member.verify();
  expect((await reset(member.email, code)).body.code).toBe('wrong_code');
  expect((await box.guest.post('/auth/sign-in', member)).status).toBe(200);
});

test("an unverified member's reset removes their cards, and a wrong code does not", async () => {
  const member = await box.signUp();
  await member.addCard();
  await member.addCard('5555555555554444');
  expect((await reset(member.email, '000000')).body.code).toBe('wrong_code');
  expect((await ok(member.get('/cards'))).items).toHaveLength(2);
  await resetByMail(member.email);
  expect(await cardsAfterSignIn(member.email)).toEqual([]);
});

test('a card that is still being registered during such a reset is not saved', async () => {
  const member = await box.signUp();
  whileRegistering = () => resetByMail(member.email);
  await member.addCard().catch(() => undefined);
  whileRegistering = undefined;
  expect(await cardsAfterSignIn(member.email)).toEqual([]);
});

test('a reset discards the details that were waiting to be verified', async () => {
  const member = await box.signUp();
  const { email } = member;
  const { sandboxCode: code } = await ok(member.post('/verify/sms', IDENTITY));
  await resetByMail(email);
  const { token } = await ok(box.guest.post('/auth/sign-in', { email, password }));
  const answer = await box.guest.post(
    '/verify/confirm',
    { code },
    { authorization: `Bearer ${token}` },
  );
  expect(answer.body.code).toBe('wrong_code');
});

test.each([true, false])(
  'a confirmed address gets the reset code, and the cards stay (verified: %s)',
  async (verified) => {
    const member = await box.signUp();
    if (verified) await member.verify();
    await member.addCard();
    expect((await ok(member.get('/me'))).profile.emailConfirmedAt).toBeNull();
    await ok(member.post('/verify/email'));
    const { code } = (await latestTo(member.email))!;
    const confirmed = await ok(member.post('/verify/email/confirm', { code }));
    expect(confirmed.profile.emailConfirmedAt).toMatch(/^2027-03-10/);
    expect(await ok(member.post('/verify/email/confirm', { code }))).toEqual(confirmed);

    await resetByMail(member.email);
    expect(await cardsAfterSignIn(member.email)).toHaveLength(1);
  },
);

test('a reset by mail does not confirm the address', async () => {
  const { email } = await box.signUp();
  await resetByMail(email);
  const { profile } = await ok(box.guest.post('/auth/sign-in', { email, password }));
  expect(profile.emailConfirmedAt).toBeNull();
});
