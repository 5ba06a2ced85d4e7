import { PUBLIC_PLACE_TILES } from "@/constants/places";
import { SEARCH_SCREENS } from "@/constants/searchScreens";
import { SHORTCUTS } from "@/constants/shortcuts";
import { PUBLIC_PLACE_KIND_LABELS } from "@/content/places/publicPlaces";
import { DEPARTMENT_NAMES, DEPARTMENTS } from "@/contract/departments";
import { type BundledItem, createLinkItem } from "@/services/search/bundledItem";

const NEAREST_PLACE_KINDS = ["ward_office", "police", "after_hours_clinic"] as const;
const DEPARTMENT_CONTEXT = ["병원 의사 진료 치료 검사 예약 한국어 통역 외국인"];
const NEAREST_PLACE_CONTEXT = ["위치 전화번호 영업시간 점심시간 토요일 일요일 휴무"];

export function listScreenItems(): BundledItem[] {
  return [
    ...DEPARTMENTS.map((department) => {
      const { ko, ja } = DEPARTMENT_NAMES[department];
      const link = { ...SHORTCUTS.hospitals, title: `${ko} 찾기` };
      const href = `${link.href}?department=${department}` as const;
      return {
        ...createLinkItem("shortcut", href, link),
        fields: { names: [ko, ja], context: DEPARTMENT_CONTEXT },
      };
    }),
    ...NEAREST_PLACE_KINDS.map((kind) =>
      createLinkItem(
        "shortcut",
        `/guides/places/${kind}`,
        {
          ...PUBLIC_PLACE_TILES[kind],
          title: `가까운 ${PUBLIC_PLACE_KIND_LABELS[kind]}`,
          detail: "가까운 곳부터 보여 드려요",
        },
        { context: NEAREST_PLACE_CONTEXT },
      ),
    ),
    ...SEARCH_SCREENS.map(([href, title, detail, icon, hue]) =>
      createLinkItem("shortcut", href, { title, detail, icon, hue }),
    ),
    ...Object.values(SHORTCUTS).map(({ href, aliases, ...link }) =>
      createLinkItem("shortcut", href, link, { aliases }),
    ),
  ];
}
