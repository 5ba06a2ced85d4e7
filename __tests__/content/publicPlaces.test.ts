import {
  getPublicPlaceHours,
  KOREAN_SUPPORT_LABELS,
  PUBLIC_PLACE_KIND_LABELS,
  PUBLIC_PLACES,
} from "@/content/places/publicPlaces";
import { findNearestStation } from "@/content/places/stations";
import { WARDS } from "@/content/wards";
import { metresBetween } from "@/contract/geography";
import {
  getOpeningState,
  getPeriodsOnDate,
  isOpenAt,
  openingHoursField,
} from "@/contract/openingHours";

const listIds = (predicate) => PUBLIC_PLACES.filter(predicate).map(({ id }) => id);
const findPlace = (id) => PUBLIC_PLACES.find((place) => place.id === id);

test.each(["id", "name_ko", "address", "phone"])("no two public places share a %s", (field) => {
  const values = PUBLIC_PLACES.map((place) => place[field]).filter(Boolean);
  expect(new Set(values).size).toBe(values.length);
});

test.each([
  ["총영사관", 1],
  ["출입국관리국", 1],
  ["구청", 24],
  ["경찰서", 28],
  ["야간·휴일 진료소", 7],
  ["병원", 32],
])("the kind %s has %i places", (label, expected) => {
  expect(listIds(({ kind }) => PUBLIC_PLACE_KIND_LABELS[kind] === label)).toHaveLength(expected);
});

test("every pin in Osaka City is within 3.5 km of the office of the ward in its address", () => {
  const distantIds = listIds(({ address, position }) => {
    if (!position || !address.startsWith("大阪市")) return false;
    const ward = WARDS.find(({ name_ja }) => address.startsWith(`大阪市${name_ja}`));
    return metresBetween(position, ward.office) > 3500;
  });
  // The bureau is on Sakishima, an island at the far end of Suminoe Ward.
  expect(distantIds).toEqual(["immigration"]);
});

test("every pin has a nearest station", () => {
  expect(listIds(({ position }) => position && !findNearestStation(position))).toEqual([]);
});

test("every phone number has the length of a Japanese number", () => {
  expect(
    listIds(({ phone }) => phone && !/^(0\d{9}|0[789]0\d{8})$/.test(phone.replaceAll("-", ""))),
  ).toEqual([]);
});

test("all hours satisfy the schema", () => {
  const allHours = PUBLIC_PLACES.flatMap(({ hours, hoursByDepartment = {} }) => [
    hours,
    ...Object.values(hoursByDepartment),
  ]);
  expect(allHours.filter((hours) => hours && !openingHoursField.safeParse(hours).success)).toEqual(
    [],
  );
});

test.each([
  ["a Japanese holiday", "2027-01-11"],
  ["a weekday at the year's end", "2026-12-29"],
  ["Independence Movement Day", "2027-03-01"],
  ["Korea's Constitution Day", "2029-07-17"],
  ["Liberation Day", "2028-08-15"],
  ["Korea's National Foundation Day", "2028-10-03"],
  ["Hangul Day", "2029-10-09"],
])("the consulate is closed on %s", (_, date) => {
  expect(getPeriodsOnDate(findPlace("consulate").hours, date)).toEqual([]);
});

test("the consulate's next opening skips a Korean national day", () => {
  expect(getOpeningState(findPlace("consulate").hours, "2027-02-28T12:00+09:00")).toEqual({
    status: "closed",
    opensAt: new Date("2027-03-02T09:00+09:00"),
  });
});

test("a Japanese office is open on a Korean national day", () => {
  expect(isOpenAt(findPlace("immigration").hours, "2027-03-01T11:00+09:00")).toBe(true);
});

test("every hospital says how Korean is offered", () => {
  expect(
    listIds(
      ({ kind, koreanSupport }) =>
        kind === "hospital" && !KOREAN_SUPPORT_LABELS[koreanSupport?.[0]],
    ),
  ).toEqual([]);
});

const HOLIDAY_CLINICS = ["miyakojima", "nishikujo", "juso", "imazato", "sawanocho"];

test.each([
  ["a Sunday morning", "pediatrics", "2027-01-17T11:00", HOLIDAY_CLINICS],
  ["a Sunday morning", "ophthalmology", "2027-01-17T11:00", ["chuo"]],
  ["a holiday Monday", "pediatrics", "2027-01-11T11:00", HOLIDAY_CLINICS],
  ["a weekday night", "pediatrics", "2027-01-13T02:00", ["chuo"]],
  ["a weekday night", "ent", "2027-01-13T02:00", []],
  ["the evening before the year-end period", "pediatrics", "2026-12-29T18:00", []],
  ["the last evening of the year-end period", "pediatrics", "2027-01-04T18:00", ["chuo"]],
])("after-hours clinics open on %s for %s", (_, department, time, expected) => {
  const openIds = listIds(
    (place) =>
      place.kind === "after_hours_clinic" &&
      isOpenAt(getPublicPlaceHours(place, department), `${time}+09:00`),
  );
  expect(openIds).toEqual(expected.map((name) => `after-hours-${name}`));
});

test("an emergency department does not inherit outpatient hours", () => {
  expect(getPublicPlaceHours(findPlace("hospital-kitano"), "emergency")).toBeNull();
});
