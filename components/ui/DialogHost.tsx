import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { GAP } from "@/constants/spacing";
import { closeDialogs, type Menu, type Question, useDialogStore } from "@/stores/ui/dialogs";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Overlay } from "./Overlay";
import { Row } from "./Row";
import { RowGroup } from "./RowGroup";
import { Sheet } from "./Sheet";
import { Surface } from "./Surface";

function closeThen(action?: () => void): () => void {
  return () => {
    closeDialogs();
    action?.();
  };
}

function QuestionDialog({ title, message, choices, onCancel }: Question): ReactNode {
  return (
    <Overlay style={styles.window} onClose={closeThen(onCancel)}>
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
              onPress={closeThen(onPress)}
            />
          ))}
          <Button kind="neutral" label="취소" onPress={closeThen(onCancel)} />
        </ScrollView>
      </Surface>
    </Overlay>
  );
}

function MenuSheet({ title, choices }: Menu): ReactNode {
  return (
    <Sheet title={title} onClose={closeDialogs}>
      <RowGroup>
        {choices.map(({ label, icon, destructive, onPress }) => (
          <Row
            key={label}
            title={label}
            ink={destructive ? "danger" : "text"}
            leading={<Icon name={icon} ink={destructive ? "danger" : "tint"} />}
            trailing={null}
            onPress={closeThen(onPress)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

/** Draws what `ask`, `confirm` and `showMenu` open. */
export function DialogHost(): ReactNode {
  const { question, menu } = useDialogStore();
  if (question) return <QuestionDialog {...question} />;
  return menu && <MenuSheet {...menu} />;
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
