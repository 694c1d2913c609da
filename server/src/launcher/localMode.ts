import { startStandIn } from '../../../stand-in/src/index.ts';
import type { Mailer } from '../dependencies.ts';
import { smtpMailer } from '../features/auth/smtpMailer.ts';
import { testPurchaseRoutes } from '../features/billing/routes.ts';
import { type Environment, readSettings, withoutBlanks } from '../settings.ts';
import { launch } from './launch.ts';

const terminalMailer: Mailer = {
  printsInTerminal: true,
  async send({ to, code, link }) {
    console.log(`\nSign-in code for ${to}: ${code}\nSign-in link: ${link}`);
  },
};

async function standInSettings(given: Environment): Promise<Environment> {
  const { url } = await startStandIn({ port: 0, host: '127.0.0.1' });
  const images = { IMAGE_BASE_URL: url, IMAGE_MODEL: 'stand-in' };
  return {
    AI_BASE_URL: url,
    AI_MODEL: 'stand-in',
    ...(!(given.IMAGE_BASE_URL ?? given.IMAGE_MODEL) && images),
  };
}

/** Runs with no set-up: whatever production would need and is not set has a local substitute. */
export async function startLocalMode(environment: Environment): Promise<string> {
  const given = withoutBlanks(environment);
  const hasModel = Boolean(given.AI_BASE_URL ?? given.AI_MODEL);
  const settings = readSettings({
    LOG_LEVEL: 'warn',
    ...given,
    ...(!hasModel && (await standInSettings(given))),
  });
  const mailer = settings.SMTP_URL ? smtpMailer(settings) : terminalMailer;
  const url = await launch(settings, mailer, [testPurchaseRoutes]);

  const model = hasModel
    ? settings.AI_MODEL
    : 'none, so replies are samples. Set AI_BASE_URL, AI_API_KEY and AI_MODEL';
  console.log(`Reply Coach is running in local mode at ${url}

  Model      ${model}
  Data       ${settings.DATABASE_URL ? 'in PostgreSQL' : `in ${settings.DATA_DIR}`}
  Sign-in    codes are ${mailer.printsInTerminal ? 'printed here' : 'mailed'}
  Purchases  are tests, and cost nothing`);
  return url;
}
