import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { sharedMissing, sharedPath } from '../../../../testing/shared.ts';
import { readReply } from './readReply.ts';

describe.skipIf(sharedMissing)('a recorded reply', () => {
  const recorded = (name: string) =>
    JSON.parse(readFileSync(sharedPath(`weather/open-meteo/${name}.json`), 'utf8'));

  it('is read by day, and only the days before today are observed', () => {
    const [days] = readReply(recorded('forecast-daily-berlin'), '2026-02-19');
    expect(days!.map(({ isForecast }) => isForecast)).toEqual([false, true, true, true, true]);
    expect(days![1]).toMatchObject({
      date: '2026-02-19',
      tMin: -6.8,
      humidityAvg: 67,
      windDirection: 83,
      precipProb: null,
      humidHours: null,
    });
  });

  it('keeps a null apart from a zero', () => {
    const [days] = readReply(recorded('archive-daily-bordeaux-with-nulls'), '2026-01-01');
    expect(days!.slice(0, 2)).toMatchObject([{ precipMm: null, tMin: null }, { precipMm: 0 }]);
  });

  it('is refused in Fahrenheit', () => {
    expect(() =>
      readReply(recorded('forecast-daily-idaho-fahrenheit-trimmed'), '2026-01-01'),
    ).toThrow('°C');
  });
});

it('takes impossible readings as missing, and leaves out a day with none', () => {
  const daily = {
    time: ['2026-06-01', '2026-06-02'],
    temperature_2m_min: [-999, '0'],
    temperature_2m_max: [21],
  };
  expect(readReply({ daily }, '2026-06-01')).toMatchObject([
    [{ date: '2026-06-01', tMin: null, tMax: 21 }],
  ]);
});

it('counts humid hours only over a whole day', () => {
  const dates = ['2026-06-01', '2026-06-02'];
  const time = dates.flatMap((date) =>
    Array.from({ length: 24 }, (_, hour) => `${date}T${hour}:00`),
  );
  const relative_humidity_2m = time.map((_, at) => (at >= 36 ? null : at % 24 < 7 ? 90 : 89));
  const [days] = readReply(
    {
      daily: { time: dates, temperature_2m_min: [12, 12] },
      hourly: { time, relative_humidity_2m },
    },
    dates[0]!,
  );
  expect(days!.map(({ humidHours }) => humidHours)).toEqual([7, null]);
});
