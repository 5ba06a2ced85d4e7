import { type Browser, type BrowserContextOptions, expect } from "@playwright/test";

import type { MemberCaller } from "@/dev/server/callers";
import { hostPreview } from "@/dev/server/previewHost";
import { startTestServer } from "@/test-utils/server";

import { preventDoubleTaps } from "./clickSpacing";
import { createPhoneDriver, createStorageState } from "./phone";
import { enablePointerCapture } from "./pointerCapture";

interface PhoneOptions extends BrowserContextOptions {
  /** Starts signed in as this member. */
  as?: MemberCaller;
  /** Sets the phone's clock, which `phone.page.clock` then controls. */
  time?: string;
  offline?: boolean;
  /** Lets a click follow another at the same point without waiting. */
  allowDoubleTaps?: boolean;
}

/** Serves the exported preview beside a test server. `close` fails if a page threw an error. */
export async function startPreview(browser: Browser) {
  const server = await startTestServer();
  const host = await hostPreview(server.app);
  await server.jobs.start();
  const contexts = [];
  const pageErrors = [];

  return {
    server: { ...server, url: host.url },
    async openApp(
      path = "/",
      { as, time, offline, allowDoubleTaps, ...options }: PhoneOptions = {},
    ) {
      const storageState = as && createStorageState(host.url, as);
      const context = await browser.newContext({ baseURL: host.url, storageState, ...options });
      contexts.push(context);
      const page = await context.newPage();
      page.on("pageerror", (error) => pageErrors.push(error));
      const phone = createPhoneDriver(page, server);
      await enablePointerCapture(page);
      if (time) await page.clock.install({ time });
      if (!allowDoubleTaps) await preventDoubleTaps(page);
      if (offline) await phone.goOffline();
      await page.goto(path);
      return phone;
    },
    async close() {
      await Promise.all(contexts.map((context) => context.close()));
      host.close();
      await server.close();
      expect(pageErrors).toEqual([]);
    },
  };
}

export type Preview = Awaited<ReturnType<typeof startPreview>>;
