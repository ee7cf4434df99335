import type { Locale, Place } from '@potato/core';
import { minBy } from 'es-toolkit';
import { labelOf, loadStates, loadTownLines, townsHolding, type State } from './gazetteer.ts';

const KM_PER_DEGREE = 111.2;
const NEARBY_KM = 20;
/** Tenths of a degree of latitude either side, which cover that distance. */
const NEARBY_BANDS = [-0.2, -0.1, 0, 0.1, 0.2];

export type Point = Pick<Place, 'lat' | 'lon'>;

/** Good for short distances, which is all that is asked of it. */
export const distanceKm = (one: Point, other: Point): number =>
  KM_PER_DEGREE *
  Math.hypot(one.lat - other.lat, (one.lon - other.lon) * Math.cos((one.lat * Math.PI) / 180));

export const stateCentredOn = async ({ lat, lon }: Point): Promise<State | undefined> =>
  (await loadStates()).find((state) => state.lat === lat && state.lon === lon);

/** A point from GPS or the map is named after the nearest town, or else by its coordinates. */
export async function namePoint(point: Point, locale: Locale): Promise<string> {
  const state = await stateCentredOn(point);
  if (state) return labelOf(state, locale);
  const [states, lines] = await Promise.all([loadStates(), loadTownLines()]);
  const nearby = NEARBY_BANDS.flatMap((band) => [
    ...townsHolding(lines, states, `\n${(point.lat + band).toFixed(3).slice(0, -2)}`),
  ]).filter((town) => distanceKm(point, town) <= NEARBY_KM);
  const nearest = minBy(nearby, (town) => distanceKm(point, town));
  return nearest
    ? labelOf(nearest.state, locale, nearest.name)
    : `${point.lat.toFixed(3)}, ${point.lon.toFixed(3)}`;
}
