import type { Context } from '../context.ts';
import { untilEvent } from '../untilEvent.ts';
import { getCase, isWaiting, type StoredCase } from './analysis.store.ts';

/** This process announces what it finishes, so only another's work has to be looked for. */
const SHARED_DATABASE_POLL_MS = 300;

/** The analysis once it has an outcome, or as it stands when the time is up or the server stops. */
export async function awaitSettled(
  { db, settings, settled, stopping }: Context,
  userId: string,
  id: string,
  patienceMs: number,
): Promise<StoredCase> {
  const deadline = Date.now() + patienceMs;
  const pollMs = settings.DATABASE_URL ? SHARED_DATABASE_POLL_MS : patienceMs;
  for (let leftMs = patienceMs; leftMs > 0 && !stopping.aborted; leftMs = deadline - Date.now()) {
    const news = untilEvent(settled, id, Math.min(leftMs, pollMs), stopping);
    try {
      if (!(await isWaiting(db, userId, id))) break;
      await news.done;
    } finally {
      news.cancel();
    }
  }
  return getCase(db, userId, id);
}
