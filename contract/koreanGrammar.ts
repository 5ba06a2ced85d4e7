import { combineCharacter, disassembleCompleteCharacter, hasBatchim } from "es-hangul";

export const PARTICLE =
  "에서[는도]?|에[는도게]?|으?로|이?랑|까지|부터|한테|하고|보다|처럼|[은는이가을를와과의도만]";
/** These particles agree with the noun's last sound, so 치과 is not 치 + 과. */
const AFTER_CONSONANT = /^(?:[은이을과]|으로|이랑)$/;
const AFTER_VOWEL = /^[는가를와랑]$/;

/** Verb endings that are rarely the last syllables of a noun. */
const ENDING =
  "(?:[았었겠]?(?:[어아에나가까세]|[은을][가까]|는데)?요|[았었겠]?(?:습?니[다까]|는데)|[았었]을|으?려[면고]|[어아]야|는|죠)";
const AMBIGUOUS_ENDING = "(?:[어아]?서|으?면|[기고지게다은을어아야음])";
/** Verbs that only turn a noun into a predicate: 개통하려면, 열나요, 어디예요. */
const LIGHT_VERB = `(?:[하해했할한합되돼됐된될됩나났납있없이예인입]${ENDING}|하[기고면다]|해[서야]?|[했됐났있없][어을]?|[할한된될돼])`;

const NOUN_SUFFIXES = [
  new RegExp(`^(.+?)(${LIGHT_VERB})$`),
  new RegExp(`^(.+?)(${PARTICLE})$`),
  // 난바역, 아이들, 아기용.
  /^(..+)([역점들용쪽])$/,
];
/** 폐건전지, 헌옷. */
const NOUN_PREFIX = /^(?:폐(?=..)|[헌빈](?=.))/;
const VERB_ENDING = new RegExp(`(?!^)(?:${ENDING}|${AMBIGUOUS_ENDING})$`);

const QUESTION_WORD =
  "(?:어디|어딨|어떻|어떡|어케|어캐|어떤|어느|언제|얼마|무엇|무슨|누구|뭐|뭔|뭘|몇).*|왜";
/** Every search is about Osaka and Japan. */
const GENERIC_NOUN =
  "방법|법|곳|데|때|것|거|수|좀|제일|근처|주변|가까운|좋은|추천|정보|관련|가능|필요|궁금|오사카|일본|중|후|시|및|혹시|그냥|너무|진짜|많이|갑자기|빨리|꼭|잘|안|못";
const GENERIC_VERB = `(?:[가갈사살파타싶좋찾주]|알려주)${ENDING}|알려줘?|가고|싶[어다은]|[갈살사가]|[되하]나|인데요?|(?:해야|하면)(?:[할돼됨함]|[되하][는나]요?)|날(?=때)`;
const STOP_WORD = new RegExp(
  `^(?:${QUESTION_WORD}|(?:${GENERIC_NOUN})(?:${PARTICLE}|${LIGHT_VERB})?|(?:${LIGHT_VERB}|${GENERIC_VERB})(?:방법|[법곳때거데])?)$`,
);

/** These only look like a stop word with a particle: 안과 is not 안 + 과. */
const STOP_WORD_HOMOGRAPH = /^(?:안과|수도|수은|중도|법랑)$/;

/** The vowels that a stem's last vowel contracts to before 아 or 어: 버리 + 어 is 버려. */
const CONTRACTED_VOWELS: Record<string, string[]> = {
  ㅣ: ["ㅕ"],
  ㅜ: ["ㅜㅓ"],
  ㅗ: ["ㅗㅏ"],
  ㅡ: ["ㅏ", "ㅓ"],
};
/** Endings that join a stem's last syllable: 버린, 버릴, 버림, 버립니다. */
const ENDING_CONSONANTS = ["ㄴ", "ㄹ", "ㅁ", "ㅂ"];
const PAST_TENSE_CONSONANT = "ㅆ";

/** Whether `word` only phrases a question, and names nothing to search for. */
export function isStopWord(word: string): boolean {
  return STOP_WORD.test(word) && !STOP_WORD_HOMOGRAPH.test(word);
}

function canFollow(noun: string, suffix: string): boolean {
  if (!/[가-힣]$/.test(noun)) return true;
  return !(hasBatchim(noun) ? AFTER_VOWEL : AFTER_CONSONANT).test(suffix);
}

/** Returns what remains of `word` as each affix is removed: 난바역에서 gives 난바역 and 난바. */
export function listNounStems(word: string): string[] {
  const stems = [];
  let stem = word;
  for (const pattern of NOUN_SUFFIXES) {
    const [, noun, suffix] = pattern.exec(stem) ?? [];
    if (!noun || !suffix || !canFollow(noun, suffix)) continue;
    stem = noun;
    stems.push(stem);
  }
  return NOUN_PREFIX.test(stem) ? [...stems, stem.replace(NOUN_PREFIX, "")] : stems;
}

export function hasVerbEnding(word: string): boolean {
  return VERB_ENDING.test(word);
}

/** Returns the stems that `word` may be a conjugation of. Those of 버렸어요 include 버리. */
export function listVerbStems(word: string): string[] {
  const stem = word.replace(VERB_ENDING, "");
  const syllable = disassembleCompleteCharacter(stem.slice(-1));
  if (!syllable) return [];
  const { choseong, jungseong, jongseong } = syllable;
  if (!["", PAST_TENSE_CONSONANT, ...ENDING_CONSONANTS].includes(jongseong)) return [stem];
  const originalVowels = Object.keys(CONTRACTED_VOWELS).filter((vowel) =>
    CONTRACTED_VOWELS[vowel]?.includes(jungseong),
  );
  const lastSyllables = [
    ...[jungseong, ...originalVowels].map((vowel) => combineCharacter(choseong, vowel)),
    // A stem loses its final ㄹ before ㄴ: 만들 + 는 is 만드는.
    combineCharacter(choseong, jungseong, "ㄹ"),
  ];
  return [...new Set([stem, ...lastSyllables.map((last) => stem.slice(0, -1) + last)])];
}

/** Returns how the conjugations of the verb `stem` begin: 버리, 버린, 버릴, 버림, 버립, 버려 and 버렸. */
export function listConjugations(stem: string): string[] {
  const syllable = disassembleCompleteCharacter(stem.slice(-1));
  if (!syllable || !["", "ㄹ"].includes(syllable.jongseong)) return [stem];
  const { choseong, jungseong } = syllable;
  const lastSyllables = [
    ...["", ...ENDING_CONSONANTS].map((final) => combineCharacter(choseong, jungseong, final)),
    ...(CONTRACTED_VOWELS[jungseong] ?? [jungseong]).flatMap((vowel) =>
      ["", PAST_TENSE_CONSONANT].map((final) => combineCharacter(choseong, vowel, final)),
    ),
  ];
  return [...new Set(lastSyllables)].map((last) => stem.slice(0, -1) + last);
}
