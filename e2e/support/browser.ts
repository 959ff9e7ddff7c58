import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { type Browser, type BrowserContextOptions, chromium, type Page } from 'playwright-core';
import { ok } from '../../server/testing/client';
import type { Sandbox } from '../../server/testing/sandbox';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const path =
    process.env.CHROMIUM ??
    folders.flatMap((folder) => NAMES.map((name) => join(folder, name))).find(existsSync);
  if (!path) throw new Error('Install Chromium, or set CHROMIUM to its path');
  return path;
}

export function launchBrowser(args: string[] = []): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium(), args });
}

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
