import { URGENCIES, type HistoryItem, type Page } from '@potato/core';
import { and, eq, inArray, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import { listAlerts } from '../alerts/alert.store.ts';
import { presentAlert } from '../alerts/presentAlert.ts';
import { listCases } from '../analyses/analysis.store.ts';
import { presentAnalysis } from '../analyses/presentAnalysis.ts';
import type { Context } from '../context.ts';
import type { Database } from '../db/database.ts';
import { pageQuerySchema, toPage } from '../db/paging.ts';
import { analyses } from '../db/tables/analyses.table.ts';
import { alerts, fields } from '../db/tables/fields.table.ts';
import type { UserRow } from '../db/tables/users.table.ts';
import { searchTerms, type SearchTerm } from './searchTerms.ts';

export const historyQuerySchema = pageQuerySchema.extend({
  q: z.string().max(200).default(''),
  fieldId: z.guid().optional(),
  urgency: z.enum(URGENCIES).optional(),
});
type HistoryQuery = z.infer<typeof historyQuerySchema>;

const commonFilters = (table: typeof analyses | typeof alerts, query: HistoryQuery) => [
  query.fieldId ? eq(table.fieldId, query.fieldId) : undefined,
  query.urgency && sql`${table.urgency} = ${query.urgency}`,
];

function findAnalyses(db: Database, userId: string, query: HistoryQuery, terms: SearchTerm[]) {
  const matches = terms.map(({ causes, rejectReasons, fieldIds }) =>
    or(
      inArray(analyses.cause, causes),
      inArray(analyses.rejectReason, rejectReasons),
      inArray(analyses.fieldId, fieldIds),
    ),
  );
  return listCases(db, userId, query, and(...commonFilters(analyses, query), ...matches));
}

function findAlerts(db: Database, userId: string, query: HistoryQuery, terms: SearchTerm[]) {
  const matches = terms.map(({ risks, fieldIds }) =>
    or(inArray(alerts.riskLabel, risks), inArray(alerts.fieldId, fieldIds)),
  );
  return listAlerts(db, userId, query, and(...commonFilters(alerts, query), ...matches));
}

export async function listHistory(
  { db, diagnoser }: Context,
  user: UserRow,
  query: HistoryQuery,
): Promise<Page<HistoryItem>> {
  const ownFields = await db
    .select({ id: fields.id, name: fields.name })
    .from(fields)
    .where(eq(fields.userId, user.id));
  const terms = searchTerms(diagnoser, ownFields, query.q, user.locale);
  const rows = [
    ...(await findAnalyses(db, user.id, query, terms)),
    ...(await findAlerts(db, user.id, query, terms)),
  ].sort((a, b) => b.createdAt.getTime() - a.createdAt.getTime() || (a.id < b.id ? 1 : -1));

  return toPage(rows, query, (row) =>
    'alert' in row
      ? { kind: 'alert', alert: presentAlert(row.alert, row.fieldName, user) }
      : { kind: 'analysis', analysis: presentAnalysis(diagnoser, row, user) },
  );
}
