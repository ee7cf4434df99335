import fc from 'fast-check';
import { expect, it } from 'vitest';
import { STAGES, type Stage } from './catalogue.ts';
import { daysBetween, shiftDay } from './days.ts';
import { markDays } from './marks.ts';
import { findRisks, hasLapsed, type RiskDay } from './risks.ts';

const TODAY = '2026-12-29';
const KINDS: Record<string, Partial<RiskDay>> = {
  '.': {},
  b: { humidityAvg: 90, tMin: 10, tMax: 19 },
  B: { humidityAvg: 92, tMin: 12, tMax: 25 },
  e: { humidityAvg: 90, tMax: 29.9 },
  d: { humidityAvg: 89.9, tMin: 12, tMax: 22 },
  f: { tMin: 0 },
  c: { tMin: 0.1 },
  h: { tMax: 30 },
  '?': { humidityAvg: null, tMin: null, tMax: null },
};
const weekOf = (letters: string, first = 0): RiskDay[] =>
  [...letters].map((letter, at) => ({
    date: shiftDay(TODAY, first + at),
    tMin: 9,
    tMax: 19,
    humidityAvg: 60,
    ...KINDS[letter],
  }));
const summary = (days: RiskDay[], stage: Stage) =>
  findRisks(days, stage, TODAY).map(
    (risk) =>
      `${risk.riskLabel} ${risk.urgency} ${risk.days.map(({ date }) => daysBetween(TODAY, date)).join('')}`,
  );

it.each<[string, Stage, string[]]>([
  ['BBB....', 'bulking', ['late_blight URGENT 012']],
  ['..bb...', 'vegetative', ['late_blight URGENT 23']],
  ['...bb..', 'maturation', ['late_blight MEDIUM 34']],
  ['bb...bb', 'bulking', ['late_blight URGENT 01', 'late_blight MEDIUM 56']],
  ['b.b?b.bb', 'bulking', []],
  ['ddddddd', 'bulking', []],
  ['bbb....', 'sprouting', []],
  ['BBBfh..', 'harvested', []],
  ['B.e..B.', 'bulking', ['early_blight MONITOR 025']],
  ['BB.e.e.', 'bulking', ['late_blight URGENT 01']],
  ['ff.c..f', 'vegetative', ['frost URGENT 01', 'frost URGENT 6']],
  ['f......', 'sprouting', []],
  ['f.....h', 'maturation', []],
  ['.hh....', 'bulking', ['heat_stress MEDIUM 12']],
  ['.hh....', 'tuber_initiation', []],
  ['???????', 'bulking', []],
])('the week %s at %s raises %j', (letters, stage, expected) => {
  expect(summary(weekOf(letters), stage)).toEqual(expected);
});

it('does not warn of days that are past', () => {
  expect(summary(weekOf('fhbb.', -3), 'bulking')).toEqual([]);
});

it('ignores the order of days, takes a null day as no day, and never finds a risk that has lapsed', () => {
  const weeks = fc.string({
    unit: fc.constantFrom(...Object.keys(KINDS)),
    maxLength: 9,
    size: 'max',
  });
  fc.assert(
    fc.property(weeks, fc.constantFrom(...STAGES), (letters, stage) => {
      const days = weekOf(letters);
      const risks = findRisks(days, stage, TODAY);
      expect(findRisks(days.filter(({ tMin }) => tMin !== null).reverse(), stage, TODAY)).toEqual(
        risks,
      );
      expect(risks.filter((risk) => hasLapsed(risk, days, stage, TODAY))).toEqual([]);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('marks a Hutton period only from two days of 10 °C and six humid hours', () => {
  const readings = [
    [10, 6],
    [10, 6],
    [9.9, 24],
    [15, 24],
    [15, 5],
    [15, null],
    [3, 0],
    [null, 24],
  ];
  const days = readings.map(([tMin = null, humidHours = null], at) => ({
    date: shiftDay(TODAY, at),
    tMin,
    humidHours,
  }));
  const marksAt = (stage: Stage) => markDays(days, stage).map(({ marks }) => marks.join());
  expect(marksAt('sprouting')).toEqual(['hutton', 'hutton', '', '', '', '', 'ground_frost', '']);
  expect(marksAt('harvested').join('')).toBe('');
});
