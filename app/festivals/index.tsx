import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactNode } from "react";

import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { FestivalRow } from "@/components/travel/FestivalRow";
import { MonthPicker } from "@/components/travel/MonthPicker";
import { Footnote } from "@/components/ui/Footnote";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { SourceNote } from "@/components/ui/SourceNote";
import { FESTIVAL_NOTE, FESTIVAL_SOURCE } from "@/content/festivals";
import { useToday } from "@/hooks/ui/useToday";
import { parseMonthParam } from "@/services/travel/festivalCalendar";
import { festivalsOfMonth } from "@/services/travel/festivals";

export default function FestivalListScreen(): ReactNode {
  const router = useRouter();
  const params = useLocalSearchParams();
  const calendarMonth = parseMonthParam(params.month, useToday());
  if (!calendarMonth) return <NotFoundScreen />;

  const { year, month } = calendarMonth;
  const festivals = festivalsOfMonth(year, month);
  return (
    <Screen title="축제">
      <ScrollBody>
        <MonthPicker value={month} onChange={(value) => router.setParams({ month: value })} />
        <Section title={`${year}년 ${month}월`} note={`행사 ${festivals.length}개`}>
          <RowGroup>
            {festivals.map((festival) => (
              <FestivalRow key={festival.id} festival={festival} month={month} />
            ))}
          </RowGroup>
        </Section>
        <Footnote>{FESTIVAL_NOTE}</Footnote>
        <SourceNote source={FESTIVAL_SOURCE} />
      </ScrollBody>
    </Screen>
  );
}
