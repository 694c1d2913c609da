import type { Database } from './db/database.ts';
import type { Settings } from './settings.ts';

export interface SignInMail {
  to: string;
  code: string;
  link: string;
}

export interface Mailer {
  printsInTerminal: boolean;
  send(mail: SignInMail): Promise<void>;
}

/** Everything that a feature takes from the outside world. */
export interface Dependencies {
  settings: Settings;
  db: Database;
  mailer: Mailer;
  now(): Date;
}
