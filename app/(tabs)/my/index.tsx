import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { ProfileSummary } from "@/components/account/ProfileSummary";
import { InboxRow } from "@/components/notices/InboxRow";
import { PlanningSection } from "@/components/planner/PlanningSection";
import { ModerationEntry } from "@/components/moderation/ModerationEntry";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { TabScreen } from "@/components/ui/TabScreen";
import { useAccount } from "@/hooks/useAccount";
import { useSignOut } from "@/hooks/useSignOut";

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
            <Row
              title="학습 기록"
              leading={<IconTile icon="stats" hue="green" size={30} />}
              onPress={() => router.navigate("/my/study")}
            />
            {account && <InboxRow />}
            {account && (
              <Row
                title="내가 쓴 글"
                leading={<IconTile icon="document" hue="blue" size={30} />}
                onPress={() => router.navigate("/my/posts")}
              />
            )}
            {account && (
              <Row
                title="내 장소"
                leading={<IconTile icon="shop" hue="orange" size={30} />}
                onPress={() => router.navigate("/my/places")}
              />
            )}
          </RowGroup>
        </Section>
        <Section title="설정">
          <RowGroup>
            <Row
              title="읽기 도움"
              leading={<IconTile icon="translate" hue="indigo" size={30} />}
              onPress={() => router.navigate("/my/reading")}
            />
            <Row
              title="키워드 알림"
              leading={<IconTile icon="bellAdd" hue="orange" size={30} />}
              onPress={() => router.navigate("/keywords")}
            />
            {account && (
              <Row
                title="차단한 회원"
                leading={<IconTile icon="block" hue="gray" size={30} />}
                onPress={() => router.navigate("/my/blocks")}
              />
            )}
            <Row
              title="앱 정보"
              leading={<IconTile icon="info" hue="gray" size={30} />}
              onPress={() => router.navigate("/my/about")}
            />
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
