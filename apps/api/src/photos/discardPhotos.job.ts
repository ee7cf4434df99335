import { eq } from 'drizzle-orm';
import type { Backend } from '../context.ts';
import type { Database } from '../db/database.ts';
import { analyses } from '../db/tables/analyses.table.ts';
import { users } from '../db/tables/users.table.ts';
import type { Job } from '../queue/job.ts';

/** Longer than any upload takes to be stored. */
const DELAY_SECONDS = 300;

interface Discard {
  userId: string;
  analysisId?: string;
}

/** Removes the photos of a user, or the photo of an analysis, only if that record is gone. */
export async function discardPhotos({ db, photos }: Backend, { userId, analysisId }: Discard) {
  if ((await db.$count(users, eq(users.id, userId))) === 0) {
    await photos.removeAllOf(userId);
  } else if (analysisId && (await db.$count(analyses, eq(analyses.id, analysisId))) === 0) {
    await photos.remove({ userId, analysisId });
  }
}

export const discardPhotosJob: Job<Discard> = {
  name: 'discard-photos',
  options: { expireInSeconds: 120, retryLimit: 100, retryDelay: 3600 },
  run: discardPhotos,
};

/** Files and rows cannot change in one transaction. This clears up after a crash between the two. */
export const discardPhotosLater = ({ queue }: Backend, discard: Discard, tx?: Database) =>
  queue.send(discardPhotosJob, discard, { tx, startAfter: DELAY_SECONDS });
