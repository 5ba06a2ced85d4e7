import { matchesPlaceFilters } from "@/services/places/placeFilters";

const PLACE = {
  name: "헤어 소라",
  category: "salon",
  address: "中央区難波3-1",
  description: "",
  korean_spoken: false,
};

test.each([
  [{}, true],
  [{ q: "헤어소라" }, true],
  [{ q: "난바 미용실" }, true],
  [{ q: "치과" }, false],
  [{ category: "hospital" }, false],
  [{ korean_spoken: "true" }, false],
])("matchesPlaceFilters with %j is %s", (filters, expected) => {
  expect(matchesPlaceFilters(PLACE, filters)).toBe(expected);
});
