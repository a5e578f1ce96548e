import { execFile, spawnSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { createApiKey } from '@latchway/shared/contracts/api-keys';
import { expect, it, onTestFinished } from 'vitest';
import { startServer } from './harness.ts';

const hasCurl = spawnSync('sh', ['-c', 'curl --version']).status === 0;

// An example's comment says what to keep of its answer, and the examples after it use that.
const KEEP = /# Keep `([\w.]+)` as (\w+)/;

it.skipIf(!hasCurl)('every example in the API guide works as written', async () => {
  const server = await startServer();
  onTestFinished(() => server.stop());
  const host = await server.signUp();
  const { token } = await host.call(createApiKey, { name: 'Guide' });
  const env: NodeJS.ProcessEnv = { PATH: process.env.PATH, API: `${server.url}/v1`, TOKEN: token };

  const guide = await readFile(new URL('../../../docs/api.md', import.meta.url), 'utf8');
  const examples = Array.from(guide.matchAll(/```sh\n(.*?)```/gs), ([, script]) => script!).filter(
    (script) => script.includes('curl'),
  );
  const answers = [];
  for (const example of examples) {
    const answer = JSON.parse((await promisify(execFile)('sh', ['-c', example], { env })).stdout);
    expect(answer, example).not.toHaveProperty('requestId');
    const [, path, name] = KEEP.exec(example) ?? [];
    if (name) env[name] = path!.split('.').reduce((value, field) => value[field], answer);
    answers.push(answer);
  }

  expect(answers).toMatchObject([
    { name: 'Canal flat' },
    { status: 'in_office' },
    { items: [{ distanceM: expect.any(Number) }] },
    { status: 'reserved', dropCode: expect.stringMatching(/^\d{6}$/) },
    { reusable: true, passUrl: expect.stringContaining('/p/') },
    { outcome: 'applied', stay: { step: 'scheduled' } },
    { items: [{ type: 'code_created' }, { type: 'code_created' }], nextCursor: expect.any(String) },
    { items: [{ type: 'reserve' }], nextCursor: null },
  ]);
});
