import { randomUUID } from 'node:crypto';
import type { ProfileInput } from '@reply-coach/core';
import { addYears } from 'date-fns/addYears';
import { eq } from 'drizzle-orm';
import { startStandIn } from '../../stand-in/src/index.ts';
import type { OpenDatabase } from '../src/db/database.ts';
import { usage } from '../src/db/schema/usage.ts';
import type { Dependencies, SignInMail } from '../src/dependencies.ts';
import { startSession } from '../src/features/auth/sessions.ts';
import { saveEntitlement } from '../src/features/billing/queries.ts';
import { testPurchaseRoutes } from '../src/features/billing/routes.ts';
import { buildServer } from '../src/http/server.ts';
import { type Environment, readSettings } from '../src/settings.ts';
import { type ApiClient, apiClient } from './client.ts';
import { openTestDatabase } from './database.ts';

export const PROFILE: ProfileInput = {
  displayName: 'Jordan',
  gender: 'man',
  interestedIn: 'women',
  age: 29,
  goal: 'relationship',
  voiceSamples: ['haha ok that is fair', 'tacos on thursday?'],
  coachName: 'Milo',
  timeZone: 'UTC',
  aiConsent: true,
};

/** Follows real time until a test moves it. */
function testClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    set: (time: Date | string) => void (offset = new Date(time).getTime() - Date.now()),
    advance: (milliseconds: number) => void (offset += milliseconds),
    reset: () => void (offset = 0),
  };
}

/**
 * The real server on a free port, with its own stand-in, and its own database unless one is given.
 * A test file gets one from `serverForFile`, and gives each test a new user.
 */
export async function startTestServer(environment: Environment = {}, shared?: Pick<OpenDatabase, 'db'>) {
  const database = shared ? { db: shared.db, close: async () => {} } : await openTestDatabase();
  const { db } = database;
  const standIn = await startStandIn();
  const clock = testClock();
  const mails: SignInMail[] = [];
  const logs: string[] = [];
  const dependencies: Dependencies = {
    settings: readSettings({
      PUBLIC_URL: 'https://coach.example',
      AI_BASE_URL: standIn.url,
      AI_MODEL: 'stand-in',
      IMAGE_BASE_URL: standIn.url,
      IMAGE_MODEL: 'stand-in',
      ...environment,
    }),
    db,
    mailer: { printsInTerminal: false, send: async (mail) => void mails.push(mail) },
    now: clock.now,
  };
  const server = await buildServer(dependencies, {
    extraFeatures: [testPurchaseRoutes],
    logStream: { write: (line) => logs.push(line) },
  });
  const url = await server.listen({ port: 0, host: '127.0.0.1' });

  /** A new user who has not been through onboarding. */
  async function signIn(email = `${randomUUID()}@example.com`) {
    const { sessionToken, userId } = await startSession(dependencies, { provider: 'email', subject: email });
    return { ...apiClient(url, sessionToken), id: userId, email, token: sessionToken };
  }

  /** A new user, signed in and onboarded. */
  async function newUser({
    premium = false,
    ...answers
  }: Partial<ProfileInput> & { premium?: boolean } = {}) {
    const user = await signIn();
    const { status, body } = await user.put('/profile', { ...PROFILE, ...answers });
    if (status !== 200) throw new Error(`Onboarding failed: ${body.message}`);
    if (premium) {
      const expiresAt = addYears(clock.now(), 1);
      await saveEntitlement(db, { userId: user.id, plan: 'yearly', inTrial: false, expiresAt });
    }
    return user;
  }

  /** Puts the user's counts where a test needs them, such as `{ messagesUsed: 14 }`. */
  async function setUsage(user: ApiClient & { id: string }, counts: Partial<typeof usage.$inferInsert>) {
    await user.get('/usage');
    await db.update(usage).set(counts).where(eq(usage.userId, user.id));
  }

  async function close() {
    await standIn.close();
    await server.close();
    await database.close();
  }

  return {
    url,
    db,
    dependencies,
    standIn,
    clock,
    mails,
    logs,
    anonymous: apiClient(url),
    signIn,
    newUser,
    setUsage,
    close,
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['newUser']>>;
