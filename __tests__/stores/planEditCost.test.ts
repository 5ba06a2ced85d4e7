import AsyncStorage from "@react-native-async-storage/async-storage";

import { createPlan, editPlan, usePlannerStore } from "@/stores/planner/planner";

jest.mock("expo-crypto", () => jest.requireActual("@/test-utils/nodeCrypto"));

/** The storage calls of one edit among `planCount` plans. */
async function measureEdit(planCount) {
  await AsyncStorage.clear();
  await usePlannerStore.load(jest.fn());
  const [id] = Array.from({ length: planCount }, () =>
    createPlan({ title: "나들이", date: "2027-01-09" }),
  );
  await usePlannerStore.saved();
  jest.clearAllMocks();

  editPlan(id, { title: "교토" });
  await usePlannerStore.saved();
  return {
    writtenLengths: AsyncStorage.setItem.mock.calls.map(([, value]) => value.length),
    keyScanCount: AsyncStorage.getAllKeys.mock.calls.length,
  };
}

test("an edit among 500 plans does the same storage work as with one", async () => {
  const baseline = await measureEdit(1);
  expect(baseline).toEqual({ writtenLengths: [expect.any(Number)], keyScanCount: 0 });
  expect(await measureEdit(500)).toEqual(baseline);
});
