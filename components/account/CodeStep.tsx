import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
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

const MEMBERS_ONLY_MESSAGE =
  "이 네트워크에서 요청이 많아 가입한 주소에만 보내고 있어요. 처음이라면 5분 뒤나 다른 네트워크에서 코드를 다시 받아 주세요.";

interface CodeStepProps {
  request: CodeRequest;
  onRequested(request: CodeRequest): void;
  onChangeEmail(): void;
  onSignedIn(account: Account): void;
}

export function CodeStep({
  request: { email, request_id, code_digits, members_only },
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
      if (reply.members_only) return showToast("지금은 가입한 주소에만 코드를 보내요");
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
        message={
          members_only
            ? `${email} 주소로 가입했다면 ${code_digits}자리 코드가 도착해요.`
            : `${email} 주소로 ${code_digits}자리 코드를 보냈어요.`
        }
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
      {members_only && <Banner tone="warning" message={MEMBERS_ONLY_MESSAGE} />}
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
