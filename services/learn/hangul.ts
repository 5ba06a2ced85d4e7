import { type AccentPhrase, parseSpoken } from "./spoken";

// Spelled by sound and not by Korea's loanword rules, which would turn キン and ギン both into 긴.
const SOUNDS = `
  ア아 イ이 ウ우 エ에 オ오 カ카 キ키 ク쿠 ケ케 コ코 ガ가 ギ기 グ구 ゲ게 ゴ고
  サ사 シ시 ス스 セ세 ソ소 ザ자 ジ지 ズ즈 ゼ제 ゾ조 タ타 チ치 ツ츠 テ테 ト토 ダ다 デ데 ド도
  ナ나 ニ니 ヌ누 ネ네 ノ노 ハ하 ヒ히 フ후 ヘ헤 ホ호 バ바 ビ비 ブ부 ベ베 ボ보
  パ파 ピ피 プ푸 ペ페 ポ포 マ마 ミ미 ム무 メ메 モ모 ヤ야 ユ유 ヨ요 ラ라 リ리 ル루 レ레 ロ로 ワ와
  キャ캬 キュ큐 キョ쿄 ギャ갸 ギュ규 ギョ교 シャ샤 シュ슈 ショ쇼 ジャ쟈 ジュ쥬 ジョ죠
  チャ챠 チュ츄 チョ쵸 ニャ냐 ニュ뉴 ニョ뇨 ヒャ햐 ヒュ휴 ヒョ효 ビャ뱌 ビュ뷰 ビョ뵤
  ピャ퍄 ピュ퓨 ピョ표 ミャ먀 ミュ뮤 ミョ묘 リャ랴 リュ류 リョ료
  シェ셰 ジェ제 チェ체 ティ티 ディ디 ファ화 フィ휘 フェ훼 フォ훠 ー-`;

const SYLLABLES = new Map(
  SOUNDS.trim()
    .split(/\s+/)
    .map((pair) => [pair.slice(0, -1), pair.slice(-1)]),
);

// Conjoining jamo, which NFC folds into the open syllable before them.
const FINAL = { k: "\u11A8", n: "\u11AB", m: "\u11B7", p: "\u11B8", s: "\u11BA", ng: "\u11BC" };
const SYLLABLE_BREAK = "·";
const FINAL_AFTER_LONG_VOWEL = /-([\u11A8-\u11C2])/g;

/** Returns the final jamo for `kana`, which takes the place of articulation of the `next` kana. */
function getFinalConsonant(kana: "ン" | "ッ", next: string): string {
  const isNasal = kana === "ン";
  if (/^[カ-ゴ]/.test(next)) return isNasal ? FINAL.ng : FINAL.k;
  if (/^[バビブベボパピプペポマ-モ]/.test(next)) return isNasal ? FINAL.m : FINAL.p;
  // A Korean reader would carry ㄴ over to a following vowel or ㅎ: 지칸오 as 지카노, 민효 as 미뇨.
  if (isNasal && /^[アイウエオヤユヨワハヒフヘホ]/.test(next)) return FINAL.ng;
  // Every nasal assimilates with an adjacent ㄹ: 칸리 is read 칼리, and 캉리 is read 캉니.
  if (isNasal && /^[ラ-ロ]/.test(next)) return FINAL.n + SYLLABLE_BREAK;
  return isNasal ? FINAL.n : FINAL.s;
}

function spell({ morae }: AccentPhrase): string {
  return morae
    .map(({ kana }, index) =>
      kana === "ン" || kana === "ッ"
        ? getFinalConsonant(kana, morae[index + 1]?.kana ?? "")
        : (SYLLABLES.get(kana) ?? kana),
    )
    .join("")
    .replace(FINAL_AFTER_LONG_VOWEL, "$1-")
    .normalize("NFC");
}

/** How a spoken form sounds, for someone who reads only Hangul. A hyphen holds the vowel. */
export function hangulOf(spoken: string): string {
  return parseSpoken(spoken)
    .map(({ phrases, question }) => phrases.map(spell).join(" ") + (question ? "?" : ""))
    .join(", ");
}
