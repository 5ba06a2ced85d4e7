import type { ReactNode } from "react";

import { countCharacters } from "@/contract/text";
import type { Form } from "@/hooks/ui/useForm";

import { Field, type FieldProps } from "./Field";

interface FormFieldProps<Values> extends FieldProps {
  form: Form<Values>;
  name: keyof Values & string;
  /** Past this many characters the error shows at once, not only after an attempt to send. */
  limit?: number;
}

/** A text field bound to one value of a form. */
export function FormField<Values>({
  form,
  name,
  limit = Infinity,
  ...props
}: FormFieldProps<Values>): ReactNode {
  const { value, touched, error } = form.getFieldMeta<string>(name);
  const showsError = touched || (value.length > limit && countCharacters(value) > limit);
  return (
    <Field
      value={value}
      error={showsError ? error : undefined}
      onChangeText={(text) => void form.setFieldValue(name, text)}
      {...props}
    />
  );
}
