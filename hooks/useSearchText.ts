import { useDeferredValue, useState } from "react";
import { useDebounce } from "use-debounce";

import { searchField } from "@/contract/fields";

const PAUSE_MS = 150;

export interface SearchText {
  /** Spread into a SearchField. */
  field: { value: string; error?: string; onChangeText(text: string): void };
  /** What to ask the server: the text once typing has paused, or undefined when there is none. */
  query: string | undefined;
  /** The text for a local search. It updates after the field has rendered, and is "" if invalid. */
  deferredQuery: string;
}

export function useSearchText(initial = ""): SearchText {
  const [value, onChangeText] = useState(initial);
  const { data, error } = searchField.safeParse(value);
  const [query] = useDebounce(data, PAUSE_MS);
  const deferredQuery = useDeferredValue(data ?? "");
  return {
    deferredQuery,
    field: { value, error: error?.issues[0]?.message, onChangeText },
    query: query || undefined,
  };
}
