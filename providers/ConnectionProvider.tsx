import { focusManager, onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { router } from "expo-router";
import { type PropsWithChildren, type ReactNode, useEffect, useState } from "react";
import { AppState } from "react-native";

import { endSession } from "@/contract/account";
import { addVersionCheck } from "@/services/api/appVersion";
import { createQueryClient, ENDPOINT_QUERY_FILTER } from "@/services/api/cache";
import { type Api, createApi } from "@/services/api/client";
import { getFailureCode } from "@/services/api/failure";
import type { Device } from "@/services/device";
import { useAccountStore } from "@/stores/account/account";
import { createSession, type Session } from "@/stores/account/session";
import { isAppOutdated, useFeedStore } from "@/stores/api/feeds";
import { SYNC_CHANNELS } from "@/stores/sync/channels";
import { createSyncRunner, type SyncRunner } from "@/stores/sync/runner";
import { showToast } from "@/stores/ui/toast";

import { useDevice } from "./DeviceContext";
import { createRequiredContext } from "./requiredContext";

const DELETED_MESSAGE = "계정이 삭제됐어요. 이 휴대폰에 있던 기록도 지웠어요";

interface Connection {
  api: Api;
  session: Session;
  sync: SyncRunner;
}

const [ConnectionContext, useConnection] = createRequiredContext<Connection>("connection");
export { useConnection };

function createConnection({
  apiUrl: baseUrl,
  appVersion,
  tokenStore,
  crashReporter,
}: Device): Connection {
  const session = createSession(tokenStore, (token) =>
    createApi({ baseUrl, getToken: () => token, onUnauthorized: () => undefined })
      .call(endSession, {})
      .then(
        () => true,
        (error: unknown) => getFailureCode(error) === "sign_in_required",
      ),
  );
  const uncheckedApi = createApi({
    baseUrl,
    getToken: session.getToken,
    onUnauthorized(reason) {
      if (reason === "account_deleted") {
        session.eraseDeletedAccount().then(() => showToast(DELETED_MESSAGE), crashReporter.report);
        return;
      }
      session.expire().catch(crashReporter.report);
      router.navigate("/sign-in");
    },
  });
  const api = addVersionCheck(uncheckedApi, () =>
    isAppOutdated(useFeedStore.getState(), appVersion),
  );
  const sync = createSyncRunner(SYNC_CHANNELS, {
    api,
    getToken: session.getToken,
    showMessage: showToast,
    reportError: crashReporter.report,
  });
  return { api, session, sync };
}

/** Wires the API client to the session, and the query cache to the member, network and app state. */
export function ConnectionProvider({ children }: PropsWithChildren): ReactNode {
  const device = useDevice();
  const [connection] = useState(() => createConnection(device));
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    onlineManager.setEventListener(device.network.onChange);
    const subscription = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state === "active"),
    );
    return () => subscription.remove();
  }, [device]);

  // Resets the cache when `account.id` changes, so that no response reaches another member.
  useEffect(
    () =>
      useAccountStore.subscribe(({ account }, previous) => {
        if (account?.id === previous.account?.id) return;
        for (const query of queryClient.getQueryCache().getAll()) query.reset();
      }),
    [queryClient],
  );

  // Reloads the online screens when the server starts or stops requiring an update.
  useEffect(
    () =>
      useFeedStore.subscribe((cache, previous) => {
        if (isAppOutdated(cache, device.appVersion) !== isAppOutdated(previous, device.appVersion))
          void queryClient.resetQueries(ENDPOINT_QUERY_FILTER);
      }),
    [queryClient, device],
  );

  // Refetching waits for the render, which disables member-only queries after a sign-out.
  const accountId = useAccountStore((state) => state.account?.id);
  useEffect(() => {
    void queryClient.refetchQueries({ type: "active" }, { cancelRefetch: false });
  }, [queryClient, accountId]);

  return (
    <ConnectionContext value={connection}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ConnectionContext>
  );
}
