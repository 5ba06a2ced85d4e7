import { type ReactNode, useState } from "react";

import { MembersOnly } from "@/components/account/MembersOnly";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { SwitchRow } from "@/components/ui/SwitchRow";
import type { Account } from "@/contract/account";
import { useAccount } from "@/hooks/account/useAccount";
import { useDeleteAccount } from "@/hooks/account/useDeleteAccount";

function DeletionForm({ account }: { account: Account }): ReactNode {
  const [deleteContent, setDeleteContent] = useState(false);
  const { requestDeletion, isPending, errorMessage } = useDeleteAccount();

  return (
    <ScrollBody>
      <RowGroup>
        <Row title={account.nickname} detail={account.email} />
      </RowGroup>
      <Section title="삭제하면 이렇게 돼요">
        <RowGroup>
          <Row
            title="내 기록이 바로 지워져요"
            detail="닉네임, 키워드, 학습 기록, 랭킹, 일정, 여행과 경비, 공유 링크, 저장한 글과 장소, 체크리스트"
            leading={<IconTile icon="trash" hue="red" size={30} />}
          />
          <Row
            title="사진은 30일 안에 지워져요"
            detail="글, 채팅, 장소에 올린 모든 사진"
            leading={<IconTile icon="photo" hue="indigo" size={30} />}
          />
          <Row
            title="판매와 구인은 마감되고 모임은 취소돼요"
            detail="참석하기로 한 모임에서도 빠져요"
            leading={<IconTile icon="people" hue="purple" size={30} />}
          />
          <Row
            title="인증된 장소는 남아요"
            detail="등록자 정보와 인증되지 않은 장소는 지워져요"
            leading={<IconTile icon="shop" hue="orange" size={30} />}
          />
        </RowGroup>
        <RowGroup>
          <SwitchRow
            title="내 글, 댓글, 채팅도 함께 삭제"
            detail="끄면 ‘탈퇴한 회원’이 쓴 것으로 남고, 나중에는 지울 수 없어요"
            isOn={deleteContent}
            onChange={setDeleteContent}
          />
        </RowGroup>
      </Section>
      <Footnote>
        {account.suspended_at
          ? "이용이 정지된 계정이라, 같은 이메일로는 30일 뒤에 다시 가입할 수 있어요."
          : "같은 이메일로 다시 가입할 수 있지만, 지운 기록은 돌아오지 않아요."}
      </Footnote>
      <Footnote>삭제 전에 만든 서버 백업에는 그 백업을 지울 때까지 정보가 남아요.</Footnote>
      <Banner tone="danger" message={errorMessage} />
      <Button
        kind="danger"
        label="계정 삭제하기"
        busy={isPending}
        onPress={() => requestDeletion(deleteContent)}
      />
    </ScrollBody>
  );
}

export default function DeleteAccountScreen(): ReactNode {
  const account = useAccount();
  return (
    <Screen title="계정 삭제">
      <MembersOnly reason="삭제할 계정으로 먼저 로그인해 주세요">
        {account && <DeletionForm account={account} />}
      </MembersOnly>
    </Screen>
  );
}
