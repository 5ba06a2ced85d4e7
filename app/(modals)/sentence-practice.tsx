import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { z } from "zod";

import { SentenceRound } from "@/components/learn/SentenceRound";
import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { listSentences, SENTENCES, SITUATIONS } from "@/content/learning/sentences";
import { QUIZ_MODES } from "@/contract/study";

const paramsSchema = z.object({
  mode: z.enum(QUIZ_MODES).default("reading"),
  situation: z.enum(SITUATIONS.map(({ id }) => id)).optional(),
});

export default function SentencePracticeScreen(): ReactNode {
  const params = paramsSchema.safeParse(useLocalSearchParams()).data;
  const [roundIndex, setRoundIndex] = useState(0);
  if (!params) return <NotFoundScreen />;
  return (
    <SentenceRound
      key={roundIndex}
      sentences={params.situation ? listSentences(params.situation) : SENTENCES}
      mode={params.mode}
      onRestart={() => setRoundIndex(roundIndex + 1)}
    />
  );
}
