import { formatPriceRange, priceRangeSchema } from "@/services/community/priceRange";
import { messagesByField } from "@/services/ui/fieldErrors";

test.each([
  ["", " ", undefined],
  ["1000", "", "1,000엔 이상"],
  ["", "５，０００엔", "5,000엔 이하"],
  ["1000", "5000", "1,000–5,000엔"],
])("the bounds %p and %p give the label %p", (min_price, max_price, expected) => {
  expect(formatPriceRange(priceRangeSchema.parse({ min_price, max_price }))).toBe(expected);
});

test.each([
  ["5000", "1000", ["max_price"]],
  ["싸게", "1000", ["min_price"]],
])("the bounds %p and %p have errors at %j", (min_price, max_price, expected) => {
  const { error } = priceRangeSchema.safeParse({ min_price, max_price });
  expect(Object.keys(messagesByField(error))).toEqual(expected);
});
