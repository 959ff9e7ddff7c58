import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { runCommand, spawnCommand } from '../../cli/testing/command';
import { type ServedGateway, serveAwkwardGateway } from '../../testing/gateway/serveAwkwardGateway';

const CARD = {
  number: '5555 5555 5555 4444',
  expMonth: 12,
  expYear: 2060,
  passwordDigits: '47',
  birthOrBusinessNumber: '123-45-67890',
};

let service: ServedGateway;
let folder: string;
beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), 'check-gateway-'));
  service = await serveAwkwardGateway({
    habits: { cardFields: ['passwordDigits', 'birthOrBusinessNumber'] },
  });
});
afterEach(() => Promise.all([service.close(), rm(folder, { recursive: true })]));

const check = (...flags: string[]) =>
  runCommand(['check-gateway', ...flags], service.settings, { cwd: folder });
async function checkWithCards(text: string) {
  await writeFile(join(folder, 'cards.json'), text);
  return check('--cards', 'cards.json', '--json');
}

test('passes the example adapter with no database and no cards given', async () => {
  const { status, stdout } = await check();
  expect(stdout).toContain('Rules kept: 14. Broken: 0. Not tried: 0.');
  expect(status).toBe(0);
});

test('exits 1 and names the rule when a gateway never declines', async () => {
  service.habits.declines = {};
  const { status, stdout } = await check();
  expect(stdout).toMatch(/BROKEN +decline .*\n.*gave approved, not declined/);
  expect(status).toBe(1);
});

test('takes its cards from a file, as Notepad saves it, and prints none', async () => {
  const { status, stdout, stderr } = await checkWithCards(
    `\ufeff${JSON.stringify({ approved: CARD })}`,
  );
  expect([status, JSON.parse(stdout)]).toMatchObject([0, { broken: 0, skipped: 1 }]);
  expect(service.ledger[0]!.token).toContain('_4444_');
  expect(stdout + stderr).not.toMatch(/5555|67890/);
});

test.each([
  ['{"approved": {"number": 5555 5555', 'must be JSON'],
  [
    JSON.stringify({ approved: { ...CARD, number: '5555 5555' } }),
    'approved.number: must be a valid',
  ],
  [
    JSON.stringify({ approved: { ...CARD, passwordDigits: undefined } }),
    'passwordDigits is required',
  ],
  [JSON.stringify({ approved: CARD, 5555: CARD }), 'may hold only'],
])('refuses the file %s before any call, without quoting it', async (text, cause) => {
  const { status, stderr } = await checkWithCards(text);
  expect([status, service.calls.registerCard]).toEqual([1, 0]);
  expect(stderr).toContain(cause);
  expect(stderr).not.toContain('5555');
});

test('says so when no adapter is named', async () => {
  const { status, stderr } = await runCommand(['check-gateway']);
  expect([status, stderr]).toEqual([1, expect.stringContaining('GATEWAY_ADAPTER is not set')]);
});

test('Ctrl-C during a charge still refunds it and removes the card', async () => {
  service.habits.latencyMs = 400;
  const running = spawnCommand(['check-gateway'], service.settings);
  await expect.poll(() => service.ledger.length, { timeout: 60_000 }).toBeGreaterThan(0);
  expect((await running.stop('SIGINT')).status).toBe(1);
  expect([service.balanceOf(service.ledger[0]!.reference), service.billingKeys.size]).toEqual([
    0, 0,
  ]);
});
