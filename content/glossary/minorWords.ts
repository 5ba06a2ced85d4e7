import { STATIONS } from "@/content/places/stations";
import { listKoreanWardNames, WARDS } from "@/content/wards";
import { listNounStems } from "@/contract/koreanGrammar";

import { splitWords } from "./intentWords";
import { isKnownWord } from "./vocabulary";
import { isLikelyNoun } from "./wordForms";

const FILLER_WORDS = new Set(
  splitWords(`우리 동네 저희 제가 내가 나는 요즘 보통 대충 그럼 근데 일단 당장 방금 바로 다시 계속 자꾸 항상
    아직 벌써 미리 직접 싸 싸요 싼 싼곳 싼데 싼거 싸게 저렴한 유명한 괜찮은 쉬운 쉽게 간단한 가장 인기 후기 꿀팁 총정리 종류 차이
    추천템 필수템 리스트 목록 순서 며칠 사용법 vs 받나요 받는지 심함 심해요 한달 문여는 여는 젤 빠른 빠른거 적당 가성비
    전에 후에 가는길 왜이렇게 쓸수 할수 어때 어때요 해도돼 해도돼요 내는 떼는 받아
    없이 다쓴 같아 같은 같은거 너무 해보기 명당 예쁜 이쁜 심해 좋아하는 할말 만들고 챙기기 알아보기 가볼만한 모음 달라고 보러 하러 보는 사러 관해 대해 대한 위한 정도
    할때 탈때 갈때 볼때 좋아 좋아요 좋을까 좋은 나아 됐을때 됐어요 정보
    나요 어요 났어 나옴 옴 걸림 당함 나와 걸려 비싸 비쌈 데리고 모시고 많아 잘못 충분 충분해 ㅠ ㅠㅠ ㅜ ㅜㅜ`),
);
/** Verbs that fit any topic, with any ending of a question: 내야 하나, 얼마나 걸려, 안 와요. */
const FILLER_VERB = new RegExp(
  "^(?:[안못](?![줘줄]))?(?:[가갈갔오와올왔내낼냈사살봐볼줘줄써쓸들떼말같있없되]|나[오와왔]|걸[리려렸]|비싸|괜찮)" +
    "(?:[어아]?(?:야(?:[돼됨함지해]|돼요|해요|[하되]나요?)?|도(?:[돼됨]|돼요|되나요?)?|요)|[어아]|나요?|까요?|는[데지]|은데|으?면|만한)$",
);

const MODIFIER_WORDS = new Set(
  splitWords(`지금 오늘 내일 이번 다음 아침 저녁 밤 새벽 야간 주말 평일
    유학생 학생 대학생 교환학생 직장인 회사원 여행객 관광객 와이프 남친 여친 남자 여자 어른 성인
    남편 아내 배우자 부모님 엄마 아빠 혼자 외국인 한국인 한국 한국어 일본어 국제 무료 공짜
    신청 가입 신고 접수 등록 발급 변경 갱신 해지 설치 대여 예약 수수료 요금 비용 가격 할인 시간
    마지막 마지막날 첫날 반나절 점심 토요 일요 초보 왕초보 봄 여름 가을 겨울 올해 작년 내년 입장 입장료 영업시간 시간표 기간 기한 서류 사이트 장소
    여행자 첫째 둘째 셋째 시부모님 친정엄마 준비 문의 쓰기 만들기 위치 연락처 이내 이후`),
);
const CHILD_WORD =
  /^(?:우리)?(?:아이|애|[두세]돌|키즈|아기|애기|아가|딸|아들|어린이|유아|신생아|돌아기|돌쟁이|초딩|\d살|\d+개월)들?(?:[이가은는도]|이?랑|한테)?$/;
const SETTING_WORDS = new Set([
  ...splitWords("시내 편의점 지하철 전철 호텔 숙소 학교 회사 여행 워홀 주재원 가족 우리집"),
  ...STATIONS.flatMap(({ name_ko, aliases }) => [name_ko, ...aliases]),
  ...WARDS.flatMap(listKoreanWardNames),
]);
/** Endings of casual speech and of adverbs: 심함, 울림, 꺼줘, 완전히. */
const CASUAL_PREDICATE = /.[함됨림짐옴줌줘해돼져려냐까나히할갈던]$/;
/** 39도, 1월, 3살, n2. */
const QUANTITY = /^(?:\d+(?:[도월일살세시분명개년인]|개월|학년|시간)|n[1-5])$/;

/** Home's loose matches ignore it. It is not a stop word, since it can narrow a search of posts. */
export function isFillerWord(word: string): boolean {
  return FILLER_WORDS.has(word) || (FILLER_VERB.test(word) && !isKnownWord(word));
}

/** Whether `word` is likely a verb, an adjective or an adverb. */
export function isPredicate(word: string): boolean {
  return !isLikelyNoun(word) || (CASUAL_PREDICATE.test(word) && !isKnownWord(word));
}

export function isChildWord(word: string): boolean {
  return CHILD_WORD.test(word);
}

/** Whether `word` usually says where a topic arises, as in 우메다 쇼핑 and 편의점 택배. */
export function isSettingWord(word: string): boolean {
  return SETTING_WORDS.has(word);
}

/** Whether `word` says when, with whom, how much or which errand, and so is rarely the topic. */
export function isModifier(word: string): boolean {
  return (
    [word, ...listNounStems(word)].some((noun) => MODIFIER_WORDS.has(noun)) ||
    isChildWord(word) ||
    QUANTITY.test(word)
  );
}
