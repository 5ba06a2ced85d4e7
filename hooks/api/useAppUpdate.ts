import { Platform } from "react-native";

import { openLink } from "@/hooks/navigation/openLink";
import { useDevice } from "@/providers/DeviceContext";
import { isAppOutdated, useFeedStore } from "@/stores/api/feeds";
import type { Choice } from "@/services/ui/controls";

/** Whether this app is older than the `min_app_version` last received from the server. */
export function useIsUpdateRequired(): boolean {
  const { appVersion } = useDevice();
  return useFeedStore((cache) => isAppOutdated(cache, appVersion));
}

/** Returns an action that opens this platform's store, or undefined if the server names none. */
export function useOpenStoreAction(): Choice | undefined {
  const platform = Platform.OS === "android" ? "android" : "ios";
  const storeUrl = useFeedStore(({ config }) => config?.store_urls?.[platform]);
  return storeUrl ? { label: "업데이트", onPress: () => openLink(storeUrl) } : undefined;
}
