import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Ink } from "@/constants/palette";
import { GAP } from "@/constants/spacing";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Inline } from "./Inline";
import { Touchable } from "./Touchable";

interface RowProps {
  title: string;
  detail?: string;
  ink?: Ink;
  leading?: ReactNode;
  /** Follows the title. */
  badge?: ReactNode;
  /** Grey text at the end. */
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
        </View>
        {!!value && (
          <AppText variant="label" ink="muted" style={styles.value}>
            {value}
          </AppText>
        )}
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
