import { subset } from "semver";

import { packages } from "@/package-lock.json";
import { engines } from "@/package.json";

test("every required dependency accepts each Node version in engines", () => {
  const conflicts = Object.entries(packages)
    .filter(([, dependency]) => !dependency.optional && dependency.engines?.node)
    .filter(([, dependency]) => !subset(engines.node, dependency.engines.node))
    .map(([name, dependency]) => `${name}: ${dependency.engines.node}`);
  expect(conflicts).toEqual([]);
});
