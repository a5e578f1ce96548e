#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { assembleRelease, buildServer, buildWeb, install } from './build.js';
import { startPostgres } from './postgres.js';
import { IS_PACKAGED, ROOT, run } from './workspace.js';

const [name = 'start', ...args] = process.argv.slice(2);

/**
 * Runs in this process, so that signals reach it. For the same reason `npm start` begins with
 * `exec`, since Debian's shell passes none on; the part after `||` is for Windows, which lacks it.
 * @param {string} file
 */
async function enter(file) {
  if (existsSync('.env')) process.loadEnvFile('.env');
  if (process.env.DATA_DIR !== 'memory')
    process.env.DATA_DIR = resolve(process.env.DATA_DIR || '.data');
  process.argv.splice(2, 1);
  await import(pathToFileURL(join(ROOT, IS_PACKAGED ? 'release' : 'apps', 'api/dist', file)).href);
}

/** @type {(workspace: string, script: string, env?: NodeJS.ProcessEnv) => Promise<void>} */
const runIn = (workspace, script, env) =>
  run(['pnpm', `--filter=@latchway/${workspace}`, script, ...args], { env });

async function testOnPostgres() {
  // Leaving by `exit` stops the server.
  process.once('SIGINT', () => process.exit(130));
  const { url } = await startPostgres(['fsync=off']);
  await runIn('api', 'test', { TEST_DATABASE_URL: url });
}

const SERVER = IS_PACKAGED ? [] : [install, buildServer];
const EVERYTHING = IS_PACKAGED ? [] : [...SERVER, buildWeb];
const RELEASE = IS_PACKAGED ? [] : [...EVERYTHING, assembleRelease];

// To install from a git URL, npm clones into its cache and runs `prepare` but not `prepack`.
// It also runs `prepare` on a plain install in a checkout, which has no use for a release.
const isClonedByNpm = ROOT.includes('_cacache');

const COMMANDS = {
  start: [...EVERYTHING, () => enter('main.js')],
  ops: [...SERVER, () => enter('ops/main.js')],
  build: EVERYTHING,
  prepack: RELEASE,
  prepare: isClonedByNpm ? RELEASE : [],
  pnpm: [install, () => run(['pnpm', ...args])],
  lint: [install, () => run(['eslint', '.']), () => run(['prettier', '--check', '.'])],
  typecheck: [install, () => run(['turbo', 'run', 'typecheck', '--continue'])],
  test: [...SERVER, () => run(['pnpm', '-r', '--workspace-concurrency=1', '--no-bail', 'test'])],
  'test:browser': [...EVERYTHING, () => runIn('e2e', 'test:browser')],
  'test:postgres': [...SERVER, testOnPostgres],
  'test:faults': [...SERVER, () => runIn('api', 'test:faults')],
  'test:package': [install, () => runIn('api', 'test:package')],
  bench: [...EVERYTHING, () => runIn('bench', 'bench')],
};

try {
  if (!Object.hasOwn(COMMANDS, name)) throw new Error('Usage: latchway [start | ops <command>]');
  for (const step of COMMANDS[name]) await step();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
