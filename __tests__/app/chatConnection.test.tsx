import { focusManager, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";

import { useChatSocket } from "@/hooks/chat/useChatSocket";
import { DeviceContext } from "@/providers/DeviceContext";
import { createChatSocket } from "@/services/chat/chatSocket";
import { useAccountStore } from "@/stores/account/account";
import { useFeedStore } from "@/stores/api/feeds";

jest.mock("@/providers/ConnectionProvider", () => {
  const connection = { session: { getToken: () => "token" } };
  return { useConnection: () => connection };
});

const device = { appVersion: "1.0.0" };
const queryClient = new QueryClient();

function Providers({ children }) {
  return (
    <DeviceContext value={device}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DeviceContext>
  );
}

test.each([
  ["the app enters the background", () => focusManager.setFocused(false)],
  ["the member signs out", () => useAccountStore.setState({ account: null })],
  ["an update is required", () => useFeedStore.setState({ config: { min_app_version: "2.0.0" } })],
])("the socket disconnects when %s", (_name, changeState) => {
  let isConnected = false;
  createChatSocket.mockReturnValue({
    connect: () => (isConnected = true),
    disconnect: () => (isConnected = false),
    setOpenChat: jest.fn(),
  });
  focusManager.setFocused(true);
  useAccountStore.setState({ account: { id: "member" } });
  useFeedStore.setState({ config: undefined });
  renderHook(useChatSocket, { wrapper: Providers });
  expect(isConnected).toBe(true);

  act(changeState);
  expect(isConnected).toBe(false);
});
