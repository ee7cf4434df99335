import tzLookup from '@photostructure/tz-lookup';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { lastMorning, localDay, nextMorning } from './localTime.ts';

it("follows each field's own clock", () => {
  const at = new Date('2026-06-30T20:00:00Z');
  const times = (zone: string) => [
    localDay(zone, at),
    lastMorning(zone, at),
    nextMorning(zone, at).toISOString(),
  ];
  expect(times('Asia/Kolkata')).toEqual(['2026-07-01', '2026-06-30', '2026-06-30T23:30:00.000Z']);
  expect(times('America/Boise')).toEqual(['2026-06-30', '2026-06-30', '2026-07-01T11:00:00.000Z']);
});

it('has a next morning within a day, anywhere on Earth', () => {
  const instants = fc.date({
    min: new Date('2026-01-01'),
    max: new Date('2028-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(
      fc.integer({ min: -90, max: 90 }),
      fc.integer({ min: -180, max: 180 }),
      instants,
      (lat, lon, at) => {
        const wait = nextMorning(tzLookup(lat, lon), at).getTime() - at.getTime();
        return wait > 0 && wait <= 86_400_000;
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});
