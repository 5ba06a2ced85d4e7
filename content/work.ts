import type { JapanDate } from "@/contract/japanTime";

import type { Source } from "./source";

/** Osaka Prefecture's. It changes about every October, so it is never shown without its date. */
export const MINIMUM_WAGE: { yenPerHour: number; since: JapanDate; note: string } = {
  yenPerHour: 1231,
  since: "2026-10-01",
  note: "아르바이트에도 똑같이 적용돼요. 교통비, 상여금, 잔업 수당은 빼고 계산해요.",
};

export type WorkLimit = { visa: string; limit: string };

export const WORK_LIMITS: readonly WorkLimit[] = [
  {
    visa: "유학",
    limit:
      "자격외활동 허가를 받은 뒤, 모든 일을 합쳐 주 28시간까지예요. 학교가 정한 방학에는 하루 8시간, 주 40시간까지예요.",
  },
  {
    visa: "워킹홀리데이",
    limit: "비자에 따른 시간 제한은 없어요. 일할 수 있는 범위는 여권의 지정서에 적혀 있어요.",
  },
  {
    visa: "유학·워킹홀리데이 공통",
    limit: "스낵바, 파친코, 게임 센터 같은 풍속영업소에서는 청소나 설거지도 할 수 없어요.",
  },
  { visa: "그 밖의 비자", limit: "할 수 있는 일과 시간은 출입국재류관리국에 확인해 주세요." },
];

export const WORK_SOURCE: Source = {
  name: "오사카 노동국(최저임금), 일본 대학·행정서사 사무소의 비자 안내",
  asOf: "2026-10-01",
};
