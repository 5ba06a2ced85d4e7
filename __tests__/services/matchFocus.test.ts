import { isInBox } from "@/contract/geography";
import { boxAround, NAMBA_STATION } from "@/services/map/geometry";
import { getMatchFocus } from "@/services/places/matchFocus";
import { UMEDA_STATION } from "@/test-utils/places";

const VIEWPORT = boxAround(NAMBA_STATION, 500);

test("a match outside the viewport is brought into view", () => {
  expect(isInBox(UMEDA_STATION, getMatchFocus([UMEDA_STATION], VIEWPORT))).toBe(true);
});

test("the map stays when a match is in view", () => {
  expect(getMatchFocus([UMEDA_STATION, NAMBA_STATION], VIEWPORT)).toBeNull();
});

test("the map stays without a match", () => {
  expect(getMatchFocus([], VIEWPORT)).toBeNull();
});
