import { router } from "expo-router";
import { act, fireEvent, fireEventAsync, screen, within } from "expo-router/testing-library";
import { AccessibilityInfo, Linking, Platform } from "react-native";
import MapView from "react-native-maps";
import { ScreenStackItem } from "react-native-screens";

import { Overlay } from "@/components/ui/Overlay";
import { NativeMap } from "@/device/map/NativeMap";
import { closeDialogs } from "@/stores/ui/dialogs";
import { showToast } from "@/stores/ui/toast";
import { getMarker } from "@/test-utils/mapMarkers";
import { renderApp } from "@/test-utils/renderApp";

const TOAST_MESSAGE = "복사했어요";

describe("while a sheet is open", () => {
  beforeEach(async () => {
    renderApp("/phrases");
    await fireEventAsync.press(await screen.findByRole("button", { name: "읽기 도움" }));
  });

  test("a toast renders once, inside the sheet's overlay", async () => {
    await act(async () => showToast(TOAST_MESSAGE));
    const overlay = within(screen.UNSAFE_getByType(Overlay));
    expect(overlay.getByText(TOAST_MESSAGE)).toBeOnTheScreen();
    expect(screen.getAllByText(TOAST_MESSAGE, { includeHiddenElements: true }).length).toBe(1);
  });

  test("a toast outlives the sheet", async () => {
    await act(async () => showToast(TOAST_MESSAGE));
    await fireEventAsync.press(screen.getByRole("button", { name: "닫기" }));
    expect(screen.getByText(TOAST_MESSAGE)).toBeOnTheScreen();
  });

  test("opening another screen removes the sheet's overlay", async () => {
    await act(async () => router.navigate("/sign-in"));
    expect(screen.UNSAFE_queryAllByType(Overlay).length).toBe(0);
  });
});

test("a screen opened over a modal is presented as a modal, not pushed behind it", async () => {
  renderApp("/sign-in");
  await screen.findByLabelText("이메일");
  await act(async () => router.navigate("/sizes"));
  expect(screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.stackPresentation).toBe("modal");
});

test("a screen that a link opens has the tabs behind it for the native back button", async () => {
  renderApp("/phrases");
  await screen.findByRole("button", { name: "읽기 도움" });
  expect(router.canGoBack()).toBe(true);
});

test("a screen opened over a modal has a close button on iOS only", async () => {
  renderApp("/sign-in");
  await screen.findByLabelText("이메일");
  await act(async () => router.navigate("/sizes"));
  const topScreen = within(screen.UNSAFE_getAllByType(ScreenStackItem).at(-1));
  expect(topScreen.queryAllByLabelText("닫기").length).toBe(Platform.OS === "ios" ? 1 : 0);
});

test("an itinerary's stop is a native marker at its coordinates", async () => {
  // The mocked build settings have no Android Maps key, so the default device has no map there.
  renderApp("/itineraries/bay", { Map: NativeMap });
  await screen.findByText("가이유칸");
  // MapView renders its markers only after the native view's onMapReady event.
  const nativeView = screen.UNSAFE_getByType(MapView).find((node) => typeof node.type === "string");
  await act(async () => nativeView.props.onMapReady());

  const marker = getMarker("3. 가이유칸");
  expect(marker.props.coordinate).toEqual({ latitude: 34.65447, longitude: 135.42889 });
});

describe("accessibility", () => {
  // The testing library also reads `aria-label`, which the native switch ignores.
  test("the native switch has an `accessibilityLabel`", async () => {
    renderApp("/my/reading");
    const toggle = await screen.findByLabelText("후리가나");
    expect(toggle).toHaveProp("accessibilityLabel", "후리가나");
  });

  test("a field's validation error is announced", async () => {
    renderApp("/sign-in");
    fireEvent.press(await screen.findByRole("button", { name: "코드 받기" }));
    const error = await screen.findByRole("alert");
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(error.props.children);
  });
});

describe("an emergency call", () => {
  const COPY_LABEL = "110 번호 복사";

  beforeEach(() => closeDialogs());

  async function pressPoliceButton() {
    renderApp("/emergency");
    const button = await screen.findByRole("button", { name: "110" });
    await act(async () => fireEvent.press(button));
  }

  test("110 is dialed without the copy sheet even when canOpenURL returns false", async () => {
    jest.spyOn(Linking, "canOpenURL").mockResolvedValue(false);
    jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await pressPoliceButton();
    expect(Linking.openURL).toHaveBeenCalledWith("tel:110");
    expect(screen.queryByText(COPY_LABEL)).toBeNull();
  });

  test("a rejection on a phone that can call counts as a cancelled prompt on iOS only", async () => {
    jest.spyOn(Linking, "canOpenURL").mockResolvedValue(true);
    jest.spyOn(Linking, "openURL").mockRejectedValue(new Error("Unable to open URL: tel:110"));
    await pressPoliceButton();
    expect(screen.queryAllByText(COPY_LABEL).length).toBe(Platform.OS === "ios" ? 0 : 1);
  });

  test("the copy sheet opens when openURL rejects on a device that cannot call", async () => {
    jest.spyOn(Linking, "canOpenURL").mockResolvedValue(false);
    jest.spyOn(Linking, "openURL").mockRejectedValue(new Error("Unable to open URL: tel:110"));
    await pressPoliceButton();
    expect(screen.getByText(COPY_LABEL)).toBeOnTheScreen();
  });

  test("the copy sheet opens when openURL resolves false", async () => {
    jest.spyOn(Linking, "openURL").mockResolvedValue(false);
    await pressPoliceButton();
    expect(screen.getByText(COPY_LABEL)).toBeOnTheScreen();
  });
});
