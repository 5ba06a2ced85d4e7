import { MINIMUM_WAGE } from "@/content/work";
import { startOfDate } from "@/contract/japanTime";

import type { Guide } from "./guide";
import { HELPLINES } from "./helplines";
import { SOURCES } from "./sources";

export const WORK = {
  partTime: {
    id: "part-time-work",
    title: "아르바이트 시작하기",
    summary: "유학생은 허가를 받고 주 28시간까지",
    answer:
      "유학생은 자격외활동 허가를 받은 뒤 모든 일을 합쳐 주 28시간까지 일할 수 있어요. 학교가 정한 방학에는 하루 8시간, 주 40시간까지예요. 스낵바, 파친코, 마작장, 게임 센터 같은 풍속영업소에서는 청소나 설거지도 할 수 없어요.",
    steps: [
      {
        title: "내 비자로 일할 수 있는지 봐요",
        detail:
          "유학생은 출입국재류관리국에서 자격외활동 허가부터 받아요. 워킹홀리데이는 허가도 시간 제한도 없지만 풍속영업소는 똑같이 안 돼요.",
      },
      {
        title: "이력서를 들고 면접을 봐요",
        detail: "재류카드를 보여 주고, 일할 수 있는 요일과 시간을 말해요.",
      },
      {
        title: "조건을 서면으로 받아요",
        detail: "시급, 근무 시간, 급여일이 적힌 근로 조건 통지서(労働条件通知書)를 받아 보관해요.",
      },
      {
        title: "내 권리를 알아 둬요",
        detail:
          "아르바이트도 잔업 수당을 받고, 조건을 채우면 유급 휴가가 생겨요. 일하다 다치면 산재 보험으로 치료해요.",
      },
    ],
    bring: [
      "재류카드(유학생은 자격외활동 허가가 찍힌 것)",
      "워킹홀리데이는 지정서가 붙은 여권",
      "이력서",
    ],
    costs: [
      {
        label: `오사카부 최저임금(${startOfDate(MINIMUM_WAGE.since).format("YYYY년 M월")}부터)`,
        amount: `시급 ${MINIMUM_WAGE.yenPerHour.toLocaleString("ko-KR")}엔`,
      },
      { label: "워킹홀리데이의 소득세", amount: "급여의 20.42%" },
    ],
    sentenceIds: [119, 120, 134, 48],
    places: [{ kind: "immigration" }],
    helplines: [HELPLINES.labour],
    aliases: [
      "알바",
      "바이트",
      "일자리",
      "28시간",
      "자격외활동",
      "최저임금",
      "시급",
      "워홀 알바",
      "バイト",
    ],
    sources: [
      SOURCES.studentWork,
      SOURCES.holidayWork,
      SOURCES.holidayTax,
      SOURCES.partTimeRights,
      SOURCES.minimumWage,
      SOURCES.labourHotline,
      SOURCES.labourHotlineHours,
    ],
  },
  resume: {
    id: "resume",
    title: "일본식 이력서 쓰기",
    summary: "정해진 양식에 오래된 일부터 적어요",
    answer:
      "일본의 이력서(履歴書)는 양식이 정해져 있고, 손으로 써도 컴퓨터로 써도 돼요. 손으로 쓸 때는 검은 볼펜을 쓰고, 틀리면 수정액으로 고치지 말고 새로 써요.",
    steps: [
      {
        title: "날짜와 이름을 적어요",
        detail:
          "날짜는 제출하는 날이에요. 이름의 읽는 법은 칸에 ふりがな라고 적혀 있으면 히라가나로, フリガナ면 가타카나로 써요.",
      },
      {
        title: "주소를 쓰고 사진을 붙여요",
        detail: "大阪府부터 건물 이름까지 줄이지 않고 써요. 사진 뒷면에는 이름을 적어요.",
      },
      {
        title: "학력, 경력 순으로 적어요",
        detail:
          "첫 줄 가운데에 学歴이라고 쓰고 오래된 것부터 적어요. 한 줄 띄고 職歴 아래에 일한 곳을 적어요.",
      },
      {
        title: "자격과 지원 동기를 적어요",
        detail:
          "일본어 시험 급수를 적고, 문장은 です·ます로 끝내요. 본인 희망란에는 일할 수 있는 요일과 시간을 써요.",
      },
    ],
    bring: ["이력서 양식", "증명사진", "검은 볼펜"],
    costs: [],
    sentenceIds: [135, 119, 120],
    places: [],
    shortcutIds: ["homeAddress"],
    aliases: ["이력서", "리레키쇼", "알바 면접", "지원 동기", "취업", "履歴書"],
    sources: [SOURCES.resumeFields, SOURCES.resumeBasics],
  },
  unpaidWages: {
    id: "unpaid-wages",
    title: "월급을 못 받았을 때",
    summary: "3년 안에 청구하고 노동기준감독서에 신고해요",
    answer:
      "급여는 매달 정해진 날에 전액을 줘야 하고, 외국인과 아르바이트도 똑같이 보호받아요. 달라고 해도 주지 않으면 일한 곳을 담당하는 노동기준감독서(労働基準監督署)에 신고해요. 급여일부터 3년이 지나면 청구할 수 없게 돼요.",
    steps: [
      {
        title: "증거를 모아요",
        detail: "근무표와 타임카드를 찍어 두고, 사장과 주고받은 메시지도 저장해요.",
      },
      {
        title: "글로 청구해요",
        detail:
          "못 받은 금액과 지급 기한을 적어 보내요. 내용 증명 우편(内容証明)으로 보내면 기록이 남아요.",
      },
      {
        title: "노동기준감독서에 신고해요",
        detail: "감독관이 회사를 지도해요. 일본어가 어렵다면 한국어 핫라인에 먼저 전화하세요.",
      },
      {
        title: "회사가 망했어도 신고하세요",
        detail: "조건에 맞으면 체불 임금 대지급 제도(未払賃金立替払制度)로 일부를 받을 수 있어요.",
      },
    ],
    bring: ["근로 계약서나 근로 조건 통지서", "근무 기록", "급여 명세서와 입금 내역"],
    costs: [],
    sentenceIds: [136, 137],
    places: [],
    helplines: [HELPLINES.labour],
    aliases: [
      "임금 체불",
      "급여 미지급",
      "알바비",
      "월급 안 줌",
      "잔업 수당",
      "노동청",
      "노동 상담",
      "未払い",
    ],
    sources: [
      SOURCES.residentAdvice,
      SOURCES.wageLimitation,
      SOURCES.wageEvidence,
      SOURCES.labourHotline,
      SOURCES.labourHotlineHours,
    ],
  },
} satisfies Record<string, Guide>;
