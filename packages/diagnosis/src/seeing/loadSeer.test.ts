import { readFileSync } from 'node:fs';
import { sum } from 'es-toolkit';
import sharp, { type Sharp } from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { sharedMissing, sharedPath } from '../../../../testing/shared.ts';
import { dataPath } from '../dataFolder.ts';
import { loadKnowledge } from '../knowledge/knowledge.ts';
import { resolveModelDir } from '../models/modelDir.ts';
import { loadSeer } from './loadSeer.ts';
import type { Seer } from './sight.ts';

const BLIGHT = 'holeta/late_blight/1.jpg';
const HEALTHY = 'holeta/healthy/1.jpg';
const SCAB = 'faria-web-tubers/common_scab/1.jpg';

let seer: Seer;
beforeAll(async () => {
  seer = await loadSeer({ modelDir: resolveModelDir() });
});

const photo = (file: string) => readFileSync(sharedPath('photos', file));
const edited = (file: string, edit: (image: Sharp) => Sharp) => edit(sharp(photo(file))).toBuffer();
const flat = (background: string, side = 900) =>
  sharp({ create: { width: side, height: side, channels: 3, background } }).jpeg();

async function answer(bytes: Buffer, scope: 'leaf' | 'tuber' | 'field' = 'leaf') {
  const look = await seer.see(bytes, scope);
  if (!look.evaluable) return { first: look.rejectReason };
  const [[first, share]] = Object.entries(look.sight.causes).sort((a, b) => b[1] - a[1]);
  return { first, share, ...look.sight };
}

it('names only signs that the knowledge base has', () => {
  const { signs } = JSON.parse(readFileSync(dataPath('models/seeing/head.json'), 'utf8'));
  const knowledge = loadKnowledge();
  expect(signs.map((sign: string) => knowledge.fact(sign).id)).toEqual(signs);
});

it('refuses a black frame, a blank frame and a page of lines', async () => {
  expect(await answer(await flat('#111').toBuffer())).toEqual({ first: 'too_dark' });
  expect(await answer(await flat('#6a4').toBuffer())).toEqual({ first: 'blurry' });
  const rows = Array.from({ length: 20 }, (_, at) => `M40 ${40 * at + 50}h800m-${at * 37} 0v30`);
  const lines = `<svg width="900" height="900"><path stroke="navy" stroke-width="5" d="${rows.join('')}"/></svg>`;
  const page = flat('white').composite([{ input: Buffer.from(lines) }]);
  expect(await answer(await page.toBuffer())).toEqual({ first: 'not_potato' });
});

it('throws for a file that is no image, and carries on', async () => {
  await expect(seer.see(Buffer.from('notes'), 'leaf')).rejects.toMatchObject({
    code: 'not_an_image',
  });
  expect(await answer(await flat('#111').toBuffer())).toEqual({ first: 'too_dark' });
});

describe.skipIf(sharedMissing)('with real photos', () => {
  it('keeps answers apart when photos arrive together', async () => {
    const files = [BLIGHT, HEALTHY, SCAB, 'houses/not_potato/1.jpg'];
    const answers = await Promise.all(files.map((file) => answer(photo(file))));
    expect(answers.map(({ first }) => first)).toEqual([
      'late_blight',
      'healthy',
      'common_scab',
      'not_potato',
    ]);
    expect(sum(Object.values(answers[0].causes))).toBeCloseTo(1, 3);
    expect(answers[0].signs.dark_blotches).toBeGreaterThan(0.7);
    expect(answers[1].signs.dark_blotches ?? 0).toBeLessThan(0.2);
  });

  it('goes by the photo when the scope is wrong', async () => {
    expect(await answer(photo(SCAB), 'leaf')).toMatchObject({
      first: 'common_scab',
      scope: 'tuber',
    });
    expect(await answer(photo(BLIGHT), 'tuber')).toMatchObject({
      first: 'late_blight',
      scope: 'leaf',
    });
  });

  it.each<[string, string, (image: Sharp) => Sharp]>([
    ['enlarged to 12 megapixels', 'late_blight', (image) => image.resize(4000)],
    ['small but clear', 'late_blight', (image) => image.resize(128)],
    ['in CMYK', 'late_blight', (image) => image.toColourspace('cmyk')],
    ['in dull light', 'late_blight', (image) => image.linear(0.5)],
    ['out of focus', 'blurry', (image) => image.blur(6)],
    ['taken at night', 'too_dark', (image) => image.linear(0.1)],
  ])('late blight %s is %s', async (_, first, edit) => {
    expect(await answer(await edited(BLIGHT, edit))).toMatchObject({ first });
  });

  it('accepts a sharp leaf on a soft background', async () => {
    const input = await edited(BLIGHT, (image) => image.resize(500));
    const scene = await edited('shabrina/healthy/1.jpg', (image) =>
      image.resize(900).blur(20).composite([{ input }]),
    );
    expect(await answer(scene)).toMatchObject({ first: 'late_blight' });
  });

  it('asks for a closer photo of a speck', async () => {
    const input = await edited(BLIGHT, (image) => image.resize(90));
    const scene = await flat('#876').composite([{ input }]).toBuffer();
    expect(await answer(scene)).toEqual({ first: 'subject_too_small' });
  });

  it('finds one sick plant in a field, without claiming to be sure', async () => {
    const field = async (files: string[]) => {
      const cells = await Promise.all(
        files.map((file) => edited(file, (image) => image.resize(300, 300))),
      );
      return answer(
        await sharp(cells, { join: { across: 3 } })
          .jpeg()
          .toBuffer(),
        'field',
      );
    };
    const plants = Array.from({ length: 9 }, (_, at) => `carchi-drone/healthy/${at + 1}.jpg`);
    expect(await field(plants)).toMatchObject({ first: 'healthy', extent: 0 });
    const sick = await field(plants.with(5, 'plantdoc/late_blight/28.jpg'));
    expect(sick).toMatchObject({ first: 'late_blight', scope: 'field', extent: 1 / 9 });
    expect(sick.share).toBeLessThan(0.6);
  });
});
