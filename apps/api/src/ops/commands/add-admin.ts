import { Command } from 'commander';
import { withApp } from '../with-app.ts';

export const command = new Command('add-admin')
  .description('Make the person with this email address an admin')
  .argument('<email>')
  .action(async (address: string) => {
    const { email } = await import('@latchway/shared/contracts/fields');
    const { Database } = await import('../../infra/database/database.ts');
    const { data } = email.safeParse(address);
    if (!data) throw new Error(`${address} is not an email address`);
    const text = `insert into users (email, name, roles) values ($1, split_part($1, '@', 1), '{admin}')
      on conflict (email) do update set roles = array_remove(users.roles, 'admin') || '{admin}'`;
    await withApp((app) => app.get(Database).query({ text }, [data]));
    console.log(`${data} is an admin, and can now sign in`);
  });
