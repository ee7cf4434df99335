import { SCOPES } from '@potato/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { photoFiles } from '../photos/photoFiles';

const queuedPhotoSchema = z.object({
  version: z.literal(1),
  /** Names the photo's file, and is the key under which the server stores it once. */
  id: z.string(),
  scope: z.enum(SCOPES),
  fieldId: z.string().nullable(),
  takenAt: z.string(),
  /** The code that the server refused it with. Such a photo waits for the grower. */
  refusal: z.string().nullable(),
});
export type QueuedPhoto = z.infer<typeof queuedPhotoSchema>;

// One key for each photo, so that no write can lose another photo.
const prefixOf = (userId: string) => `queue:${userId}:`;

export async function readQueuedPhotos(userId: string): Promise<QueuedPhoto[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(userId)));
  return (await AsyncStorage.multiGet(keys))
    .flatMap(([, stored]) => queuedPhotoSchema.safeParse(JSON.parse(stored ?? 'null')).data ?? [])
    .sort((one, other) => one.takenAt.localeCompare(other.takenAt));
}

export const writeQueuedPhoto = (userId: string, photo: QueuedPhoto) =>
  AsyncStorage.setItem(prefixOf(userId) + photo.id, JSON.stringify(photo));

export async function eraseQueuedPhoto(userId: string, id: string): Promise<void> {
  await AsyncStorage.removeItem(prefixOf(userId) + id);
  await photoFiles.remove(id);
}

export async function eraseQueuedPhotos(userId: string): Promise<void> {
  for (const { id } of await readQueuedPhotos(userId)) await eraseQueuedPhoto(userId, id);
}
