import fc from "fast-check";

import { getDayPlanId } from "@/contract/trips";
import { deliverRequest, dropRequest, dropResponse, setUpSyncTests } from "@/test-utils/syncDevice";

const { server, startGuestDevice } = setUpSyncTests();
const STEP_IDS = ["moving-in", "phone"];
const WARD_IDS = ["kita", "naniwa"];

const TRIP = { title: "trip", start_date: "2027-03-05", day_count: 3 };
const TRIP_STOPS = [[{ name: "A" }, { name: "B" }], [{ name: "C" }], [{ name: "D" }]];

const operationArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  itemIndex: fc.nat(1),
  edit: fc.constantFrom(
    "createPlan",
    "addStop",
    "addStop",
    "deletePlan",
    "addTripStop",
    "moveToDay",
    "moveToDay",
    "editMemo",
    "shiftTrip",
    "addExpense",
    "editExpense",
    "toggleTick",
    "setWard",
    "none",
  ),
  network: fc.constantFrom("offline", "online", "lostResponse", "repeated", "late", "editInFlight"),
  restart: fc.boolean(),
});

function getStopNames(plans) {
  return plans.flatMap(({ stops }) => stops.map(({ name }) => name));
}

function getDayPlans(device, tripId) {
  return TRIP_STOPS.map((_, dayIndex) => getDayPlanId(tripId, dayIndex)).map((id) => ({
    id,
    ...device.findPlan(id),
  }));
}

function getSortedPlans(device) {
  return device.getPlans().sort((first, second) => first.id.localeCompare(second.id));
}

/** Each plan edit adds a uniquely named stop. Returns the names that no user deleted, and the expense count. */
async function runOperations(devices, operations, tripId) {
  const expectedStopNames = new Set(TRIP_STOPS.flat().map(({ name }) => name));
  let expenseCount = 0;
  const lateRequests = [];
  let stopCount = 0;

  function createStop() {
    stopCount += 1;
    expectedStopNames.add(`stop ${stopCount}`);
    return { name: `stop ${stopCount}` };
  }

  function applyTripEdit(device, edit, itemIndex) {
    const days = getDayPlans(device, tripId);
    const day = days[itemIndex];
    const targetDay = days[(itemIndex + 1 + devices.indexOf(device)) % days.length];
    const [stop] = day.stops;
    const [expenseId] = device.getRecords("expenses").keys();
    if (edit === "addTripStop") device.addStop(day.id, createStop());
    if (edit === "moveToDay" && stop) device.moveStopToDay(day.id, stop.id, targetDay.id);
    if (edit === "editMemo" && stop) device.saveStop(day.id, stop, { memo: `memo ${stopCount}` });
    if (edit === "shiftTrip") device.editTrip(tripId, { start_date: `2027-04-0${itemIndex + 1}` });
    if (edit === "editExpense" && expenseId)
      device.saveRecord("expenses", expenseId, { amount: itemIndex + 1 });
    if (edit === "addExpense") {
      expenseCount += 1;
      device.addExpense({
        parent_id: tripId,
        title: "lunch",
        amount: 1000,
        currency: "JPY",
        won_per_yen: 9.3,
        day_index: itemIndex,
        payer_id: tripId,
        participant_ids: [tripId],
      });
    }
  }

  function applyEdit(device, edit, itemIndex) {
    applyTripEdit(device, edit, itemIndex);
    const plans = device.getPlans().filter(({ title }) => title.startsWith("plan"));
    const plan = plans[itemIndex] ?? plans[0];
    const stepId = STEP_IDS[itemIndex];
    if (edit === "createPlan") device.addPlan("plan", [createStop()]);
    if (edit === "addStop" && plan) device.addStop(plan.id, createStop());
    if (edit === "toggleTick") device.setTick(stepId, !device.getDoneStepIds().includes(stepId));
    if (edit === "setWard") device.saveChecklistSettings({ ward_id: WARD_IDS[itemIndex] });
    if (edit === "deletePlan" && plan) {
      for (const name of getStopNames([plan])) expectedStopNames.delete(name);
      device.deletePlan(plan.id);
    }
  }

  for (const { deviceIndex, itemIndex, edit, network, restart } of operations) {
    const device = devices[deviceIndex];
    const networks = {
      offline: dropRequest,
      online: deliverRequest,
      lostResponse: dropResponse,
      repeated: (send) => send().then(send),
      late(send) {
        lateRequests.push(send);
        return dropRequest(send);
      },
      editInFlight(send) {
        device.network = deliverRequest;
        const response = send();
        applyEdit(device, edit, itemIndex);
        return response;
      },
    };
    applyEdit(device, edit, itemIndex);
    await device.sync((send, endpoint) =>
      endpoint.method === "GET" && network !== "offline"
        ? send()
        : networks[network](send, endpoint),
    );
    if (network === "online") for (const send of lateRequests) await send();
    if (restart) await device.restart();
  }
  return { stopNames: [...expectedStopNames], expenseCount };
}

test("two devices converge and lose no stop or expense despite lost, late and repeated requests", async () => {
  const devices = [await startGuestDevice(), await startGuestDevice()];
  const [first, second] = devices;

  await fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, { minLength: 20, maxLength: 30 }),
      async (operations) => {
        const member = await server.newMember();
        for (const device of devices) await device.signIn(member);

        const tripId = first.createTrip(TRIP, TRIP_STOPS).id;
        for (const device of devices) await device.sync();

        const expected = await runOperations(devices, operations, tripId);
        for (const device of [first, second, first]) await device.sync();

        expect(devices.map((device) => device.hasUnsyncedChanges())).toEqual([false, false]);
        expect(getSortedPlans(first)).toEqual(getSortedPlans(second));
        expect(first.getDoneStepIds()).toEqual(second.getDoneStepIds());
        expect(first.getSettings()).toEqual(second.getSettings());
        expect(getStopNames(first.getPlans())).toEqual(expect.arrayContaining(expected.stopNames));
        expect(first.getRecords("trips")).toEqual(second.getRecords("trips"));
        expect(first.getRecords("expenses")).toEqual(second.getRecords("expenses"));
        expect(first.getRecords("expenses").size).toBe(expected.expenseCount);
        const stopIds = getDayPlans(first, tripId).flatMap(({ stops }) =>
          stops.map(({ id }) => id),
        );
        expect(stopIds).toEqual([...new Set(stopIds)]);
      },
    ),
    { seed: 20270108, numRuns: 20 },
  );
});
