import AsyncStorage from "@react-native-async-storage/async-storage";

import { loadStores, PERSISTED_STORES } from "@/stores/registry";
import { setUpTestServer } from "@/test-utils/server";
import { generateFixtureData } from "@/test-utils/upgradeFixture/generator";

const DEFAULT_IMPLEMENTATIONS = {
  getItem: AsyncStorage.getItem.getMockImplementation(),
  setItem: AsyncStorage.setItem.getMockImplementation(),
};
const onError = jest.fn();
const server = setUpTestServer();
let phoneStorage, phoneStates;

function mockFailure(method, failingKey) {
  AsyncStorage[method].mockImplementation(async (key, value) => {
    if (key === failingKey) throw new Error(`${method} failed for ${key}.`);
    return DEFAULT_IMPLEMENTATIONS[method](key, value);
  });
}

beforeAll(async () => {
  ({ phoneStorage, phoneStates } = await generateFixtureData(server));
});

beforeEach(async () => {
  AsyncStorage.getItem.mockImplementation(DEFAULT_IMPLEMENTATIONS.getItem);
  AsyncStorage.setItem.mockImplementation(DEFAULT_IMPLEMENTATIONS.setItem);
  onError.mockClear();
  // Loading empty storage resets every store to its initial state.
  await AsyncStorage.clear();
  await loadStores(onError);
  await AsyncStorage.multiSet(Object.entries(phoneStorage));
});

describe.each(PERSISTED_STORES.map((store) => store.storageKey))("%s", (key) => {
  const storeName = key.replace("maido.", "");
  const otherStores = PERSISTED_STORES.filter(({ storageKey }) => storageKey !== key);

  function expectOtherStoresLoaded() {
    for (const store of otherStores) {
      expect(store.getState()).toMatchObject(phoneStates[store.storageKey]);
    }
  }

  test("a corrupt value is reported, and the other stores load", async () => {
    await AsyncStorage.setItem(key, phoneStorage[key].slice(0, -5));
    await loadStores(onError);
    expect(onError.mock.calls).toEqual([[storeName, "damaged"]]);
    expectOtherStoresLoaded();
  });

  test("a failed read is reported, and the other stores load", async () => {
    mockFailure("getItem", key);
    await loadStores(onError);
    expect(onError.mock.calls).toEqual([[storeName, "unreadable"]]);
    expectOtherStoresLoaded();
  });

  test("a failed write is reported, and the other stores are saved", async () => {
    await AsyncStorage.clear();
    await loadStores(onError);
    mockFailure("setItem", key);

    for (const store of PERSISTED_STORES) store.setState(phoneStates[store.storageKey]);
    await loadStores(onError);

    expect(onError.mock.calls).toEqual([[storeName, "unwritable"]]);
    expectOtherStoresLoaded();
  });
});
