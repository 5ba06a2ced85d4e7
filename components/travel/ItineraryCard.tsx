import { Image } from "expo-image";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { COVER_ASPECT_RATIO, ITINERARY_COVERS } from "@/assets/itineraries";
import { AppText } from "@/components/ui/AppText";
import { Surface } from "@/components/ui/Surface";
import { GAP } from "@/constants/spacing";
import type { Itinerary } from "@/content/itineraries";
import { formatItineraryMeta } from "@/services/travel/itineraries";

export function ItineraryCard({ itinerary }: { itinerary: Itinerary }): ReactNode {
  const router = useRouter();
  const { id, title, summary } = itinerary;
  return (
    <Surface onPress={() => router.push(`/itineraries/${id}`)} style={styles.card}>
      <View aria-hidden style={styles.cover}>
        <Image source={ITINERARY_COVERS[id]} style={StyleSheet.absoluteFill} />
      </View>
      <View style={styles.text}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" ink="tint" bold>
          {formatItineraryMeta(itinerary)}
        </AppText>
        <AppText variant="label" ink="muted">
          {summary}
        </AppText>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: "hidden" },
  cover: { width: "100%", aspectRatio: COVER_ASPECT_RATIO },
  text: { gap: GAP.xs, padding: GAP.lg },
});
