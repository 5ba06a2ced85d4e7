import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { FormField } from "@/components/ui/FormField";
import { Inline } from "@/components/ui/Inline";
import { SubmitButton } from "@/components/ui/SubmitButton";
import { GAP } from "@/constants/spacing";
import {
  type Account,
  CODE_DIGITS,
  CODE_MINUTES,
  requestCode,
  startSession,
} from "@/contract/account";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useForm } from "@/hooks/ui/useForm";
import { useConnection } from "@/providers/ConnectionProvider";
import { clearCodeRequest, type CodeRequest } from "@/stores/account/codeRequest";
import { showToast } from "@/stores/ui/toast";

import { StepHeading } from "./StepHeading";

const codeSchema = startSession.body.pick({ code: true });

interface CodeStepProps {
  request: CodeRequest;
  onRequested(request: CodeRequest): void;
  onChangeEmail(): void;
  onSignedIn(account: Account): void;
}

export function CodeStep({
  request: { email, request_id, code_digits },
  onRequested,
  onChangeEmail,
  onSignedIn,
}: CodeStepProps): ReactNode {
  const { api, session } = useConnection();
  const form = useForm({
    initialValues: { code: "" },
    schema: codeSchema,
    errorFields: { wrong_code: "code", code_expired: "code" },
    async onSubmit({ code }) {
      const { token, user } = await api.call(startSession, { body: { request_id, code } });
      clearCodeRequest();
      await session.begin(token, user);
      onSignedIn(user);
    },
  });
  const resend = useApiMutation(requestCode, {
    onSuccess(reply) {
      onRequested({ email, ...reply });
      form.resetForm();
      // A long code is not mailed again while a recent one is valid.
      showToast(
        reply.code_digits === CODE_DIGITS
          ? "새 코드를 보냈어요"
          : `가장 최근에 받은 ${reply.code_digits}자리 코드를 입력해 주세요`,
      );
    },
  });

  return (
    <>
      <StepHeading
        title="메일함을 확인해 주세요"
        message={`${email} 주소로 ${code_digits}자리 코드를 보냈어요.`}
      />
      <FormField
        form={form}
        name="code"
        label="인증 코드"
        hint={`${CODE_MINUTES}분 동안 쓸 수 있어요. 메일이 없으면 스팸함도 확인해 주세요.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label="확인" />
      <Inline wrap gap={GAP.xl} style={{ justifyContent: "center" }}>
        <Button
          kind="plain"
          small
          label="코드 다시 받기"
          busy={resend.isPending}
          onPress={() => resend.mutate({ body: { email } })}
        />
        <Button kind="plain" small label="주소 고치기" onPress={onChangeEmail} />
      </Inline>
    </>
  );
}
