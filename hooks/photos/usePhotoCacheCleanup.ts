import { Image } from "expo-image";
import { useEffect } from "react";

import { useDevice } from "@/providers/DeviceContext";
import { subscribeToDataErasure } from "@/stores/account/account";

/**
 * Clears the image caches when a member's data is erased from the phone. They are keyed by URL
 * alone, and hold photos that only that member's token could load.
 */
export function usePhotoCacheCleanup(): void {
  const { crashReporter } = useDevice();
  useEffect(
    () =>
      subscribeToDataErasure(() => {
        Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]).catch(crashReporter.report);
      }),
    [crashReporter],
  );
}
