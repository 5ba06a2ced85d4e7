import AsyncStorage from "@react-native-async-storage/async-storage";

import { useAccountStore } from "@/stores/account/account";
import { saveDraft, readDraft } from "@/stores/ui/drafts";
import { loadStores } from "@/stores/registry";
import { createSession } from "@/stores/account/session";

const DRAFT = { title: "냉장고 팝니다" };
let tokens, revokeToken, session;

beforeEach(async () => {
  await useAccountStore.saved();
  await AsyncStorage.clear();
  await loadStores(jest.fn());
  tokens = {};
  const tokenStore = {
    read: async (slot) => tokens[slot] ?? null,
    write: async (slot, value) => void (tokens[slot] = value),
  };
  revokeToken = jest.fn(async () => true);
  session = createSession(tokenStore, revokeToken);
});

test("a token found on a fresh install is discarded", async () => {
  tokens.active = "from before the reinstall";
  await session.restore();
  expect([session.getToken(), tokens.active]).toEqual([null, null]);
});

test("a token found on a fresh install is revoked, which ends its pushes", async () => {
  tokens.active = "before-reinstall";
  await session.restore();
  await session.settleSignOuts();
  expect(revokeToken.mock.calls).toEqual([["before-reinstall"]]);
});

test("signing in during a session revokes its token", async () => {
  await session.begin("first-token", { id: "mina" });
  await session.begin("second-token", { id: "junho" });
  await session.settleSignOuts();
  expect(revokeToken.mock.calls).toEqual([["first-token"]]);
});

test("a guest's work passes to the account, and leaves the phone at sign-out", async () => {
  saveDraft("post", DRAFT);
  await session.begin("token", { id: "mina" });
  expect(readDraft("post")).toEqual(DRAFT);
  await session.signOut();
  expect(readDraft("post")).toBeUndefined();
});

test.each([
  ["mina", DRAFT],
  ["junho", undefined],
])("after Mina's session expires, %s signs in and finds %j", async (id, draft) => {
  await session.begin("token", { id: "mina" });
  saveDraft("post", DRAFT);
  await session.expire();
  await session.begin("next token", { id });
  expect(readDraft("post")).toEqual(draft);
});

test.each([
  ["mina", DRAFT],
  ["junho", undefined],
])("after Mina's account store is corrupted, %s signs in and finds %j", async (id, expected) => {
  await session.begin("token", { id: "mina" });
  saveDraft("post", DRAFT);
  await useAccountStore.saved();
  await AsyncStorage.setItem(useAccountStore.storageKey, "{");
  await loadStores(jest.fn());
  await session.restore();

  await session.begin("next token", { id });

  expect(readDraft("post")).toEqual(expected);
});

test("work done after the account's deletion passes to the next account", async () => {
  await session.begin("token", { id: "mina" });
  await session.eraseDeletedAccount();
  saveDraft("post", DRAFT);
  await session.begin("next token", { id: "junho" });
  expect(readDraft("post")).toEqual(DRAFT);
});
