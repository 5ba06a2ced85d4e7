import { act, fireEvent, screen } from "expo-router/testing-library";
import { Linking, Platform } from "react-native";

import { closeDialogs } from "@/stores/ui/dialogs";
import { renderApp } from "@/test-utils/renderApp";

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
