import { listHiddenTargets } from "@/contract/moderation";
import { setPlaceStatus } from "@/contract/places";
import { createTarget, fetchQueueItem, submitAction, submitReport } from "@/test-utils/moderation";
import { submitPendingPlace } from "@/test-utils/places";
import { getResultCode, setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let author, moderator;

beforeEach(async () => {
  author = await server.newMember();
  moderator = await server.newMember({ moderator: true });
});

test.each([
  ["verified", "hidden"],
  ["rejected", "verified"],
])("a pending card cannot set %s on a place that is now %s", async (status, currentStatus) => {
  const params = { id: (await submitPendingPlace(author)).id };
  await moderator.call(setPlaceStatus, { params, body: { status: currentStatus } });
  const body = { status, expected_status: "pending" };
  expect(await getResultCode(moderator.call(setPlaceStatus, { params, body }))).toBe("wrong_state");
});

describe.each(["dismiss", "hide"])("%s", (action) => {
  let target, expectedState;

  beforeEach(async () => {
    target = await createTarget("post", author, moderator);
    await submitReport(await server.newMember(), target);
    await submitReport(await server.newMember(), target);
    const { status, latest_report_id } = await fetchQueueItem(moderator, target);
    expectedState = { expected_status: status, latest_report_id };
  });

  const submitFromCard = () =>
    getResultCode(submitAction(moderator, action, target, expectedState));

  test("succeeds from a current card", async () => {
    expect(await submitFromCard()).toBe("ok");
  });

  test("is refused after a new report", async () => {
    await submitReport(await server.newMember(), target);
    expect(await submitFromCard()).toBe("wrong_state");
  });

  test("is refused after another moderator's dismissal", async () => {
    await submitAction(moderator, "dismiss", target);
    expect(await submitFromCard()).toBe("wrong_state");
  });
});

test("the hidden list has the open reports that a restore resolves", async () => {
  const target = await createTarget("place", author, moderator);
  for (let index = 0; index < 3; index++) await submitReport(await server.newMember(), target);
  const { items } = await moderator.call(listHiddenTargets, { query: { target_type: "place" } });
  expect(items[0]).toMatchObject({ id: target.target_id, report_count: 3 });
});
