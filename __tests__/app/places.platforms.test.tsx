import axios from "axios";
import * as Linking from "expo-linking";
import { fireEvent, screen, waitFor } from "expo-router/testing-library";
import { Platform } from "react-native";

import { createHours } from "@/content/places/hours";
import { WEEKDAYS } from "@/contract/openingHours";
import { openWalkingDirections } from "@/hooks/map/openDirections";
import { renderApp } from "@/test-utils/renderApp";

jest.mock("expo-linking", () => ({ ...jest.requireActual("expo-linking"), openURL: jest.fn() }));

const PLACE = {
  id: "5d0b6a52-7c1e-4f0a-9a55-2f4c1d8e7b10",
  name: "솔잎 치과",
  category: "hospital",
  address: "大阪市浪速区難波中1-1",
  lat: 34.6612,
  lng: 135.5021,
  opening_hours: createHours([[...WEEKDAYS, "holiday", "year_end"], "00:00-24:00"]),
  status: "verified",
  owner_id: null,
  photo_urls: [],
  departments: [],
  prices: [],
  website_url: "",
  booking_url: "",
};
const RESPONSES = {
  "/places": { items: [PLACE], next_cursor: null },
  "/nearest-places": { items: [PLACE], next_cursor: null },
  [`/places/${PLACE.id}`]: PLACE,
};
const DISABLED_LOCATOR = { requestPermissionOnce: async () => {}, isEnabled: async () => false };

const offlineAdapter = axios.defaults.adapter;
axios.defaults.adapter = async (config) =>
  config.url in RESPONSES ? { status: 200, data: RESPONSES[config.url] } : offlineAdapter(config);

test("the tab offers to turn location on when it is disabled", async () => {
  renderApp("/places", { locator: DISABLED_LOCATOR });
  expect(await screen.findByLabelText("위치 켜기")).toBeOnTheScreen();
});

test("a build with no map shows a notice in the map view", async () => {
  renderApp("/places", { locator: DISABLED_LOCATOR, Map: null });
  fireEvent.press(await screen.findByLabelText("지도로 보기"));
  expect(await screen.findByText(/지도를 볼 수 없어요/)).toBeOnTheScreen();
});

test("Directions falls back to the browser when no map app is installed", async () => {
  Linking.openURL.mockImplementation(async (url) => {
    if (!url.startsWith("https:")) throw new Error(`No app handles ${url}`);
  });
  renderApp(`/place/${PLACE.id}`);
  fireEvent.press(await screen.findByLabelText("길찾기"));

  const iosUrls = ["comgooglemaps://?daddr=34.6612,135.5021", "maps://?daddr=34.6612,135.5021"];
  const webUrl = "https://www.google.com/maps/dir/?api=1&destination=34.6612%2C135.5021";
  const expectedUrls = Platform.OS === "ios" ? [...iosUrls, webUrl] : [webUrl];
  await waitFor(() => expect(Linking.openURL.mock.calls.flat()).toEqual(expectedUrls));
});

test("walking directions select that mode in every map app", async () => {
  Linking.openURL.mockClear().mockRejectedValue(new Error("No app handles the URL"));

  openWalkingDirections(PLACE);

  const iosModes = ["directionsmode=walking", "dirflg=w"];
  const expectedModes = [...(Platform.OS === "ios" ? iosModes : []), "travelmode=walking"];
  const getModes = () => Linking.openURL.mock.calls.map(([url]) => url.split("&").at(-1));
  await waitFor(() => expect(getModes()).toEqual(expectedModes));
});

test("the hospital list applies the open-now filter on the phone", async () => {
  renderApp("/help/hospitals", { locator: DISABLED_LOCATOR });
  await screen.findByText(PLACE.name);
  fireEvent.press(screen.getByText("지금 영업 중"));
  expect(screen.getByText(PLACE.name)).toBeOnTheScreen();
});
