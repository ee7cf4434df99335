import { RISK_LABELS, STAGES, type RiskDay } from '@potato/core';
import {
  boolean,
  date,
  doublePrecision,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAt, instant, primaryId } from '../columns.ts';
import { ownerId } from './users.table.ts';

export const fields = pgTable(
  'fields',
  {
    id: primaryId(),
    userId: ownerId(),
    retryKey: text(),
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    regionLabel: text().notNull(),
    coarseLocation: boolean().notNull().default(false),
    timeZone: text().notNull(),
    plantingDate: date().notNull(),
    stage: text({ enum: STAGES }).notNull(),
    stageUpdatedAt: instant().notNull().defaultNow(),
    variety: text(),
    areaHa: doublePrecision(),
    weatherFetchedAt: instant(),
    /** The first day whose observed weather is not stored yet; null until any is. */
    weatherGapFrom: date(),
    /** When its weather and risks are next to be refreshed. */
    checkDueAt: instant().notNull().defaultNow(),
    createdAt: createdAt(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.timeZone, table.id),
    uniqueIndex().on(table.userId, table.retryKey),
  ],
);
export type FieldRow = typeof fields.$inferSelect;

const parentFieldId = () =>
  uuid()
    .notNull()
    .references(() => fields.id, { onDelete: 'cascade' });

export const dailyWeather = pgTable(
  'daily_weather',
  {
    fieldId: parentFieldId(),
    date: date().notNull(),
    tMin: doublePrecision(),
    tMax: doublePrecision(),
    humidityAvg: doublePrecision(),
    precipProb: doublePrecision(),
    precipMm: doublePrecision(),
    windMaxKmh: doublePrecision(),
    windDirection: doublePrecision(),
    humidHours: doublePrecision(),
    isForecast: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.fieldId, table.date] })],
);

export const alerts = pgTable(
  'alerts',
  {
    id: primaryId(),
    fieldId: parentFieldId(),
    riskLabel: text({ enum: RISK_LABELS }).notNull(),
    urgency: text({ enum: ['URGENT', 'MEDIUM', 'MONITOR'] }).notNull(),
    validFrom: date().notNull(),
    validTo: date().notNull(),
    /** The forecast days that met the rule, from which the reason is worded. */
    days: jsonb().$type<RiskDay[]>().notNull(),
    /** The forecast or the stage has changed, so that it no longer holds. */
    lapsed: boolean().notNull().default(false),
    pushed: boolean().notNull().default(false),
    readAt: instant(),
    /** A deleted alert is kept out of sight, so that the next run does not raise it again. */
    deletedAt: instant(),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.fieldId, table.createdAt, table.id)],
);
export type AlertRow = typeof alerts.$inferSelect;

/** What the local push sender holds until the app collects it. */
export const waitingPushes = pgTable('waiting_pushes', {
  alertId: uuid()
    .primaryKey()
    .references(() => alerts.id, { onDelete: 'cascade' }),
  title: text().notNull(),
  body: text().notNull(),
});
