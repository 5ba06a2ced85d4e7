import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import type { Action } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import type { IconName } from "@/constants/icons";
import { RADIUS } from "@/constants/spacing";
import { usePalette } from "@/hooks/ui/usePalette";

import { TILE_SIZE } from "./PickedPhoto";

interface AddPhotoTileProps extends Action {
  icon: IconName;
  caption: string;
}

/** `label` is what a screen reader says. */
export function AddPhotoTile({ icon, caption, label, onPress }: AddPhotoTileProps): ReactNode {
  const backgroundColor = usePalette().card;
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.tile, { backgroundColor }]}>
      <Icon name={icon} size={26} />
      <AppText variant="caption" ink="muted" maxFontSizeMultiplier={2}>
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: RADIUS.control,
  },
});
