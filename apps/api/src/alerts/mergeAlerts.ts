import {
  byDate,
  earlierDay,
  findRisks,
  hasLapsed,
  isMoreUrgent,
  laterDay,
  type Risk,
  type RiskDay,
  type Stage,
} from '@potato/core';
import { randomUUID } from 'node:crypto';
import type { AlertRow } from '../db/tables/fields.table.ts';

interface Situation {
  fieldId: string;
  stage: Stage;
  today: string;
  forecast: RiskDay[];
}

/** Where two name the same date, the later argument's readings are kept. */
function spanOf(...risks: Risk[]): Pick<AlertRow, 'days' | 'validFrom' | 'validTo'> {
  const byDay = new Map(risks.flatMap(({ days }) => days).map((day) => [day.date, day]));
  const dates = [...byDay.keys()];
  return {
    days: [...byDay.values()].sort(byDate),
    validFrom: dates.reduce(earlierDay),
    validTo: dates.reduce(laterDay),
  };
}

const newAlert = (fieldId: string, risk: Risk): AlertRow => ({
  id: randomUUID(),
  fieldId,
  ...risk,
  ...spanOf(risk),
  lapsed: false,
  pushed: false,
  readAt: null,
  deletedAt: null,
  createdAt: new Date(),
});

function absorb(alerts: AlertRow[], risk: Risk, fieldId: string): AlertRow[] {
  const { validFrom, validTo } = spanOf(risk);
  const overlapping = alerts.filter(
    (alert) =>
      alert.riskLabel === risk.riskLabel &&
      alert.validFrom <= validTo &&
      alert.validTo >= validFrom,
  );
  const urgentEnough = overlapping.filter(({ urgency }) => !isMoreUrgent(risk.urgency, urgency));
  const shown = urgentEnough.filter(({ deletedAt }) => !deletedAt);
  const kept =
    shown.find(({ urgency }) => isMoreUrgent(urgency, risk.urgency)) ??
    shown[0] ??
    urgentEnough[0] ??
    newAlert(fieldId, risk);
  return [
    ...alerts.filter((alert) => !overlapping.includes(alert)),
    { ...kept, ...spanOf(...overlapping, risk) },
  ];
}

/**
 * A field's current alerts after a new forecast. A risk joins an overlapping alert of the same or a
 * higher urgency, even one that the grower deleted; it replaces a lower one with a new alert.
 */
export function mergeAlerts(
  current: AlertRow[],
  { fieldId, stage, today, forecast }: Situation,
): AlertRow[] {
  const warnedOfBlight = current
    .filter(
      (alert) => alert.riskLabel === 'late_blight' && !hasLapsed(alert, forecast, stage, today),
    )
    .flatMap(({ days }) => days.map(({ date }) => date));
  return findRisks(forecast, stage, today, warnedOfBlight)
    .reduce((alerts, risk) => absorb(alerts, risk, fieldId), current)
    .map((alert) => ({ ...alert, lapsed: hasLapsed(alert, forecast, stage, today) }));
}
