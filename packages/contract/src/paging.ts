import * as z from 'zod';

export const pageNumberSchema = z.coerce.number().int().min(1).max(1_000_000).default(1);
export const pageQuerySchema = z.object({ page: pageNumberSchema });

export function pageSchema<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), total: z.number().int(), page: z.number().int() });
}

export interface Page<Item> {
  items: Item[];
  total: number;
  page: number;
}
