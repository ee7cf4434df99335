import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Backend } from '../context.ts';
import type { Database } from '../db/database.ts';
import { afterCursor, newestFirst, type PageQuery } from '../db/paging.ts';
import { analyses, ratings, revisions } from '../db/tables/analyses.table.ts';
import { conversations } from '../db/tables/conversations.table.ts';
import { fields } from '../db/tables/fields.table.ts';
import { found, Refusal } from '../errors.ts';
import { discardPhotosLater } from '../photos/discardPhotos.job.ts';

/** Spelled out, not bound, so that the partial index on it is used. */
export const unsettled = sql`${analyses.status} in ('pending', 'processing')`;

const ownedBy = (userId: string, id: string) =>
  and(eq(analyses.userId, userId), eq(analyses.id, id));

export const isWaiting = async (db: Database, userId: string, id: string): Promise<boolean> =>
  (await db.$count(analyses, and(ownedBy(userId, id), unsettled))) > 0;

/** An analysis with everything that is shown beside it. */
const selectCases = (db: Database) =>
  db
    .select({
      analysis: analyses,
      verdict: revisions.verdict,
      rating: ratings,
      field: { name: fields.name, regionLabel: fields.regionLabel, variety: fields.variety },
      conversationId: conversations.id,
    })
    .from(analyses)
    .leftJoin(
      revisions,
      and(eq(revisions.analysisId, analyses.id), eq(revisions.revision, analyses.revision)),
    )
    .leftJoin(ratings, eq(ratings.analysisId, analyses.id))
    .leftJoin(fields, eq(fields.id, analyses.fieldId))
    .leftJoin(conversations, eq(conversations.analysisId, analyses.id));

export type StoredCase = Awaited<ReturnType<typeof selectCases>>[number];

export const getCase = async (db: Database, userId: string, id: string): Promise<StoredCase> =>
  found(await selectCases(db).where(ownedBy(userId, id)), 'analysis');

/** For what needs findings: the chat, answers, the record and ratings. */
export async function getDiagnosedCase(db: Database, userId: string, id: string) {
  const stored = await getCase(db, userId, id);
  const { verdict, analysis } = stored;
  if (verdict && analysis.evidence) return { ...stored, verdict, evidence: analysis.evidence };
  throw new Refusal('not_diagnosed', `This analysis is ${analysis.status}, and has no findings.`);
}

export type DiagnosedCase = Awaited<ReturnType<typeof getDiagnosedCase>>;

export async function listCases(db: Database, userId: string, page: PageQuery, filter?: SQL) {
  // Choosing the page first keeps the joins to its few rows, whatever the planner believes.
  const ids = db
    .select({ id: analyses.id })
    .from(analyses)
    .where(and(eq(analyses.userId, userId), afterCursor(analyses, page), filter))
    .orderBy(newestFirst(analyses))
    .limit(page.limit + 1);
  const cases = await selectCases(db)
    .where(sql`${analyses.id} = any(array${ids})`)
    .orderBy(newestFirst(analyses));
  return cases.map((stored) => ({
    ...stored,
    id: stored.analysis.id,
    createdAt: stored.analysis.createdAt,
  }));
}

export async function deleteAnalysis(backend: Backend, userId: string, id: string): Promise<void> {
  const photo = await backend.db.transaction(async (tx) => {
    const rows = await tx
      .delete(analyses)
      .where(ownedBy(userId, id))
      .returning({ userId: analyses.userId, analysisId: analyses.id });
    const deleted = found(rows, 'analysis');
    await discardPhotosLater(backend, deleted, tx);
    return deleted;
  });
  await backend.photos.remove(photo);
}
