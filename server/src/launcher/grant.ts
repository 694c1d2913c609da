import { existsSync } from 'node:fs';
import { grantPremium } from '../features/billing/grant.ts';
import { databaseSettingsSchema, SetupError, withoutBlanks } from '../settings.ts';
import { openOrExplain, runCommand } from './command.ts';

await runCommand(async () => {
  const [account, days = ''] = process.argv.slice(2);
  if (!account || !/^\d{1,5}$/.test(days)) {
    throw new SetupError('Usage: npm run grant -- EMAIL_OR_ACCOUNT_ID DAYS   (0 days ends premium)');
  }
  const { data: settings } = databaseSettingsSchema.safeParse(withoutBlanks(process.env));
  if (!settings) throw new SetupError('DATABASE_URL must be a postgres:// address.');
  if (!settings.DATABASE_URL && !existsSync(settings.DATA_DIR)) {
    throw new SetupError("Set DATABASE_URL to the server's, or DATA_DIR to local mode's folder.");
  }

  const { db, close } = await openOrExplain(settings);
  const expiresAt = await grantPremium(db, account, Number(days), new Date()).finally(close);
  console.log(`Premium for ${account} ends ${expiresAt.toISOString()}`);
});
