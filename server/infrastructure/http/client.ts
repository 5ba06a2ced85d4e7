import axios from "axios";

/** Half the app's request timeout, so that a cached value still reaches the app in time. */
const DEFAULT_TIMEOUT_MS = 5000;
const MAX_RESPONSE_BYTES = 1024 * 1024;

export interface Upstream {
  baseUrl: string;
  /** Covers the whole request, including a body that is streamed slowly. */
  timeoutMs?: number;
}

export async function fetchJson(
  { baseUrl, timeoutMs = DEFAULT_TIMEOUT_MS }: Upstream,
  path: string,
  params?: Record<string, string | number>,
): Promise<unknown> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const options = { baseURL: baseUrl, params, signal, maxContentLength: MAX_RESPONSE_BYTES };
    return (await axios.get(path, options)).data;
  } catch (error) {
    throw signal.aborted ? new Error(`GET ${path} timed out after ${timeoutMs} ms.`) : error;
  }
}
