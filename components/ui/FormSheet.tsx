import type { PropsWithChildren, ReactNode } from "react";
import { Platform } from "react-native";

import { useAssertOutsideSheet } from "@/hooks/ui/useAssertOutsideSheet";
import type { Form } from "@/hooks/ui/useForm";
import { InsideSheetContext } from "@/providers/InsideSheetContext";
import { confirm } from "@/stores/ui/dialogs";

import { type Action, Button } from "./Button";
import { PageSheet } from "./PageSheet";
import { Sheet } from "./Sheet";
import { SubmitButton } from "./SubmitButton";

interface FormSheetProps<Values> extends PropsWithChildren {
  title: string;
  form: Form<Values>;
  submitLabel?: string;
  /** For a form whose invalid fields can be scrolled out of view. */
  summarizesErrors?: boolean;
  /** A destructive button below the submit button. */
  deleteAction?: Action | false | null;
  onClose(): void;
}

/** A sheet of fields and a submit button. It asks before closing when `form` has unsaved changes. */
export function FormSheet<Values>({
  title,
  form,
  submitLabel = "저장",
  summarizesErrors,
  deleteAction,
  onClose,
  children,
}: FormSheetProps<Values>): ReactNode {
  useAssertOutsideSheet("FormSheet");

  async function requestClose(): Promise<void> {
    if (!form.dirty) return onClose();
    const isConfirmed = await confirm({
      title: "저장하지 않고 닫을까요?",
      message: "입력한 내용이 사라져요.",
      label: "저장하지 않고 닫기",
      destructive: true,
    });
    if (isConfirmed) onClose();
  }

  const content = (
    <>
      {children}
      <SubmitButton form={form} label={submitLabel} summarizesErrors={summarizesErrors} />
      {deleteAction && <Button kind="danger" {...deleteAction} />}
    </>
  );
  return Platform.OS === "ios" ? (
    <PageSheet title={title} allowSwipeDismissal={!form.dirty} onClose={requestClose}>
      {content}
    </PageSheet>
  ) : (
    <Sheet title={title} onClose={requestClose}>
      <InsideSheetContext value={false}>{content}</InsideSheetContext>
    </Sheet>
  );
}
