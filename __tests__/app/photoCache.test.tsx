import { Image } from "expo-image";
import { act, screen } from "expo-router/testing-library";

import { useAccountStore } from "@/stores/account/account";
import { renderApp } from "@/test-utils/renderApp";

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
