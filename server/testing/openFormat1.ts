import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { seoulDay } from '@gym-finder/core/rules/calendar';
import { buildApp } from '../app';
import { refundByOperator } from '../billing/refundByOperator';
import type { OpenDatabase } from '../db/open';
import { sandboxState } from '../db/schema/sandbox';
import { createLogger } from '../http/logger';
import { sandboxServices } from '../sandbox/services';
import { clientOf, ok } from './client';
import { memberClient, PASSWORD } from './member';
import { auditFindings } from './scenario';

const read = (name: string) => readFileSync(new URL(`format1/${name}`, import.meta.url), 'utf8');

/** Sample members in every state, as the first release stored them, and what it answered. */
export const FORMAT_1_DUMP = read('database.sql');
const { answers, unansweredPurchase } = JSON.parse(read('answers.json'));

export function describeFormat1(open: () => Promise<Omit<OpenDatabase, 'engine'>>) {
  describe('a database that the first release wrote', () => {
    let database, services, app, control;
    const members: Record<string, ReturnType<typeof memberClient>> = {};

    beforeAll(async () => {
      database = await open();
      const clockOffsetMs = Date.parse('2027-04-10T10:30:00+09:00') - Date.now();
      await database.db.update(sandboxState).set({ clockOffsetMs });
      services = sandboxServices(database.db, createLogger('error', process.stderr));
      app = await buildApp(services, { sandbox: { key: 'key' } });
      control = clientOf(app, { 'x-sandbox-key': 'key' });
      for (const email of Object.keys(answers)) {
        const signedIn = await ok(
          clientOf(app).post('/auth/sign-in', { email, password: PASSWORD }),
        );
        members[email.split('@')[0]!] = memberClient(app, signedIn);
      }
    });
    afterAll(() => app.close().then(database.close));

    it.each(Object.keys(answers))('gives %s every record that it gave then', async (email) => {
      for (const [url, answer] of Object.entries<object>(answers[email])) {
        expect(await ok(members[email.split('@')[0]!]!.get(url)), url).toMatchObject(answer);
      }
    });

    it('fills in what the first release did not record', async () => {
      const first = async (name) => (await ok(members[name]!.get('/memberships'))).items[0];
      expect((await first('pastdue')).pastDue).toMatchObject({
        card: { last4: '0002' },
        reason: 'declined',
      });
      expect([(await first('leaving')).endedBy, (await first('ended')).endedBy]).toEqual([
        'member',
        null,
      ]);
      expect((await ok(members.owedrefund!.get('/owed-refunds'))).items).toMatchObject([
        { amountKrw: 82_320, owedSince: expect.stringMatching(/^2027-04-10T01:00/) },
      ]);
    });

    it('answers a repeat of a purchase whose reply was lost', async () => {
      const again = await members.unknownpurchase!.pay(
        '/memberships',
        unansweredPurchase,
        'sample-key',
      );
      expect(again).toMatchObject({ status: 201, body: { payment: { amountKrw: 150_000 } } });
    });

    it('bills on, sends the queued e-mails, and ends with a clean audit', async () => {
      await ok(control.post('/sandbox/billing-run'));
      await ok(control.put('/sandbox/clock', { now: '2027-05-26T12:00:00+09:00' }));
      const since: Record<string, string[]> = {};
      for (const [name, member] of Object.entries(members)) {
        const { items } = await ok(member.get('/payments'));
        const before = answers[`${name}@example.com`]['/payments'].items.length;
        since[name] = items
          .reverse()
          .slice(before)
          .map(
            ({ paidAt, status, amountKrw }) =>
              `${seoulDay(paidAt).slice(5)} ${status} ${amountKrw}`,
          );
      }
      expect(since).toEqual({
        ended: [],
        canceled: [],
        changing: ['04-20 succeeded 99000', '05-20 succeeded 99000'],
        pastdue: ['04-10 failed 59000', '04-12 failed 59000'],
        leaving: [],
        scheduled: ['05-25 succeeded 59000'],
        unknownrenewal: ['04-10 succeeded 59000', '05-10 succeeded 59000'],
        unknownpurchase: ['04-10 succeeded 150000'],
        owedrefund: ['04-10 refunded 82320'],
        refundedbyhand: [],
      });
      const mails = await ok(control.get('/sandbox/outbox?to=owedrefund@example.com'));
      expect(mails.items.map(({ kind }) => kind)).toEqual(
        expect.arrayContaining(['canceled', 'refunded']),
      );
      expect(await auditFindings({ services })).toEqual([]);
    });

    it("does not repeat an operator's refund", async () => {
      const member = members.refundedbyhand!;
      const { items } = await ok(member.get('/payments'));
      const asked = { amountKrw: 20_000, reason: 'Sample goodwill' };
      expect(await refundByOperator(services, items.at(-1).id, asked)).toMatchObject({
        orderId: items[0].orderId,
        state: 'refunded',
      });
      expect((await ok(member.get('/payments'))).items).toEqual(items);
    });
  });
}
