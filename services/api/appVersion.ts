import { getConfig } from "@/contract/config";
import type { Endpoint, EndpointInput } from "@/contract/endpoint";
import { getPlace, listPlaces } from "@/contract/places";
import { getRate } from "@/contract/rate";
import { getWeather } from "@/contract/weather";

import type { Api } from "./client";
import { ApiFailure } from "./failure";

const ESSENTIAL_ENDPOINTS: Endpoint[] = [getConfig, getRate, getWeather, getPlace];

/** Compares two `major.minor.patch` versions. */
export function isOlderVersion(version: string, minVersion: string): boolean {
  const parts = version.split(".").map((part) => parseInt(part, 10));
  const differences = minVersion
    .split(".")
    .map((minPart, index) => (parts[index] ?? 0) - Number(minPart));
  return (differences.find((difference) => difference !== 0) ?? 0) < 0;
}

/** The feeds and the emergency screen's hospitals, which an outdated app still requests. */
function isEssentialRequest(endpoint: Endpoint, input: unknown): boolean {
  if (endpoint !== listPlaces) return ESSENTIAL_ENDPOINTS.includes(endpoint);
  return (input as EndpointInput<typeof listPlaces>).query.category === "hospital";
}

/** While `isOutdated()` is true, other than essential requests fail with "update_required" unsent. */
export function addVersionCheck(api: Api, isOutdated: () => boolean): Api {
  return {
    ...api,
    call: (endpoint, input, options) =>
      isOutdated() && !isEssentialRequest(endpoint, input)
        ? Promise.reject(new ApiFailure("update_required"))
        : api.call(endpoint, input, options),
  };
}
