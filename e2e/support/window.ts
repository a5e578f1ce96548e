import { join } from 'node:path';
import type { Client } from '@latchway/api/test/harness';
import axe from 'axe-core';
import type { BrowserContextOptions, Locator, Page } from 'playwright-core';
import { expect, onTestFinished } from 'vitest';
import { browserWith } from './chromium.ts';

const SIZES = { phone: { width: 390, height: 844 }, desk: { width: 1280, height: 800 } };
const WAIT_MS = 45_000;
const SCREENSHOTS = join(import.meta.dirname, '../screenshots');

/** Playwright's own options pass through: `locale`, `timezoneId`, `geolocation`, `colorScheme`. */
export interface WindowOptions extends BrowserContextOptions {
  /** Who is signed in. */
  as?: Client;
  size?: keyof typeof SIZES;
  /** For Chromium itself, such as its fake camera. */
  browserArgs?: string[];
}

/**
 * Opens the web app in a window of its own, which closes with the test. An uncaught error, or a
 * request to anywhere but this machine, fails the test.
 */
export async function openWindow(
  server: { url: string },
  route: string,
  { as, size = 'phone', browserArgs = [], ...options }: WindowOptions = {},
): Promise<Page> {
  const localStorage = as
    ? [
        { name: 'latchway.token', value: as.token! },
        { name: 'latchway.user', value: JSON.stringify(as.user) },
      ]
    : [];
  const browser = await browserWith(browserArgs);
  const context = await browser.newContext({
    baseURL: server.url,
    viewport: SIZES[size],
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    reducedMotion: 'reduce',
    // Or every window would download the whole app.
    serviceWorkers: 'block',
    permissions: [
      'clipboard-read',
      'clipboard-write',
      ...(options.geolocation ? ['geolocation'] : []),
    ],
    storageState: { cookies: [], origins: [{ origin: new URL(server.url).origin, localStorage }] },
    ...options,
  });
  context.setDefaultTimeout(WAIT_MS);

  const faults: string[] = [];
  context.on('weberror', (fault) => faults.push(fault.error().stack ?? fault.error().message));
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    const isForeign = protocol.startsWith('http') && !['localhost', '127.0.0.1'].includes(hostname);
    if (isForeign) faults.push(`Request to ${request.url()}`);
  });

  const page = await context.newPage();
  onTestFinished(async ({ task }) => {
    if (task.result?.state === 'fail' && !page.isClosed()) {
      await screenshot(page, `failed-${task.id}-${as?.user.roles[0] ?? 'visitor'}`);
    }
    await context.close();
    expect(faults).toEqual([]);
  });
  await page.goto(route);
  return page;
}

type Scope = Page | Locator;
const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'option'] as const;

/** Screens below the top one stay in the page, so only what is visible counts. */
export const textOf = (scope: Scope, text: string | RegExp): Locator =>
  scope.getByText(text).filter({ visible: true });

export const see = (scope: Scope, text: string | RegExp): Promise<void> =>
  textOf(scope, text).first().waitFor();

export const seeNo = (scope: Scope, text: string | RegExp): Promise<void> =>
  textOf(scope, text).first().waitFor({ state: 'detached' });

/** Presses the control with exactly this name. Where a sheet repeats a name, the sheet's wins. */
export const tap = (scope: Scope, name: string | RegExp): Promise<void> =>
  CONTROL_ROLES.map((role) => scope.getByRole(role, { name, exact: true }))
    .reduce((all, one) => all.or(one))
    .last()
    .click();

export const fill = (scope: Scope, label: string | RegExp, value: string): Promise<void> =>
  scope
    .getByLabel(label, { exact: true })
    .and(scope.locator('input, textarea'))
    .filter({ visible: true })
    .last()
    .fill(value);

export async function screenshot(page: Page, name: string): Promise<void> {
  await page.screenshot({ path: join(SCREENSHOTS, `${name}.png`), animations: 'disabled' });
}

/** Fails on whatever axe rates as serious or critical. */
export async function expectAccessible(page: Page): Promise<void> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect(serious).toEqual([]);
}
