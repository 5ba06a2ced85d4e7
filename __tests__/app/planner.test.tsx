import AsyncStorage from "@react-native-async-storage/async-storage";
import { router } from "expo-router";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { randomUUID } from "node:crypto";

import { STATIONS_BY_ID } from "@/content/places/stations";
import { findSight } from "@/content/sights/sights";
import { COLLECTIONS } from "@/contract/collections";
import { EXPENSE_LIMITS } from "@/contract/expenses";
import { getDayPlanId } from "@/contract/trips";
import { setTick } from "@/stores/checklists/checklists";
import { saveTraveler } from "@/stores/expenses/expenses";
import { createPlan, deletePlan, editPlan, findPlan, moveStop } from "@/stores/planner/planner";
import { findEntry, saveEntries, usePlannerStore } from "@/stores/planner/planStore";
import { loadStores } from "@/stores/registry";
import { updateEntries } from "@/stores/sync/recordStore";
import { getRecords } from "@/stores/sync/records";
import { createTrip, deleteTrip, editTrip } from "@/stores/trips/trips";
import { countEntryReads } from "@/test-utils/planReads";
import { renderApp } from "@/test-utils/renderApp";

jest.mock("expo-crypto", () => jest.requireActual("@/test-utils/nodeCrypto"));
// expo-router's testing library mocks Reanimated, and the mock lacks what the sortable list uses.
jest.dontMock("react-native-reanimated");

const PLAN_HEADER = { title: "나들이", date: "2027-01-09" };
const FOUR_STOPS = ["난바", "우메다", "텐노지", "교바시"].map((name) => ({ name }));
const TRIP = { title: "여행", start_date: "2027-03-05", day_count: 2 };
const EXPENSE_INPUTS = { 금액: "900", 내용: "라멘" };

/** Opens the form behind the button `buttonName` at `path`, and types `textsByLabel` into it. */
async function fillForm(path, buttonName, textsByLabel) {
  renderApp(path);
  fireEvent.press(await screen.findByRole("button", { name: buttonName }));
  for (const [label, text] of Object.entries(textsByLabel))
    fireEvent.changeText(await screen.findByLabelText(label), text);
}

function saveForm() {
  fireEvent.press(screen.getByRole("button", { name: "저장" }));
}

/** Stores the most records that `name` allows. Their values are empty, so no screen lists them. */
function fillCollection(name) {
  const entries = Array.from({ length: COLLECTIONS[name].maxRecords }, () => ({
    key: randomUUID(),
    revision: 1,
    value: {},
  }));
  updateEntries(
    entries.map((entry) => ({ collection: name, key: entry.key, getNextEntry: () => entry })),
  );
}

const readValue = AsyncStorage.getItem.getMockImplementation();

beforeEach(async () => {
  AsyncStorage.getItem.mockImplementation(readValue);
  await AsyncStorage.clear();
  await loadStores(jest.fn());
});

test("a stop's menu reorders the sortable list", async () => {
  const planId = createPlan(PLAN_HEADER, [{ name: "난바" }, { name: "우메다" }]);
  renderApp(`/plan/${planId}`);

  fireEvent.press(await screen.findByText("우메다"));
  fireEvent.press(await screen.findByText("위로 옮기기"));

  expect(await screen.findByRole("button", { name: "우메다" })).toHaveTextContent("1우메다");
});

test("moving a stop does not re-render the cell of an unaffected stop", async () => {
  const planId = createPlan(PLAN_HEADER, FOUR_STOPS);
  renderApp(`/plan/${planId}`);
  await screen.findByText("교바시");
  const lastStop = findPlan(planId).stops.at(-1);
  // The innermost component of a cell gets a new props object whenever the cell renders.
  const getCellProps = () => screen.UNSAFE_getAllByProps({ item: lastStop }).at(-1).props;
  const initialProps = getCellProps();

  act(() => moveStop(planId, findPlan(planId).stops[0].id, 1));

  expect(getCellProps() === initialProps).toBe(true);
});

