import { PGlite } from '@electric-sql/pglite';
import { readdirSync } from 'node:fs';
import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { dailyWeather } from '../../src/db/tables/fields.table.ts';
import { outcomeOf } from '../client.ts';
import { loadRealDiagnoser } from '../samples.ts';
import { startTestServer } from '../testServer.ts';
import { createTestStorage, type TestStorage } from '../testStorage.ts';

const RELEASES = readdirSync(import.meta.dirname).filter((name) => /^\d/.test(name));

/** Makes the waiting photo's job due, whatever this machine's clock says. */
const MAKE_DUE = `update pgboss.job set start_after = now() - interval '1 hour',
  keep_until = now() + interval '1 day' where name = 'analyse'`;

async function restore(release: string, { folder, env }: TestStorage): Promise<void> {
  await cp(join(release, 'photos'), join(folder, 'photos'), { recursive: true });
  const dump = (await readFile(join(release, 'database.sql'), 'utf8')) + MAKE_DUE;
  if (env.DATABASE_URL) {
    const client = new pg.Client(env.DATABASE_URL);
    await client.connect();
    await client.query(dump).finally(() => client.end());
    return;
  }
  const lite = await PGlite.create(join(folder, 'database'));
  await lite.exec(dump).finally(() => lite.close());
  // A PGlite built on another major version of PostgreSQL cannot open the folders that users have.
  expect(await readFile(join(folder, 'database/PG_VERSION'), 'utf8')).toBe('19\n');
}

it.each(RELEASES)('opens everything that release %s stored', async (version) => {
  const release = join(import.meta.dirname, version);
  const expected = JSON.parse(await readFile(join(release, 'expected.json'), 'utf8'));
  const storage = await createTestStorage();
  onTestFinished(storage.remove);
  await restore(release, storage);
  const server = await startTestServer({ env: storage.env, loadDiagnoser: loadRealDiagnoser });
  onTestFinished(server.stop);
  const grower = await server.signIn(expected.email);

  for (const [path, reply] of Object.entries<object>(expected.replies)) {
    expect((await grower.get(path)).body, path).toMatchObject(reply);
  }
  const resumed = await outcomeOf(grower, await grower.get(`/analyses/${expected.queued}`));
  expect(resumed).toMatchObject({ status: 'unevaluable', rejectReason: 'too_dark' });
  for (const { id, photoUri } of (await grower.get('/analyses')).body.items) {
    const stored = await readFile(join(release, 'photos', grower.id, `${id}.jpg`));
    expect((await grower.get(photoUri)).body).toEqual(stored);
  }
  expect(await server.db.$count(dailyWeather)).toBeGreaterThan(30);
  expect((await grower.get('/history')).body.items).toHaveLength(4);
  expect((await grower.get('/admin/ratings')).body.items).toHaveLength(1);
  expect((await grower.get(`/analyses/${expected.diagnosed}/record`)).status).toBe(200);
  const message = { contextTags: ['wind'] };
  expect((await grower.post(`/conversations/${expected.chat}/messages`, message)).status).toBe(200);
});
