import { sql } from 'drizzle-orm';
import { beforeAll, expect, it } from 'vitest';
import type { Grower } from '../../../testing/client.ts';
import { loadRealDiagnoser } from '../../../testing/samples.ts';
import { seedAlert, seedAnalysis, seedField } from '../../../testing/seed.ts';
import { useTestServer } from '../../../testing/testServer.ts';

const server = useTestServer({ loadDiagnoser: loadRealDiagnoser });
let grower: Grower;
const ids = {} as Record<'field' | 'blight' | 'healthy' | 'alert' | 'loose', string>;

const idOf = (item: any): string => item[item.kind].id;
const find = async (query: Record<string, string>) =>
  (await grower.get(`/history?${new URLSearchParams(query)}`)).body.items.map(idOf);

beforeAll(async () => {
  grower = await server.signIn();
  ids.field = await seedField(grower, 'São João 100%');
  ids.blight = await seedAnalysis(server, grower.id, { late_blight: 1 }, ids.field);
  ids.alert = await seedAlert(server, ids.field);
  ids.healthy = await seedAnalysis(server, grower.id, { healthy: 1 }, ids.field);
  ids.loose = await seedAnalysis(server, grower.id, { late_blight: 1 });

  const stranger = await server.signIn();
  await seedAlert(server, await seedField(stranger));
  await seedAnalysis(server, stranger.id);
});

it("mixes the user's analyses and alerts, newest first, and filters them", async () => {
  expect(await find({ q: '', cursor: '' })).toEqual([
    ids.loose,
    ids.healthy,
    ids.alert,
    ids.blight,
  ]);
  expect(await find({ fieldId: ids.field, urgency: 'URGENT' })).toEqual([ids.alert, ids.blight]);
  expect(await find({ urgency: 'NONE' })).toEqual([ids.healthy]);
});

it('searches the names that the user sees, without case or accents', async () => {
  expect(await find({ q: ' BLIGHT  sao ' })).toEqual([ids.blight]);
  expect(await find({ q: 'frost' })).toEqual([ids.alert]);
  expect(await find({ q: '%' })).toEqual([ids.healthy, ids.alert, ids.blight]);
  expect(await find({ q: 'tizon' })).toEqual([]);
  await grower.patch('/me', { locale: 'es' });
  expect(await find({ q: 'tizon tardio' })).toEqual([ids.loose, ids.blight]);
});

it('leaves out a deleted alert', async () => {
  await grower.delete(`/alerts/${ids.alert}`);
  expect(await find({})).not.toContain(ids.alert);
});

it('pages through 5,000 items, many from one instant, and meets each once', async () => {
  const hoarder = await server.signIn();
  const fieldId = await seedField(hoarder);
  const first = await seedAnalysis(server, hoarder.id);
  await server.db.execute(sql`
    insert into analyses (user_id, scope, status, counted_as_free, taken_at, created_at)
    select ${hoarder.id}::uuid, 'leaf', 'failed', false, now(), now() + (n % 7) * interval '1 ms'
    from generate_series(1, 4998) as n`);
  await seedAlert(server, fieldId);

  const seen: string[] = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await hoarder.get(`/history?limit=100&cursor=${cursor}`);
    seen.push(...body.items.map(idOf));
    cursor = body.nextCursor;
  }
  expect([seen.length, new Set(seen).size, seen.at(-1)]).toEqual([5000, 5000, first]);
});
