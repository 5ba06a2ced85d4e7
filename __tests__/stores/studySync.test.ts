import AsyncStorage from "@react-native-async-storage/async-storage";

import { getRanking, getStudyChanges } from "@/contract/study";
import { useAccountStore } from "@/stores/account/account";
import { createQuizStore } from "@/stores/learn/quiz";
import { recordAttempt, useStudyStore } from "@/stores/learn/study";
import { studyChannel } from "@/stores/learn/studySync";
import { setUpTestServer } from "@/test-utils/server";
import {
  createAttempt,
  createThreeYearState,
  submitCorrectAttempts,
  THREE_YEARS_IN_DAYS,
} from "@/test-utils/study";

const server = setUpTestServer();
let member;

beforeEach(async () => {
  member = await server.newMember();
  await useStudyStore.erase();
  await reloadStore();
  useAccountStore.setState({ account: member });
});

async function reloadStore() {
  const onError = jest.fn();
  await useStudyStore.load(onError);
  expect(onError).not.toHaveBeenCalled();
}

const getLocalProgress = () => useStudyStore.getState().progress;
const getScore = async () => (await member.call(getRanking)).me?.correct_count ?? 0;

async function getServerProgress() {
  const { words, days } = await member.call(getStudyChanges, { query: {} });
  return { words, days };
}

async function syncWithLostResponse() {
  const sync = studyChannel.sync(async (endpoint, request) => {
    await member.call(endpoint, request);
    throw new Error("connection reset");
  });
  await expect(sync).rejects.toThrow("connection reset");
}

test("a round with 7 correct answers, each tapped 3 times and synced 3 times, scores 7", async () => {
  const quiz = createQuizStore({ mode: "reading", source: { kind: "random" } }).getState();
  quiz.questions.forEach(({ word, options }, index) => {
    const option = index < 7 ? word : options.find(({ id }) => id !== word.id);
    for (let tap = 0; tap < 3; tap++) quiz.selectOption(option);
    for (let tap = 0; tap < 3; tap++) quiz.advanceQuestion();
  });
  await syncWithLostResponse();
  await syncWithLostResponse();
  await studyChannel.sync(member.call);
  expect(await getScore()).toBe(7);
});

test("a batch resent after a lost response and a restart applies once", async () => {
  recordAttempt(createAttempt({ correct: false }));
  await syncWithLostResponse();
  await reloadStore();
  recordAttempt(createAttempt());
  await studyChannel.sync(member.call);
  expect(getLocalProgress().words[1]).toMatchObject({ miss_count: 1, correct_run: 1 });
});

test("an answer recorded during a request is synced in the same run", async () => {
  const sendRequest = jest.fn(member.call).mockImplementationOnce((endpoint, request) => {
    recordAttempt(createAttempt());
    return member.call(endpoint, request);
  });
  recordAttempt(createAttempt());
  await studyChannel.sync(sendRequest);
  expect(await getScore()).toBe(2);
  expect(studyChannel.hasUnsyncedChanges()).toBe(false);
});

test("a new phone restores the error note and study days", async () => {
  await submitCorrectAttempts(member, 2, {
    correct: false,
    answered_at: "2026-01-05T15:00:00.000Z",
  });
  await studyChannel.sync(member.call);
  expect(getLocalProgress()).toMatchObject({
    words: { 1: { miss_count: 2, correct_run: 0, last_missed_at: "2026-01-05T15:00:00.000Z" } },
    days: { "2026-01-06": { questions: 2, correct: 0 } },
  });
});

test("a guest's attempts are added to the account without being ranked", async () => {
  await submitCorrectAttempts(member, 1);
  useAccountStore.setState({ account: null });
  recordAttempt(createAttempt());
  await studyChannel.sync(member.call);
  expect(getLocalProgress().words[1].correct_run).toBe(2);
  expect(await getScore()).toBe(1);
});

test("a restart keeps the progress of a batch that got no response", async () => {
  recordAttempt(createAttempt({ correct: false }));
  await syncWithLostResponse();
  recordAttempt(createAttempt());
  const expectedProgress = getLocalProgress();
  await reloadStore();
  expect(getLocalProgress()).toEqual(expectedProgress);
});

describe("after three years of 100 answers a day", () => {
  let state;

  async function measureAnswerWriteLength() {
    await reloadStore();
    AsyncStorage.setItem.mockClear();
    recordAttempt(createAttempt());
    await useStudyStore.saved();
    return AsyncStorage.setItem.mock.calls.map(([, value]) => value).join("").length;
  }

  beforeAll(() => {
    state = createThreeYearState({ as_guest: true });
  });
  beforeEach(() => useStudyStore.setState(state));

  test("a guest's answer writes under 20 KB", async () => {
    useAccountStore.setState({ account: null });
    expect(await measureAnswerWriteLength()).toBeLessThan(20_000);
  });

  test("a synced member's answer writes under 1 KB", async () => {
    await studyChannel.sync(member.call);
    expect(await measureAnswerWriteLength()).toBeLessThan(1000);
  });
});

describe.each([
  ["guest", true, 300_000],
  ["member", false, 600_000],
])("three unsynced years of 100 answers a day as a %s", (_, as_guest, maxBytes) => {
  let state;
  beforeAll(() => {
    state = createThreeYearState({ as_guest });
  });
  beforeEach(() => useStudyStore.setState(state));

  test(`are stored in under ${maxBytes} bytes`, async () => {
    await useStudyStore.saved();
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    const byteCount = Buffer.byteLength(entries.map(([, value]) => value).join(""));
    expect(byteCount).toBeLessThan(maxBytes);
  });

  test("load after a restart with every study day", async () => {
    await reloadStore();
    expect(Object.keys(getLocalProgress().days)).toHaveLength(THREE_YEARS_IN_DAYS);
    expect(getLocalProgress()).toEqual(state.progress);
  });

  test("reach the server exactly once despite a lost response", async () => {
    await syncWithLostResponse();
    await studyChannel.sync(member.call);
    expect(await getServerProgress()).toEqual(state.progress);
    expect(getLocalProgress()).toEqual(state.progress);
  });
});
