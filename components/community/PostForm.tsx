import type { PropsWithChildren, ReactNode } from "react";
import { Keyboard } from "react-native";

import { PhotoField } from "@/components/photos/PhotoField";
import { QuestionSuggestions } from "@/components/search/QuestionSuggestions";
import { FormField } from "@/components/ui/FormField";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SubmitButton } from "@/components/ui/SubmitButton";
import { BOARD_PROMPTS } from "@/constants/boards";
import { BODY_LIMIT, TITLE_LIMIT } from "@/contract/posts";
import type { Form } from "@/hooks/ui/useForm";
import { useMemberGate } from "@/hooks/account/useMemberGate";
import type { PostDraft } from "@/services/community/postDraft";
import { getWageWarning } from "@/services/community/wage";
import { confirm } from "@/stores/ui/dialogs";

import { BoardExtras } from "./BoardExtras";

const ANNOUNCEMENT_PROMPTS = { title: "공지 제목", body: "회원에게 알릴 내용을 적어 주세요" };

interface PostFormProps extends PropsWithChildren {
  form: Form<PostDraft>;
  title: string;
  submitLabel: string;
  showsSuggestions?: boolean;
}

/** The screen that creates or edits a post. `children` render above the fields. */
export function PostForm({
  form,
  title,
  submitLabel,
  showsSuggestions,
  children,
}: PostFormProps): ReactNode {
  const runAsMember = useMemberGate();
  const { board, isAnnouncement, wage_text } = form.values;
  const prompts = isAnnouncement ? ANNOUNCEMENT_PROMPTS : BOARD_PROMPTS[board];

  async function submitAsMember(): Promise<void> {
    // The keyboard would cover the validation errors of lower fields.
    Keyboard.dismiss();
    const message = board === "job" && !isAnnouncement && form.isValid && getWageWarning(wage_text);
    if (
      message &&
      !(await confirm({ title: "이 급여로 올릴까요?", message, label: "그대로 올리기" }))
    )
      return;
    runAsMember(form.submitForm);
  }

  return (
    <Screen
      title={title}
      footer={
        <SubmitButton form={form} label={submitLabel} summarizesErrors onPress={submitAsMember} />
      }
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
        {showsSuggestions && <QuestionSuggestions title={form.values.title} />}
        {!isAnnouncement && <BoardExtras form={form} />}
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
