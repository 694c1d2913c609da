import fastify from 'fastify';
import { startAppleServer } from '../../server/test/apple.ts';
import { startTestServer } from '../../server/test/harness.ts';

// The real server and the stand-in, in a process of their own, since jest's presets replace Node's globals.
const apple = await startAppleServer();
const server = await startTestServer(apple.settings);

// What the world outside the app would provide: a mailbox, an account and Apple's signature.
const outside = fastify();
outside.post('/mail', ({ body }) => server.mails.findLast(({ to }) => to === body.email));
outside.post('/session', async ({ body }) => {
  const { token, id } = await server.newUser(body);
  return { sessionToken: token, userId: id };
});
outside.post('/apple', async ({ body }) => ({
  identityToken: await apple.identityToken(body),
  authorizationCode: apple.authorizationCode(body.sub),
}));

process.on('disconnect', () => process.exit());
process.send({ apiUrl: server.url, outsideUrl: await outside.listen({ port: 0, host: '127.0.0.1' }) });
