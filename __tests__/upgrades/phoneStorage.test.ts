import AsyncStorage from "@react-native-async-storage/async-storage";

import { loadStores, PERSISTED_STORES } from "@/stores/registry";
import {
  listFixtureVersions,
  readPhoneStates,
  readPhoneStorage,
} from "@/test-utils/upgradeFixture/files";

describe.each(listFixtureVersions())("the phone storage of version %s", (version) => {
  const storage = readPhoneStorage(version);
  const expectedStates = readPhoneStates(version);
  const onError = jest.fn();

  beforeAll(async () => {
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(Object.entries(storage));
    await loadStores(onError);
  });

  test("loads without an error", () => {
    expect(onError).not.toHaveBeenCalled();
  });

  test.each(Object.keys(expectedStates))("keeps every value of %s", (key) => {
    const store = PERSISTED_STORES.find(({ storageKey }) => storageKey === key);
    expect(store.getState()).toMatchObject(expectedStates[key]);
  });

  test("keeps every value after a save and a restart", async () => {
    for (const store of PERSISTED_STORES) store.setState({});
    await loadStores(onError);
    const states = PERSISTED_STORES.map((store) => [store.storageKey, store.getState()]);
    expect(Object.fromEntries(states)).toMatchObject(expectedStates);
  });
});
