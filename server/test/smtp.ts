import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. It wants a password, and knows nobody at `unknown.example`. */
export async function startSmtpServer() {
  const password = 'p@ss/word';
  const inbox = new Map<string, string>();
  const smtp = new SMTPServer({
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: (login, _session, done) =>
      login.password === password ? done(null, { user: login.username }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, _session, done) =>
      done(address.endsWith('@unknown.example') ? new Error(`No mailbox ${address}`) : null),
    async onData(stream, { envelope }, done) {
      inbox.set(envelope.rcptTo[0]!.address, (await text(stream)).replaceAll('=\r\n', ''));
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtp.server.address() as AddressInfo;

  return {
    url: `smtp://coach:${encodeURIComponent(password)}@127.0.0.1:${port}`,
    /** The latest mail to each address. */
    inbox,
    close: () => smtp.close(),
  };
}
