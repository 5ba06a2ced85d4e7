import { useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";

/**
 * Calls `onSearch` with the screen's `q` link parameter, then clears the parameter. A tab stays
 * mounted, so a second link with the same `q` would otherwise have no effect.
 */
export function useSearchLink(onSearch: (searchText: string) => void): void {
  const navigation = useNavigation<{ setParams(params: { q: undefined }): void }>();
  const { q } = useLocalSearchParams();
  const handleSearch = useEffectEvent(onSearch);
  useEffect(() => {
    if (q === undefined) return;
    handleSearch(String(q));
    navigation.setParams({ q: undefined });
  }, [q, navigation]);
}
