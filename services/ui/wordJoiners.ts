const WORD_JOINER = "\u2060";
const CHARACTER_BEFORE_BREAK = /[가-힣](?=[가-힣\w])|\w(?=[가-힣])/g;

/** Inserts U+2060 inside each Korean word of `text`, so that lines break only between words. */
export function insertWordJoiners(text: string): string {
  return text.replace(CHARACTER_BEFORE_BREAK, `$&${WORD_JOINER}`);
}
