import type { TargetType } from "@/contract/reports";

export const TARGET_LABELS: Record<TargetType, string> = {
  post: "글",
  comment: "댓글",
  place: "장소",
  tip: "팁",
  place_correction: "정보 수정 제안",
  member: "회원",
  message: "채팅",
};

const TEXT_REASONS = [
  "스팸이나 광고예요",
  "욕설이나 혐오 표현이 있어요",
  "사기가 의심돼요",
  "음란하거나 불법인 내용이에요",
  "개인정보가 드러나 있어요",
];

/** The common reasons to report or hide something. */
export const REPORT_REASONS: Record<TargetType, readonly string[]> = {
  post: TEXT_REASONS,
  comment: TEXT_REASONS,
  message: TEXT_REASONS,
  member: ["닉네임이 부적절해요", "다른 사람이나 운영진을 사칭해요", "스팸이나 광고예요"],
  tip: TEXT_REASONS,
  place_correction: [
    "폐업했어요",
    "다른 곳으로 옮겼어요",
    "영업시간이 달라요",
    "전화번호가 달라요",
    "가격이 달라요",
  ],
  place: [
    "폐업했거나 없는 곳이에요",
    "주소나 전화번호가 달라요",
    "이미 등록된 곳이에요",
    "부적절한 사진이나 설명이 있어요",
  ],
};
