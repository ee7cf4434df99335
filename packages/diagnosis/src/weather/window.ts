import type { PastDay } from '../weighing/evidence.ts';

/** How long after a day's weather its damage is still likely to be what a photo shows. */
export interface Delay {
  /** Up to this many days it counts in full, */
  full: number;
  /** and by this many it has faded to nothing. */
  gone: number;
}

export interface Reading {
  daysAgo: number;
  value: number;
  /** How much it counts, after its delay. */
  weight: number;
}

/** 0 at `from`, 1 at `to`, and a straight line between. */
export const ramp = (value: number, from: number, to: number): number =>
  Math.min(1, Math.max(0, (value - from) / (to - from)));

export const delayWeight = (daysAgo: number, { full, gone }: Delay): number =>
  ramp(daysAgo, gone, full);

/** One reading for each day that has one, newest first, whatever order the days came in. */
export function readingsOf(
  days: PastDay[],
  measure: Exclude<keyof PastDay, 'daysAgo'>,
  delay: Delay,
): Reading[] {
  return days
    .flatMap(({ daysAgo, [measure]: value }) =>
      value == null || daysAgo < 0 || daysAgo >= delay.gone
        ? []
        : [{ daysAgo, value, weight: delayWeight(daysAgo, delay) }],
    )
    .sort((one, other) => one.daysAgo - other.daysAgo || one.value - other.value)
    .filter((reading, index, sorted) => reading.daysAgo !== sorted[index - 1]?.daysAgo);
}

/** The share of the days that count in full which these readings vouch for. */
export const coverage = (readings: Reading[], { full }: Delay): number =>
  readings.filter(({ daysAgo }) => daysAgo >= 1 && daysAgo <= full).length / full;
