import { expect, test } from 'vitest';
import { ok } from '../server/testing/client';
import { useProduct } from './support/product';

const product = useProduct();

async function openConsole() {
  const page = await product.open();
  await page.goto(`${product.sandbox.url}/sandbox/console#${product.sandbox.key}`);
  await page.getByText('in Seoul').waitFor();
  return page;
}

test('the console switches Add Card to the Korean form, and shows that after a reload', async () => {
  const page = await openConsole();
  await expect.poll(() => page.getByRole('radio', { name: /^CVC/ }).isChecked()).toBe(true);
  const korean = page.getByRole('radio', { name: /^Korean form/ });
  await korean.check();
  await expect
    .poll(async () => (await ok(product.sandbox.guest.get('/service'))).cardFields)
    .toEqual(['passwordDigits', 'birthOrBusinessNumber']);
  await page.reload();
  await expect.poll(() => korean.isChecked()).toBe(true);
});

test('a jump made at night lands in billing hours, and renews', async () => {
  const { center, monthly } = await product.sandbox.addGym();
  const member = await product.sandbox.newMember();
  await member.buy({ planId: monthly.id, homeCenterId: center.id });
  await product.sandbox.setClock('2027-03-10T23:30:00+09:00');
  const page = await openConsole();
  await page.getByRole('button', { name: '+1 month' }).click();
  await page.getByText('Sat 10 Apr 2027').waitFor();
  await page.getByText('10:00 in Seoul').waitFor();
  expect(await product.sandbox.ledger(member.profileId)).toHaveLength(2);
});
