import type { DailyWeather, GrowthDay, RiskDay } from '@potato/core';
import { and, between, eq, getTableColumns, gte, inArray, isNotNull, sql } from 'drizzle-orm';
import { snakeCase } from 'es-toolkit';
import type { Database } from '../db/database.ts';
import { dailyWeather, fields } from '../db/tables/fields.table.ts';
import { DAILY_VARIABLES } from './readReply.ts';

type WeatherRow = typeof dailyWeather.$inferSelect;

const COLUMNS = Object.entries(getTableColumns(dailyWeather));
const ROW_TYPE = sql.raw(COLUMNS.map(([key, column]) => `"${key}" ${column.getSQLType()}`).join());

/** A reading that has gone missing keeps its last value, but a forecast never passes as observed. */
const NEWER_READINGS = Object.fromEntries(
  [...Object.keys(DAILY_VARIABLES), 'humidHours'].map((reading) => {
    const name = sql.identifier(snakeCase(reading));
    const last = sql`case when ${dailyWeather.isForecast} = excluded.is_forecast then ${dailyWeather}.${name} end`;
    return [reading, sql`coalesce(excluded.${name}, ${last})`];
  }),
);

/** The rows travel as one JSON value, which is several times faster than a parameter for each cell. */
export async function storeDays(db: Database, rows: WeatherRow[]): Promise<void> {
  if (rows.length === 0) return;
  await db
    .insert(dailyWeather)
    .select(
      sql`select * from json_to_recordset(${JSON.stringify(rows)}::text::json) as day(${ROW_TYPE})`,
    )
    .onConflictDoUpdate({
      target: [dailyWeather.fieldId, dailyWeather.date],
      set: { ...NEWER_READINGS, isForecast: sql`excluded.is_forecast` },
      setWhere: sql`${dailyWeather.isForecast} or not excluded.is_forecast`,
    });
}

export const readDays = (
  db: Database,
  fieldId: string,
  from: string,
  to: string,
): Promise<DailyWeather[]> =>
  db
    .select()
    .from(dailyWeather)
    .where(and(eq(dailyWeather.fieldId, fieldId), between(dailyWeather.date, from, to)))
    .orderBy(dailyWeather.date);

const { date, tMin, tMax, humidityAvg, fieldId, isForecast } = dailyWeather;

/** What the risk rules read, by field. */
export async function readForecasts(db: Database, fieldIds: string[], today: string) {
  const rows = await db
    .select({
      fieldId,
      days: sql<
        RiskDay[]
      >`json_agg(json_build_object('date', ${date}, 'tMin', ${tMin}, 'tMax', ${tMax}, 'humidityAvg', ${humidityAvg}))`,
    })
    .from(dailyWeather)
    .where(and(inArray(fieldId, fieldIds), gte(date, today)))
    .groupBy(fieldId);
  return new Map(rows.map((row) => [row.fieldId, row.days]));
}

/** What GDD is summed over, by field. */
export async function readGrowthDays(db: Database, fieldIds: string[]) {
  const rows = await db
    .select({
      fieldId,
      days: sql<
        GrowthDay[]
      >`json_agg(json_build_object('date', ${date}, 'tMin', ${tMin}, 'tMax', ${tMax}))`,
    })
    .from(dailyWeather)
    .innerJoin(fields, eq(fields.id, fieldId))
    .where(
      and(
        inArray(fieldId, fieldIds),
        gte(date, fields.plantingDate),
        eq(isForecast, false),
        isNotNull(tMin),
        isNotNull(tMax),
      ),
    )
    .groupBy(fieldId);
  return new Map(rows.map((row) => [row.fieldId, row.days]));
}
