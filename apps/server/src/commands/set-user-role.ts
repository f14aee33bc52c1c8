/** `npm run user:role -- EMAIL moderator|driver` grants or revokes the moderator role. */
import { parseArgs } from 'node:util';
import { emailSchema } from '@traffic/core/api/text-fields';
import { roleSchema } from '@traffic/core/api/users';
import { z } from 'zod';
import { withDatabase } from '../database/database.ts';
import { setUserRole } from '../moderation/role-service.ts';
import { readDatabaseUrl } from './environment.ts';
import { CommandError, runCommand } from './run-command.ts';

await runCommand(async () => {
  const { positionals } = parseArgs({ allowPositionals: true });
  const { data } = z.tuple([emailSchema, roleSchema]).safeParse(positionals);
  if (!data) throw new CommandError('Usage: npm run user:role -- EMAIL moderator|driver');
  const [email, role] = data;
  const hasAccount = await withDatabase(readDatabaseUrl(), (database) =>
    setUserRole({ database, clock: Date }, email, role),
  );
  if (!hasAccount) {
    throw new CommandError(`No account has the address ${email}. Its owner must sign in first.`);
  }
  console.log(`${email} has the role ${role}.`);
});
