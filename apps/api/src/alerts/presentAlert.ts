import {
  degreesIn,
  EARLY_BLIGHT_CELSIUS,
  FORMAT_LOCALES,
  formatTemperature,
  HUMID_PERCENT,
  LATE_BLIGHT_CELSIUS,
  LOCALES,
  type Alert,
  type Locale,
  type Push,
  type RiskLabel,
  type Units,
} from '@potato/core';
import type { Voice } from '@potato/diagnosis';
import { readData } from '@potato/diagnosis/readData';
import { memoize } from 'es-toolkit';
import { z } from 'zod';
import type { AlertRow } from '../db/tables/fields.table.ts';

const textSchema = z.record(z.enum(LOCALES), z.string().min(1));
const wordingSchema = z.strictObject({
  title: textSchema,
  reason: textSchema,
  /** For a single day, where the rule can be met by one. */
  reasonForOne: textSchema.optional(),
  advice: textSchema,
});

const wordingOf = memoize((risk: RiskLabel) => readData(`alerts/${risk}.yaml`, wordingSchema));

const datesIn = memoize(
  (locale: Locale) =>
    new Intl.DateTimeFormat(FORMAT_LOCALES[locale], {
      day: 'numeric',
      month: 'long',
      timeZone: 'UTC',
    }),
);

const formatRange = ({ low, high }: typeof LATE_BLIGHT_CELSIUS, units: Units): string =>
  `${Math.round(degreesIn(units, low))}–${formatTemperature(high, units)}`;

function temperatureOf({ riskLabel, days }: AlertRow, units: Units): string {
  switch (riskLabel) {
    case 'late_blight':
      return formatRange(LATE_BLIGHT_CELSIUS, units);
    case 'early_blight':
      return formatRange(EARLY_BLIGHT_CELSIUS, units);
    case 'frost':
      return formatTemperature(Math.min(...days.flatMap(({ tMin }) => tMin ?? [])), units);
    case 'heat_stress':
      return formatTemperature(Math.max(...days.flatMap(({ tMax }) => tMax ?? [])), units);
  }
}

function reasonOf(alert: AlertRow, { locale, units }: Voice): string {
  const { reason, reasonForOne = reason } = wordingOf(alert.riskLabel);
  return (alert.days.length === 1 ? reasonForOne : reason)[locale]
    .replace('{{days}}', String(alert.days.length))
    .replace('{{humidity}}', String(HUMID_PERCENT))
    .replace('{{temperature}}', temperatureOf(alert, units));
}

export const alertTitle = (risk: RiskLabel, locale: Locale): string =>
  wordingOf(risk).title[locale];

export const presentAlert = (alert: AlertRow, fieldName: string, voice: Voice): Alert => ({
  id: alert.id,
  fieldId: alert.fieldId,
  fieldName,
  riskLabel: alert.riskLabel,
  urgency: alert.urgency,
  title: alertTitle(alert.riskLabel, voice.locale),
  reason: reasonOf(alert, voice),
  advice: wordingOf(alert.riskLabel).advice[voice.locale],
  validFrom: alert.validFrom,
  validTo: alert.validTo,
  pushed: alert.pushed,
  readAt: alert.readAt?.toISOString() ?? null,
  createdAt: alert.createdAt.toISOString(),
});

export function presentPush(alert: AlertRow, fieldName: string, voice: Voice): Push {
  const dates = datesIn(voice.locale).formatRange(
    new Date(alert.validFrom),
    new Date(alert.validTo),
  );
  return {
    alertId: alert.id,
    fieldId: alert.fieldId,
    title: `${alertTitle(alert.riskLabel, voice.locale)}: ${fieldName}`,
    body: `${dates}: ${reasonOf(alert, voice)}`,
  };
}
