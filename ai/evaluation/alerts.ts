// Back-tests the alert rules and strip marks on recorded weather, as if every forecast had come true.
import {
  findRisks,
  FORECAST_DAYS,
  HUMID_PERCENT,
  markDays,
  RISK_LABELS,
  shiftDay,
  type RiskDay,
  type RiskLabel,
} from '@potato/core';
import { groupBy, intersection, mean, range } from 'es-toolkit';
import { percent } from './figures.ts';
import { deBiltDays, inGrowingSeason, readSeries } from './recordedWeather.ts';

/** Blight takes at least four days to show, and a spray protects for two weeks at most. */
const USEFUL_LEAD = { least: 4, most: 14 };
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

const oakPark = daysFromHours(
  readSeries<'time_utc' | 'temp_c' | 'rh_pct'>('ireland-oak-park-hourly-2007-2016.csv').map(
    (row) => ({
      date: row.time_utc.slice(0, 10),
      celsius: row.temp_c,
      humidity: row.rh_pct,
    }),
  ),
);
const ropar = daysFromHours(
  readSeries<'time' | 'temperature_2m' | 'relative_humidity_2m'>(
    'india-punjab-ropar-hourly-2025.csv',
  ).map((row) => ({
    date: new Date(Date.parse(`${row.time}Z`) + INDIA_OFFSET_MS).toISOString().slice(0, 10),
    celsius: row.temperature_2m,
    humidity: row.relative_humidity_2m,
  })),
);
const deBilt = deBiltDays()
  .filter(inGrowingSeason)
  .map((day) => ({ ...day, humidHours: null }));

/** The days that some morning's run names in an alert. At bulking every rule is on. */
function alertedDates(days: RiskDay[], label: RiskLabel): string[] {
  const blightDates: string[] = [];
  const risks = days.flatMap(({ date }, at) => {
    const found = findRisks(days.slice(at, at + FORECAST_DAYS), 'bulking', date, blightDates);
    const dated = found.flatMap(({ riskLabel, days: own }) =>
      own.map((day) => ({ riskLabel, date: day.date })),
    );
    blightDates.push(
      ...dated.filter(({ riskLabel }) => riskLabel === 'late_blight').map((day) => day.date),
    );
    return dated;
  });
  return [...new Set(risks.filter(({ riskLabel }) => riskLabel === label).map(({ date }) => date))];
}

const markedDates = (
  days: Parameters<typeof markDays>[0],
  mark: 'hutton' | 'ground_frost',
): string[] =>
  markDays(days, 'bulking')
    .filter(({ marks }) => marks.includes(mark))
    .map(({ date }) => date);

console.log('Late blight, Oak Park, 2007-2016: a warning 4 to 14 days before');
const outbreaks = readSeries<'late_blight_first_seen'>('ireland-oak-park-blight-outbreaks.csv').map(
  (row) => row.late_blight_first_seen,
);
const summerDates = oakPark
  .map(({ date }) => date)
  .filter((date) => date.slice(5) >= '06' && date.slice(5) < '09');
for (const [name, dates] of [
  ['alert', alertedDates(oakPark, 'late_blight')],
  ['Hutton mark', markedDates(oakPark, 'hutton')],
] as const) {
  const wasWarned = (day: string) =>
    range(USEFUL_LEAD.least, USEFUL_LEAD.most + 1).some((lead) =>
      dates.includes(shiftDay(day, -lead)),
    );
  const share = (days: string[]) => percent(days.filter(wasWarned).length, days.length);
  console.log(
    `  ${name}: outbreaks ${share(outbreaks)}; any day of June to August ${share(summerDates)}`,
  );
}

console.log('Frost at 10 cm, De Bilt, April to October, 2010-2019');
const frosts = deBilt.filter(({ groundMin }) => groundMin < 0).map(({ date }) => date);
for (const [name, dates] of [
  ['alert', alertedDates(deBilt, 'frost')],
  ['mark', markedDates(deBilt, 'ground_frost')],
] as const) {
  const both = intersection(frosts, dates).length;
  console.log(
    `  ${name}: caught ${percent(both, frosts.length)}, right ${percent(both, dates.length)}`,
  );
}

for (const [station, days] of Object.entries({
  'Oak Park': oakPark,
  'De Bilt': deBilt,
  Ropar: ropar,
})) {
  console.log(`Days under an alert, ${station}, ${days[0]?.date} to ${days.at(-1)?.date}`);
  for (const label of RISK_LABELS)
    console.log(`  ${label}: ${percent(alertedDates(days, label).length, days.length)}`);
}
