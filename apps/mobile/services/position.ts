import type { Place } from '@potato/core';
import {
  Accuracy,
  getCurrentPositionAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';

export type Point = Pick<Place, 'lat' | 'lon'>;

/** Under trees or a roof, a phone may wait for a fix for ever. */
const LONGEST_WAIT_MS = 20_000;

export async function findPosition(): Promise<Point | 'denied' | 'unavailable'> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const { status } = await requestForegroundPermissionsAsync();
    if (status !== PermissionStatus.GRANTED) return 'denied';
    const { coords } = await Promise.race([
      getCurrentPositionAsync({ accuracy: Accuracy.High }),
      new Promise<never>((_, reject) => (timer = setTimeout(reject, LONGEST_WAIT_MS))),
    ]);
    return { lat: coords.latitude, lon: coords.longitude };
  } catch {
    return 'unavailable';
  } finally {
    clearTimeout(timer);
  }
}
