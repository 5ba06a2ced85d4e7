import { useIsFocused } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { GAP, RADIUS } from "@/constants/spacing";
import { usePalette } from "@/hooks/ui/usePalette";
import { InsideSheetContext } from "@/providers/InsideSheetContext";

import { Overlay } from "./Overlay";
import { SheetHeader } from "./SheetHeader";

/** A downward drag closes the sheet past this distance in points, or this velocity in points/s. */
const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
}

interface SheetPanelProps extends SheetProps {
  /** Stays at the bottom while `children` scroll. */
  footer?: ReactNode;
}

function SheetPanel({ title, footer, onClose, children }: SheetPanelProps): ReactNode {
  const { page, separator } = usePalette();
  const paddingBottom = useSafeAreaInsets().bottom + GAP.lg;
  const offsetY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const dragGesture = Gesture.Pan()
    .activeOffsetY(GAP.sm)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) scheduleOnRN(onClose);
      // `onClose` can keep the sheet open, to ask about unsaved input.
      offsetY.set(withTiming(0));
    });

  return (
    <Animated.View
      style={[styles.panel, { backgroundColor: page, borderColor: separator }, dragStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={[styles.grabber, { backgroundColor: separator }]} />
          <SheetHeader title={title} onClose={onClose} />
        </View>
      </GestureDetector>
      <InsideSheetContext value>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && { paddingBottom }]}
        >
          {children}
        </ScrollView>
        {!!footer && <View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
      </InsideSheetContext>
    </Animated.View>
  );
}

/**
 * A draggable bottom panel for choosing or reading, open while it is rendered on the focused screen.
 * `DateField`, `TimeField`, `Segments`, `MenuButton` and `PhotoField` throw inside it: use `FormSheet`.
 */
export function Sheet(props: SheetPanelProps): ReactNode {
  const isFocused = useIsFocused();
  // An overlay is drawn above every screen, including one that a push or an expired session opens.
  if (!isFocused) return null;
  return (
    <Overlay style={styles.window} onClose={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  window: { alignItems: "center", justifyContent: "flex-end", paddingTop: 72 },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 480,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
  },
  grabber: {
    alignSelf: "center",
    width: 36,
    height: 5,
    marginTop: 6,
    borderRadius: RADIUS.capsule,
  },
  content: { gap: GAP.md, paddingHorizontal: GAP.lg },
  footer: { paddingHorizontal: GAP.lg, paddingTop: GAP.md },
});
