import { PHOTO_LONGEST_SIDE } from '@potato/core';
import { formatISO, isFuture, isValid, parseISO } from 'date-fns';

export type PhotoSource = 'camera' | 'gallery';

export interface PickedPhoto {
  /** The resized JPEG. */
  uri: string;
  /** Null when the photo does not say. */
  takenAt: string | null;
}

export function fittedSize({ width, height }: { width: number; height: number }) {
  const scale = Math.min(1, PHOTO_LONGEST_SIDE / Math.max(width, height));
  const fit = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: fit(width), height: fit(height) };
}

/** A camera whose clock was never set counts from 1970, 1980 or 2000. */
const EARLIEST_YEAR = 2005;

/** EXIF writes "2026:04:30 07:12:00", in the camera's own time unless it names an offset. */
export function takenAtFromExif(exif?: Record<string, unknown> | null): string | null {
  const { DateTimeOriginal: written, OffsetTimeOriginal: offset } = exif ?? {};
  if (typeof written !== 'string') return null;
  const local = written.replace(/^(\d{4}):(\d\d):(\d\d) /, '$1-$2-$3T');
  const date = parseISO(local + (typeof offset === 'string' ? offset : ''));
  const believable = isValid(date) && !isFuture(date) && date.getFullYear() >= EARLIEST_YEAR;
  return believable ? formatISO(date) : null;
}
