import { DAY_MS } from "@/contract/japanTime";
import { listPlacesByStatus } from "@/contract/moderation";
import { getPlace, setPlaceStatus, updatePlace } from "@/contract/places";
import { findTablesContaining, submitDeletion } from "@/test-utils/deletion";
import { listInbox } from "@/test-utils/notices";
import { fetchAllPages } from "@/test-utils/paging";
import { uploadTestPhoto } from "@/test-utils/photos";
import { createVerifiedPlace, fetchPlaceNames, UMEDA_STATION } from "@/test-utils/places";
import { getResultCode, setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let owner, moderator, place, params;

beforeEach(async () => {
  owner = await server.newMember();
  moderator = await server.newMember({ moderator: true });
  place = await createVerifiedPlace(server, { photo_urls: [await uploadTestPhoto(owner)] }, owner);
  params = { id: place.id };
});

const editPlace = (body) => owner.call(updatePlace, { params, body });
const setStatus = (status, fields = {}) =>
  moderator.call(setPlaceStatus, { params, body: { status, ...fields } });
const fetchPublicPlace = () => server.guest.call(getPlace, { params });
const fetchPhotoStatus = async (caller, url) => (await caller.inject({ url })).statusCode;
const fetchQueuedPlace = async () =>
  (await fetchAllPages(moderator, listPlacesByStatus)).find(({ id }) => id === place.id);

test.each([
  { name: "새 이름" },
  { name_ja: "ソウル歯科" },
  { category: "other" },
  { phone: "06-1111-2222" },
  { hours_text: "예약제" },
  { description: "새 소개" },
  { departments: ["dentistry"] },
  { prices: [{ name: "스케일링", yen: 3300 }] },
  { website_url: "https://example.jp" },
  UMEDA_STATION,
])("%j waits for review while the listing stays as it was", async (changes) => {
  expect((await editPlace(changes)).edit).toEqual({ status: "pending", changes, reason: null });
  expect(await fetchPublicPlace()).toEqual({ ...place, revision: 2 });
});

test("the queue shows the changes of all edits since the last decision", async () => {
  await editPlace({ name: "새 이름" });
  await editPlace({ description: "새 소개" });
  expect((await fetchQueuedPlace()).edit.changes).toEqual({
    name: "새 이름",
    description: "새 소개",
  });
});

test("search finds edited text only after approval", async () => {
  await editPlace({ prices: [{ name: "임플란트", yen: 300_000 }] });
  expect(await fetchPlaceNames(server.guest, { q: "임플란트" })).toEqual([]);
  await setStatus("verified");
  expect(await fetchPlaceNames(server.guest, { q: "임플란트" })).toEqual([place.name]);
});

test("rejecting the edit leaves the listing public and gives the owner the reason", async () => {
  await editPlace({ name: "새 이름" });
  await setStatus("rejected", { reason: "간판과 달라요" });
  expect(await fetchPublicPlace()).toMatchObject({ name: place.name, edit: null });
  expect((await owner.call(getPlace, { params })).edit).toMatchObject({
    status: "rejected",
    reason: "간판과 달라요",
  });
});

test.each([
  ["verified", "place_edit_approved"],
  ["rejected", "place_edit_rejected"],
])("the decision %s empties the queue and sends %s", async (status, kind) => {
  await editPlace({ name: "새 이름" });
  await setStatus(status);
  expect(await fetchQueuedPlace()).toBeUndefined();
  expect((await listInbox(owner))[0].kind).toBe(kind);
});

test("a second rejection from the same card does not reject the listing", async () => {
  const { revision } = await editPlace({ name: "새 이름" });
  await setStatus("rejected", { revision });
  expect(await getResultCode(setStatus("rejected", { revision }))).toBe("wrong_state");
});

test("restoring a hidden place does not approve its edit", async () => {
  await editPlace({ name: "새 이름" });
  await setStatus("hidden");
  await setStatus("verified");
  expect((await fetchPublicPlace()).name).toBe(place.name);
});

test("sending the public values withdraws the edit", async () => {
  await editPlace({ name: "새 이름", address: "大阪市北区梅田3-1", ...UMEDA_STATION });
  expect((await editPlace(place)).edit).toBeNull();
});

describe("an edit that replaces the photo", () => {
  let newUrl;

  beforeEach(async () => {
    newUrl = await uploadTestPhoto(owner);
    await editPlace({ photo_urls: [newUrl] });
  });

  test("shows the new photo to the owner and moderators only", async () => {
    const statuses = [owner, moderator, server.guest].map((caller) =>
      fetchPhotoStatus(caller, newUrl),
    );
    expect(await Promise.all(statuses)).toEqual([200, 200, 404]);
  });

  test("keeps the old photo public", async () => {
    expect(await fetchPhotoStatus(server.guest, place.photo_urls[0])).toBe(200);
  });

  test("swaps the photos on approval", async () => {
    await setStatus("verified");
    expect(await fetchPhotoStatus(server.guest, newUrl)).toBe(200);
    expect(await fetchPhotoStatus(server.guest, place.photo_urls[0])).toBe(404);
  });

  test("is erased with the owner's account", async () => {
    await submitDeletion(owner);
    server.clock.advance(30 * DAY_MS);
    await server.runScheduled("purge_deleted_accounts");
    expect(await findTablesContaining(server, newUrl)).toEqual([]);
  });
});

test("approval does not restore a photo that a moderator removed meanwhile", async () => {
  const newUrl = await uploadTestPhoto(owner);
  await editPlace({ photo_urls: [...place.photo_urls, newUrl] });
  await moderator.call(updatePlace, { params, body: { photo_urls: [] } });
  expect((await setStatus("verified")).photo_urls).toEqual([newUrl]);
});
