import { shiftDay } from '@potato/core';
import { memoize } from 'es-toolkit';

/** The daily check runs at this hour of each field's own clock, so that no push comes at midnight. */
const MORNING_HOUR = 5;
const MINUTES_A_DAY = 24 * 60;

/** Swedish writes dates as ISO does. */
const clockOf = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
);

function localTime(timeZone: string, at: Date) {
  const [day = '', hour, minute] = clockOf(timeZone).format(at).split(/[ :]/);
  return { day, sinceMorning: (Number(hour) - MORNING_HOUR) * 60 + Number(minute) };
}

export const localDay = (timeZone: string, at = new Date()): string => localTime(timeZone, at).day;

/** The latest day whose night is over: yesterday in the small hours, and otherwise today. */
export function lastMorning(timeZone: string, at = new Date()): string {
  const { day, sinceMorning } = localTime(timeZone, at);
  return sinceMorning < 0 ? shiftDay(day, -1) : day;
}

/** An hour out when the clocks change in between. */
export function nextMorning(timeZone: string, at = new Date()): Date {
  const { sinceMorning } = localTime(timeZone, at);
  const minutes = (sinceMorning < 0 ? 0 : MINUTES_A_DAY) - sinceMorning;
  return new Date(at.getTime() + minutes * 60_000);
}
