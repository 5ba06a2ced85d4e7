import { checkRevision } from "@/contract/sync";
import type { Api } from "@/services/api/client";
import { ApiFailure, getRetryAfterMs } from "@/services/api/failure";

import type { ShowMessage, SendRequest, SyncChannel } from "./channel";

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

/** The revision check fails first when offline, so a channel marks no change as sent in vain. */
async function syncChannel(
  channel: SyncChannel,
  token: string,
  options: RunnerOptions,
): Promise<void> {
  const sendRequest = bindToSession(token, options);
  const revision = channel.getLatestRevision();
  const { retained_revision } = await sendRequest(checkRevision, { query: { revision } });
  if (retained_revision < revision) await channel.recoverLostData(retained_revision, sendRequest);
  await channel.sync(sendRequest, options.showMessage);
}

function createChannelRunner(channel: SyncChannel, options: RunnerOptions): SyncRunner {
  let lastRun = Promise.resolve();
  let isQueued = false;
  let isWatching = false;
  let failureCount = 0;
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
      if (token) await syncChannel(channel, token, options);
      failureCount = 0;
    } catch (error) {
      if (!(error instanceof ApiFailure)) options.reportError(error);
      const retryAfterMs = getRetryAfterMs(error);
      if (retryAfterMs > 0) pause = { token, endsAt: Date.now() + retryAfterMs };
      cancelScheduledRun();
      scheduleRun(Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS));
      failureCount += 1;
    }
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

  return { watchChanges, syncNow, hasUnsyncedChanges: () => channel.hasUnsyncedChanges() };
}

/** Each of `channels` has one run at a time and its own backoff, so none blocks another. */
export function createSyncRunner(channels: SyncChannel[], options: RunnerOptions): SyncRunner {
  const runners = channels.map((channel) => createChannelRunner(channel, options));
  return {
    watchChanges() {
      const cleanups = runners.map((runner) => runner.watchChanges());
      return () => cleanups.forEach((cleanup) => cleanup());
    },
    syncNow: () => Promise.all(runners.map((runner) => runner.syncNow())),
    hasUnsyncedChanges: () => runners.some((runner) => runner.hasUnsyncedChanges()),
  };
}
