import axios from "axios";
import { act, screen, waitFor } from "expo-router/testing-library";
import { RefreshControl } from "react-native";

import CommunityTab from "@/app/(tabs)/community";
import LearnTab from "@/app/(tabs)/learn";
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

/** Response bodies by URL. A request for any other URL fails as offline. */
let responses;
const offlineAdapter = axios.defaults.adapter;
axios.defaults.adapter = async (config) =>
  responses[config.url] ? { status: 200, data: responses[config.url] } : offlineAdapter(config);

const getRefreshProps = (Tab) => screen.UNSAFE_getByType(Tab).findByType(RefreshControl).props;

describe("a board", () => {
  beforeEach(async () => {
    responses = { "/posts": { items: [POST], next_cursor: null } };
    renderApp("/community");
    await screen.findByText(POST.title);
  });

  test("pulling it down shows its current posts", async () => {
    responses = { "/posts": { items: [{ ...POST, title: "치과 찾았어요" }], next_cursor: null } };
    await act(async () => getRefreshProps(CommunityTab).onRefresh());
    expect(await screen.findByText("치과 찾았어요")).toBeOnTheScreen();
  });

  test("a failed refresh keeps the posts under the offline message", async () => {
    responses = {};
    await act(async () => getRefreshProps(CommunityTab).onRefresh());
    expect(await screen.findByText(/오프라인 상태예요/)).toBeOnTheScreen();
    expect(screen.getByText(POST.title)).toBeOnTheScreen();
  });

  test("the spinner stops when a refresh fails", async () => {
    responses = {};
    act(() => getRefreshProps(CommunityTab).onRefresh());
    expect(getRefreshProps(CommunityTab).refreshing).toBe(true);
    await waitFor(() => expect(getRefreshProps(CommunityTab).refreshing).toBe(false));
  });
});

test("pulling Learn down shows the current rank", async () => {
  responses = {};
  renderApp("/learn");
  await screen.findByText("이번 주에 많이 맞힌 사람들");
  responses = { "/ranking": { items: [], me: { rank: 3, correct_count: 12 } } };
  await act(async () => getRefreshProps(LearnTab).onRefresh());
  expect(await screen.findByText(/이번 주 3위/)).toBeOnTheScreen();
});
