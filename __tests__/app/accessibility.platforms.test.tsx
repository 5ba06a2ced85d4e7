import { fireEvent, screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";

import { renderApp } from "@/test-utils/renderApp";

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
