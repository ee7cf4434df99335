import {
  FORECAST_DAYS,
  markDays,
  overdueStage,
  shiftDay,
  STAGE_PATIENCE_DAYS,
  sumDegreeDays,
  type Field,
  type GrowthDay,
  type Outlook,
} from '@potato/core';
import type { Voice } from '@potato/diagnosis';
import { differenceInDays } from 'date-fns';
import { readActiveAlerts } from '../alerts/alert.store.ts';
import { presentAlert } from '../alerts/presentAlert.ts';
import type { Database } from '../db/database.ts';
import type { FieldRow } from '../db/tables/fields.table.ts';
import { lastMorning, localDay } from '../weather/localTime.ts';
import { readDays, readGrowthDays } from '../weather/weather.store.ts';

function growthOf(field: FieldRow, days: GrowthDay[]) {
  const { plantingDate, timeZone, stageUpdatedAt, createdAt } = field;
  const today = localDay(timeZone);
  const justAnswered =
    stageUpdatedAt > createdAt &&
    differenceInDays(new Date(), stageUpdatedAt) < STAGE_PATIENCE_DAYS;
  return {
    gddTotal: sumDegreeDays(days, plantingDate, today).total,
    // Yesterday is not missing until the morning's fetch is due.
    gddMissingDays: sumDegreeDays(days, plantingDate, lastMorning(timeZone)).missingDays,
    suggestedStage: justAnswered ? null : overdueStage(days, field, today),
  };
}

/** Reads what these fields show in two queries, and resolves to a function that presents each. */
export async function fieldPresenter(
  db: Database,
  rows: FieldRow[],
): Promise<(field: FieldRow) => Field> {
  const growthDays = await readGrowthDays(
    db,
    rows.map(({ id }) => id),
  );
  const activeAlerts = await readActiveAlerts(db, rows);
  return (field) => ({
    ...field,
    ...growthOf(field, growthDays.get(field.id) ?? []),
    latestUrgency: activeAlerts.get(field.id)?.[0]?.urgency ?? null,
    stageUpdatedAt: field.stageUpdatedAt.toISOString(),
    weatherFetchedAt: field.weatherFetchedAt?.toISOString() ?? null,
    createdAt: field.createdAt.toISOString(),
  });
}

export const presentField = async (db: Database, field: FieldRow): Promise<Field> =>
  (await fieldPresenter(db, [field]))(field);

export async function presentOutlook(
  db: Database,
  field: FieldRow,
  voice: Voice,
): Promise<Outlook> {
  const today = localDay(field.timeZone);
  const days = await readDays(
    db,
    field.id,
    shiftDay(today, -1),
    shiftDay(today, FORECAST_DAYS - 1),
  );
  const active = (await readActiveAlerts(db, [field])).get(field.id) ?? [];
  return {
    days: markDays(days, field.stage).filter(({ date }) => date >= today),
    activeAlerts: active.map((alert) => presentAlert(alert, field.name, voice)),
  };
}
