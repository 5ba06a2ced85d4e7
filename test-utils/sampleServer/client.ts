import axios from "axios";
import nodeAxios from "axios/dist/node/axios.cjs";
import { act } from "expo-router/testing-library";
import { fork } from "node:child_process";
import { once } from "node:events";

/** Longer than the search debounce, and shorter than any polling interval. */
const TIMER_STEP_MS = 250;

/**
 * Starts a server with the sample data, and lets the app's requests reach it. It runs in a child
 * process because the server's dependencies do not load under the phone presets.
 */
export async function startSampleServer() {
  const child = fork(require.resolve("./main.ts"), { execArgv: ["--import", "tsx"] });
  const exit = once(child, "exit");
  const [fixtures] = await Promise.race([
    once(child, "message"),
    exit.then(([code]) => Promise.reject(new Error(`The sample server exited with code ${code}.`))),
  ]);

  const pendingRequests = [];
  const sendRequest = nodeAxios.getAdapter("http");
  axios.defaults.adapter = (config) => {
    const request = sendRequest({ ...config, proxy: false, timeout: 0 });
    pendingRequests.push(request);
    return request;
  };

  return {
    ...fixtures,
    /** Resolves once every response has been rendered and has caused no further request. */
    async waitForRequests() {
      do {
        await act(() => Promise.allSettled(pendingRequests.splice(0)));
        await act(() => jest.advanceTimersByTimeAsync(TIMER_STEP_MS));
      } while (pendingRequests.length > 0);
    },
    async stop() {
      child.disconnect();
      await exit;
    },
  };
}
