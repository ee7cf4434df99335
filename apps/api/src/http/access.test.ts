import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, expect, it } from 'vitest';
import { clientOf, type Client, type Grower } from '../../testing/client.ts';
import { blackPhoto, loadRealDiagnoser } from '../../testing/samples.ts';
import { seedAlert, seedAnalysis, seedField } from '../../testing/seed.ts';
import { useTestServer } from '../../testing/testServer.ts';

const PUBLIC = ['GET /health', 'GET /service', 'POST /auth/request-code', 'POST /auth/verify'];
/** Valid for every route that takes an id, so that only access can be the reason for a refusal. */
const BODY = { correct: true, questionId: 'spreading', value: 'no', text: 'frost', name: 'Mine' };

const server = useTestServer({ loadDiagnoser: loadRealDiagnoser });
let routes: { method: string; path: string; name: string; operation: any }[];

beforeAll(async () => {
  const { paths } = (await server.anonymous.get('/openapi.json')).body;
  routes = Object.entries<object>(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([verb, operation]) => {
      const method = verb.toUpperCase();
      return { method, path, name: `${method} ${path}`, operation };
    }),
  );
});

/** A grower with one of everything, and a way to call any route on those records. */
async function settledGrower() {
  const owner = await server.signIn();
  const fields = await seedField(owner);
  const analyses = await seedAnalysis(server, owner.id, undefined, fields);
  await owner.post(`/analyses/${analyses}/rating`, BODY);
  const ids: Record<string, string> = {
    fields,
    analyses,
    admin: analyses,
    alerts: await seedAlert(server, fields),
    conversations: (await owner.post(`/analyses/${analyses}/conversations`)).body.id,
  };
  const call = (
    client: Client,
    { method, path }: (typeof routes)[0],
    body: unknown = BODY,
    query = '',
  ) =>
    client.request(
      method,
      path.replace(/{\w+}/, ids[path.split('/')[1]!]!) + query,
      ['GET', 'DELETE'].includes(method) ? undefined : body,
    );
  return { owner, ids, call };
}

it('refuses every route but four without a valid token', async () => {
  const { call } = await settledGrower();
  expect(routes.length).toBeGreaterThan(30);
  for (const client of [server.anonymous, clientOf(server.url, 'made-up')]) {
    for (const route of routes) {
      const refused = (await call(client, route)).status === 401;
      expect([refused, route.operation.security.length > 0], route.name).toEqual(
        Array(2).fill(!PUBLIC.includes(route.name)),
      );
    }
  }
});

it("hides a user's records from another, and Admin from growers", async () => {
  const { owner, ids, call } = await settledGrower();
  const stranger: Grower = await server.signIn();
  for (const route of routes) {
    if (route.path.startsWith('/admin')) {
      expect((await call(owner, route)).status, route.name).toBe(403);
    } else if (route.path.includes('{')) {
      expect((await call(stranger, route)).status, route.name).toBe(404);
      if (route.method !== 'DELETE')
        expect((await call(owner, route)).status, route.name).toBeLessThan(300);
    } else if (route.method === 'GET') {
      for (const query of ['', `?fieldId=${ids.fields}`]) {
        const shown = JSON.stringify((await call(stranger, route, undefined, query)).body);
        for (const id of [owner.id, ...Object.values(ids)])
          expect(shown, route.name).not.toContain(id);
      }
    }
  }
  expect((await stranger.upload(await blackPhoto(), { fieldId: ids.fields! })).status).toBe(404);
});

it('answers odd input on every route without a server error', async () => {
  const { owner, call } = await settledGrower();
  const odd = fc.oneof(
    fc.constantFrom(
      '\0',
      'a\0b',
      '\udc00',
      '__proto__',
      'constructor',
      '0000-00-00',
      '0000-01-01',
      1e308,
      -1,
    ),
    fc.string({ unit: 'binary' }),
    fc.jsonValue({ maxDepth: 2 }),
  );
  const lasting = routes.filter(
    ({ method, path }) => method !== 'DELETE' && path !== '/auth/sign-out',
  );
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...lasting), fc.nat(), odd, async (route, pick, value) => {
      const { parameters = [], requestBody } = route.operation;
      const names = [
        ...parameters.map(({ name }: any) => name),
        ...Object.keys(requestBody?.content['application/json']?.schema.properties ?? {}),
      ];
      const change = { [names[pick % names.length]]: value };
      const query = typeof value === 'string' ? `?${new URLSearchParams(change as any)}` : '';
      const { status } = await call(owner, route, { ...BODY, ...change }, query);
      expect(status, route.name).toBeLessThan(500);
    }),
    { seed: 1, numRuns: 400 },
  );
});

it('answers malformed requests in the same shape as any other error', async () => {
  const grower = await server.signIn();
  const refusals = [
    [400, grower.patch('/me', '{"locale":')],
    [400, grower.patch('/me', '['.repeat(50_000) + ']'.repeat(50_000))],
    [400, grower.patch('/me', { pushToken: 'x'.repeat(200_000) })],
    [400, grower.get('/analyses/%E0%A4')],
    [400, grower.get('/history?cursor=last')],
    [404, grower.get('/analyses/7')],
    [404, grower.post('/nowhere')],
    [405, grower.request('PUT', '/me', {})],
  ] as const;
  for (const [status, reply] of refusals) {
    const shape = { code: expect.stringMatching(/^[a-z_]+$/), message: expect.any(String) };
    expect([(await reply).status, (await reply).body]).toEqual([status, shape]);
  }
});

it('erases an account from every table and from the disk', async () => {
  const { owner, ids } = await settledGrower();
  expect((await owner.delete('/me')).status).toBe(204);
  expect((await owner.get('/me')).status).toBe(401);
  expect(existsSync(join(server.dataFolder, 'photos', owner.id))).toBe(false);

  const query = async (statement: string) =>
    ((await server.db.execute(sql.raw(statement))) as any).rows;
  const tables = await query("select tablename from pg_tables where schemaname = 'public'");
  expect(tables.length).toBeGreaterThan(10);
  for (const { tablename } of tables) {
    const stored = JSON.stringify(await query(`select t::text from ${tablename} t`));
    for (const trace of [owner.id, owner.email, ...Object.values(ids)]) {
      expect(stored, tablename).not.toContain(trace);
    }
  }
});
