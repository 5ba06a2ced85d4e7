import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { z } from "zod";

import { QuizRound } from "@/components/learn/QuizRound";
import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { WORD_TOPICS } from "@/content/learning/words";
import { MAX_WORD_ID, QUIZ_MODES } from "@/contract/study";
import type { RoundSource } from "@/services/learn/round";
import type { QuizConfig } from "@/stores/learn/quiz";

const paramsSchema = z.object({
  mode: z.enum(QUIZ_MODES).default("reading"),
  retry: z.stringbool().default(false),
  review: z.stringbool().default(false),
  topic: z.enum(WORD_TOPICS.map(({ id }) => id)).optional(),
  words: z
    .string()
    .transform((text) => text.split(",").map(Number))
    .pipe(z.array(z.int().min(1).max(MAX_WORD_ID)))
    .optional(),
});

function getSource({ retry, review, topic, words }: z.output<typeof paramsSchema>): RoundSource {
  if (words) return { kind: "words", wordIds: words };
  if (topic) return { kind: "topic", topic };
  if (review) return { kind: "review" };
  return { kind: retry ? "errorNote" : "random" };
}

function QuizSession({ initialConfig }: { initialConfig: QuizConfig }): ReactNode {
  const [round, setRound] = useState({ index: 0, config: initialConfig });
  return (
    <QuizRound
      key={round.index}
      config={round.config}
      onStartRound={(config) => setRound({ index: round.index + 1, config })}
    />
  );
}

export default function QuizScreen(): ReactNode {
  const params = paramsSchema.safeParse(useLocalSearchParams()).data;
  if (!params) return <NotFoundScreen />;
  // A tapped reminder can change the params of an open quiz.
  return (
    <QuizSession
      key={JSON.stringify(params)}
      initialConfig={{ mode: params.mode, source: getSource(params) }}
    />
  );
}
