import type { Label, Rating, RatingInput } from '@potato/core';
import { and, count, desc, eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import { afterCursor, newestFirst, type PageQuery } from '../db/paging.ts';
import {
  analyses,
  ratings,
  revisions,
  type AnalysisRow,
  type RatingRow,
} from '../db/tables/analyses.table.ts';
import { found } from '../errors.ts';
import type { PhotoRef } from '../photos/photo.store.ts';

const POSITION = { createdAt: ratings.createdAt, id: ratings.analysisId };

const ratedRevision = and(
  eq(revisions.analysisId, ratings.analysisId),
  eq(revisions.revision, ratings.revision),
);

export const presentRating = (rating: RatingRow): Rating => ({
  ...rating,
  createdAt: rating.createdAt.toISOString(),
});

export async function rateAnalysis(db: Database, analysis: AnalysisRow, input: RatingInput) {
  const rating = {
    revision: analysis.revision,
    correct: input.correct,
    correctLabel: input.correct ? null : (input.correctLabel ?? null),
    note: input.note || null,
    createdAt: new Date(),
  };
  const rows = await db
    .insert(ratings)
    .values({ analysisId: analysis.id, ...rating })
    .onConflictDoUpdate({ target: ratings.analysisId, set: rating })
    .returning();
  return found(rows, 'analysis');
}

export const listRatings = (db: Database, query: PageQuery & { incorrect?: boolean }) =>
  db
    .select({ ...POSITION, rating: ratings, scope: analyses.scope, verdict: revisions.verdict })
    .from(ratings)
    .innerJoin(analyses, eq(analyses.id, ratings.analysisId))
    .innerJoin(revisions, ratedRevision)
    .where(
      and(afterCursor(POSITION, query), query.incorrect ? eq(ratings.correct, false) : undefined),
    )
    .orderBy(newestFirst(POSITION))
    .limit(query.limit + 1);

/** Rating an analysis is what opens its photo to operators. */
export async function getRatedPhoto(db: Database, analysisId: string): Promise<PhotoRef> {
  const rows = await db
    .select({ userId: analyses.userId, analysisId: analyses.id })
    .from(ratings)
    .innerJoin(analyses, eq(analyses.id, ratings.analysisId))
    .where(eq(ratings.analysisId, analysisId));
  return found(rows, 'rated analysis');
}

/** By the first finding of the revision that was rated; the most rated label first. */
export function countRatingsByLabel(db: Database) {
  const label = sql<Label>`${revisions.verdict} #>> '{findings,0,label}'`;
  return db
    .select({
      label,
      rated: count(),
      correct: sql`count(*) filter (where ${ratings.correct})`.mapWith(Number),
    })
    .from(ratings)
    .innerJoin(revisions, ratedRevision)
    .groupBy(label)
    .orderBy(desc(count()), label);
}
