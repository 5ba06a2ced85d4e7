import { eq, sql } from "drizzle-orm";
import { pgTable, text, uuid } from "drizzle-orm/pg-core";
import { randomUUID } from "node:crypto";

import { DAY_MS } from "@/contract/japanTime";
import { NOTICE_KINDS } from "@/contract/notices";
import { deletePlace } from "@/contract/places";
import { TARGET_TYPES } from "@/contract/reports";
import { CONTENT_KINDS } from "@/server/registry";
import { movePhotos, setPhotos } from "@/server/services/photos/attachments";
import { queuePushes } from "@/server/services/push/queue";
import { submitDeletion } from "@/test-utils/deletion";
import { collectPushes, createSubscriber, listInbox } from "@/test-utils/notices";
import { uploadTestPhoto } from "@/test-utils/photos";
import { createVerifiedPlace, submitPendingPlace } from "@/test-utils/places";
import { setUpTestServer } from "@/test-utils/server";

const letters = pgTable("letters", { id: uuid(), recipient_id: uuid(), urls: text().array() });

CONTENT_KINDS.push({
  type: "letter",
  photos: {
    idColumn: letters.id,
    urlsColumn: letters.urls,
    isVisibleTo: (viewer) => eq(letters.recipient_id, viewer.id),
  },
  loadPushes: async (_context, requests) =>
    requests.map(({ sourceId, userId }) => ({
      sourceId,
      userId,
      collapseId: sourceId,
      title: "편지가 왔어요",
      message: "",
      payload: { postId: sourceId },
      createdAt: server.clock.now(),
    })),
});

const server = setUpTestServer();
beforeAll(() =>
  server.db.execute(sql`create table letters (id uuid, recipient_id uuid, urls text[])`),
);

async function createLetter(sender, recipient) {
  const parent = { type: "letter", id: randomUUID() };
  const url = await uploadTestPhoto(sender);
  await server.db
    .insert(letters)
    .values({ id: parent.id, recipient_id: recipient.id, urls: [url] });
  await setPhotos(server.db, parent, sender.id, [url]);
  return { ...parent, url };
}

async function fetchStatusCode(caller, url) {
  return (await caller.inject({ url })).statusCode;
}

describe("the list of content kinds", () => {
  test("has no repeated type", () => {
    const types = CONTENT_KINDS.map(({ type }) => type);
    expect(types).toEqual([...new Set(types)]);
  });

  test("declares each notice kind once", () => {
    const declaredKinds = CONTENT_KINDS.flatMap(({ notices }) => notices?.kinds ?? []);
    expect(declaredKinds.toSorted()).toEqual(NOTICE_KINDS.toSorted());
  });

  test("declares report rules for each target type", () => {
    const declaredTypes = CONTENT_KINDS.filter(({ reports }) => reports).map(({ type }) => type);
    expect(declaredTypes.toSorted()).toEqual(TARGET_TYPES.toSorted());
  });
});

describe("a kind that the services know only from the list", () => {
  test("decides who sees its photos", async () => {
    const recipient = await server.newMember();
    const { url } = await createLetter(await server.newMember(), recipient);
    expect(await fetchStatusCode(recipient, url)).toBe(200);
    expect(await fetchStatusCode(await server.newMember(), url)).toBe(404);
    expect(await fetchStatusCode(server.guest, url)).toBe(404);
  });

  test("moves its photos to another parent", async () => {
    const [first, second] = [await server.newMember(), await server.newMember()];
    const source = await createLetter(first, first);
    await movePhotos(server.db, source, await createLetter(first, second));
    expect(await fetchStatusCode(first, source.url)).toBe(404);
    expect(await fetchStatusCode(second, source.url)).toBe(200);
  });

  test("sends a push with no inbox row", async () => {
    const recipient = await createSubscriber(server);
    const request = { sourceId: randomUUID(), userId: recipient.id };
    await queuePushes(server.db, "letter", [request], server.clock.now());
    expect(await collectPushes(server, recipient.id)).toMatchObject([{ title: "편지가 왔어요" }]);
    expect(await listInbox(recipient)).toEqual([]);
  });

  test("loses the photos of a purged account", async () => {
    const sender = await server.newMember();
    const { id } = await createLetter(sender, await server.newMember());
    await submitDeletion(sender);
    server.clock.advance(30 * DAY_MS);
    await server.runScheduled("purge_deleted_accounts");
    const [letter] = await server.db.select().from(letters).where(eq(letters.id, id));
    expect(letter.urls).toEqual([]);
  });
});

test("a place that reuses a deleted place's id inherits none of its notices", async () => {
  const owner = await server.newMember();
  const { id } = await createVerifiedPlace(server, {}, owner);
  await owner.call(deletePlace, { params: { id } });
  await submitPendingPlace(owner, { id });
  expect(await listInbox(owner)).toEqual([]);
});
