import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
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
