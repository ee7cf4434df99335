import { daysBetween, earlierDay, FORECAST_DAYS, shiftDay, type DailyWeather } from '@potato/core';
import type { Logger } from 'pino';
import { isWeatherConnected, type Settings } from '../settings.ts';
import { localDay } from './localTime.ts';
import { DAILY_VARIABLES, HOURLY_HUMIDITY, readReply } from './readReply.ts';

const TIMEOUT_MS = 15_000;
const MAX_PAST_DAYS = 92;
const ARCHIVE_LAG_DAYS = 5;
const MAX_SILENCES_IN_A_ROW = 3;
const BUSY_STATUSES = [429, 502, 503, 504];

interface Site {
  lat: number;
  lon: number;
  /** The first day wanted. */
  from: string;
}

interface Question {
  endpoint: 'forecast' | 'archive';
  timeZone: string;
  query: Record<string, string>;
}

/** The first day from `from` on that lacks an observed temperature; today at the latest. */
export function firstGap(days: DailyWeather[], from: string): string {
  const known = new Set(days.filter(isObserved).map(({ date }) => date));
  let day = from;
  while (known.has(day)) day = shiftDay(day, 1);
  return day;
}

const isObserved = ({ isForecast, tMin, tMax }: DailyWeather): boolean =>
  !isForecast && tMin !== null && tMax !== null;

/** A client of the Open-Meteo protocol for one run of work: it gives up on a source that stays silent. */
export class WeatherSource {
  readonly #settings: Settings;
  readonly #log: Logger;
  readonly #stopping: AbortSignal | undefined;
  #silences = 0;

  constructor({
    settings,
    log,
    stopping,
  }: {
    settings: Settings;
    log: Logger;
    stopping?: AbortSignal;
  }) {
    this.#settings = settings;
    this.#log = log;
    this.#stopping = stopping;
  }

  /** For each site, its days up to `until` or the forecast's end; none where the source gave nothing. */
  async fetchDays(
    sites: Site[],
    timeZone: string,
    until = '9999-12-31',
  ): Promise<DailyWeather[][]> {
    if (!isWeatherConnected(this.#settings)) return sites.map(() => []);
    const today = localDay(timeZone);
    const pastDays = daysBetween(sites.map(({ from }) => from).reduce(earlierDay, today), today);
    const recent = await this.#ask(sites, {
      endpoint: 'forecast',
      timeZone,
      query: {
        hourly: HOURLY_HUMIDITY,
        past_days: String(Math.min(pastDays, MAX_PAST_DAYS)),
        forecast_days: String(FORECAST_DAYS),
      },
    });
    const records = sites.map((site, at) => ({ ...site, days: recent[at] ?? [] }));
    await this.#fillFromArchive(
      records,
      timeZone,
      earlierDay(until, shiftDay(today, -ARCHIVE_LAG_DAYS)),
    );
    return records.map(({ days, from }) =>
      days.filter(({ date }) => date >= from && date <= until),
    );
  }

  async #fillFromArchive(
    records: (Site & { days: DailyWeather[] })[],
    timeZone: string,
    end: string,
  ) {
    const gapped = records
      .filter(({ days }) => days.length > 0)
      .map((record) => ({ record, gap: firstGap(record.days, record.from) }))
      .filter(({ gap }) => gap <= end);
    if (gapped.length === 0) return;
    const start = gapped.map(({ gap }) => gap).reduce(earlierDay);
    const archived = await this.#ask(
      gapped.map(({ record }) => record),
      { endpoint: 'archive', timeZone, query: { start_date: start, end_date: end } },
    );
    gapped.forEach(({ record }, at) => {
      const worstFirst = [
        ...record.days,
        ...(archived[at] ?? []),
        ...record.days.filter(isObserved),
      ];
      record.days = [...new Map(worstFirst.map((day) => [day.date, day])).values()];
    });
  }

  /** One place can spoil the reply for all, so a spoilt request is asked again in halves. */
  async #ask(sites: Site[], question: Question): Promise<DailyWeather[][]> {
    const response = await this.#send(sites, question);
    if (!response) return sites.map(() => []);
    try {
      if (response.status !== 200)
        throw new Error(`HTTP ${response.status}: ${response.text.slice(0, 200)}`);
      const places = readReply(JSON.parse(response.text), localDay(question.timeZone));
      if (places.length === sites.length) return places;
      throw new Error(`${sites.length} places were asked for, and ${places.length} came`);
    } catch (err) {
      if (sites.length === 1 || response.status === 404) {
        this.#log.warn({ err, endpoint: question.endpoint }, 'The weather source gave no weather');
        return sites.map(() => []);
      }
      const half = Math.ceil(sites.length / 2);
      const first = await this.#ask(sites.slice(0, half), question);
      return [...first, ...(await this.#ask(sites.slice(half), question))];
    }
  }

  async #send(sites: Site[], question: Question): Promise<{ status: number; text: string } | null> {
    if (this.#silences >= MAX_SILENCES_IN_A_ROW || this.#stopping?.aborted) return null;
    // Node 20 can collect a timeout inside AbortSignal.any before it fires.
    const request = new AbortController();
    const abort = () => request.abort();
    const timer = setTimeout(abort, TIMEOUT_MS);
    this.#stopping?.addEventListener('abort', abort);
    try {
      const response = await fetch(this.#addressOf(sites, question), { signal: request.signal });
      const text = await response.text();
      if (BUSY_STATUSES.includes(response.status)) throw new Error(`HTTP ${response.status}`);
      this.#silences = 0;
      return { status: response.status, text };
    } catch (err) {
      this.#silences += 1;
      this.#log.warn({ err, endpoint: question.endpoint }, 'The weather source did not answer');
      return null;
    } finally {
      clearTimeout(timer);
      this.#stopping?.removeEventListener('abort', abort);
    }
  }

  #addressOf(sites: Site[], { endpoint, timeZone, query }: Question): URL {
    const address = new URL(this.#settings.WEATHER_URL ?? '');
    address.pathname = `${address.pathname.replace(/(\/v1(\/forecast)?)?\/*$/, '')}/v1/${endpoint}`;
    const { precipProb, ...archivedVariables } = DAILY_VARIABLES;
    const variables = [
      ...Object.values(archivedVariables),
      ...(endpoint === 'forecast' ? [precipProb] : []),
    ];
    const parameters = {
      latitude: sites.map(({ lat }) => Number(lat.toFixed(4))).join(),
      longitude: sites.map(({ lon }) => Number(lon.toFixed(4))).join(),
      timezone: timeZone,
      daily: variables.map(([name]) => name).join(),
      ...query,
    };
    for (const [name, value] of Object.entries(parameters)) address.searchParams.set(name, value);
    return address;
  }
}
