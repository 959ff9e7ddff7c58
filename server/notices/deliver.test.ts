import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { notices } from '../db/schema/notices';
import type { Message } from '../ports';
import { addresses, queueNotices } from '../testing/notices';
import { useSandbox } from '../testing/useSandbox';
import { deliverNotices } from './deliver';
import { MAIL_CONNECTIONS } from './limits';
import { PermanentFailure } from './permanentFailure';
import { claimNotices, firstFreeNotice } from './queue';

let mailIsDown = false;
const box = useSandbox({
  wrapMessenger: (outbox) => ({
    send: (message) => (mailIsDown ? Promise.reject(new Error('down')) : outbox.send(message)),
  }),
});

/** Delivers as live mode does, to a mail server that fails where `faultOf` gives an error. */
async function deliver(faultOf: (to: string) => Error | false = () => false, signal?: AbortSignal) {
  const tried: string[] = [];
  const atOnce = { now: 0, most: 0 };
  async function send({ to }: Message) {
    tried.push(to);
    atOnce.most = Math.max(atOnce.most, ++atOnce.now);
    await new Promise(setImmediate);
    atOnce.now--;
    const fault = faultOf(to);
    if (fault) throw fault;
  }
  const counts = await deliverNotices(
    { ...box.services, sandbox: false, messenger: { send } },
    signal,
  );
  return { ...counts, tried, mostAtOnce: atOnce.most };
}
const endWaits = () => box.db.update(notices).set({ notBefore: sql`now()` });

test('every notice is sent once, oldest first, a few at a time', async () => {
  const all = addresses('member', 600);
  await queueNotices(box.db, all);
  expect(await deliver()).toEqual({
    sent: 600,
    failed: 0,
    tried: all,
    mostAtOnce: MAIL_CONNECTIONS,
  });
  expect(await box.db.$count(notices)).toBe(0);
});

test('an outage ends the delivery after a few tries, and loses nothing', async () => {
  await queueNotices(box.db, addresses('member', 600));
  const { sent, failed } = await deliver(() => new Error('down'));
  expect(sent).toBe(0);
  expect(failed).toBeLessThan(2 * MAIL_CONNECTIONS);
  expect((await deliver()).sent).toBe(600 - failed);
  await endWaits();
  expect((await deliver()).sent).toBe(failed);
});

test('rejected addresses hold up nobody, and are given up', async () => {
  await queueNotices(box.db, [...addresses('bad', 20), ...addresses('good', 5)]);
  const rejectBad = (to: string) => to.startsWith('bad') && new PermanentFailure(`No user ${to}`);
  expect(await deliver(rejectBad)).toMatchObject({ sent: 5, failed: 20 });
  expect((await deliver(rejectBad)).tried).toEqual([]);
  expect(box.logLines.join()).toContain('No user [address]');
  expect(await box.db.$count(notices)).toBe(0);
});

test('an old notice is sent together with the latest, however many came between', async () => {
  await queueNotices(box.db, ['old@example.com']);
  await deliver(() => new Error('down'));
  await queueNotices(box.db, addresses('between', 600));
  await deliver();
  await queueNotices(box.db, ['new@example.com']);
  await endWaits();
  expect((await deliver()).tried).toEqual(['old@example.com', 'new@example.com']);
});

test('a stop leaves the rest free for the next run', async () => {
  await queueNotices(box.db, addresses('member', 100));
  const stop = new AbortController();
  const { sent } = await deliver(() => (stop.abort(), false), stop.signal);
  expect(sent).toBe(MAIL_CONNECTIONS);
  expect((await deliver()).sent).toBe(100 - sent);
});

test("a dead process's claim is taken up when its lease ends", async () => {
  await queueNotices(box.db, addresses('member', 3));
  await claimNotices(box.db, (await firstFreeNotice(box.db, 0))!, 2);
  expect((await deliver()).sent).toBe(1);
  await endWaits();
  expect((await deliver()).sent).toBe(2);
});

async function subscriberInMailOutage() {
  const { center, monthly } = await box.addGym();
  const member = await box.newMember();
  mailIsDown = true;
  const { membership } = await member.buy({ planId: monthly.id, homeCenterId: center.id });
  async function kindsOnceMailIsBack() {
    mailIsDown = false;
    await endWaits();
    return (await box.outbox(member.email)).map(({ kind }) => kind).reverse();
  }
  return { member, path: `/memberships/${membership.id}`, kindsOnceMailIsBack };
}

test('a mail outage holds up no billing, and the e-mails that are still true follow', async () => {
  const { member, kindsOnceMailIsBack } = await subscriberInMailOutage();
  await box.moveClock('2027-04-10');
  expect(await box.ledger(member.profileId)).toHaveLength(2);
  expect(await kindsOnceMailIsBack()).toEqual(['purchased', 'renewed']);
});

test.each([
  ['stays', ['purchased', 'renewal_reminder']],
  ['cancels', ['purchased', 'canceled']],
])('a member whose reminder met an outage, and who %s, gets %j', async (choice, kinds) => {
  const { member, path, kindsOnceMailIsBack } = await subscriberInMailOutage();
  await box.moveClock('2027-04-07');
  if (choice === 'cancels') await member.post(`${path}/cancel`);
  expect(await kindsOnceMailIsBack()).toEqual(kinds);
});

test('a warning of a decline is dropped once that has been paid', async () => {
  const { member, path, kindsOnceMailIsBack } = await subscriberInMailOutage();
  await box.setGateway('decline');
  await box.moveClock('2027-04-10');
  await box.setGateway('approve');
  await member.pay(`${path}/pay`);
  expect(await kindsOnceMailIsBack()).toEqual(['purchased', 'renewed']);
});

test("a member's later e-mail waits for one that was deferred, and nobody else's does", async () => {
  const { member, path, kindsOnceMailIsBack } = await subscriberInMailOutage();
  await box.runBilling();
  mailIsDown = false;
  await member.post(`${path}/cancel`);
  await queueNotices(box.db, ['other@example.com']);
  expect((await deliver()).tried).toEqual(['other@example.com']);
  expect(await kindsOnceMailIsBack()).toEqual(['purchased', 'canceled']);
});
