import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { geocodeAddress } from "@/contract/geocoding";
import { metresBetween, type Point } from "@/contract/geography";
import { useConnection } from "@/providers/ConnectionProvider";
import { getQueryKey } from "@/services/api/cache";
import type { Api } from "@/services/api/client";
import { getFailureCode } from "@/services/api/failure";
import type { ConfirmedPin } from "@/services/places/placeDraft";

async function findPosition(api: Api, address: string): Promise<Point | null> {
  try {
    return await api.call(geocodeAddress, { query: { address } });
  } catch (error) {
    if (getFailureCode(error) === "not_found") return null;
    throw error;
  }
}

async function suggestPin(
  api: Api,
  address: string,
  pin: ConfirmedPin | null,
): Promise<Point | null> {
  if (pin?.address === address) return pin;
  const position = await findPosition(api, address);
  if (!position || !pin) return position;
  // An edit such as adding a floor geocodes to the same position, and `pin` is more exact than that.
  const previousPosition = await findPosition(api, pin.address);
  return previousPosition && metresBetween(position, previousPosition) === 0 ? pin : position;
}

/** Loads the position to offer for `address`, or null if it can't be geocoded. */
export function usePinSuggestion(
  address: string,
  pin: ConfirmedPin | null,
): UseQueryResult<Point | null> {
  const { api } = useConnection();
  return useQuery({
    queryKey: [...getQueryKey(geocodeAddress), "suggestion", address, pin],
    queryFn: () => suggestPin(api, address, pin),
    // A retry after a failure would replace the map while the member sets the pin.
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
  });
}
