import { BILLING_PERIODS, LOCALES, UNITS } from '@potato/core';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, instant, primaryId } from '../columns.ts';

export const users = pgTable('users', {
  id: primaryId(),
  authId: text().notNull().unique('users_auth_id_unique'),
  locale: text({ enum: LOCALES }).notNull().default('en'),
  units: text({ enum: UNITS }).notNull().default('C'),
  /** The plan is Pro until then, so no job has to end it. */
  proUntil: instant(),
  freeAnalysesUsed: integer().notNull().default(0),
  freeChatsUsed: integer().notNull().default(0),
  pushToken: text(),
  alertsEnabled: boolean().notNull().default(true),
  role: text({ enum: ['grower', 'operator'] })
    .notNull()
    .default('grower'),
  createdAt: createdAt(),
});
export type UserRow = typeof users.$inferSelect;

/** A column for rows that are erased with their user's account. */
export const ownerId = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const subscriptions = pgTable(
  'subscriptions',
  {
    id: primaryId(),
    userId: ownerId(),
    period: text({ enum: BILLING_PERIODS }).notNull(),
    paymentRef: text().notNull().unique('subscriptions_payment_ref_unique'),
    currentPeriodEnd: instant().notNull(),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.userId)],
);
