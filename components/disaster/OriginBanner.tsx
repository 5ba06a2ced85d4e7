import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import type { Station } from "@/content/places/stations";
import { useRequestLocation } from "@/hooks/map/useRequestLocation";
import { type Fix, isFixFailure } from "@/services/map/location";

function describeOrigin(fix: Fix | undefined, station: Station | undefined): string {
  if (fix && !isFixFailure(fix)) return "현재 위치에서 잰 직선거리예요";
  if (station) return `${station.name_ko}역에서 잰 직선거리예요`;
  if (!fix) return "현재 위치를 찾고 있어요";
  return fix === "disabled" ? "위치가 꺼져 있어요" : "현재 위치를 찾지 못했어요";
}

/** Names the point that distances are measured from: the phone's position, or else `station`. */
export function OriginBanner({ fix, station }: { fix?: Fix; station?: Station }): ReactNode {
  const locationRequest = useRequestLocation();
  if (locationRequest.isPending) return <Banner icon="locate" message="현재 위치를 찾고 있어요" />;
  const label = fix === "disabled" ? "위치 켜기" : "다시 찾기";
  return (
    <Banner
      icon="locate"
      message={describeOrigin(fix, station)}
      action={fix && { label, onPress: locationRequest.mutate }}
    />
  );
}
