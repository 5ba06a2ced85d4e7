import { expect, test } from "@/e2e/support/fixtures";
import { expectStopOrder } from "@/e2e/support/planner";

const STOP_NAMES = [
  "미나토 스미요시 신사",
  "덴포잔 공원",
  "가이유칸",
  "산타마리아 유람선",
  "덴포잔 대관람차",
];

test("9. an itinerary added to the planner appears under My and can be reordered", async ({
  openApp,
}) => {
  const phone = await openApp("/", { offline: true, time: "2027-03-10T09:00:00+09:00" });
  await phone.tap("추천 코스");
  await phone.tap(/^가이유칸과 바닷바람/);
  await phone.tap("내 일정에 담기");
  await expect(phone.button("장소 추가")).toBeVisible();

  await phone.page.goto("/my");
  await phone.tap("내 일정 3월 10일 · 가이유칸과 바닷바람");
  await phone.tap(/가이유칸과 바닷바람/);
  await expectStopOrder(phone, STOP_NAMES);

  await phone.tap(/^2 덴포잔 공원/);
  await phone.tap("위로 옮기기");
  const [first, second, ...others] = STOP_NAMES;
  await expectStopOrder(phone, [second, first, ...others]);
});
