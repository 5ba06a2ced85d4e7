import { z } from "zod";

export const PAGE_SIZE = 20;
/** A page of synced items ends early to stay within this, but has at least one item. */
export const MAX_PAGE_BYTES = 256 * 1024;

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

/** The sequence number of the last row already seen. Clients treat it as opaque text. */
const cursorField = z
  .string()
  .regex(/^\d{1,15}$/)
  .transform(Number)
  .optional();

export const pageQuery = z.object({ cursor: cursorField });

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next_cursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next_cursor: z.string().nullable() });
}
