export interface IntentWords {
  /** Words that name the destination. They are removed from the query that is forwarded to it. */
  markers: string[];
  /** Words that only the destination answers. */
  strongTopics: string[];
  /** Words that the destination answers unless bundled content does. */
  topics: string[];
  /** Topics that people buy more often than they discard. They are not in the shared vocabulary. */
  products?: string[];
}

export function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

/** The words that show that a query is meant for a board or for Places. */
export const INTENT_WORDS = {
  trade: {
    markers:
      splitWords(`중고 중고품 중고거래 중고장터 중고나라 장터 당근 당근마켓 직거래 팝니다 팔아요
      삽니다 사고싶어 사고싶어요 사고싶다 물려받기 귀국정리 귀국세일 무빙세일 메루카리 지모티`),
    strongTopics: splitWords("나눔 무료나눔 무료드림 양도"),
    topics: splitWords("가구 가전 육아용품 아기용품 교재"),
    products:
      splitWords(`란도셀 유모차 카시트 아기띠 아기침대 아기의자 아기옷 바운서 보행기 유축기 교복 체육복
      책가방 전집 동화책 그림책 한글책 전공책 문제집 자취템 전기자전거 마마차리 마마챠리 전자피아노 킥보드 유아용품 아동복 장난감 코타츠 행거`),
  },
  job: {
    markers:
      splitWords(`구인 구직 구인구직 채용 채용공고 일자리 알바자리 알바구함 알바구해요 알바구하기
      알바모집 알바공고 알바찾기 알바사이트 직원모집 직원구함 求人`),
    strongTopics: splitWords(
      "단기알바 주말알바 야간알바 당일알바 일일알바 꿀알바 타이미 타운워크 인턴 인턴십 과외 강사 리조바 헬로워크 하로워크 인디드 바이토루 재택 재택근무 파견직 취업박람회 잡페어 소일거리",
    ),
    topics: splitWords(
      "알바 아르바이트 바이트 취업 취직 정규직 정사원 파트타임 파트 홀서빙 주방보조",
    ),
  },
  meetup: {
    markers:
      splitWords(`모임 소모임 동호회 동아리 정모 번개 친목 친구 친구만들기 친구사귀기 교류 교류회 밋업
      한인회 크루 멤버 서클`),
    strongTopics: splitWords(
      "언어교환 스터디 동행 밥친구 술친구 육아친구 메이트 같이가실 같이하실 같이갈사람 맘카페 외로워 또래 엄마모임 맘토모 마마토모 원어민 품앗이 공동육아 유학생회 학생회 동문회 향우회 랭귀지 소개팅 봉사활동 자원봉사 플레이데이트",
    ),
    topics: splitWords(
      "축구 풋살 러닝 등산 배드민턴 테니스 농구 골프 보드게임 독서 육아맘 댄스 케이팝 배구 탁구 캠핑 낚시 밴드부 워킹맘",
    ),
  },
  places: {
    markers: splitWords("파는곳 파는데 파는집 잘하는곳 잘하는데 잘하는집"),
    strongTopics:
      splitWords(`맛집 한식당 한국식당 한인식당 한국마트 한인마트 한국슈퍼 한국식품 한국음식
      한인미용실 한국미용실 한인부동산 한국부동산 오마카세 혼밥 혼술 야식 뷔페 회전초밥 텐동 규동 덮밥 돈카츠 스키야키
      샤브샤브 모츠나베 와규 고베규 함박 오므라이스 교자 마라탕 곱창 보쌈 감자탕 삼계탕 닭갈비 찌개 비빔밥 중국집 피자 햄버거
      케이크 스테이크 배달 치즈케이크 베이커리 빙수 다이소 유니클로 무인양품 니토리 이케아 코스트코 교무슈퍼 이치란 스시로 쿠라스시 스타벅스
      가라오케 프린트 인쇄 복사 피시방 pc방 만화방 볼링장 당구장 오락실 필라테스 요가 왁싱 안경 렌즈 문구점 서점
      맥도날드 스키야 요시노야 마츠야 로손 세븐일레븐 패밀리마트 빅카메라 로프트 포켓몬센터 포켓몬센타 백엔샵 100엔샵
      업무슈퍼 아카짱혼포 토이저러스 산리오 치이카와 지브리 오니츠카 빔즈 할랄 비건 루프탑 노미호다이 태권도 발레
      카츠동 가츠동 오야코동 카이센동 츠케멘 튀김 사시미 해산물 복어 호르몬 당고 파르페 크레페 푸딩 아이스크림 팬케이크
      551 리쿠로 하이볼 와인바 재즈바 칵테일 킷사텐 클라이밍 볼링 당구 헬스 애니메이트 만다라케 가이세키 포켓몬 장어 포장마차 접골원 인형뽑기 돌사진 독서실 스터디룸
      타치노미 엽떡 닭발 양꼬치 쌀국수 부대찌개 해장국 칼국수 호떡 붕어빵 오니츠카타이거 무지 돈돈 세리아 쓰리코인즈 니시마츠야 북오프 세컨드스트리트 리사이클샵 사이제리야 토리키조쿠 마루가메
      코메다 모스버거 하마스시 호라이 넷카페 만화카페 코인세탁 코인빨래방 스티커사진 프리쿠라 브런치카페 모닝세트 숙소`),
    topics:
      splitWords(`미용실 미장원 헤어샵 이발소 네일 네일샵 속눈썹 마사지 부동산 식당 음식점 밥집 한식
      카페 디저트 빵집 술집 이자카야 고깃집 야키니쿠 치킨 삼겹살 떡볶이 김밥 분식 국밥 냉면 족발 짜장면 짬뽕 순두부
      김치 반찬 라멘 우동 소바 초밥 스시 돈가스 규카츠 카레 장어덮밥 다코야키 오코노미야키 쿠시카츠 야키토리 브런치
      마트 슈퍼 정육점`),
    products:
      splitWords(`분유 액상분유 이유식 기저귀 젖병 물티슈 실내화 학용품 생리대 선크림 체온계 쌀 고춧가루 고추장 된장
      쌈장 참기름 들기름 액젓 깻잎 배추 미역 당면 떡 만두 라면 신라면 소주 막걸리 사케 위스키 과자 고기 과일
      곤약젤리 도쿄바나나 로이스 킷캣 말차과자 미숫가루 어묵 순대 떡국떡 콩나물 부침가루`),
  },
} satisfies Record<string, IntentWords>;

export type IntentTarget = keyof typeof INTENT_WORDS;
export const INTENT_TARGETS = Object.keys(INTENT_WORDS) as IntentTarget[];

/** These phrase a request to any destination, and are not its topic. */
export const REQUEST_WORDS = splitWords(
  "구함 구해요 구합니다 드려요 드림 팔기 가게 매장 전문점 같이 같이할 하실분 가실분 사람",
);

/** Places has no category for these, so its link is only a suggestion. */
export const OTHER_VENUES =
  splitWords(`꽃집 안경점 세탁소 빨래방 헬스장 노래방 사진관 학원 교회 성당 여행사 동물병원
  한의원 행정서사 변호사 세무사 이삿짐센터 도서관 주차장 체육관 영화관 우체국 주유소 수선집 구둣방 공유오피스 코인주차장`);
