import type { ShelterPurpose } from "./nearestShelters";

/** A nearest site beyond this suggests that the user's municipality has not been imported. */
const COVERAGE_METRES = 2000;
const CLIMB_ADVICE = "튼튼한 건물의 3층 이상으로, 가능한 한 높이 올라가세요.";

export interface PurposeOption {
  id: ShelterPurpose;
  label: string;
  advice: string;
}

export const PURPOSE_OPTIONS: readonly PurposeOption[] = [
  { id: "tsunami", label: "쓰나미", advice: `바다와 강 쪽으로 가지 마세요. ${CLIMB_ADVICE}` },
  {
    id: "earthquake",
    label: "지진",
    advice: "흔들림이 멈춘 뒤에 움직이세요. 바다나 강 근처라면 ‘쓰나미’를 고르세요.",
  },
  { id: "flood", label: "홍수", advice: `물에 잠긴 길은 걷지 마세요. ${CLIMB_ADVICE}` },
  {
    id: "storm_surge",
    label: "태풍 해일",
    advice: `바닷가에서 벗어나 ${CLIMB_ADVICE} 주변에 높은 건물이 없으면 ‘홍수’ 목록을 참고하세요.`,
  },
  { id: "landslide", label: "산사태", advice: "비탈과 계곡에서 멀리 떨어지세요." },
  { id: "fire", label: "큰불", advice: "불과 연기를 피해 넓은 곳으로 가세요." },
  {
    id: "stay",
    label: "머물 대피소",
    advice: "위험이 지나간 뒤 머무는 곳이에요. 문을 열었는지는 시청이나 구청의 안내를 확인하세요.",
  },
];

/** The text above the list. `nearestMetres` is undefined while the user's position is unknown. */
export function getShelterAdvice(
  { advice }: PurposeOption,
  matchCount: number,
  nearestMetres?: number,
): string {
  if (matchCount === 0)
    return `이 목록에는 지정된 곳이 없어요. 위험이 없다는 뜻이 아니에요. ${advice}`;
  if (nearestMetres !== undefined && nearestMetres > COVERAGE_METRES)
    return `가장 가까운 곳도 멀어요. 이 지역이 목록에 없을 수 있으니 주변의 안내를 먼저 따르세요. ${advice}`;
  return advice;
}
