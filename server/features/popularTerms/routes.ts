import { matchKey } from "@/contract/matching";
import { listPopularTerms, RANKING_INTERVAL_MINUTES, submitSearch } from "@/contract/popularTerms";
import { countCharacters, dropInvisible } from "@/contract/text";
import type { Context } from "@/server/context";
import { hasListedMatch } from "@/server/features/places/search";
import { digest } from "@/server/infrastructure/digest";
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
    const network = getClientNetwork(request.ip);
    await limits.consumeQuota("searchesFromNetwork", network);
    const key = matchKey(body.term);
    // Logging only words that are already public keeps private text and adverts out of the ranking.
    if (countCharacters(key) < MIN_TERM_LENGTH || !(await hasListedMatch(db, body.term))) return;
    const term = dropInvisible(body.term).replace(/\s+/g, " ").trim().toLowerCase();
    // Unlike a member's id, the session token is not stored, so its digest cannot be traced back.
    const searcher = request.headers.authorization ?? network;
    await db
      .insert(searchLogs)
      .values({ term, term_key: key, dedupe_key: digest(searcher, key), created_at: clock.now() })
      .onConflictDoNothing();
  });

  jobs.schedule("rank_terms", `*/${RANKING_INTERVAL_MINUTES} * * * *`, () =>
    rankTerms(db, clock.now()),
  );
}
