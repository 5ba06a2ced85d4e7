import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactNode } from "react";

import { NearbyFallbackBanner } from "@/components/places/NearbyFallbackBanner";
import { PlaceRow } from "@/components/places/PlaceRow";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { EmptyState } from "@/components/ui/States";
import { CATEGORY_NAMES, listPlaces } from "@/contract/places";
import { useMemberGate } from "@/hooks/account/useMemberGate";
import { useNearby } from "@/hooks/places/useNearby";
import { joinDetails } from "@/services/ui/format";

const filtersSchema = listPlaces.query
  .pick({ category: true, korean_spoken: true, open_now: true, open_on: true })
  .catch({});

export default function NearbyScreen(): ReactNode {
  const router = useRouter();
  const runAsMember = useMemberGate();
  const filters = filtersSchema.parse(useLocalSearchParams());
  const nearby = useNearby(filters);
  const fallbackReason = nearby.data?.[0]?.fallbackReason;
  const title = joinDetails(
    "내 주변",
    filters.category && CATEGORY_NAMES[filters.category],
    filters.korean_spoken && "한국어",
    filters.open_now && "영업 중",
  );
  return (
    <Screen title={title}>
      <PagedList
        pages={nearby}
        header={fallbackReason && <NearbyFallbackBanner reason={fallbackReason} />}
        renderRow={(place) => (
          <PlaceRow place={place} date={filters.open_on} distanceMetres={place.distanceMetres} />
        )}
        empty={
          <EmptyState
            icon="pin"
            title="주변에 장소가 없어요"
            message="자주 가는 가게나 병원을 알려 주세요"
            action={{
              label: "장소 등록하기",
              onPress: () => runAsMember(() => router.navigate("/register-place")),
            }}
          />
        }
      />
    </Screen>
  );
}
