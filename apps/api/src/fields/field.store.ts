import tzLookup from '@photostructure/tz-lookup';
import type { FieldInput } from '@potato/core';
import { and, eq, gte } from 'drizzle-orm';
import { checkSavedFieldJob } from '../alerts/checkFields.job.ts';
import type { Backend } from '../context.ts';
import type { Database } from '../db/database.ts';
import { afterCursor, newestFirst, type PageQuery } from '../db/paging.ts';
import { alerts, dailyWeather, fields, type FieldRow } from '../db/tables/fields.table.ts';
import type { UserRow } from '../db/tables/users.table.ts';
import { found } from '../errors.ts';
import { distanceKm, namePoint, stateCentredOn, type Point } from '../geo/describePoint.ts';
import { localDay } from '../weather/localTime.ts';

/** Within this, a corrected location has much the same weather. */
const SAME_WEATHER_KM = 5;
/** Should the check that follows a save be lost, the sweep takes the field up this much later. */
const SWEEP_DELAY_MS = 30_000;

const owned = (userId: string, id: string) => and(eq(fields.id, id), eq(fields.userId, userId));

async function locate(point: Point, regionLabel: string | undefined, { locale }: UserRow) {
  return {
    regionLabel: regionLabel || (await namePoint(point, locale)),
    coarseLocation: (await stateCentredOn(point)) !== undefined,
    timeZone: tzLookup(point.lat, point.lon),
  };
}

async function saveAndCheck(
  { db, queue }: Backend,
  save: (tx: Database, checkDueAt: Date) => Promise<FieldRow[]>,
) {
  const field = await db.transaction(async (tx) => {
    const saved = found(await save(tx, new Date(Date.now() + SWEEP_DELAY_MS)), 'field');
    await queue.send(checkSavedFieldJob, { fieldId: saved.id }, { tx });
    return saved;
  });
  queue.wake(checkSavedFieldJob);
  return field;
}

export const listFields = (db: Database, userId: string, query: PageQuery): Promise<FieldRow[]> =>
  db
    .select()
    .from(fields)
    .where(and(eq(fields.userId, userId), afterCursor(fields, query)))
    .orderBy(newestFirst(fields))
    .limit(query.limit + 1);

export const findField = async (db: Database, userId: string, id: string): Promise<FieldRow> =>
  found(await db.select().from(fields).where(owned(userId, id)), 'field');

export async function createField(
  backend: Backend,
  user: UserRow,
  input: FieldInput,
  retryKey: string | undefined,
) {
  const location = await locate(input, input.regionLabel, user);
  return saveAndCheck(backend, (tx, checkDueAt) =>
    tx
      .insert(fields)
      .values({
        ...input,
        ...location,
        variety: input.variety || null,
        userId: user.id,
        retryKey,
        checkDueAt,
      })
      .onConflictDoUpdate({ target: [fields.userId, fields.retryKey], set: { userId: user.id } })
      .returning(),
  );
}

/** The old place's weather, and the alerts that rest on its forecast, say nothing of the new one. */
async function forgetWeather(tx: Database, { id, timeZone }: FieldRow) {
  await tx.delete(dailyWeather).where(eq(dailyWeather.fieldId, id));
  await tx
    .delete(alerts)
    .where(and(eq(alerts.fieldId, id), gte(alerts.validTo, localDay(timeZone))));
}

export const updateField = (
  backend: Backend,
  user: UserRow,
  id: string,
  patch: Partial<FieldInput>,
) =>
  saveAndCheck(backend, async (tx, checkDueAt) => {
    const field = found(
      await tx.select().from(fields).where(owned(user.id, id)).for('no key update'),
      'field',
    );
    const next = { ...field, ...patch };
    const moved = next.lat !== field.lat || next.lon !== field.lon;
    const movedFar = distanceKm(field, next) > SAME_WEATHER_KM;
    if (movedFar) await forgetWeather(tx, field);
    // A form sends every value back, but a stage sent alone confirms it.
    const declared = next.stage !== field.stage || Object.keys(patch).join() === 'stage';
    return tx
      .update(fields)
      .set({
        ...patch,
        ...((moved || !next.regionLabel) && (await locate(next, patch.regionLabel, user))),
        ...(movedFar && { weatherFetchedAt: null }),
        ...((moved || next.plantingDate !== field.plantingDate) && { weatherGapFrom: null }),
        ...(declared && { stageUpdatedAt: new Date() }),
        variety: next.variety || null,
        checkDueAt,
      })
      .where(eq(fields.id, id))
      .returning();
  });

/** Its weather and alerts go with it; its analyses stay, without a field. */
export async function deleteField(db: Database, userId: string, id: string): Promise<void> {
  found(await db.delete(fields).where(owned(userId, id)).returning({ id: fields.id }), 'field');
}
