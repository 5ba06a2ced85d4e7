import { toKatakana } from "wanakana";

import { getAudioFile } from "./rows";
import type { Clip } from "./types";

export const KANA_SCRIPTS = ["hiragana", "katakana"] as const;
export type KanaScript = (typeof KANA_SCRIPTS)[number];

export interface Kana extends Clip {
  text: string;
}

interface KanaChart {
  title: string;
  /** Null is an empty cell. */
  rows: (Kana | null)[][];
}

const EMPTY_CELL = "・";

// Clips are numbered in this order, so a new sound goes at the end.
// prettier-ignore
const CHARTS = [
  { title: "기본", rows: [
    "あ い う え お", "か き く け こ", "さ し す せ そ", "た ち つ て と", "な に ぬ ね の", "は ひ ふ へ ほ",
    "ま み む め も", "や ・ ゆ ・ よ", "ら り る れ ろ", "わ ・ ・ ・ を", "ん ・ ・ ・ ・",
  ] },
  { title: "탁음·반탁음", rows: [
    "が ぎ ぐ げ ご", "ざ じ ず ぜ ぞ", "だ ぢ づ で ど", "ば び ぶ べ ぼ", "ぱ ぴ ぷ ぺ ぽ",
  ] },
  { title: "요음", rows: [
    "きゃ きゅ きょ", "しゃ しゅ しょ", "ちゃ ちゅ ちょ", "にゃ にゅ にょ", "ひゃ ひゅ ひょ", "みゃ みゅ みょ",
    "りゃ りゅ りょ", "ぎゃ ぎゅ ぎょ", "じゃ じゅ じょ", "びゃ びゅ びょ", "ぴゃ ぴゅ ぴょ",
  ] },
];

const HOMOPHONES: Record<string, string> = { を: "お", ぢ: "じ", づ: "ず" };

/** Each string is two kana that learners confuse, in the order in which they are drilled. */
export const LOOK_ALIKE_PAIRS: Record<KanaScript, readonly string[]> = {
  hiragana: ["あお", "さき", "さち", "いり", "はほ", "ぬめ", "ねれ", "われ", "るろ", "こに"],
  katakana: ["シツ", "ソン", "クケ", "クタ", "チテ", "ウワ", "スヌ", "コユ", "アマ", "フヲ"],
};

function getSpokenForm(hiragana: string): string {
  return toKatakana(HOMOPHONES[hiragana] ?? hiragana);
}

/** One clip for each sound, shared by both scripts. */
export const KANA_CLIPS: readonly Clip[] = CHARTS.flatMap(({ rows }) => rows)
  .flatMap((row) => row.split(" "))
  .filter((cell) => cell !== EMPTY_CELL && !HOMOPHONES[cell])
  .map((cell, index) => ({
    spoken: getSpokenForm(cell),
    audio_file: getAudioFile("kana", index + 1),
  }));

function createKana(cell: string, script: KanaScript): Kana | null {
  const spokenForm = getSpokenForm(cell);
  const clip = KANA_CLIPS.find(({ spoken }) => spoken === spokenForm);
  return clip ? { ...clip, text: script === "hiragana" ? cell : toKatakana(cell) } : null;
}

function createCharts(script: KanaScript): KanaChart[] {
  return CHARTS.map(({ title, rows }) => ({
    title,
    rows: rows.map((row) => row.split(" ").map((cell) => createKana(cell, script))),
  }));
}

export const KANA_CHARTS: Record<KanaScript, readonly KanaChart[]> = {
  hiragana: createCharts("hiragana"),
  katakana: createCharts("katakana"),
};

/** Returns the kana of `script` in chart order. */
export function listKana(script: KanaScript): Kana[] {
  return KANA_CHARTS[script].flatMap(({ rows }) => rows.flat()).filter((kana) => kana !== null);
}
