import type { ReactNode } from "react";

import type { Form } from "@/hooks/ui/useForm";

import { Banner } from "./Banner";
import { Button } from "./Button";

interface SubmitButtonProps<Values> {
  form: Form<Values>;
  label: string;
  /** Also reports invalid fields, for a form whose fields can be scrolled out of view. */
  summarizesErrors?: boolean;
  /** Takes the place of submitting at once, such as to sign in first. */
  onPress?(): void;
}

/** A form's main button, with the reason above it when sending failed. */
export function SubmitButton<Values>({
  form,
  label,
  summarizesErrors,
  onPress = form.submitForm,
}: SubmitButtonProps<Values>): ReactNode {
  const showsSummary = summarizesErrors && form.submitCount > 0 && !form.isValid;
  return (
    <>
      <Banner
        tone="danger"
        message={showsSummary ? "빠졌거나 잘못된 항목이 있어요" : form.status}
      />
      <Button label={label} busy={form.isSubmitting} onPress={onPress} />
    </>
  );
}
