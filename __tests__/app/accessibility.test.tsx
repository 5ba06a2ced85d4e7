import { fireEvent, screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";

import { renderApp } from "@/test-utils/renderApp";

// The testing library also reads `aria-label`, which the native switch ignores.
test("each native switch has an `accessibilityLabel`", async () => {
  renderApp("/my/reading");
  const switches = await screen.findAllByRole("switch");
  expect(switches.map(({ props }) => props.accessibilityLabel)).toEqual(["후리가나", "한글 발음"]);
});

test("a field's validation error is announced", async () => {
  renderApp("/sign-in");
  fireEvent.press(await screen.findByRole("button", { name: "코드 받기" }));
  const error = await screen.findByRole("alert");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(error.props.children);
});
