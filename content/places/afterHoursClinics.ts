import type { OpeningHours } from "@/contract/openingHours";

import { createHours, MON_TO_FRI } from "./hours";
import { AFTER_HOURS_CLINIC_SOURCE } from "./sources";
import type { PublicPlace } from "./types";

const NO_INJURIES_NOTE = "상처나 화상은 진료하지 않아요.";
const YEAR_END_DATES = { first: "12-30", last: "01-04" };

const CENTRAL_HOURS: OpeningHours = {
  ...createHours(
    [MON_TO_FRI, "22:00-05:30"],
    [["sat"], "15:00-05:30"],
    [["sun", "holiday", "year_end"], "17:00-05:30"],
  ),
  year_end_dates: YEAR_END_DATES,
};
const CENTRAL_EYE_AND_ENT_HOURS: OpeningHours = {
  ...createHours(
    [MON_TO_FRI, "22:00-00:30"],
    [["sat"], "15:00-21:30"],
    [["sun", "holiday", "year_end"], "10:00-21:30"],
  ),
  year_end_dates: YEAR_END_DATES,
};
const HOLIDAY_HOURS = createHours([["sun", "holiday"], "10:00-16:30"]);

// prettier-ignore
const CLINICS: readonly Omit<PublicPlace, "kind" | "source">[] = [
  {
    id: "after-hours-chuo", name_ko: "중앙 급병진료소", name_ja: "中央急病診療所", aliases: ["주오 급병진료소", "츄오 급병진료소"],
    address: "大阪市西区新町4-10-13", position: { lat: 34.67634, lng: 135.48503 }, phone: "06-6534-0321", hours: CENTRAL_HOURS,
    departments: ["internal", "pediatrics", "ent", "ophthalmology"],
    hoursByDepartment: { ent: CENTRAL_EYE_AND_ENT_HOURS, ophthalmology: CENTRAL_EYE_AND_ENT_HOURS },
  },
  {
    id: "after-hours-miyakojima", name_ko: "미야코지마 휴일 급병진료소", name_ja: "都島休日急病診療所",
    address: "大阪市都島区都島南通1-24-23", position: { lat: 34.70551, lng: 135.52619 }, phone: "06-6928-3333", hours: HOLIDAY_HOURS,
  },
  {
    id: "after-hours-nishikujo", name_ko: "니시쿠조 휴일 급병진료소", name_ja: "西九条休日急病診療所", aliases: ["니시쿠죠 휴일 급병진료소"],
    address: "大阪市此花区西九条5-4-25", position: { lat: 34.68373, lng: 135.46417 }, phone: "06-6464-2111", hours: HOLIDAY_HOURS,
  },
  {
    id: "after-hours-juso", name_ko: "주소 휴일 급병진료소", name_ja: "十三休日急病診療所", aliases: ["쥬소 휴일 급병진료소"],
    address: "大阪市淀川区十三東1-11-26", position: { lat: 34.71995, lng: 135.48664 }, phone: "06-6304-7883", hours: HOLIDAY_HOURS,
  },
  {
    id: "after-hours-imazato", name_ko: "이마자토 휴일 급병진료소", name_ja: "今里休日急病診療所",
    address: "大阪市東成区大今里西3-6-6", position: { lat: 34.66762, lng: 135.54244 }, phone: "06-6972-0767", hours: HOLIDAY_HOURS,
  },
  {
    id: "after-hours-nakano", name_ko: "나카노 휴일 급병진료소", name_ja: "中野休日急病診療所",
    address: "大阪市東住吉区中野2-1-20", position: { lat: 34.62313, lng: 135.53866 }, phone: "06-6705-1612", hours: null,
  },
  {
    id: "after-hours-sawanocho", name_ko: "사와노초 휴일 급병진료소", name_ja: "沢之町休日急病診療所",
    address: "大阪市住吉区南住吉4-14-28", position: { lat: 34.60224, lng: 135.50067 }, phone: "06-6672-6021", hours: HOLIDAY_HOURS,
    note: `${NO_INJURIES_NOTE} 주소가 바뀌기 전의 전화번호라서 지금과 다를 수 있어요.`,
  },
];

export const AFTER_HOURS_CLINICS: readonly PublicPlace[] = CLINICS.map((clinic) => ({
  kind: "after_hours_clinic",
  departments: ["internal", "pediatrics"],
  note: NO_INJURIES_NOTE,
  source: AFTER_HOURS_CLINIC_SOURCE,
  ...clinic,
}));
