import { describe, expect, it } from 'vitest';
import { caseOf, knowledge, sightOf, told, week } from '../../testing/cases.ts';
import { damageRecord } from '../wording/damageRecord.ts';
import { presentVerdict } from '../wording/presentVerdict.ts';
import { Speaker } from '../wording/speaker.ts';
import { conclude } from './conclude.ts';
import type { Evidence } from './evidence.ts';
import { factsOf, openQuestions } from './questions.ts';
import { weigh } from './weigh.ts';

const english = new Speaker(knowledge, { locale: 'en', units: 'C' });
const show = (evidence: Evidence, speaker = english) =>
  presentVerdict(speaker, conclude(knowledge, evidence));
const first = (evidence: Evidence) => show(evidence).findings[0]!;

const blackened = sightOf({ late_blight: 0.9, early_blight: 0.1 }, { blackened: 0.9 });
const mild = { tMin: 12, tMax: 19, humidityAvg: 92, precipMm: 4 };
const frosty = week({ tMin: 7, tMax: 15, windMaxKmh: 12, windDirection: 310 }, { 2: { tMin: -3 } });

describe('blackened foliage', () => {
  const afterFrost = caseOf({ sight: blackened, weather: frosty, stage: 'vegetative' });

  it('lists frost beside blight after a frost, and asks about mould and spread', () => {
    const { findings, questions } = show(afterFrost);
    expect(findings.slice(0, 2).map(({ label }) => label)).toEqual(['late_blight', 'frost']);
    expect(questions.map(({ id }) => id)).toEqual(['white_mould', 'spreading']);
  });

  it('is frost after no to both, and says why in the units of the user', () => {
    const cleared = told(afterFrost, { white_mould: 'no', spreading: 'no' });
    const { findings, reasons } = show(cleared);
    expect(findings[0]).toMatchObject({ label: 'frost', urgency: 'MONITOR' });
    expect(reasons.inFavour).toContain('−3\u00a0°C on 4 January, 2 nights before the photo');
    expect(reasons.chart.filter(({ mark }) => mark === 'frost').map(({ date }) => date)).toEqual([
      '2027-01-04',
    ]);
    const spanish = show(cleared, new Speaker(knowledge, { locale: 'es', units: 'F' }));
    expect(spanish.reasons.inFavour).toContain(
      '27\u00a0°F el 4 de enero, 2 noches antes de la foto',
    );
  });

  it.each([
    { white_mould: 'yes', spreading: 'yes' },
    { white_mould: 'yes', spreading: 'no' },
    { white_mould: 'no', spreading: 'yes' },
  ] as const)('is urgent late blight after %o', (answers) =>
    expect(first(told(afterFrost, answers))).toMatchObject({
      label: 'late_blight',
      urgency: 'URGENT',
    }),
  );

  it('is late blight after a mild wet week', () => {
    const { findings } = show(
      caseOf({ sight: blackened, weather: week(mild), stage: 'vegetative' }),
    );
    expect(findings[0]).toMatchObject({ label: 'late_blight', urgency: 'URGENT' });
    expect(findings[0]!.confidence).toBeGreaterThanOrEqual(90);
  });
});

describe('the weather record', () => {
  const frost = (start: Parameters<typeof caseOf>[0], facts = {}) =>
    weigh(knowledge, caseOf(start, facts)).frost;

  it('counts mild nights against frost, but not at the centre of a state or at 6 °C', () => {
    const mildNights = week({ tMin: 12 });
    expect(frost({ weather: mildNights })).toBeLessThan(frost({}) / 3);
    expect(frost({ weather: mildNights, coarseLocation: true })).toBeCloseTo(frost({}), 9);
    expect(frost({ weather: week({ tMin: 6 }) })).toBeCloseTo(frost({}), 9);
  });

  it('gives way to what the grower saw, and does not add to it', () => {
    const reported = frost({}, { frost_night: 'yes' });
    expect(frost({ weather: week({ tMin: 12 }) }, { frost_night: 'yes' })).toBe(reported);
    expect(frost({ weather: week({ tMin: -3 }) }, { frost_night: 'yes' })).toBe(reported);
  });

  it('answers the frost question only when it is clear', () => {
    const asks = (tMin: number) =>
      openQuestions(knowledge, caseOf({ weather: week({ tMin }) })).includes('frost_night');
    expect([-3, 4, 6, 10].map(asks)).toEqual([false, true, true, false]);
  });

  it('remembers a heat wave a month ago for tubers, but not for leaves', () => {
    const weather = [28, 29, 30].map((daysAgo) => ({ daysAgo, tMax: 36 }));
    const lift = (scope: 'leaf' | 'tuber') =>
      weigh(knowledge, caseOf({ scope, weather })).heat_stress /
      weigh(knowledge, caseOf({ scope })).heat_stress;
    expect(lift('tuber')).toBeGreaterThan(2);
    expect(lift('leaf')).toBe(1);
  });

  it('takes wind as no evidence of spraying', () => {
    const [calm, windy] = [[], week({ windMaxKmh: 70 })].map((weather) =>
      weigh(knowledge, caseOf({ weather })),
    );
    expect(windy!.herbicide_hormonal).toBeLessThanOrEqual(calm!.herbicide_hormonal);
  });

  it('leaves a healthy plant healthy after a cold night', () => {
    expect(
      first(caseOf({ sight: sightOf({ healthy: 0.6, frost: 0.1, pvy: 0.3 }), weather: frosty }))
        .label,
    ).toBe('healthy');
  });
});

