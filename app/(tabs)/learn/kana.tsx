import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { KanaGrid } from "@/components/learn/KanaGrid";
import { ProgressCard } from "@/components/learn/ProgressCard";
import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { Segments } from "@/components/ui/Segments";
import { KANA_CHARTS, type KanaScript, listKana } from "@/content/learning/kana";
import { useRecords } from "@/hooks/sync/useRecords";
import { countKnown } from "@/services/learn/practice";

const SCRIPT_LABELS: Record<KanaScript, string> = { hiragana: "히라가나", katakana: "가타카나" };

const READING_NOTE =
  "ん·ン은 받침 ㄴ, ㅁ, ㅇ처럼 읽어요. 작은 っ·ッ에서는 한 박 멈추고, ー에서는 앞소리를 한 박 늘여요.";

export default function KanaScreen(): ReactNode {
  const [script, setScript] = useState<KanaScript>("hiragana");
  const kana = listKana(script);
  const knownCount = countKnown(kana, useRecords("practice_results"));
  return (
    <Screen
      title="가나"
      footer={
        <Button
          label={`${SCRIPT_LABELS[script]} 연습`}
          onPress={() => router.navigate(`/kana-practice?script=${script}`)}
        />
      }
    >
      <ScrollBody>
        <Segments labels={SCRIPT_LABELS} value={script} onChange={setScript} />
        <ProgressCard label="익힌 글자" knownCount={knownCount} totalCount={kana.length} />
        {KANA_CHARTS[script].map(({ title, rows }, index) => (
          <Section key={title} title={title} note={index === 0 ? "누르면 소리가 나요" : undefined}>
            <KanaGrid rows={rows} />
          </Section>
        ))}
        <Footnote>{READING_NOTE}</Footnote>
      </ScrollBody>
    </Screen>
  );
}
