import type { DailyWeather } from '@potato/core';
import { inArray, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { Database } from '../db/database.ts';
import { fields, type FieldRow } from '../db/tables/fields.table.ts';
import { localDay, nextMorning } from '../weather/localTime.ts';
import { readForecasts, storeDays } from '../weather/weather.store.ts';
import { firstGap } from '../weather/weatherSource.ts';
import { isActive, updateAlerts } from './alert.store.ts';

const RETRY_MS = 10 * 60_000;

/** What the source gave for a field, as that field was when it was asked. */
export interface Fetched {
  field: FieldRow;
  from: string;
  days: DailyWeather[];
}

export interface Round {
  timeZone: string;
  askedAt: Date;
  weatherConnected: boolean;
}

export const retryTime = (): Date => new Date(Date.now() + RETRY_MS);

/** A field that was moved or given another planting date meanwhile has its own check coming. */
const isSameSite = (one: FieldRow, other: FieldRow): boolean =>
  one.lat === other.lat && one.lon === other.lon && one.plantingDate === other.plantingDate;

async function storeWeather(tx: Database, fetched: Fetched[], { askedAt }: Round) {
  await storeDays(
    tx,
    fetched.flatMap(({ field, days }) => days.map((day) => ({ ...day, fieldId: field.id }))),
  );
  for (const [gap, group] of Object.entries(
    groupBy(fetched, ({ days, from }) => firstGap(days, from)),
  )) {
    await tx
      .update(fields)
      .set({ weatherFetchedAt: askedAt, weatherGapFrom: gap })
      .where(
        inArray(
          fields.id,
          group.map(({ field }) => field.id),
        ),
      );
  }
}

/**
 * Stores the weather of some fields of one time zone, and the alerts that follow. The fields are
 * locked, so two runs at once take turns. Without new weather, the stored forecast still counts.
 */
export const storeCheck = (db: Database, fetched: Fetched[], round: Round) =>
  db.transaction(async (tx) => {
    const locked = await tx
      .select()
      .from(fields)
      .where(
        inArray(
          fields.id,
          fetched.map(({ field }) => field.id),
        ),
      )
      .orderBy(fields.id)
      .for('no key update');
    const checks = locked.flatMap((field) => {
      const check = fetched.find((each) => each.field.id === field.id);
      return check && isSameSite(check.field, field) ? [{ ...check, field }] : [];
    });
    const isNews = ({ field, days }: Fetched) =>
      days.length > 0 && (field.weatherFetchedAt ?? round.askedAt) <= round.askedAt;
    await storeWeather(tx, checks.filter(isNews), round);

    const today = localDay(round.timeZone);
    const rows = checks.map(({ field }) => field);
    const ids = rows.map(({ id }) => id);
    const { current, raised } = await updateAlerts(
      tx,
      rows,
      await readForecasts(tx, ids, today),
      today,
    );

    const failed = checks
      .filter(({ days }) => round.weatherConnected && !days.some(({ isForecast }) => isForecast))
      .map(({ field }) => field.id);
    const [retry, morning] = [retryTime(), nextMorning(round.timeZone, round.askedAt)].map((at) =>
      at.toISOString(),
    );
    await tx
      .update(fields)
      .set({
        checkDueAt: sql`case when ${inArray(fields.id, failed)} then ${retry}::timestamptz else ${morning}::timestamptz end`,
      })
      .where(inArray(fields.id, ids));

    const unpushed = current.filter(
      (alert) => isActive(alert, today) && !alert.pushed && !alert.readAt,
    );
    return { raised, failed: failed.length, unpushed: unpushed.map(({ id }) => id) };
  });
