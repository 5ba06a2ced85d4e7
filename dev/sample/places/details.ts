import { createHours, MON_TO_FRI } from "@/content/places/hours";
import { WEEKDAYS } from "@/contract/openingHours";
import type { PlaceContent } from "@/contract/places";

const EVERY_DAY = [...WEEKDAYS, "holiday"] as const;

/** More fields for some of `SAMPLE_LISTINGS`, by name. */
// prettier-ignore
export const SAMPLE_DETAILS: Record<string, Partial<PlaceContent>> = {
  "난바 온돌식당": {
    name_ja: "なんばオンドル食堂", hours_text: "라스트 오더 22:30",
    opening_hours: { ...createHours([WEEKDAYS, "11:30-23:00"], [["wed", "year_end"]]), holiday: "regular" },
    prices: [{ name: "점심 백반", yen: 980 }, { name: "삼겹살 1인분", yen: 1480 }],
  },
  "새벽달 국밥": { hours_text: "", opening_hours: createHours([EVERY_DAY, "07:00-02:00"]) },
  "바삭상회": { hours_text: "", opening_hours: createHours([EVERY_DAY, "15:00-24:00"]) },
  "큰솥 감자탕": { hours_text: "", opening_hours: createHours([EVERY_DAY, "00:00-24:00"]) },
  "헤어 모퉁이": {
    name_ja: "ヘア モトゥンイ", hours_text: "펌은 18:00까지 접수해요",
    opening_hours: { ...createHours([WEEKDAYS, "10:00-20:00"], [["mon", "year_end"]]), holiday: "regular" },
    prices: [{ name: "커트", yen: 4400 }, { name: "디지털 펌", yen: 13200 }, { name: "앞머리 정리", yen: 0 }],
    website_url: "https://example.com", booking_url: "https://example.com/reserve", instagram: "maido.sample.salon",
  },
  "솔잎 치과": {
    name_ja: "ソルリプ歯科", departments: ["dentistry"], hours_text: "예약한 분을 먼저 진료해요",
    opening_hours: createHours([MON_TO_FRI, "09:30-13:00", "15:00-19:00"], [["sat"], "09:30-13:00"], [["holiday", "year_end"]]),
  },
  "느티나무 내과": { departments: ["internal"] },
  "도토리 소아과": {
    departments: ["pediatrics"], hours_text: "",
    opening_hours: createHours([[...MON_TO_FRI, "sat"], "09:00-12:00", "15:30-18:30"], [["holiday"]]),
  },
  "맑은샘 피부과": { departments: ["dermatology"] },
  "봄볕 산부인과": { departments: ["obgyn"] },
  "가지런 치과": {
    departments: ["dentistry"], hours_text: "",
    opening_hours: createHours([MON_TO_FRI, "10:00-20:00"], [["sat", "sun"], "10:00-16:00"]),
  },
  "스즈카제 이비인후과": { departments: ["ent"] },
  "디딤돌 정형외과·내과": { departments: ["internal", "orthopedics"] },
};

/** One recommendation for each entry, by the listing's name. "" recommends without a tip. */
export const SAMPLE_TIPS: Record<string, string[]> = {
  "난바 온돌식당": ["점심 백반은 1시쯤이면 떨어져요", ""],
  "헤어 모퉁이": ["주말은 일주일 전에 예약하세요", "엘리베이터가 없는 3층이에요", ""],
  "솔잎 치과": ["보험이 되는 치료를 먼저 설명해 줘요"],
};
