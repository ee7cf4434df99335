import type { Push } from '@potato/core';
import { eq, inArray } from 'drizzle-orm';
import { isActive } from '../alerts/alert.store.ts';
import type { Database } from '../db/database.ts';
import { alerts, fields, waitingPushes } from '../db/tables/fields.table.ts';
import type { UserRow } from '../db/tables/users.table.ts';
import { localDay } from '../weather/localTime.ts';
import type { PushSender } from './pushAlerts.ts';

/** With no vendor, a push waits here until the app asks for it. */
export const localPushSender: PushSender = {
  async send(pushes, tx) {
    await tx.insert(waitingPushes).values(pushes.map(({ push }) => push));
  },
};

/** Hands each push over once, and drops those that have nothing left to tell. */
export async function collectPushes(db: Database, user: UserRow): Promise<Push[]> {
  const waiting = await db
    .select({ alert: alerts, timeZone: fields.timeZone })
    .from(waitingPushes)
    .innerJoin(alerts, eq(alerts.id, waitingPushes.alertId))
    .innerJoin(fields, eq(fields.id, alerts.fieldId))
    .where(eq(fields.userId, user.id));
  if (waiting.length === 0) return [];
  const taken = await db
    .delete(waitingPushes)
    .where(
      inArray(
        waitingPushes.alertId,
        waiting.map(({ alert }) => alert.id),
      ),
    )
    .returning();
  return waiting.flatMap(({ alert, timeZone }) => {
    const push = taken.find(({ alertId }) => alertId === alert.id);
    const isWanted = user.alertsEnabled && isActive(alert, localDay(timeZone));
    return push && isWanted ? [{ ...push, fieldId: alert.fieldId }] : [];
  });
}
