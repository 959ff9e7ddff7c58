import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { notices } from '../db/schema/notices';
import type { Message } from '../ports';
import { addresses, queueReminders } from '../testing/notices';
import { useSandbox } from '../testing/useSandbox';
import { deliverNotices } from './deliver';
import { claimNotices, firstFreeNotice } from './queue';
import { PermanentFailure } from './permanentFailure';
import { MAIL_CONNECTIONS } from './limits';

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
  await queueReminders(box.db, all);
  expect(await deliver()).toEqual({
    sent: 600,
    failed: 0,
    tried: all,
    mostAtOnce: MAIL_CONNECTIONS,
  });
  expect(await box.db.$count(notices)).toBe(0);
});

test('an outage ends the delivery after a few tries, and loses nothing', async () => {
  await queueReminders(box.db, addresses('member', 600));
  const { sent, failed } = await deliver(() => new Error('down'));
  expect(sent).toBe(0);
  expect(failed).toBeLessThan(2 * MAIL_CONNECTIONS);
  expect((await deliver()).sent).toBe(600 - failed);
  await endWaits();
  expect((await deliver()).sent).toBe(failed);
});

test('rejected addresses hold up nobody, wait their turn and are given up in the end', async () => {
  await queueReminders(box.db, [...addresses('bad', 20), ...addresses('good', 5)]);
  const rejectBad = (to: string) => to.startsWith('bad') && new PermanentFailure(`No user ${to}`);
  expect(await deliver(rejectBad)).toMatchObject({ sent: 5, failed: 20 });
  expect((await deliver(rejectBad)).tried).toEqual([]);
  expect(box.logLines.join()).toContain('No user [address]');

  await box.db.update(notices).set({ failures: 1000, notBefore: null });
  await deliver(() => new Error('down'));
  expect(await box.db.$count(notices)).toBe(20);
  await endWaits();
  await deliver(rejectBad);
  expect(await box.db.$count(notices)).toBe(0);
});

test('an old notice is sent together with the latest, however many came between', async () => {
  await queueReminders(box.db, ['old@example.com']);
  await deliver(() => new Error('down'));
  await queueReminders(box.db, addresses('between', 600));
  await deliver();
  await queueReminders(box.db, ['new@example.com']);
  await endWaits();
  expect((await deliver()).tried).toEqual(['old@example.com', 'new@example.com']);
});

test('a stop leaves the rest free for the next run', async () => {
  await queueReminders(box.db, addresses('member', 100));
  const stop = new AbortController();
  const { sent } = await deliver(() => (stop.abort(), false), stop.signal);
  expect(sent).toBe(MAIL_CONNECTIONS);
  expect((await deliver()).sent).toBe(100 - sent);
});

test("a dead process's claim is taken up when its lease ends", async () => {
  await queueReminders(box.db, addresses('member', 3));
  await claimNotices(box.db, (await firstFreeNotice(box.db, 0))!, 2);
  expect((await deliver()).sent).toBe(1);
  await endWaits();
  expect((await deliver()).sent).toBe(2);
});

test('a mail outage holds up no billing, and its e-mails follow', async () => {
  const { center, monthly } = await box.addGym();
  const member = await box.newMember();
  mailIsDown = true;
  await member.buy({ planId: monthly.id, homeCenterId: center.id });
  await box.moveClock('2027-04-10');
  expect(await box.ledger(member.profileId)).toHaveLength(2);
  mailIsDown = false;
  await endWaits();
  const kinds = (await box.outbox(member.email)).map(({ kind }) => kind);
  expect(kinds).toEqual(['renewed', 'renewal_reminder', 'purchased']);
});
