import { LOCALES } from '@potato/core';
import { minBy } from 'es-toolkit';
import type { CauseId } from '../ids.ts';
import type { Knowledge } from '../knowledge/knowledge.ts';
import { normalise } from './normalise.ts';

const spaced = (normalised: string): string =>
  ` ${normalised.replace(/[^\p{L}\p{M}\d]+/gu, ' ').trim()} `;

/** Finds the first cause named in a text, in any language; of "early blight" and "blight", the longer wins. */
export function causeFinder({ causes }: Knowledge): (normalised: string) => CauseId | null {
  const names = causes
    .flatMap(({ id, name, aliases }) =>
      LOCALES.flatMap((locale) => [name[locale], ...aliases[locale]]).map((alias) => ({
        id,
        words: spaced(normalise(alias)),
      })),
    )
    .sort((one, other) => other.words.length - one.words.length);
  return (normalised) => {
    const text = spaced(normalised);
    return (
      minBy(
        names.filter(({ words }) => text.includes(words)),
        ({ words }) => text.indexOf(words),
      )?.id ?? null
    );
  };
}
