import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { expect, it, onTestFinished, vi } from 'vitest';
import { atOnce, outcomeOf } from '../../testing/client.ts';
import { blackPhoto, loadRealDiagnoser } from '../../testing/samples.ts';
import { startTestServer } from '../../testing/testServer.ts';
import { createTestStorage, postgresUrl } from '../../testing/testStorage.ts';

/** Stands between the server and the test's own database, and can cut every connection. */
async function startRelay(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  let isCut = false;
  const relay = createServer((near) => {
    if (isCut) return near.destroy();
    const far = connect(target);
    for (const socket of [near, far]) {
      sockets.add(socket.setNoDelay().on('error', () => undefined));
      socket.on('close', () => [near, far].forEach((end) => end.destroy()));
    }
    near.pipe(far).pipe(near);
  }).unref();
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
  return {
    url: url.href,
    cut() {
      isCut = true;
      sockets.forEach((socket) => socket.destroy());
    },
    mend: () => (isCut = false),
  };
}

it.runIf(postgresUrl)(
  'answers 503 while PostgreSQL is away, and then finishes the analysis that it had in hand',
  async () => {
    const storage = await createTestStorage();
    onTestFinished(storage.remove);
    const relay = await startRelay(storage.env.DATABASE_URL);
    const server = await startTestServer({
      env: { DATABASE_URL: relay.url },
      loadDiagnoser: loadRealDiagnoser,
    });
    onTestFinished(server.stop);
    const [grower, photo] = [await server.signIn(), await blackPhoto()];

    const { diagnoser } = server.context;
    const see = diagnoser.see;
    let release!: () => void;
    const held = new Promise<void>((resolve) => (release = resolve));
    const seeing = vi
      .spyOn(diagnoser, 'see')
      .mockImplementationOnce((...args) => held.then(() => see(...args)));
    const acknowledged = await grower.upload(photo);
    await vi.waitUntil(() => seeing.mock.calls.length > 0, 10_000);
    relay.cut();
    release();

    const replies = await Promise.all([
      grower.get('/health'),
      grower.get('/me'),
      grower.upload(photo),
      grower.post('/auth/request-code', { email: grower.email }),
    ]);
    for (const { status, body, headers } of replies) {
      expect([status, body.code, headers.has('retry-after')]).toEqual([503, 'unavailable', true]);
    }
    await vi.waitUntil(() => server.logs.join('').includes('could not be stored'), 10_000);
    relay.mend();

    // Connections that break just as a transaction begins must not be lost to the pool.
    for (let round = 0; round < 5; round++) {
      await atOnce(10, () => server.db.transaction(async () => undefined));
      const broken = atOnce(10, () =>
        server.db.transaction(async () => undefined).catch(() => undefined),
      );
      relay.cut();
      await broken;
      relay.mend();
    }

    expect((await outcomeOf(grower, acknowledged)).status).toBe('unevaluable');
    expect((await grower.get('/me')).body.freeAnalysesUsed).toBe(0);
    expect((await grower.get('/analyses')).body.items).toHaveLength(1);
  },
  120_000,
);
