import type { ReactNode } from "react";

import { AddressCard } from "@/components/emergency/AddressCard";
import { HelpCardSections } from "@/components/emergency/HelpCardSections";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { HELP_GROUPS } from "@/content/learning/helpCards";

const CARD_GROUPS = HELP_GROUPS.map(({ id }) => id).filter((id) => id !== "call_119");

export default function HelpCardsScreen(): ReactNode {
  return (
    <Screen title="보여 주는 카드">
      <ScrollBody>
        <AddressCard />
        <HelpCardSections groups={CARD_GROUPS} />
      </ScrollBody>
    </Screen>
  );
}
