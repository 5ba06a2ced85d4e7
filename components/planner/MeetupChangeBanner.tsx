import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { GAP } from "@/constants/spacing";
import type { MeetupChange } from "@/contract/meetupStops";
import type { Stop } from "@/contract/plans";

interface MeetupChangeBannerProps {
  change: MeetupChange;
  onUpdate(changes: Partial<Stop>): void;
  onRemove(): void;
}

export function MeetupChangeBanner({
  change: { message, update },
  onUpdate,
  onRemove,
}: MeetupChangeBannerProps): ReactNode {
  const action = update
    ? { label: "반영하기", onPress: () => onUpdate(update) }
    : { label: "빼기", onPress: onRemove };
  return (
    <View style={styles.container}>
      <Banner tone="warning" message={message} action={action} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: GAP.xs },
});
