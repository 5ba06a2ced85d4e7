import { HOUR_MS } from "@/contract/japanTime";
import { ApiFailure } from "@/services/api/failure";
import { createSyncRunner } from "@/stores/sync/runner";

let token, channel, otherChannel, runner, reportError, stopWatching;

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
  otherChannel = createMockChannel();
  reportError = jest.fn();
  const api = { call: async () => ({ retained_revision: 0 }) };
  runner = createSyncRunner([channel, otherChannel], {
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

test("a stalled channel does not block another", async () => {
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

describe("after a session's first run fails", () => {
  beforeEach(async () => {
    channel.sync.mockRejectedValueOnce(new ApiFailure("offline"));
    await runner.syncNow();
  });

  test("another channel's first sync is not failing", () => {
    expect(runner.isFirstSyncFailing(otherChannel)).toBe(false);
  });

  test("its first sync is failing", () => {
    expect(runner.isFirstSyncFailing(channel)).toBe(true);
  });

  test("a subscriber sees the retry succeed", async () => {
    const states = [];
    runner.subscribe(() => states.push(runner.isFirstSyncFailing(channel)));
    await jest.runAllTimersAsync();
    expect(states).toEqual([false]);
  });

  test("another session's first sync is not failing", () => {
    token = "another token";
    expect(runner.isFirstSyncFailing(channel)).toBe(false);
  });
});

test("a failure after a successful run is not one of the first sync", async () => {
  await runner.syncNow();
  channel.sync.mockRejectedValue(new ApiFailure("offline"));
  await runner.syncNow();
  expect(runner.isFirstSyncFailing(channel)).toBe(false);
});
