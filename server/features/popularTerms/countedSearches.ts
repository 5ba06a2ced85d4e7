import { japanDate } from "@/contract/japanTime";
import type { Clock } from "@/server/infrastructure/clock";
import { digest } from "@/server/infrastructure/digest";

/** Bounds the set at about 10 MB. */
const MAX_SEARCH_COUNT = 100_000;

interface CountedSearches {
  /** Returns false if `searcher` has already searched `termKey` on today's date in Japan. */
  addSearch(searcher: string, termKey: string): boolean;
}

/** The set is in memory: from a stored digest, a guessed searcher could be confirmed. */
export function createCountedSearches(clock: Clock): CountedSearches {
  const digests = new Set<string>();
  let date = japanDate(clock.now());

  return {
    addSearch(searcher, termKey) {
      const today = japanDate(clock.now());
      if (today !== date || digests.size >= MAX_SEARCH_COUNT) digests.clear();
      date = today;

      const searchDigest = digest(searcher, termKey);
      if (digests.has(searchDigest)) return false;
      digests.add(searchDigest);
      return true;
    },
  };
}
