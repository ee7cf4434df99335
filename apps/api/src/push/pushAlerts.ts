import type { Push } from '@potato/core';
import { and, eq, getTableColumns, inArray, isNull, ne } from 'drizzle-orm';
import { presentPush } from '../alerts/presentAlert.ts';
import type { Database } from '../db/database.ts';
import { alerts, fields } from '../db/tables/fields.table.ts';
import { users } from '../db/tables/users.table.ts';

export interface PushSender {
  /** If this throws, none of them counts as sent. `tx` is the transaction that marks them as sent. */
  send(pushes: { token: string; push: Push }[], tx: Database): Promise<void>;
}

/** Pushes those of the alerts whose growers can be reached, once each, and resolves to how many. */
export async function pushAlerts(
  db: Database,
  sender: PushSender,
  alertIds: string[],
): Promise<number> {
  if (alertIds.length === 0) return 0;
  return db.transaction(async (tx) => {
    const claimed = await tx
      .update(alerts)
      .set({ pushed: true })
      .from(fields)
      .innerJoin(users, eq(users.id, fields.userId))
      .where(
        and(
          inArray(alerts.id, alertIds),
          eq(fields.id, alerts.fieldId),
          eq(alerts.pushed, false),
          isNull(alerts.deletedAt),
          eq(users.alertsEnabled, true),
          ne(users.pushToken, ''),
        ),
      )
      .returning({
        alert: getTableColumns(alerts),
        fieldName: fields.name,
        token: users.pushToken,
        voice: { locale: users.locale, units: users.units },
      });
    const pushes = claimed.map(({ alert, fieldName, token, voice }) => ({
      token: token ?? '',
      push: presentPush(alert, fieldName, voice),
    }));
    if (pushes.length > 0) await sender.send(pushes, tx);
    return pushes.length;
  });
}
