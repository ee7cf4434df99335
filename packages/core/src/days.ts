// A day is a calendar date such as "2026-05-31". These parse as UTC, where no day has 23 hours.

const DAY_MS = 86_400_000;

export const shiftDay = (day: string, days: number): string =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const earlierDay = (one: string, other: string): string => (one < other ? one : other);

export const laterDay = (one: string, other: string): string => (one > other ? one : other);
