import { render, screen, userEvent } from "@testing-library/react-native";
import { DefaultTheme, ThemeProvider } from "expo-router";

import { LinkedText } from "@/components/ui/LinkedText";
import { DeviceContext } from "@/providers/DeviceContext";

let dialer, onLongPress;

beforeEach(() => {
  dialer = { open: jest.fn(async () => true) };
  onLongPress = jest.fn();
  render(
    <DeviceContext value={{ dialer }}>
      <ThemeProvider value={DefaultTheme}>
        <LinkedText onLongPress={onLongPress}>090-1234-5678로 전화 주세요</LinkedText>
      </ThemeProvider>
    </DeviceContext>,
  );
});

test("a tap on a phone number dials it", async () => {
  await userEvent.press(screen.getByText("090-1234-5678"));
  expect(dialer.open.mock.calls).toEqual([["09012345678"]]);
});

test("a long press on a link calls the text's `onLongPress`", async () => {
  await userEvent.longPress(screen.getByText("090-1234-5678"));
  expect(onLongPress).toHaveBeenCalledTimes(1);
});
