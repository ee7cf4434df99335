import { dataPath } from '@potato/diagnosis/dataFolder';
import type { Locale } from '@potato/core';
import { memoize, once } from 'es-toolkit';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliDecompress } from 'node:zlib';
import { MarkedLines } from './markedLines.ts';

export interface State {
  country: string;
  /** Empty for the places of a country that belong to no state. */
  name: string;
  /** What growers call it in other languages. */
  localNames: Partial<Record<Locale, string>>;
  /** Every name and abbreviation, as `searchKey` writes it. */
  keys: string[];
  /** Never the coordinates of a town, so a field that has them was placed by its state alone. */
  lat: number;
  lon: number;
  population: number;
}

export interface Town {
  name: string;
  /** Its own name first, then its others, as `searchKey` writes them. */
  keys: string[];
  state: State;
  lat: number;
  lon: number;
  population: number;
}

async function unpack(file: string): Promise<Buffer> {
  return promisify(brotliDecompress)(await readFile(dataPath('gazetteer', file)));
}

export const loadStates = once(
  async () => JSON.parse(String(await unpack('states.json.br'))) as State[],
);

/** One line for each town, the largest first: `lat⇥lon⇥state⇥population⇥name⇥|key|key|~sound~`. */
export const loadTownLines = once(async () => new MarkedLines(await unpack('towns.tsv.br')));

export function* townsHolding(
  lines: MarkedLines,
  states: State[],
  text: string,
  inState?: Set<State>,
): Generator<Town> {
  for (const line of lines.holding(text)) {
    const [lat, lon, stateAt, population, name = '', keys = ''] = line.split('\t');
    const state = states[Number(stateAt)];
    if (!state || (inState && !inState.has(state))) continue;
    yield {
      name,
      keys: keys.split('|').slice(1, -1),
      state,
      lat: Number(lat),
      lon: Number(lon),
      population: Number(population),
    };
  }
}

const countryNames = memoize((locale: Locale) => new Intl.DisplayNames(locale, { type: 'region' }));

export const countryName = (country: string, locale: Locale): string =>
  countryNames(locale).of(country) ?? country;

/** Such as "Jalandhar, Punjab, India". */
export const labelOf = (state: State, locale: Locale, town = ''): string =>
  [town, state.localNames[locale] ?? state.name, countryName(state.country, locale)]
    .filter(Boolean)
    .join(', ');
