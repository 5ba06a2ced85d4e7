import { useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect, useEffectEvent } from "react";

import { listComments } from "@/contract/comments";
import { listMyMeetups } from "@/contract/meetups";
import { getPlace } from "@/contract/places";
import { getPost } from "@/contract/posts";
import { type PushPayload, setPushToken } from "@/contract/push";
import { useConnection } from "@/providers/ConnectionProvider";
import { useDevice } from "@/providers/DeviceContext";
import { invalidateEndpoints } from "@/services/api/cache";
import { ApiFailure } from "@/services/api/failure";
import { CHAT_QUERIES, INBOX_QUERIES, PLACE_LIST_QUERIES } from "@/services/api/queryGroups";
import { closeDialogs } from "@/stores/ui/dialogs";

import { useAccount } from "@/hooks/account/useAccount";
import { useOpenNotice } from "./useOpenNotice";
import { usePushPermission } from "./usePushPermission";
import { useWhenReachable } from "@/hooks/api/useWhenReachable";

/** Uploads the token on sign-in, reconnect and foreground, which also covers token rotation. */
function usePushTokenUpload(): void {
  const { push, crashReporter } = useDevice();
  const { api, session } = useConnection();
  const memberId = useAccount()?.id;
  const { permission } = usePushPermission();

  const uploadToken = useCallback(async () => {
    if (!memberId || permission !== "granted") return;
    try {
      const address = await push.registerToken();
      if (address && session.getToken()) await api.call(setPushToken, { body: address });
    } catch (error) {
      // `useWhenReachable` retries a failed request.
      if (!(error instanceof ApiFailure)) crashReporter.report(error);
    }
  }, [api, session, push, crashReporter, memberId, permission]);

  useWhenReachable(uploadToken);
}

/** Registers this device for pushes, and handles received and tapped ones. Mount it once. */
export function usePushes(): void {
  const { push } = useDevice();
  const queryClient = useQueryClient();
  const openNotice = useOpenNotice();
  const handlePushTap = useEffectEvent((payload: PushPayload) => {
    closeDialogs();
    openNotice(payload);
  });

  usePushTokenUpload();

  useEffect(() => {
    const staleEndpoints = [
      ...INBOX_QUERIES,
      ...CHAT_QUERIES,
      getPost,
      listComments,
      listMyMeetups,
      getPlace,
      ...PLACE_LIST_QUERIES,
    ];
    return push.onReceive(() => invalidateEndpoints(queryClient, staleEndpoints));
  }, [push, queryClient]);

  useEffect(() => push.onOpen((payload) => handlePushTap(payload)), [push]);
}
