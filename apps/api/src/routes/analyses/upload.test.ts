import { MAX_UPLOAD_BYTES } from '@potato/core';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { atOnce, countStatus, outcomeOf, type Grower } from '../../../testing/client.ts';
import {
  blackPhoto,
  blightPhoto,
  loadRealDiagnoser,
  sharedMissing,
} from '../../../testing/samples.ts';
import { seedField } from '../../../testing/seed.ts';
import { useTestServer } from '../../../testing/testServer.ts';
import { MAX_BACKLOG } from '../../analyses/acceptUpload.ts';
import { analyseJob } from '../../analyses/analyse.job.ts';
import { analyses } from '../../db/tables/analyses.table.ts';
import { discardPhotosJob } from '../../photos/discardPhotos.job.ts';
import { grantPro } from '../../users/grants.ts';

const server = useTestServer({ loadDiagnoser: loadRealDiagnoser });
afterEach(() => vi.restoreAllMocks());

const used = async (grower: Grower) => (await grower.get('/me')).body.freeAnalysesUsed;
const storedPhotos = (grower: Grower) =>
  readdir(join(server.dataFolder, 'photos', grower.id)).catch(() => []);
const diagnose = async (grower: Grower, ...upload: Parameters<Grower['upload']>) =>
  outcomeOf(grower, await grower.upload(...upload));

describe.skipIf(sharedMissing)('a photo of late blight', () => {
  it('is diagnosed as urgent, and costs one free analysis', async () => {
    const grower = await server.signIn();
    const analysis = await diagnose(grower, blightPhoto());
    expect(analysis).toMatchObject({
      status: 'done',
      evaluable: true,
      countedAsFree: true,
      revision: 1,
    });
    expect(analysis.findings[0]).toMatchObject({ label: 'late_blight', urgency: 'URGENT' });
    expect((await grower.get('/analyses')).body).toEqual({ items: [analysis], nextCursor: null });
    expect(await used(grower)).toBe(1);
  });

  it('gets the same answer however it was saved', async () => {
    const grower = await server.signIn();
    await grantPro(server.context, { email: grower.email, days: 1 });
    const image = () => sharp(blightPhoto());
    const forms = [
      image().rotate(-90).withMetadata({ orientation: 6 }).jpeg({ quality: 95 }),
      image().resize(4000, 3000, { fit: 'fill' }).jpeg({ progressive: true }),
      image().toColourspace('cmyk').jpeg({ quality: 95 }),
      image().ensureAlpha().png(),
      image().webp({ quality: 95 }),
    ];
    for (const form of forms) {
      const analysis = await diagnose(grower, await form.toBuffer(), { filename: 'पत्ती.txt' });
      expect(analysis).toMatchObject({ countedAsFree: false });
      expect(analysis.findings[0].label).toBe('late_blight');
    }
  });

  it("takes its field's stage, and outlives the field", async () => {
    const grower = await server.signIn();
    const fieldId = await seedField(grower, 'North', 'maturation');
    const { id, ...analysis } = await diagnose(grower, blightPhoto(), { fieldId });
    expect(analysis).toMatchObject({ fieldId, fieldName: 'North', stage: 'maturation' });
    expect((await grower.get(`/analyses?fieldId=${fieldId}`)).body.items).toHaveLength(1);
    await grower.delete(`/fields/${fieldId}`);
    expect((await grower.get(`/analyses/${id}`)).body).toMatchObject({
      fieldId: null,
      status: 'done',
    });
  });

  it("is dated by the grower's clock when it has no field", async () => {
    const grower = await server.signIn();
    const { id } = await diagnose(grower, blightPhoto(), { takenAt: '2024-05-17T21:00:00-06:00' });
    expect((await grower.get(`/analyses/${id}/record`)).body.text).toMatch(/\b17\b/);
  });

  it('is accepted exactly five times out of twelve at once', async () => {
    const grower = await server.signIn();
    const replies = await atOnce(12, () => grower.upload(blightPhoto()));
    expect([countStatus(replies, 200), countStatus(replies, 402)]).toEqual([5, 7]);
    expect(await used(grower)).toBe(5);
    expect(await storedPhotos(grower)).toHaveLength(5);
  });

  it('gets the last free analysis, although a dark photo was holding it', async () => {
    const grower = await server.signIn();
    await atOnce(4, () => diagnose(grower, blightPhoto()));
    const { diagnoser } = server.context;
    const see = diagnoser.see;
    vi.spyOn(diagnoser, 'see').mockImplementationOnce(async (...photo) => {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      return see(...photo);
    });
    const dark = grower.upload(await blackPhoto());
    await vi.waitUntil(async () => (await used(grower)) === 5, 10_000);
    expect((await grower.upload(blightPhoto())).status).toBe(200);
    await dark;
  });

  it('counts once when retried, at once or after the quota has run out', async () => {
    const grower = await server.signIn();
    const retry = () => grower.upload(blightPhoto(), {}, { 'Idempotency-Key': 'first' });
    const replies = await atOnce(6, retry);
    expect(await used(grower)).toBe(1);
    expect(await storedPhotos(grower)).toHaveLength(1);
    await atOnce(4, () => grower.upload(blightPhoto()));
    expect(new Set([...replies, await retry()].map(({ body }) => body.id)).size).toBe(1);
  });

  it('is deleted with its file, and gives no quota back', async () => {
    const grower = await server.signIn();
    const { id } = await diagnose(grower, blightPhoto());
    expect((await grower.delete(`/analyses/${id}`)).status).toBe(204);
    expect((await grower.get(`/analyses/${id}`)).status).toBe(404);
    expect([await used(grower), await storedPhotos(grower)]).toEqual([1, []]);
  });
});

