import type { PropsWithChildren, ReactNode } from "react";

import { Sheet } from "@/components/ui/Sheet";
import { SubmitButton } from "@/components/ui/SubmitButton";
import type { Form } from "@/hooks/ui/useForm";
import { confirm } from "@/stores/ui/dialogs";

interface FormSheetProps<Values> extends PropsWithChildren {
  title: string;
  form: Form<Values>;
  onClose(): void;
}

/** A sheet with a save button. It asks before closing when `form` has unsaved changes. */
export function FormSheet<Values>({
  title,
  form,
  onClose,
  children,
}: FormSheetProps<Values>): ReactNode {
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

  return (
    <Sheet title={title} onClose={requestClose}>
      {children}
      <SubmitButton form={form} label="저장" />
    </Sheet>
  );
}
