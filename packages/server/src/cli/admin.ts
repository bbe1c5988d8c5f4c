import { parseArgs } from 'node:util';
import { emailSchema } from '@anouta/core';
import { z } from 'zod';
import { findUserId } from '../accounts/user-queries';
import { createDatabase, createPool } from '../database/connection';
import { migrateDatabase } from '../database/migrate';
import { createLogger } from '../logger';
import { grantPremium } from '../plans/purchase-rules';
import { getDatabaseUrl } from '../settings';
import { exitOnStartupError } from '../startup-error';

const MAX_DAYS = 3650;

const argumentsSchema = z.object({
  positionals: z.tuple([z.literal('grant'), emailSchema]),
  values: z.strictObject({ days: z.string().transform(Number).pipe(z.int().min(1).max(MAX_DAYS)) }),
});

const { data: command } = argumentsSchema.safeParse(
  parseArgs({ options: { days: { type: 'string' } }, strict: false }),
);
if (!command) {
  console.error(`Usage: npm run admin -- grant EMAIL --days N   (N is 1 to ${MAX_DAYS})`);
  process.exit(2);
}

const [, email] = command.positionals;
const database = createDatabase(createPool(getDatabaseUrl(), createLogger('warn')));
await migrateDatabase(database).catch(exitOnStartupError);
const userId = await findUserId(database, 'email', email);
if (userId) {
  const expiresAt = await grantPremium(database, userId, command.values.days, new Date());
  console.log(`${email} and their family have Premium until ${expiresAt.toISOString()}.`);
} else {
  console.error(`No account has the address ${email}. The user must sign in once first.`);
  process.exitCode = 1;
}
await database.destroy();
