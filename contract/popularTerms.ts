import { z } from "zod";

import { endpoint } from "./endpoint";
import { instantField, searchField } from "./fields";
import { pageOf } from "./paging";

export const RANKING_INTERVAL_MINUTES = 5;

export const listPopularTerms = endpoint({
  method: "GET",
  url: "/popular-terms",
  summary: "List the ten terms searched most in Places over the last 24 hours",
  access: "anyone",
  reply: pageOf(z.object({ rank: z.number(), term: z.string() })).extend({
    /** Null until the first ranking. */
    ranked_at: instantField.nullable(),
  }),
});

export const submitSearch = endpoint({
  method: "POST",
  url: "/searches",
  summary: "Count a submitted search of Places toward the popular terms",
  access: "anyone",
  body: z.object({ term: searchField }),
});
