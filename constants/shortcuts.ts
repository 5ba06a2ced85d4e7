import type { Href } from "expo-router";

import type { IconName } from "./icons";
import type { Hue } from "./palette";

export interface Shortcut {
  title: string;
  detail: string;
  icon: IconName;
  hue: Hue;
  /** A screen on the root stack, so that Back returns to the screen that linked to it. */
  href: Href;
  /** Search terms other than `title`. */
  aliases: readonly string[];
}

/** The screens that other features link to, and that the search on Home finds. */
export const SHORTCUTS = {
  emergency: {
    title: "긴급 전화",
    detail: "119, 110, 총영사관과 전화 상담",
    icon: "phone",
    hue: "red",
    href: "/emergency",
    aliases: ["119", "110", "응급실", "구급차", "화재", "경찰", "영사관", "아플 때"],
  },
  callScript: {
    title: "119에 할 말",
    detail: "묻는 순서대로, 한글 발음과 함께",
    icon: "chat",
    hue: "red",
    href: "/help/119",
    aliases: ["구급차"],
  },
  starredSentences: {
    title: "별표 문장",
    detail: "창구에서 바로 꺼내 쓸 문장",
    icon: "star",
    hue: "orange",
    href: "/starred-sentences",
    aliases: ["즐겨찾는 문장", "저장한 문장"],
  },
  disaster: {
    title: "지진·태풍이 났을 때",
    detail: "지금 할 일, 재난 문자, 대피할 곳",
    icon: "alert",
    hue: "purple",
    href: "/disaster",
    aliases: ["재난", "재해", "방재"],
  },
  alertReader: {
    title: "재난 문자 읽기",
    detail: "일본어 알림 속 용어를 한국어로",
    icon: "translate",
    hue: "red",
    href: "/disaster/alert",
    aliases: ["경보", "긴급 속보", "피난 지시"],
  },
  shelters: {
    title: "가까운 대피 장소",
    detail: "재난 종류에 맞는 곳을 가까운 순으로",
    icon: "pin",
    hue: "green",
    href: "/disaster/shelters",
    aliases: ["대피소", "피난소"],
  },
  shelterCards: {
    title: "대피할 때 쓰는 카드",
    detail: "어디로 피할지 일본어로 물어봐요",
    icon: "chat",
    hue: "orange",
    href: "/disaster/cards",
    aliases: [],
  },
  helpCards: {
    title: "보여 주는 카드",
    detail: "증상과 내 주소를 일본어로 크게",
    icon: "translate",
    hue: "orange",
    href: "/help/cards",
    aliases: ["증상", "알레르기", "아플 때"],
  },
  hospitals: {
    title: "병원 찾기",
    detail: "한국어 지원 병원과 야간·휴일 진료소",
    icon: "hospital",
    hue: "green",
    href: "/help/hospitals",
    aliases: ["아플 때", "한국어가 통하는 병원"],
  },
  homeAddress: {
    title: "내 주소",
    detail: "저장해 두고 일본어로 크게 보여 줘요",
    icon: "home",
    hue: "green",
    href: "/help/address",
    aliases: [],
  },
  exchange: {
    title: "환율 계산",
    detail: "엔을 원으로, 원을 엔으로",
    icon: "yen",
    hue: "green",
    href: "/exchange",
    aliases: ["환전", "엔화", "계산기"],
  },
  sights: {
    title: "명소",
    detail: "오사카, 교토, 나라, 고베의 가 볼 곳",
    icon: "camera",
    hue: "orange",
    href: "/sights",
    aliases: ["관광지", "가볼 만한 곳", "여행지"],
  },
  sizes: {
    title: "사이즈",
    detail: "한국과 일본의 옷, 신발 치수",
    icon: "ruler",
    hue: "purple",
    href: "/sizes",
    aliases: ["치수", "옷 사이즈", "신발 사이즈"],
  },
  wasteDictionary: {
    title: "분리수거 사전",
    detail: "물건마다 버리는 법을 찾아봐요",
    icon: "recycle",
    hue: "teal",
    href: "/waste",
    aliases: ["쓰레기", "재활용"],
  },
  collectionDays: {
    title: "수거 요일 정하기",
    detail: "한 번 정해 두면 내는 날을 알려 드려요",
    icon: "trash",
    hue: "teal",
    href: "/waste/days",
    aliases: ["쓰레기 요일"],
  },
  bulkyWaste: {
    title: "대형 쓰레기 예약하는 방법",
    detail: "예약 사이트와 전화번호",
    icon: "trash",
    hue: "orange",
    href: "/waste/bulky",
    aliases: ["粗大ごみ"],
  },
  sell: {
    title: "중고로 팔거나 나누기",
    detail: "쓸 만하다면 버리기 전에 올려 보세요",
    icon: "tag",
    hue: "blue",
    href: "/compose?board=trade",
    aliases: ["판매", "팔기"],
  },
  ask: {
    title: "질문 올리기",
    detail: "먼저 겪어 본 이웃에게 물어보세요",
    icon: "question",
    hue: "indigo",
    href: "/compose?board=qa",
    aliases: [],
  },
  guides: {
    title: "생활·여행 가이드",
    detail: "방 구하기, 병원, 공항 교통, 여권 분실",
    icon: "book",
    hue: "brown",
    href: "/guides",
    aliases: ["생활 정보", "여행 정보"],
  },
  settlement: {
    title: "정착 준비",
    detail: "전입신고부터 은행 계좌까지",
    icon: "checklist",
    hue: "indigo",
    href: "/checklists",
    aliases: ["체크리스트", "워홀", "워킹홀리데이", "유학생", "주재원", "장기 거주", "여행 준비"],
  },
  deadlines: {
    title: "기한과 알림",
    detail: "신고 기한과 재류카드 만료일을 챙겨요",
    icon: "clock",
    hue: "indigo",
    href: "/deadlines",
    aliases: ["재류카드 만료", "비자 만료", "재류 기한", "신고 기한"],
  },
  leaving: {
    title: "귀국 준비",
    detail: "떠나기 전에 정리할 일",
    icon: "work",
    hue: "teal",
    href: "/leaving",
    aliases: ["체크리스트", "귀국 정리", "출국"],
  },
} satisfies Record<string, Shortcut>;

export type ShortcutId = keyof typeof SHORTCUTS;
