import { init } from "@sentry/react-native";
import { Image } from "expo-image";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { startSentry } from "@/device/sentry";
import { useAccountStore } from "@/stores/account/account";
import { pressButton } from "@/test-utils/interactions";
import { renderApp } from "@/test-utils/renderApp";

test("the native tabs lead a guest from My to sign-in", async () => {
  renderApp("/my");
  fireEvent.press(await screen.findByRole("button", { name: "로그인" }));
  expect(await screen.findByLabelText("이메일")).toBeOnTheScreen();
  expect(screen).toHavePathname("/sign-in");
});

test("a screen that throws is reported, and offers another try", async () => {
  jest.spyOn(console, "error").mockImplementation();
  const crashReporter = { report: jest.fn() };
  const crash = new Error("broken");
  const TabBar = () => {
    throw crash;
  };
  renderApp("/", { crashReporter, TabBar });
  expect(await screen.findByRole("button", { name: "다시 시도" })).toBeOnTheScreen();
  expect(crashReporter.report).toHaveBeenCalledWith(crash);
});

test("a crash report carries no token, address or member's text", () => {
  startSentry("http://key@127.0.0.1:0/1");
  const value = `Failed for mina@example.com with ${"t".repeat(43)} at http://host/posts?q=x 냉장고 for sale`;
  const event = init.mock.calls[0][0].beforeSend({
    user: { email: "mina@example.com" },
    request: { headers: { authorization: "Bearer secret" } },
    breadcrumbs: [{ message: "냉장고" }],
    exception: { values: [{ type: "Error", value }] },
  });
  expect(event).toEqual({
    exception: { values: [{ type: "Error", value: "Failed for … with … at … …" }] },
  });
});

test("an unknown link leads Home", async () => {
  renderApp("/no/such/screen");
  await pressButton("홈으로 가기");
  expect(screen).toHavePathname("/");
});

test.each([
  "/festivals/unknown",
  "/festivals?month=13",
  "/itineraries/unknown",
  "/learn/conversation/space",
  "/quiz?mode=writing",
  "/show/word_999",
  "/step/constructor",
])("%s shows the not-found screen", async (url) => {
  renderApp(url);
  expect(await screen.findByText("없는 화면이에요")).toBeVisible();
});

test.each([
  { event: "a sign-out", previousId: "mina", nextId: null, clearCount: 1 },
  { event: "another member's sign-in", previousId: "mina", nextId: "junho", clearCount: 1 },
  { event: "a guest's sign-in", previousId: null, nextId: "mina", clearCount: 0 },
])("$event clears the image caches $clearCount times", async (scenario) => {
  const { previousId, nextId, clearCount } = scenario;
  jest.spyOn(Image, "clearDiskCache");
  jest.spyOn(Image, "clearMemoryCache");
  renderApp("/my");
  await screen.findByText("설정");
  await act(async () => useAccountStore.setState({ dataOwnerId: previousId }));
  jest.clearAllMocks();

  await act(async () => useAccountStore.setState({ dataOwnerId: nextId }));

  expect(Image.clearDiskCache).toHaveBeenCalledTimes(clearCount);
  expect(Image.clearMemoryCache).toHaveBeenCalledTimes(clearCount);
});
