export const SEARCH_GROUP_LABELS = {
  shortcut: "바로 가기",
  waste: "버리는 법",
  word: "일본어 단어",
  sentence: "이렇게 말해요",
  step: "정착·귀국 준비",
  festival: "축제",
  itinerary: "추천 코스",
  place: "장소",
  post: "커뮤니티 글",
};

export type SearchGroupKind = keyof typeof SEARCH_GROUP_LABELS;

export const SEARCH_GROUP_KINDS = Object.keys(SEARCH_GROUP_LABELS) as SearchGroupKind[];
