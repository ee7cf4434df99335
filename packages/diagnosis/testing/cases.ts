import { SCOPES, STAGES } from '@potato/core';
import fc from 'fast-check';
import { withStatements } from '../src/conversation/listen.ts';
import { CAUSE_IDS, type CauseShares } from '../src/ids.ts';
import { loadKnowledge } from '../src/knowledge/knowledge.ts';
import type { Sight } from '../src/seeing/sight.ts';
import {
  startCase,
  type CaseStart,
  type Evidence,
  type PastDay,
} from '../src/weighing/evidence.ts';

export const knowledge = loadKnowledge();
export const seeded = { seed: 2027, numRuns: 150 };

export const sightOf = (
  causes: CauseShares,
  signs: Sight['signs'] = {},
  rest: Partial<Sight> = {},
): Sight => ({
  scope: 'plant',
  causes,
  signs,
  extent: null,
  ...rest,
});

/** A week of the same weather, with the exceptions given by day. */
export const week = (
  usual: Omit<PastDay, 'daysAgo'>,
  exceptions: Record<number, Omit<PastDay, 'daysAgo'>> = {},
): PastDay[] =>
  [1, 2, 3, 4, 5, 6, 7].map((daysAgo) => ({ daysAgo, ...usual, ...exceptions[daysAgo] }));

export const told = (
  evidence: Evidence,
  facts: Record<string, 'yes' | 'no' | 'unknown'>,
): Evidence =>
  withStatements(
    evidence,
    Object.fromEntries(
      Object.entries(facts).map(([fact, value]) => [fact, { value, certainty: 1 }]),
    ),
  );

export const caseOf = (
  start: Partial<CaseStart>,
  facts: Record<string, 'yes' | 'no' | 'unknown'> = {},
): Evidence =>
  told(startCase({ scope: 'plant', sight: null, takenOn: '2027-01-06', ...start }), facts);

const reading = (min: number, max: number) => fc.option(fc.integer({ min, max }));

export const anyWeather = fc.uniqueArray(
  fc.record({
    daysAgo: fc.integer({ min: 0, max: 20 }),
    tMin: reading(-8, 27),
    tMax: reading(5, 44),
    humidityAvg: reading(20, 100),
    precipMm: reading(0, 20),
    windMaxKmh: reading(0, 80),
  }),
  { selector: ({ daysAgo }) => daysAgo, maxLength: 14 },
);

const anyShares = fc
  .dictionary(
    fc.oneof(fc.constant('late_blight'), fc.constantFrom(...CAUSE_IDS)),
    fc.integer({ min: 1, max: 10 }),
    { minKeys: 1, maxKeys: 4 },
  )
  .map((weights) => {
    const total = Object.values(weights).reduce((sum, weight) => sum + weight ** 3, 0);
    return Object.fromEntries(
      Object.entries(weights).map(([cause, weight]) => [cause, weight ** 3 / total]),
    );
  });

export const anySight = fc.record({
  scope: fc.constantFrom(...SCOPES),
  causes: anyShares,
  signs: fc.dictionary(
    fc.constantFrom('blackened', 'dark_blotches', 'wilting', 'cupped', 'holes'),
    fc.constantFrom(0.2, 0.9),
    { maxKeys: 2 },
  ),
  extent: fc.constant(null),
});

export const anyFacts = fc.dictionary(
  fc.oneof(
    fc.constantFrom('white_mould', 'spreading', 'frost_night'),
    fc.constantFrom(...knowledge.facts.keys()),
  ),
  fc.constantFrom('yes', 'no', 'unknown' as const),
  { maxKeys: 6 },
);

export const anyCase = fc
  .tuple(
    fc.record({
      scope: fc.constantFrom(...SCOPES),
      sight: fc.option(anySight),
      stage: fc.option(fc.constantFrom(...STAGES)),
      weather: anyWeather,
      coarseLocation: fc.boolean(),
    }),
    anyFacts,
  )
  .map(([start, facts]) => caseOf(start, facts));
