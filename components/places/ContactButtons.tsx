import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { useDial } from "@/hooks/emergency/useDial";
import { openDirections } from "@/hooks/map/openDirections";
import type { PlaceEntry } from "@/services/places/placeEntry";

interface ContactButtonsProps {
  entry: PlaceEntry;
  phone: string | null;
}

export function ContactButtons({ entry, phone }: ContactButtonsProps): ReactNode {
  const dialNumber = useDial();
  return (
    <ButtonRow>
      <Button
        icon="directions"
        label="길찾기"

        onPress={() => openDirections(entry.position ?? entry.address)}
      />
      {!!phone && (
        <Button
          kind="soft"
          icon="phone"
          label="전화"

          onPress={() => dialNumber(phone)}
        />
      )}
    </ButtonRow>
  );
}
