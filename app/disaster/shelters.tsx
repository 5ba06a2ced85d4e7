import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { MissingShelters } from "@/components/disaster/MissingShelters";
import { PurposePrompt } from "@/components/disaster/PurposePrompt";
import { ShelterList } from "@/components/disaster/ShelterList";
import { Screen } from "@/components/ui/Screen";
import { useShelters } from "@/hooks/disaster/useShelters";
import { PURPOSE_OPTIONS } from "@/services/disaster/shelterAdvice";

function NearestShelters(): ReactNode {
  const { hazard } = useLocalSearchParams<{ hazard?: string }>();
  const [purpose, setPurpose] = useState(PURPOSE_OPTIONS.find(({ id }) => id === hazard));
  const data = useShelters();
  if (!data.items?.length) return <MissingShelters data={data} />;
  if (!purpose) return <PurposePrompt onSelect={setPurpose} />;
  return (
    <ShelterList
      shelters={data.items}
      purpose={purpose}
      onPurposeChange={setPurpose}
      hasSaveFailed={data.hasSaveFailed}
    />
  );
}

export default function SheltersScreen(): ReactNode {
  return (
    <Screen title="가까운 대피 장소">
      <NearestShelters />
    </Screen>
  );
}
