import type { Href } from "expo-router";

import type { IconName } from "./icons";
import type { Hue } from "./palette";

export type ScreenPath = Extract<Href, string>;
type ScreenRow = [href: ScreenPath, title: string, detail: string, icon: IconName, hue: Hue];

/** The screens that Home's search finds besides `SHORTCUTS`. */
// prettier-ignore
export const SEARCH_SCREENS: readonly ScreenRow[] = [
  ["/weather", "오사카 날씨", "오늘 날씨와 앞으로의 예보", "cloudSun", "blue"],
  ["/planner", "내 일정", "여행과 하루 일정을 짜요", "calendar", "red"],
  ["/festivals", "축제", "달마다 열리는 마쓰리와 행사", "festival", "pink"],
  ["/itineraries", "추천 코스", "하루에 둘러보는 동네별 코스", "route", "orange"],
  ["/saved-places", "저장한 장소", "다시 가려고 담아 둔 곳", "bookmark", "orange"],
  ["/disaster/kit", "비상 가방", "미리 챙겨 둘 물건", "checklist", "teal"],
  ["/disaster/levels", "경계 레벨 5단계", "언제 대피해야 하는지", "alert", "purple"],
  ["/disaster/171", "재난 음성 사서함 171", "재난 때 소식을 남기고 들어요", "phone", "blue"],
  ["/learn", "학습", "생활 일본어를 매일 조금씩", "study", "green"],
  ["/quiz", "단어 퀴즈", "생활 단어를 문제로 익혀요", "study", "green"],
  ["/learn/words", "단어장", "주제별 생활 단어", "book", "indigo"],
  ["/learn/kana", "히라가나·가타카나", "글자표를 보고 연습해요", "translate", "pink"],
  ["/learn/conversation", "상황별 회화", "병원, 부동산, 구청에서 할 말", "chat", "blue"],
  ["/phrases", "지난 한마디", "일상 표현과 오사카 사투리", "comment", "orange"],
  ["/learn/error-note", "오답 노트", "틀린 단어를 다시 풀어요", "note", "red"],
  ["/learn/ranking", "주간 랭킹", "이번 주 퀴즈 순위", "trophy", "orange"],
  ["/learn/history", "학습 기록", "지금까지 공부한 내용", "stats", "green"],
  ["/learn/reminder", "복습 알림", "공부할 시간을 알려 드려요", "alarm", "red"],
  ["/places", "장소", "가게, 병원, 관공서를 찾아봐요", "pin", "orange"],
  ["/places/nearby", "내 주변", "가까운 장소부터 보여 드려요", "locate", "blue"],
  ["/community?board=qa", "질문 게시판", "이웃의 질문과 답변", "question", "indigo"],
  ["/chats", "채팅", "이웃과 나눈 대화", "chat", "blue"],
  ["/inbox", "알림", "나에게 온 소식", "bell", "red"],
  ["/keywords", "키워드 알림", "기다리는 글이 올라오면 알려 드려요", "bellAdd", "orange"],
  ["/my", "마이", "계정과 설정", "person", "gray"],
  ["/my/profile", "프로필", "닉네임과 이메일", "person", "blue"],
  ["/my/posts", "내가 쓴 글", "커뮤니티에 올린 글", "document", "blue"],
  ["/my/places", "내 장소", "내가 등록한 장소", "shop", "orange"],
  ["/my/reading", "읽기 도움", "일본어에 붙는 발음 표기", "translate", "indigo"],
  ["/my/pushes", "푸시 설정", "받을 알림을 골라요", "bell", "red"],
  ["/my/blocks", "차단한 회원", "차단을 풀 수 있어요", "block", "gray"],
  ["/my/about", "앱 정보", "약관, 문의, 자료 출처", "info", "gray"],
  ["/my/delete-account", "계정 삭제", "마이도에서 탈퇴해요", "trash", "gray"],
];
