import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

const DEBIAN = '/usr/lib/postgresql';
// PostgreSQL refuses to run as root.
const NOBODY = process.getuid?.() === 0 ? { uid: 65534, gid: 65534 } : undefined;

function findPrograms() {
  const debian = existsSync(DEBIAN)
    ? readdirSync(DEBIAN).map((version) => join(DEBIAN, version, 'bin'))
    : [];
  const folder = [...process.env.PATH.split(delimiter), ...debian.reverse()].find((path) =>
    existsSync(join(path, 'initdb')),
  );
  if (!folder) throw new Error('Install PostgreSQL 15 or later, with initdb on PATH.');
  return folder;
}

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/**
 * Starts a throwaway server on loopback.
 * @param {string[]} settings such as `fsync=off`
 */
export async function startPostgres(settings = []) {
  const programs = findPrograms();
  const folder = mkdtempSync(join(tmpdir(), 'latchway-postgres-'));
  if (NOBODY) chownSync(folder, NOBODY.uid, NOBODY.gid);
  const port = await freePort();
  /** @type {(program: string, ...args: string[]) => void} */
  const call = (program, ...args) =>
    void execFileSync(join(programs, program), ['-D', folder, ...args], {
      ...NOBODY,
      cwd: folder,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  const options = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    `unix_socket_directories=${folder}`,
    'max_connections=300',
    ...settings,
  ];
  const start = () =>
    call(
      'pg_ctl',
      'start',
      '-l',
      join(folder, 'log'),
      '-o',
      options.map((option) => `-c ${option}`).join(' '),
    );
  const crash = () => call('pg_ctl', 'stop', '-m', 'immediate');
  const stop = () => {
    if (existsSync(join(folder, 'postmaster.pid'))) crash();
    rmSync(folder, { recursive: true, force: true });
  };

  process.once('exit', stop);
  call('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  start();
  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, start, crash, stop };
}
