import type { ReactNode } from "react";

import { Footnote } from "@/components/ui/Footnote";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SubmitButton } from "@/components/ui/SubmitButton";
import type { Form } from "@/hooks/ui/useForm";
import type { PlaceDraft } from "@/services/places/placeDraft";
import { confirm } from "@/stores/ui/dialogs";

import { PlaceFields } from "./PlaceFields";

interface PlaceFormScreenProps {
  title: string;
  note: string;
  /** Shown above the fields. */
  banner: ReactNode;
  submitLabel: string;
  form: Form<PlaceDraft>;
  /** The values that discarding the draft restores. */
  initialValues: PlaceDraft;
  /** Replaces `form.submitForm` as the button's action. */
  onSubmit?(): void;
  onDiscard?(): void;
}

export function PlaceFormScreen({
  title,
  note,
  banner,
  submitLabel,
  form,
  initialValues,
  onSubmit,
  onDiscard,
}: PlaceFormScreenProps): ReactNode {
  const hasDraft = JSON.stringify(form.values) !== JSON.stringify(initialValues);

  async function discardDraft(): Promise<void> {
    const isConfirmed = await confirm({
      title: "입력한 내용을 지울까요?",
      message: "저장하지 않은 내용이 모두 사라져요.",
      label: "지우기",
      destructive: true,
    });
    if (!isConfirmed) return;
    form.resetForm({ values: initialValues });
    onDiscard?.();
  }

  return (
    <Screen
      title={title}
      actions={
        hasDraft && <IconButton icon="trash" label="입력한 내용 지우기" onPress={discardDraft} />
      }
      footer={<SubmitButton form={form} label={submitLabel} summarizesErrors onPress={onSubmit} />}
    >
      <ScrollBody>
        {banner}
        <PlaceFields form={form} />
        <Footnote>{note}</Footnote>
      </ScrollBody>
    </Screen>
  );
}
