import type { ImageURISource } from 'react-native';
import { API_BASE_URL, bearer } from '../client.ts';
import { currentSession } from '../session.store.ts';

/** The phone's image loader sends the token itself, and keeps the photo for offline use. */
export const storedPhotoSource = async (path: string): Promise<ImageURISource> => ({
  uri: API_BASE_URL + path,
  headers: bearer(currentSession()?.token ?? ''),
  cache: 'force-cache',
});
