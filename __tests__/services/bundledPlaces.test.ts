import { PUBLIC_PLACES } from "@/content/places/publicPlaces";
import { savedPlaceSchema } from "@/contract/savedPlaces";
import {
  findPublicEntries,
  findStationByName,
  listPublicPlaces,
} from "@/services/places/bundledPlaces";
import { sortOpenFirst } from "@/services/places/placeEntry";

const findIds = (filters, time = "2027-01-20T02:00", overrides = []) =>
  findPublicEntries(listPublicPlaces(overrides), filters, `${time}+09:00`).map(({ id }) => id);

test("at 02:00 on a weekday, only the central clinic sees children", () => {
  expect(findIds({ department: "pediatrics", open_now: "true" })).toEqual(["after-hours-chuo"]);
});

test("the operator's hours for the consulate decide whether it is open", () => {
  const overrides = [{ id: "consulate", hours: "평일 09:00–12:00, 13:30–16:00" }];
  expect(findIds({ open_now: "true" }, "2027-01-20T12:30")).toContain("consulate");
  expect(findIds({ open_now: "true" }, "2027-01-20T12:30", overrides)).not.toContain("consulate");
});

test("a hospital is open at night if its emergency room is", () => {
  expect(findIds({ open_now: "true" })).toContain("hospital-ono-memorial");
});

test("a hospital with an open emergency room is listed before a closed one", () => {
  const now = "2027-01-20T02:00+09:00";
  const entries = findPublicEntries(PUBLIC_PLACES, {}, now);
  const [closed, open] = ["hospital-yukioka", "hospital-ono-memorial"].map((id) =>
    entries.find((entry) => entry.id === id),
  );
  expect(sortOpenFirst([{ ...closed, hoursByDepartment: {} }, open], now)[0]).toBe(open);
});

test("a department's own hours decide whether it is open", () => {
  expect(findIds({ department: "ophthalmology", open_now: "true" })).toEqual([]);
});

test.each([
  ["영사관", "consulate"],
  ["이쿠노 구청", "ward-office-ikuno"],
  ["이쿠노에서 구청 어디예요", "ward-office-ikuno"],
  ["小児科", "after-hours-chuo"],
])("a search for %s finds %s", (q, expectedId) => {
  expect(findIds({ q })).toContain(expectedId);
});

test("no public place is a restaurant", () => {
  expect(findIds({ category: "restaurant" })).toEqual([]);
});

test.each(["난바", "난바 역", "難波駅", "ナンバ", "남바역", "sksqk"])(
  "%s names Namba Station",
  (query) => {
    expect(findStationByName(query).id).toBe("namba");
  },
);

test("every public place can be saved", () => {
  const refusedPlaces = PUBLIC_PLACES.filter(
    (place) =>
      !savedPlaceSchema.safeParse({ ...place, ...place.position, name: place.name_ko, saved_at: 0 })
        .success,
  );
  expect(refusedPlaces).toEqual([]);
});
