import { createTransport } from 'nodemailer';
import type { Mailer } from '../../dependencies.ts';
import type { Settings } from '../../settings.ts';
import { SIGN_IN_MINUTES } from './sessions.ts';

const TIMEOUT_MS = 10_000;

export function smtpMailer(settings: Settings): Mailer {
  const transport = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    printsInTerminal: false,
    async send({ to, code, link }) {
      const from = settings.MAIL_FROM ?? `Reply Coach <no-reply@${new URL(link).hostname}>`;
      const paragraphs = [
        `Your sign-in code is ${code}`,
        `Type it into the app, or open this link on the device where you asked to sign in:\n${link}`,
        `The code and the link work once, for ${SIGN_IN_MINUTES} minutes. Do not share them.`,
        'If you did not ask to sign in, you can ignore this e-mail.',
      ];
      await transport.sendMail({
        from,
        to,
        subject: 'Sign in to Reply Coach',
        text: paragraphs.join('\n\n'),
      });
    },
  };
}
