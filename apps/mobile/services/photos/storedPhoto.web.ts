import type { ImageURISource } from 'react-native';
import { client } from '../client.ts';

/** A browser sends no token with an image, so the photo is fetched first. */
export async function storedPhotoSource(path: string): Promise<ImageURISource> {
  const { data } = await client.get<Blob>(path, { responseType: 'blob' });
  return { uri: URL.createObjectURL(data) };
}
