import { useDeferredValue, useMemo } from "react";
import { useDebounce } from "use-debounce";

import { searchField } from "@/contract/fields";
import { listPlaces } from "@/contract/places";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { SEARCH_DEBOUNCE_MS } from "@/hooks/search/useSearchText";
import { useSearchWarmUp } from "@/hooks/search/useSearchWarmUp";
import { useRecords } from "@/hooks/sync/useRecords";
import {
  bundledSuggestionIndex,
  indexSuggestions,
  suggestHotel,
  type Suggestion,
  suggestListing,
  suggestNearbySights,
  suggestSavedPlace,
} from "@/services/planner/suggestions";

import type { SavedPlan } from "./usePlans";

const MAX_LOCAL_COUNT = 4;
const MAX_LISTING_COUNT = 3;

/** Locations that match `text`. For empty `text`, those that suit the next stop of `plan`. */
export function useSuggestions(text: string, plan?: SavedPlan): Suggestion[] {
  const query = useDeferredValue(searchField.safeParse(text).data ?? "");
  const [serverQuery] = useDebounce(query, SEARCH_DEBOUNCE_MS);
  const listings = useApiQuery(
    listPlaces,
    { query: { q: serverQuery } },
    { enabled: serverQuery !== "" },
  );
  const savedPlaces = useRecords("saved_places");
  const hotel = plan?.tripDay?.trip.hotel;
  useSearchWarmUp(bundledSuggestionIndex.warmUpSteps);

  const ownSuggestions = useMemo(() => {
    const saved = [...savedPlaces]
      .sort(([, first], [, second]) => second.saved_at - first.saved_at)
      .map(([id, place]) => suggestSavedPlace(id, place));
    return hotel ? [suggestHotel(hotel), ...saved] : saved;
  }, [savedPlaces, hotel]);
  const ownIndex = useMemo(() => indexSuggestions(ownSuggestions), [ownSuggestions]);

  const localSuggestions = useMemo(() => {
    if (query === "") return plan ? [...suggestNearbySights(plan.stops), ...ownSuggestions] : [];
    return [...ownIndex.search(query), ...bundledSuggestionIndex.search(query)]
      .filter(({ type }) => type !== "partial")
      .sort((first, second) => second.score - first.score)
      .map(({ item }) => item);
  }, [query, plan, ownSuggestions, ownIndex]);

  const places =
    query === "" ? [] : (listings.data?.items ?? []).filter((place) => !place.missing_word);
  const suggestions = [
    ...localSuggestions.slice(0, MAX_LOCAL_COUNT),
    ...places.slice(0, MAX_LISTING_COUNT).map(suggestListing),
  ];
  // A saved place has the id of its listing or public place.
  return [...new Map(suggestions.map((suggestion) => [suggestion.id, suggestion])).values()];
}
