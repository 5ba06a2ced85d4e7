import { buildCardReminders, buildStepReminders } from "@/services/checklists/deadlineReminders";
import { createCardDeadline, listStepDeadlines } from "@/services/checklists/deadlines";
import { formatClosureNotice } from "@/services/checklists/officeClosure";
import { selectHomeDeadlines } from "@/services/home/homeDeadlines";
import { REMINDER_GROUPS } from "@/services/notices/reminders";

const TODAY = "2027-01-07";
/** Its 14-day deadline is Sunday, 2027-01-17. */
const MOVED_IN = { move_in: "2027-01-03", departure: null };

jest.useFakeTimers({ now: new Date(TODAY) });

function listDeadlines({ baseDates = MOVED_IN, doneStepIds = [], today = TODAY } = {}) {
  return listStepDeadlines("student", baseDates, new Set(doneStepIds), today);
}

const listTitles = (items) => items.map(({ title }) => title);

describe("formatClosureNotice", () => {
  test.each([
    ["a Sunday", "2027-01-17", "1월 15일 (금)"],
    ["a holiday after a weekend", "2027-01-11", "1월 8일 (금)"],
    ["a substitute holiday", "2027-03-22", "3월 19일 (금)"],
    ["the year-end closure", "2028-01-03", "12월 28일 (화)"],
  ])("a deadline on %s names the last open day", (_, dueDate, expected) => {
    expect(formatClosureNotice("ward_office", dueDate, TODAY)).toBe(
      `마지막 날에는 구청이 쉬어요. ${expected}까지 다녀오세요.`,
    );
  });

  test("after the last open day, it names the next one", () => {
    expect(formatClosureNotice("immigration", "2027-01-11", "2027-01-09")).toContain(
      "1월 12일 (화)에 다시 열어요",
    );
  });

  test("a ward office is partly open on the fourth Sunday", () => {
    expect(formatClosureNotice("ward_office", "2027-01-24", TODAY)).toContain("일부 창구만 열어요");
  });

  test("the consulate is closed on a Japanese holiday", () => {
    expect(formatClosureNotice("consulate", "2027-01-11", TODAY)).toBe(
      "마지막 날에는 총영사관이 쉬어요. 1월 8일 (금)까지 다녀오세요.",
    );
  });

  test("the consulate may be closed on a Korean substitute holiday", () => {
    expect(formatClosureNotice("consulate", "2027-08-16", TODAY)).toBe(
      "마지막 날에는 총영사관이 쉴 수 있어요. 8월 13일 (금)까지 다녀오세요.",
    );
  });

  test("a deadline at the consulate on a Korean national day names the last open day", () => {
    expect(formatClosureNotice("consulate", "2027-03-01", TODAY)).toBe(
      "마지막 날에는 총영사관이 쉬어요. 2월 26일 (금)까지 다녀오세요.",
    );
  });

  test.each([
    ["an open day", "ward_office", "2027-01-15"],
    ["a past date", "ward_office", "2027-01-03"],
    ["a place without hours", { text: "공항" }, "2027-01-17"],
  ])("%s has no notice", (_, where, dueDate) => {
    expect(formatClosureNotice(where, dueDate, TODAY)).toBeUndefined();
  });
});

describe("Home's deadlines", () => {
  test("errands at one office on one date are one row", () => {
    expect(selectHomeDeadlines(listDeadlines())).toMatchObject([
      { title: "전입신고 외 2건", remainingDays: 10, path: "/deadlines" },
    ]);
  });

  test("the last unticked errand links to its step", () => {
    const deadlines = listDeadlines({ doneStepIds: ["moving-in", "health-insurance"] });
    expect(selectHomeDeadlines(deadlines)).toMatchObject([{ path: "/step/national-pension" }]);
  });

  test.each([
    ["2027-01-02", 0],
    ["2027-01-03", 1],
    ["2027-01-31", 1],
    ["2027-02-01", 0],
  ])("on %s, an errand that is due on 2027-01-17 gives %i rows", (today, expected) => {
    expect(selectHomeDeadlines(listDeadlines({ today }))).toHaveLength(expected);
  });

  test.each([
    ["2027-03-08", 1],
    ["2027-03-09", 0],
  ])("a residence card that expires on %s gives %i rows", (expiryDate, expected) => {
    expect(selectHomeDeadlines([], createCardDeadline(expiryDate, TODAY))).toHaveLength(expected);
  });
});

describe("reminders", () => {
  test("the last one is at 08:00 in Japan on the last open day", () => {
    expect(buildStepReminders(listDeadlines())[2]).toEqual({
      occursAt: new Date("2027-01-15T08:00+09:00"),
      title: "전입신고 외 2건 · D-2",
      body: "1월 17일 (일)까지\n마지막 날에는 구청이 쉬어요. 1월 15일 (금)까지 다녀오세요.",
      path: "/deadlines",
    });
  });

  test("a ticked errand has none", () => {
    const doneStepIds = ["moving-in", "health-insurance", "national-pension"];
    expect(listTitles(buildStepReminders(listDeadlines({ doneStepIds })))).toEqual([
      "재외국민등록 · D-8",
      "재외국민등록 · D-3",
      "재외국민등록 · D-1",
    ]);
  });

  test("there are none without a base date", () => {
    const baseDates = { move_in: null, departure: null };
    expect(buildStepReminders(listDeadlines({ baseDates }))).toEqual([]);
  });

  test("the residence card's begin 90 days before its expiry", () => {
    const [first] = buildCardReminders(createCardDeadline("2027-09-30", TODAY));
    expect(first.title).toBe("재류카드 만료 · D-90");
  });

  test("the residence card's all fit in their group, so none needs the app to be opened", () => {
    const reminders = buildCardReminders(createCardDeadline("2027-09-30", TODAY));
    expect(reminders.length).toBeLessThanOrEqual(REMINDER_GROUPS.residenceCard.limit);
  });
});
