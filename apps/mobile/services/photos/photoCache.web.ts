import { client } from '../client.ts';
import type { photoCache as phoneCache } from './photoCache.ts';

export const photoCache: typeof phoneCache = {
  /** A browser sends no token with an image, so the photo is fetched first. */
  uriOf: async (path) =>
    URL.createObjectURL((await client.get<Blob>(path, { responseType: 'blob' })).data),
  /** The browser's own cache gives a photo only to the token that fetched it. */
  clear: () => undefined,
};
