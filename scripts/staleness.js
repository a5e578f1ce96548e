import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { ROOT } from './workspace.js';

const STAMPS = join(ROOT, '.cache');
const NOT_SOURCE = /^(\..*|node_modules|dist|dist-native|ios|android|expo-env\.d\.ts)$/;

/** @param {string} path @returns {string[]} */
function describe(path) {
  const stats = statSync(path);
  if (!stats.isDirectory()) return [`${path} ${stats.size} ${stats.mtimeMs}`];
  return readdirSync(path)
    .filter((name) => !NOT_SOURCE.test(name))
    .flatMap((name) => describe(join(path, name)));
}

/** @param {number} pid */
function isRunning(pid) {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

/** Two commands started together take turns. @param {() => Promise<void>} work */
async function alone(work) {
  const lock = join(STAMPS, 'set-up.lock');
  mkdirSync(STAMPS, { recursive: true });
  for (;;) {
    try {
      writeFileSync(lock, String(process.pid), { flag: 'wx' });
      return await work().finally(() => rmSync(lock));
    } catch (error) {
      if (error.code !== 'EEXIST' || error.path !== lock) throw error;
      await setTimeout(500);
      if (existsSync(lock) && !isRunning(Number(readFileSync(lock, 'utf8'))))
        rmSync(lock, { force: true });
    }
  }
}

/**
 * Runs a step unless its inputs are as they were when it last succeeded. This check takes
 * milliseconds, where asking pnpm and Turbo takes seconds.
 * @param {{ name: string, inputs: string[], outputs: string[], settings?: unknown }} step
 * @param {() => Promise<void>} work
 */
export async function whenStale({ name, inputs, outputs, settings }, work) {
  const stamp = join(STAMPS, `${name}.stamp`);
  const state = createHash('sha1')
    .update(JSON.stringify([settings, inputs.flatMap((input) => describe(join(ROOT, input)))]))
    .digest('hex');
  const isFresh = () =>
    outputs.every((output) => existsSync(join(ROOT, output))) &&
    existsSync(stamp) &&
    readFileSync(stamp, 'utf8') === state;
  if (isFresh()) return;
  await alone(async () => {
    if (isFresh()) return;
    rmSync(stamp, { force: true });
    await work();
    writeFileSync(stamp, state);
  });
}
