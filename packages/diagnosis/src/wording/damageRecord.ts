import { shiftDay, type DamageRecord } from '@potato/core';
import { compact, uniq } from 'es-toolkit';
import type { Evidence, PastDay } from '../weighing/evidence.ts';
import type { Verdict } from '../weighing/verdict.ts';
import { presentVerdict } from './presentVerdict.ts';
import type { Speaker } from './speaker.ts';
import { takenFacts } from './takenFacts.ts';

export interface RecordDetails {
  fieldName: string | null;
  regionLabel: string | null;
  variety: string | null;
}

/** Drift can take two weeks to show, so the record holds the wind of that long. */
const RECORDED_DAYS = 14;
const WORTH_SAMPLING = 20;
const WEATHER_CREDIT = 'Weather data by Open-Meteo.com (https://open-meteo.com)';

function dayReadings(speaker: Speaker, day: PastDay): string[] {
  const reading = (
    key: string,
    value: number | null | undefined,
    format: (value: number) => string,
  ) => (value == null ? null : `${speaker.say(`record.${key}`)} ${format(value)}`);
  const direction =
    day.windDirection == null
      ? undefined
      : speaker.sayAll('record.compass')[Math.round(day.windDirection / 45) % 8];
  const from = direction ? ` ${speaker.say('record.windFrom', { direction })}` : '';
  return compact([
    reading('low', day.tMin, (low) => speaker.temperature(low)),
    reading('high', day.tMax, (high) => speaker.temperature(high)),
    reading('humidity', day.humidityAvg, (humidity) => `${Math.round(humidity)}%`),
    reading('rain', day.precipMm, (rain) => `${Math.round(rain)} mm`),
    reading('wind', day.windMaxKmh, (wind) => speaker.windSpeed(wind) + from),
  ]);
}

function weatherLines(
  speaker: Speaker,
  { weather, takenOn, coarseLocation }: Evidence,
  verdict: Verdict,
): string[] {
  const charted = new Set(verdict.chart.map(({ date }) => date));
  const lines = weather
    .toSorted((one, other) => other.daysAgo - one.daysAgo)
    .flatMap((day) => {
      const date = takenOn && shiftDay(takenOn, -day.daysAgo);
      const readings = dayReadings(speaker, day);
      const wanted =
        date && readings.length > 0 && (day.daysAgo <= RECORDED_DAYS || charted.has(date));
      return wanted ? [`${speaker.date(date)}: ${readings.join(', ')}`] : [];
    });
  if (lines.length === 0) return [speaker.say('record.noWeather')];
  return compact([...lines, coarseLocation && speaker.say('record.coarse'), WEATHER_CREDIT]);
}

/** Plain text, so that it survives any app of the share sheet. */
export function damageRecord(
  speaker: Speaker,
  evidence: Evidence,
  verdict: Verdict,
  details: RecordDetails,
): DamageRecord {
  const { findings, reasons, extent } = presentVerdict(speaker, verdict);
  const line = (key: string, value: string | null) =>
    value && `${speaker.say(`record.${key}`)}: ${value}`;
  const section = (key: string, lines: string[]) =>
    lines.length > 0 &&
    [speaker.say(`record.${key}`), ...lines.map((text) => `• ${text}`)].join('\n');
  const sampling = verdict.findings.flatMap(({ cause, confidence }, rank) => {
    const text =
      cause !== 'uncertain' &&
      (rank === 0 || confidence >= WORTH_SAMPLING) &&
      speaker.knowledge.cause(cause).sampling;
    return text ? [speaker.text(text)] : [];
  });
  const title = speaker.say('record.title');
  const heading = compact([
    title,
    line('date', evidence.takenOn && speaker.date(evidence.takenOn, 'numeric')),
    line('field', compact([details.fieldName, details.regionLabel]).join(', ')),
    line('variety', details.variety),
    line('stage', evidence.stage && speaker.say(`stage.${evidence.stage}`)),
    line('extent', extent === null ? null : `${extent}%`),
  ]);
  const sections = [
    heading.join('\n'),
    section(
      'findings',
      findings.map(
        ({ name, confidence, urgency }) =>
          `${name}, ${confidence}%, ${speaker.say(`urgency.${urgency}`)}`,
      ),
    ),
    section('seen', reasons.seen),
    section('inFavour', reasons.inFavour),
    section('against', reasons.against),
    section(
      'reported',
      takenFacts(speaker, evidence).map(({ text }) => text),
    ),
    section('weather', weatherLines(speaker, evidence, verdict)),
    section('sampling', uniq(sampling)),
    speaker.say('record.notice'),
  ];
  return { title, text: compact(sections).join('\n\n') };
}
