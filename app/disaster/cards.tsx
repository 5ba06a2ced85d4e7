import type { ReactNode } from "react";

import { HelpCardSections } from "@/components/emergency/HelpCardSections";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";

export default function ShelterCardsScreen(): ReactNode {
  return (
    <Screen title="대피할 때 쓰는 카드">
      <ScrollBody>
        <HelpCardSections groups={["evacuation", "shelter"]} />
      </ScrollBody>
    </Screen>
  );
}
