import { type ReactNode, useState } from "react";
import { z } from "zod";

import { ChoiceRows } from "@/components/ui/ChoiceRows";
import { FieldError, Footnote } from "@/components/ui/Footnote";
import { FormField } from "@/components/ui/FormField";
import { Sheet } from "@/components/ui/Sheet";
import { SubmitButton } from "@/components/ui/SubmitButton";
import { REASON_LIMIT, reasonField } from "@/contract/reports";
import { useForm } from "@/hooks/useForm";

const OWN_WORDS = "직접 입력";
const schema = z.object({ reason: reasonField });

interface ReasonSheetProps {
  title: string;
  /** Who will read the reason, or what will follow. */
  note: string;
  reasons: readonly string[];
  submitLabel: string;
  /** Keeps typed words when the sheet is closed unsent. */
  draftKey: string;
  /** The sheet closes when this succeeds. */
  onSubmit(reason: string): Promise<unknown>;
  onClose(): void;
}

/** Asks for one of the common reasons, or for one in the user's own words. */
export function ReasonSheet({
  title,
  note,
  reasons,
  submitLabel,
  draftKey,
  onSubmit,
  onClose,
}: ReasonSheetProps): ReactNode {
  const [picked, setPicked] = useState<string>();
  const common = picked === OWN_WORDS ? undefined : picked;
  const form = useForm({
    initialValues: { reason: "" },
    schema: common ? z.transform(() => ({ reason: common })) : schema,
    draftKey,
    async onSubmit({ reason }) {
      await onSubmit(reason);
      onClose();
    },
  });
  const choice = picked ?? (form.initialValues.reason ? OWN_WORDS : undefined);
  const labels = Object.fromEntries([...reasons, OWN_WORDS].map((label) => [label, label]));

  return (
    <Sheet title={title} onClose={onClose}>
      <ChoiceRows labels={labels} value={choice} onChange={setPicked} />
      {choice === OWN_WORDS && (
        <FormField
          form={form}
          name="reason"
          label="사유"
          limit={REASON_LIMIT}
          autoFocus
          onSubmitEditing={form.submitForm}
        />
      )}
      {!choice && form.submitCount > 0 && <FieldError message="사유를 골라 주세요" />}
      <Footnote>{note}</Footnote>
      <SubmitButton form={form} label={submitLabel} />
    </Sheet>
  );
}
