import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { POSTGRES_URL } from '../../../test/database.ts';
import { callsWith } from '../../../test/everyFeature.ts';
import { serverForFile } from '../../../test/suite.ts';

const server = await serverForFile();

// PGlite runs one transaction at a time, so only PostgreSQL can deadlock.
test.runIf(POSTGRES_URL).each(['/account', '/chats', '/matches/{id}'])(
  'DELETE %s succeeds while a reply is being saved on the match',
  async (path) => {
    for (let delayMs = 0; delayMs < 10; delayMs++) {
      const { user, calls, send } = await callsWith(server, 'hello');
      const [saved, deleted] = await Promise.all([
        send('PATCH /history/{id}'),
        sleep(delayMs).then(() => user.delete(path.replace('{id}', calls['PATCH /matches/{id}']!.id!))),
      ]);
      expect([saved.status, deleted.status]).toEqual([expect.toBeOneOf([200, 401, 404]), 204]);
    }
  },
);
