import { generateKeyPairSync, randomUUID } from 'node:crypto';
import fastify from 'fastify';
import { exportJWK, jwtVerify, SignJWT } from 'jose';

const APPLE = 'https://appleid.apple.com';
const CLIENT_ID = 'com.example.replycoach';

/** Apple's key, token and revocation endpoints on loopback, as Apple's documentation describes them. */
export async function startAppleServer() {
  const appleKey = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const teamKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const subjectsByCode = new Map<string, string>();
  const state = { isDown: false, revoked: [] as string[] };

  function identityToken(
    claims: object,
    key: Parameters<SignJWT['sign']>[0] = appleKey.privateKey,
    header = {},
  ) {
    return new SignJWT({ iss: APPLE, aud: CLIENT_ID, exp: Math.floor(Date.now() / 1000) + 600, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: 'current', ...header })
      .sign(key);
  }

  function authorizationCode(subject: string) {
    const code = randomUUID();
    subjectsByCode.set(code, subject);
    return code;
  }

  const server = fastify();
  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(body as string))),
  );
  server.addHook('preHandler', async ({ body }: any, reply) => {
    if (state.isDown) return reply.code(503).send();
    if (!body) return;
    const expected = { issuer: 'TEAM', subject: body.client_id, audience: APPLE, algorithms: ['ES256'] };
    await jwtVerify(body.client_secret, teamKey.publicKey, expected);
  });
  server.get('/auth/keys', async () => ({
    keys: [{ ...(await exportJWK(appleKey.publicKey)), kid: 'current', alg: 'RS256', use: 'sig' }],
  }));
  server.post('/auth/token', async ({ body }: any, reply) => {
    const sub = subjectsByCode.get(body.code);
    if (!subjectsByCode.delete(body.code)) return reply.code(400).send({ error: 'invalid_grant' });
    return { id_token: await identityToken({ sub }), refresh_token: `refresh-${sub}` };
  });
  server.post('/auth/revoke', async ({ body }: any, reply) => {
    state.revoked.push(body.token);
    return reply.send();
  });

  const settings = {
    APPLE_BASE_URL: await server.listen({ port: 0, host: '127.0.0.1' }),
    APPLE_CLIENT_ID: CLIENT_ID,
    APPLE_TEAM_ID: 'TEAM',
    APPLE_KEY_ID: 'KEY',
    APPLE_PRIVATE_KEY: teamKey.privateKey.export({ type: 'pkcs8', format: 'pem' }) as string,
    APPLE_TOKEN_SECRET: randomUUID(),
  };
  return { settings, state, identityToken, authorizationCode, close: () => server.close() };
}

export type AppleServer = Awaited<ReturnType<typeof startAppleServer>>;
