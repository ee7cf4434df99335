import { sortBy } from 'es-toolkit';
import sharp, { type Sharp } from 'sharp';
import { editPicture } from '../../packages/diagnosis/src/photos/picture.ts';
import { draw, photoBytes, type Photo } from '../seeing/manifest.ts';
import { renderView, type View } from '../seeing/views.ts';
import { rate } from './photosFigures.ts';
import type { Answer, Judge } from './photosJudges.ts';

const SAMPLE = 20;
const COMPOSITES = 8;
const CELL = 336;

type Trial = [
  name: string,
  photos: Photo[],
  passes: (photo: Photo, index: number) => Promise<boolean>,
];

/** Nine pictures in a square, as a stand-in for a drone's view of a field. */
async function composite(cells: Buffer[]): Promise<Buffer> {
  const resized = cells.map((cell) => sharp(cell).resize(CELL, CELL).toBuffer());
  return sharp(await Promise.all(resized), { join: { across: 3 } })
    .jpeg()
    .toBuffer();
}

/** What no real test photo covers, tried on test photos that are altered or joined. */
export async function alteredFigures(
  judge: Judge,
  photos: Photo[],
): Promise<Record<string, string>> {
  const test = sortBy(
    photos.filter(({ split }) => split === 'test'),
    [({ file }) => draw(file)],
  );
  const sample = (holds: (photo: Photo) => boolean, count = SAMPLE) =>
    test.filter(holds).slice(0, count);
  const leaves = sample(({ source }) => source === 'shabrina');
  const drone = sample(({ source }) => source === 'carchi-drone', Infinity);
  const blight = sample(
    ({ source, label }) => source === 'plantdoc' && label === 'late_blight',
    COMPOSITES,
  );

  const edited = async (photo: Photo, edit: (image: Sharp) => Sharp) =>
    judge(
      await edit(sharp(photoBytes(photo)))
        .jpeg()
        .toBuffer(),
      photo.scope,
    );
  const rendered = async (photo: Photo, kind: View['kind']) => {
    const view = { ...photo, kind, round: 0, id: `evaluation ${photo.file}` };
    return editPicture(await renderView(view, photos))
      .jpeg()
      .toBuffer();
  };
  const field = async (index: number, patch?: Buffer) => {
    const cells = Array.from({ length: 9 }, (_, at) => drone[(index * 5 + at) % drone.length]);
    const healthy = cells.flatMap((cell) => (cell ? [photoBytes(cell)] : []));
    return judge(await composite(patch ? healthy.with(index, patch) : healthy), 'field');
  };
  const keepsAnswer = async (photo: Photo, { labels }: Answer) =>
    labels[0] === (await judge(photoBytes(photo), photo.scope)).labels[0];
  const findsDamage = ({ labels, refused }: Answer) => !refused && labels[0] !== 'healthy';

  const trials: Trial[] = [
    [
      'Blurred: refused as blurry',
      leaves,
      async (p) => (await edited(p, (image) => image.blur(3))).refused === 'blurry',
    ],
    [
      'Darkened: refused as too dark',
      leaves,
      async (p) => (await edited(p, (image) => image.linear(0.12))).refused === 'too_dark',
    ],
    [
      'Shrunk on a backdrop: refused as too small',
      leaves,
      async (p) => (await judge(await rendered(p, 'tiny'), 'leaf')).refused === 'subject_too_small',
    ],
    [
      'Foliage blackened: diagnosed as damage',
      leaves,
      async (p) => findsDamage(await judge(await rendered(p, 'blackened'), 'leaf')),
    ],
    [
      'Backdrop swapped: same answer',
      sample(({ source }) => source === 'holeta'),
      async (p) => keepsAnswer(p, await judge(await rendered(p, 'swapped'), 'leaf')),
    ],
    [
      'Tuber sent as a leaf: same answer',
      sample(({ scope }) => scope === 'tuber'),
      async (p) => keepsAnswer(p, await judge(photoBytes(p), 'leaf')),
    ],
    [
      'Leaf sent as a tuber: same answer',
      leaves,
      async (p) => keepsAnswer(p, await judge(photoBytes(p), 'tuber')),
    ],
    [
      'Composite field, all well: healthy',
      blight,
      async (_, index) => (await field(index)).labels[0] === 'healthy',
    ],
    [
      'Composite field, one ninth blighted: damage found',
      blight,
      async (p, index) => findsDamage(await field(index, photoBytes(p))),
    ],
    [
      'Composite field, one ninth blackened: damage found',
      drone.slice(0, COMPOSITES),
      async (p, index) => findsDamage(await field(index, await rendered(p, 'blackened'))),
    ],
  ];
  const results: Record<string, string> = {};
  for (const [name, tried, passes] of trials) {
    const passed = [];
    for (const [index, photo] of tried.entries()) passed.push(await passes(photo, index));
    results[name] = rate(passed, Boolean);
  }
  return results;
}
