import { getRanking } from "@/contract/study";
import { isKnown } from "@/services/learn/practice";
import { sumAnswers } from "@/services/learn/stats";
import { dropResponse, setUpSyncTests, syncInOrder } from "@/test-utils/syncDevice";

const { server, startGuestDevice, startMemberDevice } = setUpSyncTests();
let member, first, second;

beforeEach(async () => {
  member = await server.newMember();
  first = await startMemberDevice(member);
  second = await startMemberDevice(member);
});

test("practice answers from two devices add up in the study days", async () => {
  first.countPracticeAnswer(true);
  second.countPracticeAnswer(false);
  await syncInOrder(first, second, first);
  expect(sumAnswers(first.getProgress().days)).toEqual({ questionCount: 2, correctCount: 1 });
});

test("a practice answer counts once after a lost response", async () => {
  first.countPracticeAnswer(true);
  await first.sync(dropResponse);
  first.countPracticeAnswer(true);
  await syncInOrder(first, second);
  expect(sumAnswers(second.getProgress().days).questionCount).toBe(2);
});

test("only word answers are ranked", async () => {
  first.countPracticeAnswer(true);
  first.answerWord(1, true);
  await first.sync();
  expect((await member.call(getRanking)).me.correct_count).toBe(1);
});

test("a guest's practice result reaches the account's other device", async () => {
  const guest = await startGuestDevice();
  guest.recordPracticeResult("sentence/12", true);
  await guest.signIn(member);
  await syncInOrder(guest, second);
  expect(second.getRecords("practice_results").get("sentence/12").correct_run).toBe(1);
});

test.each([
  { isCorrect: true, expected: true },
  { isCorrect: false, expected: false },
])(
  "a known kana stays known after a guest's answer with isCorrect $isCorrect: $expected",
  async ({ isCorrect, expected }) => {
    first.recordPracticeResult("kana/あ", true);
    first.recordPracticeResult("kana/あ", true);
    const guest = await startGuestDevice();
    guest.recordPracticeResult("kana/あ", isCorrect);
    await guest.signIn(member);
    await syncInOrder(first, guest, second);
    expect(isKnown({ text: "あ" }, second.getRecords("practice_results"))).toBe(expected);
  },
);
