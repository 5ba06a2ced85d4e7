import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Overlay } from "@/components/ui/Overlay";
import { Surface } from "@/components/ui/Surface";
import { GAP } from "@/constants/spacing";
import type { AlertProps } from "@/services/ui/controls";

export function BrowserAlert({
  title,
  message,
  choices,
  cancelLabel,
  onCancel,
}: AlertProps): ReactNode {
  return (
    <Overlay style={styles.window} onClose={onCancel}>
      <Surface role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <AppText variant="heading" style={!message && styles.lastText}>
            {title}
          </AppText>
          {!!message && (
            <AppText variant="label" ink="muted" style={styles.lastText}>
              {message}
            </AppText>
          )}
          {choices.map(({ label, destructive, onPress }, index) => (
            <Button
              key={label}
              kind={destructive ? "danger" : index === 0 ? "filled" : "soft"}
              label={label}
              onPress={onPress}
            />
          ))}
          <Button kind="neutral" label={cancelLabel} onPress={onCancel} />
        </ScrollView>
      </Surface>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  window: {
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: GAP.xl,
    paddingVertical: 72,
  },
  dialog: { flexShrink: 1, width: "100%", maxWidth: 320, padding: 0, overflow: "hidden" },
  content: { gap: GAP.sm, padding: 20 },
  lastText: { marginBottom: GAP.sm },
});
