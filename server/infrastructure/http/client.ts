import axios, { type AxiosRequestConfig } from "axios";

/** Half the app's request timeout, so that a cached value still reaches the app in time. */
const DEFAULT_TIMEOUT_MS = 5000;
const MAX_RESPONSE_BYTES = 1024 * 1024;

export interface Upstream {
  baseUrl: string;
  /** Covers the whole request, including a body that is streamed slowly. */
  timeoutMs?: number;
}

type JsonRequest = Pick<AxiosRequestConfig, "method" | "url" | "params" | "data" | "proxy">;

/** Returns the response body. Rejects on a timeout, an oversized body or a status other than 2xx. */
export async function requestJson(
  { baseUrl, timeoutMs = DEFAULT_TIMEOUT_MS }: Upstream,
  request: JsonRequest,
): Promise<unknown> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const options = { ...request, baseURL: baseUrl, signal, maxContentLength: MAX_RESPONSE_BYTES };
    return (await axios.request(options)).data;
  } catch (error) {
    const { method = "GET", url } = request;
    throw signal.aborted ? new Error(`${method} ${url} timed out after ${timeoutMs} ms.`) : error;
  }
}
