import { matchKey } from "@/contract/matching";
import { listPopularTerms, RANKING_INTERVAL_MINUTES, submitSearch } from "@/contract/popularTerms";
import { countCharacters, dropInvisible } from "@/contract/text";
import type { Context } from "@/server/context";
import { isTermInListedPlace } from "@/server/features/places/search";
import { getClientNetwork } from "@/server/infrastructure/limits/network";

import { rankTerms } from "./ranking";
import { searchLogs, termRanking } from "./tables";

const MIN_TERM_LENGTH = 2;

export function registerPopularTermRoutes({ route, db, clock, jobs, limits }: Context): void {
  const selectRanking = db.select().from(termRanking).prepare("term_ranking");

  route(listPopularTerms, async () => {
    const [ranking] = await selectRanking.execute();
    const items = (ranking?.terms ?? []).map((term, index) => ({ rank: index + 1, term }));
    return { items, next_cursor: null, ranked_at: ranking?.ranked_at ?? null };
  });

  route(submitSearch, async ({ body, request }) => {
    await limits.consumeQuota("searchesFromNetwork", getClientNetwork(request.ip));
    const key = matchKey(body.term);
    // Logging only text that is already public keeps private text and adverts out of the ranking.
    if (countCharacters(key) < MIN_TERM_LENGTH || !(await isTermInListedPlace(db, key))) return;
    const term = dropInvisible(body.term).replace(/\s+/g, " ").trim().toLowerCase();
    await db.insert(searchLogs).values({ term, term_key: key, created_at: clock.now() });
  });

  jobs.schedule("rank_terms", `*/${RANKING_INTERVAL_MINUTES} * * * *`, () =>
    rankTerms(db, clock.now()),
  );
}
