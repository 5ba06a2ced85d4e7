import { setTimeout } from "node:timers/promises";

import { getAccount } from "@/contract/account";
import { deleteUser } from "@/server/features/deletion/deleteUser";
import { submitComment, submitPost, submitSale } from "@/test-utils/community";
import { findTablesContaining, submitDeletion } from "@/test-utils/deletion";
import { ROUTE_CASES } from "@/test-utils/routes/cases";
import { sendRequest } from "@/test-utils/routes/routeCase";
import { getResultCode, setUpTestServer } from "@/test-utils/server";
import { waitUntil } from "@/test-utils/waitUntil";

const server = setUpTestServer();
const userIdsToDelete = new Set();

beforeAll(() => {
  // Commits a deletion between the authentication of a request and its handler.
  server.app.addHook("preHandler", async ({ member }) => {
    if (!userIdsToDelete.has(member?.id)) return;
    await deleteUser(server, { userId: member.id, deleteContent: true });
    // The job that writes the deletion file holds the id until it has run.
    await server.jobs.runDue();
  });
});

/** Starts `write` 8 times, 4 ms apart, so that some calls overlap a concurrent deletion. */
function startWrites(write) {
  return Array.from({ length: 8 }, (_, index) => getResultCode(setTimeout(index * 4).then(write)));
}

async function hasLockWaiter() {
  const { rowCount } = await server.pool.query(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rowCount > 0;
}

test.each(
  ROUTE_CASES.filter(({ permissions }) => permissions.guest !== "ok" && permissions.owner === "ok"),
)(
  "$route leaves no data when the account is deleted after authentication",
  async ({ route, createRequest }) => {
    const owner = await server.newMember();
    const moderator = await server.newMember({ moderator: true });
    const request = await createRequest({ server, owner, moderator });
    userIdsToDelete.add(owner.id);

    expect((await sendRequest(owner, route, request)).statusCode).toBeLessThan(500);
    expect(await findTablesContaining(server, owner.id)).toEqual([]);
  },
);

test("content written concurrently with `delete_content` does not survive", async () => {
  const otherPost = await submitPost(await server.newMember());
  for (let round = 0; round < 5; round++) {
    const member = await server.newMember();
    await Promise.all([
      ...startWrites(() => submitPost(member, { body: "동시작성" })),
      ...startWrites(() => submitComment(member, otherPost, { body: "동시작성" })),
      submitDeletion(member, { deleteContent: true }),
    ]);
  }
  expect(await findTablesContaining(server, "동시작성")).toEqual([]);
});

test("replies to a member succeed while that member is being deleted", async () => {
  const other = await server.newMember();
  const post = await submitSale(other);
  for (let round = 0; round < 5; round++) {
    const member = await server.newMember();
    const { id: parent_id } = await submitComment(member, post);
    const replies = startWrites(() => submitComment(other, post, { parent_id }));
    await submitDeletion(member);
    expect(new Set(await Promise.all(replies))).toEqual(new Set(["ok"]));
  }
});

test("a deletion retries instead of deadlocking with a writer that locked a post first", async () => {
  const member = await server.newMember();
  const post = await submitPost(member);
  const writer = await server.pool.connect();
  await writer.query("begin");
  await writer.query("select from posts where id = $1 for no key update", [post.id]);
  const deletion = submitDeletion(member);
  await waitUntil(hasLockWaiter);
  await writer.query("select from users where id = $1 for key share", [member.id]);
  await writer.query("commit");
  writer.release();

  await deletion;
  expect(await getResultCode(member.call(getAccount))).toBe("sign_in_required");
});
