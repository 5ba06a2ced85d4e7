import { endSession } from "@/contract/account";
import { dropResponse, setUpSyncTests } from "@/test-utils/syncDevice";

const { server, startGuestDevice, startMemberDevice } = setUpSyncTests();
let member, memberDevice;

beforeEach(async () => {
  member = await server.newMember();
  memberDevice = await startMemberDevice(member);
  memberDevice.addPlan("P");
  memberDevice.setTick("moving-in", true);
  memberDevice.setTick("phone", true);
  await memberDevice.sync();
});

test("a guest merge that is interrupted and retried adds each plan and tick once", async () => {
  const device = await startGuestDevice();
  device.addPlan("Q");
  device.setTick("phone", true);
  device.setTick("utilities", true);
  await device.signIn(member);

  await device.sync(dropResponse);
  await device.sync();
  await memberDevice.sync();

  for (const syncedDevice of [device, memberDevice]) {
    expect(syncedDevice.getTitles()).toEqual(["P", "Q"]);
    expect(syncedDevice.getDoneStepIds()).toEqual(["moving-in", "phone", "utilities"]);
  }
});

test("a step that the guest unticked stays ticked in the account", async () => {
  const device = await startGuestDevice();
  device.setTick("phone", true);
  device.setTick("phone", false);
  await device.signIn(member);
  await device.sync();
  expect(device.getDoneStepIds()).toEqual(["moving-in", "phone"]);
});

test("a reinstall with a surviving token is a guest until sign-in restores the plans", async () => {
  const device = await startGuestDevice({ active: member.token });
  await device.sync();
  expect(device.getTitles()).toEqual([]);

  await device.signIn(member);
  await device.sync();
  expect(device.getTitles()).toEqual(["P"]);
});

test("a plan that is corrupt on the phone is pulled again", async () => {
  const { storage, usePlannerStore } = memberDevice;
  await usePlannerStore.saved();
  const planKey = (await storage.getAllKeys()).find((key) => key.startsWith("maido.planner/"));
  await storage.setItem(planKey, "{");
  await usePlannerStore.load(jest.fn());
  expect(memberDevice.getTitles()).toEqual([]);

  await memberDevice.sync();
  expect(memberDevice.getTitles()).toEqual(["P"]);
});

test("sign-out erases the device's plans, ticks and checklist settings", async () => {
  memberDevice.saveChecklistSettings({ ward_id: "naniwa" });
  await memberDevice.session.signOut();
  await memberDevice.restart();
  expect(memberDevice.getTitles()).toEqual([]);
  expect(memberDevice.getDoneStepIds()).toEqual([]);
  expect(memberDevice.getSettings()).toBeUndefined();
});

test("the empty stores left by sign-out do not overwrite the account", async () => {
  await memberDevice.session.signOut();
  await memberDevice.signIn(member);
  await memberDevice.sync();
  expect(memberDevice.getTitles()).toEqual(["P"]);
});

test("a response that arrives after sign-out is discarded", async () => {
  const device = await startGuestDevice();
  await device.signIn(member);
  await device.sync((send) => send().finally(device.session.signOut));
  expect(device.getTitles()).toEqual([]);
  expect(device.getDoneStepIds()).toEqual([]);
});

describe("after a 401 with an unsynced plan", () => {
  beforeEach(async () => {
    memberDevice.addPlan("unsynced");
    await member.call(endSession);
    await memberDevice.sync();
  });

  test("the session has ended", () => {
    expect(memberDevice.session.getToken()).toBeNull();
  });

  test("the same member's next sign-in uploads the plan", async () => {
    const nextSession = await server.newMember({ email: member.email });
    await memberDevice.signIn(nextSession);
    await memberDevice.sync();
    expect((await startMemberDevice(nextSession)).getTitles()).toEqual(["P", "unsynced"]);
  });

  test("another member's sign-in receives nothing", async () => {
    await memberDevice.signIn(await server.newMember());
    await memberDevice.sync();
    expect(memberDevice.getTitles()).toEqual([]);
    expect(memberDevice.getDoneStepIds()).toEqual([]);
  });
});
