import type { Browser, BrowserContext, Page } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect, inject } from 'vitest';
import { type Sandbox, type SandboxSetup, startSandbox } from '../../server/testing/sandbox';
import { launchBrowser, openApp, type Phone } from './browser';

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
