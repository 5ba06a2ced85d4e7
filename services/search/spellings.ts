import { disassemble, getChoseong } from "es-hangul";
import { toRomaji } from "wanakana";

/** A way to type a text. Both the text and the search key are converted, then compared. */
export type Spelling = {
  /** Which search keys may be typed this way. */
  keys: RegExp;
  convert: (folded: string) => string;
  /** A shorter key must stand at the start of a word, or it would be found all over. */
  midWordFrom: number;
};

/** Loanword sounds, which wanakana would spell kana by kana: ソファ as "sofua". */
// prettier-ignore
const LOAN_SOUNDS = {
  ふぁ: "fa", ふぃ: "fi", ふぇ: "fe", ふぉ: "fo", てぃ: "ti", でぃ: "di", うぃ: "wi", うぇ: "we", うぉ: "wo",
};
// prettier-ignore
const TO_HEPBURN: Record<string, string> = {
  si: "shi", ti: "chi", tu: "tsu", hu: "fu", zi: "ji", sy: "sh", ty: "ch", zy: "j", jy: "j",
};

/** One form for the ways people romanize: reizouko, reizōko and reizoko; namba and nanba. */
function looseRomaji(folded: string): string {
  return folded
    .replace(/[ぁ-ゖ]+/g, (kana) => toRomaji(kana, { customRomajiMapping: LOAN_SOUNDS }))
    .replace(/[āīūēōâîûêô]/g, (long) => long.normalize("NFD").charAt(0))
    .replace(/[-'’ー]/g, "")
    .replace(/[sc]hu|[stz]i|[th]u|[stzj]y/g, (sound) => TO_HEPBURN[sound] ?? sound)
    .replace(/m(?=[bp])/g, "n")
    .replace(/ou/g, "o")
    .replace(/([aiueon])\1+/g, "$1");
}

export const AS_WRITTEN: Spelling = { keys: /./, convert: (folded) => folded, midWordFrom: 1 };

export const ROMAJI: Spelling = {
  // AA and AAA are batteries, not a long "a".
  keys: /^(?!aa+$)[a-zāīūēōâîûêô][-'’a-zāīūēōâîûêô]*$/,
  convert: looseRomaji,
  midWordFrom: 4,
};

export const INITIAL_CONSONANTS: Spelling = {
  keys: /^[ㄱ-ㅎ]+$/,
  // A keyboard fuses ㅂ and ㅅ typed in a row into ㅄ.
  convert: (folded) => disassemble(getChoseong(folded, { keepNonHangul: true })),
  midWordFrom: 3,
};
