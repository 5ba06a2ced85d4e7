import type { MemberCaller } from "@/dev/server/callers";

import { setUpTestServer } from "./server";

type Send = () => Promise<unknown>;
/** Decides what happens to one request. `send` delivers it to the server. */
type Network = (send: Send) => Promise<unknown>;

class ConnectionLostError extends Error {}

export const deliverRequest: Network = (send) => send();
export const dropRequest: Network = () => Promise.reject(new ConnectionLostError());
export const dropResponse: Network = (send) => send().then(() => dropRequest(send));

/** Loads a private copy of the app's stores, with its own AsyncStorage mock. */
function loadAppModules() {
  // Each copy of axios would add its own listeners to Node's shared keep-alive sockets.
  const axios = jest.requireActual("axios");
  jest.doMock("axios", () => axios);
  let modules;
  jest.isolateModules(() => {
    modules = {
      ...jest.requireActual("@/services/api/client"),
      ...jest.requireActual("@/stores/checklists/checklists"),
      ...jest.requireActual("@/stores/planner/planner"),
      ...jest.requireActual("@/stores/registry"),
      ...jest.requireActual("@/stores/account/session"),
      ...jest.requireActual("@/stores/planner/planChannel"),
      ...jest.requireActual("@/stores/sync/runner"),
      ...jest.requireActual("@/stores/checklists/tickChannel"),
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
  const runner = app.createSyncRunner([app.planChannel, app.tickChannel], {
    api: { call: (endpoint, request) => device.network(() => api.call(endpoint, request)) },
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
