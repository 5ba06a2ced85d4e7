import { PLAN_LIMITS } from "@/contract/plans";
import { countEntryReads } from "@/test-utils/planReads";
import { setUpSyncTests } from "@/test-utils/syncDevice";

const { server, startMemberDevice } = setUpSyncTests();

/** Counts the work of editing, saving and pushing one of `planCount` synced plans. */
async function measureEdit(planCount) {
  const device = await startMemberDevice(await server.newMember());
  const { storage, usePlannerStore } = device;
  const planIds = Array.from({ length: planCount }, () => device.addPlan("나들이"));
  await device.sync();
  const counter = countEntryReads(usePlannerStore);
  await device.sync();
  await usePlannerStore.saved();
  jest.clearAllMocks();
  counter.readCount = 0;

  // The second sync also pulls the first edit back.
  for (const title of ["교토", "나라"]) {
    device.editPlan(planIds.at(-1), { title });
    await device.sync();
  }
  await usePlannerStore.saved();

  return {
    isSynced: !device.hasUnsyncedChanges(),
    entryReadCount: counter.readCount,
    writtenLength: storage.setItem.mock.calls.reduce((sum, [, value]) => sum + value.length, 0),
    keyScanCount: storage.getAllKeys.mock.calls.length,
  };
}

test("an edit among 1,000 plans does the same work as with one", async () => {
  const baseline = await measureEdit(1);
  expect(baseline).toMatchObject({ isSynced: true, keyScanCount: 0 });
  expect(await measureEdit(PLAN_LIMITS.plans)).toEqual(baseline);
});
