import { openSettings } from "expo-linking";
import * as Location from "expo-location";

import { locator } from "@/device/locator";

jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

function mockPermission(status, canAskAgain = true) {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status, granted: false, canAskAgain });
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ["undetermined", 1],
  ["denied", 0],
])("requestPermissionOnce with status %s shows %d prompts", async (status, promptCount) => {
  mockPermission(status);
  await locator.requestPermissionOnce();
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(promptCount);
});

test("requestAccess prompts again while the system allows it", async () => {
  mockPermission("denied");
  await locator.requestAccess();
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalled();
  expect(openSettings).not.toHaveBeenCalled();
});

test("requestAccess opens Settings once the prompt can't be shown again", async () => {
  mockPermission("denied", false);
  await locator.requestAccess();
  expect(openSettings).toHaveBeenCalled();
});
