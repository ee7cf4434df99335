import type { Scope } from '@potato/core';
import { cleanPhoto } from '@potato/diagnosis';
import { and, eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import pLimit from 'p-limit';
import { countUse } from '../auth/rateLimit.store.ts';
import type { Context } from '../context.ts';
import type { Database } from '../db/database.ts';
import { analyses } from '../db/tables/analyses.table.ts';
import { fields } from '../db/tables/fields.table.ts';
import type { UserRow } from '../db/tables/users.table.ts';
import { found, Refusal } from '../errors.ts';
import { discardPhotosLater } from '../photos/discardPhotos.job.ts';
import { isUsedUp, quotaExceeded, spendQuota } from '../users/quota.ts';
import { getUser, isPro, lockUser } from '../users/user.store.ts';
import { analyseJob } from './analyse.job.ts';
import { unsettled } from './analysis.store.ts';
import { awaitSettled } from './awaitSettled.ts';

export const MAX_BACKLOG = { user: 300, server: 2000 };
const BACKLOG_RETRY_SECONDS = 15;
const REFUND_PATIENCE_MS = 10_000;

/** A decoded photo is large, and a crowd of uploads must not queue ahead of every other request. */
const inTurn = pLimit(2);

export interface Upload {
  photo: Buffer;
  scope: Scope;
  fieldId: string | null;
  takenAt: Date;
  takenOn: string;
  retryKey?: string;
}

async function findRetried(db: Database, userId: string, { retryKey }: Upload) {
  if (!retryKey) return undefined;
  const [earlier] = await db
    .select({ id: analyses.id })
    .from(analyses)
    .where(and(eq(analyses.userId, userId), eq(analyses.retryKey, retryKey)));
  return earlier?.id;
}

async function stageOfField(db: Database, userId: string, { fieldId }: Upload) {
  if (!fieldId) return null;
  const rows = await db
    .select({ stage: fields.stage })
    .from(fields)
    .where(and(eq(fields.userId, userId), eq(fields.id, fieldId)));
  return found(rows, 'field').stage;
}

/** How many of the user's photos are waiting; refuses when there are too many. */
async function checkBacklog(db: Database, userId: string): Promise<number> {
  const rows = await db
    .select({
      all: sql`count(*)`.mapWith(Number),
      own: sql`count(*) filter (where ${eq(analyses.userId, userId)})`.mapWith(Number),
    })
    .from(analyses)
    .where(unsettled);
  const { all, own } = found(rows, 'backlog');
  if (own >= MAX_BACKLOG.user) {
    throw new Refusal(
      'rate_limited',
      'Too many of your photos are waiting.',
      BACKLOG_RETRY_SECONDS,
    );
  }
  if (all >= MAX_BACKLOG.server) {
    throw new Refusal('overloaded', 'Too many photos are waiting.', BACKLOG_RETRY_SECONDS);
  }
  return own;
}

/** The photo reaches the disk first; then the quota, the analysis and its job commit as one. */
async function store(context: Context, user: UserRow, upload: Upload): Promise<string> {
  const { db, photos, queue } = context;
  const { scope, fieldId, takenAt, takenOn, retryKey } = upload;
  const [id, userId] = [randomUUID(), user.id];
  const photo = { userId, analysisId: id };

  const stage = await stageOfField(db, userId, upload);
  // One grower's single photo goes ahead of the rest of another's batch.
  const priority = -(await checkBacklog(db, userId));
  if (!isPro(user)) await countUse(db, 'freeUploads', userId);
  const jpeg = await cleanPhoto(upload.photo);
  await discardPhotosLater(context, photo);
  await photos.save(photo, jpeg);

  const storedId = await db
    .transaction(async (tx) => {
      const lockedUser = await lockUser(tx, userId);
      const retriedId = await findRetried(tx, userId, upload);
      if (retriedId) return retriedId;
      const countedAsFree = await spendQuota(tx, lockedUser, 'analyses');
      await tx
        .insert(analyses)
        .values({ id, userId, fieldId, retryKey, scope, stage, takenAt, takenOn, countedAsFree });
      await queue.send(analyseJob, { analysisId: id }, { tx, priority });
      return id;
    })
    .catch(async (error: unknown) => {
      // After any other error the commit may have gone through, so the photo has to stay.
      if (error instanceof Refusal) await photos.remove(photo);
      throw error;
    });
  if (storedId === id) queue.wake(analyseJob);
  else await photos.remove(photo);
  return storedId;
}

/** A photo holds a free analysis while it waits, and gives it back if it proves unevaluable. */
async function awaitRefunds(context: Context, userId: string): Promise<void> {
  const holding = await context.db
    .select({ id: analyses.id })
    .from(analyses)
    .where(and(eq(analyses.userId, userId), eq(analyses.countedAsFree, true), unsettled));
  await Promise.allSettled(
    holding.map(({ id }) => awaitSettled(context, userId, id, REFUND_PATIENCE_MS)),
  );
}

async function tryUpload(context: Context, userId: string, upload: Upload): Promise<string> {
  const user = await getUser(context.db, userId);
  const retriedId = await findRetried(context.db, userId, upload);
  if (retriedId) return retriedId;
  if (isUsedUp(user, 'analyses')) throw quotaExceeded('analyses');
  return store(context, user, upload);
}

/** Resolves to the id of the analysis, which for a retried upload is the earlier one. */
export async function acceptUpload(context: Context, userId: string, upload: Upload) {
  const attempt = () => inTurn(tryUpload, context, userId, upload);
  return attempt().catch(async (error: unknown) => {
    if (!(error instanceof Refusal && error.code === 'quota_exceeded')) throw error;
    await awaitRefunds(context, userId);
    return attempt();
  });
}
