import { type ReactNode, useState } from "react";
import { z } from "zod";

import { Button } from "@/components/ui/Button";
import { ChoiceRows } from "@/components/ui/ChoiceRows";
import { FieldError, Footnote } from "@/components/ui/Footnote";
import { FormField } from "@/components/ui/FormField";
import { Sheet } from "@/components/ui/Sheet";
import { SubmitButton } from "@/components/ui/SubmitButton";
import { REASON_LIMIT, reasonField } from "@/contract/reports";
import { useForm } from "@/hooks/ui/useForm";
import { getFailureCode, getFailureMessage } from "@/services/api/failure";
import { readDraft } from "@/stores/ui/drafts";
import { showToast } from "@/stores/ui/toast";

const CUSTOM_OPTION = "직접 입력";
const customReasonSchema = z.object({ reason: reasonField });

interface ReasonSheetProps {
  title: string;
  /** Who will read the reason, or what will follow. */
  note: string;
  reasons: readonly string[];
  submitLabel: string;
  /** Persists a custom reason when the sheet closes before submission. */
  draftKey: string;
  /** The sheet closes when this succeeds, or fails with `wrong_state`. */
  onSubmit(reason: string): Promise<unknown>;
  onClose(): void;
}

/** Prompts for one of the preset `reasons`, or for a custom reason. */
export function ReasonSheet({
  title,
  note,
  reasons,
  submitLabel,
  draftKey,
  onSubmit,
  onClose,
}: ReasonSheetProps): ReactNode {
  const [selection, setSelection] = useState(() => (readDraft(draftKey) ? CUSTOM_OPTION : null));
  const isCustom = selection === CUSTOM_OPTION;
  const presetReason = isCustom ? null : selection;
  const form = useForm({
    initialValues: { reason: "" },
    schema: presetReason ? z.transform(() => ({ reason: presetReason })) : customReasonSchema,
    draftKey,
    async onSubmit({ reason }) {
      try {
        await onSubmit(reason);
      } catch (error) {
        // A retry would send the same stale state. The rethrow keeps the draft of the reason.
        if (getFailureCode(error) === "wrong_state") {
          showToast(getFailureMessage(error));
          onClose();
        }
        throw error;
      }
      onClose();
    },
  });
  const labels = Object.fromEntries([...reasons, CUSTOM_OPTION].map((label) => [label, label]));

  return (
    <Sheet title={title} onClose={onClose}>
      {/* The field replaces the list, so that it and the submit button fit above the keyboard. */}
      {isCustom ? (
        <>
          <FormField
            form={form}
            name="reason"
            label="사유"
            limit={REASON_LIMIT}
            autoFocus
            onSubmitEditing={form.submitForm}
          />
          <Button small kind="plain" label="목록에서 고르기" onPress={() => setSelection(null)} />
        </>
      ) : (
        <ChoiceRows labels={labels} value={selection} onChange={setSelection} />
      )}
      {!selection && form.submitCount > 0 && <FieldError message="사유를 골라 주세요" />}
      <Footnote>{note}</Footnote>
      <SubmitButton form={form} label={submitLabel} />
    </Sheet>
  );
}
