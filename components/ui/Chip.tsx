import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useRef,
  useState,
} from "react";
import { type LayoutChangeEvent, ScrollView, StyleSheet } from "react-native";

import type { IconName } from "@/constants/icons";
import { GAP, RADIUS, TOUCH_TARGET } from "@/constants/spacing";
import { usePalette } from "@/hooks/ui/usePalette";

import { AppText } from "./AppText";
import type { Action } from "./Button";
import { Icon } from "./Icon";
import { Inline } from "./Inline";
import { Touchable } from "./Touchable";

/** Tells the enclosing `ChipBar` the x coordinate of the selected chip's center. */
const SelectedCenterContext = createContext<((centerX: number) => void) | null>(null);

interface ChipProps extends Action {
  /** Left out, the chip is a plain button. */
  selected?: boolean;
  icon?: IconName;
  japanese?: boolean;
}

export function Chip({ label, onPress, selected, icon, japanese }: ChipProps): ReactNode {
  const backgroundColor = usePalette()[selected ? "tintSoft" : "card"];
  const ink = selected ? "tint" : "text";
  const setSelectedCenterX = use(SelectedCenterContext);
  const centerX = useRef(0);

  useEffect(() => {
    if (selected) setSelectedCenterX?.(centerX.current);
  }, [selected, setSelectedCenterX]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A later layout can come from another chip's selection, which must not scroll to this one.
    const isFirstLayout = centerX.current === 0;
    centerX.current = layout.x + layout.width / 2;
    if (selected && isFirstLayout) setSelectedCenterX?.(centerX.current);
  }

  return (
    <Touchable
      role={selected === undefined ? "button" : "checkbox"}
      aria-checked={selected}
      onPress={onPress}
      onLayout={setSelectedCenterX ? handleLayout : undefined}
      style={styles.target}
    >
      <Inline gap={GAP.xs} style={[styles.capsule, { backgroundColor }]}>
        {icon && <Icon name={icon} size={16} ink={ink} />}
        <AppText variant="label" ink={ink} bold={selected} japanese={japanese} style={styles.label}>
          {label}
        </AppText>
      </Inline>
    </Touchable>
  );
}

/** One line of chips that scrolls out to the edges of the screen, and centers the selected chip. */
export function ChipBar({ children }: PropsWithChildren): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [selectedCenterX, setSelectedCenterX] = useState(0);

  useEffect(() => {
    if (width > 0) scrollView.current?.scrollTo({ x: Math.max(0, selectedCenterX - width / 2) });
  }, [selectedCenterX, width]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <SelectedCenterContext value={setSelectedCenterX}>{children}</SelectedCenterContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: "center",
    minHeight: TOUCH_TARGET,
    maxWidth: "100%",
    borderRadius: RADIUS.capsule,
  },
  capsule: { paddingHorizontal: 14, paddingVertical: GAP.sm, borderRadius: RADIUS.capsule },
  label: { flexShrink: 1 },
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GAP.lg, marginVertical: -GAP.xs },
  chips: { gap: GAP.sm, paddingHorizontal: GAP.lg },
});
