import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import { FormField } from "@/components/ui/FormField";
import { Inline } from "@/components/ui/Inline";
import { SubmitButton } from "@/components/ui/SubmitButton";
import { GAP } from "@/constants/spacing";
import { requestCode } from "@/contract/account";
import { useForm } from "@/hooks/ui/useForm";
import { useLegalLinks } from "@/hooks/account/useLegalLinks";
import { useConnection } from "@/providers/ConnectionProvider";
import type { CodeRequest } from "@/stores/account/codeRequest";

import { ExpiredSessionBanner } from "./ExpiredSessionBanner";
import { StepHeading } from "./StepHeading";

interface EmailStepProps {
  email?: string;
  onRequested(request: CodeRequest): void;
}

export function EmailStep({ email = "", onRequested }: EmailStepProps): ReactNode {
  const { api } = useConnection();
  const legalLinks = useLegalLinks();
  const form = useForm({
    initialValues: { email },
    schema: requestCode.body,
    onSubmit: async (body) => onRequested({ ...body, ...(await api.call(requestCode, { body })) }),
  });

  return (
    <>
      <StepHeading
        title="마이도! 반가워요"
        message="이메일로 받은 코드만 입력하면 돼요. 처음이라면 계정이 바로 만들어져요."
      />
      <FormField
        form={form}
        name="email"
        label="이메일"
        placeholder="코드를 받을 주소"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label="코드 받기" />
      <ExpiredSessionBanner />
      <Footnote centered>로그인하면 아래 내용에 동의하게 돼요.</Footnote>
      <Inline wrap gap={GAP.xl} style={{ justifyContent: "center", marginTop: -GAP.md }}>
        {legalLinks.map((link) => (
          <Button key={link.label} kind="plain" small {...link} />
        ))}
      </Inline>
    </>
  );
}
