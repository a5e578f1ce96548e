// These scripts run before anything is installed, so they are plain JavaScript on Node's own modules.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';

// Older releases would fail further on, with errors that don't name the cause.
if (!process.features.require_module) {
  console.error(`Latchway needs Node 20.19, 22.12 or later. This is ${process.version}.`);
  process.exit(1);
}

export const ROOT = resolve(import.meta.dirname, '..');

/** The npm package holds a finished build in `release`, and no sources. */
export const IS_PACKAGED = !existsSync(join(ROOT, 'pnpm-workspace.yaml'));

const TOOL_SETTINGS = {
  PATH: [join(ROOT, 'node_modules/.bin'), process.env.PATH].join(delimiter),
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  TURBO_TELEMETRY_DISABLED: '1',
  NODE_ENV: undefined,
};

/**
 * Runs a tool in the project's root, and throws if it fails.
 * @param {string[]} command
 * @param {{ env?: NodeJS.ProcessEnv, isSetUp?: boolean }} options Set-up prints to stderr, which
 * keeps an ops command's output clean.
 */
export async function run([tool, ...args], { env = {}, isSetUp = false } = {}) {
  const child = spawn(tool, args, {
    cwd: ROOT,
    env: { ...process.env, ...TOOL_SETTINGS, ...env },
    stdio: isSetUp ? ['ignore', 2, 2] : 'inherit',
    shell: process.platform === 'win32',
  });
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new Error(`Failed: ${tool} ${args.join(' ')}`);
}

/** @returns {string} such as `pnpm@10.34.11` */
export const pinnedPnpm = () =>
  JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8')).packageManager;
