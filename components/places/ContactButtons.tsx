import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Inline } from "@/components/ui/Inline";
import { GAP } from "@/constants/spacing";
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
    <Inline wrap gap={GAP.sm} style={styles.row}>
      <Button
        icon="directions"
        label="길찾기"
        style={styles.button}
        onPress={() => openDirections(entry.position ?? entry.address)}
      />
      {!!phone && (
        <Button
          kind="soft"
          icon="phone"
          label="전화"
          style={styles.button}
          onPress={() => dialNumber(phone)}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: GAP.sm },
  button: { flexGrow: 1 },
});
