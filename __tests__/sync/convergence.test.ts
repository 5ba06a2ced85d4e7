import fc from "fast-check";

import { deliverRequest, dropRequest, dropResponse, setUpSyncTests } from "@/test-utils/syncDevice";

const { server, startGuestDevice } = setUpSyncTests();
const STEP_IDS = ["moving-in", "phone"];
const WARD_IDS = ["kita", "naniwa"];

const operationArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  itemIndex: fc.nat(1),
  edit: fc.constantFrom(
    "createPlan",
    "addStop",
    "addStop",
    "deletePlan",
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

function getSortedPlans(device) {
  return device.getPlans().sort((first, second) => first.id.localeCompare(second.id));
}

/** Each plan edit adds a uniquely named stop. Returns the names that no user deleted. */
async function runOperations(devices, operations) {
  const expectedStopNames = new Set();
  const lateRequests = [];
  let stopCount = 0;

  function createStop() {
    stopCount += 1;
    expectedStopNames.add(`stop ${stopCount}`);
    return { name: `stop ${stopCount}` };
  }

  function applyEdit(device, edit, itemIndex) {
    const plan = device.getPlans()[itemIndex] ?? device.getPlans()[0];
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
  return [...expectedStopNames];
}

test("two devices converge and lose no plan despite lost, late and repeated requests", async () => {
  const devices = [await startGuestDevice(), await startGuestDevice()];
  const [first, second] = devices;

  await fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, { minLength: 10, maxLength: 25 }),
      async (operations) => {
        const member = await server.newMember();
        for (const device of devices) await device.signIn(member);

        const expectedStopNames = await runOperations(devices, operations);
        for (const device of [first, second, first]) await device.sync();

        expect(devices.map((device) => device.hasUnsyncedChanges())).toEqual([false, false]);
        expect(getSortedPlans(first)).toEqual(getSortedPlans(second));
        expect(first.getDoneStepIds()).toEqual(second.getDoneStepIds());
        expect(first.getSettings()).toEqual(second.getSettings());
        expect(getStopNames(first.getPlans())).toEqual(expect.arrayContaining(expectedStopNames));
      },
    ),
    { seed: 20270108, numRuns: 20 },
  );
});
