import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MapCard } from "@/components/map/MapCard";
import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { AddToPlannerButton } from "@/components/planner/AddToPlannerButton";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Inline } from "@/components/ui/Inline";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SourceNote } from "@/components/ui/SourceNote";
import { Surface } from "@/components/ui/Surface";
import { GAP } from "@/constants/spacing";
import { STATIONS_BY_ID } from "@/content/places/stations";
import { findSight, SIGHT_SOURCE } from "@/content/sights/sights";
import { openDirections } from "@/hooks/map/openDirections";
import { boxAround } from "@/services/map/geometry";
import { createSightStop } from "@/services/planner/stopDrafts";
import { createSightPin, getSightArea, getSightTile } from "@/services/sights/sights";
import { formatDuration } from "@/services/travel/itineraries";
import { joinDetails } from "@/services/ui/format";

const MAP_HEIGHT = 180;
const MAP_RADIUS_METRES = 500;

export default function SightDetailScreen(): ReactNode {
  const sight = findSight(useLocalSearchParams<{ id: string }>().id);
  if (!sight) return <NotFoundScreen />;

  const station = STATIONS_BY_ID[sight.stationId];
  const lines = station.lines.map(({ name_ko, number }) => `${name_ko} ${number ?? ""}`.trim());
  return (
    <Screen title="명소" footer={<AddToPlannerButton stop={createSightStop(sight)} />}>
      <ScrollBody>
        <Surface style={styles.header}>
          <Inline gap={GAP.md}>
            <IconTile {...getSightTile(sight)} size={56} />
            <View style={styles.names}>
              <AppText variant="title" role="heading">
                {sight.name_ko}
              </AppText>
              <AppText variant="label" ink="muted">
                {getSightArea(sight).name}
              </AppText>
            </View>
          </Inline>
          <AppText variant="prose">{sight.summary}</AppText>
        </Surface>
        <Surface>
          <AppText variant="caption" ink="muted">
            택시나 역에서 보여 주세요
          </AppText>
          <AppText variant="title" japanese selectable>
            {sight.name_ja}
          </AppText>
        </Surface>
        <RowGroup>
          <Row
            leading={<Icon name="train" ink="muted" />}
            title={`${station.name_ko}역`}
            detail={[joinDetails(...lines), sight.access].filter(Boolean).join("\n")}
          />
          <Row
            leading={<Icon name="clock" ink="muted" />}
            title="머무는 시간"
            value={`약 ${formatDuration(sight.minutes)}`}
          />
        </RowGroup>
        <MapCard
          still
          height={MAP_HEIGHT}
          focus={boxAround(sight, MAP_RADIUS_METRES)}
          pins={[createSightPin(sight)]}
        />
        <Button
          kind="soft"
          icon="directions"
          label="길찾기"
          onPress={() => openDirections(sight)}
        />
        <Footnote>여는 시간과 요금은 가기 전에 시설에 확인해 주세요.</Footnote>
        <SourceNote source={SIGHT_SOURCE} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: GAP.md },
  names: { flex: 1 },
});
