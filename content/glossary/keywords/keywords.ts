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

export function listKeywords(href: string): string[] {
  return KEYWORDS_BY_HREF[href]?.split(", ") ?? [];
}
