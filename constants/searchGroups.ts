export const SEARCH_GROUP_LABELS = {
  shortcut: "바로 가기",
  guide: "가이드",
  contact: "긴급 전화",
  step: "정착·귀국 준비",
  publicPlace: "관공서와 병원",
  station: "역",
  sight: "명소",
  festival: "축제",
  itinerary: "추천 코스",
  waste: "버리는 법",
  situation: "상황별 회화",
  sentence: "이렇게 말해요",
  word: "일본어 단어",
  place: "장소",
  post: "커뮤니티 글",
};

export type SearchGroupKind = keyof typeof SEARCH_GROUP_LABELS;
/** The kinds that are searched on the phone. */
export type BundledKind = Exclude<SearchGroupKind, "place" | "post">;

export const SEARCH_GROUP_KINDS = Object.keys(SEARCH_GROUP_LABELS) as SearchGroupKind[];
