import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { runCommand } from '../server/src/launcher/command.ts';
import { startLocalMode } from '../server/src/launcher/localMode.ts';
import { SetupError, withoutBlanks } from '../server/src/settings.ts';
import { APP_FOLDER, EXPO_CLI } from './expo.ts';

function lanAddress(): string {
  const lan = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lan) throw new SetupError("No network found. Join the phone's network, or set PUBLIC_URL.");
  return lan.address;
}

await runCommand(async () => {
  const given = withoutBlanks(process.env);
  const PUBLIC_URL = given.PUBLIC_URL ?? `http://${lanAddress()}:${given.PORT ?? 3000}`;
  const url = await startLocalMode({ HOST: '0.0.0.0', ...given, PUBLIC_URL });

  // Without --clear, Metro would keep the address of an earlier run.
  const expo = spawn(process.execPath, [EXPO_CLI, 'start', '--clear', ...process.argv.slice(2)], {
    cwd: APP_FOLDER,
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_API_URL: url, EXPO_NO_TELEMETRY: '1' },
  });
  // Expo takes over the keyboard, so Ctrl+C reaches it alone.
  expo.on('exit', () => process.kill(process.pid, 'SIGTERM'));
  process.on('exit', () => expo.kill());
});
