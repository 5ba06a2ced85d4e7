import { randomUUID } from "node:crypto";

import type { Endpoint } from "@/contract/endpoint";
import type { MemberCaller } from "@/dev/server/callers";

import { setUpTestServer } from "./server";

type Send = () => Promise<unknown>;
/** Decides what happens to one request. `send` delivers it to the server. */
type Network = (send: Send, endpoint: Endpoint) => Promise<unknown>;

class ConnectionLostError extends Error {}

export const deliverRequest: Network = (send) => send();
export const dropRequest: Network = () => Promise.reject(new ConnectionLostError());
/** Loses the response to each write. */
export const dropResponse: Network = (send, endpoint) =>
  endpoint.method === "GET" ? send() : send().then(() => dropRequest(send, endpoint));

export async function syncInOrder(...devices) {
  for (const device of devices) await device.sync();
}

/** Loads a private copy of the app's stores, with its own AsyncStorage mock. */
function loadAppModules() {
  // Each copy of axios would add its own listeners to Node's shared keep-alive sockets.
  const axios = jest.requireActual("axios");
  jest.doMock("axios", () => axios);
  let modules;
  jest.isolateModules(() => {
    modules = {
      storage: jest.requireActual("@react-native-async-storage/async-storage"),
      ...jest.requireActual("@/services/api/client"),
      ...jest.requireActual("@/stores/checklists/checklists"),
      ...jest.requireActual("@/stores/planner/planner"),
      ...jest.requireActual("@/stores/planner/planStore"),
      ...jest.requireActual("@/stores/trips/trips"),
      ...jest.requireActual("@/stores/trips/tripDays"),
      ...jest.requireActual("@/stores/expenses/expenses"),
      ...jest.requireActual("@/stores/registry"),
      ...jest.requireActual("@/stores/account/session"),
      ...jest.requireActual("@/stores/checklists/settings"),
      ...jest.requireActual("@/stores/learn/practice"),
      ...jest.requireActual("@/stores/learn/study"),
      ...jest.requireActual("@/stores/sync/channels"),
      ...jest.requireActual("@/stores/sync/records"),
      ...jest.requireActual("@/stores/sync/runner"),
      ...jest.requireActual("@/contract/collections"),
    };
  });
  return modules;
}

function throwStoreError(storeName: string, error: string): never {
  throw new Error(`Store ${storeName} is ${error}`);
}

/** The app's real stores, session, API client and sync runner, behind a replaceable `network`. */
async function startDevice(baseUrl: string, keychain: Record<string, string | null>) {
  const app = loadAppModules();
  const tokenStore = {
    read: async (key) => keychain[key] ?? null,
    write: async (key, token) => void (keychain[key] = token),
  };
  const session = app.createSession(tokenStore, async () => true);
  const { getToken } = session;
  const api = app.createApi({ baseUrl, getToken, onUnauthorized: session.expire });
  const runner = app.createSyncRunner(app.SYNC_CHANNELS, {
    api: {
      call: (endpoint, request) => device.network(() => api.call(endpoint, request), endpoint),
    },
    getToken,
    showMessage: (message) => device.messages.push(message),
    reportError(error) {
      if (!(error instanceof ConnectionLostError)) throw error;
    },
  });

  const device = {
    ...app,
    session,
    network: deliverRequest,
    messages: [],
    hasUnsyncedChanges: runner.hasUnsyncedChanges,
    addPlan: (title: string, stops = []) => app.createPlan({ title, date: "2027-01-09" }, stops),
    signIn: (member: MemberCaller) => {
      const { token, call, inject, ...account } = member;
      return session.begin(token, account);
    },
    async sync(network = deliverRequest) {
      device.network = network;
      await runner.syncNow();
    },
    async restart() {
      await app.loadStores(throwStoreError);
      await session.restore();
    },
    getPlans: () =>
      app.usePlannerStore
        .getState()
        .entries.flatMap(({ id, plan }) => (plan ? { id, ...plan } : [])),
    getTitles: () =>
      device
        .getPlans()
        .map(({ title }) => title)
        .sort(),
    getSettings: () => app.getRecords("checklist_settings").get(app.CHECKLIST_SETTINGS_KEY),
    answerWord: (word_id: number, correct: boolean) =>
      app.recordAttempt({ id: randomUUID(), mode: "reading", word_id, correct }),
    getProgress: () => app.useStudyStore.getState().progress,
    getDoneStepIds: () =>
      app.useTickStore
        .getState()
        .ticks.flatMap(({ item_id, done }) => (done ? item_id : []))
        .sort(),
  };
  await device.restart();
  return device;
}

/** Starts one loopback server for a Jest file, and returns factories of devices that use it. */
export function setUpSyncTests() {
  const server = setUpTestServer();
  let baseUrl: string;
  beforeAll(async () => {
    baseUrl = await server.app.listen({ host: "127.0.0.1", port: 0 });
  });

  const startGuestDevice = (keychain = {}) => startDevice(baseUrl, keychain);

  /** Signed in as `member`, and synced. */
  async function startMemberDevice(member: MemberCaller) {
    const device = await startGuestDevice();
    await device.signIn(member);
    await device.sync();
    return device;
  }

  return { server, startGuestDevice, startMemberDevice };
}
