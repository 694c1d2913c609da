import { expect, test, vi } from 'vitest';
import { serverForFile } from '../../../test/suite.ts';

const server = await serverForFile();

test('health fails for a database that never answers, and recovers', async () => {
  vi.spyOn(server.db, 'execute').mockReturnValueOnce(new Promise(() => {}) as any);
  expect(await server.anonymous.get('/health')).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  expect(await server.anonymous.get('/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
});
