import { RateLimiterMemory } from "rate-limiter-flexible";

import { matchKey } from "@/contract/matching";
import { listPopularTerms, RANKING_INTERVAL_MINUTES, submitSearch } from "@/contract/popularTerms";
import { countCharacters, dropInvisible } from "@/contract/text";
import type { Context } from "@/server/context";
import { hasListedMatch } from "@/server/features/places/search";
import { getClientNetwork } from "@/server/infrastructure/limits/network";
import { toQuotaError } from "@/server/infrastructure/limits/refusals";

import { createCountedSearches } from "./countedSearches";
import { rankTerms } from "./ranking";
import { searchLogs, termRanking } from "./tables";

const MIN_TERM_LENGTH = 2;
const NETWORK_QUOTA = { points: 120, duration: 60 * 60 };

export function registerPopularTermRoutes({ route, db, clock, jobs }: Context): void {
  // A counter in the database would link a network to a log row by its expiry time.
  const networkLimiter = new RateLimiterMemory(NETWORK_QUOTA);
  const countedSearches = createCountedSearches(clock);
  const selectRanking = db.select().from(termRanking).prepare("term_ranking");

  route(listPopularTerms, async () => {
    const [ranking] = await selectRanking.execute();
    const items = (ranking?.terms ?? []).map((term, index) => ({ rank: index + 1, term }));
    return { items, next_cursor: null, ranked_at: ranking?.ranked_at ?? null };
  });

  route(submitSearch, async ({ body, member, request }) => {
    const network = getClientNetwork(request.ip);
    await networkLimiter.consume(network).catch((error: unknown) => {
      throw toQuotaError(error);
    });
    const key = matchKey(body.term);
    // Logging only words that are already public keeps private text and adverts out of the ranking.
    if (countCharacters(key) < MIN_TERM_LENGTH || !(await hasListedMatch(db, body.term))) return;
    if (!countedSearches.addSearch(member?.id ?? network, key)) return;
    const term = dropInvisible(body.term).replace(/\s+/g, " ").trim().toLowerCase();
    await db.insert(searchLogs).values({ term, term_key: key, created_at: clock.now() });
  });

  jobs.schedule("rank_terms", `*/${RANKING_INTERVAL_MINUTES} * * * *`, () =>
    rankTerms(db, clock.now()),
  );
}
