import { useRouter } from "expo-router";
import { memo, type ReactNode } from "react";

import { FestivalRow } from "@/components/travel/FestivalRow";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { useToday } from "@/hooks/ui/useToday";
import { getMonth, listRemainingFestivals } from "@/services/travel/festivalCalendar";

const MAX_ROW_COUNT = 3;

/** The first festivals of the current month in Japan that have not ended. */
export const MonthFestivals = memo(function MonthFestivals(): ReactNode {
  const router = useRouter();
  const today = useToday();
  const currentMonth = getMonth(today);
  const nextMonth = (currentMonth % 12) + 1;
  const festivals = listRemainingFestivals(today).slice(0, MAX_ROW_COUNT);

  function openCalendar(month: number): void {
    router.navigate({ pathname: "/festivals", params: { month } });
  }

  return (
    <Section
      title={`${currentMonth}월의 축제`}
      action={{ label: "전체 보기", onPress: () => openCalendar(currentMonth) }}
    >
      <RowGroup>
        {festivals.map((festival) => (
          <FestivalRow key={festival.id} festival={festival} month={currentMonth} />
        ))}
        {festivals.length === 0 && (
          <Row
            title={`${nextMonth}월 축제 미리 보기`}
            detail="이번 달 축제는 모두 끝났어요"
            onPress={() => openCalendar(nextMonth)}
          />
        )}
      </RowGroup>
    </Section>
  );
});
