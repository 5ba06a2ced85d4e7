import { readdirSync } from "node:fs";

import { loadStores } from "@/stores/registry";

test("loadStores loads every persisted store", async () => {
  const fileNames = readdirSync("stores", { recursive: true }).filter((name) =>
    name.endsWith(".ts"),
  );
  const allExports = fileNames.flatMap((name) =>
    Object.entries(jest.requireActual(`@/stores/${name}`)),
  );
  const stores = allExports.filter(([, value]) => value.scope !== undefined);
  for (const [, store] of stores) jest.spyOn(store, "load");

  await loadStores(jest.fn());

  const unloadedStores = stores.filter(([, store]) => store.load.mock.calls.length === 0);
  expect(stores).not.toEqual([]);
  expect(unloadedStores.map(([name]) => name)).toEqual([]);
});
