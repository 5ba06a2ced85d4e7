import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { ProfileSummary } from "@/components/account/ProfileSummary";
import { ChatListLink } from "@/components/chat/ChatListLink";
import { LinkRow } from "@/components/navigation/LinkRow";
import { InboxRow } from "@/components/notices/InboxRow";
import { PlanningSection } from "@/components/planner/PlanningSection";
import { ModerationEntry } from "@/components/moderation/ModerationEntry";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { TabScreen } from "@/components/ui/TabScreen";
import { useAccount } from "@/hooks/account/useAccount";
import { useSignOut } from "@/hooks/account/useSignOut";

export default function MyTab(): ReactNode {
  const router = useRouter();
  const account = useAccount();
  const signOut = useSignOut();
  return (
    <TabScreen title="마이">
      <ScrollBody>
        <ProfileSummary />
        <ModerationEntry />
        <PlanningSection />
        <Section title="내 활동">
          <RowGroup>
            {account && <ChatListLink />}
            {account && <InboxRow />}
            {account && (
              <LinkRow title="내가 쓴 글" icon="document" hue="blue" href="/my/posts" small />
            )}
            {account && (
              <LinkRow
                title="저장한 글"
                icon="bookmark"
                hue="pink"
                href="/my/posts?list=saved"
                small
              />
            )}
            <LinkRow title="저장한 장소" icon="pin" hue="purple" href="/saved-places" small />
            {account && (
              <LinkRow title="내 장소" icon="shop" hue="orange" href="/my/places" small />
            )}
            <LinkRow title="학습 기록" icon="stats" hue="green" href="/my/study" small />
          </RowGroup>
        </Section>
        <Section title="설정">
          <RowGroup>
            <LinkRow title="읽기 도움" icon="translate" hue="indigo" href="/my/reading" small />
            {account && <LinkRow title="푸시 설정" icon="bell" hue="red" href="/my/pushes" small />}
            <LinkRow title="키워드 알림" icon="bellAdd" hue="orange" href="/keywords" small />
            {account && (
              <LinkRow title="차단한 회원" icon="block" hue="gray" href="/my/blocks" small />
            )}
            <LinkRow title="앱 정보" icon="info" hue="gray" href="/my/about" small />
          </RowGroup>
        </Section>
        {account && (
          <RowGroup>
            <Row title="계정 삭제" onPress={() => router.navigate("/my/delete-account")} />
            <Row title="로그아웃" ink="danger" trailing={null} onPress={signOut} />
          </RowGroup>
        )}
      </ScrollBody>
    </TabScreen>
  );
}
