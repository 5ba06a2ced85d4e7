import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { AddToPlannerButton } from "@/components/planner/AddToPlannerButton";
import { FestivalBadge } from "@/components/travel/FestivalBadge";
import { FestivalVenue } from "@/components/travel/FestivalVenue";
import { AppText } from "@/components/ui/AppText";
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
import { FESTIVAL_NOTE, FESTIVAL_SOURCE } from "@/content/festivals";
import { startOfDate } from "@/contract/japanTime";
import { useToday } from "@/hooks/ui/useToday";
import { getFestivalDateWindow, parseMonthParam } from "@/services/travel/festivalCalendar";
import { upcomingFestival } from "@/services/travel/festivals";
import { createFestivalStop } from "@/services/planner/stopDrafts";

/** Shows the festival's first occurrence that has not ended, from the `month` parameter onward. */
export default function FestivalDetailScreen(): ReactNode {
  const params = useLocalSearchParams<{ id: string; month?: string }>();
  const calendarMonth = parseMonthParam(params.month, useToday());
  const festival = calendarMonth && upcomingFestival(params.id, calendarMonth.earliestDate);
  if (!festival) return <NotFoundScreen />;

  const { name, name_ja, description, dates, dateLabel, location } = festival;
  const stop = createFestivalStop(festival);
  const dateWindow = getFestivalDateWindow(festival);
  return (
    <Screen title="축제" footer={<AddToPlannerButton stop={stop} dateWindow={dateWindow} />}>
      <ScrollBody>
        <Surface style={styles.header}>
          <Inline gap={GAP.md}>
            <IconTile icon="festival" hue="pink" size={56} />
            <View style={styles.names}>
              <AppText variant="title" role="heading">
                {name}
              </AppText>
              <AppText variant="label" ink="muted" japanese selectable>
                {name_ja}
              </AppText>
            </View>
          </Inline>
          <AppText variant="prose">{description}</AppText>
        </Surface>
        <RowGroup>
          <Row
            leading={<Icon name="calendar" ink="muted" />}
            title={dates ? `${startOfDate(dates.start).year()}년 ${dateLabel}` : dateLabel}
            badge={<FestivalBadge dates={dates} />}
          />
          <Row leading={<Icon name="pin" ink="muted" />} title={location} />
        </RowGroup>
        <FestivalVenue festival={festival} />
        <Footnote>{FESTIVAL_NOTE}</Footnote>
        <SourceNote source={FESTIVAL_SOURCE} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: GAP.md },
  names: { flex: 1 },
});
