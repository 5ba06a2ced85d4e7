import { type ReactNode, useState } from "react";

import { MembersOnly } from "@/components/account/MembersOnly";
import { NicknameForm } from "@/components/account/NicknameForm";
import { ChoiceRows } from "@/components/ui/ChoiceRows";
import { Footnote } from "@/components/ui/Footnote";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import { PROFILE_LABELS } from "@/constants/profiles";
import { type Account, updateAccount } from "@/contract/account";
import { useAccount } from "@/hooks/account/useAccount";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { usePublisherGate } from "@/hooks/moderation/usePublisherGate";
import { refreshAccount } from "@/stores/account/account";

function Profile({ account }: { account: Account }): ReactNode {
  const [isRenaming, setIsRenaming] = useState(false);
  const runAsPublisher = usePublisherGate();
  const updateMutation = useApiMutation(updateAccount, { onSuccess: refreshAccount });
  const stopRenaming = (): void => setIsRenaming(false);

  return (
    <ScrollBody>
      <RowGroup>
        <Row
          title="닉네임"
          value={account.nickname}
          onPress={() => runAsPublisher(() => setIsRenaming(true))}
        />
        <Row title="이메일" detail={account.email} />
      </RowGroup>
      <Footnote>이메일은 다른 회원에게 보이지 않아요.</Footnote>
      <Section title="오사카에서 나는">
        <ChoiceRows
          labels={PROFILE_LABELS}
          value={
            updateMutation.isPending
              ? updateMutation.variables.body.profile_type
              : account.profile_type
          }
          onChange={(profile_type) => updateMutation.mutate({ body: { profile_type } })}
        />
        <Footnote>나에게 맞는 정착 준비 목록을 먼저 보여 드려요.</Footnote>
      </Section>
      {isRenaming && (
        <Sheet title="닉네임 바꾸기" onClose={stopRenaming}>
          <NicknameForm nickname={account.nickname} submitLabel="저장" onSaved={stopRenaming} />
        </Sheet>
      )}
    </ScrollBody>
  );
}

export default function ProfileScreen(): ReactNode {
  const account = useAccount();
  return (
    <Screen title="프로필">
      <MembersOnly reason="로그인하면 닉네임과 프로필을 정할 수 있어요">
        {account && <Profile account={account} />}
      </MembersOnly>
    </Screen>
  );
}