test("a stop's leg updates when another stop moves in front of it", async () => {
  const planId = createPlan(PLAN_HEADER, [
    { name: "난바", lat: 34.666, lng: 135.5 },
    { name: "점심" },
    { name: "우메다", lat: 34.702, lng: 135.5 },
  ]);
  renderApp(`/plan/${planId}`);
  expect(await screen.findAllByText("앞 장소에서")).toHaveLength(2);

  act(() => moveStop(planId, findPlan(planId).stops[0].id, 1));

  expect(screen.getByText(/^직선 4/)).toBeOnTheScreen();
});

test.each([
  ["도톤보리에서 저녁", { lat: 34.6687, sight_id: "dotonbori" }],
  ["점심", { lat: null, sight_id: null }],
  ["USJ", { lat: findSight("usj").lat, sight_id: "usj" }],
])("renaming the stop 도톤보리 to %s leaves the pin %j", async (name, expected) => {
  const planId = createPlan(PLAN_HEADER, [
    { name: "도톤보리", lat: 34.6687, lng: 135.5013, sight_id: "dotonbori" },
  ]);
  renderApp(`/plan/${planId}`);
  fireEvent.press(await screen.findByText("도톤보리"));
  fireEvent.press(await screen.findByText("수정"));

  fireEvent.changeText(await screen.findByLabelText("장소나 할 일"), name);
  saveForm();

  await waitFor(() => expect(findPlan(planId).stops).toMatchObject([{ name, ...expected }]));
});

test("a hotel that is named like a station gets its pin", async () => {
  const tripId = createTrip(TRIP).id;
  renderApp(`/trip/${tripId}`);
  fireEvent.press(await screen.findByText("숙소"));

  fireEvent.changeText(await screen.findByLabelText("숙소 이름"), "난바역");
  saveForm();

  await screen.findByLabelText("숙소 길찾기");
  const { lat, lng } = STATIONS_BY_ID.namba;
  expect(getRecords("trips").get(tripId).hotel).toEqual({ name: "난바역", lat, lng });
});

test("a traveler past the limit of one trip is refused", async () => {
  const tripId = createTrip(TRIP).id;
  for (let index = 1; index < EXPENSE_LIMITS.travelersPerParent; index++)
    saveTraveler(tripId, `일행 ${index}`, randomUUID());
  await fillForm(`/expenses/${tripId}`, "일행 추가", {});
  expect(await screen.findByText("일행은 나를 포함해 10명까지 넣을 수 있어요")).toBeOnTheScreen();
});

test("an expense past the limit is refused", async () => {
  const tripId = createTrip(TRIP).id;
  fillCollection("expenses");
  await fillForm(`/expenses/${tripId}`, "경비 추가", EXPENSE_INPUTS);
  saveForm();
  expect(await screen.findByText(/^경비는 모두 2,000건까지/)).toBeOnTheScreen();
});

test("a trip past the limit is refused", async () => {
  fillCollection("trips");
  await fillForm("/planner", "새 여행", { "여행 이름": "교토" });
  saveForm();
  expect(await screen.findAllByText(/^여행은 100개까지/)).not.toHaveLength(0);
});

describe("a trip whose second day the server has refused", () => {
  let trip;

  beforeEach(() => {
    trip = createTrip(TRIP, [[{ name: "난바" }], [{ name: "우메다" }]]);
    saveEntries([{ ...findEntry(getDayPlanId(trip.id, 1)), refusal: "too_many" }]);
  });

  test("has a badge in the planner", async () => {
    renderApp("/planner");
    expect(await screen.findByText("계정에 저장 안 됨")).toBeOnTheScreen();
  });

  test("has a badge on that day only", async () => {
    renderApp(`/trip/${trip.id}`);
    expect(await screen.findByRole("button", { name: /계정에 저장 안 됨/ })).toHaveTextContent(
      /2일차/,
    );
  });
});

