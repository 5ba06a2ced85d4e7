import { randomUUID } from "node:crypto";

import { getPlace, listMyPlaces, updatePlace } from "@/contract/places";
import { importAddressRecords } from "@/server/features/addresses/importer";
import {
  fetchPlaceNames,
  submitPendingPlace,
  submitPlaceStatus,
  UMEDA_STATION,
} from "@/test-utils/places";
import { getResultCode, setUpTestServer } from "@/test-utils/server";

const server = setUpTestServer();
const NO_PIN = { lat: undefined, lng: undefined };
const TOWN_POSITION = { lat: 34.6705, lng: 135.4985 };
let owner;

beforeAll(() =>
  importAddressRecords(server.db, [
    { city: "大阪市中央区", town: "西心斎橋二丁目", ...TOWN_POSITION },
  ]),
);
beforeEach(async () => {
  owner = await server.newMember();
});

describe("registration", () => {
  test("a new place is pending, whatever status the request names", async () => {
    const place = await submitPendingPlace(owner, { status: "verified" });
    expect(place).toMatchObject({ status: "pending", verified_at: null, owner_id: owner.id });
  });

  test("a guest cannot register", async () => {
    expect(await getResultCode(submitPendingPlace(server.guest))).toBe("sign_in_required");
  });

  test("a retry with the same id creates one place", async () => {
    const id = randomUUID();
    await Promise.all([submitPendingPlace(owner, { id }), submitPendingPlace(owner, { id })]);
    expect((await owner.call(listMyPlaces)).items).toMatchObject([{ id }]);
  });

  test.each([
    ["０６（００００）００００", "06-0000-0000"],
    ["TEL: 06 1234 5678", "06-1234-5678"],
    ["０９０ー１２３４ー５６７８", "090-1234-5678"],
    ["+81 (0)6-1234-5678", "+81-6-1234-5678"],
    [" ", null],
  ])("phone %j is stored as %j", async (phone, expected) => {
    expect((await submitPendingPlace(owner, { phone })).phone).toBe(expected);
  });

  test.each([
    ["name", " \u200b"],
    ["category", "bar"],
    ["phone", "없음"],
    ["lat", 35.68],
    ["lng", 139.76],
  ])("an invalid %s is reported at its field", async (field, value) => {
    await expect(submitPendingPlace(owner, { [field]: value })).rejects.toMatchObject({
      fields: { [field]: expect.any(String) },
    });
  });
});

describe("position", () => {
  test("without a pin the address is geocoded", async () => {
    const place = await submitPendingPlace(owner, { address: "西心斎橋2-3-4", ...NO_PIN });
    expect(place).toMatchObject(TOWN_POSITION);
  });

  test("a pin takes precedence over the address", async () => {
    const place = await submitPendingPlace(owner, { address: "西心斎橋2-3-4", ...UMEDA_STATION });
    expect(place).toMatchObject(UMEDA_STATION);
  });

  test("an unknown address without a pin is rejected", async () => {
    const request = submitPendingPlace(owner, { address: "存在しない町1-1", ...NO_PIN });
    expect(await getResultCode(request)).toBe("pin_required");
  });

  test("lat without lng is rejected", async () => {
    expect(await getResultCode(submitPendingPlace(owner, { lng: undefined }))).toBe(
      "invalid_input",
    );
  });

  test("an edited address without a pin is geocoded", async () => {
    const { id } = await submitPendingPlace(owner);
    const body = { address: "西心斎橋2-3-4" };
    expect(await owner.call(updatePlace, { params: { id }, body })).toMatchObject(TOWN_POSITION);
  });
});

describe.each(["pending", "rejected", "hidden"])("a %s place", (status) => {
  let params;
  beforeEach(async () => {
    const { id } = await submitPendingPlace(owner);
    if (status !== "pending") await submitPlaceStatus(server, id, { status });
    params = { id };
  });

  test("is readable by its owner", async () => {
    expect(await owner.call(getPlace, { params })).toMatchObject({ status });
  });

  test("is readable by a moderator", async () => {
    const moderator = await server.newMember({ moderator: true });
    expect(await moderator.call(getPlace, { params })).toMatchObject({ status });
  });

  test("is not found for anyone else", async () => {
    for (const viewer of [server.guest, await server.newMember()])
      expect(await getResultCode(viewer.call(getPlace, { params }))).toBe("not_found");
  });

  test.each([{}, { q: "서울치과" }, { bbox: "135,34,136,35" }])(
    "is not listed for %j",
    async (query) => {
      expect(await fetchPlaceNames(owner, query)).toEqual([]);
    },
  );
});
