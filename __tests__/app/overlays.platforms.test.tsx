import { router } from "expo-router";
import { act, fireEventAsync, screen, within } from "expo-router/testing-library";
import { Platform } from "react-native";
import { ScreenStackItem } from "react-native-screens";

import { Overlay } from "@/components/ui/Overlay";
import { showToast } from "@/stores/ui/toast";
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
