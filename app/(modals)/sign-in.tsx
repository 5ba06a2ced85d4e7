import { type ReactNode, useEffect, useState } from "react";

import { CodeStep } from "@/components/account/CodeStep";
import { EmailStep } from "@/components/account/EmailStep";
import { NicknameForm } from "@/components/account/NicknameForm";
import { StepHeading } from "@/components/account/StepHeading";
import { UpdateRequiredScreen } from "@/components/navigation/UpdateRequiredScreen";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import type { Account } from "@/contract/account";
import { useAccount } from "@/hooks/account/useAccount";
import { useIsUpdateRequired } from "@/hooks/api/useAppUpdate";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { takeDeferredAction } from "@/stores/account/afterSignIn";
import {
  clearCodeRequest,
  type CodeRequest,
  getOpenCodeRequest,
  saveCodeRequest,
} from "@/stores/account/codeRequest";

/** A suspended member skips the step, because the server would refuse the change. */
function needsNickname(account: Account): boolean {
  return !account.nickname_chosen && !account.suspended_at;
}

export default function SignInScreen(): ReactNode {
  const account = useAccount();
  const goBack = useGoBack();
  const isUpdateRequired = useIsUpdateRequired();
  const [request, setRequest] = useState(getOpenCodeRequest);
  const [step, setStep] = useState<"email" | "code">(request ? "code" : "email");

  // Closing the screen discards the deferred action and the code step.
  useEffect(() => () => void takeDeferredAction(), []);
  useEffect(() => clearCodeRequest, []);

  function completeSignIn(): void {
    const action = takeDeferredAction();
    goBack();
    action?.();
  }

  function showCodeStep(requested: CodeRequest): void {
    saveCodeRequest(requested);
    setRequest(requested);
    setStep("code");
  }

  function renderStep(): ReactNode {
    if (account && needsNickname(account)) {
      return (
        <>
          <StepHeading title="어떻게 불러 드릴까요?" message="닉네임은 언제든 바꿀 수 있어요." />
          <NicknameForm
            nickname={account.nickname}
            submitLabel="시작하기"
            onSaved={completeSignIn}
          />
        </>
      );
    }
    if (step === "email" || !request) {
      return <EmailStep email={request?.email} onRequested={showCodeStep} />;
    }
    return (
      <CodeStep
        request={request}
        onRequested={showCodeStep}
        onChangeEmail={() => setStep("email")}
        onSignedIn={(member) => !needsNickname(member) && completeSignIn()}
      />
    );
  }

  if (isUpdateRequired) return <UpdateRequiredScreen title="로그인" />;
  return (
    <Screen title="로그인">
      <ScrollBody>{renderStep()}</ScrollBody>
    </Screen>
  );
}
