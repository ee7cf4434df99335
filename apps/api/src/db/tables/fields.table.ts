import { RISK_LABELS, STAGES } from '@potato/core';
import {
  boolean,
  date,
  doublePrecision,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAt, instant, primaryId } from '../columns.ts';
import { ownerId } from './users.table.ts';

export const fields = pgTable(
  'fields',
  {
    id: primaryId(),
    userId: ownerId(),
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
    createdAt: createdAt(),
  },
  (table) => [index().on(table.userId, table.createdAt, table.id)],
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
    precipMm: doublePrecision(),
    windMaxKmh: doublePrecision(),
    windDirection: doublePrecision(),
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
    pushed: boolean().notNull().default(false),
    readAt: instant(),
    /** A deleted alert is kept out of sight, so that the next run does not raise it again. */
    deletedAt: instant(),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.fieldId, table.createdAt, table.id)],
);
export type AlertRow = typeof alerts.$inferSelect;
