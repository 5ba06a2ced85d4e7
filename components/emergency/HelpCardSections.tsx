import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { PlayButton } from "@/components/learn/PlayButton";
import { Footnote } from "@/components/ui/Footnote";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { HELP_CARDS, HELP_GROUPS } from "@/content/learning/helpCards";
import type { HelpCard, HelpGroup } from "@/content/learning/types";
import { clipNameOf } from "@/services/learn/clipName";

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

export function HelpCardSections({ groups }: { groups: readonly HelpGroup[] }): ReactNode {
  return (
    <>
      <Footnote>문장을 누르면 일본어가 크게 나와요. 인터넷이 없어도 쓸 수 있어요.</Footnote>
      {HELP_GROUPS.filter(({ id }) => groups.includes(id)).map(({ id, label }) => (
        <Section key={id} title={label}>
          <RowGroup>
            {HELP_CARDS.filter(({ group }) => group === id).map((card) => (
              <HelpCardRow key={card.id} card={card} />
            ))}
          </RowGroup>
        </Section>
      ))}
    </>
  );
}
