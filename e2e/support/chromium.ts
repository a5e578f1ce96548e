import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const ARGS = ['--disable-gpu', '--disable-quic'];

const browsers = new Map<string, Promise<Browser>>();

function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const path =
    process.env.CHROMIUM_PATH ??
    NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
  if (!path) throw new Error('No Chromium on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}

/** A test file's windows share one browser for each set of arguments. */
export function browserWith(args: string[]): Promise<Browser> {
  const key = args.join(' ');
  const browser =
    browsers.get(key) ??
    chromium.launch({ executablePath: findChromium(), args: [...ARGS, ...args] });
  browsers.set(key, browser);
  return browser;
}

export async function closeBrowsers(): Promise<void> {
  await Promise.all([...browsers.values()].map(async (browser) => (await browser).close()));
  browsers.clear();
}
