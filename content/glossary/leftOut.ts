import { WARDS } from "@/content/wards";
import { buildLiteralPattern, getSearchKey } from "@/contract/matching";

/** One character, or two kana: 방 is in 방법, and イス in アイス. */
const TOO_SHORT = /^(.|[ぁ-ゖー]{2})$/u;

/** Words and waste names that stand inside unrelated text: 할 수도, 정해지면, 파스타, ストラップ. */
const INSIDE_OTHER_WORDS = `
  이사 수도 해지 파스 도장 면제 기한 국적 기침 주사 구인 회의 상사 편도 정식 연수 지연 고추 간장 새우
  문어 설사 재고 이체 서명 성명 전선 전구 기타 기타구 지각 입원 안과 과일 양초 등유 누수 정전
  ラップ カイロ アイロン マウス シーツ タイヤ テント ストロー フォーク ライター ハンガー ディスプレイ
  ルーター マフラー やかん めまい かばん たんす 大家 信号
  매트 모자 정장 스키 비데 비료 시너 어항 사포 개집 새장 먹지 철사 물감 액자 점토 연탄 시계 연필 화분
  고글 장갑 블라인드 マット ホース ラック ネット ワゴン バット ベルト スーツ アルバム レコード
  たわし ほうき おまる はしご`;

/** Paired in a word or a waste item with something wider, narrower or merely alike. */
const NOT_EQUAL = `
  목욕 봉투 찬물 기념품 분실물 야근 휴식 휴지 물통 종이봉투 장보기비닐봉지 우유팩 멸균팩
  작은수납장 일회용숟가락 어깨안마기 복사전표 믹싱볼 빨래걸이 쿠키틀
  紙パック 電池 せともの`;

/** Each entry is a term, then the words that begin or end with it but are not a kind of it. */
// prettier-ignore
const UNRELATED_COMPOUNDS = [
  "시급 시급히 시급하 시급한 시급해 시급합", "알바 알바니아", "의자 피의자 용의자", "椅子 車椅子",
  "바이크 로드바이크 크로스바이크", "バイク ロードバイク クロスバイク マウンテンバイク エアロバイク",
  "ベッド ベッドタウン", "キンパ キンパツ",
];

function listKeys(terms: string): string[] {
  return terms.trim().split(/\s+/).map(getSearchKey);
}

const LEFT_OUT = new Set(listKeys(`${INSIDE_OTHER_WORDS} ${NOT_EQUAL}`));
const WARD_NAMES = WARDS.flatMap(({ name_ko, name_ja }) => [name_ko, name_ja]);
const COMPOUNDS_BY_KEY = new Map([
  ...UNRELATED_COMPOUNDS.map(listKeys).map(([key, ...compounds]) => [key, compounds] as const),
  // One ward's name may end with another's: 東淀川区 and 淀川区.
  ...WARD_NAMES.map(
    (name) => [name, WARD_NAMES.filter((other) => other !== name && other.endsWith(name))] as const,
  ),
]);

/** Equivalents become substring searches and alert keywords, so a loose one sends wrong pushes. */
export function isSafeKey(key: string): boolean {
  return !TOO_SHORT.test(key) && !LEFT_OUT.has(key);
}

/** Returns a regular expression assertion that fails where `key` ends in an unrelated compound. */
export function buildCompoundGuard(key: string): string {
  return (COMPOUNDS_BY_KEY.get(key) ?? [])
    .map((compound) =>
      compound.endsWith(key)
        ? `(?<!${buildLiteralPattern(compound, " ?")})`
        : `(?!${buildLiteralPattern(compound.slice(key.length))})`,
    )
    .join("");
}
