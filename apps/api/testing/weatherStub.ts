import { daysBetween, shiftDay } from '@potato/core';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

/** Weather that raises no alert and no mark. */
const FAIR = {
  tMin: 9,
  tMax: 19,
  humidityAvg: 60,
  precipMm: 1,
  precipProb: 10,
  windMaxKmh: 12,
  windDirection: 270,
  humidHours: 0,
};
type StubDay = { [Reading in keyof typeof FAIR]?: number | null };

/** `offset` is 0 for today in the place's time zone, -1 for yesterday and 1 for tomorrow. */
export type StubWeather = (offset: number, place: { lat: number; lon: number }) => StubDay | false;

const DAILY: Record<string, keyof StubDay> = {
  temperature_2m_min: 'tMin',
  temperature_2m_max: 'tMax',
  relative_humidity_2m_mean: 'humidityAvg',
  precipitation_sum: 'precipMm',
  precipitation_probability_max: 'precipProb',
  wind_speed_10m_max: 'windMaxKmh',
  wind_direction_10m_dominant: 'windDirection',
};
const HOURS = Array.from({ length: 24 }, (_, hour) => `T${String(hour).padStart(2, '0')}:00`);
const MAX_PAST_DAYS = 92;
const ARCHIVE_LAG_DAYS = 5;

interface Behaviour {
  /** What differs from fair weather. */
  weather: StubWeather;
  /** `nulls` is a server that has not synced; `garbled` one that failed while streaming. */
  fault: 'down' | 'nulls' | 'garbled' | 'no_archive' | null;
  delayMs: number;
  /** A request that names this latitude gets a 400. */
  refusedLat: number | null;
}

function offsetsAsked(query: URLSearchParams, today: string): number[] {
  const [start, end, past] = ['start_date', 'end_date', 'past_days'].map((key) => query.get(key));
  if (!start !== !end || (start && past)) throw new Error('Give both dates, or past_days');
  if (Number(past) > MAX_PAST_DAYS) throw new Error('Past days is invalid');
  const first = start ? daysBetween(today, start) : 0 - Number(past);
  const last = end ? daysBetween(today, end) : Number(query.get('forecast_days') ?? 7) - 1;
  if (last < first) throw new Error('End-date must be larger or equals than start-date');
  return Array.from({ length: last - first + 1 }, (_, at) => first + at);
}

function answer({ pathname, searchParams: query }: URL, stub: Behaviour) {
  const archive = pathname === '/v1/archive';
  if (archive ? stub.fault === 'no_archive' : pathname !== '/v1/forecast') {
    throw new Error('Not Found');
  }
  const timezone = query.get('timezone') ?? 'GMT';
  const today = new Date().toLocaleDateString('sv', { timeZone: timezone });
  const offsets = offsetsAsked(query, today);
  const time = offsets.map((offset) => shiftDay(today, offset));
  const hours = time.flatMap((date) => HOURS.map((hour) => date + hour));
  const names = query.get('daily')!.split(',');
  if (!names.every((name) => name in DAILY)) throw new Error('Unknown daily variable');
  const lons = query.get('longitude')!.split(',').map(Number);

  const places = query
    .get('latitude')!
    .split(',')
    .map(Number)
    .map((lat, at) => {
      if (lat === stub.refusedLat) throw new Error('No data is available for this location');
      const days = offsets.map((offset): StubDay =>
        stub.fault === 'nulls' || (archive && offset > -ARCHIVE_LAG_DAYS)
          ? {}
          : {
              ...FAIR,
              ...stub.weather(offset, { lat, lon: lons[at]! }),
              ...(archive && { precipProb: null }),
            },
      );
      const columns = names.map((name) => [name, days.map((day) => day[DAILY[name]!] ?? null)]);
      const humidity = days.flatMap(({ humidHours }) =>
        HOURS.map((_, hour) => (humidHours == null ? null : hour < humidHours ? 95 : 70)),
      );
      return {
        latitude: Math.round(lat * 10) / 10,
        longitude: Math.round(lons[at]! * 10) / 10,
        timezone,
        daily_units: { time: 'iso8601', temperature_2m_min: '°C', temperature_2m_max: '°C' },
        daily: { time, ...Object.fromEntries(columns) },
        ...(query.has('hourly') && { hourly: { time: hours, relative_humidity_2m: humidity } }),
      };
    });
  return places.length === 1 ? places[0] : places;
}

/** An Open-Meteo server on loopback. Give its `url` as WEATHER_URL, and assign to its `Behaviour`. */
export async function startWeatherStub() {
  const usual: Behaviour = { weather: () => false, fault: null, delayMs: 0, refusedLat: null };
  const server = createServer(async (request, response) => {
    const url = new URL(request.url!, stub.url);
    stub.requests.push(url);
    if (stub.delayMs) await sleep(stub.delayMs, undefined, { ref: false });
    response.setHeader('content-type', 'application/json');
    if (stub.fault === 'down') return void response.writeHead(503).end();
    if (stub.fault === 'garbled') return void response.end('Unexpected error while streaming data');
    try {
      response.end(JSON.stringify(answer(url, stub)));
    } catch (error) {
      response
        .writeHead(400)
        .end(JSON.stringify({ error: true, reason: (error as Error).message }));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const stub = {
    ...usual,
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests: [] as URL[],
    reset: (): void => void Object.assign(stub, usual, { requests: [] }),
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return stub;
}

export type WeatherStub = Awaited<ReturnType<typeof startWeatherStub>>;
