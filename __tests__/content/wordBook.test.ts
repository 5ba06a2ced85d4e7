import { CHECKLIST_STEPS } from "@/content/checklists/lists";
import { WASTE_ITEM_ID_BY_WORD, WORD_IDS_BY_STEP } from "@/content/learning/wordLinks";
import { getWords, WORDS } from "@/content/learning/words";
import { WASTE_ITEMS } from "@/content/waste/items";
import { getPitchAccent } from "@/services/learn/pitchAccent";
import { listExamples, listRelatedSteps } from "@/services/learn/wordRelations";

const findWord = (ja) => WORDS.find((word) => word.ja === ja);

test("the morae under a pitch line spell the word's reading", () => {
  for (const word of WORDS) {
    const { morae } = getPitchAccent(word);
    expect(morae.map(({ kana }) => kana).join("")).toBe(word.reading);
  }
});

test.each([
  ["箸", "HL", 1],
  ["鍵", "LH", 2],
  ["風邪", "LH", 0],
  ["救急車", "LHHLL", 3],
])("%s has the pitch %s and nucleus %i", (ja, expectedPitch, expectedNucleus) => {
  const { morae, nucleus } = getPitchAccent(findWord(ja));
  const pitch = morae.map(({ isHigh }) => (isHigh ? "H" : "L")).join("");
  expect([pitch, nucleus]).toEqual([expectedPitch, expectedNucleus]);
});

test("every errand with words is a checklist step", () => {
  const stepIds = CHECKLIST_STEPS.map(({ id }) => id);
  expect(Object.keys(WORD_IDS_BY_STEP).filter((id) => !stepIds.includes(id))).toEqual([]);
});

test("an errand lists distinct existing words", () => {
  for (const wordIds of Object.values(WORD_IDS_BY_STEP))
    expect(new Set(getWords(wordIds)).size).toBe(wordIds.length);
});

test("a word's waste item has the word's meaning in its name", () => {
  for (const word of WORDS.filter(({ id }) => id in WASTE_ITEM_ID_BY_WORD)) {
    const item = WASTE_ITEMS.find(({ id }) => id === WASTE_ITEM_ID_BY_WORD[word.id]);
    expect(item.name_ko).toContain(word.ko);
  }
});

test("a word's first errand is the one that is about it", () => {
  expect(listRelatedSteps(findWord("銀行"))[0].id).toBe("bank-account");
});

test("a word's examples are the sentences that contain it", () => {
  expect(listExamples(findWord("敷金")).map(({ ja }) => ja)).toEqual([
    "敷金はいつ返ってきますか。",
  ]);
});
