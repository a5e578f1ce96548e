import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '../../../..');

/** The built server as a process of its own. */
export async function startInstance(
  env,
  { command = [process.execPath, join(ROOT, 'apps/api/dist/main.js')], cwd = ROOT } = {},
) {
  const child = spawn(command[0], command.slice(1), {
    cwd,
    env: { PATH: process.env.PATH, PORT: '0', ...env },
  });
  const exited = once(child, 'exit');
  const instance = {
    url: '',
    output: '',
    /** Gives the exit code. */
    async end(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
  await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (text) => {
        instance.output += text;
        instance.url ||= instance.output.match(/is ready at (\S+)/)?.[1] ?? '';
        if (instance.url) resolve(undefined);
      });
    }
    void exited.then(() => reject(new Error(instance.output)));
  });
  return instance;
}
