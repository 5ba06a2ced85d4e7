import { useQueryClient } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";

import { PlaceActions } from "@/components/places/PlaceActions";
import { PlaceDetail } from "@/components/places/PlaceDetail";
import { PlaceFeedback } from "@/components/places/PlaceFeedback";
import { PlaceHeader } from "@/components/places/PlaceHeader";
import { Recommendations } from "@/components/places/Recommendations";
import { RecommendSheet } from "@/components/places/RecommendSheet";
import { SavedPlaceDetail } from "@/components/places/SavedPlaceDetail";
import { AddToPlannerButton } from "@/components/planner/AddToPlannerButton";
import { ReportSheet } from "@/components/reports/ReportSheet";
import { Banner } from "@/components/ui/Banner";
import { MenuButton } from "@/components/ui/MenuButton";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { EmptyState, FailureBanner, FailureState, PendingState } from "@/components/ui/States";
import { getPlace, type PlaceBase } from "@/contract/places";
import { useAccount } from "@/hooks/account/useAccount";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { usePublisherGate } from "@/hooks/moderation/usePublisherGate";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { useMarkViewedNoticesRead } from "@/hooks/notices/useMarkViewedNoticesRead";
import { usePlaceMenu } from "@/hooks/places/usePlaceMenu";
import { useReportAndBlock } from "@/hooks/reports/useReportAndBlock";
import { useRecords } from "@/hooks/sync/useRecords";
import { findCachedItem } from "@/services/api/cachedItems";
import { getFailureCode } from "@/services/api/failure";
import { PLACE_SUMMARY_QUERIES } from "@/services/api/queryGroups";
import { createListingEntry } from "@/services/places/placeEntry";
import { createPlaceCopy, restoreListing } from "@/services/places/savedPlaces";
import { createPlaceStop } from "@/services/planner/stopDrafts";
import { refreshSavedPlace, unsavePlace } from "@/stores/places/savedPlaces";

export default function PlaceScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const queryClient = useQueryClient();
  const account = useAccount();
  const runAsPublisher = usePublisherGate();
  const getMenuChoices = usePlaceMenu(useGoBack());
  // The sheets' state is held here because signing in clears the cache, which unmounts PlaceDetail.
  const { openReport, getHideChoice, getTipChoices, reportSheetProps } = useReportAndBlock();
  const [isRecommending, setIsRecommending] = useState(false);
  const savedListing = restoreListing(id, useRecords("saved_places").get(id));
  const query = useApiQuery(getPlace, { params: { id } }, { staleTime: 0 });
  const { data: place, error, refetch } = query;
  useMarkViewedNoticesRead({ place_id: id }, query);

  useEffect(() => {
    if (place?.status === "verified") refreshSavedPlace(place.id, createPlaceCopy(place));
  }, [place]);

  // Checked before `place`, which may be a cached copy from before it was hidden or deleted.
  if (getFailureCode(error) === "not_found") {
    return (
      <Screen title="장소">
        {savedListing ? (
          <EmptyState
            icon="pin"
            title="지금은 볼 수 없는 장소예요"
            message={`‘${savedListing.name}’ 정보가 삭제됐거나 숨겨졌어요`}
            action={{ label: "저장 취소", onPress: () => unsavePlace(id) }}
          />
        ) : (
          <FailureState error={error} onRetry={refetch} />
        )}
      </Screen>
    );
  }

  if (!place && savedListing) {
    return (
      <Screen
        title="장소"
        actions={<PlaceActions id={id} copy={createPlaceCopy(savedListing)} />}
        footer={<AddToPlannerButton kind="soft" stop={createPlaceStop(savedListing)} />}
      >
        <ScrollBody>
          {error && (
            <Banner
              icon="offline"
              message="저장해 둔 정보를 보여 드려요"
              action={{ label: "다시 시도", onPress: refetch }}
            />
          )}
          <SavedPlaceDetail place={savedListing} />
        </ScrollBody>
      </Screen>
    );
  }

  if (!place) {
    const listItem = findCachedItem<PlaceBase>(queryClient, PLACE_SUMMARY_QUERIES, id);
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
  const isListed = place.status === "verified";
  const menuChoices = [
    ...getMenuChoices(place),
    !isOwner && place.status !== "hidden" && getHideChoice({ targetType: "place", targetId: id }),
  ];
  return (
    <Screen
      title="장소"
      actions={
        <>
          {isListed && <PlaceActions id={place.id} copy={createPlaceCopy(place)} />}
          {menuChoices.some(Boolean) && <MenuButton label="장소 관리" choices={menuChoices} />}
        </>
      }
      footer={<AddToPlannerButton kind="soft" stop={createPlaceStop(place)} />}
    >
      <ScrollBody>
        {error && <FailureBanner error={error} onRetry={refetch} />}
        <PlaceDetail place={place} />
        {isListed && (
          <Recommendations
            place={place}
            getTipChoices={getTipChoices}
            onRecommend={() => runAsPublisher(() => setIsRecommending(true))}
          />
        )}
        {isListed && !isOwner && (
          <PlaceFeedback onSelect={(targetType) => openReport({ targetType, targetId: id })} />
        )}
      </ScrollBody>
      {isRecommending && !isOwner && (
        <RecommendSheet placeId={id} onClose={() => setIsRecommending(false)} />
      )}
      {reportSheetProps && <ReportSheet {...reportSheetProps} />}
    </Screen>
  );
}