it('gives tips for a black photo, and charges nothing', async () => {
  const grower = await server.signIn();
  const analysis = await diagnose(grower, await blackPhoto());
  expect(analysis).toMatchObject({ status: 'unevaluable', rejectReason: 'too_dark', findings: [] });
  expect(analysis.tips.length).toBeGreaterThan(0);
  expect([analysis.countedAsFree, await used(grower)]).toEqual([false, 0]);
  expect((await grower.post(`/analyses/${analysis.id}/conversations`)).body.code).toBe(
    'not_diagnosed',
  );
});

it('stores a photo without its EXIF, and serves a thumbnail', async () => {
  const grower = await server.signIn();
  const tagged = await sharp(await blackPhoto())
    .withExif({ IFD0: { Artist: 'Ana' } })
    .toBuffer();
  const { photoUri } = await diagnose(grower, tagged);
  const read = async (path: string) => sharp((await grower.get(path)).body).metadata();
  expect(await read(photoUri)).toMatchObject({ width: 640, format: 'jpeg' });
  expect((await read(photoUri)).exif).toBeUndefined();
  expect((await read(`${photoUri}?size=small`)).width).toBe(320);
});

it('keeps when a photo was taken, unless that cannot be', async () => {
  const [grower, photo] = [await server.signIn(), await blackPhoto()];
  const takenAt = async (takenAt: string) => (await grower.upload(photo, { takenAt })).body.takenAt;
  expect(await takenAt('2024-05-01T06:30:00+05:30')).toBe('2024-05-01T01:00:00.000Z');
  expect(await takenAt('2024-05-01')).toBe('2024-05-01T12:00:00.000Z');
  for (const impossible of ['0000-01-01T00:00:00Z', '9999-01-01', '']) {
    expect(Date.now() - Date.parse(await takenAt(impossible))).toBeLessThan(60_000);
  }
});

