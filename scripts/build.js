import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { whenStale } from './staleness.js';
import { pinnedPnpm, ROOT, run } from './workspace.js';

const SET_UP = { isSetUp: true };
const WEB = 'apps/mobile/dist';

/** @param {string} folder */
const remove = (folder) => rm(join(ROOT, folder), { recursive: true, force: true });

/** @param {string} name */
const turboBuild = (name) =>
  run(['turbo', 'run', 'build', `--filter=@latchway/${name}`, '--output-logs=errors-only'], SET_UP);

export const install = () =>
  whenStale(
    {
      name: 'install',
      inputs: ['pnpm-lock.yaml'],
      outputs: ['node_modules/.pnpm', 'apps/api/node_modules'],
    },
    () => {
      const flags = ['--frozen-lockfile', '--ignore-scripts', '--config.confirmModulesPurge=false'];
      // An outer `npm install -g` or `npm pack --dry-run` passes its flags down.
      const env = { npm_config_global: 'false', npm_config_dry_run: 'false' };
      return run(['npm', 'exec', '--yes', '--', pinnedPnpm(), 'install', ...flags], {
        ...SET_UP,
        env,
      });
    },
  );

export const buildServer = () =>
  whenStale(
    {
      name: 'server',
      inputs: ['pnpm-lock.yaml', 'packages', 'apps/api'],
      outputs: ['apps/api/dist/main.js'],
    },
    async () => {
      console.error('Building the server…');
      // Modules load by file name, so a deleted one must not linger.
      await remove('apps/api/dist');
      await turboBuild('api');
    },
  );

export function buildWeb() {
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return whenStale(
    {
      name: 'web',
      inputs: ['pnpm-lock.yaml', 'packages/shared', 'apps/mobile'],
      outputs: [WEB],
      settings,
    },
    async () => {
      console.error('Building the web app, which takes a minute or two…');
      await remove(WEB);
      await turboBuild('mobile');
      await compress(join(ROOT, WEB));
    },
  );
}

/** @param {string} folder */
async function compress(folder) {
  const files = (await readdir(folder, { recursive: true })).filter((file) =>
    /\.(js|css|html|json|wasm|ttf|svg)$/.test(file),
  );
  await Promise.all(
    files.map(async (file) => {
      const path = join(folder, file);
      const bytes = await readFile(path);
      await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
      await writeFile(
        `${path}.br`,
        await promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
      );
    }),
  );
}

/** Gathers the built server, its dependencies and the web app in `release`, for the npm package. */
export const assembleRelease = () =>
  whenStale(
    {
      name: 'release',
      inputs: ['pnpm-lock.yaml', 'packages', 'apps/api', WEB],
      outputs: ['release/mobile'],
    },
    async () => {
      await remove('release');
      const flags = [
        '--prod',
        '--ignore-scripts',
        // Keeps to the lockfile's versions, which the legacy way of deploying doesn't.
        '--config.inject-workspace-packages=true',
        // npm leaves symbolic links out of a package, and never finishes packing hard links.
        '--config.node-linker=hoisted',
        '--config.package-import-method=copy',
      ];
      await run(['pnpm', '--filter=@latchway/api', 'deploy', ...flags, 'release/api'], {
        ...SET_UP,
        env: { npm_config_global: 'false' },
      });
      await cp(join(ROOT, WEB), join(ROOT, 'release/mobile/dist'), { recursive: true });
    },
  );
