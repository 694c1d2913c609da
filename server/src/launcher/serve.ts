import { smtpMailer } from '../features/auth/smtpMailer.ts';
import { readSettings, SetupError } from '../settings.ts';
import { refuseArguments, runCommand } from './command.ts';
import { launch } from './launch.ts';

/** Every app run in Expo Go has this id, so any of them could sign our users in. */
const EXPO_GO = 'host.exp.Exponent';

await runCommand(async () => {
  refuseArguments();
  const settings = readSettings(process.env, ['DATABASE_URL', 'SMTP_URL', 'PUBLIC_URL']);
  if (settings.APPLE_CLIENT_ID === EXPO_GO) {
    throw new SetupError("APPLE_CLIENT_ID must be your app's bundle id, not Expo Go's.");
  }
  await launch(settings, smtpMailer(settings));
});
