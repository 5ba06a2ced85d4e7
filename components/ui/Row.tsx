import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { Ink } from "@/constants/palette";
import { GAP } from "@/constants/spacing";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Inline } from "./Inline";
import { Touchable } from "./Touchable";

/** Below this window width, divided by the font scale, `value` would squeeze the title. */
const MIN_WIDTH_FOR_INLINE_VALUE = 260;

interface RowProps {
  title: string;
  detail?: string;
  ink?: Ink;
  leading?: ReactNode;
  /** Follows the title. */
  badge?: ReactNode;
  /** Grey text at the end, or under the title when the font is large. */
  value?: string;
  /** A control of its own at the end, in place of the chevron. Null leaves the end empty. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function Row({
  title,
  detail,
  ink,
  leading,
  badge,
  value,
  trailing,
  onPress,
}: RowProps): ReactNode {
  const Body = onPress ? Touchable : View;
  const { width, fontScale } = useWindowDimensions();
  const isValueInline = width / fontScale >= MIN_WIDTH_FOR_INLINE_VALUE;
  const valueText = !!value && (
    <AppText variant="label" ink="muted" style={isValueInline && styles.value}>
      {value}
    </AppText>
  );
  return (
    <View style={styles.row}>
      <Body {...(onPress && { onPress })} style={styles.body}>
        {leading}
        <View style={styles.texts}>
          <Inline wrap>
            <AppText ink={ink} style={styles.shrink}>
              {title}
            </AppText>
            {badge}
          </Inline>
          {!!detail && (
            <AppText variant="caption" ink="muted">
              {detail}
            </AppText>
          )}
          {!isValueInline && valueText}
        </View>
        {isValueInline && valueText}
        {onPress && trailing === undefined && <Icon name="forward" size={22} ink="muted" />}
      </Body>
      {!!trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: GAP.md,
    minHeight: 54,
    paddingHorizontal: GAP.lg,
    paddingVertical: GAP.md,
  },
  texts: { flex: 1, gap: 2 },
  shrink: { flexShrink: 1 },
  value: { maxWidth: "55%", textAlign: "right" },
  trailing: { marginLeft: -GAP.sm, paddingRight: GAP.lg },
});
