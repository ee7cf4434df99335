import { ANALYSIS_STATUSES, LABELS, REJECT_REASONS, SCOPES, STAGES, URGENCIES } from '@potato/core';
import type { Evidence, RankedCause, Verdict } from '@potato/diagnosis';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAt, instant, primaryId } from '../columns.ts';
import { fields } from './fields.table.ts';
import { ownerId } from './users.table.ts';

export const analyses = pgTable(
  'analyses',
  {
    id: primaryId(),
    userId: ownerId(),
    fieldId: uuid().references(() => fields.id, { onDelete: 'set null' }),
    retryKey: text(),
    scope: text({ enum: SCOPES }).notNull(),
    /** The field's stage when the photo came in. */
    stage: text({ enum: STAGES }),
    status: text({ enum: ANALYSIS_STATUSES }).notNull().default('pending'),
    attempts: integer().notNull().default(0),
    rejectReason: text({ enum: REJECT_REASONS }),
    countedAsFree: boolean().notNull(),
    evidence: jsonb().$type<Evidence>(),
    /** Counts changes to the evidence, so that of two at once neither is lost. */
    turns: integer().notNull().default(0),
    /** The latest; 0 until there is one. */
    revision: integer().notNull().default(0),
    /** The cause and urgency of the latest revision's first finding, which History filters by. */
    cause: text().$type<RankedCause['cause']>(),
    urgency: text({ enum: URGENCIES }),
    previous: jsonb().$type<RankedCause>(),
    takenAt: instant().notNull(),
    /** That day on the grower's own clock, which stands in where no field gives a time zone. */
    takenOn: date().notNull().defaultNow(),
    createdAt: createdAt(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.fieldId, table.createdAt, table.id),
    uniqueIndex().on(table.userId, table.retryKey),
    index('analyses_unsettled_index')
      .on(table.userId)
      .where(sql`status in ('pending', 'processing')`),
  ],
);
export type AnalysisRow = typeof analyses.$inferSelect;

export const parentAnalysisId = () =>
  uuid()
    .notNull()
    .references(() => analyses.id, { onDelete: 'cascade' });

export const revisions = pgTable(
  'revisions',
  {
    analysisId: parentAnalysisId(),
    revision: integer().notNull(),
    verdict: jsonb().$type<Verdict>().notNull(),
    createdAt: createdAt(),
  },
  (table) => [primaryKey({ columns: [table.analysisId, table.revision] })],
);

export const ratings = pgTable(
  'ratings',
  {
    analysisId: parentAnalysisId().primaryKey(),
    revision: integer().notNull(),
    correct: boolean().notNull(),
    correctLabel: text({ enum: LABELS }),
    note: text(),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.createdAt, table.analysisId)],
);
export type RatingRow = typeof ratings.$inferSelect;
