import { z } from "zod";

import { postFilters, type PostFilters } from "@/contract/posts";
import { formatNumber } from "@/services/ui/format";

export type PriceRange = Pick<PostFilters, "min_price" | "max_price">;

const boundField = z.preprocess(
  (text: string) => text.trim() || undefined,
  postFilters.shape.min_price,
);

/** Parses the price filter's two text fields. An empty one sets no bound. */
export const priceRangeSchema = z
  .object({ min_price: boundField, max_price: boundField })
  .refine(({ min_price = 0, max_price = Infinity }) => min_price <= max_price, {
    path: ["max_price"],
    error: "최저 가격보다 낮게 정할 수 없어요",
  });

/** Returns undefined unless a bound is above 0. */
export function formatPriceRange({ min_price, max_price }: PriceRange): string | undefined {
  if (!max_price) return min_price ? `${formatNumber(min_price)}엔 이상` : undefined;
  if (!min_price) return `${formatNumber(max_price)}엔 이하`;
  return `${formatNumber(min_price)}–${formatNumber(max_price)}엔`;
}
