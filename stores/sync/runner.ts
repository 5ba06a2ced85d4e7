import type { Api } from "@/services/api/client";
import { ApiFailure, getRetryAfterMs } from "@/services/api/failure";

import { type SendRequest, type ShowMessage, type SyncChannel, syncChannel } from "./channel";

/** Changes made within this delay are batched into one run. */
const CHANGE_DELAY_MS = 1000;
const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

export interface SyncRunner {
  /** Syncs after each change and retries failed runs, until the returned function is invoked. */
  watchChanges(): () => void;
  /** Resolves when a run that started after this invocation has ended. Never rejects. */
  syncNow(): Promise<unknown>;
  hasUnsyncedChanges(): boolean;
  /** Whether `channel` has run since sign-in or start, and every run has failed. */
  isFirstSyncFailing(channel: SyncChannel): boolean;
  /** Invokes `listener` after each run, until the returned function is invoked. */
  subscribe(listener: () => void): () => void;
}

interface ChannelRunner extends Pick<SyncRunner, "watchChanges" | "syncNow"> {
  isFirstSyncFailing(): boolean;
}

interface RunnerOptions {
  api: Pick<Api, "call">;
  getToken(): string | null;
  showMessage: ShowMessage;
  /** Receives every error that is not an ApiFailure. */
  reportError(error: unknown): void;
}

function bindToSession(token: string, { api, getToken }: RunnerOptions): SendRequest {
  function assertSession(): void {
    if (getToken() !== token) throw new ApiFailure("sign_in_required");
  }
  return async (endpoint, request, options) => {
    assertSession();
    const response = await api.call(endpoint, request, options);
    assertSession();
    return response;
  };
}

function createChannelRunner(
  channel: SyncChannel,
  options: RunnerOptions,
  onRunEnd: () => void,
): ChannelRunner {
  let lastRun = Promise.resolve();
  let isQueued = false;
  let isWatching = false;
  let failureCount = 0;
  let lastRunToken: string | null = null;
  let lastSyncedToken: string | null = null;
  /** Set by a Retry-After. It applies only to the session that received it. */
  let pause: { token: string | null; endsAt: number } | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRun(delayMs: number): void {
    if (isWatching) timer ??= setTimeout(syncNow, delayMs);
  }

  function cancelScheduledRun(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  async function runSync(): Promise<void> {
    isQueued = false;
    cancelScheduledRun();
    const token = options.getToken();
    if (pause && pause.token === token && Date.now() < pause.endsAt)
      return scheduleRun(pause.endsAt - Date.now());
    try {
      if (token) await syncChannel(channel, bindToSession(token, options), options.showMessage);
      lastSyncedToken = token;
      failureCount = 0;
    } catch (error) {
      if (!(error instanceof ApiFailure)) options.reportError(error);
      const retryAfterMs = getRetryAfterMs(error);
      if (retryAfterMs > 0) pause = { token, endsAt: Date.now() + retryAfterMs };
      cancelScheduledRun();
      scheduleRun(Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS));
      failureCount += 1;
    }
    lastRunToken = token;
    onRunEnd();
  }

  function syncNow(): Promise<void> {
    if (!isQueued) lastRun = lastRun.then(runSync);
    isQueued = true;
    return lastRun;
  }

  function watchChanges(): () => void {
    isWatching = true;
    const unsubscribe = channel.subscribe(() => {
      if (options.getToken() && channel.hasUnsyncedChanges()) scheduleRun(CHANGE_DELAY_MS);
    });
    return () => {
      isWatching = false;
      unsubscribe();
      cancelScheduledRun();
    };
  }

  function isFirstSyncFailing(): boolean {
    return lastRunToken === options.getToken() && lastSyncedToken !== lastRunToken;
  }

  return { watchChanges, syncNow, isFirstSyncFailing };
}

/** Each of `channels` has one run at a time and its own backoff, so none blocks another. */
export function createSyncRunner(channels: SyncChannel[], options: RunnerOptions): SyncRunner {
  const listeners = new Set<() => void>();
  const notifyListeners = (): void => listeners.forEach((listener) => listener());
  const runners = channels.map((channel) => createChannelRunner(channel, options, notifyListeners));
  return {
    watchChanges() {
      const cleanups = runners.map((runner) => runner.watchChanges());
      return () => cleanups.forEach((cleanup) => cleanup());
    },
    syncNow: () => Promise.all(runners.map((runner) => runner.syncNow())),
    hasUnsyncedChanges: () => channels.some((channel) => channel.hasUnsyncedChanges()),
    isFirstSyncFailing: (channel) =>
      runners[channels.indexOf(channel)]?.isFirstSyncFailing() ?? false,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
