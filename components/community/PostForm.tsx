import type { PropsWithChildren, ReactNode } from "react";
import { Keyboard } from "react-native";

import { PhotoField } from "@/components/photos/PhotoField";
import { FormField } from "@/components/ui/FormField";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SubmitButton } from "@/components/ui/SubmitButton";
import { BOARD_PROMPTS } from "@/constants/boards";
import { BODY_LIMIT, TITLE_LIMIT } from "@/contract/posts";
import type { Form } from "@/hooks/ui/useForm";
import { useMemberGate } from "@/hooks/account/useMemberGate";
import type { PostDraft } from "@/services/community/postDraft";

import { BoardExtras } from "./BoardExtras";

interface PostFormProps extends PropsWithChildren {
  form: Form<PostDraft>;
  title: string;
  submitLabel: string;
}

/** The screen that creates or edits a post. `children` render above the fields. */
export function PostForm({ form, title, submitLabel, children }: PostFormProps): ReactNode {
  const runAsMember = useMemberGate();
  const prompts = BOARD_PROMPTS[form.values.board];

  function submitAsMember(): void {
    // The keyboard would cover the validation errors of lower fields.
    Keyboard.dismiss();
    runAsMember(form.submitForm);
  }

  return (
    <Screen
      title={title}
      footer={<SubmitButton form={form} label={submitLabel} onPress={submitAsMember} />}
    >
      <ScrollBody>
        {children}
        <FormField
          form={form}
          name="title"
          label="제목"
          placeholder={prompts.title}
          limit={TITLE_LIMIT}
        />
        <BoardExtras form={form} />
        <FormField
          form={form}
          name="body"
          label="내용"
          placeholder={prompts.body}
          limit={BODY_LIMIT}
          multiline
        />
        <PhotoField form={form} name="photo_urls" />
      </ScrollBody>
    </Screen>
  );
}
