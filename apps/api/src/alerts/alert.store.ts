import { shiftDay, URGENCIES, type RiskDay } from '@potato/core';
import { and, eq, getTableColumns, gte, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import { differenceBy, groupBy, isEqual, keyBy, sortBy } from 'es-toolkit';
import type { Database } from '../db/database.ts';
import { afterCursor, newestFirst, type PageQuery } from '../db/paging.ts';
import { alerts, fields, type AlertRow, type FieldRow } from '../db/tables/fields.table.ts';
import { found } from '../errors.ts';
import { localDay } from '../weather/localTime.ts';
import { mergeAlerts } from './mergeAlerts.ts';

const shownTo = (userId: string) => and(eq(fields.userId, userId), isNull(alerts.deletedAt));

export const isActive = (alert: AlertRow, today: string): boolean =>
  alert.validTo >= today && !alert.lapsed && !alert.deletedAt;

const currentAlerts = (db: Database, rows: FieldRow[], since: string) =>
  db
    .select()
    .from(alerts)
    .where(
      and(
        inArray(
          alerts.fieldId,
          rows.map(({ id }) => id),
        ),
        gte(alerts.validTo, since),
      ),
    )
    .orderBy(alerts.createdAt, alerts.id);

export const listAlerts = (db: Database, userId: string, query: PageQuery, filter?: SQL) =>
  db
    .select({ id: alerts.id, createdAt: alerts.createdAt, alert: alerts, fieldName: fields.name })
    .from(alerts)
    .innerJoin(fields, eq(fields.id, alerts.fieldId))
    .where(and(shownTo(userId), afterCursor(alerts, query), filter))
    .orderBy(newestFirst(alerts))
    .limit(query.limit + 1);

/** Stamps the time at which the grower first read or deleted it. */
export async function stampAlert(
  db: Database,
  userId: string,
  id: string,
  stamp: 'readAt' | 'deletedAt',
) {
  const rows = await db
    .update(alerts)
    .set({ [stamp]: sql`coalesce(${alerts[stamp]}, now())` })
    .from(fields)
    .where(and(eq(alerts.id, id), eq(fields.id, alerts.fieldId), shownTo(userId)))
    .returning({ ...getTableColumns(alerts), fieldName: fields.name });
  return found(rows, 'alert');
}

/** By field, the most urgent first. */
export async function readActiveAlerts(
  db: Database,
  rows: FieldRow[],
): Promise<Map<string, AlertRow[]>> {
  const earliestToday = shiftDay(localDay('UTC'), -1);
  const current = groupBy(await currentAlerts(db, rows, earliestToday), ({ fieldId }) => fieldId);
  return new Map(
    rows.map(({ id, timeZone }) => {
      const today = localDay(timeZone);
      const active = (current[id] ?? []).filter((alert) => isActive(alert, today));
      return [id, sortBy(active, [({ urgency }) => URGENCIES.indexOf(urgency), 'validFrom'])];
    }),
  );
}

/** Call it with the fields locked. Resolves to their current alerts, and how many are new. */
export async function updateAlerts(
  tx: Database,
  rows: FieldRow[],
  forecasts: Map<string, RiskDay[]>,
  today: string,
) {
  const before = await currentAlerts(tx, rows, today);
  const ofField = groupBy(before, ({ fieldId }) => fieldId);
  const after = rows.flatMap(({ id, stage }) =>
    mergeAlerts(ofField[id] ?? [], {
      fieldId: id,
      stage,
      today,
      forecast: forecasts.get(id) ?? [],
    }),
  );

  const replaced = differenceBy(before, after, ({ id }) => id).map(({ id }) => id);
  if (replaced.length > 0) await tx.delete(alerts).where(inArray(alerts.id, replaced));
  const stored = keyBy(before, ({ id }) => id);
  const changed = after.filter((alert) => !isEqual(alert, stored[alert.id]));
  if (changed.length > 0) {
    await tx
      .insert(alerts)
      .values(changed)
      .onConflictDoUpdate({
        target: alerts.id,
        set: {
          days: sql`excluded.days`,
          validFrom: sql`excluded.valid_from`,
          validTo: sql`excluded.valid_to`,
          lapsed: sql`excluded.lapsed`,
        },
      });
  }
  return { current: after, raised: changed.filter(({ id }) => !stored[id]).length };
}
