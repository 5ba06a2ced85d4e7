import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { PLACE_STATUS_BADGES } from "@/constants/places";
import type { Place } from "@/contract/places";
import { formatPlaceMeta, formatStatusMessage } from "@/services/places/placeFormat";

import { PlaceImage } from "./PlaceImage";

export function MyPlaceRow({ place, onOpenMenu }: { place: Place; onOpenMenu(): void }): ReactNode {
  const router = useRouter();
  return (
    <Row
      title={place.name}
      detail={formatStatusMessage(place) ?? formatPlaceMeta(place)}
      leading={<PlaceImage category={place.category} photoUrl={place.photo_urls[0]} />}
      badge={<Badge {...PLACE_STATUS_BADGES[place.status]} />}
      trailing={<IconButton icon="more" label={`${place.name} 관리`} onPress={onOpenMenu} />}
      onPress={() => router.navigate({ pathname: "/place/[id]", params: { id: place.id } })}
    />
  );
}
