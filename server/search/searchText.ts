import { and, or, type Placeholder, type SQL, sql } from "drizzle-orm";

import { type Spelling, spellingsOf } from "@/content/glossary/spellings";
import { searchKeys } from "@/contract/matching";

import { getKeyGrams } from "./grams";

/** Bounds the number of prepared statements: each word multiplies the possible forms of the SQL. */
const MAX_PREPARED_WORD_COUNT = 2;

interface SpellingPlaceholders {
  grams: Placeholder;
  pattern: Placeholder;
}

export interface SearchText {
  /** The values of the placeholders. */
  values: Record<string, unknown>;
  /** Equal for texts that produce the same SQL. Undefined for a text that runs unprepared. */
  getStatementName(prefix: string): string | undefined;
  /** Requires each word in one of its spellings, or an equivalent of the whole: 전자 레인지 as 電子レンジ. */
  combineConditions(buildCondition: (spelling: SpellingPlaceholders) => SQL): SQL | undefined;
}

export function parseSearchText(q: string): SearchText {
  const values: SearchText["values"] = {};

  function bindValue(value: unknown): Placeholder {
    const name = `search_${Object.keys(values).length}`;
    values[name] = value;
    return sql.placeholder(name);
  }

  function bindSpelling({ key, pattern }: Spelling): SpellingPlaceholders {
    return { grams: bindValue(getKeyGrams(key)), pattern: bindValue(pattern) };
  }

  const words = searchKeys(q).map((key) => spellingsOf(key).map(bindSpelling));
  const phraseEquivalents = words.length > 1 ? spellingsOf(q).slice(1).map(bindSpelling) : [];

  return {
    values,
    getStatementName(prefix) {
      if (words.length > MAX_PREPARED_WORD_COUNT) return undefined;
      const spellingCounts = [...words, phraseEquivalents].map((spellings) => spellings.length);
      return [prefix, ...spellingCounts].join("_");
    },
    combineConditions(buildCondition) {
      const wordConditions = words.map((spellings) => or(...spellings.map(buildCondition)));
      return or(and(...wordConditions), ...phraseEquivalents.map(buildCondition));
    },
  };
}
