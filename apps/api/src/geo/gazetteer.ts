import { dataPath } from '@potato/diagnosis/dataFolder';
import type { Locale } from '@potato/core';
import { memoize, once } from 'es-toolkit';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliDecompress } from 'node:zlib';

const NEWLINE = 0x0a;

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
export const loadTownLines = once(() => unpack('towns.tsv.br'));

/** Searching the bytes as they are needs no index to build, and no object for each town. */
export function* townsHolding(
  lines: Buffer,
  states: State[],
  text: string,
  inState?: Set<State>,
): Generator<Town> {
  const needle = Buffer.from(text);
  for (let hit = lines.indexOf(needle); hit >= 0;) {
    const start = lines.lastIndexOf(NEWLINE, hit) + 1;
    const end = lines.indexOf(NEWLINE, hit + 1);
    const [lat, lon, stateAt, population, name = '', keys = ''] = lines
      .toString('utf8', start, end)
      .split('\t');
    const state = states[Number(stateAt)];
    if (state && (inState?.has(state) ?? true)) {
      yield {
        name,
        keys: keys.split('|').slice(1, -1),
        state,
        lat: Number(lat),
        lon: Number(lon),
        population: Number(population),
      };
    }
    hit = lines.indexOf(needle, end);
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
