import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { z } from "zod";

import { KanaRound } from "@/components/learn/KanaRound";
import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { KANA_SCRIPTS } from "@/content/learning/kana";

const paramsSchema = z.object({ script: z.enum(KANA_SCRIPTS).default("hiragana") });

export default function KanaPracticeScreen(): ReactNode {
  const params = paramsSchema.safeParse(useLocalSearchParams()).data;
  const [roundIndex, setRoundIndex] = useState(0);
  if (!params) return <NotFoundScreen />;
  return (
    <KanaRound
      key={roundIndex}
      script={params.script}
      onRestart={() => setRoundIndex(roundIndex + 1)}
    />
  );
}
