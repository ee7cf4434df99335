import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';
import { ownerId } from './users.table.ts';

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  salt: text().notNull(),
  codeHash: text().notNull(),
  guesses: integer().notNull(),
  expiresAt: instant().notNull(),
});

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), userId: ownerId(), expiresAt: instant().notNull() },
  (table) => [index().on(table.userId)],
);

export const rateLimits = pgTable('rate_limits', {
  keyHash: text().primaryKey(),
  used: integer().notNull(),
  expiresAt: instant().notNull(),
});
