import { useState } from "react";

import { getChangedFields, hasChanges } from "@/contract/changedFields";

import { type Form, type FormDefinition, useForm } from "./useForm";

interface EditFormDefinition<Values, Parsed> extends Omit<
  FormDefinition<Values, Parsed>,
  "onSubmit" | "selectDraftValues"
> {
  /** `changes` holds the fields of `parsed` that were changed in this form. */
  onSubmit(changes: Partial<Parsed>, parsed: Parsed): Promise<void> | void;
}

interface EditForm<Values, Parsed> {
  form: Form<Values>;
  /** Returns the changes that a submit would save now, or none while the values are invalid. */
  getChanges(): Partial<Parsed>;
  /** Defined while the form holds an abandoned edit that it restored. */
  discardDraft?(): void;
}

/**
 * A form for existing data. Its draft and its `changes` hold only the fields that differ from the first
 * `initialValues`, so it never overwrites a field that another device has changed.
 */
export function useEditForm<Values extends object, Parsed extends object>({
  onSubmit,
  ...definition
}: EditFormDefinition<Values, Parsed>): EditForm<Values, Parsed> {
  const { schema } = definition;
  const [originalValues] = useState(definition.initialValues);

  function selectChanges(parsed: Parsed): Partial<Parsed> {
    return getChangedFields(schema.safeParse(originalValues).data ?? {}, parsed);
  }

  const form = useForm({
    ...definition,
    selectDraftValues: (values) => getChangedFields(originalValues, values),
    onSubmit: (parsed) => onSubmit(selectChanges(parsed), parsed),
  });
  const isRestored = hasChanges(originalValues, form.initialValues);

  return {
    form,
    getChanges() {
      const parsed = schema.safeParse(form.values).data;
      return parsed ? selectChanges(parsed) : {};
    },
    discardDraft: isRestored ? () => form.resetForm({ values: originalValues }) : undefined,
  };
}