describe("a plan that was deleted while its form was open", () => {
  let planId;

  async function deletePlanAndSaveForm() {
    act(() => deletePlan(planId));
    saveForm();
    await screen.findByText("다른 기기에서 지운 일정을 되살렸어요");
  }

  beforeEach(() => {
    planId = createPlan(PLAN_HEADER, [{ name: "난바" }]);
  });

  test("is restored by saving a stop", async () => {
    await fillForm(`/plan/${planId}`, "장소 추가", { "장소나 할 일": "점심" });
    await deletePlanAndSaveForm();
    expect(findPlan(planId).stops).toMatchObject([{ name: "난바" }, { name: "점심" }]);
  });

  test("is restored by saving a title", async () => {
    await fillForm(`/plan/${planId}`, "이름과 날짜 바꾸기", { "일정 이름": "교토" });
    await deletePlanAndSaveForm();
    expect(findPlan(planId)).toMatchObject({ title: "교토", stops: [{ name: "난바" }] });
  });
});

describe("a trip that was deleted while its form was open", () => {
  let tripId;

  async function deleteTripAndSaveForm() {
    act(() => deleteTrip(tripId));
    saveForm();
    await screen.findByText(/다른 기기에서 지운 여행/);
  }

  beforeEach(() => {
    tripId = createTrip(TRIP).id;
  });

  test("is restored by saving a title", async () => {
    await fillForm(`/trip/${tripId}`, "이름과 날짜 바꾸기", { "여행 이름": "교토" });
    await deleteTripAndSaveForm();
    expect(getRecords("trips").get(tripId)).toMatchObject({ title: "교토", day_count: 2 });
  });

  test("is restored by saving an expense", async () => {
    await fillForm(`/expenses/${tripId}`, "경비 추가", EXPENSE_INPUTS);
    await deleteTripAndSaveForm();
    expect(await screen.findByText("라멘")).toBeOnTheScreen();
  });

  test("gets its companions back by saving an expense", async () => {
    const companionId = randomUUID();
    saveTraveler(tripId, "준호", companionId);
    await fillForm(`/expenses/${tripId}`, "경비 추가", EXPENSE_INPUTS);
    await deleteTripAndSaveForm();
    expect(getRecords("travelers").get(companionId)).toMatchObject({ name: "준호" });
  });
});

test.each([
  ["plan", () => createPlan(PLAN_HEADER), editPlan],
  ["trip", () => createTrip(TRIP).id, editTrip],
])("no mounted screen scans the plans when a %s is edited", async (route, createItem, editItem) => {
  const planCount = 200;
  for (let index = 0; index < planCount; index++) createPlan(PLAN_HEADER);
  const id = createItem();
  renderApp("/");
  await screen.findByText(/오늘의 한마디/);
  const counter = await act(async () => countEntryReads(usePlannerStore));
  act(() => router.navigate("/planner"));
  act(() => router.navigate(`/${route}/${id}`));
  await usePlannerStore.saved();
  counter.readCount = 0;

  act(() => editItem(id, { title: "교토" }));

  await screen.findByRole("heading", { name: "교토" });
  expect(counter.readCount).toBeLessThan(planCount);
});

test("the screen under a checklist renders a tick only when it regains focus", async () => {
  const progressText = /개 중 1개 완료/;
  renderApp("/my");
  await screen.findByText("일정과 준비");
  act(() => router.navigate("/checklists"));

  fireEvent.press(await screen.findByRole("checkbox", { name: "전입신고" }));
  expect(screen.queryByText(progressText, { includeHiddenElements: true })).toBeNull();

  act(() => router.back());
  expect(await screen.findByText(progressText)).toBeOnTheScreen();
});

test("with storage reads delayed 2 s, no step can be tapped before the ticks have loaded", async () => {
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
