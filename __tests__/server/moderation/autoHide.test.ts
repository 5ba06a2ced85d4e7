import { suspendMember } from "@/contract/moderation";
import { getPlace, setPlaceStatus, updatePlace } from "@/contract/places";
import { submitDeletion } from "@/test-utils/deletion";
import { createTarget, fetchQueueItem, submitAction, submitReport } from "@/test-utils/moderation";
import { listInbox } from "@/test-utils/notices";
import { getResultCode, setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let owner, moderator, reporters, target, params;

function createMembers(length) {
  return Promise.all(Array.from({ length }, () => server.newMember()));
}

beforeEach(async () => {
  owner = await server.newMember();
  moderator = await server.newMember({ moderator: true });
  reporters = await createMembers(3);
  target = await createTarget("place", owner, moderator);
  params = { id: target.target_id };
});

async function submitReports(members, reportedTarget = target) {
  for (const member of members) await submitReport(member, reportedTarget);
}

async function fetchStatus() {
  return (await owner.call(getPlace, { params })).status;
}

test("two reporters leave a place verified", async () => {
  await submitReports(reporters.slice(0, 2));
  expect(await fetchStatus()).toBe("verified");
});

test("three reporters hide a place", async () => {
  await submitReports(reporters);
  expect(await fetchStatus()).toBe("hidden");
});

test("an automatically hidden place stays in the queue", async () => {
  await submitReports(reporters);
  expect(await fetchQueueItem(moderator, target)).toMatchObject({
    status: "hidden",
    report_count: 3,
  });
});

test("of eight concurrent reports, exactly three are accepted before the place is hidden", async () => {
  const members = await createMembers(8);
  const outcomes = await Promise.all(
    members.map((member) => getResultCode(submitReport(member, target))),
  );
  expect(outcomes.sort()).toEqual([...Array(5).fill("not_found"), ...Array(3).fill("ok")]);
});

test("three concurrent reports notify the owner once", async () => {
  await Promise.all(reporters.map((reporter) => submitReport(reporter, target)));
  const notices = await listInbox(owner);
  expect(notices.filter((notice) => notice.kind === "place_hidden")).toHaveLength(1);
});

test("the owner's report is not counted", async () => {
  await submitReports([owner, ...reporters.slice(0, 2)]);
  expect(await fetchStatus()).toBe("verified");
});

test("one member's reports on three revisions count once", async () => {
  for (const hours_text of ["9시", "10시", "11시"]) {
    await owner.call(updatePlace, { params, body: { hours_text } });
    await submitReport(reporters[0], target);
  }
  expect(await fetchStatus()).toBe("verified");
});

test("an edit does not reset the count", async () => {
  await submitReports(reporters.slice(0, 2));
  await owner.call(updatePlace, { params, body: { hours_text: "9시" } });
  await submitReport(reporters[2], target);
  expect(await fetchStatus()).toBe("hidden");
});

test("a suspended member's earlier report is not counted", async () => {
  await submitReport(reporters[0], target);
  await moderator.call(suspendMember, { params: { id: reporters[0].id } });
  await submitReports(reporters.slice(1));
  expect(await fetchStatus()).toBe("verified");
});

test("a deleted member's earlier report is not counted", async () => {
  await submitReport(reporters[0], target);
  await submitDeletion(reporters[0]);
  await submitReports(reporters.slice(1));
  expect(await fetchStatus()).toBe("verified");
});

test.each(["post", "comment"])("three reporters do not hide a %s", async (targetType) => {
  const textTarget = await createTarget(targetType, owner, moderator);
  await submitReports(reporters, textTarget);
  expect((await fetchQueueItem(moderator, textTarget)).status).toBe("visible");
});

describe.each([
  ["the restore action", () => submitAction(moderator, "restore", target)],
  [
    "the status route",
    () => moderator.call(setPlaceStatus, { params, body: { status: "verified" } }),
  ],
])("after %s restores the place", (_description, restorePlace) => {
  beforeEach(async () => {
    await submitReports(reporters);
    await restorePlace();
  });

  test("the same three members cannot hide it again", async () => {
    await submitReports(reporters);
    expect(await fetchStatus()).toBe("verified");
  });

  test("a repeated report is queued", async () => {
    await submitReport(reporters[0], target);
    expect(await fetchQueueItem(moderator, target)).toMatchObject({ report_count: 1 });
  });

  test("the same three members hide it again after an edit", async () => {
    await owner.call(updatePlace, { params, body: { hours_text: "9시" } });
    await submitReports(reporters);
    expect(await fetchStatus()).toBe("hidden");
  });

  test.each([
    [2, "verified"],
    [3, "hidden"],
  ])("%i new reporters leave it %s", async (reporterCount, expectedStatus) => {
    await submitReports(await createMembers(reporterCount));
    expect(await fetchStatus()).toBe(expectedStatus);
  });
});
