import type { Page } from "@playwright/test";

import { createSessionEntries } from "@/dev/previewSession";
import type { MemberCaller } from "@/dev/server/callers";
import type { TestServer } from "@/test-utils/server";

const API = "**/api/**";

export function createStorageState(
  origin: string,
  { token, call, inject, ...account }: MemberCaller,
) {
  const entries = Object.entries(createSessionEntries(token, account));
  const localStorage = entries.map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin, localStorage }] };
}

/** Returns locators and actions for `page`. A string must match a whole name; a pattern, part of one. */
export function createPhoneDriver(page: Page, server: TestServer) {
  const role = (kind, name: string | RegExp) => page.getByRole(kind, { name, exact: true });
  const openPicker = (label: string) => page.locator(`[aria-label^="${label}, "]:visible`).click();
  const phone = {
    page,
    role,
    button: (name: string | RegExp) => role("button", name),
    field: (name: string | RegExp) => role("textbox", name).or(role("searchbox", name)),
    text: (text: string | RegExp) =>
      page.getByText(text, { exact: true }).filter({ visible: true }),
    tap: (name: string | RegExp) => phone.button(name).click(),
    /** A bottom tab or a segment. */
    openTab: (name: string) => role("tab", name).click(),
    confirm: (name: string) =>
      page.getByRole("alertdialog").getByRole("button", { name, exact: true }).click(),
    /** Sets the `DateField` with this label to `date`, given as YYYY-MM-DD. */
    async pickDate(label: string, date: string) {
      await openPicker(label);
      const [year, month, day] = date.split("-").map(Number);
      const monthTitle = await page
        .getByRole("dialog")
        .getByText(/^\d{4}년 \d+월$/)
        .textContent();
      const [shownYear, shownMonth] = monthTitle.match(/\d+/g).map(Number);
      const monthOffset = (year - shownYear) * 12 + month - shownMonth;
      for (let step = 0; step < Math.abs(monthOffset); step++)
        await phone.button(monthOffset > 0 ? "다음 달" : "이전 달").press("Enter");
      await role("radio", new RegExp(`${month}월 ${day}일`)).click();
    },
    /** Sets the `TimeField` with this label to `time`, given as HH:mm in steps of five minutes. */
    async pickTime(label: string, time: string) {
      await openPicker(label);
      const [hour, minute] = time.split(":");
      await role("radio", `${hour}시`).click();
      await role("radio", `${minute}분`).click();
      await phone.tap("확인");
    },
    restart: () => page.reload(),
    goOffline: () => page.route(API, (route) => route.abort()),
    async goOnline() {
      await page.unroute(API);
      await page.context().setOffline(true);
      await page.context().setOffline(false);
    },
    /** The next request to `urlPattern` reaches the server, but its response is lost. */
    dropNextResponse: (urlPattern: string) =>
      page.route(urlPattern, (route) => route.fetch().then(() => route.abort()), { times: 1 }),
    /** Goes through the open sign-in screen. A new member also gives a nickname. */
    async signIn(email: string, nickname?: string) {
      await phone.field("이메일").fill(email);
      await phone.tap("코드 받기");
      await phone.field("인증 코드").waitFor();
      await phone.field("인증 코드").fill(server.mailbox.codeFor(email));
      await phone.tap("확인");
      if (nickname) {
        await phone.field("닉네임").fill(nickname);
        await phone.tap("시작하기");
      }
      await role("heading", "로그인").waitFor({ state: "hidden" });
    },
  };
  return phone;
}

export type Phone = ReturnType<typeof createPhoneDriver>;
