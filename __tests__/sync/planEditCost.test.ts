import { PLAN_LIMITS } from "@/contract/plans";
import { getDayPlanId } from "@/contract/trips";
import { listTripDays } from "@/services/trips/tripDays";
import { countEntryReads } from "@/test-utils/planReads";
import { setUpSyncTests } from "@/test-utils/syncDevice";

const { server, startGuestDevice, startMemberDevice } = setUpSyncTests();

const STOPS = [{ name: "난바" }, { name: "우메다" }];
/** Leaves room for the plans that the tests create. */
const OTHER_PLAN_COUNT = PLAN_LIMITS.plans - 50;

const EDITS = {
  "moving a stop": (device, { planId, stop }) => device.moveStop(planId, stop.id, 1),
  "adding a stop": (device, { planId }) => device.addStop(planId, { name: "점심" }),
  "saving a memo": (device, { planId, stop }) => device.saveStop(planId, stop, { memo: "예약" }),
  "changing a title": (device, { planId }) => device.editPlan(planId, { title: "교토" }),
  "changing a date": (device, { planId }) => device.editPlan(planId, { date: "2027-02-01" }),
  "creating a plan": (device) => device.canCreatePlans(1) && device.addPlan("교토"),
  "deleting a plan": (device, { planId }) => device.deletePlan(planId),
  "opening a trip's day": (device, { trip }) => device.ensureDayPlan(listTripDays(trip)[2]),
  "moving a stop to another day": (device, { trip }) => {
    const planId = getDayPlanId(trip.id, 0);
    device.moveStopToDay(planId, device.findPlan(planId).stops[0].id, getDayPlanId(trip.id, 1));
  },
  "shifting a trip": (device, { trip }) => device.editTrip(trip.id, { start_date: "2027-04-01" }),
  "deleting a trip": (device, { trip }) => device.deleteTrip(trip.id),
  "adding a cost": (device, { planId }) =>
    device.addExpense({
      parent_id: planId,
      title: "라멘",
      amount: 900,
      currency: "JPY",
      day_index: 0,
      payer_id: planId,
      participant_ids: [planId],
      won_per_yen: 9,
    }),
};

/** The second sync pulls back what the first has pushed. */
async function saveAndSync(device) {
  const saveStores = () => Promise.all(device.PERSISTED_STORES.map((store) => store.saved()));
  await saveStores();
  await device.sync();
  await device.sync();
  await saveStores();
}

/** Counts the work of applying `applyEdit` to a new plan or trip, saving it and syncing it. */
async function measureEdit(device, applyEdit) {
  const counter = countEntryReads(device.usePlannerStore);
  const planId = device.addPlan("나들이", STOPS);
  const tripFields = { title: "여행", start_date: "2027-03-05", day_count: 3 };
  const trip = device.createTrip(tripFields, [STOPS, STOPS]);
  await saveAndSync(device);
  const [stop] = device.findPlan(planId).stops;
  jest.clearAllMocks();
  counter.readCount = 0;

  applyEdit(device, { planId, stop, trip });
  await saveAndSync(device);

  const { getItem, setItem, getAllKeys } = device.storage;
  return {
    isSynced: !device.hasUnsyncedChanges(),
    entryReadCount: counter.readCount,
    storageReadCount: getItem.mock.calls.length,
    writtenLength: setItem.mock.calls.reduce((sum, [, value]) => sum + value.length, 0),
    keyScanCount: getAllKeys.mock.calls.length,
  };
}

describe.each([
  ["a guest", () => startGuestDevice(), false],
  ["a member", async () => startMemberDevice(await server.newMember()), true],
])("for %s", (_description, startDevice, isSynced) => {
  let smallDevice, largeDevice;

  async function startDeviceWithPlans(planCount) {
    const device = await startDevice();
    for (let index = 0; index < planCount; index++) device.addPlan("나들이");
    await saveAndSync(device);
    return device;
  }

  // Both counts have three digits, so the stored roots have the same length.
  beforeAll(async () => {
    smallDevice = await startDeviceWithPlans(100);
    largeDevice = await startDeviceWithPlans(OTHER_PLAN_COUNT);
  });

  test.each(Object.entries(EDITS))(
    "%s does the same work among 950 plans as among 100",
    async (_name, applyEdit) => {
      const baseline = await measureEdit(smallDevice, applyEdit);
      expect(baseline.writtenLength).toBeGreaterThan(0);
      expect(baseline).toMatchObject({ isSynced, keyScanCount: 0 });
      expect(await measureEdit(largeDevice, applyEdit)).toEqual(baseline);
    },
  );
});
