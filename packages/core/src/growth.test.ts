import fc from 'fast-check';
import { expect, it } from 'vitest';
import { shiftDay } from './days.ts';
import { degreeDays, overdueStage, stageAtDegreeDays, sumDegreeDays } from './growth.ts';

const plantingDate = '2026-02-20';
const day = (offset: number) => shiftDay(plantingDate, offset);
const season = (length: number, tMin: number, tMax: number) =>
  Array.from({ length }, (_, at) => ({ date: day(at), tMin, tMax }));

it.each([
  [10, 25, 10.5],
  [2, 15, 4],
  [20, 40, 18],
  [-5, 3, 0],
])('a day of %i to %i °C adds %d degree days', (tMin, tMax, expected) => {
  expect(degreeDays({ tMin, tMax })).toBe(expected);
});

it('never gives less for a warmer day', () => {
  const celsius = fc.integer({ min: -30, max: 50 });
  fc.assert(
    fc.property(
      celsius,
      celsius,
      fc.nat(10),
      fc.nat(10),
      (tMin, tMax, night, noon) =>
        degreeDays({ tMin: tMin + night, tMax: tMax + noon }) >= degreeDays({ tMin, tMax }),
    ),
    { seed: 1 },
  );
});

it('sums from planting to yesterday, and counts the days that are missing', () => {
  const days = season(20, 10, 25);
  expect(sumDegreeDays(days, day(2), day(6))).toEqual({ total: 42, missingDays: 0 });
  expect(sumDegreeDays(days, day(18), day(23))).toEqual({ total: 21, missingDays: 3 });
  expect(sumDegreeDays(days, day(9), day(6))).toEqual({ total: 0, missingDays: 0 });
});

it('suggests stages at 300, 600 and 1100', () => {
  expect([299.9, 300, 599, 600, 1100].map(stageAtDegreeDays)).toEqual([
    null,
    'tuber_initiation',
    'tuber_initiation',
    'bulking',
    'maturation',
  ]);
});

it('asks only once the suggestion has been ahead for seven days', () => {
  const days = season(120, 12, 22);
  const asked = (stage: any, offset: number) =>
    overdueStage(days, { plantingDate, stage }, day(offset));
  expect([asked('vegetative', 36), asked('vegetative', 37), asked('vegetative', 61)]).toEqual([
    null,
    'tuber_initiation',
    'bulking',
  ]);
  expect([asked('bulking', 70), asked('harvested', 120)]).toEqual([null, null]);
});
