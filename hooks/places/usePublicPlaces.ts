import { useMemo } from "react";

import type { PublicPlace } from "@/content/places/types";
import { useFeed } from "@/hooks/api/useFeed";
import { listPublicPlaces } from "@/services/places/bundledPlaces";

/** Returns the public places, with the operator's configuration applied. */
export function usePublicPlaces(): PublicPlace[] {
  const overrides = useFeed("config").value?.emergency_contacts;
  return useMemo(() => listPublicPlaces(overrides), [overrides]);
}
