import type { Evidence } from '@potato/diagnosis';
import { differenceInCalendarDays, parseISO } from 'date-fns';
import { and, eq, lte } from 'drizzle-orm';
import type { Backend } from '../context.ts';
import { dailyWeather, type FieldRow } from '../db/tables/fields.table.ts';

const DAYS_BACK = 45;

export type FieldWeather = Pick<Evidence, 'takenOn' | 'weather' | 'coarseLocation'>;

export async function weatherBeforePhoto(
  { db }: Backend,
  field: FieldRow,
  takenAt: Date,
): Promise<FieldWeather> {
  const takenOn = takenAt.toLocaleDateString('sv', { timeZone: field.timeZone });
  const days = await db
    .select()
    .from(dailyWeather)
    .where(and(eq(dailyWeather.fieldId, field.id), lte(dailyWeather.date, takenOn)));
  const weather = days
    .filter(({ isForecast }) => !isForecast)
    .map(({ date, tMin, tMax, humidityAvg, precipMm, windMaxKmh, windDirection }) => {
      const daysAgo = differenceInCalendarDays(parseISO(takenOn), parseISO(date));
      return { daysAgo, tMin, tMax, humidityAvg, precipMm, windMaxKmh, windDirection };
    })
    .filter(({ daysAgo }) => daysAgo <= DAYS_BACK);
  return { takenOn, weather, coarseLocation: field.coarseLocation };
}
