import { waitFor } from "expo-router/testing-library";

import { renderApp } from "@/test-utils/renderApp";

// This test has its own file because a module is evaluated once for each test file.

/** Holds its state on `globalThis`, since an import can call it before this file's body runs. */
function mockEvaluate(moduleName) {
  globalThis.evaluatedModules = [...(globalThis.evaluatedModules ?? []), moduleName];
  return jest.requireActual(moduleName);
}

// Every guide imports `sources`, and every search index `fieldIndex`.
jest.mock("@/content/guides/sources", () => mockEvaluate("@/content/guides/sources"));
jest.mock("@/content/sights/rows", () => mockEvaluate("@/content/sights/rows"));
jest.mock("@/content/waste/rows/byStream", () => mockEvaluate("@/content/waste/rows/byStream"));
jest.mock("@/services/search/fieldIndex", () => mockEvaluate("@/services/search/fieldIndex"));

// The router evaluates a route when it first renders it.
jest.mock("@/app/(tabs)/places/index", () => mockEvaluate("@/app/(tabs)/places/index"));
jest.mock("@/app/(tabs)/community/index", () => mockEvaluate("@/app/(tabs)/community/index"));
jest.mock("@/app/(tabs)/learn/index", () => mockEvaluate("@/app/(tabs)/learn/index"));
jest.mock("@/app/(tabs)/my/index", () => mockEvaluate("@/app/(tabs)/my/index"));

const mockOnHomeMount = jest.fn();
jest.mock("@/components/home/SearchButton", () => {
  const { useEffect } = jest.requireActual("react");
  const { SearchButton: ActualSearchButton } = jest.requireActual("@/components/home/SearchButton");
  return {
    SearchButton() {
      useEffect(() => void mockOnHomeMount(globalThis.evaluatedModules ?? []), []);
      return <ActualSearchButton />;
    },
  };
});

test("Home mounts before any guide, sight, waste entry, search index or hidden tab is evaluated", async () => {
  renderApp("/");
  await waitFor(() => expect(mockOnHomeMount).toHaveBeenCalled());
  expect(mockOnHomeMount).toHaveBeenNthCalledWith(1, []);
  await waitFor(() => expect(globalThis.evaluatedModules).toContain("@/app/(tabs)/my/index"));
});
