import type { Source } from "./source";

export type Office = {
  name_ko: string;
  name_ja: string;
  address: string;
  lat: number;
  lng: number;
};

const WARD_ROWS = [
  ["konohana", "고노하나구", "此花区", "春日出北1-8-4", 34.68313, 135.45232],
  ["kita", "기타구", "北区", "扇町2-1-27", 34.70568, 135.51002],
  ["naniwa", "나니와구", "浪速区", "敷津東1-4-20", 34.65941, 135.49947],
  ["nishi", "니시구", "西区", "新町4-5-14", 34.67633, 135.48599],
  ["nishinari", "니시나리구", "西成区", "岸里1-5-20", 34.63481, 135.49444],
  ["nishiyodogawa", "니시요도가와구", "西淀川区", "御幣島1-2-10", 34.71136, 135.45607],
  ["taisho", "다이쇼구", "大正区", "千島2-7-95", 34.65039, 135.47256],
  ["tennoji", "덴노지구", "天王寺区", "真法院町20-33", 34.65786, 135.51927],
  ["minato", "미나토구", "港区", "市岡1-15-25", 34.66389, 135.46067],
  ["miyakojima", "미야코지마구", "都島区", "中野町2-16-20", 34.70122, 135.5281],
  ["suminoe", "스미노에구", "住之江区", "御崎3-1-17", 34.60965, 135.48265],
  ["sumiyoshi", "스미요시구", "住吉区", "南住吉3-15-55", 34.60366, 135.50035],
  ["tsurumi", "쓰루미구", "鶴見区", "横堤5-4-19", 34.70436, 135.57414],
  ["abeno", "아베노구", "阿倍野区", "文の里1-1-40", 34.6389, 135.51852],
  ["asahi", "아사히구", "旭区", "大宮1-1-17", 34.72124, 135.54433],
  ["yodogawa", "요도가와구", "淀川区", "十三東2-3-3", 34.72113, 135.48686],
  ["ikuno", "이쿠노구", "生野区", "勝山南3-1-19", 34.65372, 135.53436],
  ["joto", "조토구", "城東区", "中央3-5-45", 34.70317, 135.54464],
  ["chuo", "주오구", "中央区", "久太郎町1-2-27", 34.68132, 135.50996],
  ["fukushima", "후쿠시마구", "福島区", "大開1-8-1", 34.6923, 135.47223],
  ["higashinari", "히가시나리구", "東成区", "大今里西2-8-4", 34.66982, 135.54136],
  ["higashisumiyoshi", "히가시스미요시구", "東住吉区", "東田辺1-13-4", 34.62203, 135.52648],
  ["higashiyodogawa", "히가시요도가와구", "東淀川区", "豊新2-1-4", 34.74135, 135.52931],
  ["hirano", "히라노구", "平野区", "背戸口3-8-19", 34.62113, 135.54611],
] as const;

type WardId = (typeof WARD_ROWS)[number][0];
export type Ward = { id: WardId; name_ko: string; name_ja: string; office: Office };

/** Osaka City's 24 wards, in Korean alphabetical order. */
export const WARDS: readonly Ward[] = WARD_ROWS.map(([id, name_ko, name_ja, street, lat, lng]) => ({
  id,
  name_ko,
  name_ja,
  office: {
    name_ko: `${name_ko}청`,
    name_ja: `${name_ja}役所`,
    address: `大阪市${name_ja}${street}`,
    lat,
    lng,
  },
}));

/** Returns the ward's name with and without 구: 이쿠노구 and 이쿠노. */
export function listKoreanWardNames({ name_ko }: Ward): string[] {
  return [name_ko, name_ko.replace(/구$/, "")];
}

export const IMMIGRATION_BUREAU: Office = {
  name_ko: "오사카 출입국재류관리국",
  name_ja: "大阪出入国在留管理局",
  address: "大阪市住之江区南港北1-29-53",
  lat: 34.64133,
  lng: 135.41181,
};

export const WARD_SOURCE: Source = {
  name: "오사카시 시설 정보 오픈 데이터(マップナビおおさか)",
  asOf: "2014-02-22",
};
