import { DeviceEventEmitter } from "react-native";
import NativeWebSocketModule from "react-native/Libraries/WebSocket/NativeWebSocketModule";

import { CLOSE_CODES } from "@/contract/chatSocket";
import { installMessageEvent } from "@/device/messageEvent";

let socket, onEvent;

// Replaces Node's globals with React Native's, which include no `MessageEvent`.
beforeAll(() => {
  const eventsPath = "react-native/src/private/webapis/dom/events";
  globalThis.Event = jest.requireActual(`${eventsPath}/Event`).default;
  globalThis.EventTarget = jest.requireActual(`${eventsPath}/EventTarget`).default;
  globalThis.WebSocket = jest.requireActual("react-native/Libraries/WebSocket/WebSocket").default;
  delete globalThis.MessageEvent;
  installMessageEvent();
  jest.useFakeTimers();
});

function emitNativeEvent(name: string, fields = {}) {
  const id = NativeWebSocketModule.connect.mock.lastCall.at(-1);
  DeviceEventEmitter.emit(name, { id, ...fields });
}

beforeEach(async () => {
  jest.clearAllMocks();
  onEvent = jest.fn();
  const { createChatSocket } = jest.requireActual("@/services/chat/chatSocket");
  socket = createChatSocket("https://127.0.0.1:0/", "secret", onEvent);
  socket.connect();
  await jest.advanceTimersByTimeAsync(1);
  emitNativeEvent("websocketOpen");
});
afterEach(() => socket.disconnect());

test("the token is sent in the first frame, not in the URL", () => {
  expect(NativeWebSocketModule.connect.mock.lastCall[0]).toBe("wss://127.0.0.1:0/chats/socket");
  expect(NativeWebSocketModule.send.mock.lastCall[0]).toBe('{"token":"secret"}');
});

test("a frame reaches the listener", () => {
  emitNativeEvent("websocketMessage", { type: "text", data: '{"type":"ready"}' });
  expect(onEvent).toHaveBeenCalledWith({ type: "ready" });
});

test("the open chat is sent after `ready`, and not before", () => {
  socket.setOpenChat("chat");
  expect(NativeWebSocketModule.send).toHaveBeenCalledTimes(1);
  emitNativeEvent("websocketMessage", { type: "text", data: '{"type":"ready"}' });
  expect(NativeWebSocketModule.send.mock.lastCall[0]).toBe('{"open_chat_id":"chat"}');
});

test("leaving a chat is sent at once", () => {
  emitNativeEvent("websocketMessage", { type: "text", data: '{"type":"ready"}' });
  socket.setOpenChat(null);
  expect(NativeWebSocketModule.send.mock.lastCall[0]).toBe('{"open_chat_id":null}');
});

test("a chat that is opened between connections is sent after the next token", async () => {
  emitNativeEvent("websocketMessage", { type: "text", data: '{"type":"ready"}' });
  emitNativeEvent("websocketFailed", { message: "reset" });
  NativeWebSocketModule.send.mockClear();
  socket.setOpenChat("chat");
  await jest.advanceTimersByTimeAsync(3000);
  emitNativeEvent("websocketOpen");
  emitNativeEvent("websocketMessage", { type: "text", data: '{"type":"ready"}' });
  expect(NativeWebSocketModule.send.mock.calls.map(([frame]) => frame)).toEqual([
    '{"token":"secret"}',
    '{"open_chat_id":"chat"}',
  ]);
});

test("a failed connection is reopened", async () => {
  emitNativeEvent("websocketFailed", { message: "reset" });
  await jest.advanceTimersByTimeAsync(3000);
  expect(NativeWebSocketModule.connect).toHaveBeenCalledTimes(2);
});

test("a connection without heartbeats is reopened", async () => {
  await jest.advanceTimersByTimeAsync(36_000);
  expect(NativeWebSocketModule.connect).toHaveBeenCalledTimes(2);
});

test("a connection whose session has ended is not reopened", async () => {
  emitNativeEvent("websocketClosed", { code: CLOSE_CODES.unauthorized });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(NativeWebSocketModule.connect).toHaveBeenCalledTimes(1);
});
