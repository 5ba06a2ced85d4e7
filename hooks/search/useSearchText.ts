import { useDeferredValue, useState } from "react";
import { useDebounce } from "use-debounce";

import { searchField } from "@/contract/fields";

export const SEARCH_DEBOUNCE_MS = 150;

export interface SearchText {
  /** Spread into a SearchField. */
  field: { value: string; error?: string; onChangeText(text: string): void };
  /** The debounced text for a server search, or undefined if it is empty or invalid. */
  query: string | undefined;
  /** The text for a local search. It updates after the field has rendered, and is "" if invalid. */
  deferredQuery: string;
}

export function useSearchText(): SearchText {
  const [value, onChangeText] = useState("");
  const { data, error } = searchField.safeParse(value);
  const [query] = useDebounce(data, SEARCH_DEBOUNCE_MS);
  const deferredQuery = useDeferredValue(data ?? "");
  return {
    deferredQuery,
    field: { value, error: error?.issues[0]?.message, onChangeText },
    query: query || undefined,
  };
}
