import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { IntroCard } from "@/components/places/IntroCard";
import { JapaneseNameCard } from "@/components/places/JapaneseNameCard";
import { AddToPlannerButton } from "@/components/planner/AddToPlannerButton";
import { VenueMap } from "@/components/travel/VenueMap";
import { AppText } from "@/components/ui/AppText";
import { Footnote } from "@/components/ui/Footnote";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SourceNote } from "@/components/ui/SourceNote";
import { STATIONS_BY_ID } from "@/content/places/stations";
import { findSight, SIGHT_SOURCE } from "@/content/sights/sights";
import { createSightStop } from "@/services/planner/stopDrafts";
import { createSightPin, getSightArea, getSightTile } from "@/services/sights/sights";
import { formatDuration } from "@/services/travel/itineraries";
import { joinDetails } from "@/services/ui/format";

export default function SightDetailScreen(): ReactNode {
  const sight = findSight(useLocalSearchParams<{ id: string }>().id);
  if (!sight) return <NotFoundScreen />;

  const station = STATIONS_BY_ID[sight.stationId];
  const lines = station.lines.map(({ name_ko, number }) => `${name_ko} ${number ?? ""}`.trim());
  return (
    <Screen title="명소" footer={<AddToPlannerButton stop={createSightStop(sight)} />}>
      <ScrollBody>
        <IntroCard
          {...getSightTile(sight)}
          title={sight.name_ko}
          subtitle={
            <AppText variant="label" ink="muted">
              {getSightArea(sight).name}
            </AppText>
          }
        >
          <AppText variant="prose">{sight.summary}</AppText>
        </IntroCard>
        <JapaneseNameCard name={sight.name_ja} />
        <RowGroup>
          <Row
            leading={<Icon name="train" ink="muted" />}
            title={`${station.name_ko}역`}
            detail={[joinDetails(...lines), sight.access].filter(Boolean).join("\n")}
            onPress={() => router.navigate(`/stations/${station.id}`)}
          />
          <Row
            leading={<Icon name="clock" ink="muted" />}
            title="머무는 시간"
            value={`약 ${formatDuration(sight.minutes)}`}
          />
        </RowGroup>
        <VenueMap pin={createSightPin(sight)} />
        <Footnote>여는 시간과 요금은 가기 전에 시설에 확인해 주세요.</Footnote>
        <SourceNote source={SIGHT_SOURCE} />
      </ScrollBody>
    </Screen>
  );
}
