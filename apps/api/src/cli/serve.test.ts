import { existsSync } from 'node:fs';
import { utimes } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { atOnce, clientOf, countStatus, outcomeOf, signIn } from '../../testing/client.ts';
import { runCommand, startCommand, startServerProcess } from '../../testing/command.ts';
import { startMailbox } from '../../testing/mailbox.ts';
import { blackPhoto, blightPhoto, sharedMissing } from '../../testing/samples.ts';
import { createTestStorage, onPostgres, postgresUrl } from '../../testing/testStorage.ts';

vi.setConfig({ testTimeout: 240_000 });

async function install() {
  const [storage, mailbox] = await Promise.all([createTestStorage(), startMailbox()]);
  onTestFinished(async () => void (await Promise.all([storage.remove(), mailbox.stop()])));
  return { mailbox, folder: storage.folder, env: { ...storage.env, SMTP_URL: mailbox.url } };
}

it('names each setting that is missing or wrong', async () => {
  const missing = await runCommand(['serve']);
  expect(missing).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/SMTP_URL.*WEATHER_URL/s),
  });
  const wrong = await runCommand(['serve'], {
    SMTP_URL: 'mail',
    WEATHER_URL: 'no',
    PORT: 'eighty',
  });
  expect(wrong.stderr).toMatch(/^PORT: .*\nSMTP_URL: must be.*\nWEATHER_URL: must be.*off\n$/);
});

describe.skipIf(postgresUrl)('a PGlite folder', () => {
  it('refuses a second server, but takes commands while the first runs', async () => {
    const { env, mailbox } = await install();
    const trial = await startServerProcess(env, 'trial');
    const grower = await signIn(trial.url, mailbox);
    const [second, operator, pro, unknown] = await Promise.all([
      runCommand(['trial'], env),
      runCommand(['operator', grower.email], env),
      runCommand(['pro', grower.email, '--days', '30'], env),
      runCommand(['pro', 'nobody@example.org'], env),
    ]);
    expect(second).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('Another process'),
    });
    expect(unknown).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('No account') });
    expect([operator.exitCode, pro.exitCode]).toEqual([0, 0]);
    expect((await grower.get('/me')).body).toMatchObject({ role: 'operator', plan: 'pro' });

    expect((await trial.signal('SIGINT')).exitCode).toBe(0);
    expect((await runCommand(['operator', grower.email, '--revoke'], env)).stdout).toContain(
      'a grower',
    );
  });

  it('opens after its first start was killed', async () => {
    const { env, folder } = await install();
    const first = startCommand(['operator', 'a@example.org'], env);
    const isBegun = () =>
      ['database', 'database.new'].some((name) => existsSync(join(folder, name, 'PG_VERSION')));
    await vi.waitUntil(isBegun, { timeout: 60_000, interval: 2 });
    await first.signal('SIGKILL');
    // Spares this test the wait for the dead lock to go stale.
    await utimes(join(folder, 'database.lock'), 0, 0);
    expect((await runCommand(['operator', 'a@example.org'], env)).stderr).toContain('No account');
  });
});

it.skipIf(sharedMissing)(
  'loses nothing and counts nothing twice across kill -9 and SIGTERM',
  async () => {
    const { env, mailbox } = await install();
    const killed = await startServerProcess(env);
    const growers = await atOnce(3, () => signIn(killed.url, mailbox));
    const clientsOf = (url: string) => growers.map(({ token }) => clientOf(url, token));
    const uploadAll = (url: string) =>
      clientsOf(url).flatMap((client) =>
        ['a', 'b', 'c', 'd'].map((key) =>
          client.upload(blightPhoto(), {}, { 'Idempotency-Key': key }),
        ),
      );

    const cutShort = uploadAll(killed.url).map((upload) => upload.catch(() => null));
    await Promise.race(cutShort);
    await killed.signal('SIGKILL');
    const acknowledged = (await Promise.all(cutShort)).flatMap((reply) => reply?.body.id ?? []);

    const restarted = await startServerProcess(env);
    const retried = (await Promise.all(uploadAll(restarted.url))).map(({ body }) => body.id);
    expect(retried).toEqual(expect.arrayContaining(acknowledged));
    for (const client of clientsOf(restarted.url)) {
      const { items } = (await client.get('/analyses')).body;
      expect([items.length, (await client.get('/me')).body.freeAnalysesUsed]).toEqual([4, 4]);
      for (const body of items) {
        expect(await outcomeOf(client, { body })).toMatchObject({ status: 'done', revision: 1 });
      }
    }

    const [client] = clientsOf(restarted.url);
    const inHand = client!.upload(blightPhoto());
    await vi.waitUntil(async () => (await client!.get('/me')).body.freeAnalysesUsed === 5, {
      timeout: 30_000,
      interval: 1,
    });
    const { exitCode, stdout, stderr } = await restarted.signal('SIGTERM');
    expect([exitCode, stdout, (await inHand).status]).toEqual([0, '', 200]);
    expect(stderr).not.toMatch(/"level":50/);
    for (const { token } of growers) expect(stderr).not.toContain(token);
  },
);

describe.runIf(postgresUrl)('PostgreSQL', () => {
  it.skipIf(sharedMissing)(
    'holds quotas and limits across two servers that start together',
    async () => {
      const { env, mailbox } = await install();
      const servers = await atOnce(2, () => startServerProcess(env));
      const { token, email } = await signIn(servers[0]!.url, mailbox);
      const either = (at: number) => clientOf(servers[at % 2]!.url, token);

      const uploads = await atOnce(12, (at) => either(at).upload(blightPhoto()));
      expect([countStatus(uploads, 200), countStatus(uploads, 402)]).toEqual([5, 7]);
      const done = await Promise.all(
        uploads
          .filter(({ status }) => status === 200)
          .map((upload, at) => outcomeOf(either(at), upload)),
      );
      const chats = await atOnce(5, (at) =>
        either(at).post(`/analyses/${done[at].id}/conversations`),
      );
      expect([countStatus(chats, 200), countStatus(chats, 402)]).toEqual([3, 2]);
      const codes = await atOnce(8, (at) => either(at).post('/auth/request-code', { email }));
      expect([countStatus(codes, 200), countStatus(codes, 429)]).toEqual([4, 4]);

      await servers[0]!.signal('SIGTERM');
      await runCommand(['pro', email], env);
      expect((await outcomeOf(either(1), await either(1).upload(await blackPhoto()))).status).toBe(
        'unevaluable',
      );
      for (const { photoUri } of done) expect((await either(1).get(photoUri)).status).toBe(200);
    },
  );

  it('migrates after a migration was killed halfway', async () => {
    const { env } = await install();
    // An uncommitted table of the same name holds the migration up at that statement.
    const rival = new pg.Client(env.DATABASE_URL);
    await rival.connect();
    await rival.query('begin; create table users ()');
    const first = startCommand(['operator', 'a@example.org'], env);
    const blocked = 'select from pg_stat_activity where $1 = any(pg_blocking_pids(pid))';
    await vi.waitUntil(
      async () => (await onPostgres(blocked, [(rival as any).processID])).rowCount,
      60_000,
    );
    await first.signal('SIGKILL');
    await rival.end();
    expect((await runCommand(['operator', 'a@example.org'], env)).stderr).toContain('No account');
  });
});
