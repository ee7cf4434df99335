import type { CauseId } from '@potato/diagnosis';
import { storeTurn } from '../src/analyses/revision.store.ts';
import { analyses } from '../src/db/tables/analyses.table.ts';
import { alerts } from '../src/db/tables/fields.table.ts';
import { blackPhoto } from './samples.ts';
import type { Client } from './client.ts';
import type { TestServer } from './testServer.ts';

/** A finished analysis of a photo that showed `causes`, for tests that begin after the upload. */
export async function seedAnalysis(
  { db, context }: TestServer,
  userId: string,
  causes: Partial<Record<CauseId, number>> = { late_blight: 0.5, frost: 0.3, early_blight: 0.2 },
  fieldId?: string,
): Promise<string> {
  const sight = { scope: 'leaf' as const, causes, signs: {}, extent: null };
  const evidence = context.diagnoser.startCase({ scope: 'leaf', sight });
  const turn = { evidence, verdict: context.diagnoser.conclude(evidence), revised: true };
  const [analysis] = await db
    .insert(analyses)
    .values({ userId, fieldId, scope: 'leaf', countedAsFree: false, takenAt: new Date() })
    .returning();
  await storeTurn(db, { analysis: analysis!, verdict: null }, turn);
  await context.photos.save({ userId, analysisId: analysis!.id }, await blackPhoto());
  return analysis!.id;
}

export async function seedField(
  grower: Client,
  name = 'North',
  stage = 'bulking',
): Promise<string> {
  const place = { lat: 52.1, lon: 5.18, regionLabel: 'De Bilt' };
  const plantingDate = new Date().toISOString().slice(0, 10);
  return (await grower.post('/fields', { name, stage, plantingDate, ...place })).body.id;
}

export async function seedAlert({ db }: TestServer, fieldId: string): Promise<string> {
  const today = new Date().toISOString().slice(0, 10);
  const days = [{ date: today, tMin: -2, tMax: 9, humidityAvg: 60 }];
  const [alert] = await db
    .insert(alerts)
    .values({
      fieldId,
      riskLabel: 'frost',
      urgency: 'URGENT',
      validFrom: today,
      validTo: today,
      days,
    })
    .returning();
  return alert!.id;
}
