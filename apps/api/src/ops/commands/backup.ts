import { Command } from 'commander';
import { withEngine } from '../with-app.ts';

export const command = new Command('backup')
  .description('Write every table to one file')
  .argument('<file>')
  .action(async (file: string) => {
    const { writeBackup } = await import('../backup/write-backup.ts');
    console.log(`Wrote ${await withEngine((engine) => writeBackup(engine, file))} rows to ${file}`);
  });
