import type { ReactNode } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { getWaypoint, type NamedLocation } from "@/contract/plans";
import { openDirections } from "@/hooks/map/openDirections";

interface HotelRowProps {
  hotel: NamedLocation | null | undefined;
  onPress?(): void;
}

export function HotelRow({ hotel, onPress }: HotelRowProps): ReactNode {
  const tile = <IconTile icon="hotel" hue="indigo" size={30} />;
  if (!hotel)
    return (
      <Row
        title="숙소"
        detail="정해 두면 돌아가는 길을 바로 찾아요"
        leading={tile}
        onPress={onPress}
      />
    );
  return (
    <Row
      title="숙소"
      detail={hotel.name}
      leading={tile}
      trailing={
        <IconButton
          icon="directions"
          ground="tintSoft"
          label="숙소 길찾기"
          onPress={() => openDirections(getWaypoint(hotel))}
        />
      }
      onPress={onPress}
    />
  );
}
