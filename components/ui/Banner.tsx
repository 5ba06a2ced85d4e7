import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { IconName } from "@/constants/icons";
import { softInk, type Tone } from "@/constants/palette";
import { GAP, RADIUS } from "@/constants/spacing";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { usePalette } from "@/hooks/ui/usePalette";

import { AppText } from "./AppText";
import { type Action, Button } from "./Button";
import { Icon } from "./Icon";
import { Inline } from "./Inline";

interface BannerProps {
  /** Without one, nothing is drawn. */
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function Banner({ message, tone = "tint", icon, action }: BannerProps): ReactNode {
  const backgroundColor = usePalette()[softInk(tone)];
  const isFailure = tone === "danger";
  useAnnouncement(isFailure ? message : undefined);
  if (!message) return null;
  return (
    <Inline gap={GAP.sm} wrap style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon ?? (isFailure ? "alert" : "info")} size={20} ink={tone} />
      <AppText variant="label" role={isFailure ? "alert" : undefined} style={styles.message}>
        {message}
      </AppText>
      {action && <Button kind="plain" small {...action} style={styles.action} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: GAP.lg, borderRadius: RADIUS.control },
  // The action wraps when it would leave the message less than its `flexBasis`.
  message: { flexGrow: 1, flexBasis: "55%", paddingVertical: GAP.md },
  action: { marginLeft: "auto" },
});
