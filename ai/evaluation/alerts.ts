// Back-tests the alert rules and strip marks on recorded weather, as if every forecast had come true.
import {
  findRisks,
  FORECAST_DAYS,
  markDays,
  RISK_LABELS,
  shiftDay,
  type RiskDay,
  type RiskLabel,
} from '@potato/core';
import { intersection, range } from 'es-toolkit';
import { percent } from './figures.ts';
import {
  deBiltDays,
  inGrowingSeason,
  oakParkDays,
  readSeries,
  roparDays,
} from './recordedWeather.ts';

/** Blight takes at least four days to show, and a spray protects for two weeks at most. */
const USEFUL_LEAD = { least: 4, most: 14 };

const oakPark = oakParkDays();
const ropar = roparDays();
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
