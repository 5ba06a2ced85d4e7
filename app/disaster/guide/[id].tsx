import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { DISASTER_TILES } from "@/components/disaster/appearance";
import { OfficialWarningsLink } from "@/components/disaster/OfficialWarningsLink";
import { ProcedureSection } from "@/components/guides/ProcedureSection";
import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SourceNote } from "@/components/ui/SourceNote";
import { Surface } from "@/components/ui/Surface";
import { DISASTER_GUIDES } from "@/content/disaster/guides";
import { DISASTER_SOURCE } from "@/content/disaster/sources";

export default function DisasterGuideScreen(): ReactNode {
  const params = useLocalSearchParams<{ id: string }>();
  const guide = DISASTER_GUIDES.find(({ id }) => id === params.id);
  if (!guide) return <NotFoundScreen />;
  return (
    <Screen
      title={guide.title}
      footer={
        <Button
          icon="pin"
          label="가까운 대피 장소 찾기"
          onPress={() => router.navigate(`/disaster/shelters?hazard=${guide.hazard}`)}
        />
      }
    >
      <ScrollBody>
        <Surface>
          <IconTile {...DISASTER_TILES[guide.id]} />
          <AppText variant="figure" role="heading">
            {guide.headline}
          </AppText>
        </Surface>
        {guide.sections.map((section) => (
          <ProcedureSection key={section.title} {...section} />
        ))}
        <OfficialWarningsLink />
        <SourceNote source={DISASTER_SOURCE} />
      </ScrollBody>
    </Screen>
  );
}
