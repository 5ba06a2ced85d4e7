import type { IntentTarget } from "@/content/glossary/intentWords";

/** An amount alone or in a request to convert it, even a half-typed one, but not 103만엔 벽. */
export const MONEY_AMOUNT =
  /^[\d.일이삼사오육칠팔구십백천만]*[\d십백천만][엔円원](?:.?.?(?:얼|몇|한국|한화|원|엔|환|계산).*|[이은]?면?[?ㄱ-ㅎ어하호화]?)$/;
/** Endings that ask for a target whatever precedes them. A search key has no spaces. */
export const REQUEST_ENDINGS: Partial<Record<IntentTarget, RegExp>> = {
  places:
    /.(?:어디(?:서|에서?)?(?:[사살삼팔파팜]|구[매입해]).{0,2}|(?:싼|사는|살)[곳데]|있는집|어디가싸|(?:폰|액정|노트북|컴퓨터|시계|구두|안경)수리|가게|매장|스토어|전문점|[샵숍])$/,
  meetup:
    /(?:(?<!가져)[하가으치마드보타]실분|[할갈을볼놀칠실뛸탈]사람|같이[밥술]?[가해하먹].{1,2})(?:구함|구해요|모집)?$|(?<!직)원(?:구함|구해요|모집)$/,
  job: /(?:알바생|직원|스태프|시터|도우미|선생님|쌤|통역사?|번역가)(?:구함|구해요|구합니다|모집|찾.{1,3})$/,
};
/** Wording that asks for a target if the query has one of its topics, in any spelling: 바이토 구함, 라멘집. */
export const TOPIC_REQUESTS: Partial<Record<IntentTarget, RegExp>> = {
  job: /(?:구함|구해요|구합니다|모집|자리|공고|찾.{1,3}|하고싶.{1,2})$|식당|마트/,
  places: /잘하는|유명한|저렴한|..집$/,
};
/** 중고차, 밥솥 구함. */
export const TRADE_REQUEST =
  /^중고(?!등|생).|.(?<!룸메|메이트|집|방|원룸|하우스|맨션|숙소)(?:(?:얻|물려).{1,5}|구함|구해.{1,4}|구합니다|드림|일괄|가져가실분|가져가세요|(?<!부탁|감사|축하)드려요|팔기)$/;
export const LOCATION_QUESTION =
  /^(?:근처|주변|가까운|한인|한국[인식]).|.(?:근처|어디서?|구[매입]|싸게|수선|수리|빌리기|대여|렌탈|추천|[는은한][곳데])$/;
export const PERMISSION_QUESTION = /(?:도(?:[돼됨]|되나)|가능.{0,2})요?\??$/;
/** Wording that rules a target out despite its words: 안경 버리기, 친구한테 공유, 중고 사기, 알바 일본어. */
export const EXCLUSIONS: Record<IntentTarget, RegExp> = {
  places: /(?<!케이크)주문|시키는|시킬|재배달|버[리려릴]|처리|처분|바가지|(?:일본어로?|뜻)$/,
  meetup: /친구(?:한테|에게|랑|가|와|집)/,
  trade: /(?:중고|거래)사기|방범|명의/,
  job: /(?:일본어로?|뜻|회화|표현)$/,
};
/** The endings of kinds of venue and of dishes: 어학원, 캡슐호텔, 몬자야키. */
export const VENUE_ENDING =
  /(?:학원|.교실|레슨|(?:어|전문)학교|[권도]도장|[핑키프구차습]장|[화육서]관|[문리과]점|[유선리]소|조리원|공방|업체|체험|호텔|숙소|료칸|민박|하우스|클럽|[샵숍]|야[키끼]|구이|볶음|전골|[대장]국|..탕|.찜|국수|나베|커피|요리|마사지|[술밥떡횟찻죽기깃]집|미용사|투어|외식|점심|순례|미사|예배)$/;
/** Asks for an opinion or an experience, which only neighbours have. */
export const ADVICE_REQUEST =
  /살기[좋어]|(?:학교|유치원|어린이집|보육원)추천|룸메|후기$|어때요?\??$|살만한|어디살|어느(?:동네|지역|구)|(?:동네|지역)추천|좋은동네|숙소(?:위치|어디)|치안|학군|평판|경험담|조언|고민|(?:어디|뭐|어떤게|어느게)가?(?:좋|나아|나은|낫|괜찮)|(?:보신|아시는|계신|다니시는)분/;
