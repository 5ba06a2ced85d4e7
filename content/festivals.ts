import type { Source } from "./source";

export type DateRule =
  /** Dates as MM-DD. An end before the start lies in the next year. */
  | { kind: "fixed"; from: string; to: string }
  | { kind: "monthly"; day: number; days: number }
  /** Starts `shift` days from the month's nth such weekday (0 is Sunday) and lasts `days`. */
  | { kind: "weekday"; month: number; nth: number; weekday: number; shift: number; days: number }
  /** On the mid-autumn moon, or on announced dates at most `marginDays` from it. */
  | { kind: "moon"; marginDays: number }
  /** Announced anew each year, or set by the weather. `from` and `to` bound `period`, as MM-DD. */
  | { kind: "usual"; period: string; from: string; to: string };

type Venue = { location: string; lat?: number; lng?: number };

export type Festival = Venue & {
  id: string;
  name: string;
  name_ja: string;
  rule: DateRule;
  description: string;
};

const SUNDAY = 0;
const MONDAY = 1;
const SHITENNOJI: Venue = { location: "시텐노지", lat: 34.65336, lng: 135.51643 };
const SUMIYOSHI: Venue = { location: "스미요시 다이샤", lat: 34.61251, lng: 135.49293 };

function fixed(from: string, to: string = from): DateRule {
  return { kind: "fixed", from, to };
}

function usually(period: string, from: string, to: string): DateRule {
  return { kind: "usual", period, from, to };
}

/** The 15th of the eighth lunar month (추석) as MM-DD, by year. */
// prettier-ignore
export const MID_AUTUMN_DATES: Partial<Record<number, string>> = {
  2027: "09-15", 2028: "10-03", 2029: "09-22", 2030: "09-12", 2031: "10-01", 2032: "09-19", 2033: "09-08",
  2034: "09-27", 2035: "09-16", 2036: "10-04", 2037: "09-24", 2038: "09-13", 2039: "10-02", 2040: "09-21",
};

