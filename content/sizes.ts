import type { Source } from "./source";

export type SizeKind = "clothing_men" | "clothing_women" | "shoes";
type SizeRow = { kr: string; jp: string };
export type SizeChart = {
  kind: SizeKind;
  title: string;
  heading: SizeRow;
  rows: readonly SizeRow[];
  note: string;
};

const SHOE_MILLIMETRES = Array.from({ length: 17 }, (_, step) => 220 + step * 5);

export const SIZE_CHARTS: readonly SizeChart[] = [
  {
    kind: "clothing_men",
    title: "남성",
    heading: { kr: "한국 (상의)", jp: "일본" },
    rows: [
      { kr: "90", jp: "S" },
      { kr: "95", jp: "M" },
      { kr: "100", jp: "L" },
      { kr: "105", jp: "XL (LL)" },
    ],
    note: "브랜드마다 달라서 95를 L로 보는 곳도 있어요. 한 치수 큰 것도 입어 보고, 110 이상은 매장에 확인해 주세요.",
  },
  {
    kind: "clothing_women",
    title: "여성",
    heading: { kr: "한국", jp: "일본" },
    rows: [
      { kr: "44 (85)", jp: "S" },
      { kr: "55 (90)", jp: "M" },
      { kr: "66 (95)", jp: "L" },
      { kr: "77 (100)", jp: "XL (LL)" },
    ],
    note: "브랜드마다 달라서 66을 M으로 보는 곳도 있어요. 9号, 11号처럼 호수로 적힌 옷과 88 이상은 매장에 확인해 주세요.",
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
  name: "한일 치수 비교 자료(kininaru-korean.net), 한국경제TV",
  url: "https://kininaru-korean.net/archives/22846",
  asOf: "2027-01-07",
};
