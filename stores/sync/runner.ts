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
  /** Whether a run of the current session has failed, and its channels have not synced in it yet. */
  isAccountUnreachable(): boolean;
  /** Invokes `listener` after each run, until the returned function is invoked. */
  subscribe(listener: () => void): () => void;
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

function createGroupRunner(
  channels: SyncChannel[],
  options: RunnerOptions,
  onRunEnd: () => void,
): Omit<SyncRunner, "subscribe"> {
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

  async function syncChannels(token: string): Promise<void> {
    const sendRequest = bindToSession(token, options);
    for (const channel of channels) await syncChannel(channel, sendRequest, options.showMessage);
  }

  async function runSync(): Promise<void> {
    isQueued = false;
    cancelScheduledRun();
    const token = options.getToken();
    if (pause && pause.token === token && Date.now() < pause.endsAt)
      return scheduleRun(pause.endsAt - Date.now());
    try {
      if (token) await syncChannels(token);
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
    const cleanups = channels.map((channel) =>
      channel.subscribe(() => {
        if (options.getToken() && channel.hasUnsyncedChanges()) scheduleRun(CHANGE_DELAY_MS);
      }),
    );
    return () => {
      isWatching = false;
      cleanups.forEach((cleanup) => cleanup());
      cancelScheduledRun();
    };
  }

  return {
    watchChanges,
    syncNow,
    hasUnsyncedChanges: () => channels.some((channel) => channel.hasUnsyncedChanges()),
    isAccountUnreachable: () =>
      lastRunToken === options.getToken() && lastSyncedToken !== lastRunToken,
  };
}

/**
 * Each of `groups` has one run at a time and its own backoff, so none blocks another. A run syncs the
 * group's channels in order, and stops at the first failure.
 */
export function createSyncRunner(groups: SyncChannel[][], options: RunnerOptions): SyncRunner {
  const listeners = new Set<() => void>();
  const runners = groups.map((channels) =>
    createGroupRunner(channels, options, () => listeners.forEach((listener) => listener())),
  );
  return {
    watchChanges() {
      const cleanups = runners.map((runner) => runner.watchChanges());
      return () => cleanups.forEach((cleanup) => cleanup());
    },
    syncNow: () => Promise.all(runners.map((runner) => runner.syncNow())),
    hasUnsyncedChanges: () => runners.some((runner) => runner.hasUnsyncedChanges()),
    isAccountUnreachable: () => runners.some((runner) => runner.isAccountUnreachable()),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
