import { shiftDay } from '@potato/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { AlertRow } from '../db/tables/fields.table.ts';
import { mergeAlerts } from './mergeAlerts.ts';

const day = (offset: number) => shiftDay('2026-06-01', offset);
const KINDS: Record<string, object> = {
  '.': {},
  b: { humidityAvg: 92, tMin: 12, tMax: 22 },
  e: { humidityAvg: 92, tMax: 28 },
  f: { tMin: -1 },
  h: { tMax: 33 },
};

const run = (alerts: AlertRow[], letters: string, today = 0) =>
  mergeAlerts(
    alerts.filter(({ validTo }) => validTo >= day(today)),
    {
      fieldId: 'field',
      stage: 'bulking',
      today: day(today),
      forecast: [...letters].map((letter, at) => ({
        date: day(today + at),
        tMin: 9,
        tMax: 19,
        humidityAvg: 60,
        ...KINDS[letter],
      })),
    },
  );

it('joins two alerts when the days between them turn humid', () => {
  const [urgent] = run([], 'bb..bb.');
  expect(run(run([urgent!], 'bb..bb.'), 'bbbbbb.')).toMatchObject([
    { id: urgent!.id, validFrom: day(0), validTo: day(5) },
  ]);
});

it('keeps URGENT when the spell moves further off', () => {
  const [urgent] = run([], '..bb...');
  expect(run([urgent!], '...bb..')).toMatchObject([
    { id: urgent!.id, urgency: 'URGENT', lapsed: false },
  ]);
});

it('warns again of a deleted MEDIUM alert once it is URGENT', () => {
  const deleted = run([], '....bb.').map((alert) => ({ ...alert, deletedAt: new Date() }));
  expect(run(deleted, '...bb..', 1)).toEqual(deleted);
  expect(run(deleted, '..bb...', 2)).toMatchObject([
    { urgency: 'URGENT', deletedAt: null, pushed: false },
  ]);
});

it('does not count the last day of a late blight spell for early blight', () => {
  expect(run(run([], 'bb.e.e.'), 'b.e.e..', 1)).toMatchObject([
    { riskLabel: 'late_blight', lapsed: false },
  ]);
});

it('never holds two overlapping alerts of one risk, and changes nothing when run again', () => {
  const week = fc.string({
    unit: fc.constantFrom('b', ...Object.keys(KINDS)),
    minLength: 7,
    maxLength: 7,
  });
  const byId = (alerts: AlertRow[]) => Object.fromEntries(alerts.map((alert) => [alert.id, alert]));
  fc.assert(
    fc.property(fc.array(week, { maxLength: 8 }), (forecasts) => {
      let alerts: AlertRow[] = [];
      forecasts.forEach((letters, today) => {
        alerts = run(alerts, letters, today);
        expect(byId(run(alerts, letters, today))).toEqual(byId(alerts));
        for (const one of alerts) {
          const overlapping = alerts.filter(
            (other) =>
              other.riskLabel === one.riskLabel &&
              other.validFrom <= one.validTo &&
              other.validTo >= one.validFrom,
          );
          expect(overlapping).toEqual([one]);
        }
      });
    }),
    { seed: 1, numRuns: 300 },
  );
});
