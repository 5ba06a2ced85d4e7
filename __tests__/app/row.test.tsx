import { render, screen } from "@testing-library/react-native";
import { DefaultTheme, ThemeProvider } from "expo-router";
import { Dimensions } from "react-native";

import { Row } from "@/components/ui/Row";

function renderNarrowRow(fontScale) {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
  render(
    <ThemeProvider value={DefaultTheme}>
      <Row title="워킹홀리데이" value="바꾸기" />
    </ThemeProvider>,
  );
}

test("a row's value is at its end at the default font scale", () => {
  renderNarrowRow(1);
  expect(screen.getByText("바꾸기")).toHaveStyle({ textAlign: "right" });
});

test("a row's value is not right-aligned at a large font scale", () => {
  renderNarrowRow(1.3);
  expect(screen.getByText("바꾸기")).not.toHaveStyle({ textAlign: "right" });
});
