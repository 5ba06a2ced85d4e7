import { useQuery, useQueryClient } from "@tanstack/react-query";

import { useDevice } from "@/providers/DeviceContext";
import type { PushPermission } from "@/services/notices/pushGateway";

const queryKey = ["pushPermission"];

interface PushPermissionControl {
  /** Refetched whenever the app returns to the foreground, e.g. from Settings. */
  permission: PushPermission | undefined;
  /** Shows the system prompt if `permission` is "undetermined". */
  requestPermission(): void;
  openSettings(): void;
}

export function usePushPermission(): PushPermissionControl {
  const { push, crashReporter } = useDevice();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({ queryKey, queryFn: push.getPermission, staleTime: 0 });
  return {
    permission,
    requestPermission() {
      if (permission !== "undetermined") return;
      push
        .requestPermission()
        .then((result) => queryClient.setQueryData(queryKey, result))
        .catch(crashReporter.report);
    },
    openSettings: () => void push.openSettings().catch(crashReporter.report),
  };
}
