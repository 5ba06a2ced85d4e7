import { WEEKDAYS } from "@/contract/openingHours";

import { createHours, MON_TO_FRI } from "./hours";
import { HOSPITAL_SOURCE } from "./sources";
import type { PublicPlace } from "./types";

// prettier-ignore
const GENERAL_DEPARTMENTS = ["internal", "pediatrics", "ent", "ophthalmology", "dermatology", "orthopedics", "surgery", "neurosurgery", "obgyn", "urology"] as const;
const ALWAYS_OPEN = createHours([[...WEEKDAYS, "holiday", "year_end"], "00:00-24:00"]);
const HOURS_VARY_NOTE = "진료과마다 접수 요일과 시간이 달라요.";

// prettier-ignore
const HOSPITAL_ENTRIES: readonly Omit<PublicPlace, "kind" | "source">[] = [
  {
    id: "hospital-saiseikai-nakatsu", name_ko: "사이세이카이 나카쓰 병원", name_ja: "大阪府済生会中津病院", aliases: ["제생회 나카츠 병원"],
    address: "大阪市北区芝田2-10-39", position: { lat: 34.7082, lng: 135.49555 }, phone: "06-6372-0333",
    koreanSupport: ["remote"], departments: [...GENERAL_DEPARTMENTS, "psychiatry", "dentistry", "emergency"],
    hours: null,
    note: "예약 없는 외래 접수는 평일과 첫째·셋째·다섯째 토요일 11:30까지예요.",
  },
  {
    id: "hospital-kitano", name_ko: "기타노 병원", name_ja: "北野病院", aliases: ["키타노 병원"],
    address: "大阪市北区扇町2-4-20", position: { lat: 34.70515, lng: 135.5068 }, phone: "06-6312-1221",
    koreanSupport: ["remote"], departments: [...GENERAL_DEPARTMENTS, "psychiatry", "dentistry", "emergency"],
    hours: createHours([MON_TO_FRI, "08:45-11:30"]),
  },
  {
    id: "hospital-sumitomo", name_ko: "스미토모 병원", name_ja: "住友病院",
    address: "大阪市北区中之島5-3-20", position: { lat: 34.68862, lng: 135.48708 }, phone: "06-6443-1261",
    koreanSupport: ["remote", "device"], departments: ["emergency"],
    hours: createHours([MON_TO_FRI, "08:30-11:30", "12:30-15:00"], [["holiday"]]),
    hoursByDepartment: { emergency: ALWAYS_OPEN },
    note: "당일 사정에 따라 진료가 어려울 수 있고, 일본어를 하는 사람과 함께 오기를 권해요.",
  },
  {
    id: "hospital-yukioka", name_ko: "유키오카 병원", name_ja: "行岡病院",
    address: "大阪市北区浮田2-2-3", position: { lat: 34.71006, lng: 135.50869 }, phone: "06-6371-9921",
    koreanSupport: ["unspecified"], departments: ["internal", "pediatrics", "ent", "ophthalmology", "dermatology", "orthopedics", "surgery", "neurosurgery", "urology", "psychiatry", "dentistry", "emergency"],
    hours: null,
    note: HOURS_VARY_NOTE,
  },
  {
    id: "hospital-kano", name_ko: "가노 종합병원", name_ja: "加納総合病院", aliases: ["카노 종합병원"],
    address: "大阪市北区天神橋7-5-15", position: { lat: 34.7122, lng: 135.51172 }, phone: "06-6351-5381",
    koreanSupport: ["remote"], departments: ["emergency"],
    hours: null,
    note: HOURS_VARY_NOTE,
  },
  {
    id: "hospital-iseikai", name_ko: "이세이카이 국제종합병원", name_ja: "医誠会国際総合病院", aliases: ["의성회 국제종합병원"],
    address: "大阪市北区南扇町4-14", position: { lat: 34.70145, lng: 135.50871 }, phone: "0570-099-166",
    koreanSupport: ["remote"], departments: ["internal", "pediatrics", "ent", "dermatology", "surgery", "neurosurgery", "emergency"],
    hours: createHours([MON_TO_FRI, "08:00-11:30", "13:00-16:00"]),
  },
  {
    id: "hospital-osaka-medical-center", name_ko: "국립 오사카 의료센터", name_ja: "国立病院機構大阪医療センター",
    address: "大阪市中央区法円坂2-1-14", position: { lat: 34.68009, lng: 135.51972 }, phone: "06-6942-1331",
    koreanSupport: ["remote"], departments: [...GENERAL_DEPARTMENTS, "psychiatry", "emergency"],
    hours: createHours([MON_TO_FRI, "08:30-11:00"]),
  },
  {
    id: "hospital-jcho-osaka", name_ko: "JCHO 오사카 병원", name_ja: "JCHO大阪病院",
    address: "大阪市福島区福島4-2-78", position: { lat: 34.69187, lng: 135.48322 }, phone: "06-6441-5451",
    koreanSupport: ["remote"], departments: [...GENERAL_DEPARTMENTS, "psychiatry", "dentistry", "emergency"],
    hours: createHours([MON_TO_FRI, "08:30-11:30"]),
  },
  {
    id: "hospital-red-cross", name_ko: "오사카 적십자병원", name_ja: "大阪赤十字病院",
    address: "大阪市天王寺区筆ケ崎町5-30", position: { lat: 34.66471, lng: 135.52544 }, phone: "06-6774-5111",
    koreanSupport: ["remote"], departments: ["emergency"],
    hours: createHours([MON_TO_FRI, "08:30-11:30"], [["holiday"]]),
    note: "평일 외래는 소개장이 있어야 해요. 야간과 주말·공휴일에는 응급 환자만 받아요.",
  },
  {
    id: "hospital-keisatsu", name_ko: "오사카 게이사쓰 병원", name_ja: "大阪けいさつ病院", aliases: ["오사카 경찰병원", "케이사츠 병원"],
    address: "大阪市天王寺区烏ヶ辻2-6-40", position: { lat: 34.65758, lng: 135.52514 }, phone: "06-6771-6051",
    koreanSupport: ["remote", "device"], departments: ["internal", "ent", "surgery", "neurosurgery", "obgyn", "urology", "emergency"],
    hours: createHours([MON_TO_FRI, "08:30-11:00"], [["holiday"]]),
    hoursByDepartment: { emergency: ALWAYS_OPEN },
    note: "전화·화상 통역은 08:30–24:00에 돼요.",
  },
  {
    id: "hospital-general-medical-center", name_ko: "오사카 급성기·종합의료센터", name_ja: "大阪急性期・総合医療センター",
    address: "大阪市住吉区万代東3-1-56", position: { lat: 34.61657, lng: 135.50547 }, phone: "06-6692-1201",
    koreanSupport: ["staff", "interpreter", "remote"], departments: ["emergency"],
    hours: createHours([MON_TO_FRI, "08:30-11:00"]),
    note: "통역사는 평일 09:00–17:30에 예약제로 이용해요.",
  },
  {
    id: "hospital-gyomeikan", name_ko: "오사카 교메이칸 병원", name_ja: "大阪暁明館病院",
    address: "大阪市此花区西九条5-4-8", position: { lat: 34.68445, lng: 135.46494 }, phone: "06-6462-0261",
    koreanSupport: ["remote"], departments: [...GENERAL_DEPARTMENTS, "emergency"],
    hours: createHours([MON_TO_FRI, "08:30-11:30", "12:45-15:00"], [["sat"], "08:30-11:30"]),
    hoursByDepartment: { emergency: ALWAYS_OPEN },
  },
  {
    id: "hospital-ono-memorial", name_ko: "오노 기념병원", name_ja: "大野記念病院",
    address: "大阪市西区南堀江1-26-10", position: { lat: 34.67018, lng: 135.49344 }, phone: "06-6531-1815",
    koreanSupport: ["remote"], departments: ["emergency"],
    hours: createHours([MON_TO_FRI, "08:30-11:30", "13:00-16:00"], [["sat"], "08:30-11:30"], [["holiday"]]),
    hoursByDepartment: { emergency: ALWAYS_OPEN },
  },
  {
    id: "hospital-nippon-life", name_ko: "닛폰생명병원", name_ja: "日本生命病院", aliases: ["일본생명병원", "닛세이 병원"],
    address: "大阪市西区江之子島2-1-54", position: { lat: 34.68234, lng: 135.48411 }, phone: "06-6443-3446",
    koreanSupport: ["remote"], departments: ["emergency"],
    hours: createHours([MON_TO_FRI, "08:30-11:30"]),
    note: "초진 접수 시간이에요.",
  },
  {
    id: "hospital-naniwa-ikuno", name_ko: "나니와 이쿠노 병원", name_ja: "なにわ生野病院",
    address: "大阪市浪速区大国1-10-3", position: { lat: 34.65262, lng: 135.49703 }, phone: "06-6632-9915",
    koreanSupport: ["remote", "device"], departments: ["orthopedics", "emergency"],
    hours: null,
    note: HOURS_VARY_NOTE,
  },
  {
    id: "hospital-yodogawa-christian", name_ko: "요도가와 기독교병원", name_ja: "淀川キリスト教病院", aliases: ["요도가와 크리스트교 병원"],
    address: "大阪市東淀川区柴島1-7-50", position: { lat: 34.72987, lng: 135.51213 }, phone: "0120-364-489",
    koreanSupport: ["remote"], departments: ["emergency"],
    hours: createHours([MON_TO_FRI, "09:00-17:00"], [["sat"], "09:00-12:00"]),
    hoursByDepartment: { emergency: ALWAYS_OPEN },
  },
  {
    id: "hospital-chibune", name_ko: "지부네 병원", name_ja: "千船病院", aliases: ["치부네 병원"],
    address: "大阪市西淀川区福町3-2-39", position: { lat: 34.70062, lng: 135.44353 }, phone: "06-6471-9541",
    koreanSupport: ["device"], departments: ["emergency"],
    hours: createHours([MON_TO_FRI, "09:00-12:00", "13:00-17:00"]),
  },
  {
    id: "hospital-murata", name_ko: "무라타 병원", name_ja: "村田病院",
    address: "大阪市生野区田島4-2-1", position: { lat: 34.64714, lng: 135.54005 }, phone: "06-6757-0011",
    koreanSupport: ["staff"], departments: ["neurosurgery", "emergency"],
    hours: createHours([MON_TO_FRI, "08:30-12:00"], [["holiday"]]),
    note: "한국어 안내는 평일 09:00–12:00에 돼요. 미리 문의해야 해요.",
  },
  {
    id: "hospital-iijima", name_ko: "이지마 산부인과 병원", name_ja: "産科婦人科飯島病院", aliases: ["이이지마 병원"],
    address: "大阪市中央区島之内2-15-4", position: { lat: 34.6699, lng: 135.50686 }, phone: "06-6211-4114",
    koreanSupport: ["remote", "device"], departments: ["obgyn"],
    hours: createHours([MON_TO_FRI, "09:00-12:40", "17:00-19:40"], [["sat"], "09:00-12:40"]),
  },
  {
    id: "hospital-rinku", name_ko: "린쿠 종합의료센터", name_ja: "りんくう総合医療センター", aliases: ["간사이공항 병원"],
    address: "泉佐野市りんくう往来北2-23", position: { lat: 34.41201, lng: 135.30278 }, phone: "072-469-3111",
    koreanSupport: ["remote"], departments: ["emergency"],
    hours: createHours([MON_TO_FRI, "08:00-11:00"]),
    note: "예약 없는 초진의 접수 시간이에요.",
  },
  {
    id: "hospital-kubota-kids", name_ko: "구보타 어린이 클리닉", name_ja: "くぼたこどもクリニック", aliases: ["쿠보타 코도모 클리닉"],
    address: "大阪市生野区勝山北2-6-18", position: { lat: 34.65532, lng: 135.53233 }, phone: "06-7894-1100",
    koreanSupport: ["remote"], departments: ["pediatrics"],
    hours: createHours([["mon", "wed", "fri"], "09:00-11:45", "17:00-18:45"], [["tue", "thu", "sat"], "09:00-11:45"]),
  },
  {
    id: "hospital-nippombashi-ent", name_ko: "닛폰바시 이비인후과", name_ja: "日本橋耳鼻咽喉科医院", aliases: ["니혼바시 이비인후과"],
    address: "大阪市中央区日本橋1-3-1 三共日本橋ビル2F", position: { lat: 34.6679, lng: 135.50591 }, phone: "06-6484-2255",
    koreanSupport: ["interpreter", "remote"], departments: ["ent"],
    hours: createHours([["mon", "tue", "wed", "fri"], "09:00-12:00", "16:00-19:00"], [["sat"], "09:00-12:00"]),
  },
  {
    id: "hospital-akane-dotonbori", name_ko: "아카네 도톤보리 클리닉", name_ja: "茜道頓堀クリニック",
    address: "大阪市中央区島之内2-2-2", position: { lat: 34.66934, lng: 135.5103 }, phone: "06-6213-3311",
    koreanSupport: ["remote"], departments: ["internal", "surgery"],
    hours: { ...createHours([["mon", "tue", "thu", "fri", "sat", "sun"], "09:00-19:00"]), holiday: "regular" },
  },
  {
    id: "hospital-libe", name_ko: "리베다이 종합 클리닉", name_ja: "リベ大総合クリニック",
    address: "大阪市西区北堀江2-1-11 久我ビル北館2階", position: { lat: 34.67515, lng: 135.49283 }, phone: "06-7777-5900",
    koreanSupport: ["unspecified"], departments: ["internal", "surgery"],
    hours: createHours([MON_TO_FRI, "09:00-13:00", "14:00-19:00"], [["sat", "holiday"], "09:00-13:00", "14:00-18:00"], [["sun"], "09:00-13:00"]),
  },
  {
    id: "hospital-tengachaya", name_ko: "덴가차야 내과 클리닉", name_ja: "天下茶屋内科クリニック", aliases: ["텐가차야 내과"],
    address: "大阪市西成区花園南2-7-8 泰山第一ビル1階", position: { lat: 34.63785, lng: 135.49594 }, phone: "06-6653-2883",
    koreanSupport: ["unspecified"], departments: ["internal"],
    hours: createHours([["mon", "tue", "wed", "thu", "fri", "sun"], "08:30-12:00", "14:30-18:00"], [["holiday"], "08:30-12:00"]),
    note: "긴 연휴에는 쉴 수 있어요.",
  },
  {
    id: "hospital-hitohito", name_ko: "히토히토 케어 클리닉", name_ja: "ひとひとケアクリニック",
    address: "大阪市生野区勝山北1-2-6 三好ビル1階", position: { lat: 34.65764, lng: 135.52872 }, phone: "06-4301-5511",
    koreanSupport: ["interpreter", "device"], departments: ["internal", "orthopedics", "neurosurgery"],
    hours: createHours([["mon", "tue", "wed", "fri"], "09:00-12:30", "14:00-17:30"], [["thu"], "14:00-17:30"], [["sat"], "09:00-12:30"]),
  },
  {
    id: "hospital-wakuda", name_ko: "우메키타 와쿠다 클리닉", name_ja: "うめきたワクダクリニック",
    address: "大阪市北区大淀中1-8-27", position: { lat: 34.70597, lng: 135.48907 }, phone: "06-6454-5088",
    koreanSupport: ["unspecified"], departments: ["internal", "obgyn"],
    hours: createHours([MON_TO_FRI, "10:00-13:00", "17:00-19:00"], [["sat"], "10:00-13:00"]),
    note: "산부인과 진료는 부인과만 등록돼 있어요.",
  },
  {
    id: "hospital-okita", name_ko: "오키타 클리닉", name_ja: "おきたクリニック",
    address: "大阪市浪速区敷津東2-6-19", position: { lat: 34.65743, lng: 135.49811 }, phone: "06-6632-0770",
    koreanSupport: ["remote"], departments: ["internal", "surgery"],
    hours: createHours([["mon", "tue", "wed", "fri"], "09:00-13:00", "16:00-19:00"], [["sat"], "09:00-13:00"]),
  },
  {
    id: "hospital-umeda-international", name_ko: "우메다 국제 클리닉", name_ja: "うめだ国際クリニック",
    address: "大阪市北区茶屋町3-1 三晃ビル 2階", position: { lat: 34.70606, lng: 135.49936 }, phone: "080-6925-4560",
    koreanSupport: ["staff", "remote"], departments: ["internal"],
    hours: createHours([["mon", "tue", "wed", "fri"], "09:00-18:00"], [["sat"], "09:00-13:00"]),
    note: "한국어는 평일에만 돼요. 목요일은 온라인 진료예요.",
  },
  {
    id: "hospital-ishiyama-dental", name_ko: "이시야마 치과", name_ja: "石山歯科クリニック",
    address: "大阪市生野区巽北3-16-8", position: { lat: 34.65465, lng: 135.55441 }, phone: "06-4306-1233",
    koreanSupport: ["staff", "interpreter"], departments: ["dentistry"],
    hours: createHours([["mon", "tue", "wed", "fri"], "09:30-12:00", "15:00-19:00"], [["thu"], "15:00-19:00"], [["sat"], "09:30-12:00"]),
    note: "한국어는 월·화·수·금·토 09:30–11:30과 월·화 15:00–19:00에 돼요.",
  },
  {
    id: "hospital-minonishi-dental", name_ko: "미나미타쓰미 미노니시 치과", name_ja: "南巽みのにし歯科・矯正歯科", aliases: ["미나미타츠미 미노니시 치과"],
    address: "大阪市生野区巽南3-18-28 南巽グリーンマンション101号", position: { lat: 34.64153, lng: 135.55293 }, phone: "06-6754-8841",
    koreanSupport: ["interpreter"], departments: ["dentistry"],
    hours: createHours([["mon", "tue", "thu", "fri"], "09:00-13:00", "14:30-20:00"], [["sat"], "09:00-13:00", "14:30-19:00"]),
  },
  {
    id: "hospital-matsuyama-dental", name_ko: "마쓰야마 치과", name_ja: "松山歯科", aliases: ["마츠야마 치과"],
    address: "大阪市東成区大今里西3-6-3", position: { lat: 34.66776, lng: 135.54255 }, phone: "06-6224-7468",
    koreanSupport: ["device"], departments: ["dentistry"],
    hours: { ...createHours([["mon", "tue", "thu", "fri", "sat", "sun"], "09:00-12:00", "15:00-19:00"]), holiday: "regular" },
  },
];

/** Hospitals, clinics and dentists that list Korean support. */
export const HOSPITALS: readonly PublicPlace[] = HOSPITAL_ENTRIES.map((hospital) => ({
  ...hospital,
  kind: "hospital",
  source: HOSPITAL_SOURCE,
}));
