import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { StationDetail } from "@/components/places/StationDetail";
import { AddToPlannerButton } from "@/components/planner/AddToPlannerButton";
import { Screen } from "@/components/ui/Screen";
import { STATIONS } from "@/content/places/stations";

export default function StationScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const station = STATIONS.find((candidate) => candidate.id === id);
  if (!station) return <NotFoundScreen />;

  const stop = { name: `${station.name_ko}역`, lat: station.lat, lng: station.lng };
  return (
    <Screen title="역" footer={<AddToPlannerButton kind="soft" stop={stop} />}>
      <StationDetail key={id} station={station} />
    </Screen>
  );
}
