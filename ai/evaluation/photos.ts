// Prints the photo figures of docs/photo-model.md, the product beside its baseline.
import { writeFile } from 'node:fs/promises';
import { groupBy, mapValues, sortBy } from 'es-toolkit';
import { draw, photoBytes, readManifest, type Photo } from '../seeing/manifest.ts';
import { alteredFigures } from './photosAltered.ts';
import { figures, isRight, type Outcome } from './photosFigures.ts';
import {
  baselineJudge,
  EVALUATION_CACHE,
  productJudge,
  rememberingEncoder,
  type Judge,
} from './photosJudges.ts';

/** Near-identical laboratory shots would otherwise flatter every overall figure. */
const MOST_OF_A_CLASS: Partial<Record<string, number>> = {
  plantvillage: 8,
  'pld-pakistan': 8,
  'mendeley-viral': 12,
  'mendeley-tuber': 12,
  holeta: 50,
};

function reportedPhotos(photos: Photo[]): Photo[] {
  const test = photos.filter(
    ({ split, labelled_by }) => split === 'test' && labelled_by === 'source',
  );
  const shuffled = sortBy(test, [({ file }) => draw(file)]);
  return Object.values(groupBy(shuffled, ({ source, label }) => `${source}/${label}`)).flatMap(
    (members) => members.filter(({ source }, at) => at < (MOST_OF_A_CLASS[source] ?? Infinity)),
  );
}

async function judgeAll(judge: Judge, photos: Photo[]): Promise<Outcome[]> {
  const outcomes = [];
  for (const photo of photos)
    outcomes.push({ ...photo, ...(await judge(photoBytes(photo), photo.scope)) });
  return outcomes;
}

const photos = readManifest();
const reported = reportedPhotos(photos);
console.error(`Judging ${reported.length} held-out photos; the first run takes minutes.`);
const encode = await rememberingEncoder();
const product = await productJudge(encode);
const outcomes = await judgeAll(product, reported);
const baseline = figures(await judgeAll(await baselineJudge(encode, photos), reported));
console.table(
  mapValues(figures(outcomes), (product, name) => ({ baseline: baseline[name], product })),
);

const marked = outcomes.map((outcome) => ({ ...outcome, right: isRight(outcome) }));
await writeFile(`${EVALUATION_CACHE}.json`, JSON.stringify(marked));
console.table(await alteredFigures(product, photos));
