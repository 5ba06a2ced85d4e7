import type { Source } from "./source";

export type SizeKind =
  "clothing_men" | "clothing_women" | "clothing_children" | "trousers" | "shoes";
type SizeRow = { kr: string; jp: string };
export type SizeChart = {
  kind: SizeKind;
  title: string;
  heading: SizeRow;
  rows: readonly SizeRow[];
  note: string;
};

const SHOE_MILLIMETRES = Array.from({ length: 17 }, (_, step) => 220 + step * 5);
const WAIST_INCHES = Array.from({ length: 13 }, (_, step) => 24 + step);
const CENTIMETRES_PER_INCH = 2.54;

export const SIZE_CHARTS: readonly SizeChart[] = [
  {
    kind: "clothing_men",
    title: "남성",
    heading: { kr: "한국 (상의)", jp: "일본" },
    rows: [
      { kr: "90", jp: "S–M" },
      { kr: "95", jp: "M" },
      { kr: "100", jp: "L" },
      { kr: "105", jp: "XL (LL)" },
      { kr: "110", jp: "3L" },
      { kr: "115", jp: "3L–4L" },
    ],
    note: "한국 치수는 가슴둘레(cm)예요. 일본은 M이 88–96, L이 96–104, 3L이 108–116cm쯤이고 브랜드마다 다르니 한 치수 큰 것도 입어 보세요.",
  },
  {
    kind: "clothing_women",
    title: "여성",
    heading: { kr: "한국", jp: "일본" },
    rows: [
      { kr: "44 (85)", jp: "S · 7号" },
      { kr: "55 (90)", jp: "M · 9号" },
      { kr: "66 (95)", jp: "L · 11号" },
      { kr: "77 (100)", jp: "XL (LL) · 13号" },
      { kr: "88 (105)", jp: "3L · 15号" },
    ],
    note: "브랜드마다 달라서 66을 M으로 보는 곳도 있어요. 호수는 9号가 표준이고, 한국 치수와는 대략 맞춘 것이에요.",
  },
  {
    kind: "clothing_children",
    title: "아동",
    heading: { kr: "키 (만 나이)", jp: "일본" },
    rows: [
      { kr: "85–95cm", jp: "90" },
      { kr: "95–105cm\n(3–4세)", jp: "100" },
      { kr: "105–115cm\n(5–6세)", jp: "110" },
      { kr: "115–125cm\n(7–8세)", jp: "120" },
      { kr: "125–135cm\n(9–10세)", jp: "130" },
      { kr: "135–145cm\n(11–12세)", jp: "140" },
      { kr: "145–155cm\n(13–14세)", jp: "150" },
      { kr: "155–165cm", jp: "160" },
    ],
    note: "일본 아동복의 치수는 키예요. 한국의 호수는 브랜드마다 기준이 달라서 아이의 키로 고르는 편이 정확해요.",
  },
  {
    kind: "trousers",
    title: "바지",
    heading: { kr: "한국 (인치)", jp: "일본 (허리 cm)" },
    rows: WAIST_INCHES.map((inches) => ({
      kr: String(inches),
      jp: (inches * CENTIMETRES_PER_INCH).toFixed(0),
    })),
    note: "일본 바지에 W 76처럼 적힌 숫자는 입는 사람의 허리둘레(cm)예요. 인치를 cm로 바꾼 값이니 입어 보고 골라 주세요.",
  },
  {
    kind: "shoes",
    title: "신발",
    heading: { kr: "한국 (mm)", jp: "일본 (cm)" },
    rows: SHOE_MILLIMETRES.map((mm) => ({ kr: String(mm), jp: (mm / 10).toFixed(1) })),
    note: "한국 치수를 10으로 나누면 일본 치수예요. 같은 치수라도 한국 브랜드가 0.5–1cm 작을 수 있으니 신어 보고 골라 주세요.",
  },
];

export const SIZE_SOURCE: Source = {
  name: "한일 치수 비교 자료(kininaru-korean.net), 한국경제TV, 일본 의류 매장의 치수표",
  url: "https://kininaru-korean.net/archives/22846",
  readOn: "2027-01-07",
};
