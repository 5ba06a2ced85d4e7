import axios from "axios";
import { act, screen, waitFor } from "expo-router/testing-library";
import { RefreshControl } from "react-native";

import { renderApp } from "@/test-utils/renderApp";

const POST = {
  id: "3f1c2a9e-7b64-4d58-9a31-0c5e8d7f6b42",
  board: "qa",
  status: "visible",
  title: "치과 추천해 주세요",
  author_nickname: "난바주민",
  price_yen: null,
  photo_urls: [],
  comment_count: 0,
  created_at: "2027-01-08T01:00:00Z",
};

/** The response to `GET /posts`. While it is undefined, the request fails as offline. */
let postPage;
const offlineAdapter = axios.defaults.adapter;
axios.defaults.adapter = async (config) =>
  config.url === "/posts" && postPage ? { status: 200, data: postPage } : offlineAdapter(config);

const getRefreshProps = () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props;

beforeEach(async () => {
  postPage = { items: [POST], next_cursor: null };
  renderApp("/community");
  await screen.findByText(POST.title);
});

test("pulling a board down shows its current posts", async () => {
  postPage = { items: [{ ...POST, title: "치과 찾았어요" }], next_cursor: null };
  await act(async () => getRefreshProps().onRefresh());
  expect(await screen.findByText("치과 찾았어요")).toBeOnTheScreen();
});

test("a failed refresh keeps the posts under the offline message", async () => {
  postPage = undefined;
  await act(async () => getRefreshProps().onRefresh());
  expect(await screen.findByText(/오프라인 상태예요/)).toBeOnTheScreen();
  expect(screen.getByText(POST.title)).toBeOnTheScreen();
});

test("the spinner stops when a refresh fails", async () => {
  postPage = undefined;
  act(() => getRefreshProps().onRefresh());
  expect(getRefreshProps().refreshing).toBe(true);
  await waitFor(() => expect(getRefreshProps().refreshing).toBe(false));
});
