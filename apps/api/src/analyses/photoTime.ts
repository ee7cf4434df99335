const DAY_ONLY = /^[\d-]+$/;
/** The furthest that a phone's date can run ahead of UTC's, with room for a fast clock. */
const LEEWAY_MS = 24 * 60 * 60 * 1000;

/** When a photo was taken, from an ISO date or instant. A time that cannot be is taken as now. */
export function photoTime(stated?: string): { takenAt: Date; takenOn: string } {
  const now = new Date();
  // Noon falls on the named day in nearly every time zone.
  const time = Date.parse(stated?.replace(DAY_ONLY, '$&T12:00:00Z') ?? '');
  return stated && time > 0 && time < now.getTime() + LEEWAY_MS
    ? { takenAt: new Date(Math.min(time, now.getTime())), takenOn: stated.slice(0, 10) }
    : { takenAt: now, takenOn: now.toISOString().slice(0, 10) };
}