// prettier-ignore
export const FESTIVALS: readonly Festival[] = [
  { id: "hatsumode", name: "하쓰모데", name_ja: "初詣", ...SUMIYOSHI, rule: fixed("01-01"),
    description: "새해 첫 참배예요. 1월 1일부터 정초 내내 한 해의 운을 빌러 오는 사람들로 붐벼요." },
  { id: "toka-ebisu", name: "도카 에비스", name_ja: "十日戎", location: "이마미야 에비스 신사", lat: 34.65533, lng: 135.50247, rule: fixed("01-09", "01-11"),
    description: "장사의 신 에벳상에게 번창을 빌어요. 복 대나무에 장식을 달아 집이나 가게로 가져가요." },
  { id: "doyadoya", name: "도야도야", name_ja: "どやどや", ...SHITENNOJI, rule: fixed("01-14"),
    description: "한겨울에 찬물을 맞으며 부적을 다투는 행사예요. 일반 관람이 되는지는 절에 확인해 주세요." },
  { id: "tondo", name: "돈도 축제", name_ja: "とんど祭", location: "고즈구 신사", lat: 34.66886, lng: 135.51386, rule: usually("1월 중순", "01-11", "01-20"),
    description: "새해 장식을 태우며 건강을 빌어요. 올해 날짜는 신사에 확인해 주세요." },
  { id: "womens-marathon", name: "오사카 국제 여자 마라톤", name_ja: "大阪国際女子マラソン", location: "나가이 육상 경기장", lat: 34.61389, lng: 135.51833, rule: usually("1월 말", "01-21", "01-31"),
    description: "정상급 선수들이 시내를 달려요. 길가에서 응원할 수 있어요." },
  { id: "plum-grove", name: "오사카성 매화", name_ja: "大阪城梅林", location: "오사카성 공원", lat: 34.68722, lng: 135.52583, rule: usually("1월 말–3월 중순", "01-21", "03-20"),
    description: "천수각을 배경으로 여러 품종의 매화가 차례로 피어요." },
  { id: "abiko-setsubun", name: "아비코 관음 액막이 법회", name_ja: "節分厄除大法会", location: "아비코 관음", lat: 34.59962, lng: 135.51019, rule: fixed("02-01", "02-07"),
    description: "세쓰분을 앞뒤로 한 해의 액운을 막아 달라고 비는 법회예요." },
  { id: "setsubun", name: "세쓰분", name_ja: "節分", location: "오사카 덴만구", lat: 34.69602, lng: 135.51262, rule: usually("2월 3일 무렵", "02-03", "02-03"),
    description: "입춘 전날 콩을 뿌려 귀신을 쫓고, 굵은 김초밥 에호마키를 먹어요." },
  { id: "sumo", name: "스모 3월 대회", name_ja: "大相撲三月場所", location: "오사카 부립 체육회관", lat: 34.66257, lng: 135.49917,
    rule: { kind: "weekday", month: 3, nth: 2, weekday: SUNDAY, shift: 0, days: 15 },
    description: "한 해에 한 번 오사카에서 열리는 스모 정규 대회예요. 표는 미리 알아보세요." },
  { id: "higan", name: "봄 피안 법회", name_ja: "春季彼岸会", ...SHITENNOJI, rule: usually("3월 18일–24일 무렵", "03-18", "03-24"),
    description: "춘분 무렵에 조상을 기리는 법회예요." },
  { id: "castle-cherry", name: "오사카성 벚꽃", name_ja: "大阪城西の丸庭園の桜", location: "니시노마루 정원", lat: 34.68778, lng: 135.52326,
    rule: usually("3월 말–4월 초", "03-21", "04-10"),
    description: "천수각과 벚꽃을 한 장에 담을 수 있는 꽃놀이 명소예요." },
  { id: "mint-cherry", name: "조폐국 벚꽃길", name_ja: "造幣局 桜の通り抜け", location: "조폐국", lat: 34.69592, lng: 135.52167, rule: usually("4월 초–중순", "04-01", "04-20"),
    description: "겹벚꽃 길을 일주일쯤만 열어요. 최근에는 3월 중순에 열리는 온라인 예약을 해야 들어갈 수 있었어요." },
  { id: "kumata-otaue", name: "구마타 신사 모내기 의식", name_ja: "杭全神社 御田植神事", location: "구마타 신사", lat: 34.62894, lng: 135.55494, rule: fixed("04-13"),
    description: "논을 갈고 모를 심는 몸짓으로 풍년을 빌어요." },
  { id: "shoryoe", name: "쇼료에", name_ja: "聖霊会", ...SHITENNOJI, rule: fixed("04-22"),
    description: "쇼토쿠 태자를 기리며 돌 무대에서 옛 궁중 춤을 올려요." },
  { id: "roses", name: "나카노시마 장미", name_ja: "中之島公園のバラ", location: "나카노시마 공원", lat: 34.692, lng: 135.50933,
    rule: usually("4월 말–5월 말", "04-21", "05-31"),
    description: "두 강 사이의 정원에 장미가 가득 피어요. 우쓰보 공원에서도 볼 수 있어요." },
  { id: "manbu-oneri", name: "만부 오네리", name_ja: "万部おねり", location: "다이넨부쓰지", lat: 34.62725, lng: 135.5505, rule: fixed("05-01", "05-05"),
    description: "금빛 가면을 쓴 보살들의 행렬이 극락의 모습을 보여 줘요." },
  { id: "nozaki-mairi", name: "노자키 마이리", name_ja: "野崎まいり", location: "다이토시 노자키 관음", rule: usually("5월 초", "05-01", "05-10"),
    description: "5월 1일부터 참배 길에 노점이 늘어서요. 끝나는 날은 절에 확인해 주세요." },
  { id: "unoha", name: "우노하 의식", name_ja: "卯之葉神事", ...SUMIYOSHI, rule: usually("5월 초", "05-01", "05-10"),
    description: "신사가 세워진 날을 기리는 의식이에요." },
  { id: "irises", name: "시로키타 꽃창포", name_ja: "城北公園の花菖蒲", location: "시로키타 공원", rule: usually("5월 말–6월 초", "05-21", "06-10"),
    description: "요도가와 강변의 정원에 보랏빛 꽃창포가 피어요." },
  { id: "sumiyoshi-otaue", name: "스미요시 모내기 의식", name_ja: "住吉大社 御田植神事", ...SUMIYOSHI, rule: fixed("06-14"),
    description: "신사의 논에 모를 심는 동안 전통 춤과 노래가 이어져요." },
  { id: "aizen", name: "아이젠 마쓰리", name_ja: "愛染まつり", location: "아이젠도 쇼만인", lat: 34.65711, lng: 135.51292, rule: fixed("06-30", "07-02"),
    description: "오사카의 여름 축제철을 여는 축제예요. 유카타를 입고 가 보세요." },
  { id: "gion", name: "기온 마쓰리", name_ja: "祇園祭", location: "교토 야사카 신사", lat: 35.00364, lng: 135.77853, rule: fixed("07-01", "07-31"),
    description: "한 달 동안 이어지는 교토의 축제예요. 화려한 수레 행렬이 볼거리예요." },
  { id: "ikutama", name: "이쿠타마 여름 축제", name_ja: "生國魂祭", location: "이쿠쿠니타마 신사", lat: 34.66511, lng: 135.51299, rule: fixed("07-11", "07-12"),
    description: "힘찬 북소리와 가마, 사자춤이 경내를 채워요." },
  { id: "tenjin", name: "덴진 마쓰리", name_ja: "天神祭", location: "오사카 덴만구와 오카와 강", lat: 34.69602, lng: 135.51262, rule: fixed("07-24", "07-25"),
    description: "오사카를 대표하는 여름 축제로, 텐진 마츠리라고도 해요. 25일의 배 행렬과 불꽃놀이가 절정이에요." },
  { id: "sumiyoshi", name: "스미요시 마쓰리", name_ja: "住吉祭", ...SUMIYOSHI, rule: fixed("07-30", "08-01"),
    description: "여름의 액운을 씻는 축제예요. 큰 가마가 사카이까지 건너가요." },
  { id: "sennichi-mairi", name: "센니치 마이리", name_ja: "千日詣り", ...SHITENNOJI, rule: fixed("08-09", "08-10"),
    description: "이날 참배하면 천 일 동안 참배한 공덕이 쌓인다고 해요." },
  { id: "takigi-noh", name: "오사카 다키기노", name_ja: "大阪薪能", location: "이쿠쿠니타마 신사", lat: 34.66511, lng: 135.51299, rule: usually("8월 11일–12일 무렵", "08-11", "08-12"),
    description: "장작불 곁에서 가면극 노를 봐요. 올해 열리는지는 신사에 확인해 주세요." },
  { id: "bon-odori", name: "기타미도 본오도리", name_ja: "北御堂盆おどり", location: "혼간지 쓰무라 별원", lat: 34.68556, lng: 135.49972, rule: usually("8월 중순–말", "08-11", "08-31"),
    description: "도심의 절 마당에서 둥글게 돌며 춤을 춰요. 앞사람을 따라 하면 돼요." },
  { id: "gangara", name: "간가라 불 축제", name_ja: "がんがら火祭り", location: "이케다시", rule: fixed("08-24"),
    description: "커다란 횃불이 종소리와 함께 밤거리를 지나가요." },
  { id: "hassaku", name: "핫사쿠 대제", name_ja: "八朔大祭", location: "후지이데라시 도묘지 덴만구", lat: 34.56931, lng: 135.61761, rule: fixed("09-01"),
    description: "풍년을 빌며 신 앞에서 스모를 겨뤄요." },
  { id: "danjiri", name: "기시와다 단지리 마쓰리", name_ja: "岸和田だんじり祭", location: "기시와다성 주변", lat: 34.45882, lng: 135.37078,
    rule: { kind: "weekday", month: 9, nth: 3, weekday: MONDAY, shift: -2, days: 2 },
    description: "거대한 나무 수레가 속도를 줄이지 않고 모퉁이를 돌아요. 꼭 통제선 밖에서 보세요." },
  { id: "kangetsu", name: "스미요시 달맞이 축제", name_ja: "観月祭", ...SUMIYOSHI, rule: { kind: "moon", marginDays: 0 },
    description: "추석날 저녁, 보름달 아래 무지개다리에서 시를 읊고 춤을 올려요." },
  { id: "mozu-tsukimi", name: "모즈 쓰키미 마쓰리", name_ja: "百舌鳥八幡宮 月見祭", location: "사카이시 모즈 하치만구", lat: 34.55414, lng: 135.49472, rule: { kind: "moon", marginDays: 4 },
    description: "붉은 이불을 쌓은 모양의 북 가마를 메고 행진해요. 추석 무렵에 이틀 동안 열려요." },
  { id: "danjiri-october", name: "기시와다 10월 단지리", name_ja: "岸和田だんじり祭 十月祭礼", location: "기시와다시 산 쪽 마을", rule: usually("10월 초–중순", "10-01", "10-20"),
    description: "9월에 이어 산 쪽 마을의 수레들이 달려요. 올해 날짜는 기시와다시에 확인해 주세요." },
  { id: "takara-no-ichi", name: "다카라노이치", name_ja: "宝之市神事", ...SUMIYOSHI, rule: fixed("10-17"),
    description: "햇곡식을 바치며 수확에 감사하고 장사가 잘되기를 빌어요." },
  { id: "sakai", name: "사카이 마쓰리", name_ja: "堺まつり", location: "사카이시",
    rule: { kind: "weekday", month: 10, nth: 3, weekday: SUNDAY, shift: -1, days: 2 },
    description: "사카이의 큰길에서 열리는 거리 축제예요. 예전의 옛 의상 퍼레이드는 이제 하지 않아요." },
  { id: "wasso", name: "사천왕사 왔소", name_ja: "四天王寺ワッソ", location: "오사카 시내", rule: usually("11월 무렵", "11-01", "11-30"),
    description: "고대 한반도와 일본의 교류를 기리는 축제예요. 행렬은 2023년에 없어졌고, 2025년에는 나니와궁 터에서 무대 행사로 열렸어요." },
  { id: "midosuji-lights", name: "미도스지 일루미네이션", name_ja: "御堂筋イルミネーション", location: "미도스지", rule: usually("11월 초–12월 31일", "11-03", "12-31"),
    description: "우메다에서 난바까지 은행나무 가로수에 불이 켜져요." },
  { id: "shinno", name: "신노사이", name_ja: "神農祭", location: "스쿠나히코나 신사", lat: 34.68861, lng: 135.50597, rule: fixed("11-22", "11-23"),
    description: "약의 거리 도쇼마치에서 종이 호랑이를 받으며 건강을 빌어요." },
  { id: "minoh-leaves", name: "미노오 단풍", name_ja: "箕面の紅葉", location: "미노오 폭포", lat: 34.85389, lng: 135.47194, rule: usually("11월 무렵", "11-01", "11-30"),
    description: "폭포까지 이어지는 계곡 길이 붉게 물들어요. 단풍잎 튀김이 명물이에요." },
  { id: "hikari-renaissance", name: "오사카 빛의 르네상스", name_ja: "OSAKA光のルネサンス", location: "나카노시마", lat: 34.69306, lng: 135.50643, rule: usually("12월 중순–25일", "12-14", "12-25"),
    description: "강변과 옛 건물을 빛으로 꾸미는 겨울 축제예요." },
  { id: "joya-no-kane", name: "제야의 종", name_ja: "除夜の鐘", ...SHITENNOJI, rule: fixed("12-31"),
    description: "종소리를 들으며 한 해를 보내요. 직접 치는 방법은 절에 확인해 주세요." },
  { id: "shitennoji-market", name: "시텐노지 벼룩시장", name_ja: "大師会・太子会", ...SHITENNOJI, rule: { kind: "monthly", day: 21, days: 2 },
    description: "매달 21일과 22일, 경내에 골동품과 먹을거리 노점이 서요." },
];

export const FESTIVAL_NOTE =
  "날짜는 예년의 규칙으로 계산했어요. 바뀌거나 취소될 수 있으니 가기 전에 주최 측에 확인해 주세요.";

export const FESTIVAL_SOURCE: Source = {
  name: "오사카부, 오사카 관광국, 스미요시 다이샤 등의 행사 안내",
  url: "https://www.osaka-info.jp/",
  readOn: "2027-01-07",
};
