import { HUMID_PERCENT, type DailyWeather } from '@potato/core';
import { z } from 'zod';

export type Reading = Exclude<keyof DailyWeather, 'date' | 'isForecast'>;

/** Open-Meteo's name for each daily reading, and the least and most that it can be. */
export const DAILY_VARIABLES = {
  tMin: ['temperature_2m_min', -90, 60],
  tMax: ['temperature_2m_max', -90, 60],
  humidityAvg: ['relative_humidity_2m_mean', 0, 100],
  precipProb: ['precipitation_probability_max', 0, 100],
  precipMm: ['precipitation_sum', 0, 2000],
  windMaxKmh: ['wind_speed_10m_max', 0, 500],
  windDirection: ['wind_direction_10m_dominant', 0, 360],
} as const;
export const HOURLY_HUMIDITY = 'relative_humidity_2m';

/** The day on which the clocks go forward is whole too. */
const HOURS_OF_WHOLE_DAY = 23;

/** Hourly columns are long, so their values are checked only as they are read. */
const columnSchema = z.custom<unknown[]>(Array.isArray);

const placeSchema = z.object({
  daily_units: z.object({ temperature_2m_min: z.literal('°C').optional() }).optional(),
  daily: z.object({ time: z.array(z.iso.date()) }).catchall(columnSchema),
  hourly: z.object({ time: columnSchema, [HOURLY_HUMIDITY]: columnSchema.optional() }).optional(),
});
type PlaceReply = z.infer<typeof placeSchema>;

const within = (value: unknown, least: number, most: number): number | null =>
  typeof value === 'number' && value >= least && value <= most ? value : null;

function countHumidHours({ hourly }: PlaceReply) {
  const counts = new Map<string, { known: number; humid: number }>();
  hourly?.[HOURLY_HUMIDITY]?.forEach((value, at) => {
    const humidity = within(value, 0, 100);
    if (humidity === null) return;
    const date = String(hourly.time[at]).slice(0, 10);
    const count = counts.get(date) ?? { known: 0, humid: 0 };
    count.known += 1;
    if (humidity >= HUMID_PERCENT) count.humid += 1;
    counts.set(date, count);
  });
  return counts;
}

function readPlace(place: PlaceReply, today: string): DailyWeather[] {
  const hours = countHumidHours(place);
  return place.daily.time.flatMap((date, at) => {
    const read = (reading: keyof typeof DAILY_VARIABLES) => {
      const [name, least, most] = DAILY_VARIABLES[reading];
      return within(place.daily[name]?.[at], least, most);
    };
    const { known = 0, humid = 0 } = hours.get(date) ?? {};
    const readings: Record<Reading, number | null> = {
      tMin: read('tMin'),
      tMax: read('tMax'),
      humidityAvg: read('humidityAvg'),
      precipProb: read('precipProb'),
      precipMm: read('precipMm'),
      windMaxKmh: read('windMaxKmh'),
      windDirection: read('windDirection'),
      humidHours: known >= HOURS_OF_WHOLE_DAY ? humid : null,
    };
    const isBlank = Object.values(readings).every((value) => value === null);
    return isBlank ? [] : [{ date, ...readings, isForecast: date >= today }];
  });
}

/** The days of each place, without the blank ones. One place comes as an object, several as an array. */
export const readReply = (reply: unknown, today: string): DailyWeather[][] =>
  [reply].flat().map((place) => readPlace(placeSchema.parse(place), today));
