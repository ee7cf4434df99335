import { FORMAT_LOCALES, formatTemperature, LOCALES } from '@potato/core';
import { parseISO } from 'date-fns';
import { compact, once } from 'es-toolkit';
import { createInstance } from 'i18next';
import { z } from 'zod';
import type { CauseId, FactId } from '../ids.ts';
import type { Text } from '../knowledge/knowledge.schema.ts';
import type { Knowledge } from '../knowledge/knowledge.ts';
import { readData } from '../knowledge/readData.ts';
import type { Statement } from '../weighing/evidence.ts';
import type { Voice } from './voice.ts';

const KMH_PER_MPH = 1.609;

const phrasebook = once(() => {
  const phrases = createInstance();
  void phrases.init({
    initAsync: false,
    // The few plural forms that the files lack, such as Spanish "many", fall back to English.
    fallbackLng: 'en',
    interpolation: { escapeValue: false },
    resources: Object.fromEntries(
      LOCALES.map((locale) => [
        locale,
        { translation: readData(`phrases/${locale}.yaml`, z.looseObject({})) },
      ]),
    ),
  });
  return phrases;
});

/** Puts the knowledge base into one user's language and units. */
export class Speaker {
  readonly knowledge: Knowledge;
  private readonly voice: Voice;

  constructor(knowledge: Knowledge, voice: Voice) {
    this.knowledge = knowledge;
    this.voice = voice;
  }

  say(key: string, values: Record<string, string | number> = {}): string {
    return phrasebook().t(key, { ...values, lng: this.voice.locale });
  }

  sayAll(key: string): string[] {
    return phrasebook().t(key, { lng: this.voice.locale, returnObjects: true }) as string[];
  }

  text(text: Text): string {
    return text[this.voice.locale].replace(/\{\{(-?[\d.]+)C\}\}/g, (_, celsius: string) =>
      this.temperature(Number(celsius)),
    );
  }

  name(cause: CauseId | 'uncertain'): string {
    return cause === 'uncertain'
      ? this.say('uncertain.name')
      : this.text(this.knowledge.cause(cause).name);
  }

  fact(id: FactId, holds: boolean): string {
    const { present, absent } = this.knowledge.fact(id);
    return this.text(holds ? present : absent);
  }

  /** A fact with what the grower measured, such as "frost (−2 °C, 3 nights ago)". */
  statement(id: FactId, { value, celsius, daysAgo }: Statement): string {
    const measures = compact([
      celsius !== undefined && this.temperature(celsius),
      daysAgo !== undefined && this.say('when.ago', { count: daysAgo }),
    ]);
    return (
      this.fact(id, value === 'yes') + (measures.length > 0 ? ` (${measures.join(', ')})` : '')
    );
  }

  temperature(celsius: number): string {
    return formatTemperature(celsius, this.voice.units);
  }

  windSpeed(kmh: number): string {
    return this.voice.units === 'F'
      ? `${Math.round(kmh / KMH_PER_MPH)} mph`
      : `${Math.round(kmh)} km/h`;
  }

  date(day: string, year?: 'numeric'): string {
    return parseISO(day).toLocaleDateString(FORMAT_LOCALES[this.voice.locale], {
      day: 'numeric',
      month: 'long',
      year,
    });
  }

  /** Facts hold commas and "and" of their own, so a semicolon parts them. */
  list(items: string[]): string {
    return items.join('; ');
  }
}
