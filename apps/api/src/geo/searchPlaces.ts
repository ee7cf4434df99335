import type { Locale, Place } from '@potato/core';
import { sortBy, uniqBy } from 'es-toolkit';
import {
  labelOf,
  loadStates,
  loadTownLines,
  townsHolding,
  type State,
  type Town,
} from './gazetteer.ts';
import type { MarkedLines } from './markedLines.ts';
import { readingsOf, type Reading } from './readingsOf.ts';
import { soundKey } from './searchKey.ts';

const MAX_RESULTS = 8;
const MAX_CANDIDATES = 100;
const MIN_LETTERS = 2;

// Places rank by population, times these.
const WHOLE_NAME_WEIGHT = 200;
const OTHER_NAME_WEIGHT = 0.004;
/** A town is a better location than a state. */
const STATE_WEIGHT = 0.03;

interface Search {
  states: State[];
  lines: MarkedLines;
  locale: Locale;
}

function largestTowns({ lines, states }: Search, text: string, { inState }: Reading): Town[] {
  const towns: Town[] = [];
  for (const town of townsHolding(lines, states, text, inState)) {
    if (towns.push(town) === MAX_CANDIDATES) break;
  }
  return towns;
}

const placeOfTown = ({ name, state, lat, lon }: Town, locale: Locale): Place => ({
  label: labelOf(state, locale, name),
  lat,
  lon,
  coarse: false,
});

function byName(search: Search, reading: Reading): Place[] {
  const { name, inState } = reading;
  if (name.length < MIN_LETTERS) return [];
  // A name with a state after it is finished, so it ends where a word does.
  const fit = (key: string) =>
    key === name ? WHOLE_NAME_WEIGHT : Number(key.startsWith(inState ? `${name} ` : name));

  const towns = largestTowns(search, `|${name}`, reading);
  if (towns.length === MAX_CANDIDATES) towns.push(...largestTowns(search, `|${name}|`, reading));
  const scoredTowns = towns.map((town) => ({
    place: placeOfTown(town, search.locale),
    score:
      town.population *
      Math.max(...town.keys.map((key, at) => fit(key) * (at === 0 ? 1 : OTHER_NAME_WEIGHT))),
  }));
  const scoredStates = [...(inState ?? search.states)]
    .filter(({ keys }) => keys.some(fit))
    .map((state) => ({
      place: { label: labelOf(state, search.locale), lat: state.lat, lon: state.lon, coarse: true },
      score: state.population * STATE_WEIGHT * Math.max(...state.keys.map(fit)),
    }));
  const matches = [...scoredTowns, ...scoredStates].filter(({ score }) => score > 0);
  return sortBy(matches, [({ score }) => -score]).map(({ place }) => place);
}

function bySound(search: Search, reading: Reading): Place[] {
  const sound = soundKey(reading.name);
  if (sound.length < MIN_LETTERS) return [];
  return largestTowns(search, `~${sound}~`, reading).map((town) =>
    placeOfTown(town, search.locale),
  );
}

/** The first way of matching that finds anything decides. */
function find(search: Search, text: string, ways = [byName, bySound]): Place[] {
  const readings = readingsOf(text, search.states);
  for (const way of ways) {
    const places = readings.flatMap((reading) => way(search, reading));
    if (places.length > 0) return places;
  }
  return [];
}

/** An address may hold a district or a hamlet that the gazetteer does not know. */
function findParts(search: Search, [first = '', ...rest]: string[]): Place[] {
  if (rest.length === 0) return [];
  const withoutDistrict = rest.length > 1 ? find(search, `${first} ${rest.at(-1)}`, [byName]) : [];
  if (withoutDistrict.length > 0) return withoutDistrict;
  return [
    ...find(search, first, [byName]).slice(0, MAX_RESULTS / 2),
    ...find(search, rest.join(' '), [byName]),
  ];
}

export async function searchPlaces(typed: string, locale: Locale): Promise<Place[]> {
  const [states, lines] = await Promise.all([loadStates(), loadTownLines()]);
  const search = { states, lines, locale };
  const whole = find(search, typed);
  const places = whole.length > 0 ? whole : findParts(search, typed.split(','));
  return uniqBy(places, ({ label }) => label).slice(0, MAX_RESULTS);
}
