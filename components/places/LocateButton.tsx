import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { GAP } from "@/constants/spacing";
import type { Point } from "@/contract/geography";
import { isPointOutsideOsaka } from "@/contract/prefecture";
import { useRequestLocation } from "@/hooks/map/useRequestLocation";
import { type Fix, getPosition } from "@/services/map/location";
import { showToast } from "@/stores/ui/toast";

/** A button in a map's corner. Calls `onLocate` with the user's position if it is in the prefecture. */
export function LocateButton({ onLocate }: { onLocate(position: Point): void }): ReactNode {
  const locationRequest = useRequestLocation();

  function handleFix(fix: Fix): void {
    const position = getPosition(fix);
    if (!position) return;
    if (isPointOutsideOsaka(position)) showToast("현재 위치가 오사카부 밖이에요");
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
