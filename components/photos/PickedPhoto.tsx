import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Touchable } from "@/components/ui/Touchable";
import { GAP, RADIUS, TOUCH_TARGET } from "@/constants/spacing";
import { isPhotoUrl } from "@/contract/photos";
import { usePalette } from "@/hooks/ui/usePalette";
import { useDevice } from "@/providers/DeviceContext";

import { Thumbnail } from "./Thumbnail";

export const TILE_SIZE = 83;

interface PickedPhotoProps {
  photo: string;
  label: string;
  progress: number;
  hasFailed: boolean;
  onRemove(): void;
}

/** One photo of a form, with the state of its upload. */
export function PickedPhoto({
  photo,
  label,
  progress,
  hasFailed,
  onRemove,
}: PickedPhotoProps): ReactNode {
  const palette = usePalette();
  const { photoPicker } = useDevice();
  return (
    <View>
      <Thumbnail url={photoPicker.resolveUri(photo)} size={TILE_SIZE} />
      {!isPhotoUrl(photo) && (
        <View style={[StyleSheet.absoluteFill, styles.overlay, { backgroundColor: palette.scrim }]}>
          {hasFailed ? (
            <View style={[styles.errorBadge, { backgroundColor: palette.card }]}>
              <Icon name="alert" size={22} ink="danger" />
            </View>
          ) : (
            <View style={[styles.track, { backgroundColor: palette.card }]}>
              <ProgressBar label={`${label} 올리는 중`} done={progress * 100} total={100} />
            </View>
          )}
        </View>
      )}
      <Touchable aria-label={`${label} 지우기`} onPress={onRemove} style={styles.corner}>
        <View style={[styles.disc, { backgroundColor: palette.toast }]}>
          <Icon name="close" size={16} ink="onSolid" />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: "center",
    justifyContent: "center",
    padding: GAP.md,
    borderRadius: RADIUS.control,
  },
  errorBadge: { padding: GAP.sm, borderRadius: RADIUS.capsule },
  track: { alignSelf: "stretch", borderRadius: RADIUS.capsule },
  corner: {
    position: "absolute",
    right: 0,
    alignItems: "flex-end",
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: GAP.xs,
  },
  disc: { padding: 3, borderRadius: RADIUS.capsule },
});
