import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";

import { useDevice } from "@/providers/DeviceContext";
import { type Fix, readFix } from "@/services/map/location";
import { showToast } from "@/stores/ui/toast";

import { FIX_QUERY_KEY } from "./useLocationFix";

/** Reads the position on the user's request, first requesting access if location is disabled. */
export function useRequestLocation(): UseMutationResult<Fix, Error, void> {
  const { locator } = useDevice();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      if (!(await locator.isEnabled())) await locator.requestAccess();
      return readFix(locator);
    },
    onSuccess(fix) {
      queryClient.setQueryData(FIX_QUERY_KEY, fix);
      if (fix === "unavailable") showToast("현재 위치를 찾지 못했어요");
    },
    onError: () => showToast("설정에서 위치를 켜 주세요"),
  });
}
