import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Inline } from "@/components/ui/Inline";
import type { IconName } from "@/constants/icons";
import { GAP } from "@/constants/spacing";

interface InfoRowProps extends PropsWithChildren {
  icon: IconName;
  label: string;
  /** Selectable text, shown below `children`. */
  value?: string;
  japanese?: boolean;
  trailing?: ReactNode;
}

export function InfoRow({
  icon,
  label,
  value,
  japanese,
  trailing,
  children,
}: InfoRowProps): ReactNode {
  return (
    <Inline gap={GAP.md} style={styles.row}>
      <Icon name={icon} size={22} ink="muted" />
      <View style={styles.texts}>
        <AppText variant="caption" ink="muted">
          {label}
        </AppText>
        {children}
        {!!value && (
          <AppText selectable japanese={japanese}>
            {value}
          </AppText>
        )}
      </View>
      {trailing}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GAP.lg, paddingVertical: GAP.md },
  texts: { flex: 1, gap: 2 },
});
