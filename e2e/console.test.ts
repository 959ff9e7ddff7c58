import axe from 'axe-core';
import QRCode from 'qrcode';
import { expect, test } from 'vitest';
import { centers } from '../server/db/schema/catalog';
import { everyDay } from '../server/testing/catalog';
import { ok } from '../server/testing/client';
import type { Phone } from './support/browser';
import { useProduct } from './support/product';

const product = useProduct();

async function openConsole(key = product.sandbox.key, phone?: Phone) {
  const page = await product.open(phone);
  await page.goto(`${product.sandbox.url}/sandbox/console#${key}`);
  return page;
}

test('the console shows a renewal, then a decline, then a recovery', async () => {
  const { center, monthly } = await product.sandbox.addGym();
  const member = await product.sandbox.newMember();
  const { membership } = await member.buy({ planId: monthly.id, homeCenterId: center.id });
  const page = await openConsole();
  const latestOrder = page
    .getByRole('list', { name: 'Gateway ledger' })
    .getByRole('listitem')
    .first();
  const outbox = page.getByRole('list', { name: 'Outbox' });
  await page.getByText('Wed 10 Mar 2027').waitFor();

  await page.getByRole('button', { name: '+1 month' }).click();
  await page.getByText('Sat 10 Apr 2027').waitFor();
  expect(await latestOrder.innerText()).toMatch(/Charge of ₩59,000 approved\s+10 Apr 2027/);

  await page.getByRole('radio', { name: /^Decline/ }).check();
  await page.getByRole('button', { name: '+1 month' }).click();
  await outbox.getByText('Your payment of ₩59,000 failed').click();
  await outbox.getByText('We try again on 11 May 2027 and 13 May 2027').waitFor();
  expect(await latestOrder.innerText()).toMatch(/declined\s+10 May 2027/);

  await page.getByRole('radio', { name: /^Approve/ }).check();
  await page.getByRole('checkbox', { name: /Skip billing/ }).check();
  await page.getByRole('button', { name: '+1 day' }).click();
  await page.getByText('Tue 11 May 2027').waitFor();
  expect((await ok(member.get(`/memberships/${membership.id}`))).status).toBe('past_due');
  await page.getByRole('button', { name: 'Run billing now' }).click();
  await page.getByText('1 charged, 0 declined').waitFor();
  expect((await ok(member.get(`/memberships/${membership.id}`))).status).toBe('active');
});

test('the latency is set, and shown again after a reload', async () => {
  const page = await openConsole();
  const latency = page.getByLabel('Latency in milliseconds');
  await expect.poll(() => latency.inputValue()).toBe('0');
  await latency.fill('250');
  await latency.press('Enter');
  const setting = () => ok(product.sandbox.control.get('/sandbox/gateway'));
  await expect.poll(setting).toEqual({ mode: 'approve', latencyMs: 250, cardForm: 'cvc' });
  await page.reload();
  await expect.poll(() => latency.inputValue()).toBe('250');
});

test("any of 3,141 centers is found, with its name as text and today's QR code", async () => {
  const { sandbox } = product;
  const regionId = (await sandbox.addRegion()).id;
  const facts = {
    regionId,
    tier: 'standard',
    lat: 37,
    lng: 127,
    hours: everyDay('06:00', '23:00'),
  } as const;
  const rows = Array.from({ length: 3140 }, (_, index) => ({
    ...facts,
    name: `헬스 ${index}`,
    address: '수원시',
  }));
  await sandbox.db.insert(centers).values(rows);
  const { id, name } = await sandbox.addCenter(regionId, { name: '<b>튼튼</b> 헬스' });

  const page = await openConsole();
  const search = page.getByRole('searchbox');
  await search.fill('헬스');
  await page.getByText('The first 50 of 3,141 centers').waitFor();
  await search.fill('튼튼');
  await page.getByRole('button', { name }).click();

  const { code, payload } = await sandbox.centerCode(id);
  await page.getByText(code).waitFor();
  const image = page.getByRole('img', { name: `QR code of ${name}` });
  await image.evaluate((element: HTMLImageElement) => element.decode());
  expect(decodeURIComponent((await image.getAttribute('src'))!)).toContain(
    await QRCode.toString(payload, { type: 'svg' }),
  );
});

test('with a wrong key it says so, and asks for the right one', async () => {
  const page = await openConsole('wrong');
  await page.getByText('The key is missing or wrong').waitFor();
  expect(await page.getByRole('button', { name: '+1 day' }).count()).toBe(0);
  await page.getByLabel('Sandbox key').fill(product.sandbox.key);
  await page.getByRole('button', { name: 'Open' }).click();
  await page.getByRole('button', { name: '+1 day' }).waitFor();
});

test.each(['light', 'dark'] as const)(
  'at 320 wide in the %s theme it fits, and axe finds no fault',
  async (theme) => {
    const page = await openConsole(undefined, { theme, size: [320, 568] });
    await page.getByText('in Seoul').waitFor();
    expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(320);
    await page.evaluate(axe.source);
    const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
    expect(violations.map(({ id }) => id)).toEqual([]);
  },
);
