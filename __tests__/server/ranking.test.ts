import { deleteAccount } from "@/contract/account";
import { blockMember } from "@/contract/blocks";
import { suspendMember } from "@/contract/moderation";
import { getPreviousRanking, getRanking, submitAttempts } from "@/contract/study";
import { setUpTestServer } from "@/test-utils/server";
import { createAttempt, submitCorrectAttempts } from "@/test-utils/study";

const NOW = "2027-01-13T12:00:00+09:00";
const TODAY = { answered_at: NOW };

const server = setUpTestServer();

beforeEach(async () => {
  server.clock.set(NOW);
  await server.pool.query("truncate weekly_scores, score_histogram, closed_weeks cascade");
});

async function createRankedMember(score, attempt = TODAY) {
  const member = await server.newMember();
  await submitCorrectAttempts(member, score, attempt);
  return member;
}

/** Inserts `memberCount` members whose scores cycle from 1 to `maxScore`, all reached before `NOW`. */
async function insertScores(memberCount, maxScore) {
  await server.pool.query(
    `with inserted as (
       insert into users (id, email, nickname, nickname_key, created_at)
       select id, id, id, id, '2027-01-01' from (select gen_random_uuid() as id from generate_series(1, $1)) ids
       returning id)
     insert into weekly_scores (user_id, week_start, correct_count, reached_at)
     select id, '2027-01-11', 1 + row_number() over () % $2, '2027-01-12' from inserted`,
    [memberCount, maxScore],
  );
}

async function listNicknames() {
  return (await server.guest.call(getRanking)).items.map(({ nickname }) => nickname);
}

test("a guest gets ranks, nicknames and counts, highest first", async () => {
  const second = await createRankedMember(2);
  const first = await createRankedMember(5);
  expect(await server.guest.call(getRanking)).toEqual({
    items: [
      { rank: 1, user_id: first.id, nickname: first.nickname, correct_count: 5 },
      { rank: 2, user_id: second.id, nickname: second.nickname, correct_count: 2 },
    ],
    me: null,
  });
});

test("a tie goes to the count that reached the server first, regardless of answered_at", async () => {
  const first = await createRankedMember(3);
  const backdated = await createRankedMember(3, { answered_at: "2027-01-11T01:00:00+09:00" });
  expect(await listNicknames()).toEqual([first.nickname, backdated.nickname]);
});

test("a later wrong answer doesn't change the tie order", async () => {
  const first = await createRankedMember(3);
  const second = await createRankedMember(3);
  const attempts = [createAttempt({ ...TODAY, correct: false })];
  await first.call(submitAttempts, { body: { attempts } });
  expect(await listNicknames()).toEqual([first.nickname, second.nickname]);
});

test("a member outside the top 50 is ranked after earlier ties", async () => {
  await insertScores(120, 60);
  const member = await createRankedMember(10);
  const { items, me } = await member.call(getRanking);
  expect(items).toHaveLength(50);
  expect(me).toEqual({ rank: 103, nickname: member.nickname, correct_count: 10 });
});

test("own rank stays exact after concurrent score updates", async () => {
  await insertScores(60, 60);
  const member = await createRankedMember(1);
  const others = await Promise.all([1, 2, 3, 4].map((score) => createRankedMember(score)));
  await Promise.all([...others, ...others].map((other) => submitCorrectAttempts(other, 1, TODAY)));
  expect((await member.call(getRanking)).me.rank).toBe(65);
});

test("own rank improves when a higher-ranked member is purged", async () => {
  await insertScores(60, 60);
  const purged = await createRankedMember(5);
  const member = await createRankedMember(1);
  await server.pool.query("delete from users where id = $1", [purged.id]);
  expect((await member.call(getRanking)).me.rank).toBe(61);
});

test("own rank is exact among 50,000 ranked members", async () => {
  await insertScores(50_000, 500);
  const member = await createRankedMember(2);
  expect((await member.call(getRanking)).me.rank).toBe(49_901);
});

