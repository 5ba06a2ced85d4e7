import { memoize } from "@/contract/memoize";

import { GUIDE_KEYWORDS } from "./guides";
import { JAPANESE_KEYWORDS } from "./japanese";
import { PLACE_KEYWORDS } from "./places";
import { SCREEN_KEYWORDS } from "./screens";

/**
 * The needs that each page answers, in everyday words, separated by commas. Only Home's search reads
 * them. Other names of an item itself belong in its own `aliases`.
 */
export const KEYWORDS_BY_HREF: Record<string, string> = {
  ...SCREEN_KEYWORDS,
  ...GUIDE_KEYWORDS,
  ...PLACE_KEYWORDS,
  ...JAPANESE_KEYWORDS,
};

export const listKeywords = memoize(
  (href): readonly string[] => KEYWORDS_BY_HREF[href]?.split(", ") ?? [],
);
