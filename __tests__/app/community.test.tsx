import { fireEvent, screen } from "expo-router/testing-library";
import { Commands as searchBarCommands } from "react-native-screens/lib/commonjs/fabric/SearchBarNativeComponent";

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
