import axios, { type AxiosRequestConfig } from "axios";

/** Half the app's request timeout, so that a cached value still reaches the app in time. */
const DEFAULT_TIMEOUT_MS = 5000;
const MAX_RESPONSE_BYTES = 1024 * 1024;

export interface Upstream {
  baseUrl: string;
  /** Covers the whole request, including a body that is streamed slowly. */
  timeoutMs?: number;
}

interface JsonRequest extends Pick<AxiosRequestConfig, "method" | "params" | "data" | "proxy"> {
  url: `/${string}`;
}

/** Keeps the query of `baseUrl`, which can hold an API key. */
function appendPath(baseUrl: string, path: string): string {
  const url = new URL(baseUrl);
  url.pathname = url.pathname.replace(/\/+$/, "") + path;
  return url.href;
}

/** Returns the response body. Rejects on a timeout, an oversized body or a status other than 2xx. */
export async function requestJson(
  { baseUrl, timeoutMs = DEFAULT_TIMEOUT_MS }: Upstream,
  request: JsonRequest,
): Promise<unknown> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const url = appendPath(baseUrl, request.url);
    const options = { ...request, url, signal, maxContentLength: MAX_RESPONSE_BYTES };
    return (await axios.request(options)).data;
  } catch (error) {
    const { method = "GET", url } = request;
    throw signal.aborted ? new Error(`${method} ${url} timed out after ${timeoutMs} ms.`) : error;
  }
}
