import type { ReactNode } from "react";

import { DISASTER_TILES } from "@/components/disaster/appearance";
import { OfficialWarningsLink } from "@/components/disaster/OfficialWarningsLink";
import { LinkRow } from "@/components/navigation/LinkRow";
import { ShortcutGroup } from "@/components/navigation/ShortcutGroup";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { DISASTER_GUIDES } from "@/content/disaster/guides";

export default function DisasterScreen(): ReactNode {
  return (
    <Screen title="재난이 났을 때">
      <ScrollBody>
        <Section title="지금 할 일">
          <RowGroup>
            {DISASTER_GUIDES.map(({ id, title, headline }) => (
              <LinkRow
                key={id}
                title={title}
                detail={headline}
                href={`/disaster/guide/${id}`}
                {...DISASTER_TILES[id]}
              />
            ))}
          </RowGroup>
        </Section>
        <ShortcutGroup ids={["alertReader", "shelters", "shelterCards"]} />
        <OfficialWarningsLink />
        <Section title="알아 두고 준비하기">
          <RowGroup>
            <LinkRow
              title="경계 레벨 5단계"
              detail="레벨 4까지는 꼭 대피해요"
              icon="stats"
              hue="purple"
              href="/disaster/levels"
            />
            <LinkRow
              title="재난 음성 사서함 171"
              detail="전화가 안 될 때 안부 남기기"
              icon="phone"
              hue="blue"
              href="/disaster/171"
            />
            <LinkRow
              title="비상 가방"
              detail="미리 챙겨 둘 것"
              icon="checklist"
              hue="orange"
              href="/disaster/kit"
            />
          </RowGroup>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
