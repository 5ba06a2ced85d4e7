import AsyncStorage from "@react-native-async-storage/async-storage";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { randomUUID } from "node:crypto";

import { setTick, useTickStore } from "@/stores/checklists/checklists";
import { saveTraveler } from "@/stores/expenses/expenses";
import { createPlan, deletePlan, editPlan, findPlan } from "@/stores/planner/planner";
import { usePlannerStore } from "@/stores/planner/planStore";
import { getRecords } from "@/stores/sync/records";
import { useRecordStore } from "@/stores/sync/recordStore";
import { createTrip, deleteTrip } from "@/stores/trips/trips";
import { countEntryReads } from "@/test-utils/planReads";
import { renderApp } from "@/test-utils/renderApp";

jest.mock("expo-crypto", () => jest.requireActual("@/test-utils/nodeCrypto"));
// expo-router's testing library mocks Reanimated, and the mock lacks what the sortable list uses.
jest.dontMock("react-native-reanimated");

async function createStoredTrip() {
  await useRecordStore.load(jest.fn());
  return createTrip({ title: "여행", start_date: "2027-03-05", day_count: 2 }).id;
}

beforeEach(() => AsyncStorage.clear());

test("a stop's menu reorders the sortable list", async () => {
  await usePlannerStore.load(jest.fn());
  const planId = createPlan({ title: "나들이", date: "2027-01-09" }, [
    { name: "난바" },
    { name: "우메다" },
  ]);
  renderApp(`/plan/${planId}`);

  fireEvent.press(await screen.findByText("우메다"));
  fireEvent.press(await screen.findByText("위로 옮기기"));

  expect(await screen.findByRole("button", { name: "우메다" })).toHaveTextContent("1우메다");
});

test("saving a stop restores a plan that was deleted while its form was open", async () => {
  await usePlannerStore.load(jest.fn());
  const planId = createPlan({ title: "나들이", date: "2027-01-09" }, [{ name: "난바" }]);
  renderApp(`/plan/${planId}`);
  fireEvent.press(await screen.findByRole("button", { name: "장소 추가" }));
  fireEvent.changeText(await screen.findByLabelText("장소나 할 일"), "점심");

  act(() => deletePlan(planId));
  fireEvent.press(screen.getByRole("button", { name: "저장" }));

  await screen.findByText("다른 기기에서 지운 일정을 되살렸어요");
  expect(findPlan(planId).stops).toMatchObject([{ name: "난바" }, { name: "점심" }]);
});

test("saving a title restores a plan that was deleted while its form was open", async () => {
  await usePlannerStore.load(jest.fn());
  const planId = createPlan({ title: "나들이", date: "2027-01-09" }, [{ name: "난바" }]);
  renderApp(`/plan/${planId}`);
  fireEvent.press(await screen.findByRole("button", { name: "이름과 날짜 바꾸기" }));
  fireEvent.changeText(await screen.findByLabelText("일정 이름"), "교토");

  act(() => deletePlan(planId));
  fireEvent.press(screen.getByRole("button", { name: "저장" }));

  await screen.findByText("다른 기기에서 지운 일정을 되살렸어요");
  expect(findPlan(planId)).toMatchObject({ title: "교토", stops: [{ name: "난바" }] });
});

test("saving a title restores a trip that was deleted while its form was open", async () => {
  const tripId = await createStoredTrip();
  renderApp(`/trip/${tripId}`);
  fireEvent.press(await screen.findByRole("button", { name: "이름과 날짜 바꾸기" }));
  fireEvent.changeText(await screen.findByLabelText("여행 이름"), "교토");

  act(() => deleteTrip(tripId));
  fireEvent.press(screen.getByRole("button", { name: "저장" }));

  await screen.findByText(/다른 기기에서 지운 여행/);
  expect(getRecords("trips").get(tripId)).toMatchObject({ title: "교토", day_count: 2 });
});

test("saving an expense restores a trip that was deleted while its form was open", async () => {
  const tripId = await createStoredTrip();
  renderApp(`/expenses/${tripId}`);
  fireEvent.press(await screen.findByRole("button", { name: "경비 추가" }));
  fireEvent.changeText(await screen.findByLabelText("금액"), "900");
  fireEvent.changeText(screen.getByLabelText("내용"), "라멘");

  act(() => deleteTrip(tripId));
  fireEvent.press(screen.getByRole("button", { name: "저장" }));

  expect(await screen.findByText("라멘")).toBeOnTheScreen();
});

test("saving an expense also restores the deleted trip's companions", async () => {
  const tripId = await createStoredTrip();
  const companionId = randomUUID();
  saveTraveler(tripId, "준호", companionId);
  renderApp(`/expenses/${tripId}`);
  fireEvent.press(await screen.findByRole("button", { name: "경비 추가" }));
  fireEvent.changeText(await screen.findByLabelText("금액"), "900");
  fireEvent.changeText(screen.getByLabelText("내용"), "라멘");

  act(() => deleteTrip(tripId));
  fireEvent.press(screen.getByRole("button", { name: "저장" }));

  await screen.findByText("라멘");
  expect(getRecords("travelers").get(companionId)).toMatchObject({ name: "준호" });
});

test("no mounted screen scans the plans when one is edited", async () => {
  const planCount = 200;
  await usePlannerStore.load(jest.fn());
  const planIds = Array.from({ length: planCount }, () =>
    createPlan({ title: "나들이", date: "2027-01-09" }),
  );
  renderApp("/");
  await screen.findByText(/오늘의 한마디/);
  act(() => router.navigate("/planner"));
  act(() => router.navigate(`/plan/${planIds.at(-1)}`));
  const counter = await act(async () => countEntryReads(usePlannerStore));
  await usePlannerStore.saved();
  counter.readCount = 0;

  act(() => editPlan(planIds.at(-1), { title: "교토" }));

  await screen.findByRole("heading", { name: "교토" });
  expect(counter.readCount).toBeLessThan(planCount);
});

test("with storage reads delayed 2 s, no step can be tapped before the ticks have loaded", async () => {
  await useTickStore.load(jest.fn());
  setTick("moving-in", true);
  AsyncStorage.getItem.mockImplementation(async (key) => {
    await new Promise((resolve) => setTimeout(resolve, 2000));
    const [[, value]] = await AsyncStorage.multiGet([key]);
    return value;
  });
  renderApp("/checklists");

  await act(() => jest.advanceTimersByTimeAsync(1900));
  expect(screen.queryAllByRole("checkbox")).toEqual([]);

  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(await screen.findByRole("checkbox", { name: "전입신고" })).toBeChecked();
});
