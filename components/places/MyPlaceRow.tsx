import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";
import { MenuButton } from "@/components/ui/MenuButton";
import { Row } from "@/components/ui/Row";
import { CATEGORY_TILES, PLACE_STATUS_BADGES } from "@/constants/places";
import type { Place } from "@/contract/places";
import {
  formatEditMessage,
  formatPlaceMeta,
  formatStatusMessage,
} from "@/services/places/placeFormat";
import type { MenuChoices } from "@/stores/ui/dialogs";

import { PlaceImage } from "./PlaceImage";

export function MyPlaceRow({
  place,
  menuChoices,
}: {
  place: Place;
  menuChoices: MenuChoices;
}): ReactNode {
  const router = useRouter();
  return (
    <Row
      title={place.name}
      detail={
        formatStatusMessage(place) ??
        (place.edit ? formatEditMessage(place.edit) : formatPlaceMeta(place))
      }
      leading={<PlaceImage tile={CATEGORY_TILES[place.category]} photoUrl={place.photo_urls[0]} />}
      badge={<Badge {...PLACE_STATUS_BADGES[place.status]} />}
      trailing={<MenuButton label={`${place.name} 관리`} choices={menuChoices} />}
      onPress={() => router.navigate({ pathname: "/place/[id]", params: { id: place.id } })}
    />
  );
}
