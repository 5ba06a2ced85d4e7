import { test as base, type BrowserContextOptions, expect } from "@playwright/test";

import type { MemberCaller } from "@/dev/server/callers";
import { hostPreview } from "@/dev/server/previewHost";
import { startTestServer, type TestServer } from "@/test-utils/server";

import { type Phone, createPhoneDriver, signedInStorage } from "./phone";

interface PhoneOptions extends BrowserContextOptions {
  /** Starts signed in as this member. */
  as?: MemberCaller;
  /** Sets the phone's clock, which `phone.page.clock` then controls. */
  time?: string;
  offline?: boolean;
}

interface Fixtures {
  /** The real server with its jobs running, on an empty database of this test's own. */
  server: TestServer & { url: string };
  /** Starts the app at a path, on a phone of its own. */
  openApp(path?: string, options?: PhoneOptions): Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  async server({}, provide) {
    const server = await startTestServer();
    const host = await hostPreview(server.app);
    await server.jobs.start();
    await provide({ ...server, url: host.url });
    host.close();
    await server.close();
  },

  async openApp({ browser, server }, provide) {
    const contexts = [];
    const crashes = [];
    await provide(async (path = "/", { as, time, offline, ...options } = {}) => {
      const storageState = as && signedInStorage(server.url, as);
      const context = await browser.newContext({ baseURL: server.url, storageState, ...options });
      contexts.push(context);
      const page = await context.newPage();
      page.on("pageerror", (error) => crashes.push(error));
      const phone = createPhoneDriver(page, server);
      if (time) await page.clock.install({ time });
      if (offline) await phone.goOffline();
      await page.goto(path);
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});

export { expect };
