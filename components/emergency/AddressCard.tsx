import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Surface } from "@/components/ui/Surface";
import { GAP } from "@/constants/spacing";
import { useHomeAddressStore } from "@/stores/emergency/homeAddress";

/** Shows the saved address, or a prompt to save one, and opens the address screen. */
export function AddressCard(): ReactNode {
  const router = useRouter();
  const { address, pronunciation } = useHomeAddressStore();
  return (
    <Surface onPress={() => router.navigate("/help/address")} style={styles.card}>
      <IconTile icon="home" hue="green" />
      <View style={styles.texts}>
        <AppText variant="caption" ink="tint" bold>
          내 주소
        </AppText>
        {!!pronunciation && <AppText variant="heading">{pronunciation}</AppText>}
        {address ? (
          <AppText japanese>{address}</AppText>
        ) : (
          <AppText>집이나 숙소 주소를 미리 저장해 두세요</AppText>
        )}
      </View>
      <Icon name="forward" size={22} ink="muted" />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: GAP.md },
  texts: { flex: 1, gap: 2 },
});
