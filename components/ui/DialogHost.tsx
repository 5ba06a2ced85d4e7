import type { ReactNode } from "react";

import { useDevice } from "@/providers/DeviceContext";
import { closeDialogs, type Menu, type Question, useDialogStore } from "@/stores/ui/dialogs";

import { Icon } from "./Icon";
import { Row } from "./Row";
import { RowGroup } from "./RowGroup";
import { Sheet } from "./Sheet";

function closeThen(action?: () => void): () => void {
  return () => {
    closeDialogs();
    action?.();
  };
}

function QuestionAlert({
  title,
  message,
  choices,
  cancelLabel = "취소",
  onCancel,
}: Question): ReactNode {
  const { Alert } = useDevice().controls;
  return (
    <Alert
      title={title}
      message={message}
      choices={choices.map((choice) => ({ ...choice, onPress: closeThen(choice.onPress) }))}
      cancelLabel={cancelLabel}
      onCancel={closeThen(onCancel)}
    />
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
  const { question, questionCount, menu } = useDialogStore();
  if (question) return <QuestionAlert key={questionCount} {...question} />;
  return menu && <MenuSheet {...menu} />;
}
