import { useIsFocused } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";

import { GAP, RADIUS } from "@/constants/spacing";
import { usePalette } from "@/hooks/ui/usePalette";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Inline } from "./Inline";
import { Overlay } from "./Overlay";

/** The window's own inset: a sheet covers the tab bar, which a screen's insets allow for. */
const BOTTOM_INSET = initialWindowMetrics?.insets.bottom ?? 0;

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
}

/** A panel at the bottom of the window. It is open while it is rendered on the focused screen. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const { page, separator } = usePalette();
  const isFocused = useIsFocused();
  // An overlay is drawn above every screen, including one that a push or an expired session opens.
  if (!isFocused) return null;
  return (
    <Overlay style={styles.window} onClose={onClose}>
      <View style={[styles.sheet, { backgroundColor: page, borderColor: separator }]}>
        <Inline style={styles.head}>
          <AppText variant="heading" role="heading" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label="닫기" ink="muted" size={24} onPress={onClose} />
        </Inline>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  window: { alignItems: "center", justifyContent: "flex-end", paddingTop: 72 },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 480,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
  },
  head: { padding: GAP.sm, paddingLeft: 20 },
  title: { flex: 1 },
  content: { gap: GAP.md, paddingHorizontal: GAP.lg, paddingBottom: BOTTOM_INSET + GAP.lg },
});
