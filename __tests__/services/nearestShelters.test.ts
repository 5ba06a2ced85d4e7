import {
  filterShelters,
  formatDirection,
  mayBeGroundLevel,
  sortSheltersByDistance,
} from "@/services/disaster/nearestShelters";
import { getShelterAdvice, PURPOSE_OPTIONS } from "@/services/disaster/shelterAdvice";

const ORIGIN = { lat: 34.6, lng: 135.5 };
const SHELTERS = [
  { id: "building", kind: "site", hazards: ["flood", "tsunami"], lat: 34.64, lng: 135.5 },
  { id: "park", kind: "site", hazards: ["earthquake"], lat: 34.61, lng: 135.5 },
  { id: "school", kind: "shelter", hazards: [], lat: 34.63, lng: 135.5 },
  { id: "care_home", kind: "care_shelter", hazards: [], lat: 34.62, lng: 135.5 },
];

const getIds = (items) => items.map(({ id }) => id);

test.each([
  ["tsunami", ["building"]],
  ["earthquake", ["park"]],
  ["storm_surge", []],
  ["stay", ["school"]],
])("the purpose %s selects %j", (purpose, expected) => {
  expect(getIds(filterShelters(SHELTERS, purpose))).toEqual(expected);
});

test("the nearest comes first", () => {
  expect(getIds(sortSheltersByDistance(SHELTERS, ORIGIN))).toEqual([
    "park",
    "care_home",
    "school",
    "building",
  ]);
});

test.each([
  ["ひがし小学校(運動場)", ["earthquake", "tsunami"], true],
  ["なにわ寺", ["earthquake", "tsunami"], true],
  ["駅前公園", ["flood", "tsunami"], true],
  ["グランドヴィラ公園前", ["flood", "tsunami"], false],
])("whether %s with %j may be at ground level is %s", (name, hazards, expected) => {
  expect(mayBeGroundLevel({ name, hazards })).toBe(expected);
});

test.each([
  [0.01, 0, "북쪽"],
  [0.01, 0.012, "북동쪽"],
  [0, 0.01, "동쪽"],
  [-0.01, 0.001, "남쪽"],
  [-0.01, -0.001, "남쪽"],
  [0, -0.01, "서쪽"],
  [0.01, -0.012, "북서쪽"],
])("an offset of %d° north and %d° east is %s", (north, east, expected) => {
  expect(formatDirection(ORIGIN, { lat: ORIGIN.lat + north, lng: ORIGIN.lng + east })).toBe(
    expected,
  );
});

test("a hazard without sites is not presented as harmless", () => {
  expect(getShelterAdvice(PURPOSE_OPTIONS[0], 0)).toContain("위험이 없다는 뜻이 아니에요");
});

test("a distant nearest site warns that the area may be missing", () => {
  expect(getShelterAdvice(PURPOSE_OPTIONS[0], 10, 8000)).toContain("목록에 없을 수 있으니");
});
