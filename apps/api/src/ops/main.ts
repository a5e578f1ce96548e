import { readdir } from 'node:fs/promises';
import { extname } from 'node:path';
import { program, type Command } from 'commander';
import { explainFailure } from '../infra/explain-failure.ts';

// npm runs scripts from the project's root; paths on the command line mean the caller's folder.
process.chdir(process.env['INIT_CWD'] ?? '.');
program.name('ops').description('Latchway operator commands');

const folder = new URL('./commands/', import.meta.url);
for (const file of await readdir(folder)) {
  if (extname(file) !== '.js') continue;
  const { command }: { command: Command } = await import(new URL(file, folder).href);
  program.addCommand(command);
}

await program.parseAsync().catch((error: Error) => {
  console.error(explainFailure(error));
  process.exitCode = 1;
});
