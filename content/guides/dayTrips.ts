import type { Guide } from "./guide";
import { SOURCES } from "./sources";

export const DAY_TRIPS = {
  usj: {
    id: "usj",
    title: "유니버설 스튜디오 재팬 가기",
    summary: "입장권은 미리 인터넷으로 사요",
    answer:
      "입구의 매표소를 없앤다고 2025년에 발표했으니 입장권(스튜디오 패스)은 미리 인터넷으로 사요. 값은 날짜마다 달라요. 줄을 줄여 주는 익스프레스 패스는 입장권과 따로 사는 표예요.",
    steps: [
      { title: "날짜를 정해 표를 사요", detail: "받은 QR 코드를 입구에 대고 들어가요." },
      { title: "공식 앱에 표를 등록해요", detail: "일행의 표도 전날 함께 등록해 두세요." },
      {
        title: "JR로 유니버설시티역에 가요",
        detail: "지하철 1일권과 주유패스로는 JR을 탈 수 없어요.",
      },
      {
        title: "들어가면 정리권부터 받아요",
        detail:
          "닌텐도 월드 같은 인기 구역은 붐비는 날 정리권(e整理券)이 있어야 들어가요. 공식 앱에서 받아요.",
      },
    ],
    bring: ["입장권 QR 코드", "공식 앱을 설치한 휴대폰"],
    costs: [
      { label: "어른 1일권", amount: "8,400엔부터" },
      { label: "JR 오사카역–유니버설시티역", amount: "200엔" },
    ],
    sentenceIds: [155, 151, 153],
    places: [{ stationId: "universal-city" }, { sightId: "usj" }],
    aliases: [
      "USJ",
      "유니버셜",
      "유니바",
      "닌텐도 월드",
      "익스프레스 패스",
      "정리권",
      "확약권",
      "ユニバ",
    ],
    sources: [SOURCES.usjTickets, SOURCES.usjBooths, SOURCES.passPrices],
  },
  kyoto: {
    id: "kyoto",
    title: "교토 다녀오기",
    summary: "가려는 곳에 따라 탈 전철이 달라요",
    answer:
      "교토역은 JR, 가와라마치와 아라시야마는 한큐, 기온과 기요미즈데라는 게이한이 편해요. 모두 한 시간 안팎이고 교통카드로 탈 수 있어요.",
    steps: [
      {
        title: "교토역은 JR 신쾌속",
        detail: "오사카역에서 약 30분이에요. 신쾌속(新快速)은 특급권이 필요 없어요.",
      },
      {
        title: "가와라마치와 아라시야마는 한큐",
        detail: "오사카우메다역에서 특급으로 약 45분이에요. 아라시야마는 가쓰라역에서 갈아타요.",
      },
      {
        title: "기온과 기요미즈데라는 게이한",
        detail:
          "요도야바시역에서 특급으로 약 50분이에요. 기온시조역에서 걸어가면 붐비는 버스를 피할 수 있어요.",
      },
      {
        title: "시내에서는 버스와 지하철",
        detail: "다섯 번 이상 탄다면 지하철·버스 1일권이 싸요.",
      },
    ],
    bring: ["교통카드"],
    costs: [
      { label: "JR 오사카–교토", amount: "580엔" },
      { label: "한큐 오사카우메다–교토가와라마치", amount: "410엔" },
      { label: "교토 시버스(균일 구간)", amount: "230엔" },
      { label: "교토 지하철·버스 1일권", amount: "1,100엔" },
    ],
    sentenceIds: [151, 150, 148, 103],
    places: [
      { stationId: "osaka" },
      { stationId: "hankyu-umeda" },
      { stationId: "yodoyabashi" },
      { sightId: "kiyomizudera" },
      { sightId: "bamboo-grove" },
      { sightId: "fushimi-inari" },
    ],
    aliases: [
      "교토 가는 법",
      "교토 당일치기",
      "쿄토",
      "청수사",
      "아라시야마",
      "한큐",
      "게이한",
      "京都",
    ],
    sources: [SOURCES.kyotoJr, SOURCES.kyotoHankyu, SOURCES.kyotoKeihan, SOURCES.passPrices],
  },
  nara: {
    id: "nara",
    title: "나라 다녀오기",
    summary: "난바에서 긴테쓰로 약 40분",
    answer:
      "오사카난바역에서 긴테쓰 쾌속급행이나 급행을 타면 약 40분 만에 긴테쓰나라역에 닿아요. 사슴이 있는 나라 공원은 JR 나라역보다 이 역에서 15분쯤 더 가까워요.",
    steps: [
      {
        title: "난바에서는 긴테쓰를 타요",
        detail: "나라행 쾌속급행(快速急行)이나 급행을 타요. 특급은 요금이 더 붙어요.",
      },
      {
        title: "우메다와 덴노지에서는 JR을 타요",
        detail:
          "야마토지 쾌속(大和路快速)으로 오사카역에서 1시간쯤 걸려요. JR 나라역 동쪽 출구에서 버스로 대불전 앞까지 가요.",
      },
      {
        title: "공원을 지나 도다이지까지 걸어요",
        detail: "긴테쓰나라역 2번 출구로 나가면 고후쿠지를 지나 공원으로 이어져요.",
      },
    ],
    bring: ["교통카드", "현금"],
    costs: [{ label: "긴테쓰 오사카난바–긴테쓰나라", amount: "680엔" }],
    sentenceIds: [151, 150, 103],
    places: [{ stationId: "osaka-namba" }, { sightId: "nara-park" }, { sightId: "todaiji" }],
    aliases: [
      "나라 가는 법",
      "나라 당일치기",
      "사슴 공원",
      "동대사",
      "도다이지",
      "긴테쓰",
      "킨테츠",
      "奈良",
    ],
    sources: [SOURCES.naraAccess, SOURCES.naraWalk, SOURCES.naraFare],
  },
  kobe: {
    id: "kobe",
    title: "고베 다녀오기",
    summary: "고베역이 아니라 산노미야역에서 내려요",
    answer:
      "고베의 중심은 고베역이 아니라 산노미야역이에요. 우메다에서 JR이 약 23분으로 가장 빠르고, 한큐와 한신은 30분쯤 걸리는 대신 조금 더 싸요.",
    steps: [
      {
        title: "빨리 가려면 JR 신쾌속",
        detail: "오사카역에서 타고 산노미야(三ノ宮)역에서 내려요.",
      },
      {
        title: "싸게 가려면 한큐나 한신 특급",
        detail: "오사카우메다역에서 타고 고베산노미야(神戸三宮)역에서 내려요.",
      },
      {
        title: "난바에서는 한신",
        detail: "오사카난바역에서 고베산노미야행 쾌속급행을 타면 갈아타지 않고 가요.",
      },
    ],
    bring: ["교통카드"],
    costs: [{ label: "JR 오사카–산노미야", amount: "420엔" }],
    sentenceIds: [151, 150, 103],
    places: [
      { stationId: "osaka" },
      { stationId: "hankyu-umeda" },
      { stationId: "osaka-namba" },
      { sightId: "kitano-ijinkan" },
      { sightId: "nankinmachi" },
      { sightId: "meriken-park" },
    ],
    aliases: ["고베 가는 법", "고베 당일치기", "코베", "산노미야", "한신", "神戸"],
    sources: [
      SOURCES.kobeAccess,
      SOURCES.kobeFares,
      SOURCES.jrFareRevision,
      SOURCES.kobeThroughTrains,
    ],
  },
} satisfies Record<string, Guide>;
