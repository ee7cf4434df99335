import { earlierDay, laterDay, shiftDay } from '@potato/core';
import type { FieldRow } from '../db/tables/fields.table.ts';

/** Heat shows in tubers up to six weeks later. */
export const EVIDENCE_DAYS = 45;
const MAX_HISTORY_DAYS = 730;
/** The source revises the latest days as measurements come in. */
const REVISED_DAYS = 2;

/** Where a field's next fetch begins: at planting or 45 days back, less what is already stored. */
export function firstDayWanted({ plantingDate, weatherGapFrom }: FieldRow, today: string): string {
  const start = laterDay(
    earlierDay(plantingDate, shiftDay(today, -EVIDENCE_DAYS)),
    shiftDay(today, -MAX_HISTORY_DAYS),
  );
  return laterDay(start, earlierDay(weatherGapFrom ?? start, shiftDay(today, -REVISED_DAYS)));
}
