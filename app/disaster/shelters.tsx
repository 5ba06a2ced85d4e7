import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { MissingShelters } from "@/components/disaster/MissingShelters";
import { ShelterList } from "@/components/disaster/ShelterList";
import { Screen } from "@/components/ui/Screen";
import { useShelters } from "@/hooks/disaster/useShelters";
import { PURPOSE_OPTIONS } from "@/services/disaster/shelterAdvice";

export default function SheltersScreen(): ReactNode {
  const { hazard } = useLocalSearchParams<{ hazard?: string }>();
  const [purpose, setPurpose] = useState(PURPOSE_OPTIONS.find(({ id }) => id === hazard)?.id);
  const data = useShelters();
  return (
    <Screen title="가까운 대피 장소">
      {data.items?.length ? (
        <ShelterList
          shelters={data.items}
          purpose={purpose}
          onPurposeChange={setPurpose}
          hasSaveFailed={data.hasSaveFailed}
        />
      ) : (
        <MissingShelters data={data} />
      )}
    </Screen>
  );
}
