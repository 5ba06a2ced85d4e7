import { PERSISTED_STORES } from "@/stores/registry";
import { setUpTestServer } from "@/test-utils/server";
import { generateFixtureData } from "@/test-utils/upgradeFixture/generator";
import { readTables } from "@/test-utils/upgradeFixture/tables";

const INITIAL_STATES = PERSISTED_STORES.map((store) => [store.storageKey, store.getState()]);

describe("the upgrade fixture generator", () => {
  const server = setUpTestServer();
  let phoneStorage, phoneStates;

  beforeAll(async () => {
    ({ phoneStorage, phoneStates } = await generateFixtureData(server));
  });

  test("inserts rows into every table", async () => {
    const rowsByTable = await readTables(server.pool);
    const emptyTables = Object.keys(rowsByTable).filter((name) => !rowsByTable[name].length);
    expect(emptyTables).toEqual([]);
  });

  test.each(INITIAL_STATES)("saves a changed state of %s", (storageKey, initialState) => {
    expect(phoneStorage[storageKey]).toBeDefined();
    expect(phoneStates[storageKey]).not.toEqual(initialState);
  });
});
