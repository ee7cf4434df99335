import { STAGES, type Stage } from './catalogue.ts';
import { daysBetween, shiftDay } from './days.ts';

const GDD_BASE = 7;
const GDD_CAP = 30;

const GDD_AT_STAGE: [Stage, number][] = [
  ['maturation', 1100],
  ['bulking', 600],
  ['tuber_initiation', 300],
];

/** The app asks about the stage once the suggestion has been ahead for this long. */
export const STAGE_PATIENCE_DAYS = 7;

/** An observed day that has both temperatures, in °C. */
export interface GrowthDay {
  date: string;
  tMin: number;
  tMax: number;
}

export const degreeDays = ({ tMin, tMax }: Omit<GrowthDay, 'date'>): number =>
  Math.max(0, (Math.min(tMax, GDD_CAP) + Math.max(tMin, GDD_BASE)) / 2 - GDD_BASE);

/** From the planting date up to the day before `until`. A missing day adds nothing, and is counted. */
export function sumDegreeDays(days: GrowthDay[], plantingDate: string, until: string) {
  const counted = days.filter(({ date }) => date >= plantingDate && date < until);
  const total = counted.reduce((sum, day) => sum + degreeDays(day), 0);
  return {
    total: Math.round(total * 100) / 100,
    missingDays: Math.max(0, daysBetween(plantingDate, until)) - counted.length,
  };
}

export const stageAtDegreeDays = (total: number): Stage | null =>
  GDD_AT_STAGE.find(([, needed]) => total >= needed)?.[0] ?? null;

/** The stage that GDD suggests today, if the suggestion of a week ago was already ahead. */
export function overdueStage(
  days: GrowthDay[],
  { plantingDate, stage }: { plantingDate: string; stage: Stage },
  today: string,
): Stage | null {
  const suggestedOn = (day: string) =>
    stageAtDegreeDays(sumDegreeDays(days, plantingDate, day).total);
  const weekAgo = suggestedOn(shiftDay(today, -STAGE_PATIENCE_DAYS));
  return weekAgo && STAGES.indexOf(weekAgo) > STAGES.indexOf(stage) ? suggestedOn(today) : null;
}
