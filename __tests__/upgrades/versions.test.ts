import { readFileSync } from "node:fs";

import { version } from "@/package.json";
import { listFixtureVersions } from "@/test-utils/upgradeFixture/files";

test("the fixtures are those of the changelog's versions", () => {
  const expectedVersions = readFileSync("CHANGELOG.md", "utf8").match(/(?<=^## )\d+\.\d+\.\d+/gm);
  expect(listFixtureVersions().sort()).toEqual(expectedVersions.sort());
});

test("the version in package.json has a fixture", () => {
  expect(listFixtureVersions()).toContain(version);
});
