import { readFileSync } from 'node:fs';
import { HUMID_PERCENT } from '@potato/core';
import { parse } from 'csv-parse/sync';
import { groupBy, mean } from 'es-toolkit';
import { sharedPath } from '../../testing/shared.ts';

export function readSeries<Column extends string>(file: string): Record<Column, string>[] {
  return parse(readFileSync(sharedPath('weather', file)), { columns: true }) as Record<
    Column,
    string
  >[];
}

export const deBiltDays = () =>
  readSeries<'date' | 't_min_c' | 't_max_c' | 't_min_10cm_c' | 'rh_mean_pct' | 'rain_mm'>(
    'netherlands-de-bilt-daily-2010-2019.csv',
  ).map((row) => ({
    date: row.date,
    tMin: Number(row.t_min_c),
    tMax: Number(row.t_max_c),
    groundMin: Number(row.t_min_10cm_c),
    humidityAvg: Number(row.rh_mean_pct),
    precipMm: Number(row.rain_mm),
  }));

export const inGrowingSeason = ({ date }: { date: string }): boolean =>
  date.slice(5) >= '04' && date.slice(5) < '11';

const INDIA_OFFSET_MS = 5.5 * 3_600_000;

function daysFromHours(hours: { date: string; celsius: string; humidity: string }[]) {
  const known = hours.filter(({ celsius, humidity }) => celsius && humidity);
  return Object.entries(groupBy(known, ({ date }) => date))
    .filter(([, own]) => own.length >= 20)
    .map(([date, own]) => {
      const temperatures = own.map(({ celsius }) => Number(celsius));
      const humidities = own.map(({ humidity }) => Number(humidity));
      return {
        date,
        tMin: Math.min(...temperatures),
        tMax: Math.max(...temperatures),
        humidityAvg: mean(humidities),
        humidHours: humidities.filter((humidity) => humidity >= HUMID_PERCENT).length,
      };
    });
}

export const oakParkDays = () =>
  daysFromHours(
    readSeries<'time_utc' | 'temp_c' | 'rh_pct'>('ireland-oak-park-hourly-2007-2016.csv').map(
      (row) => ({
        date: row.time_utc.slice(0, 10),
        celsius: row.temp_c,
        humidity: row.rh_pct,
      }),
    ),
  );
export const roparDays = () =>
  daysFromHours(
    readSeries<'time' | 'temperature_2m' | 'relative_humidity_2m'>(
      'india-punjab-ropar-hourly-2025.csv',
    ).map((row) => ({
      date: new Date(Date.parse(`${row.time}Z`) + INDIA_OFFSET_MS).toISOString().slice(0, 10),
      celsius: row.temperature_2m,
      humidity: row.relative_humidity_2m,
    })),
  );
