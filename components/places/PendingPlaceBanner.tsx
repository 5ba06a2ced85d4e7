import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { listMyPlaces, type PlaceFilters } from "@/contract/places";
import { useAccount } from "@/hooks/account/useAccount";
import { useApiPages } from "@/hooks/api/useApiPages";
import { matchesPlaceFilters } from "@/services/places/placeFilters";

/** Links to the member's pending place that matches `filters`, so that it isn't registered twice. */
export function PendingPlaceBanner({ filters }: { filters: PlaceFilters }): ReactNode {
  const router = useRouter();
  const isSignedIn = useAccount() !== null;
  const ownPlaces = useApiPages(listMyPlaces, { query: {} }, { enabled: isSignedIn });
  const place = ownPlaces.data?.find(
    (ownPlace) => ownPlace.status === "pending" && matchesPlaceFilters(ownPlace, filters),
  );
  if (!place) return null;

  return (
    <Banner
      icon="clock"
      message={`‘${place.name}’ 등록을 운영진이 확인하고 있어요`}
      action={{ label: "보기", onPress: () => router.navigate(`/place/${place.id}`) }}
    />
  );
}
