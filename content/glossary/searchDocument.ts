import { foldText } from "@/contract/matching";

import type { QueryTerm } from "./exactTerms";
import type { SearchTags } from "./spellings";

/** What a search reads of one post or place. Empty entries are skipped. */
export interface SearchDocument {
  fields: (string | null | undefined)[];
  tags: (keyof SearchTags | false)[];
}

export function foldDocument({ fields, tags }: SearchDocument): string {
  const foldedFields = fields.map((field) => field && foldText(field));
  return [...foldedFields, ...tags].filter(Boolean).join("\n");
}

/** Whether `folded` has a spelling of each of `terms`. */
export function hasAllTerms(folded: string, terms: QueryTerm[]): boolean {
  return terms.every(({ spellings }) =>
    spellings.some(({ pattern }) => new RegExp(pattern, "u").test(folded)),
  );
}
