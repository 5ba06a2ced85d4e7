import type { ReactNode } from "react";

import { LinkRow } from "@/components/navigation/LinkRow";
import { Footnote } from "@/components/ui/Footnote";
import type { Tile } from "@/components/ui/IconTile";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SHORTCUTS } from "@/constants/shortcuts";
import { listSentences, SITUATIONS } from "@/content/learning/sentences";
import type { Situation } from "@/content/learning/types";
import { VOICE_NOTICE } from "@/content/learning/voice";
import { useRecords } from "@/hooks/sync/useRecords";
import { countKnown } from "@/services/learn/practice";

const SITUATION_TILES: Record<Situation, Tile> = {
  hospital: { icon: "hospital", hue: "red" },
  real_estate: { icon: "building", hue: "green" },
  government: { icon: "consulate", hue: "indigo" },
  salon: { icon: "scissors", hue: "purple" },
  phone: { icon: "phone", hue: "teal" },
  shopping: { icon: "shop", hue: "orange" },
  transport: { icon: "train", hue: "blue" },
  other: { icon: "yen", hue: "brown" },
};

export default function SituationListScreen(): ReactNode {
  const results = useRecords("practice_results");

  function formatProgress(situation: Situation): string {
    const sentences = listSentences(situation);
    const knownCount = countKnown(sentences, results);
    return knownCount > 0
      ? `${sentences.length}문장 중 ${knownCount}개 익혔어요`
      : `${sentences.length}문장`;
  }

  return (
    <Screen title="상황별 회화">
      <ScrollBody>
        <RowGroup>
          <LinkRow {...SHORTCUTS.starredSentences} />
        </RowGroup>
        <RowGroup>
          {SITUATIONS.map(({ id, label }) => (
            <LinkRow
              key={id}
              title={label}
              detail={formatProgress(id)}
              {...SITUATION_TILES[id]}
              href={`/learn/conversation/${id}`}
            />
          ))}
        </RowGroup>
        <Footnote>{VOICE_NOTICE}</Footnote>
      </ScrollBody>
    </Screen>
  );
}
