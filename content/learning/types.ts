export interface Clip {
  /** Katakana as pronounced, with accents, devoicing and breaks: see docs/learning-content.md. */
  spoken: string;
  /** The clip's file name in assets/audio. */
  audio_file: string;
}

/** A piece of Japanese that the app can show, gloss and play. */
export interface Utterance extends Clip {
  ja: string;
  /** `ja` with its kanji spelled in hiragana; katakana and punctuation stay as they are. */
  reading: string;
  ko: string;
}

export interface Labelled<Id extends string> {
  id: Id;
  label: string;
}

export type WordTopic =
  "housing" | "ward_office" | "hospital" | "shops" | "transport" | "work" | "food";

export interface Word extends Utterance {
  id: number;
  topic: WordTopic;
}

export type Situation =
  | "hospital"
  | "real_estate"
  | "government"
  | "salon"
  | "phone"
  | "shopping"
  | "transport"
  | "other";

export interface Sentence extends Utterance {
  id: number;
  situation: Situation;
}

export function isSentence(clip: Clip): clip is Sentence {
  return "situation" in clip;
}

export interface Phrase extends Utterance {
  id: number;
  /** When and to whom to say it, in Korean. */
  note: string;
  /** Whether it is Osaka dialect. */
  dialect: boolean;
}

export type HelpGroup =
  | "call_119"
  | "ask_for_help"
  | "symptoms"
  | "child"
  | "allergies"
  | "police"
  | "evacuation"
  | "shelter";

export interface HelpCard extends Utterance {
  id: number;
  group: HelpGroup;
}
