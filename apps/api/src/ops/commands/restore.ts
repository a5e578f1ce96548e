import { Command } from 'commander';
import { withEngine } from '../with-app.ts';

export const command = new Command('restore')
  .description('Load a backup into a new database')
  .argument('<file>')
  .action(async (file: string) => {
    const { restoreBackup } = await import('../backup/restore-backup.ts');
    console.log(`Restored ${await withEngine((engine) => restoreBackup(engine, file))} rows`);
  });
