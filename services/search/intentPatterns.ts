import type { IntentTarget } from "@/content/glossary/intentWords";
import { MADE_TO_ORDER_GOODS, REPAIRABLE_GOODS } from "@/content/glossary/needs";

/** An amount alone or in a request to convert it, even a half-typed one, but not 103만엔 벽. */
export const MONEY_AMOUNT =
  /\d엔.*(?:원화|한화|원으로)|^(?:오늘|지금)?[\d.일이삼사오육칠팔구십백천만]*[\d십백천만][엔円원](?:.?.?(?:얼|몇|한국|한화|원|엔|환|계산).*|[이은]?면?[?ㄱ-ㅎ어하호화]?)$/;
/** Endings that ask for a target whatever precedes them. A search key has no spaces. */
export const REQUEST_ENDINGS: Partial<Record<IntentTarget, RegExp>> = {
  places:
    /.(?:어디(?:서|에서?)?(?:[사살삼팔파팜]|구[매입해]).{0,2}|(?:싼|(?<!많이)사는|살)[곳데]|있는집|어디가싸|(?<!찜한|저장한|받는)가게|(?<!썰)매장|스토어|전문점|[샵숍])$/,
  meetup:
    /(?:(?<!가져)[하가으치마드보타이오]실분|[할갈을볼놀칠실뛸탈]사람|[할갈볼]분|같이[밥술]?[가해하먹].{1,2})(?:구함|구해요|모집)?$|(?<!직)원(?:구함|구해요|모집.{0,2})$|..같이$/,
  job: /(?:알바생|직원|스태프|시터|도우미|선생님|쌤|통역사?|번역가)(?:구함|구해요|구합니다|모집|찾.{1,3})$|(?:이사도와|봐|가르쳐)(?:주실분|줄사람)$/,
};
/** Wording that asks for a target if the query has one of its topics, in any spelling: 바이토 구함, 라멘집. */
export const TOPIC_REQUESTS: Partial<Record<IntentTarget, RegExp>> = {
  job: /(?:구함|구해요|구합니다|모집|자리|공고|찾.{1,3}|하고싶.{1,2})$|식당|마트/,
  places: /잘하는|유명한|저렴한|..집$/,
};
/** 중고차, 밥솥 구함. */
export const TRADE_REQUEST =
  /^중고(?!등|생).|^물려|.(?<!룸메|메이트|집|방|원룸|하우스|맨션|숙소)(?:(?:얻|물려).{1,5}|구함|구해.{1,4}|구합니다|드림|일괄|가져가실분|가져가세요|(?<!부탁|감사|축하)드려요|팔기|정리(?:세일|판매))$/;
/** May ask for a place, whatever its subject. */
export const LOCATION_QUESTION =
  /^(?:근처|주변|가까운|한인|한국[인식]).|.(?:근처|어디서?|구[매입]|싸게|추천)$/;
/** Asks for a place that sells, lends or repairs something, which a page about the thing does not tell. */
export const SERVICE_REQUEST =
  /.(?:수선|수리|빌리기|대여|렌탈|[는은한할]곳|(?:하|자르|찍|고치|빌리)는데)$/;
export const REPAIR_REQUEST = new RegExp(`${REPAIRABLE_GOODS}.?(?:고장|망가|수리|펑크|빵꾸|깨)`);
/** 근처 우체국 asks for a post office, not for the guide to parcels. */
export const PLACE_REQUEST = /(?:근처|주변|가까운).|.(?<!많이)[사파]는[곳데]$/;
export const PERMISSION_QUESTION = /(?:도(?:[돼됨]|되나)|가능.{0,2})요?\??$/;
/** Wording that rules a target out despite its words: 안경 버리기, 친구한테 공유, 중고 사기, 알바 일본어. */
export const EXCLUSIONS: Record<IntentTarget, RegExp> = {
  places: new RegExp(
    `(?<!${MADE_TO_ORDER_GOODS})주문|갈만|숙소(?:위치|어디)|[놀볼]거리|시키는|시킬|재배달|버[리려릴]|처리|처분|바가지|(?:일본어로?|뜻|(?:(?<![가사])는|[용방])법|앱|어플|예절|매너)$`,
  ),
  meetup:
    /친구(?!$|들|만들|사귀|구|찾|모집|하|해|할|없|필요)|(?:장|용품|교실|학원|레슨|카페)(?<!맘카페)(?:예약|추천)?$/,
  trade:
    /(?:중고|거래)사기|방범|명의|대여|렌탈|버[리려릴]|(?:메루카리|지모티).*법$|(?:일본어로?|뜻|써도돼|몇살까지)$|글(?:쓰|올리)/,
  job: /(?:일본어로?|뜻|회화|표현|비자|급여)$/,
};
/** Asks for an opinion or an experience, which only neighbours have. */
export const ADVICE_REQUEST =
  /살기[좋어]|(?:학교|유치원|어린이집|보육원)추천|룸메|후기$|어때요?\??$|살만한|어디살|어느(?:동네|지역|구)|(?:동네|지역)추천|좋은동네|숙소(?:위치|어디)|치안|학군|평판|경험담|조언|고민|(?:어디|뭐|어떤게|어느게)가?(?:좋|나아|나은|낫|괜찮)|(?:보신|아시는|계신|다니시는)분/;
