import { splitWords } from "./intentWords";

/** Ignored by Home's loose matches. They are not stop words, since they can narrow a search of posts. */
export const FILLER_WORDS: ReadonlySet<string> = new Set(
  splitWords(`우리 동네 저희 제가 내가 나는 요즘 보통 대충 그럼 근데 일단 당장 방금 바로 다시 계속 자꾸 항상
    아직 벌써 미리 직접 싼 싸게 저렴한 유명한 괜찮은 쉬운 쉽게 간단한 가장 인기 후기 꿀팁 총정리 종류 차이
    나요 어요 났어 나옴 나와 나와요 왔어 왔어요 왔는데 옴 오나 오면 걸림 걸렸어 걸렸어요 걸렸는데 당함
    같아요 같은데 되는지 있는지 있나 ㅠ ㅠㅠ ㅜ ㅜㅜ`),
);

/** Words that say when, with whom or of what sort, and are rarely the topic: 아이랑 수족관. */
export const MODIFIER_WORDS: ReadonlySet<string> = new Set(
  splitWords(`지금 오늘 내일 이번 다음 아침 저녁 밤 새벽 야간 주말 평일 아이 아이랑 애 애들 아기 애기 어린이
    남편 아내 부모님 엄마 아빠 혼자 외국인 한국인 한국 한국어 국제 무료 공짜`),
);
