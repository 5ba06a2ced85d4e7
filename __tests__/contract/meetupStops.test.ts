import { createMeetupStop, findMeetupChange } from "@/contract/meetupStops";
import { formatStopDetail } from "@/services/planner/plans";

const PLAN_DATE = "2027-03-05";
const POST = {
  id: "post",
  title: "저녁 모임",
  meet_at: "2027-03-05T10:00:00Z",
  meet_place: "난바",
};
const MOVED_POST = { ...POST, meet_at: "2027-03-05T11:00:00Z", meet_place: "우메다" };
const STOP = { ...createMeetupStop(POST, POST.meet_at), memo: "" };

function updateStop(stop) {
  return { ...stop, ...findMeetupChange(stop, PLAN_DATE, MOVED_POST).update };
}

test("an update takes the meetup's new time and place", () => {
  expect(updateStop(STOP)).toMatchObject({ time: "20:00", meetup: { place: "우메다" } });
});

test("an updated stop has no change", () => {
  expect(findMeetupChange(updateStop(STOP), PLAN_DATE, MOVED_POST)).toBeUndefined();
});

test("an update keeps the name, time and memo that the member typed", () => {
  const typedFields = { name: "준호와 모임", time: "18:45", memo: "선물" };
  expect(updateStop({ ...STOP, ...typedFields })).toMatchObject(typedFields);
});

test("a stop with a time of its own also shows the meetup's", () => {
  expect(formatStopDetail(updateStop({ ...STOP, time: "18:45" }))).toBe("20:00 모임 · 우메다");
});

test.each([
  ["cancelled", { ...POST, closed: true }, "취소됐어요"],
  ["deleted", { ...POST, meet_at: null }, "볼 수 없는"],
  ["unreadable", null, "볼 수 없는"],
  ["on another day", { ...POST, meet_at: "2027-03-05T15:00:00Z" }, "3월 6일 (토) 00:00"],
])("a meetup that is %s gives a message and no update", (_state, post, expectedText) => {
  expect(findMeetupChange(STOP, PLAN_DATE, post)).toEqual({
    message: expect.stringContaining(expectedText),
  });
});
