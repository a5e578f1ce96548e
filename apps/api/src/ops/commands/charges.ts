import { Command, InvalidArgumentError } from 'commander';
import { z } from 'zod';
import { withApp } from '../with-app.ts';

function utcDay(text: string): Date {
  if (!z.iso.date().safeParse(text).success)
    throw new InvalidArgumentError('Write it like 2027-03-01.');
  return new Date(text);
}

export const command = new Command('charges')
  .description('Print every charge as CSV, for invoicing; amounts are in minor units')
  .option('--from <date>', 'the first day, in UTC', utcDay)
  .option('--before <date>', 'the day after the last, in UTC', utcDay)
  .action(async ({ from, before }: { from?: Date; before?: Date }) => {
    const { PaymentsService } = await import('../../modules/plans/payments.service.ts');
    const { writeCsv } = await import('@latchway/shared/sheets/write-csv');
    const charges = await withApp((app) => app.get(PaymentsService).charges(from, before));
    const columns = ['id', 'createdAt', 'email', 'plan', 'amount', 'currency', 'state'] as const;
    const rows = charges.map((charge) => columns.map((column) => String(charge[column] ?? '')));
    process.stdout.write(writeCsv([[...columns], ...rows]));
  });
