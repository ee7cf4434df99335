import { isMoreUrgent, LOCALES } from '@potato/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  anyCase,
  anyFacts,
  anySight,
  anyWeather,
  caseOf,
  knowledge,
  seeded,
  told,
} from '../../testing/cases.ts';
import { presentVerdict } from '../wording/presentVerdict.ts';
import { Speaker } from '../wording/speaker.ts';
import { conclude } from './conclude.ts';
import { weigh } from './weigh.ts';

describe('for any evidence', () => {
  it('a colder night never lowers frost', () => {
    const property = fc.property(
      anyCase,
      fc.nat(),
      fc.integer({ min: 1, max: 12 }),
      (evidence, pick, drop) => {
        const night = evidence.weather[pick % evidence.weather.length];
        fc.pre(night?.tMin != null);
        const weather = evidence.weather.map((day) =>
          day === night ? { ...day, tMin: day.tMin! - drop } : day,
        );
        expect(weigh(knowledge, { ...evidence, weather }).frost).toBeGreaterThanOrEqual(
          weigh(knowledge, evidence).frost - 1e-12,
        );
      },
    );
    fc.assert(property, { ...seeded, numRuns: 1000 });
  });

  it('null weather equals no weather', () => {
    const property = fc.property(anyCase, (evidence) => {
      const nulls = evidence.weather.map(({ daysAgo }) => ({
        daysAgo,
        tMin: null,
        tMax: null,
        humidityAvg: null,
        precipMm: null,
        windMaxKmh: null,
      }));
      expect(conclude(knowledge, { ...evidence, weather: nulls })).toEqual(
        conclude(knowledge, { ...evidence, weather: [] }),
      );
    });
    fc.assert(property, seeded);
  });

  it('neither the order of evidence nor saying it twice matters', () => {
    const property = fc.property(anySight, anyWeather, anyFacts, (sight, weather, facts) => {
      const backwards = Object.entries(facts)
        .reverse()
        .reduce(
          (evidence, [fact, value]) => told(evidence, { [fact]: value }),
          caseOf({ sight, weather: weather.toReversed() }),
        );
      expect(conclude(knowledge, told(backwards, facts))).toEqual(
        conclude(knowledge, caseOf({ sight, weather }, facts)),
      );
    });
    fc.assert(property, seeded);
  });

  it('late blight is never cleared before mould and spread are answered', () => {
    const speaker = new Speaker(knowledge, { locale: 'en', units: 'C' });
    const property = fc.property(anyCase, (evidence) => {
      const byPhoto = evidence.sight?.causes.late_blight ?? 0;
      const answered = ['white_mould', 'spreading'].every((fact) =>
        ['yes', 'no'].includes(evidence.statements[fact]?.value ?? ''),
      );
      fc.pre(byPhoto >= 0.15 && !answered && evidence.scope !== 'tuber');
      const { findings } = presentVerdict(speaker, conclude(knowledge, evidence));
      expect(findings.slice(0, byPhoto >= 0.8 ? 1 : 3).map(({ label }) => label)).toContain(
        'late_blight',
      );
      expect(findings[0]!.label).not.toBe('healthy');
      expect(isMoreUrgent(findings[0]!.urgency, 'MONITOR')).toBe(true);
      expect(findings[0]!.firstAction).toContain('24-hour mould check');
      for (const { recommendation, avoid } of findings.filter(
        ({ label }) => label !== 'late_blight',
      )) {
        expect(`${recommendation} ${avoid}`).not.toMatch(/fungicide|spray/i);
      }
    });
    fc.assert(property, { ...seeded, numRuns: 300 });
  });

  it('the weather alone never overturns a sure or a healthy photo', () => {
    const property = fc.property(anySight, anyWeather, (sight, weather) => {
      const [alone] = conclude(knowledge, caseOf({ sight })).findings;
      fc.pre(
        alone!.confidence >= 80 &&
          knowledge.cause(alone!.cause as 'frost').category !== 'environmental',
      );
      expect(conclude(knowledge, caseOf({ sight, weather })).findings[0]!.label).toBe(alone!.label);
    });
    fc.assert(property, seeded);
  });

  it('one to three findings come best first, and every text is filled in', () => {
    const property = fc.property(anyCase, fc.constantFrom(...LOCALES), (evidence, locale) => {
      const diagnosis = presentVerdict(
        new Speaker(knowledge, { locale, units: 'F' }),
        conclude(knowledge, evidence),
      );
      const confidences = diagnosis.findings.map(({ confidence }) => confidence);
      expect([1, 2, 3]).toContain(confidences.length);
      expect(confidences).toEqual(confidences.toSorted((one, other) => other - one));
      expect(diagnosis.questions.length).toBeLessThanOrEqual(2);
      expect(JSON.stringify(diagnosis)).not.toMatch(
        /\{\{|undefined|NaN|°C|"(chat|caution|weather|when)\./,
      );
    });
    fc.assert(property, seeded);
  });
});
