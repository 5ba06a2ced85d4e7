import AsyncStorage from "@react-native-async-storage/async-storage";

import { loadStores, PERSISTED_STORES } from "@/stores/registry";
import type { TestServer } from "@/test-utils/server";

import { FIXTURE_TIME } from "./files";
import { createPhoneData } from "./phoneData";
import { createServerData } from "./serverData";

/**
 * Fills every table of `server` and every persisted store. Returns the GET `requests` that read the
 * server's data, the AsyncStorage values by key, and the stores' states by `storageKey`.
 */
export async function generateFixtureData(server: TestServer) {
  const onStoreError = jest.fn();
  server.clock.set(FIXTURE_TIME);
  await loadStores(onStoreError);
  const { member, requests } = await createServerData(server);
  await createPhoneData(member);
  await Promise.all(PERSISTED_STORES.map((store) => store.saved()));
  expect(onStoreError).not.toHaveBeenCalled();

  const storageEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const stateEntries = PERSISTED_STORES.map((store) => [store.storageKey, store.getState()]);
  return {
    requests,
    phoneStorage: Object.fromEntries(storageEntries),
    phoneStates: Object.fromEntries(stateEntries),
  };
}
