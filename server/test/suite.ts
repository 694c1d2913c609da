import { afterAll, afterEach } from 'vitest';
import type { Environment } from '../src/settings.ts';
import { startTestServer } from './harness.ts';

/** One server for a test file. Await it at the top; each test finds the stand-in and the clock as new. */
export async function serverForFile(environment?: Environment) {
  const server = await startTestServer(environment);
  afterEach(() => {
    server.standIn.reset();
    server.clock.reset();
  });
  afterAll(() => server.close());
  return server;
}
