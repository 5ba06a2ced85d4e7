import type { ReactNode } from "react";

import { LinkRow } from "@/components/navigation/LinkRow";
import { Footnote } from "@/components/ui/Footnote";
import type { Tile } from "@/components/ui/IconTile";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SENTENCES, SITUATIONS } from "@/content/learning/sentences";
import type { Situation } from "@/content/learning/types";
import { VOICE_NOTICE } from "@/content/learning/voice";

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
  return (
    <Screen title="상황별 회화">
      <ScrollBody>
        <RowGroup>
          {SITUATIONS.map(({ id, label }) => (
            <LinkRow
              key={id}
              title={label}
              value={`${SENTENCES.filter(({ situation }) => situation === id).length}문장`}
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
