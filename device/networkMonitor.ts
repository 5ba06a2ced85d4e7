import { addNetworkStateListener } from "expo-network";

import type { NetworkMonitor } from "@/services/device";

export const networkMonitor: NetworkMonitor = {
  onChange(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) =>
      listener(isConnected ?? true),
    );
    return () => subscription.remove();
  },
};
