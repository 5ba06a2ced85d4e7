import { getConfig } from "@/contract/config";
import { listPlaces } from "@/contract/places";
import { changePlans } from "@/contract/plans";
import { addVersionCheck, isOlderVersion } from "@/services/api/appVersion";
import { getFailureCode } from "@/services/api/failure";

test.each([
  ["1.1.0", "1.1.0", false],
  ["1.1.0", "1.1.1", true],
  ["1.9.0", "1.10.0", true],
  ["2.0.0", "1.10.5", false],
])("%s is older than %s: %s", (version, minVersion, expected) => {
  expect(isOlderVersion(version, minVersion)).toBe(expected);
});

test.each([
  ["the config", getConfig, {}, "sent"],
  ["hospitals", listPlaces, { query: { category: "hospital" } }, "sent"],
  ["all places", listPlaces, { query: {} }, "update_required"],
  ["a plan sync", changePlans, { body: { changes: [] } }, "update_required"],
])("the result of an outdated app's request for %s", async (_title, endpoint, input, expected) => {
  const api = addVersionCheck({ call: async () => "sent" }, () => true);
  expect(await api.call(endpoint, input).catch(getFailureCode)).toBe(expected);
});
