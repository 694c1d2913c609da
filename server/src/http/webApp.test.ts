import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../test/harness.ts';
import { serverForFile } from '../../test/suite.ts';

const SCRIPT = `index-${'a1'.repeat(16)}.js`;
const folder = mkdtempSync(join(tmpdir(), 'web-'));
writeFileSync(join(folder, 'index.html'), 'the app');
writeFileSync(join(folder, 'index.html.gz'), gzipSync('the app'));
writeFileSync(join(folder, SCRIPT), 'run()');
writeFileSync(join(folder, `${SCRIPT}.gz`), gzipSync('run()'));
afterAll(() => rmSync(folder, { recursive: true }));

const server = await serverForFile({ WEB_DIR: folder, PUBLIC_URL: 'http://localhost:3000' });

test('the root leads to the app', async () => {
  const { status, headers } = await server.anonymous.get('/');
  expect([status, headers.get('location')]).toEqual([302, '/app/']);
});

test.each(['/app', '/app/', '/app/history/12?from=a.b'])(
  '%s gets the page, to be checked anew each time',
  async (path) => {
    const { status, body, headers } = await server.anonymous.get(path);
    expect([status, body, headers.get('cache-control')]).toEqual([200, 'the app', 'no-cache']);
    expect((await server.anonymous.request('HEAD', path)).status).toBe(200);
  },
);

test.each([
  ['gzip, br', 'gzip'],
  ['identity', null],
])('a hashed file is cached for good, and %s gets the encoding %s', async (accepted, encoding) => {
  const { body, headers } = await server.anonymous.get(`/app/${SCRIPT}`, { 'accept-encoding': accepted });
  expect([body, headers.get('content-encoding')]).toEqual(['run()', encoding]);
  expect(headers.get('cache-control')).toContain('immutable');
  expect(headers.get('content-type')).toContain('javascript');
  expect(headers.get('vary')).toMatch(/accept-encoding/i);
});

test.each(['/app/gone.js', '/app/..%2f..%2fpackage.json', '/app/%00.js', '/app/%zz', '/nowhere'])(
  '%s is refused in the usual shape',
  async (path) => {
    const { status, body } = await server.anonymous.get(path);
    expect([400, 404]).toContain(status);
    expect(Object.keys(body)).toEqual(['code', 'message']);
  },
);

test('security headers keep the page to its own origin, and ask for https only where there is one', async () => {
  const { headers } = await server.anonymous.get('/app/');
  expect(headers.get('content-security-policy')).toContain("default-src 'self'");
  expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.get('strict-transport-security')).toBeNull();

  const secure = await startTestServer({ PUBLIC_URL: 'https://coach.example' }, server);
  expect((await secure.anonymous.get('/health')).headers.get('strict-transport-security')).toContain(
    'max-age',
  );
  await secure.close();
});
