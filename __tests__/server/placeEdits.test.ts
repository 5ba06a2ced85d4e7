import { createHours } from "@/content/places/hours";
import { listPlacesByStatus } from "@/contract/moderation";
import {
  deletePlace,
  getPlace,
  listMyPlaces,
  setPlaceStatus,
  updatePlace,
} from "@/contract/places";
import { listInbox } from "@/test-utils/notices";
import {
  createVerifiedPlace,
  fetchPlaceNames,
  submitPlaceStatus,
  UMEDA_STATION,
} from "@/test-utils/places";
import { getResultCode, setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
let owner;
let place;
let params;

beforeEach(async () => {
  owner = await server.newMember();
  place = await createVerifiedPlace(server, { phone: "06-1111-2222" }, owner);
  params = { id: place.id };
});

const editPlace = (body) => owner.call(updatePlace, { params, body });
const setStatus = (status, fields = {}) =>
  submitPlaceStatus(server, place.id, { status, ...fields });

describe("editing", () => {
  test.each([{ opening_hours: createHours([["sat"], "10:00-19:00"]) }, { korean_spoken: true }])(
    "%j applies at once and changes no other field",
    async (edit) => {
      expect(await editPlace(edit)).toEqual({ ...place, ...edit, revision: 2 });
    },
  );

  test("resending the current values changes nothing", async () => {
    expect(await editPlace(place)).toEqual(place);
  });

  test("an edit makes a rejected place pending and clears the reason", async () => {
    await setStatus("rejected", { reason: "주소가 달라요" });
    expect(await editPlace({ name: "새 이름" })).toMatchObject({
      status: "pending",
      status_reason: null,
    });
  });

  test.each(["rejected", "hidden"])("new hours make a %s place pending", async (status) => {
    await setStatus(status);
    expect(await editPlace({ hours_text: "9시" })).toMatchObject({ status: "pending" });
  });

  test("the review queue has the version before all edits since the decision", async () => {
    await setStatus("hidden", { reason: "위치가 달라요" });
    await editPlace(UMEDA_STATION);
    await editPlace({ category: "other" });
    const moderator = await server.newMember({ moderator: true });
    const { items } = await moderator.call(listPlacesByStatus);
    expect(items.find(({ id }) => id === place.id).previous_version).toMatchObject({
      status: "hidden",
      status_reason: "위치가 달라요",
      category: place.category,
      lat: place.lat,
    });
  });

  test.each([
    { address: "神戸市中央区三宮町1-1", ...UMEDA_STATION },
    { lat: 34.6946, lng: 135.1955 },
  ])("%j is refused as outside the prefecture", async (edit) => {
    expect(await getResultCode(editPlace(edit))).toBe("invalid_input");
  });

  test("search uses the edited text and category", async () => {
    await editPlace({ name: "모퉁이", category: "salon" });
    await setStatus("verified");
    expect(await fetchPlaceNames(server.guest, { q: "모퉁이", category: "salon" })).toEqual([
      "모퉁이",
    ]);
  });

  test("a moderator's edit applies at once", async () => {
    const moderator = await server.newMember({ moderator: true });
    await moderator.call(updatePlace, { params, body: { name: "새 이름" } });
    expect(await server.guest.call(getPlace, { params })).toMatchObject({ name: "새 이름" });
  });

  test("only a hospital keeps departments", async () => {
    await setStatus("rejected");
    await editPlace({ departments: ["dentistry"] });
    expect(await editPlace({ category: "salon" })).toMatchObject({ departments: [] });
  });

  test("another member may not edit", async () => {
    const otherMember = await server.newMember();
    const request = otherMember.call(updatePlace, { params, body: { name: "새 이름" } });
    expect(await getResultCode(request)).toBe("forbidden");
  });
});

describe("deletion", () => {
  test("a deleted place is not found", async () => {
    await owner.call(deletePlace, { params });
    expect(await getResultCode(owner.call(getPlace, { params }))).toBe("not_found");
  });

  test("only the owner may delete", async () => {
    const otherMember = await server.newMember();
    expect(await getResultCode(otherMember.call(deletePlace, { params }))).toBe("forbidden");
  });
});

describe("status", () => {
  test("only a moderator may set it", async () => {
    const request = owner.call(setPlaceStatus, { params, body: { status: "verified" } });
    expect(await getResultCode(request)).toBe("forbidden");
  });

  test("a decision on an outdated revision is rejected", async () => {
    await editPlace({ name: "새 이름" });
    expect(await getResultCode(setStatus("verified", { revision: place.revision }))).toBe(
      "wrong_state",
    );
  });

  test("the owner's list has the status and reason", async () => {
    await setStatus("rejected", { reason: "주소가 달라요" });
    const { items } = await owner.call(listMyPlaces);
    expect(items).toMatchObject([{ status: "rejected", status_reason: "주소가 달라요" }]);
  });

  test("the owner gets one notice per change of status", async () => {
    for (const status of ["hidden", "hidden", "verified", "rejected"]) await setStatus(status);
    const notices = await listInbox(owner);
    expect(notices.map((notice) => notice.kind)).toEqual([
      "place_rejected",
      "place_restored",
      "place_hidden",
      "place_verified",
    ]);
  });
});
