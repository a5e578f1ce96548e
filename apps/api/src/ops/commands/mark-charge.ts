import { Argument, Command } from 'commander';
import { z } from 'zod';
import { withApp } from '../with-app.ts';

export const command = new Command('mark-charge')
  .description(
    'Mark a charge paid or unpaid; an unpaid one stops the account’s renewals and new bookings',
  )
  .argument('<id>', 'from `charges`')
  .addArgument(new Argument('<state>').choices(['paid', 'unpaid']))
  .action(async (id: string, state: 'paid' | 'unpaid') => {
    const { PaymentsService } = await import('../../modules/plans/payments.service.ts');
    const isMarked =
      z.uuid().safeParse(id).success &&
      (await withApp((app) => app.get(PaymentsService).settle(id, state)));
    if (!isMarked) throw new Error(`There is no charge ${id}`);
    console.log(`Marked ${state}.`);
  });
