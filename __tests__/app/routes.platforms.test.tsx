import AsyncStorage from "@react-native-async-storage/async-storage";
import { router } from "expo-router";
import { screen, within } from "expo-router/testing-library";
import { getItemAsync } from "expo-secure-store";
import { Platform } from "react-native";
import { ScreenStackItem } from "react-native-screens";

import { NativeTabBar } from "@/device/NativeTabBar";
import { useAccountStore } from "@/stores/account/account";
import { createPlan } from "@/stores/planner/planner";
import { loadStores } from "@/stores/registry";
import { createTrip } from "@/stores/trips/trips";
import { renderApp } from "@/test-utils/renderApp";
import { startSampleServer } from "@/test-utils/sampleServer/client";
import {
  buildScreenUrl,
  FAILURE_TEXT,
  SCREEN_ROUTES,
  TAB_ROUTES,
  TAB_STACK_ROUTES,
} from "@/test-utils/screenRoutes";

jest.mock("expo-crypto", () => jest.requireActual("@/test-utils/nodeCrypto"));
jest.mock("expo-secure-store");
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getForegroundPermissionsAsync: async () => ({ status: "granted", granted: true }),
  hasServicesEnabledAsync: async () => true,
  getLastKnownPositionAsync: async () => ({ coords: { latitude: 34.6666, longitude: 135.5003 } }),
}));
jest.mock("@/device/buildSettings", () => ({
  readBuildSettings: () => ({ hasAndroidMapsKey: true }),
}));
// expo-router's testing library mocks Reanimated, and the mock lacks what the sortable list uses.
jest.dontMock("react-native-reanimated");

let server;
let consoleError;

beforeAll(async () => {
  // Reanimated warns that the plan's scroll view has no native view.
  jest.spyOn(console, "warn").mockImplementation();
  server = await startSampleServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  consoleError = jest.spyOn(console, "error").mockImplementation();
  getItemAsync.mockResolvedValue(null);
  await AsyncStorage.clear();
  await loadStores(jest.fn());
});
afterEach(() => consoleError.mockRestore());

function storeSession() {
  const { account, token } = server;
  getItemAsync.mockImplementation(async (key) => (key === "maido.token.active" ? token : null));
  useAccountStore.setState({ account, dataOwnerId: account.id });
}

function createSamplePlan() {
  const stops = [{ name: "난바", lat: 34.6666, lng: 135.5003 }, { name: "점심" }];
  return createPlan({ title: "나들이", date: "2027-01-09" }, stops);
}

function createSampleTrip() {
  const trip = { title: "오사카 여행", start_date: "2027-01-09", day_count: 2 };
  return createTrip(trip, [[{ name: "난바", lat: 34.6666, lng: 135.5003 }]]).id;
}

async function openRoute(route) {
  const planId = route === "/plan/[id]" ? createSamplePlan() : undefined;
  const tripId = /^\/(trip|expenses)\//.test(route) ? createSampleTrip() : undefined;
  const url = buildScreenUrl(route, { ...server.routeParams, tripId, planId });
  // The tabs take longer to render than a screen that covers them, and have cases of their own.
  const TabBar = TAB_STACK_ROUTES.includes(route) ? NativeTabBar : () => null;
  renderApp(url, { TabBar, apiUrl: server.url, crashReporter: { report: console.error } });
  await server.waitForRequests();
}

/** A phone rejects these strings, and the test renderer does not. */
function findStringsOutsideText(node) {
  if (typeof node === "string") return [node];
  return node.type === "Text" ? [] : node.children.flatMap(findStringsOutsideText);
}

/** Every tab is mounted, and the unselected ones have `pointerEvents="none"`. */
function isInUnselectedTab(node) {
  return node !== null && (node.props.pointerEvents === "none" || isInUnselectedTab(node.parent));
}

function expectLoadedScreen() {
  expect(consoleError.mock.calls).toEqual([]);
  expect(findStringsOutsideText(screen.UNSAFE_root)).toEqual([]);

  const stackItems = screen.UNSAFE_getAllByType(ScreenStackItem);
  const topScreen = within(stackItems.findLast((item) => !isInUnselectedTab(item)));
  expect(topScreen.queryAllByText(FAILURE_TEXT).map(({ props }) => props.children)).toEqual([]);
  expect(topScreen.queryAllByLabelText("불러오는 중").length).toBe(0);
}

test.each(SCREEN_ROUTES)("%s loads for a member", async (route) => {
  storeSession();
  await openRoute(route);
  expectLoadedScreen();
  expect(screen.queryByText("로그인이 필요해요")).toBeNull();
});

// A guest's screens have no platform-specific code that a member's screens lack.
if (Platform.OS === "ios") {
  test.each(SCREEN_ROUTES)(
    "%s loads for a guest, with a way back unless it is a tab",
    async (route) => {
      await openRoute(route);
      expectLoadedScreen();
      expect(TAB_ROUTES.includes(route) || router.canGoBack()).toBe(true);
    },
  );
}
