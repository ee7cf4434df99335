import { z } from 'zod';

export const instantSchema = z.iso.datetime({ offset: true });
export const daySchema = z.iso.date();

export const errorSchema = z.object({ code: z.string(), message: z.string() });

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
