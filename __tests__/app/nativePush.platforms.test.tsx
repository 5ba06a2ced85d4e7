import * as Notifications from "expo-notifications";
import { router } from "expo-router";
import { act, screen, waitFor } from "expo-router/testing-library";
import { Platform } from "react-native";

import { PUSH_CHANNEL } from "@/contract/push";
import { createNativePush } from "@/device/nativePush";
import { useOpenedPushStore } from "@/stores/notices/openedPushes";
import { renderApp } from "@/test-utils/renderApp";

const POST_ID = "7c9e6679-7425-40de-944b-e07fc1f90ae7";
const CHAT_ID = "1b9d6bcd-bbfd-4b2d-9b5d-ab8dfbbd4bed";

function createResponse(data: object = { postId: POST_ID }, triggerType = "push") {
  return {
    notification: {
      request: { identifier: "notification-1", content: { data }, trigger: { type: triggerType } },
    },
  };
}

function emitResponse(response) {
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  listener(response);
}

beforeEach(async () => {
  jest.clearAllMocks();
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  await useOpenedPushStore.erase();
});

test("`registerToken` returns the native token with its platform", async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValueOnce({ type: Platform.OS, data: "ab12" });
  expect(await createNativePush().registerToken()).toEqual({
    token: "ab12",
    platform: Platform.OS,
  });
});

test("`registerToken` returns null when native registration fails", async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error("E_REGISTRATION_FAILED"));
  expect(await createNativePush().registerToken()).toBeNull();
});

test("`requestPermission` creates the notification channel on Android only", async () => {
  await createNativePush().requestPermission();
  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.OS === "android" ? [PUSH_CHANNEL] : []);
});

test.each([
  [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
  [{ status: "denied", granted: false, canAskAgain: true }, "undetermined"],
  [{ status: "denied", granted: false, canAskAgain: false }, "denied"],
])("the native permission %j maps to %s", async (nativePermission, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(nativePermission);
  expect(await createNativePush().getPermission()).toBe(expected);
});

test("a tap delivered both at launch and as an event calls the handler once", () => {
  const handler = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(createResponse());
  createNativePush().onOpen(handler);
  emitResponse(createResponse());
  expect(handler.mock.calls).toEqual([[{ postId: POST_ID }]]);
});

test.each([{ couponId: POST_ID }, { postId: "not-a-uuid" }, null])(
  "a push with the payload %j opens the inbox",
  async (payload) => {
    Notifications.getLastNotificationResponse.mockReturnValue(createResponse(payload));
    renderApp();
    await waitFor(() => expect(screen).toHavePathname("/inbox"));
  },
);

test("a tap on a local reminder is ignored", () => {
  const handler = jest.fn();
  createNativePush().onOpen(handler);
  emitResponse(createResponse({}, "weekly"));
  expect(handler).not.toHaveBeenCalled();
});

describe("`suppressPushes`", () => {
  let stopSuppressing;
  beforeEach(() => {
    stopSuppressing = createNativePush().suppressPushes(({ chatId }) => chatId === CHAT_ID);
  });

  async function isBannerShown(payload: object) {
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
    return (await handleNotification(createResponse(payload).notification)).shouldShowBanner;
  }

  test("hides a matching push", async () => {
    expect(await isBannerShown({ chatId: CHAT_ID })).toBe(false);
  });

  test("shows any other push", async () => {
    expect(await isBannerShown({ postId: POST_ID })).toBe(true);
  });

  test("ends when its returned function is called", async () => {
    stopSuppressing();
    expect(await isBannerShown({ chatId: CHAT_ID })).toBe(true);
  });
});

describe("after a push cold-starts the app on its post", () => {
  beforeEach(async () => {
    Notifications.getLastNotificationResponse.mockReturnValue(createResponse());
    renderApp();
    await waitFor(() => expect(screen).toHavePathname(`/post/${POST_ID}`));
  });

  test("Back shows Home", async () => {
    await act(async () => router.back());
    expect(screen).toHavePathname("/");
  });

  test("the next launch shows Home even if the system redelivers the tap", async () => {
    screen.unmount();
    renderApp();
    await waitFor(() =>
      expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2),
    );
    await act(async () => jest.runOnlyPendingTimers());
    expect(screen).toHavePathname("/");
  });
});
