import type { ReactNode } from "react";

import { Footnote } from "@/components/ui/Footnote";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { ReminderSwitch } from "@/components/waste/ReminderSwitch";
import { WeekdayPicker } from "@/components/waste/WeekdayPicker";
import { WEEKLY_STREAMS } from "@/services/waste/collectionDays";

export default function CollectionDaysScreen(): ReactNode {
  return (
    <Screen title="수거 요일">
      <ScrollBody>
        <Footnote>
          건물 게시판이나 쓰레기 두는 곳에 적힌 요일을 고르면 바로 저장돼요. 일본어로는 월요일부터
          月, 火, 水, 木, 金, 土, 日이에요.
        </Footnote>
        {WEEKLY_STREAMS.map((stream) => (
          <WeekdayPicker key={stream.id} stream={stream} />
        ))}
        <ReminderSwitch />
        <Footnote>
          1월 1일부터 3일까지는 수거일과 알림에서 빠져요. 연말연시의 수거일은 오사카시나 관리 회사의
          안내를 확인해 주세요.
        </Footnote>
      </ScrollBody>
    </Screen>
  );
}
