import { DefaultTheme, ThemeProvider } from "expo-router";
import { fireEvent, render, screen } from "expo-router/testing-library";
import { Commands as searchBarCommands } from "react-native-screens/lib/commonjs/fabric/SearchBarNativeComponent";

import { NoticeRow } from "@/components/notices/NoticeRow";
import { fillSearchBar, findNativeView, selectSegment } from "@/test-utils/nativeControls";
import { renderApp } from "@/test-utils/renderApp";

const setText = jest.spyOn(searchBarCommands, "setText").mockImplementation();

beforeEach(() => setText.mockClear());

test("the compose button opens the form of the selected board", async () => {
  renderApp("/community");
  await selectSegment("중고");
  fireEvent.press(screen.getByRole("button", { name: "글쓰기" }));
  expect(await screen.findByLabelText("가격 (엔)")).toBeOnTheScreen();
});

test("a link's board and q parameters fill that board's search field", async () => {
  renderApp("/community?board=trade&q=ps5");
  await findNativeView(({ placeholder }) => placeholder === "중고 글 검색");
  expect(setText.mock.calls.map(([, text]) => text)).toEqual(["ps5"]);
});

test("typed text is not written back to the header's search bar", async () => {
  renderApp("/community?board=trade");
  await fillSearchBar("중고 글 검색", "냉자");
  expect(setText.mock.calls.length).toBe(0);
});

test("a post opened offline shows the offline message", async () => {
  renderApp("/post/3f1c2a9e-7b64-4d58-9a31-0c5e8d7f6b42");
  expect(await screen.findByText(/오프라인 상태예요/)).toBeOnTheScreen();
});

test("a notice that opens no screen shows the moderator's whole reason", () => {
  const notice = {
    kind: "message_removed",
    headline: "지웠어요",
    subject: "채팅",
    quote: "사유",
    created_at: "2027-01-01T00:00:00Z",
  };
  render(
    <ThemeProvider value={DefaultTheme}>
      <NoticeRow notice={notice} onPress={jest.fn()} />
    </ThemeProvider>,
  );
  expect(screen.getByText("사유").props.numberOfLines).toBeUndefined();
});
