import { test as base, expect } from "@playwright/test";

import { type Preview, startPreview } from "./preview";

interface Fixtures {
  preview: Preview;
  /** The real server with its jobs running, on an empty database of this test's own. */
  server: Preview["server"];
  /** Starts the app at a path, on a phone of its own. */
  openApp: Preview["openApp"];
}

export const test = base.extend<Fixtures>({
  async preview({ browser }, provide) {
    const preview = await startPreview(browser);
    await provide(preview);
    await preview.close();
  },
  server: ({ preview }, provide) => provide(preview.server),
  openApp: ({ preview }, provide) => provide(preview.openApp),
});

export { expect };
