import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { IntroCard } from "@/components/places/IntroCard";
import { AddToPlannerButton } from "@/components/planner/AddToPlannerButton";
import { FestivalBadge } from "@/components/travel/FestivalBadge";
import { VenueMap } from "@/components/travel/VenueMap";
import { AppText } from "@/components/ui/AppText";
import { Footnote } from "@/components/ui/Footnote";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SourceNote } from "@/components/ui/SourceNote";
import { FESTIVAL_NOTE, FESTIVAL_SOURCE } from "@/content/festivals";
import { SIGHT_SOURCE } from "@/content/sights/sights";
import { startOfDate } from "@/contract/japanTime";
import { useToday } from "@/hooks/ui/useToday";
import { createFestivalStop } from "@/services/planner/stopDrafts";
import { getFestivalDateWindow, parseMonthParam } from "@/services/travel/festivalCalendar";
import { upcomingFestival } from "@/services/travel/festivals";

/** Shows the festival's first occurrence that has not ended, from the `month` parameter onward. */
export default function FestivalDetailScreen(): ReactNode {
  const params = useLocalSearchParams<{ id: string; month?: string }>();
  const calendarMonth = parseMonthParam(params.month, useToday());
  const festival = calendarMonth && upcomingFestival(params.id, calendarMonth.earliestDate);
  if (!festival) return <NotFoundScreen />;

  const { id, name, name_ja, description, dates, dateLabel, location, lat, lng } = festival;
  const hasPin = lat !== undefined && lng !== undefined;
  const stop = createFestivalStop(festival);
  const dateWindow = getFestivalDateWindow(festival);
  return (
    <Screen title="축제" footer={<AddToPlannerButton stop={stop} dateWindow={dateWindow} />}>
      <ScrollBody>
        <IntroCard
          icon="festival"
          hue="pink"
          title={name}
          subtitle={
            <AppText variant="label" ink="muted" japanese selectable>
              {name_ja}
            </AppText>
          }
        >
          <AppText variant="prose">{description}</AppText>
        </IntroCard>
        <RowGroup>
          <Row
            leading={<Icon name="calendar" ink="muted" />}
            title={dates ? `${startOfDate(dates.start).year()}년 ${dateLabel}` : dateLabel}
            badge={<FestivalBadge dates={dates} />}
          />
          <Row leading={<Icon name="pin" ink="muted" />} title={location} />
        </RowGroup>
        {hasPin && (
          <VenueMap pin={{ id, lat, lng, label: location, mark: "festival", hue: "pink" }} />
        )}
        <Footnote>{FESTIVAL_NOTE}</Footnote>
        <SourceNote source={FESTIVAL_SOURCE} />
        {hasPin && <SourceNote source={SIGHT_SOURCE} />}
      </ScrollBody>
    </Screen>
  );
}
