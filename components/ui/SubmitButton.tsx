import type { ReactNode } from "react";

import type { Form } from "@/hooks/ui/useForm";

import { Banner } from "./Banner";
import { Button } from "./Button";

interface SubmitButtonProps<Values> {
  form: Form<Values>;
  label: string;
  /** Takes the place of submitting at once, such as to sign in first. */
  onPress?(): void;
}

/** A form's main button, with the reason above it when sending failed. */
export function SubmitButton<Values>({
  form,
  label,
  onPress = form.submitForm,
}: SubmitButtonProps<Values>): ReactNode {
  return (
    <>
      <Banner tone="danger" message={form.status} />
      <Button label={label} busy={form.isSubmitting} onPress={onPress} />
    </>
  );
}
