import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { setTick, useTickStore } from "@/stores/checklists/checklists";
import { createPlan, deletePlan, findPlan } from "@/stores/planner/planner";
import { usePlannerStore } from "@/stores/planner/planStore";
import { renderApp } from "@/test-utils/renderApp";

jest.mock("expo-crypto", () => jest.requireActual("@/test-utils/nodeCrypto"));
// expo-router's testing library mocks Reanimated, and the mock lacks what the sortable list uses.
jest.dontMock("react-native-reanimated");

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
