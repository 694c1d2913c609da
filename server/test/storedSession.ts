import type { TestUser } from './harness.ts';

/** What the web app keeps under `session` in local storage while this user is signed in. */
export function storedSession({ id, token }: Pick<TestUser, 'id' | 'token'>) {
  return JSON.stringify({ state: { session: { sessionToken: token, userId: id } }, version: 0 });
}
