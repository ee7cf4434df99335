import { LOCALES } from '@potato/core';
import { memoize } from 'es-toolkit';
import { countryName, type State } from './gazetteer.ts';
import { searchKey } from './searchKey.ts';

const MAX_WORDS = 10;
const POSTCODE = /\d{4,}(-\d+)?/g;

const COUNTRY_NICKNAMES: Record<string, string> = {
  US: 'usa eua eeuu america',
  GB: 'uk britain',
  NL: 'holland',
  IN: 'bharat',
};

const wordsOfCountry = memoize((country: string) =>
  searchKey(
    [
      country,
      COUNTRY_NICKNAMES[country],
      ...LOCALES.map((locale) => countryName(country, locale)),
    ].join(' '),
  ),
);
const wordsOfState = memoize(
  (state: State) => ` ${state.keys.join(' ')} ${wordsOfCountry(state.country)}`,
);

/** One way to read what was typed: a name, and the states that the words after it allow. */
export interface Reading {
  name: string;
  inState?: Set<State>;
}

/** "jalandhar punjab" may be one name, or a name and its state; a comma is not needed. */
export function readingsOf(typed: string, states: State[]): Reading[] {
  const words = searchKey(typed.replace(POSTCODE, '')).split(' ').slice(0, MAX_WORDS);
  const readings: Reading[] = [{ name: words.join(' ') }];
  let allowed = states;
  for (let length = words.length - 1; length > 0; length--) {
    const word = ` ${words[length]}`;
    allowed = allowed.filter((state) => wordsOfState(state).includes(word));
    if (allowed.length > 0)
      readings.push({ name: words.slice(0, length).join(' '), inState: new Set(allowed) });
  }
  return readings;
}
