import type { Turn } from '@potato/diagnosis';
import { eq } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import { analyses, revisions, type AnalysisRow } from '../db/tables/analyses.table.ts';
import { lockUser } from '../users/user.store.ts';
import { getDiagnosedCase, type DiagnosedCase } from './analysis.store.ts';
import type { UserRow } from '../db/tables/users.table.ts';

/** Stores a turn's evidence, and its verdict as the next revision if it is a new one. */
export async function storeTurn(
  tx: Database,
  { analysis, verdict: before }: { analysis: AnalysisRow; verdict: Turn['verdict'] | null },
  { evidence, verdict, revised }: Turn,
): Promise<void> {
  const revision = analysis.revision + Number(revised);
  const [first] = verdict.findings;
  const overturned = first?.cause !== analysis.cause || first.urgency !== analysis.urgency;
  await tx
    .insert(revisions)
    .values({ analysisId: analysis.id, revision, verdict })
    .onConflictDoUpdate({ target: [revisions.analysisId, revisions.revision], set: { verdict } });
  await tx
    .update(analyses)
    .set({
      status: 'done',
      evidence,
      turns: analysis.turns + 1,
      revision,
      cause: first?.cause,
      urgency: first?.urgency,
      previous: overturned ? before?.findings[0] : undefined,
    })
    .where(eq(analyses.id, analysis.id));
}

interface Refinement<Taken extends Turn> {
  /** Null when there is nothing to do, as for a retry. It may be called again. */
  think(current: DiagnosedCase): Promise<Taken | null>;
  /** Stores whatever else belongs with the turn, in the same transaction. */
  alsoStore?(tx: Database, turn: Taken, lockedUser: UserRow): Promise<void>;
}

/**
 * Takes one more turn on a diagnosed case. No lock is held while a model thinks; if another turn
 * was stored meanwhile, this one is thought through again on top of it.
 */
export async function refineCase<Taken extends Turn>(
  db: Database,
  userId: string,
  analysisId: string,
  { think, alsoStore }: Refinement<Taken>,
): Promise<DiagnosedCase> {
  for (;;) {
    const current = await getDiagnosedCase(db, userId, analysisId);
    const turn = await think(current);
    if (!turn) return getDiagnosedCase(db, userId, analysisId);
    const refined = await db.transaction(async (tx) => {
      const user = await lockUser(tx, userId);
      const [latest] = await tx
        .select({ turns: analyses.turns })
        .from(analyses)
        .where(eq(analyses.id, analysisId))
        .for('no key update');
      if (latest?.turns !== current.analysis.turns) return null;
      await storeTurn(tx, current, turn);
      await alsoStore?.(tx, turn, user);
      return getDiagnosedCase(tx, userId, analysisId);
    });
    if (refined) return refined;
  }
}
