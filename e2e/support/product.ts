import type { Browser, BrowserContext, BrowserContextOptions, Page } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect, inject } from 'vitest';
import { ok } from '../../server/testing/client';
import { type Sandbox, type SandboxSetup, startSandbox } from '../../server/testing/sandbox';
import { launchBrowser } from './browser';

export interface Phone extends BrowserContextOptions {
  /** Already signed in as this member. */
  member?: { token: string };
  size?: [width: number, height: number];
  theme?: 'light' | 'dark';
  language?: 'en' | 'ko';
}

/** Opens the app as a phone would show it. Permissions that are not listed are denied. */
export async function openApp(
  browser: Browser,
  sandbox: Sandbox,
  phone: Phone = {},
): Promise<Page> {
  const {
    member,
    size: [width, height] = [390, 844],
    theme = 'light',
    language = 'en',
    ...rest
  } = phone;
  const context = await browser.newContext({
    viewport: { width, height },
    colorScheme: theme,
    locale: language === 'ko' ? 'ko-KR' : 'en-GB',
    // Far from Seoul, so that a date taken from the phone shows up as wrong.
    timezoneId: 'America/Los_Angeles',
    ...rest,
  });
  context.setDefaultTimeout(20_000);
  await context.grantPermissions(rest.permissions ?? []);
  const page = await context.newPage();
  if (member) {
    const { token } = member;
    const { profile } = await ok(sandbox.guest.get('/me', { authorization: `Bearer ${token}` }));
    // Only once, so that a reload after signing out stays signed out.
    await page.addInitScript((session) => {
      if (!sessionStorage.seeded) Object.assign(sessionStorage, { seeded: 'yes', session });
    }, JSON.stringify({ token, profile }));
  }
  await page.goto(sandbox.url);
  return page;
}

interface Product {
  sandbox: Sandbox;
  open(phone?: Phone): Promise<Page>;
}

/**
 * The real server with the web build, and a browser, for one test file. Pages close after each
 * test, which fails if the app threw an error that nothing caught.
 */
export function useProduct({
  browserArgs,
  ...setup
}: SandboxSetup & { browserArgs?: string[] } = {}): Product {
  let browser: Browser;
  const contexts: BrowserContext[] = [];
  const uncaught: string[] = [];
  const product = {
    async open(phone) {
      const page = await openApp(browser, product.sandbox, phone);
      contexts.push(page.context());
      uncaught.push(...(await page.pageErrors()).map(String));
      page.on('pageerror', (error) => uncaught.push(String(error)));
      return page;
    },
  } as Product;

  beforeAll(async () => {
    [browser, product.sandbox] = await Promise.all([
      launchBrowser(browserArgs),
      startSandbox({ ...setup, webDir: inject('webDir') }),
    ]);
  });
  afterEach(async () => {
    await Promise.all(contexts.splice(0).map((context) => context.close()));
    expect(uncaught.splice(0)).toEqual([]);
  });
  afterAll(async () => {
    await browser?.close();
    await product.sandbox?.close();
  });
  return product;
}
