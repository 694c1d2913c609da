import { spawnSync } from 'node:child_process';
import { startPostgres } from '../server/test/postgres.ts';

const postgres = await startPostgres();
// Ctrl+C ends the tests, but not this process, which has a server to remove.
process.on('SIGINT', () => {});

const filters = process.argv.length > 2 ? process.argv.slice(2) : ['server/'];
const { status } = spawnSync('vitest', ['run', ...filters], {
  stdio: 'inherit',
  env: { ...process.env, TEST_POSTGRES_URL: postgres.url },
});
postgres.remove();
process.exitCode = status ?? 1;
