import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { GAP } from "@/constants/spacing";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Inline } from "./Inline";

export function SheetHeader({ title, onClose }: { title: string; onClose(): void }): ReactNode {
  return (
    <Inline style={styles.header}>
      <AppText variant="heading" role="heading" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      <IconButton icon="close" label="닫기" ink="muted" size={24} onPress={onClose} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  header: { padding: GAP.sm, paddingLeft: 20 },
  title: { flex: 1 },
});
