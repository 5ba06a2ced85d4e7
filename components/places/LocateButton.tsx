import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { GAP } from "@/constants/spacing";
import type { Point } from "@/contract/geography";
import { isPointOutsideOsaka } from "@/contract/prefecture";
import { useRequestLocation } from "@/hooks/map/useRequestLocation";
import { type Fix, getPosition } from "@/services/map/location";
import { showToast } from "@/stores/ui/toast";

interface LocateButtonProps {
  /** Shows a toast instead of calling `onLocate` for a position outside Osaka Prefecture. */
  isOsakaOnly?: boolean;
  onLocate(position: Point): void;
}

/** A button in a map's corner that requests the user's position. */
export function LocateButton({ isOsakaOnly, onLocate }: LocateButtonProps): ReactNode {
  const locationRequest = useRequestLocation();

  function handleFix(fix: Fix): void {
    const position = getPosition(fix);
    if (!position) return;
    if (isOsakaOnly && isPointOutsideOsaka(position)) showToast("현재 위치가 오사카부 밖이에요");
    else onLocate(position);
  }

  return (
    <View style={styles.corner}>
      <IconButton
        icon="locate"
        label="현재 위치"
        ground="card"
        busy={locationRequest.isPending}
        onPress={() => locationRequest.mutate(undefined, { onSuccess: handleFix })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The bottom corners hold Apple's and Google's legal notices.
  corner: { position: "absolute", top: GAP.md, right: GAP.md },
});
