import { fileURLToPath } from 'node:url';
import ts from 'typescript';
import { expect, test } from 'vitest';
import { ok } from '../testing/client';
import { FirstReleaseAdapter } from '../testing/gateway/firstReleaseAdapter';
import { auditFindings } from '../testing/scenario';
import { useSandbox } from '../testing/useSandbox';

const box = useSandbox();

test("an adapter typed against the first release's types still compiles", () => {
  const file = fileURLToPath(new URL('../testing/gateway/firstReleaseAdapter.ts', import.meta.url));
  const options = { strict: true, noEmit: true, lib: ['lib.es2023.d.ts'], types: [] };
  const faults = ts.getPreEmitDiagnostics(ts.createProgram([file], options));
  expect(faults.map(({ messageText }) => messageText)).toEqual([]);
});

test("an adapter written to the first release's docs takes a member from card to deletion", async () => {
  const adapter = new FirstReleaseAdapter();
  box.services.gateway = adapter;
  const { center, monthly, pass } = await box.addGym();
  const member = await box.signUp();
  await member.verify();
  await member.addCard();
  const { membership } = await member.buy({ planId: monthly.id, homeCenterId: center.id });
  const status = async () => (await ok(member.get(`/memberships/${membership.id}`))).status;

  adapter.answers = 'declined';
  await box.moveClock('2027-04-10');
  expect(await status()).toBe('past_due');
  adapter.answers = 'approved';
  await box.moveClock('2027-04-11');
  expect(await status()).toBe('active');

  const bought = await member.buy({ planId: pass.id, homeCenterId: center.id });
  adapter.losesReplies = true;
  const { refundKrw } = await ok(member.post(`/memberships/${bought.membership.id}/cancel`));
  await box.runBilling();
  expect((await ok(member.get('/payments'))).items[0]).toMatchObject({
    status: 'refunded',
    amountKrw: refundKrw,
  });

  await ok(member.post('/account/delete'));
  await box.runBilling();
  expect([adapter.orders.size, adapter.tokens.size]).toEqual([5, 0]);
  expect(await auditFindings(box)).toEqual([]);
});