describe("a suspended member", () => {
  beforeEach(async () => {
    const { id } = await createRankedMember(9);
    const moderator = await server.newMember({ moderator: true });
    await moderator.call(suspendMember, { params: { id } });
  });

  test("is not listed", async () => {
    expect(await listNicknames()).toEqual([]);
  });

  test("does not count toward a rank below the top 50", async () => {
    await insertScores(60, 5);
    const member = await createRankedMember(1);
    expect((await member.call(getRanking)).me.rank).toBe(61);
  });
});

test("a blocked member is omitted for the blocker, whose rank stays", async () => {
  const blocked = await createRankedMember(5);
  const blocker = await createRankedMember(2);
  await blocker.call(blockMember, { params: { id: blocked.id } });
  expect((await blocker.call(getRanking)).items).toMatchObject([{ user_id: blocker.id, rank: 2 }]);
});

test("last week's ranking ends at Sunday midnight in Japan", async () => {
  const member = await createRankedMember(3, { answered_at: "2027-01-10T23:59:59+09:00" });
  await submitCorrectAttempts(member, 5, { answered_at: "2027-01-11T00:00:00+09:00" });
  expect((await member.call(getPreviousRanking)).me).toMatchObject({ rank: 1, correct_count: 3 });
});

describe("last week's ranking", () => {
  const BEFORE_CLOSING = "2027-01-18T23:59:00+09:00";
  const CLOSING = "2027-01-19T00:00:00+09:00";
  let first, second;

  async function closeRanking() {
    server.clock.set(CLOSING);
    await server.runScheduled("close_ranking");
  }

  function setRestoreTime(time) {
    return server.pool.query("update restore_marker set restored_at = $1", [time]);
  }

  beforeEach(async () => {
    first = await createRankedMember(5);
    second = await createRankedMember(2);
  });
  afterEach(() => setRestoreTime(null));

  test("counts a late answer until the closing date that it states", async () => {
    server.clock.set(BEFORE_CLOSING);
    await server.runScheduled("close_ranking");
    await submitCorrectAttempts(second, 9, TODAY);
    expect(await second.call(getPreviousRanking)).toMatchObject({
      closes_on: "2027-01-19",
      me: { rank: 1, correct_count: 11 },
    });
  });

  test.each([
    ["the job", () => server.runScheduled("close_ranking")],
    [
      "concurrent reads",
      () => Promise.all([first, second].map((member) => member.call(getPreviousRanking))),
    ],
  ])("ignores a late answer once closed by %s", async (_name, close) => {
    server.clock.set(CLOSING);
    await close();
    await submitCorrectAttempts(second, 9, TODAY);
    expect(await second.call(getPreviousRanking)).toMatchObject({
      closes_on: null,
      items: [{ user_id: first.id }, { user_id: second.id }],
      me: { rank: 2, correct_count: 2 },
    });
  });

  test("stays empty if it closed empty", async () => {
    await server.pool.query("truncate weekly_scores");
    await closeRanking();
    await submitCorrectAttempts(second, 9, TODAY);
    expect(await second.call(getPreviousRanking)).toEqual({ closes_on: null, items: [], me: null });
  });

  test("keeps a final rank outside the top 50", async () => {
    await insertScores(120, 60);
    await closeRanking();
    const { items, me } = await second.call(getPreviousRanking);
    expect(items).toHaveLength(50);
    expect(me.rank).toBe(120);
  });

  test.each([
    ["deleted", () => first.call(deleteAccount)],
    ["blocked", () => second.call(blockMember, { params: { id: first.id } })],
    [
      "suspended",
      async () => {
        const moderator = await server.newMember({ moderator: true });
        await moderator.call(suspendMember, { params: { id: first.id } });
      },
    ],
  ])("omits a member who is %s after the closing, and moves no rank", async (_name, remove) => {
    await closeRanking();
    await remove();
    const { items } = await second.call(getPreviousRanking);
    expect(items).toMatchObject([{ user_id: second.id, rank: 2 }]);
  });

  test("stays open for the day after a restore that has lost the closing", async () => {
    await setRestoreTime(CLOSING);
    await closeRanking();
    expect((await second.call(getPreviousRanking)).closes_on).toBe("2027-01-21");
  });

  test("stays final after a restore that includes the closing", async () => {
    await closeRanking();
    await setRestoreTime(CLOSING);
    expect((await second.call(getPreviousRanking)).closes_on).toBeNull();
  });
});
