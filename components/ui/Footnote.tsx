import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { GAP } from "@/constants/spacing";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

import { AppText, type AppTextProps } from "./AppText";

/** Small print beside a card or a field. */
export function Footnote({ style, ...props }: AppTextProps): ReactNode {
  return <AppText variant="caption" ink="muted" {...props} style={[styles.note, style]} />;
}

/** Draws nothing without a message. */
export function FieldError({ message }: { message?: string }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Footnote role="alert" ink="danger">
      {message}
    </Footnote>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: GAP.xs },
});
