import { EMERGENCY_SOURCE, MAIN_CONTACTS } from "@/content/emergency";
import { IMMIGRATION_BUREAU, type Office, type Ward, WARD_SOURCE, WARDS } from "@/content/wards";

import { parseConsulateHours } from "./consulateHours";
import { createHours, MON_TO_FRI } from "./hours";
import { IMMIGRATION_SOURCE } from "./sources";
import type { PublicPlace } from "./types";

// prettier-ignore
const WARD_OFFICE_PHONES: Record<Ward["id"], string | null> = {
  abeno: "06-6622-9986", asahi: "06-6957-9986", chuo: "06-6267-9625", fukushima: "06-6464-9986",
  higashinari: "06-6977-9986", higashisumiyoshi: "06-4399-9986", higashiyodogawa: "06-4809-9986",
  hirano: "06-4302-9986", ikuno: "06-6715-9986", joto: "06-6930-9986", kita: "06-6313-9986",
  konohana: "06-6466-9986", minato: "06-6576-9986", miyakojima: "06-6882-9625",
  naniwa: "06-6647-9986", nishi: "06-6532-9986", nishinari: "06-6659-9986",
  nishiyodogawa: "06-6478-9986", suminoe: null, sumiyoshi: null, taisho: "06-4394-9986",
  tennoji: "06-6774-9986", tsurumi: "06-6915-9625", yodogawa: "06-6308-9986",
};
const WARD_OFFICE_HOURS = createHours([MON_TO_FRI, "09:00-17:30"], [["holiday", "year_end"]]);
const CONSULATE_CONTACT = MAIN_CONTACTS.find(({ id }) => id === "consulate");

function pickOfficeFields(
  office: Office,
): Pick<PublicPlace, "name_ko" | "name_ja" | "address" | "position"> {
  const { name_ko, name_ja, address, lat, lng } = office;
  return { name_ko, name_ja, address, position: { lat, lng } };
}

export const OFFICES: readonly PublicPlace[] = [
  {
    id: "consulate",
    kind: "consulate",
    name_ko: "주오사카 대한민국 총영사관",
    name_ja: "駐大阪大韓民国総領事館",
    aliases: ["한국 영사관", "대사관"],
    address: "大阪市中央区西心斎橋2-3-4",
    position: { lat: 34.66919, lng: 135.49948 },
    phone: CONSULATE_CONTACT?.number ?? null,
    hours: parseConsulateHours(CONSULATE_CONTACT?.hours ?? ""),
    koreanSupport: ["staff"],
    note: "삼일절, 제헌절, 광복절, 개천절, 한글날에도 쉬어요. 한국의 대체 공휴일과 점심시간에 여는지는 총영사관에 확인해 주세요.",
    source: { ...EMERGENCY_SOURCE, name: "주오사카 총영사관" },
  },
  {
    ...pickOfficeFields(IMMIGRATION_BUREAU),
    id: "immigration",
    kind: "immigration",
    aliases: ["뉴칸", "입국관리국", "출입국관리소"],
    phone: "0570-064259",
    hours: createHours([MON_TO_FRI, "09:00-16:00"], [["holiday", "year_end"]]),
    source: IMMIGRATION_SOURCE,
  },
  ...WARDS.map(({ id, name_ko, office }): PublicPlace => ({
    ...pickOfficeFields(office),
    id: `ward-office-${id}`,
    kind: "ward_office",
    aliases: [`${name_ko}약소`, `${name_ko}야쿠쇼`],
    phone: WARD_OFFICE_PHONES[id],
    hours: WARD_OFFICE_HOURS,
    note: "전입·전출 등 일부 창구는 금요일 19:00까지와 넷째 일요일 09:00–17:30에도 열어요.",
    source: WARD_SOURCE,
  })),
];

/** Returns undefined for a `kind` that is no office, and for a ward office without `wardId`. */
export function findOffice(
  kind: PublicPlace["kind"],
  wardId: string | null,
): PublicPlace | undefined {
  if (kind === "ward_office") return OFFICES.find(({ id }) => id === `ward-office-${wardId}`);
  return OFFICES.find((office) => office.kind === kind);
}
