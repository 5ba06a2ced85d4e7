import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { SearchScreen } from "@/components/ui/SearchScreen";
import { WasteList } from "@/components/waste/WasteList";
import { useSearchText } from "@/hooks/search/useSearchText";
import { useSearchWarmUp } from "@/hooks/search/useSearchWarmUp";
import { WASTE_WARM_UP_STEPS } from "@/services/waste/wasteSearch";

export default function WasteDictionaryScreen(): ReactNode {
  const { field, deferredQuery } = useSearchText();
  const { stream } = useLocalSearchParams<{ stream?: string }>();
  useSearchWarmUp(WASTE_WARM_UP_STEPS);
  return (
    <SearchScreen title="분리수거 사전" placeholder="버릴 물건 (한국어, 일본어)" {...field}>
      <WasteList
        query={deferredQuery}
        initialStreamId={stream}
        onSelectSpelling={field.onChangeText}
      />
    </SearchScreen>
  );
}
