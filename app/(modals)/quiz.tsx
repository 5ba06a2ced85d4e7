import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { z } from "zod";

import { QuizRound } from "@/components/learn/QuizRound";
import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { QUIZ_MODES } from "@/contract/study";

const paramsSchema = z.object({
  mode: z.enum(QUIZ_MODES).default("reading"),
  retry: z.stringbool().default(false),
});

export default function QuizScreen(): ReactNode {
  const params = paramsSchema.safeParse(useLocalSearchParams()).data;
  const [round, setRound] = useState({ index: 0, isRetry: params?.retry ?? false });
  if (!params) return <NotFoundScreen />;
  return (
    <QuizRound
      key={round.index}
      mode={params.mode}
      isRetry={round.isRetry}
      onRestart={({ isRetry }) => setRound({ index: round.index + 1, isRetry })}
    />
  );
}
