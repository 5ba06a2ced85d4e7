import { fireEvent, screen } from "expo-router/testing-library";

import { renderApp } from "@/test-utils/renderApp";

test("the compose button opens the form of the selected board", async () => {
  renderApp("/community");
  fireEvent.press(await screen.findByRole("tab", { name: "중고" }));
  fireEvent.press(screen.getByRole("button", { name: "글쓰기" }));
  expect(await screen.findByLabelText("가격 (엔)")).toBeOnTheScreen();
});

test("a link's board and q parameters fill that board's search field", async () => {
  renderApp("/community?board=trade&q=ps5");
  expect(await screen.findByLabelText("중고 글 검색")).toHaveDisplayValue("ps5");
});

test("a post opened offline shows the offline message", async () => {
  renderApp("/post/3f1c2a9e-7b64-4d58-9a31-0c5e8d7f6b42");
  expect(await screen.findByText(/오프라인 상태예요/)).toBeOnTheScreen();
});
