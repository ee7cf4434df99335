import { daysBetween, shiftDay, type DailyWeather } from '@potato/core';
import type { Evidence, PastDay } from '@potato/diagnosis';
import { pick } from 'es-toolkit';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Backend } from '../context.ts';
import type { FieldRow } from '../db/tables/fields.table.ts';
import { isWeatherConnected } from '../settings.ts';
import { EVIDENCE_DAYS } from './daysWanted.ts';
import { lastMorning, localDay } from './localTime.ts';
import { readDays } from './weather.store.ts';
import { firstGap, WeatherSource } from './weatherSource.ts';

const PATIENCE_MS = 1500;
/** While the source is keeping one photo waiting, a queue of others must not each wait as long. */
const SHORT_PATIENCE_MS = 200;
const REMEMBER_MS = 60_000;

const EVIDENCE_READINGS = [
  'tMin',
  'tMax',
  'humidityAvg',
  'precipMm',
  'windMaxKmh',
  'windDirection',
] as const;

export type FieldWeather = Pick<Evidence, 'takenOn' | 'weather' | 'coarseLocation'>;

/** Photos come in batches from one field, which share one request and one wait. */
const recentRequests = new Map<string, Promise<DailyWeather[]>>();
const overdueRequests = new Set<Promise<unknown>>();

function fetchBriefly(
  backend: Backend,
  field: FieldRow,
  from: string,
  until: string,
): Promise<DailyWeather[]> {
  const key = [field.id, field.lat, field.lon, from].join();
  const remembered = recentRequests.get(key);
  if (remembered) return remembered;

  const request = new WeatherSource(backend)
    .fetchDays([{ ...field, from }], field.timeZone, until)
    .then(([days = []]) => days);
  const patience = overdueRequests.size > 0 ? SHORT_PATIENCE_MS : PATIENCE_MS;
  const inTime = Promise.race([request, sleep(patience, null, { ref: false })]).then((days) => {
    if (!days) overdueRequests.add(request);
    return days ?? [];
  });
  recentRequests.set(key, inTime);
  void request.then((days) => {
    overdueRequests.delete(request);
    recentRequests.set(key, request);
    setTimeout(() => recentRequests.delete(key), days.length > 0 ? REMEMBER_MS : 0).unref();
  });
  return inTime;
}

/** Of a day that is not over, only the night is a record, and only if it was fetched after that night. */
function recordOf(days: DailyWeather[], takenOn: string, lastNight: string | null): PastDay[] {
  return days.flatMap((day): PastDay[] => {
    const { date, isForecast, tMin } = day;
    const daysAgo = daysBetween(date, takenOn);
    if (!isForecast) return [{ daysAgo, ...pick(day, EVIDENCE_READINGS) }];
    return date === lastNight && tMin !== null ? [{ daysAgo, tMin }] : [];
  });
}

/** The stored days, and where some are lacking, whatever the source gives within a moment. */
export async function weatherBeforePhoto(
  backend: Backend,
  field: FieldRow,
  takenAt: Date,
): Promise<FieldWeather> {
  const { timeZone, weatherFetchedAt, coarseLocation } = field;
  const takenOn = localDay(timeZone, takenAt);
  const from = shiftDay(takenOn, -EVIDENCE_DAYS);
  const storedDays = await readDays(backend.db, field.id, from, takenOn);
  const stored = recordOf(
    storedDays,
    takenOn,
    weatherFetchedAt && lastMorning(timeZone, weatherFetchedAt),
  );

  const lastNight = lastMorning(timeZone);
  const hasNight = takenOn > lastNight || stored.some(({ daysAgo }) => daysAgo === 0);
  const isWhole = hasNight && firstGap(storedDays, from) >= takenOn;
  const fetched =
    isWhole || !isWeatherConnected(backend.settings)
      ? []
      : await fetchBriefly(backend, field, from, takenOn);

  const days = [...stored, ...recordOf(fetched, takenOn, lastNight)];
  return {
    takenOn,
    coarseLocation,
    weather: [...new Map(days.map((day) => [day.daysAgo, day])).values()],
  };
}