it('names what is wrong with a bad upload, and keeps and charges nothing', async () => {
  const [grower, photo] = [await server.signIn(), await blackPhoto()];
  const padded = (bytes: number) => Buffer.concat([photo], bytes);
  const huge = Buffer.from(photo);
  // The frame header follows its marker with a length, a depth, the height and the width.
  huge.writeUInt32BE(0x2af82af8, huge.indexOf(Buffer.from([0xff, 0xc0])) + 5);
  const refusals = [
    [400, 'empty_file', grower.upload(Buffer.alloc(0))],
    [400, 'not_an_image', grower.upload(Buffer.from('a shopping list'))],
    [400, 'damaged_image', grower.upload(photo.subarray(0, photo.length / 2))],
    [413, 'too_many_pixels', grower.upload(huge)],
    [413, 'photo_too_large', grower.upload(padded(MAX_UPLOAD_BYTES + 1))],
    [413, 'photo_too_large', grower.upload(padded(5 * MAX_UPLOAD_BYTES))],
    [400, 'invalid_input', grower.upload(photo, { scope: 'root' })],
    [400, 'invalid_input', grower.upload(photo, { takenAt: 'yesterday' })],
    [404, 'not_found', grower.upload(photo, { fieldId: randomUUID() })],
    [400, 'invalid_input', grower.post('/analyses', new FormData())],
    [400, 'invalid_input', grower.post('/analyses', { scope: 'leaf' })],
    [
      400,
      'invalid_input',
      grower.post('/analyses', '--x\r\n', { 'content-type': 'multipart/form-data; boundary=x' }),
    ],
  ] as const;
  for (const [status, code, reply] of refusals) {
    expect(await reply).toMatchObject({ status, body: { code } });
  }
  expect([await used(grower), await storedPhotos(grower)]).toEqual([0, []]);
  expect((await grower.upload(padded(MAX_UPLOAD_BYTES))).status).toBe(200);
});

describe('under faults', () => {
  it('fails a photo that breaks the model, and gives the free analysis back', async () => {
    const grower = await server.signIn();
    const see = vi.spyOn(server.context.diagnoser, 'see').mockRejectedValue(new Error('broken'));
    const analysis = await diagnose(grower, await blackPhoto());
    expect(analysis).toMatchObject({ status: 'failed', countedAsFree: false });
    expect([see.mock.calls.length, await used(grower)]).toEqual([3, 0]);
  });

  it('tries again after a passing fault, and refunds once if the job runs twice', async () => {
    const grower = await server.signIn();
    vi.spyOn(server.context.diagnoser, 'see').mockRejectedValueOnce(new Error('hiccup'));
    const { id, status } = await diagnose(grower, await blackPhoto());
    await analyseJob.run(server.context, { analysisId: id });
    expect([status, await used(grower)]).toEqual(['unevaluable', 0]);
  });

  it('acknowledges nothing on a full disk', async () => {
    const grower = await server.signIn();
    const noSpace = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    vi.spyOn(server.context.photos, 'save').mockRejectedValueOnce(noSpace);
    const { status, body, headers } = await grower.upload(await blackPhoto());
    expect([status, body.code, headers.has('retry-after')]).toEqual([507, 'storage_full', true]);
    expect([await used(grower), (await grower.get('/analyses')).body.items]).toEqual([0, []]);
  });

  it('stores no analysis without its job, and clears up the photo later', async () => {
    const [grower, { queue }] = [await server.signIn(), server.context];
    const kept = await diagnose(grower, await blackPhoto());
    const send = vi
      .spyOn(queue, 'send')
      .mockResolvedValueOnce()
      .mockRejectedValueOnce(new Error('cut'));
    expect((await grower.upload(await blackPhoto())).status).toBe(500);
    expect([await used(grower), (await grower.get('/analyses')).body.items]).toEqual([0, [kept]]);

    await discardPhotosJob.run(server.context, send.mock.calls[0]![1] as any);
    await discardPhotosJob.run(server.context, { userId: grower.id, analysisId: kept.id });
    expect(await storedPhotos(grower)).toEqual([`${kept.id}.jpg`]);
  });

  it('says when to come back while too many photos are waiting', async () => {
    const [busy, other, photo] = [await server.signIn(), await server.signIn(), await blackPhoto()];
    const waiting = {
      userId: busy.id,
      scope: 'leaf' as const,
      countedAsFree: false,
      takenAt: new Date(),
    };
    const addWaiting = (count: number) =>
      server.db.insert(analyses).values(Array(count).fill(waiting));
    const refusalFor = async (grower: Grower) => {
      const { status, headers } = await grower.upload(photo);
      return [status, headers.has('retry-after')];
    };
    await addWaiting(MAX_BACKLOG.user);
    expect([await refusalFor(busy), await refusalFor(other)]).toEqual([
      [429, true],
      [200, false],
    ]);
    await addWaiting(MAX_BACKLOG.server);
    expect(await refusalFor(other)).toEqual([503, true]);
    await busy.delete('/me');
  });
});
