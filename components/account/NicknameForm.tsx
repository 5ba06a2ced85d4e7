import type { ReactNode } from "react";

import { FormField } from "@/components/ui/FormField";
import { SubmitButton } from "@/components/ui/SubmitButton";
import { NICKNAME_LIMIT, updateAccount } from "@/contract/account";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useForm } from "@/hooks/ui/useForm";
import { COMMUNITY_QUERIES } from "@/services/api/queryGroups";
import { refreshAccount } from "@/stores/account/account";

interface NicknameFormProps {
  nickname: string;
  submitLabel: string;
  onSaved(): void;
}

export function NicknameForm({ nickname, submitLabel, onSaved }: NicknameFormProps): ReactNode {
  const updateMutation = useApiMutation(updateAccount, {
    quiet: true,
    refreshes: COMMUNITY_QUERIES,
  });
  const form = useForm({
    initialValues: { nickname },
    schema: updateAccount.body,
    errorFields: { nickname_taken: "nickname" },
    async onSubmit(body) {
      refreshAccount(await updateMutation.mutateAsync({ body }));
      onSaved();
    },
  });

  return (
    <>
      <FormField
        form={form}
        name="nickname"
        label="닉네임"
        hint={`글, 댓글, 랭킹에 보이는 이름이에요. 2–${NICKNAME_LIMIT}자`}
        limit={NICKNAME_LIMIT}
        autoCapitalize="none"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label={submitLabel} />
    </>
  );
}