describe('urgency', () => {
  const frosted = {
    frost_night: 'yes',
    blackened: 'yes',
    sudden: 'yes',
    white_mould: 'no',
    spreading: 'no',
  } as const;

  it('follows the stage and the extent, and is cautious with no stage', () => {
    const urgency = (stage: 'sprouting' | 'bulking' | null, extent: 'yes' | 'no') =>
      first(caseOf({ stage }, { ...frosted, most_of_crop: extent })).urgency;
    expect([urgency('sprouting', 'no'), urgency('bulking', 'yes'), urgency(null, 'yes')]).toEqual([
      'NONE',
      'MEDIUM',
      'MEDIUM',
    ]);
  });

  it('is URGENT for frozen tubers in a store', () => {
    const frozen = caseOf(
      { scope: 'tuber' },
      { frost_night: 'yes', soft_wet: 'yes', grey_flesh: 'yes', in_store: 'yes' },
    );
    expect(first(frozen)).toMatchObject({ label: 'frost', urgency: 'URGENT' });
  });

  it('is MONITOR for healthy when unsure or seen from afar', () => {
    const urgency = (healthy: number, scope: 'leaf' | 'field') =>
      first(caseOf({ sight: sightOf({ healthy, pvy: 1 - healthy }, {}, { scope }) })).urgency;
    expect([urgency(0.95, 'leaf'), urgency(0.6, 'leaf'), urgency(0.95, 'field')]).toEqual([
      'NONE',
      'MONITOR',
      'MONITOR',
    ]);
  });

  it('is MONITOR for healthy while late blight is possible', () => {
    const faint = caseOf({ sight: sightOf({ healthy: 0.93, late_blight: 0.07 }) });
    expect(first(faint)).toMatchObject({ label: 'healthy', urgency: 'MONITOR' });
  });

  it('names a dangerous suspect under uncertain, with "act today" and a line on reporting', () => {
    const finding = first(
      caseOf({}, { wilting: 'yes', stem_ooze: 'yes', stem_ring: 'yes', yellowing: 'no' }),
    );
    expect(finding).toMatchObject({
      label: 'uncertain',
      suspect: 'bacterial_wilt',
      urgency: 'MONITOR',
      actToday: true,
    });
    expect(finding.reporting).toContain('reported');
  });

  it('names nothing without evidence', () => {
    expect(first(caseOf({}))).toMatchObject({
      label: 'uncertain',
      suspect: null,
      category: null,
      urgency: 'MONITOR',
    });
  });
});

it('writes a damage record with the wind and what to sample', () => {
  const drift = caseOf(
    { stage: 'bulking', weather: frosty },
    { twisted: 'yes', sprayed_nearby: 'yes', field_edge: 'yes', auxin_product: 'yes' },
  );
  const { text } = damageRecord(english, drift, conclude(knowledge, drift), {
    fieldName: 'Top field',
    regionLabel: 'Carlow',
    variety: null,
  });
  expect(text).toContain(
    'Photo taken: 6 January 2027\nField: Top field, Carlow\nStage: tuber bulking',
  );
  expect(text).toContain('5 January: low 7\u00a0°C, high 15\u00a0°C, wind 12 km/h from NW');
  expect(text).toContain(english.text(knowledge.cause('herbicide_hormonal').sampling!));
});

it('puts two questions on Result that do not overlap', () => {
  const sight = sightOf({ heat_stress: 0.5, frost: 0.5 });
  const { questions } = conclude(knowledge, caseOf({ sight }));
  const facts = questions.flatMap((question) => factsOf(knowledge, question));
  expect(questions).toHaveLength(2);
  expect(facts).toEqual([...new Set(facts)]);
});
