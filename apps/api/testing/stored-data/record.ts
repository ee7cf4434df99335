// Keeps what this release stores, for storedData.test.ts to open in every later one. Run it once for
// a release, with TEST_DATABASE_URL set and pg_dump on PATH, and never change an earlier folder.
import { shiftDay } from '@potato/core';
import { execFileSync } from 'node:child_process';
import { cp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import manifest from '../../../../package.json' with { type: 'json' };
import { acceptUpload } from '../../src/analyses/acceptUpload.ts';
import { photoTime } from '../../src/analyses/photoTime.ts';
import { openBackend } from '../../src/openBackend.ts';
import { grantOperator } from '../../src/users/grants.ts';
import { outcomeOf } from '../client.ts';
import { blackPhoto, loadRealDiagnoser } from '../samples.ts';
import { seedAnalysis } from '../seed.ts';
import { startTestServer } from '../testServer.ts';
import { createTestStorage, postgresUrl } from '../testStorage.ts';
import { startWeatherStub } from '../weatherStub.ts';

/** What was stored, as opposed to what is worded anew or depends on today's date. */
const STORED_KEYS = `items id createdAt authId locale units proUntil role pushToken freeAnalysesUsed
  freeChatsUsed lat lon regionLabel plantingDate stage variety areaHa fieldId fieldName riskLabel
  validFrom validTo scope status rejectReason revision findings label confidence urgency rating
  correct correctLabel note messages text contextTags`.split(/\s+/);

if (!postgresUrl) throw new Error('Set TEST_DATABASE_URL.');
const [storage, weather] = await Promise.all([createTestStorage(), startWeatherStub()]);
weather.weather = (offset) => offset === 2 && { tMin: -2 };
const server = await startTestServer({
  trial: true,
  env: { ...storage.env, WEATHER_URL: weather.url },
  loadDiagnoser: loadRealDiagnoser,
});
const grower = await server.signIn('ana@example.org');
const post = async (path: string, body?: object) => {
  const reply = await grower.post(path, body);
  if (reply.status !== 200) throw new Error(`${path}: ${reply.body.message}`);
  return reply.body;
};

await grower.patch('/me', { locale: 'es', units: 'F', pushToken: 'local' });
await grantOperator(server.context, { email: grower.email, revoke: false });
const field = await post('/fields', {
  name: 'उत्तर का खेत',
  lat: 27.2,
  lon: 78,
  stage: 'vegetative',
  variety: 'Kufri Bahar',
  areaHa: 1.5,
  plantingDate: shiftDay(new Date().toISOString().slice(0, 10), -30),
});
while ((await grower.get('/alerts')).body.items.length === 0) await sleep(100);
const photo = await blackPhoto();
const refused = await outcomeOf(grower, await grower.upload(photo));
const diagnosed = await seedAnalysis(server, grower.id, undefined, field.id);
const chat = await post(`/analyses/${diagnosed}/conversations`);
await post(`/conversations/${chat.id}/messages`, { text: 'Heló anoche', contextTags: ['frost'] });
await post(`/analyses/${diagnosed}/rating`, { correct: false, correctLabel: 'frost', note: 'Sí' });
await post('/billing/receipts', { receipt: `local:year:${field.id}` });

const replies: Record<string, unknown> = {};
for (const path of [
  '/me',
  '/fields',
  '/alerts',
  `/analyses/${refused.id}`,
  `/analyses/${diagnosed}`,
  `/conversations/${chat.id}`,
]) {
  replies[path] = JSON.parse(JSON.stringify((await grower.get(path)).body, STORED_KEYS));
}
await server.stop();

// With no server to work on it, this photo stays in the queue.
const backend = await openBackend(server.context.settings, server.context.log);
const queued = await acceptUpload({ ...server.context, ...backend }, grower.id, {
  photo,
  scope: 'tuber',
  fieldId: null,
  ...photoTime(undefined),
});
await backend.close();

const folder = join(import.meta.dirname, manifest.version);
const dump = execFileSync('pg_dump', ['--inserts', '--no-owner', storage.env.DATABASE_URL]);
const commentsAndPsqlLines = /\n*(^(--|\\(un)?restrict).*\n+)+/gm;
await cp(join(storage.folder, 'photos'), join(folder, 'photos'), { recursive: true });
await writeFile(join(folder, 'database.sql'), `${dump}`.replace(commentsAndPsqlLines, '\n'));
await writeFile(
  join(folder, 'expected.json'),
  `${JSON.stringify({ email: grower.email, queued, diagnosed, chat: chat.id, replies }, null, 2)}\n`,
);
await Promise.all([storage.remove(), weather.stop()]);
