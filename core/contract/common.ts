import { z } from 'zod';

export const id = z.guid().toLowerCase();
// PostgreSQL has no year 0.
export const day = z.iso.date().refine((text) => !text.startsWith('0000'), 'must be a real date');
export const instant = z.iso.datetime();
export const krw = z.number().int().min(0).max(1_000_000_000);
export const language = z.enum(['en', 'ko']);
export const idParams = z.object({ id });

export const pageQuery = z.object({
  limit: z.coerce.number().int().min(1).max(200).default(50),
  cursor: z
    .string()
    .regex(/^\d{1,15}$/, 'must be the nextCursor of an earlier page')
    .optional(),
});

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const refusalBody = z.looseObject({ code: z.string(), message: z.string() });
export const health = z.object({
  status: z.literal('ok'),
  sandbox: z.boolean(),
  today: day,
  now: instant,
});

/** An Asia/Seoul calendar date, `YYYY-MM-DD`. Such strings sort in date order. */
export type Day = string;
/** A UTC instant, as `Date.toISOString` writes it. */
export type Instant = string;
export type Language = z.infer<typeof language>;
export type PageQuery = z.infer<typeof pageQuery>;
export type Health = z.infer<typeof health>;
export interface List<Item> {
  items: Item[];
  nextCursor: string | null;
}
