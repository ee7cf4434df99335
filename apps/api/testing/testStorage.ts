import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export const postgresUrl = process.env.TEST_DATABASE_URL || undefined;

export async function onPostgres(statement: string, values?: unknown[]) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  return client.query(statement, values).finally(() => client.end());
}

/** An empty data folder, and with TEST_DATABASE_URL an empty PostgreSQL database in place of PGlite. */
export async function createTestStorage() {
  const folder = await mkdtemp(join(tmpdir(), 'potato-test-'));
  const name = `potato_test_${randomUUID().replaceAll('-', '')}`;
  const env = { DATA_DIR: folder, DATABASE_URL: '' };
  if (postgresUrl) {
    await onPostgres(`create database ${name}`);
    env.DATABASE_URL = Object.assign(new URL(postgresUrl), { pathname: name }).href;
  }
  return {
    folder,
    env,
    async remove() {
      if (postgresUrl) await onPostgres(`drop database ${name} with (force)`);
      await rm(folder, { recursive: true, force: true });
    },
  };
}

export type TestStorage = Awaited<ReturnType<typeof createTestStorage>>;
