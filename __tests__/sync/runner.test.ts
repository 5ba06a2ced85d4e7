import { HOUR_MS } from "@/contract/japanTime";
import { ApiFailure } from "@/services/api/failure";
import { createSyncRunner } from "@/stores/sync/runner";

let token, channel, nextChannel, otherChannel, runner, reportError, stopWatching;

function createMockChannel() {
  const mockChannel = {
    sync: jest.fn(async () => undefined),
    hasUnsyncedChanges: () => true,
    getLatestRevision: () => 0,
    subscribe(listener) {
      mockChannel.emitChange = listener;
      return jest.fn();
    },
  };
  return mockChannel;
}

beforeEach(() => {
  jest.useFakeTimers();
  token = "token";
  channel = createMockChannel();
  nextChannel = createMockChannel();
  otherChannel = createMockChannel();
  reportError = jest.fn();
  const api = { call: async () => ({ retained_revision: 0 }) };
  runner = createSyncRunner([[channel, nextChannel], [otherChannel]], {
    api,
    getToken: () => token,
    reportError,
  });
  stopWatching = runner.watchChanges();
});
afterEach(() => stopWatching());

test("several changes within a second start one run", async () => {
  channel.emitChange();
  channel.emitChange();
  await jest.runAllTimersAsync();
  expect(channel.sync).toHaveBeenCalledTimes(1);
});

test("a guest's change starts no run", async () => {
  token = null;
  channel.emitChange();
  await jest.runAllTimersAsync();
  expect(channel.sync).not.toHaveBeenCalled();
});

test("a failing run is retried after 2, 4 and 8 seconds", async () => {
  const startTime = Date.now();
  const runTimes = [];
  channel.sync.mockImplementation(async () => {
    runTimes.push(Date.now() - startTime);
    throw new ApiFailure("offline");
  });
  await runner.syncNow();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(runTimes).toEqual([0, 2000, 6000, 14_000]);
});

describe("after a Retry-After of one hour", () => {
  beforeEach(async () => {
    channel.sync.mockRejectedValueOnce(new ApiFailure("rate_limited", {}, undefined, HOUR_MS));
    await runner.syncNow();
    channel.sync.mockClear();
  });

  test("neither a change nor `syncNow` starts a run within the hour", async () => {
    channel.emitChange();
    await runner.syncNow();
    await jest.advanceTimersByTimeAsync(HOUR_MS - 1);
    expect(channel.sync).not.toHaveBeenCalled();
  });

  test("the channel runs again when the hour ends", async () => {
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(channel.sync).toHaveBeenCalledTimes(1);
  });

  test("another session runs at once", async () => {
    token = "another token";
    await runner.syncNow();
    expect(channel.sync).toHaveBeenCalledTimes(1);
  });
});

test("a stalled channel does not block another group", async () => {
  channel.sync.mockReturnValue(new Promise(jest.fn()));
  void runner.syncNow();
  await jest.runAllTimersAsync();
  expect(otherChannel.sync).toHaveBeenCalledTimes(1);
});

test("only errors other than ApiFailure are reported", async () => {
  const error = new TypeError("unexpected");
  channel.sync.mockRejectedValue(error);
  otherChannel.sync.mockRejectedValue(new ApiFailure("offline"));
  await runner.syncNow();
  expect(reportError.mock.calls).toEqual([[error]]);
});

test("a failing channel stops the rest of its group", async () => {
  channel.sync.mockRejectedValue(new ApiFailure("offline"));
  await runner.syncNow();
  expect(nextChannel.sync).not.toHaveBeenCalled();
});

describe("after a session's first run fails", () => {
  beforeEach(async () => {
    channel.sync.mockRejectedValueOnce(new ApiFailure("offline"));
    await runner.syncNow();
  });

  test("the account is unreachable", () => {
    expect(runner.isAccountUnreachable()).toBe(true);
  });

  test("a subscriber sees the account become reachable at the retry", async () => {
    const states = [];
    runner.subscribe(() => states.push(runner.isAccountUnreachable()));
    await jest.runAllTimersAsync();
    expect(states).toEqual([false]);
  });

  test("another session's account is not unreachable", () => {
    token = "another token";
    expect(runner.isAccountUnreachable()).toBe(false);
  });
});

test("a failure after a successful run does not make the account unreachable", async () => {
  await runner.syncNow();
  channel.sync.mockRejectedValue(new ApiFailure("offline"));
  await runner.syncNow();
  expect(runner.isAccountUnreachable()).toBe(false);
});
