import { PgDialect } from "drizzle-orm/pg-core";

import { postSearch } from "@/server/features/community/postSearch";

const WORDS = ["요", "가야금", "냉장고", "치과", "미용실", "전자", "레인지"];

test("searches of the same variant have the same SQL", () => {
  const queries = WORDS.flatMap((first) => WORDS.map((second) => `${first} ${second}`));
  const sqlByVariant = {};
  for (const [index, q] of queries.entries()) {
    const partition = index % 2 ? "qa" : undefined;
    const search = postSearch.parseSearch({ q, partition, cursor: index });
    const { sql } = new PgDialect().sqlToQuery(search.buildCondition(undefined));
    sqlByVariant[search.variant] ??= sql;
    expect(sql).toBe(sqlByVariant[search.variant]);
  }
  expect(Object.keys(sqlByVariant).length).toBeLessThan(queries.length);
});
