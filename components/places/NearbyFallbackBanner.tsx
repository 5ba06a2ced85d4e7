import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { useRequestLocation } from "@/hooks/map/useRequestLocation";
import { type FallbackReason, NEARBY_RADIUS_METRES } from "@/services/places/nearby";
import { formatDistance } from "@/services/places/placeFormat";

const EXPLANATIONS: Record<FallbackReason, { cause: string; actionLabel?: string }> = {
  disabled: { cause: "위치가 꺼져 있어서", actionLabel: "위치 켜기" },
  unavailable: { cause: "현재 위치를 찾지 못해서", actionLabel: "다시 찾기" },
  none_in_range: { cause: `${formatDistance(NEARBY_RADIUS_METRES)} 안에 장소가 없어서` },
};

export function NearbyFallbackBanner({ reason }: { reason: FallbackReason }): ReactNode {
  const locationRequest = useRequestLocation();
  if (locationRequest.isPending) return <Banner icon="locate" message="현재 위치를 찾고 있어요" />;

  const { cause, actionLabel } = EXPLANATIONS[reason];
  return (
    <Banner
      icon="locate"
      message={`${cause} 난바역 주변을 보여 드려요`}
      action={actionLabel ? { label: actionLabel, onPress: locationRequest.mutate } : undefined}
    />
  );
}
