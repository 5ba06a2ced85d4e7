import {
  createDraftFromPost,
  createEmptyDraft,
  postDraftSchema,
} from "@/services/community/postDraft";
import { messagesByField } from "@/services/ui/fieldErrors";

function parseDraft(board, fields) {
  const draft = { ...createEmptyDraft(board), title: "제목", body: "본문", meet_place: "난바" };
  return postDraftSchema.safeParse({ ...draft, ...fields });
}

test.each([
  [79, true],
  [80, false],
  [0, false],
])("a title of %i syllables and a flag emoji has validity %s", (syllableCount, expected) => {
  expect(parseDraft("qa", { title: `${"가".repeat(syllableCount)}🇯🇵` }).success).toBe(expected);
});

test.each(["5000", "５，０００", "¥5,000", "5000엔"])(
  "the price %s parses as 5000",
  (price_yen) => {
    expect(parseDraft("trade", { price_yen }).data.price_yen).toBe(5000);
  },
);

test("a meetup's date and time are combined in Japan time", () => {
  const { data } = parseDraft("meetup", { meet_date: "2027-03-01", meet_at: "19:30" });
  expect(data.meet_at).toBe("2027-03-01T19:30:00+09:00");
});

test.each([
  [{ meet_date: "", meet_at: "19:00" }, ["meet_date"]],
  [{ meet_date: "2027-03-01", meet_at: "저녁 12시" }, ["meet_at"]],
  [{ meet_date: "", meet_at: "" }, ["meet_at", "meet_date"]],
])("the meetup fields %j have errors at %j", (fields, expected) => {
  expect(Object.keys(messagesByField(parseDraft("meetup", fields).error))).toEqual(expected);
});

test("editing a meetup splits meet_at into a Japan date and time", () => {
  const draft = createDraftFromPost({ board: "meetup", meet_at: "2027-02-28T23:30:00.000Z" });
  expect(draft).toMatchObject({ meet_date: "2027-03-01", meet_at: "08:30" });
});

test("editing a free item keeps the price 0", () => {
  expect(createDraftFromPost({ board: "trade", price_yen: 0 }).price_yen).toBe("0");
});

test("a job draft requires the six things that the law does", () => {
  expect(Object.keys(messagesByField(parseDraft("job", {}).error))).toEqual([
    "wage_text",
    "job_duties",
    "workplace",
    "employer_name",
    "employer_address",
    "employer_contact",
  ]);
});

test.each([
  [" ", null],
  ["６명", 6],
  ["1,000", 1000],
])("the capacity %p parses as %p", (capacity, expected) => {
  const fields = { meet_date: "2027-03-01", meet_at: "19:30", capacity };
  expect(parseDraft("meetup", fields).data.capacity).toBe(expected);
});

test("an announcement needs none of its board's extras", () => {
  expect(parseDraft("trade", { isAnnouncement: true }).success).toBe(true);
});
