import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import closeWithGrace from 'close-with-grace';
import type { FastifyBaseLogger } from 'fastify';
import { openDatabase } from '../db/database.ts';
import { deleteExpiredRows } from '../db/sweep.ts';
import type { Dependencies, Mailer } from '../dependencies.ts';
import { revokeQueuedTokens } from '../features/auth/apple.ts';
import type { FeatureRoutes } from '../http/feature.ts';
import { buildServer } from '../http/server.ts';
import { type Settings, SetupError } from '../settings.ts';

// The bundles in dist/ lie as deep as this file does, so one path serves both.
const BUILT_WEB_APP = fileURLToPath(new URL('../../../dist/web', import.meta.url));
const SWEEP_EVERY_MS = 5 * 60_000;
/** A little over the longest call, a profile review. */
const SHUTDOWN_GRACE_MS = 130_000;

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
  const database = await openDatabase(settings);
  const dependencies: Dependencies = { settings, db: database.db, mailer, now: () => new Date() };
  const server = await buildServer(dependencies, { extraFeatures });
  await server.ready();

  await server.listen({ port: settings.PORT, host: settings.HOST }).catch(async (error: Error) => {
    await database.close();
    throw new SetupError(`Cannot listen: ${error.message}. Set another PORT or HOST.`);
  });
  // With PORT=0 the address is known only now.
  settings.PUBLIC_URL ??= `http://localhost:${(server.server.address() as AddressInfo).port}`;

  void sweep(dependencies, server.log);
  const sweeper = setInterval(sweep, SWEEP_EVERY_MS, dependencies, server.log);

  closeWithGrace({ delay: SHUTDOWN_GRACE_MS, logger: false }, async ({ err }) => {
    if (err) server.log.error({ err }, 'Stopping after an unexpected error');
    clearInterval(sweeper);
    await server.close();
    await database.close();
  });
  return settings.PUBLIC_URL;
}
