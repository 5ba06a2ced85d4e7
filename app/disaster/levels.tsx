import type { ReactNode } from "react";

import { SEVERITY_TONES } from "@/components/disaster/appearance";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Banner } from "@/components/ui/Banner";
import { Footnote } from "@/components/ui/Footnote";
import { Inline } from "@/components/ui/Inline";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SourceNote } from "@/components/ui/SourceNote";
import { Surface } from "@/components/ui/Surface";
import { ALERT_LEVELS } from "@/content/disaster/levels";
import { DISASTER_SOURCE } from "@/content/disaster/sources";

const LEVELS_DESCENDING = Object.values(ALERT_LEVELS).sort(
  (left, right) => right.level - left.level,
);

export default function AlertLevelsScreen(): ReactNode {
  return (
    <Screen title="경계 레벨 5단계">
      <ScrollBody>
        <Banner
          tone="warning"
          message="레벨 5를 기다리지 말고, 레벨 4까지는 위험한 곳에서 꼭 대피하세요."
        />
        {LEVELS_DESCENDING.map(({ level, ja, ko, issuer, severity, meaning, action }) => (
          <Surface key={level}>
            <AppText
              variant="title"
              role="heading"
              ink={SEVERITY_TONES[severity]}
            >{`레벨 ${level} ${ko}`}</AppText>
            <Inline wrap>
              <AppText japanese>{ja}</AppText>
              <Badge tone="muted" label={`${issuer} 발표`} />
            </Inline>
            <AppText variant="prose" bold>
              {action}
            </AppText>
            <AppText variant="label" ink="muted">
              {meaning}
            </AppText>
          </Surface>
        ))}
        <Footnote>
          기상청 경보의 이름에 붙은 레벨은 그 단계에 해당한다는 뜻이고, 지자체의 피난 지시와는 따로
          나와요. 쓰나미에는 레벨이 없으니 경보가 나오면 바로 대피하세요.
        </Footnote>
        <SourceNote source={DISASTER_SOURCE} />
      </ScrollBody>
    </Screen>
  );
}
