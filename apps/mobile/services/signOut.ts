import { revokeToken } from './auth.api.ts';
import { photoCache } from './photos/photoCache';
import { clearQueryCache } from './queryCache.ts';
import { eraseQueuedPhotos } from './queue/queuedPhoto.ts';
import { currentSession, endSession } from './session.store.ts';

/** Leaves nothing of the user on the phone: no token, no cache and no photos. */
export async function signOut(): Promise<void> {
  const session = currentSession();
  if (!session) return;
  endSession();
  // Signing out works offline too; the server's copy of the token then expires by itself.
  revokeToken(session.token).catch(() => undefined);
  await Promise.all([clearQueryCache(session.user.id), eraseQueuedPhotos(session.user.id)]);
  photoCache.clear();
}
