import type { RejectReason } from '@potato/core';
import type { Turn } from '@potato/diagnosis';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { analyses, type AnalysisRow } from '../db/tables/analyses.table.ts';
import { fields } from '../db/tables/fields.table.ts';
import type { Job } from '../queue/job.ts';
import { refundAnalysis } from '../users/quota.ts';
import { lockUser } from '../users/user.store.ts';
import { weatherBeforePhoto } from '../weather/weatherBeforePhoto.ts';
import { unsettled } from './analysis.store.ts';
import { storeTurn } from './revision.store.ts';

/** Counted before each try, so that a photo that kills the process is given up on as well. */
const MAX_ATTEMPTS = 3;

type Outcome =
  | { status: 'done'; turn: Turn }
  | { status: 'unevaluable'; rejectReason: RejectReason }
  | { status: 'failed' };

async function circumstancesOf(context: Context, { fieldId, takenAt, takenOn }: AnalysisRow) {
  const [field] = fieldId
    ? await context.db.select().from(fields).where(eq(fields.id, fieldId))
    : [];
  return field ? weatherBeforePhoto(context, field, takenAt) : { takenOn };
}

async function diagnose(context: Context, analysis: AnalysisRow): Promise<Outcome> {
  const { diagnoser, photos } = context;
  const { id, userId, scope, stage } = analysis;
  const look = await diagnoser.see(await photos.read({ userId, analysisId: id }), scope);
  if (!look.evaluable) return { status: 'unevaluable', rejectReason: look.rejectReason };
  const circumstances = await circumstancesOf(context, analysis);
  const evidence = diagnoser.startCase({ scope, stage, sight: look.sight, ...circumstances });
  const verdict = diagnoser.conclude(evidence);
  return { status: 'done', turn: { evidence, verdict, revised: true } };
}

/** Only the first outcome counts, should a job that was taken for dead finish after all. */
async function settle({ db, settled }: Context, { id, userId }: AnalysisRow, outcome: Outcome) {
  await db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const [analysis] = await tx
      .select()
      .from(analyses)
      .where(and(eq(analyses.id, id), unsettled))
      .for('no key update');
    if (!analysis) return;
    if (outcome.status === 'done') return storeTurn(tx, { analysis, verdict: null }, outcome.turn);
    await tx
      .update(analyses)
      .set({ ...outcome, countedAsFree: false })
      .where(eq(analyses.id, id));
    if (analysis.countedAsFree) await refundAnalysis(tx, userId);
  });
  settled.emit(id);
}

export const analyseJob: Job<{ analysisId: string }> = {
  name: 'analyse',
  // The queue never gives up or forgets: only this job may, since it must also refund the quota.
  options: {
    expireInSeconds: 30,
    retryLimit: 10_000,
    retryDelay: 1,
    retentionMinutes: 10 * 365 * 24 * 60,
  },
  // One photo is decoded and stored while the model looks at another.
  concurrency: 2,
  async run(context, { analysisId }) {
    const [analysis] = await context.db
      .update(analyses)
      .set({ status: 'processing', attempts: sql`${analyses.attempts} + 1` })
      .where(and(eq(analyses.id, analysisId), unsettled))
      .returning();
    if (!analysis) return;
    const givenUp = analysis.attempts > MAX_ATTEMPTS;
    await settle(
      context,
      analysis,
      givenUp ? { status: 'failed' } : await diagnose(context, analysis),
    );
  },
};
