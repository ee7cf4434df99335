import { once } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';
import { z } from 'zod';
import { readData } from '../knowledge/readData.ts';
import { normalise } from './normalise.ts';
import { findTemperatures } from './temperatures.ts';

const FEELS = [
  { upTo: 0.5, gloss: 'freezing frost' },
  { upTo: 2.5, gloss: 'near frost' },
  { upTo: 10, gloss: 'cold' },
  { upTo: 19.5, gloss: 'mild' },
  { upTo: 29, gloss: 'warm' },
];

const herbicides = once(() =>
  Object.values(
    readData(
      'herbicides.yaml',
      z.record(z.string(), z.object({ gloss: z.string(), names: z.array(z.string()) })),
    ),
  ).flatMap(({ gloss, names }) => names.map((name) => ({ name: normalise(name), gloss }))),
);

const allowedTypos = ({ length }: string): number => (length >= 10 ? 2 : length >= 7 ? 1 : 0);

function glossHerbicide(word: string): string {
  const match = herbicides().find(
    ({ name }) =>
      Math.abs(name.length - word.length) <= 2 && distance(name, word) <= allowedTypos(name),
  );
  return match ? `${word} (${match.gloss})` : word;
}

/**
 * Rules say what a number or a product name means, in words put beside it. The model then judges
 * whether it was denied, forecast or only asked about.
 */
export function gloss(normalised: string): string {
  return findTemperatures(normalised)
    .reduceRight((text, { celsius, end }) => {
      const feel = FEELS.find(({ upTo }) => celsius <= upTo)?.gloss ?? 'very hot';
      return `${text.slice(0, end)} (${feel})${text.slice(end)}`;
    }, normalised)
    .replace(/[\p{L}\p{M}\d]{3,}/gu, glossHerbicide);
}
