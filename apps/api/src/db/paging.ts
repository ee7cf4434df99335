import type { Page } from '@potato/core';
import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';

interface Position {
  createdAt: Date;
  id: string;
}

interface PositionColumns {
  createdAt: PgColumn;
  id: PgColumn;
}

const CURSOR = /^[0-9]{1,13}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const pageQuerySchema = z.object({
  cursor: z.string().regex(CURSOR, 'Pass the nextCursor of the page before').optional(),
  limit: z.coerce.number().int().min(1).max(100).default(30),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const newestFirst = ({ createdAt, id }: PositionColumns): SQL =>
  sql`${createdAt} desc, ${id} desc`;

export function afterCursor(columns: PositionColumns, { cursor }: PageQuery): SQL | undefined {
  if (!cursor) return undefined;
  const [time, id] = cursor.split('_');
  const createdAt = new Date(Number(time)).toISOString();
  return sql`(${columns.createdAt}, ${columns.id}) < (${createdAt}::timestamptz, ${id}::uuid)`;
}

/** Select `limit + 1` rows: the spare one tells that there is another page. */
export function toPage<Row extends Position, Item>(
  rows: Row[],
  { limit }: PageQuery,
  present: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(present),
    nextCursor: last ? `${last.createdAt.getTime()}_${last.id}` : null,
  };
}
