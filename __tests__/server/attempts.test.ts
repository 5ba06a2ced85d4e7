import { getRanking, getStudyChanges, submitAttempts } from "@/contract/study";
import { aggregateAttempts } from "@/contract/studyProgress";
import { getResultCode, setUpTestServer } from "@/test-utils/server";
import { createAttempt, createAttempts, submitCorrectAttempts } from "@/test-utils/study";

const NOW = "2027-01-13T12:00:00+09:00";
const TODAY = { answered_at: NOW };

const server = setUpTestServer();
let member;

beforeEach(async () => {
  server.clock.set(NOW);
  member = await server.newMember();
});

async function getScore() {
  return (await member.call(getRanking)).me?.correct_count ?? 0;
}

test("7 correct answers, each repeated 3 times in 3 concurrent requests, score 7", async () => {
  const round = [...createAttempts(7, TODAY), ...createAttempts(3, { ...TODAY, correct: false })];
  const body = { attempts: [...round, ...round, ...round] };
  await Promise.all([1, 2, 3].map(() => member.call(submitAttempts, { body })));
  expect(await getScore()).toBe(7);
});

test("attempt ids are scoped to the member", async () => {
  const body = { attempts: [createAttempt(TODAY)] };
  await (await server.newMember()).call(submitAttempts, { body });
  await member.call(submitAttempts, { body });
  expect(await getScore()).toBe(1);
});

test.each([
  ["2027-01-10T14:59:59.999Z", 0],
  ["2027-01-10T15:00:00.000Z", 1],
])("an attempt answered at %s adds %i to the week of January 11", async (answered_at, expected) => {
  await submitCorrectAttempts(member, 1, { answered_at });
  expect(await getScore()).toBe(expected);
});

test("the score resets at Monday 00:00 Japan time", async () => {
  await submitCorrectAttempts(member, 3, TODAY);
  server.clock.set("2027-01-17T23:59:00+09:00");
  expect(await getScore()).toBe(3);
  server.clock.set("2027-01-18T00:00:00+09:00");
  expect(await getScore()).toBe(0);
});

test("an attempt dated in the future counts as now", async () => {
  const { days } = await submitCorrectAttempts(member, 1, { answered_at: "2030-01-01T00:00:00Z" });
  expect(Object.keys(days)).toEqual(["2027-01-13"]);
  expect(await getScore()).toBe(1);
});

test("guest attempts count as study but are not ranked", async () => {
  const { days } = await submitCorrectAttempts(member, 2, { ...TODAY, as_guest: true });
  expect(days).toEqual({ "2027-01-13": { questions: 2, correct: 2 } });
  expect(await getScore()).toBe(0);
});

test("attempts past the 2,000th of a day are not ranked", async () => {
  for (const count of [1000, 995, 10, 10]) await submitCorrectAttempts(member, count, TODAY);
  expect(await getScore()).toBe(2000);
});

test("GET /study returns only what changed after `since`", async () => {
  const { revision: since } = await submitCorrectAttempts(member, 1, { ...TODAY, word_id: 1 });
  await submitCorrectAttempts(member, 1, { ...TODAY, word_id: 2 });
  const { words } = await member.call(getStudyChanges, { query: { since } });
  expect(Object.keys(words)).toEqual(["2"]);
});

test.each([{ word_id: 0 }, { word_id: 201 }, { mode: "writing" }, { answered_at: "today" }])(
  "an attempt with %j is skipped, and the rest of its batch is applied",
  async (overrides) => {
    const attempts = [createAttempt({ ...TODAY, ...overrides }), ...createAttempts(2, TODAY)];
    await member.call(submitAttempts, { body: { attempts } });
    expect(await getScore()).toBe(2);
  },
);

test("a batch of only invalid attempts is acknowledged", async () => {
  expect((await submitCorrectAttempts(member, 1, { word_id: 0 })).words).toEqual({});
});

test("a summary is applied without its invalid words and days", async () => {
  const word = { miss_count: 0, correct_run: 1, last_missed_at: null };
  const day = { questions: 1, correct: 1 };
  const summary = {
    id: createAttempt().id,
    words: { 0: word, 1: word },
    days: { "2027-01-12": day, "2201-01-01": day },
  };
  const { words, days } = await member.call(submitAttempts, { body: { summary, attempts: [] } });
  expect({ words, days }).toEqual({
    words: { 1: expect.objectContaining(word) },
    days: { "2027-01-12": day },
  });
});

test("a guest can't submit attempts", async () => {
  expect(await getResultCode(submitCorrectAttempts(server.guest, 1))).toBe("sign_in_required");
});

describe("answers count in `answered_at` order", () => {
  const LAST_WEEK = { answered_at: "2027-01-06T12:00:00+09:00" };

  test("earlier correct answers that arrive after a miss start no run", async () => {
    await submitCorrectAttempts(member, 1, { ...TODAY, correct: false });
    const { words } = await submitCorrectAttempts(member, 2, LAST_WEEK);
    expect(words[1].correct_run).toBe(0);
  });

  test("an earlier miss that arrives last does not end the run", async () => {
    await submitCorrectAttempts(member, 2, TODAY);
    const { words } = await submitCorrectAttempts(member, 1, { ...LAST_WEEK, correct: false });
    expect(words[1].correct_run).toBe(2);
  });

  test("a guest's summary of earlier correct answers starts no run", async () => {
    await submitCorrectAttempts(member, 1, { ...TODAY, correct: false });
    const summary = { id: createAttempt().id, ...aggregateAttempts(createAttempts(2, LAST_WEEK)) };
    const { words } = await member.call(submitAttempts, { body: { summary, attempts: [] } });
    expect(words[1].correct_run).toBe(0);
  });

  test("a miss dated in the future does not outrank later answers", async () => {
    await submitCorrectAttempts(member, 1, { answered_at: "2030-01-01T00:00:00Z", correct: false });
    const answered_at = "2027-01-14T12:00:00+09:00";
    server.clock.set(answered_at);
    const { words } = await submitCorrectAttempts(member, 2, { answered_at });
    expect(words[1].correct_run).toBe(2);
  });
});
