import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { type StandIn, startStandIn } from '../../../stand-in/src/index.ts';
import { type Answer, type ApiClient, apiClient } from '../../test/client.ts';
import { commandsForFile, eventually, signUp } from '../../test/commands.ts';
import { POSTGRES_URL, queryPostgres } from '../../test/database.ts';
import { startPostgres } from '../../test/postgres.ts';
import { startSmtpServer } from '../../test/smtp.ts';

const commands = commandsForFile();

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

/** Makes `count` calls at once, spread over the clients. */
const inTurns = (clients: ApiClient[], count: number, call: (client: ApiClient) => Promise<Answer>) =>
  Promise.all(Array.from({ length: count }, (_, turn) => call(clients[turn % clients.length]!)));

// These restart the database, so they have a PostgreSQL to themselves.
describe.runIf(POSTGRES_URL)('two servers on one PostgreSQL, with real SMTP', () => {
  let smtp: Awaited<ReturnType<typeof startSmtpServer>>;
  let postgres: Awaited<ReturnType<typeof startPostgres>>;
  let model: StandIn;
  let settings: Record<string, string>;
  let servers: ReturnType<typeof commands.run>[];
  let urls: string[];

  beforeAll(async () => {
    [postgres, model, smtp] = [await startPostgres(), await startStandIn(), await startSmtpServer()];
    settings = {
      DATABASE_URL: postgres.url,
      SMTP_URL: smtp.url,
      PUBLIC_URL: 'https://coach.example',
      AI_BASE_URL: model.url,
      AI_MODEL: 'any',
    };
    servers = [commands.run('serve', settings), commands.run('serve', settings)];
    urls = await Promise.all(servers.map((server) => server.printed(/listening at ([^"]+)/)));
  });
  afterAll(async () => {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    postgres.remove();
    smtp.close();
    await model.close();
  });

  /** Asks one server for the code and redeems it at the other. Returns a client for each. */
  async function enrol(email: string) {
    const token = await signUp(
      urls[0]!,
      email,
      async () => /code is (\d{8})/.exec(smtp.inbox.get(email)!)![1]!,
      urls[1],
    );
    return urls.map((url) => apiClient(url, token)) as [ApiClient, ApiClient];
  }

  test('the mail has the public link, and nothing of it is printed', async () => {
    await enrol('ana@example.com');
    expect(smtp.inbox.get('ana@example.com')).toMatch(/https:\/\/coach\.example\/signin#[\w-]{43}\r\n/);
    expect(smtp.inbox.get('ana@example.com')).toContain('From: Reply Coach <no-reply@coach.example>');
    expect(servers.map((server) => server.output()).join()).not.toMatch(/ana@|signin#/);
  });

  test('a mail that is turned away is a clear error, and its address stays out of the logs', async () => {
    const email = 'zebra@unknown.example';
    const answer = await apiClient(urls[0]!).post('/auth/email/start', { email, isAdult: true });
    expect(answer).toMatchObject({
      status: 503,
      body: { message: expect.stringContaining('Check the address') },
    });
    await servers[0]!.printed(/(EENVELOPE)/);
    expect(servers[0]!.output()).not.toContain('zebra');
  });

  test('the limit on sign-in mails and a sign-out hold across both', async () => {
    const [one, other] = await enrol('eve@example.com');
    const asked = await inTurns([one, other], 10, (client) =>
      client.post('/auth/email/start', { email: 'eve@example.com', isAdult: true }),
    );
    expect(asked.map(({ status }) => status).sort()).toEqual([...Array(4).fill(202), ...Array(6).fill(429)]);

    await one.delete('/auth/session');
    expect((await other.get('/profile')).status).toBe(401);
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

    const rush = await inTurns(clients, 40, (client) => client.post('/generate', body));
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

  test('a database that crashes under load gives 503s, and no charge without a result', async () => {
    const clients = await enrol('fay@example.com');
    await commands.run('grant', settings, 'fay@example.com', '1').exitCode;
    const statuses = new Set<number>();
    for (let crash = 0; crash < 3; crash++) {
      const rush = Array.from({ length: 40 }, async (_, turn) => {
        statuses.add((await clients[turn % 2]!.post('/generate', { input: 'hey you' })).status);
      });
      await Promise.any(rush);
      postgres.stop('immediate');
      await Promise.all(rush);
      postgres.start();
    }
    expect([...statuses].sort()).toEqual([200, 503]);

    for (const client of clients) expect((await client.post('/generate', { input: 'hey' })).status).toBe(200);
    const rows = await queryPostgres(
      postgres.url,
      'select from usage where messages_used <> (select count(*) from history where user_id = usage.user_id)',
    );
    expect(rows).toEqual([]);
  });

  test('a database user who may not create tables is told so in one line', async () => {
    await queryPostgres(postgres.url, 'create role guest login');
    const server = commands.run('serve', {
      ...settings,
      DATABASE_URL: postgres.url.replace('postgres@', 'guest@'),
    });
    expect(await server.exitCode).toBe(1);
    expect(server.output()).toMatch(/^Cannot set up the database in DATABASE_URL: permission denied.*\n$/);
  });

  test("it refuses Expo Go's id for Sign in with Apple", async () => {
    const server = commands.run('serve', { ...settings, APPLE_CLIENT_ID: 'host.exp.Exponent' });
    expect(await server.exitCode).toBe(1);
    expect(server.output()).toContain('APPLE_CLIENT_ID');
  });
});
