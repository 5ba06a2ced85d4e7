import { type ReactNode, useMemo } from "react";

import { PhraseHeading } from "@/components/learn/PhraseHeading";
import { ReadingScreen } from "@/components/learn/ReadingScreen";
import { UtteranceRow } from "@/components/learn/UtteranceRow";
import { GroupedList } from "@/components/ui/GroupedList";
import { phraseOfDay, PHRASES } from "@/content/learning/phrases";
import { addDays } from "@/contract/japanTime";
import { useToday } from "@/hooks/ui/useToday";
import { formatDay, joinDetails } from "@/services/ui/format";

export default function PhraseArchiveScreen(): ReactNode {
  const today = useToday();
  // Lists `PHRASES.length` days, because earlier dates repeat the same phrases.
  const days = useMemo(
    () =>
      PHRASES.map((_, daysAgo) => {
        const date = addDays(today, -daysAgo);
        return { ...phraseOfDay(date), date };
      }),
    [today],
  );
  return (
    <ReadingScreen title="지난 한마디">
      <GroupedList
        items={days}
        renderRow={(phrase) => {
          const title = joinDetails(phrase.date === today && "오늘", formatDay(phrase.date));
          const header = <PhraseHeading title={title} phrase={phrase} />;
          return <UtteranceRow utterance={phrase} header={header} note={phrase.note} />;
        }}
      />
    </ReadingScreen>
  );
}
