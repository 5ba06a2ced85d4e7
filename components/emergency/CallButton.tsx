import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Surface } from "@/components/ui/Surface";
import type { IconName } from "@/constants/icons";
import { EMERGENCY_COLORS } from "@/constants/palette";
import { GAP } from "@/constants/spacing";
import type { EmergencyContact, MainContactId } from "@/content/emergency";
import { useDial } from "@/hooks/emergency/useDial";

const APPEARANCE: Record<MainContactId, { icon: IconName; backgroundColor: string }> = {
  fire_ambulance: { icon: "ambulance", backgroundColor: EMERGENCY_COLORS.red },
  police: { icon: "shield", backgroundColor: EMERGENCY_COLORS.blue },
  consulate: { icon: "consulate", backgroundColor: EMERGENCY_COLORS.indigo },
};

export function CallButton({ contact }: { contact: EmergencyContact<MainContactId> }): ReactNode {
  const dialNumber = useDial();
  const { id, label, number, hours } = contact;
  const { icon, backgroundColor } = APPEARANCE[id];
  const isShortCode = number.length === 3;
  return (
    <Surface
      accessibilityHint="전화를 걸어요"
      onPress={() => dialNumber(number)}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon name={icon} size={36} ink="onSolid" />
      <View style={styles.texts}>
        <AppText variant="title" ink="onSolid">
          {label}
        </AppText>
        <AppText variant="label" ink="onSolid">
          {isShortCode ? hours : `${number}\n${hours}`}
        </AppText>
      </View>
      {isShortCode ? (
        <AppText variant="figure" ink="onSolid" maxFontSizeMultiplier={1.4}>
          {number}
        </AppText>
      ) : (
        <Icon name="phone" size={28} ink="onSolid" />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP.md,
    minHeight: 90,
    paddingVertical: GAP.md,
  },
  texts: { flex: 1 },
});
