import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { AddressCard } from "@/components/emergency/AddressCard";
import { PlayButton } from "@/components/learn/PlayButton";
import { Footnote } from "@/components/ui/Footnote";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { HELP_CARDS, HELP_GROUPS } from "@/content/learning/helpCards";
import type { HelpCard } from "@/content/learning/types";
import { clipNameOf } from "@/services/learn/clipName";

const CARD_GROUPS = HELP_GROUPS.filter(({ id }) => id !== "call_119");

function HelpCardRow({ card }: { card: HelpCard }): ReactNode {
  const router = useRouter();
  return (
    <Row
      title={card.ko}
      leading={<Icon name="expand" size={18} ink="muted" />}
      trailing={<PlayButton utterance={card} />}
      onPress={() => router.navigate(`/show/${clipNameOf(card)}`)}
    />
  );
}

export default function HelpCardsScreen(): ReactNode {
  return (
    <Screen title="보여 주는 카드">
      <ScrollBody>
        <Footnote>문장을 누르면 일본어가 크게 나와요. 인터넷이 없어도 쓸 수 있어요.</Footnote>
        <AddressCard />
        {CARD_GROUPS.map(({ id, label }) => (
          <Section key={id} title={label}>
            <RowGroup>
              {HELP_CARDS.filter(({ group }) => group === id).map((card) => (
                <HelpCardRow key={card.id} card={card} />
              ))}
            </RowGroup>
          </Section>
        ))}
      </ScrollBody>
    </Screen>
  );
}
