import { render, screen, userEvent } from "@testing-library/react-native";
import { DefaultTheme, ThemeProvider } from "expo-router";

import { MessageBubble } from "@/components/chat/MessageBubble";
import { DeviceContext } from "@/providers/DeviceContext";

const MESSAGE = { body: "090-1234-5678로 전화 주세요", photo_urls: [] };

let dialer, onLongPress;

beforeEach(() => {
  dialer = { open: jest.fn(async () => true) };
  onLongPress = jest.fn();
  render(
    <DeviceContext value={{ dialer }}>
      <ThemeProvider value={DefaultTheme}>
        <MessageBubble message={MESSAGE} isOwn onLongPress={onLongPress} />
      </ThemeProvider>
    </DeviceContext>,
  );
});

test("a long press on the padding calls `onLongPress`", async () => {
  await userEvent.longPress(screen.getByTestId("bubble"));
  expect(onLongPress).toHaveBeenCalledTimes(1);
});

test("a tap on a phone number dials it", async () => {
  await userEvent.press(screen.getByText("090-1234-5678"));
  expect(dialer.open.mock.calls).toEqual([["09012345678"]]);
});

test("the bubble is not an accessibility element, which would hide its links", () => {
  expect(screen.getByTestId("bubble")).toHaveProp("accessible", false);
});
