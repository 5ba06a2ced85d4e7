import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { GAP } from "@/constants/spacing";
import { listHoursLines } from "@/contract/hoursFormat";
import type { OpeningHours } from "@/contract/openingHours";

import { OpeningLine } from "./OpeningLine";

/** The current state of `hours`, above the periods of each day. */
export function HoursTable({ hours }: { hours: OpeningHours }): ReactNode {
  return (
    <>
      <OpeningLine hours={hours} variant="body" />
      {listHoursLines(hours).map(({ days, periods }) => (
        <View key={days} accessible style={styles.line}>
          <AppText variant="label" ink="muted" style={styles.days}>
            {days}
          </AppText>
          <AppText variant="label" style={styles.periods}>
            {periods}
          </AppText>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: GAP.sm },
  days: { minWidth: 60 },
  periods: { flex: 1 },
});
