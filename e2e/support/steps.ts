import type { Locator, Page } from 'playwright-core';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];
type Scope = Page | Locator;

/** A string must be the whole name. Screens that others cover are left out. */
export const find = (scope: Scope, role: Role, name: Name) =>
  scope.getByRole(role, { name, exact: true });

export const tap = (scope: Scope, name: Name, role: Role = 'button') =>
  find(scope, role, name).click();

/** Waits until the text, or a part of one, is on screen. */
export const see = (scope: Scope, text: Name) =>
  scope.getByText(text).filter({ visible: true }).first().waitFor();

export const onScreen = (page: Page, title: Name) => find(page, 'heading', title).waitFor();

/** From Home without a location, to a center's detail. */
export async function openCenter(page: Page, regionName: string, centerName: string) {
  await page.getByRole('radio', { name: regionName }).click();
  await page
    .getByRole('button', { name: new RegExp(`^${centerName}`) })
    .last()
    .click();
}

export async function agreeAndPay(page: Page) {
  await tap(page, /^I agree/, 'checkbox');
  await tap(page, /^Confirm and pay/);
}
