import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { type StandIn, startStandIn } from '../../../stand-in/src/index.ts';
import { type ApiClient, apiClient } from '../../test/client.ts';
import { buildCommands, eventually, signUp } from '../../test/commands.ts';
import { POSTGRES_URL } from '../../test/database.ts';
import { startPostgres } from '../../test/postgres.ts';

vi.setConfig({ testTimeout: 120_000, hookTimeout: 120_000 });

let commands: ReturnType<typeof buildCommands>;
beforeAll(() => void (commands = buildCommands()));
afterAll(() => commands.remove());

test('it refuses to start without its settings, and names each', async () => {
  const server = commands.run('serve');
  expect(await server.exitCode).toBe(1);
  for (const name of ['DATABASE_URL', 'SMTP_URL', 'PUBLIC_URL', 'AI_BASE_URL', 'AI_MODEL']) {
    expect(server.output()).toContain(`${name} is missing`);
  }
});

test.each(['testPurchaseRoutes', 'terminalMailer', 'startStandIn'])('its bundle lacks %s', (shortcut) => {
  expect(commands.sourceOf('start')).toContain(shortcut);
  expect(commands.sourceOf('serve')).not.toContain(shortcut);
});

// These restart the database, so they have a PostgreSQL to themselves.
describe.runIf(POSTGRES_URL)('two servers on one PostgreSQL, with real SMTP', () => {
  const inbox = new Map<string, string>();
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      inbox.set(envelope.rcptTo[0]!.address, (await text(stream)).replaceAll('=\r\n', ''));
      done();
    },
  });
  let postgres: Awaited<ReturnType<typeof startPostgres>>;
  let model: StandIn;
  let settings: Record<string, string>;
  let servers: ReturnType<typeof commands.run>[];
  let urls: string[];

  beforeAll(async () => {
    [postgres, model] = [await startPostgres(), await startStandIn()];
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    settings = {
      DATABASE_URL: postgres.url,
      SMTP_URL: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
      PUBLIC_URL: 'https://coach.example',
      AI_BASE_URL: model.url,
      AI_MODEL: 'any',
    };
    servers = [commands.run('serve', settings), commands.run('serve', settings)];
    urls = await Promise.all(servers.map((server) => server.printed(/listening at ([^"]+)/)));
  });
  afterAll(async () => {
    await Promise.all(servers.map((server) => server.stop('SIGTERM')));
    postgres.remove();
    smtp.close();
    await model.close();
  });

  /** Asks one server for the code and redeems it at the other. Returns a client for each. */
  async function enrol(email: string) {
    const token = await signUp(
      urls[0]!,
      email,
      async () => /code is (\d{8})/.exec(inbox.get(email)!)![1]!,
      urls[1],
    );
    return urls.map((url) => apiClient(url, token)) as [ApiClient, ApiClient];
  }

  test('the mail has the public link, and nothing of it is printed', async () => {
    await enrol('ana@example.com');
    expect(inbox.get('ana@example.com')).toMatch(/https:\/\/coach\.example\/signin#[\w-]{43}\r\n/);
    expect(inbox.get('ana@example.com')).toContain('From: Reply Coach <no-reply@coach.example>');
    expect(servers.map((server) => server.output()).join()).not.toMatch(/ana@|signin#/);
  });

  test('premium comes from the operator, never from the client', async () => {
    const [user] = await enrol('ben@example.com');
    expect((await user.get('/capabilities')).body).toMatchObject({
      mailInTerminal: false,
      testPurchases: false,
    });
    expect((await user.post('/billing/test-purchase', { plan: 'yearly' })).status).toBe(404);
    expect((await user.get('/usage')).body.tier).toBe('free');

    expect(
      await commands.run('grant', { DATABASE_URL: postgres.url }, 'ben@example.com', '30').exitCode,
    ).toBe(0);
    expect((await user.get('/usage')).body.tier).toBe('premium');
  });

  test('idempotency and the daily limit hold across both', async () => {
    const clients = await enrol('cy@example.com');
    const body = { input: 'hey you' };
    const twins = await Promise.all(
      clients.map((client) => client.post('/generate', body, { 'idempotency-key': 'one' })),
    );
    expect(twins[1]!.body.result.id).toBe(twins[0]!.body.result.id);

    const rush = await Promise.all(
      Array.from({ length: 40 }, (_, turn) => clients[turn % 2]!.post('/generate', body)),
    );
    expect(rush.filter(({ status }) => status === 200)).toHaveLength(14);
  });

  test('health tells while the database is away, nobody is signed out, and both recover', async () => {
    const clients = await enrol('di@example.com');
    postgres.stop();
    for (const client of clients) {
      expect(await client.get('/health')).toMatchObject({ status: 503, body: { code: 'unavailable' } });
      expect((await client.get('/profile')).status).toBe(503);
    }
    postgres.start();
    for (const client of clients) {
      await eventually(async () => expect((await client.get('/health')).body).toEqual({ status: 'ok' }));
      expect((await client.get('/profile')).status).toBe(200);
    }
  });

  test("it refuses Expo Go's id for Sign in with Apple", async () => {
    const server = commands.run('serve', { ...settings, APPLE_CLIENT_ID: 'host.exp.Exponent' });
    expect(await server.exitCode).toBe(1);
    expect(server.output()).toContain('APPLE_CLIENT_ID');
  });
});
