import { createPlan, deleteStop, saveStop } from "@/stores/planner/planner";
import { usePlannerStore } from "@/stores/planner/planStore";

jest.mock("expo-crypto", () => jest.requireActual("@/test-utils/nodeCrypto"));

let planId, stop;
const getStops = () =>
  usePlannerStore.getState().entries.find(({ id }) => id === planId).plan.stops;

beforeEach(async () => {
  await usePlannerStore.load(jest.fn());
  planId = createPlan({ title: "나들이", date: "2027-01-09" }, [{ name: "난바" }]);
  [stop] = getStops();
});

test("saving a memo keeps a name that changed meanwhile", () => {
  saveStop(planId, stop, { name: "우메다" });
  saveStop(planId, stop, { memo: "점심" });
  expect(getStops()).toEqual([{ ...stop, name: "우메다", memo: "점심" }]);
});

test("saving a stop that was deleted meanwhile adds it again", () => {
  deleteStop(planId, stop.id);
  saveStop(planId, stop, { memo: "점심" });
  expect(getStops()).toEqual([{ ...stop, memo: "점심" }]);
});
