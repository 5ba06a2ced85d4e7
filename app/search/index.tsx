import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect } from "react";

import { SearchOverview } from "@/components/search/SearchOverview";
import { SearchSuggestions } from "@/components/search/SearchSuggestions";
import { SearchScreen } from "@/components/ui/SearchScreen";
import { useSearchText } from "@/hooks/search/useSearchText";
import { useSearchWarmUp } from "@/hooks/search/useSearchWarmUp";
import { BUNDLED_WARM_UP_STEPS } from "@/services/search/bundledSearch";
import { addRecentSearch } from "@/stores/search/recentSearches";

export default function UnifiedSearchScreen(): ReactNode {
  const { field, query, deferredQuery } = useSearchText();
  const isFocused = useIsFocused();
  useSearchWarmUp(BUNDLED_WARM_UP_STEPS);

  // The screen loses focus when a result is opened, which counts as submitting the search.
  useEffect(() => {
    if (!isFocused) addRecentSearch(deferredQuery);
  }, [isFocused, deferredQuery]);

  return (
    <SearchScreen
      title="검색"
      placeholder="무엇이든 찾아보세요"
      autoFocus
      onSubmitEditing={() => addRecentSearch(deferredQuery)}
      {...field}
    >
      {deferredQuery === "" ? (
        <SearchSuggestions onSelect={field.onChangeText} />
      ) : (
        <SearchOverview
          query={deferredQuery}
          isDebounced={query === deferredQuery}
          onChangeQuery={field.onChangeText}
        />
      )}
    </SearchScreen>
  );
}
