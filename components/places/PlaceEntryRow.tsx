import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MissingWordNote } from "@/components/search/MissingWordNote";
import { AppText } from "@/components/ui/AppText";
import { ContentRow } from "@/components/ui/ContentRow";
import { Icon } from "@/components/ui/Icon";
import { Inline } from "@/components/ui/Inline";
import { GAP } from "@/constants/spacing";
import { formatPeriods } from "@/contract/hoursFormat";
import type { JapanDate } from "@/contract/japanTime";
import { getPeriodsOnDate } from "@/contract/openingHours";
import { getEntryHref, type PlaceEntry } from "@/services/places/placeEntry";
import { formatDistance } from "@/services/places/placeFormat";
import { formatDay } from "@/services/ui/format";

import { OpenDepartments } from "./OpenDepartments";
import { OpeningLine } from "./OpeningLine";
import { PlaceImage } from "./PlaceImage";
import { PlaceMeta } from "./PlaceMeta";

interface PlaceEntryRowProps {
  entry: PlaceEntry;
  distanceMetres?: number;
  /** Shows this date's hours instead of the current state. */
  date?: JapanDate;
}

/** A verified listing or a public place in a list. A tap opens its detail screen. */
export function PlaceEntryRow({ entry, distanceMetres, date }: PlaceEntryRowProps): ReactNode {
  const router = useRouter();
  const { hours, isPublic } = entry;
  const distance = distanceMetres !== undefined && (
    <AppText variant="caption" ink="muted">
      {formatDistance(distanceMetres)}
    </AppText>
  );
  return (
    <ContentRow
      leading={<PlaceImage tile={entry.tile} photoUrl={entry.photoUrl} />}
      trailing={distance}
      onPress={() => router.navigate(getEntryHref(entry))}
    >
      <Inline gap={GAP.xs}>
        <AppText bold numberOfLines={3} style={styles.name}>
          {entry.name}
        </AppText>
        {!isPublic && (
          <View role="img" aria-label="인증됨">
            <Icon name="verified" size={17} />
          </View>
        )}
      </Inline>
      {!!date && (
        <AppText variant="caption">
          {`${formatDay(date)} ${formatPeriods(getPeriodsOnDate(hours, date))}`}
        </AppText>
      )}
      {!date && (hours || entry.needsHoursWarning) && <OpeningLine hours={hours} />}
      {!date && entry.hoursByDepartment && <OpenDepartments entry={entry} />}
      <PlaceMeta entry={entry} />
      <MissingWordNote word={entry.missingWord} />
    </ContentRow>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
});
