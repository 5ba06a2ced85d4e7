import { useQueryClient } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { PlaceDetail } from "@/components/places/PlaceDetail";
import { PlaceHeader } from "@/components/places/PlaceHeader";
import { AddToPlannerButton } from "@/components/planner/AddToPlannerButton";
import { ReportSheet } from "@/components/reports/ReportSheet";
import { MenuButton } from "@/components/ui/MenuButton";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { FailureBanner, FailureState, PendingState } from "@/components/ui/States";
import { getPlace, type PlaceBase } from "@/contract/places";
import { useAccount } from "@/hooks/account/useAccount";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { usePublisherGate } from "@/hooks/moderation/usePublisherGate";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { useMarkViewedNoticesRead } from "@/hooks/notices/useMarkViewedNoticesRead";
import { usePlaceMenu } from "@/hooks/places/usePlaceMenu";
import { findCachedItem } from "@/services/api/cachedItems";
import { getFailureCode } from "@/services/api/failure";
import { PLACE_LIST_QUERIES } from "@/services/api/queryGroups";
import { createListingEntry } from "@/services/places/placeEntry";
import { createPlaceStop } from "@/services/planner/stopDrafts";

export default function PlaceScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const queryClient = useQueryClient();
  const account = useAccount();
  const runAsPublisher = usePublisherGate();
  const getMenuChoices = usePlaceMenu(useGoBack());
  // Held here because signing in clears the cache, which unmounts PlaceDetail.
  const [isReporting, setIsReporting] = useState(false);
  const query = useApiQuery(getPlace, { params: { id } }, { staleTime: 0 });
  const { data: place, error, refetch } = query;
  useMarkViewedNoticesRead({ place_id: id }, query);

  // Checked before `place`, which may be a cached copy from before it was hidden or deleted.
  if (getFailureCode(error) === "not_found") {
    return (
      <Screen title="장소">
        <FailureState error={error} onRetry={refetch} />
      </Screen>
    );
  }

  if (!place) {
    const listItem = findCachedItem<PlaceBase>(queryClient, PLACE_LIST_QUERIES, id);
    return (
      <Screen title="장소">
        <ScrollBody>
          {listItem && <PlaceHeader entry={createListingEntry(listItem)} />}
          <PendingState query={query} />
        </ScrollBody>
      </Screen>
    );
  }

  const isOwner = place.owner_id === account?.id;
  const canReport = place.status === "verified" && !isOwner;
  const openReport = (): void => runAsPublisher(() => setIsReporting(true));
  return (
    <Screen
      title="장소"
      actions={isOwner && <MenuButton label="장소 관리" choices={getMenuChoices(place)} />}
      footer={<AddToPlannerButton kind="soft" stop={createPlaceStop(place)} />}
    >
      <ScrollBody>
        {error && <FailureBanner error={error} onRetry={refetch} />}
        <PlaceDetail place={place} onReport={canReport ? openReport : undefined} />
      </ScrollBody>
      {canReport && isReporting && (
        <ReportSheet targetType="place" targetId={place.id} onClose={() => setIsReporting(false)} />
      )}
    </Screen>
  );
}
