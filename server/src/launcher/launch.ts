import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import closeWithGrace from 'close-with-grace';
import type { FastifyBaseLogger } from 'fastify';
import { deleteExpiredRows } from '../db/sweep.ts';
import type { Dependencies, Mailer } from '../dependencies.ts';
import { revokeQueuedTokens } from '../features/auth/apple.ts';
import type { FeatureRoutes } from '../http/feature.ts';
import { buildServer } from '../http/server.ts';
import { type Settings, SetupError } from '../settings.ts';
import { openOrExplain } from './command.ts';

// The bundles in dist/ lie as deep as this file does, so one path serves both.
const BUILT_WEB_APP = fileURLToPath(new URL('../../../dist/web', import.meta.url));
const SWEEP_EVERY_MS = 5 * 60_000;
/** Time to save and answer the longest call, after its deadline. */
const SHUTDOWN_MARGIN_MS = 10_000;
const REACHED_AS_LOCALHOST = ['127.0.0.1', '::1', '0.0.0.0', '::'];

function localUrl({ address, family, port }: AddressInfo): string {
  if (REACHED_AS_LOCALHOST.includes(address)) return `http://localhost:${port}`;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

async function sweep(dependencies: Dependencies, log: FastifyBaseLogger): Promise<void> {
  await deleteExpiredRows(dependencies.db, dependencies.now()).catch((err: unknown) =>
    log.error({ err }, 'Expired rows were not deleted'),
  );
  await revokeQueuedTokens(dependencies, log);
}

/** Serves until a signal comes, then finishes the calls in flight. Returns the public address. */
export async function launch(
  given: Settings,
  mailer: Mailer,
  extraFeatures?: FeatureRoutes[],
): Promise<string> {
  const settings = { WEB_DIR: BUILT_WEB_APP, ...given };
  const database = await openOrExplain(settings);
  const dependencies: Dependencies = { settings, db: database.db, mailer, now: () => new Date() };
  const server = await buildServer(dependencies, { extraFeatures });
  await server.ready();

  await server.listen({ port: settings.PORT, host: settings.HOST }).catch(async (error: Error) => {
    await database.close();
    throw new SetupError(`Cannot listen: ${error.message}. Set another PORT or HOST.`);
  });
  // With PORT=0 the address is known only now.
  settings.PUBLIC_URL ??= localUrl(server.server.address() as AddressInfo);

  void sweep(dependencies, server.log);
  const sweeper = setInterval(sweep, SWEEP_EVERY_MS, dependencies, server.log);

  const delay = Math.max(settings.AI_DEADLINE_MS, settings.AI_LONG_DEADLINE_MS) + SHUTDOWN_MARGIN_MS;
  closeWithGrace({ delay, logger: false }, async ({ err }) => {
    if (err) server.log.error({ err }, 'Stopping after an unexpected error');
    clearInterval(sweeper);
    await server.close();
    await database.close();
  });
  return settings.PUBLIC_URL;
}
