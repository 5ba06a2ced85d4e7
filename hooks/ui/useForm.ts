import { type FormikContextType, type FormikErrors, useFormik } from "formik";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { z } from "zod";

import {
  ApiFailure,
  type FailureCode,
  getFailureCode,
  getFailureMessage,
} from "@/services/api/failure";
import { messagesByField } from "@/services/ui/fieldErrors";
import { subscribeToDataErasure, useAccountStore } from "@/stores/account/account";
import { readDraft, saveDraft } from "@/stores/ui/drafts";

/** Formik's state. `status` holds the message of a failure that belongs to no field. */
export type Form<Values> = FormikContextType<Values>;

export interface FormDefinition<Values, Parsed> {
  initialValues: Values;
  schema: z.ZodType<Parsed>;
  /** Keeps what is typed, through restarts, until it is sent or reset to `initialValues`. */
  draftKey?: string;
  /** Selects the values that the draft stores. The default is all of them. */
  selectDraftValues?(values: Values): Partial<Values>;
  /** The field at which a refusal is shown. */
  errorFields?: Partial<Record<FailureCode, keyof NoInfer<Values>>>;
  /** A failure that it throws is shown in the form, and what was typed stays. */
  onSubmit(parsed: Parsed): Promise<void> | void;
}

export function useForm<Values extends object, Parsed>({
  initialValues,
  schema,
  draftKey,
  selectDraftValues,
  errorFields,
  onSubmit,
}: FormDefinition<Values, Parsed>): Form<Values> {
  const [startValues] = useState(() => ({
    ...initialValues,
    ...(draftKey && readDraft(draftKey)),
  }));
  const [initialJson] = useState(() => JSON.stringify(initialValues));
  const isSending = useRef(false);

  const form = useFormik<Values>({
    initialValues: startValues,
    validate(values) {
      const { error } = schema.safeParse(values);
      return error && messagesByField(error);
    },
    async onSubmit(values, { setErrors, setStatus }) {
      if (isSending.current) return;
      isSending.current = true;
      setStatus(undefined);
      try {
        await onSubmit(schema.parse(values));
        if (draftKey) saveDraft(draftKey, null);
      } catch (error) {
        const invalidField = error instanceof ApiFailure ? Object.keys(error.fields)[0] : undefined;
        const field = errorFields?.[getFailureCode(error)] ?? invalidField;
        const message = getFailureMessage(error);
        if (field && field in values) setErrors({ [field]: message } as FormikErrors<Values>);
        else setStatus(message);
      } finally {
        isSending.current = false;
      }
    },
  });

  const { values, resetForm, setStatus } = form;
  const isUntouched = JSON.stringify(values) === initialJson;
  const getDraftValues = useEffectEvent(() => selectDraftValues?.(values) ?? values);
  useEffect(() => {
    if (draftKey) saveDraft(draftKey, isUntouched ? null : getDraftValues());
  }, [draftKey, values, isUntouched]);

  // A form that stays open through a sign-in keeps a guest's draft, but never another member's.
  useEffect(() => {
    if (!draftKey) return;
    return subscribeToDataErasure(() => resetForm({ values: JSON.parse(initialJson) }));
  }, [draftKey, initialJson, resetForm]);

  // A sign-in outdates the failure that asked for it.
  const memberId = useAccountStore(({ account }) => account?.id);
  useEffect(() => {
    if (memberId) setStatus(undefined);
  }, [memberId, setStatus]);

  return form;
}
