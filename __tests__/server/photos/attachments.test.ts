import { DAY_MS } from "@/contract/japanTime";
import { thumbnailUrl } from "@/contract/photos";
import { deletePlace, setPlaceStatus } from "@/contract/places";
import { deletePost, updatePost } from "@/contract/posts";
import { photoCleanupJob } from "@/server/services/photos/cleanup";
import { submitPost } from "@/test-utils/community";
import { fetchQueueItem, submitAction, submitReport } from "@/test-utils/moderation";
import { listPhotoFiles, uploadTestPhoto } from "@/test-utils/photos";
import { submitPendingPlace } from "@/test-utils/places";
import { getResultCode, setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let uploader, otherMember, moderator, url;

beforeAll(async () => {
  otherMember = await server.newMember();
  moderator = await server.newMember({ moderator: true });
});

beforeEach(async () => {
  uploader = await server.newMember();
  url = await uploadTestPhoto(uploader);
});

/** The names of the callers to whom `photoUrl` is served. */
async function listViewers(photoUrl) {
  const callers = { uploader, otherMember, moderator, guest: server.guest };
  const viewers = [];
  for (const [name, caller] of Object.entries(callers)) {
    if ((await caller.inject({ url: photoUrl })).statusCode === 200) viewers.push(name);
  }
  return viewers;
}

const EVERYONE = ["uploader", "otherMember", "moderator", "guest"];

describe("attaching", () => {
  test("another member's photo is rejected, with its position in the message", async () => {
    const photo_urls = [await uploadTestPhoto(otherMember), url];
    await expect(submitPost(otherMember, { photo_urls })).rejects.toMatchObject({
      code: "invalid_input",
      fields: { photo_urls: expect.stringMatching(/^2번째 사진/) },
    });
  });

  test("another member's photo cannot be attached to a place", async () => {
    const request = submitPendingPlace(otherMember, { photo_urls: [url] });
    expect(await getResultCode(request)).toBe("invalid_input");
  });

  test("only one of two concurrent posts can attach the same photo", async () => {
    const requests = [1, 2].map(() => getResultCode(submitPost(uploader, { photo_urls: [url] })));
    expect((await Promise.all(requests)).sort()).toEqual(["invalid_input", "ok"]);
  });

  test("an absolute URL is rejected", async () => {
    const request = submitPost(uploader, { photo_urls: [`https://example.com${url}`] });
    expect(await getResultCode(request)).toBe("invalid_input");
  });

  test.each([
    [5, "ok"],
    [6, "invalid_input"],
  ])("attaching %i photos results in %s", async (length, expected) => {
    const photo_urls = await Promise.all(Array.from({ length }, () => uploadTestPhoto(uploader)));
    expect(await getResultCode(submitPost(uploader, { photo_urls }))).toBe(expected);
  });
});

describe("visibility", () => {
  test("a draft is served to its uploader only", async () => {
    expect(await listViewers(url)).toEqual(["uploader"]);
  });

  test("a visible post's photo is served to everyone", async () => {
    await submitPost(uploader, { photo_urls: [url] });
    expect(await listViewers(url)).toEqual(EVERYONE);
  });

  test("a hidden post's photo and thumbnail are served to its author and moderators", async () => {
    const post = await submitPost(uploader, { photo_urls: [url] });
    await submitAction(moderator, "hide", { target_type: "post", target_id: post.id });
    expect(await listViewers(url)).toEqual(["uploader", "moderator"]);
    expect(await listViewers(thumbnailUrl(url))).toEqual(["uploader", "moderator"]);
  });

  test("a pending place's photo is served to its owner and moderators", async () => {
    await submitPendingPlace(uploader, { photo_urls: [url] });
    expect(await listViewers(url)).toEqual(["uploader", "moderator"]);
  });

  test("a verified place's photo is served to everyone", async () => {
    const { id } = await submitPendingPlace(uploader, { photo_urls: [url] });
    await moderator.call(setPlaceStatus, { params: { id }, body: { status: "verified" } });
    expect(await listViewers(url)).toEqual(EVERYONE);
  });

  test("shared caches may not store a photo", async () => {
    expect((await uploader.inject({ url })).headers["cache-control"]).toMatch(/^private/);
  });
});

describe("cleanup", () => {
  const listFiles = (photoUrl) => listPhotoFiles(server.photoDirectory, photoUrl);

  test("a deleted post's photo is not served, even before the cleanup job runs", async () => {
    const { id } = await submitPost(uploader, { photo_urls: [url] });
    await uploader.call(deletePost, { params: { id } });
    expect(await listViewers(url)).toEqual([]);
  });

  test.each([
    ["post", submitPost, deletePost],
    ["place", submitPendingPlace, deletePlace],
  ])("deleting a %s deletes its files", async (_type, submitParent, deleteParent) => {
    const { id } = await submitParent(uploader, { photo_urls: [url] });
    await uploader.call(deleteParent, { params: { id } });
    await server.jobs.runDue();
    expect(await listFiles(url)).toEqual([]);
  });

  test("an edit deletes only the photos that it removes", async () => {
    const keptUrl = await uploadTestPhoto(uploader);
    const { id } = await submitPost(uploader, { photo_urls: [url, keptUrl] });
    await uploader.call(updatePost, { params: { id }, body: { photo_urls: [keptUrl] } });
    await server.jobs.runDue();
    expect(await listFiles(url)).toEqual([]);
    expect(await listFiles(keptUrl)).toHaveLength(2);
  });

  test.each([
    [6, 2],
    [7, 0],
  ])("a draft that is %i days old has %i files", async (dayCount, expectedFileCount) => {
    server.clock.advance(dayCount * DAY_MS);
    await server.runScheduled(photoCleanupJob.name);
    expect(await listFiles(url)).toHaveLength(expectedFileCount);
  });

  test("an attached photo does not expire", async () => {
    await submitPost(uploader, { photo_urls: [url] });
    server.clock.advance(8 * DAY_MS);
    await server.runScheduled(photoCleanupJob.name);
    expect(await listViewers(url)).toEqual(EVERYONE);
  });
});

describe.each([
  ["edits", (params) => uploader.call(updatePost, { params, body: { photo_urls: [] } })],
  ["deletes", (params) => uploader.call(deletePost, { params })],
])("a reported photo whose author %s the post", (_description, removePhoto) => {
  let target;

  beforeEach(async () => {
    const { id } = await submitPost(uploader, { photo_urls: [url] });
    target = { target_type: "post", target_id: id };
    await submitReport(otherMember, target);
    await removePhoto({ id });
    await server.jobs.runDue();
  });

  test("is served to moderators only", async () => {
    expect(await listViewers(url)).toEqual(["moderator"]);
  });

  test("is listed with its report", async () => {
    const { reports } = await fetchQueueItem(moderator, target);
    expect(reports).toMatchObject([{ removed_photo_urls: [url] }]);
  });

  test("is deleted after the report is resolved", async () => {
    await submitAction(moderator, "dismiss", target);
    await server.runScheduled(photoCleanupJob.name);
    expect(await listPhotoFiles(server.photoDirectory, url)).toEqual([]);
  });
});
