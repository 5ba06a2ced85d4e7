import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useDevice } from "@/providers/DeviceContext";
import { type Fix, readFix } from "@/services/map/location";

import { useDeferredFocus } from "@/hooks/navigation/useDeferredFocus";

export const FIX_QUERY_KEY = ["locationFix"];

/** Reads the position while the screen has focus, prompting for the permission the first time. */
export function useLocationFix(): UseQueryResult<Fix> {
  const { locator, crashReporter } = useDevice();
  return useQuery({
    queryKey: FIX_QUERY_KEY,
    async queryFn() {
      await locator.requestPermissionOnce().catch(crashReporter.report);
      return readFix(locator);
    },
    enabled: useDeferredFocus(),
    // The user may be returning from Settings with the permission changed.
    refetchOnWindowFocus: "always",
  });
}
