import { expect, test } from "./support/fixtures";
import { createPlan, dragStop, expectStopOrder } from "./support/planner";

const STOPS = ["오사카성", "우메다", "도톤보리"];
let phone;

test.beforeEach(async ({ openApp }) => {
  phone = await openApp("/planner", { offline: true, time: "2027-01-08T10:00+09:00" });
  await createPlan(phone, "주말 나들이", STOPS);
});

test("a dragged stop keeps its new position after a restart", async () => {
  await dragStop(phone, 0, 2);
  await expectStopOrder(phone, ["우메다", "도톤보리", "오사카성"]);

  await phone.restart();
  await expectStopOrder(phone, ["우메다", "도톤보리", "오사카성"]);
});

test("a tap on a drag handle does not start a drag", async () => {
  // Dispatched in one task, so that the touch ends before the list gets to start the drag.
  await phone.page.getByTestId("drag-handle-0").evaluate((handle) => {
    for (const type of ["mousedown", "mouseup"])
      handle.dispatchEvent(new MouseEvent(type, { bubbles: true }));
  });
  await dragStop(phone, 1, 2);
  await expectStopOrder(phone, ["오사카성", "도톤보리", "우메다"]);
});

test("a suggestion's pin follows a name that is edited into another location's", async () => {
  await phone.tap("장소 추가");
  await phone.field("장소나 할 일").fill("쓰루하시역");
  await phone
    .button(/^쓰루하시역/)
    .first()
    .click();
  await phone.field("장소나 할 일").fill("신오사카역");
  await expect(phone.button(/^위치를 정했어요/)).toContainText("신오사카역 근처");
});

test("a stop's time and memo are edited", async () => {
  await phone.tap(/우메다/);
  await phone.tap("수정");
  await phone.pickTime("시간 (선택)", "14:30");
  await phone.field("메모 (선택)").fill("전망대 예약");
  await phone.tap("저장");
  await expect(phone.button("2 우메다 14:30 전망대 예약")).toBeVisible();
});

test("deleting a stop renumbers the others", async () => {
  await phone.tap(/오사카성/);
  await phone.tap("일정에서 빼기");
  await phone.confirm("빼기");
  await expectStopOrder(phone, ["우메다", "도톤보리"]);
});

test("the list shows a plan's new title and date", async () => {
  await phone.tap("이름과 날짜 바꾸기");
  await phone.field("일정 이름").fill("부모님과 하루");
  await phone.pickDate("날짜", "2027-01-16");
  await phone.tap("저장");
  await phone.tap("뒤로");
  await expect(phone.button("부모님과 하루 1월 16일 (토) · 3곳")).toBeVisible();
});

test("a deleted plan leaves the list and its link shows not found", async () => {
  const planUrl = phone.page.url();
  await phone.tap("일정 삭제");
  await phone.confirm("삭제");
  await expect(phone.text("아직 일정이 없어요")).toBeVisible();

  await phone.page.goto(planUrl);
  await expect(phone.text("일정을 찾을 수 없어요")).toBeVisible();
});
