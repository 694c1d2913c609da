import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import { MIGRATIONS_FOLDER, type OpenDatabase, openPglite, openPostgres } from '../src/db/database.ts';
import { sha256 } from '../src/secrets.ts';

/** Set by `npm run test:postgres`, whose throwaway server takes all the test databases with it. */
export const POSTGRES_URL = process.env.TEST_POSTGRES_URL;

export async function queryPostgres(url: string, query: string) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(query).finally(() => client.end())).rows;
}

export async function createPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await queryPostgres(POSTGRES_URL!, `create database ${name}`);
  return new URL(name, POSTGRES_URL).href;
}

/** Loading a dump is several times quicker than creating a database. */
async function migratedDump() {
  const version = sha256(JSON.stringify(readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER })));
  const file = join(import.meta.dirname, '../../node_modules/.cache/test-database', `${version}.tar`);
  if (!existsSync(file)) {
    const client = new PGlite();
    const { close } = await openPglite(client);
    const dump = await client.dumpDataDir('none');
    await close();
    const draft = `${file}.${randomUUID()}`;
    await mkdir(dirname(file), { recursive: true });
    await writeFile(draft, Buffer.from(await dump.arrayBuffer()));
    await rename(draft, file);
  }
  return new Blob([await readFile(file)]);
}

export async function openTestDatabase(): Promise<OpenDatabase> {
  return POSTGRES_URL
    ? openPostgres(await createPostgresDatabase())
    : openPglite(new PGlite({ loadDataDir: await migratedDump() }));
}
