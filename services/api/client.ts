import axios, {
  AxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
  isAxiosError,
} from "axios";

import {
  type Endpoint,
  type InputPart,
  buildPath,
  type EndpointReply,
  type EndpointInput,
} from "@/contract/endpoint";
import { type ErrorReply, errorReply } from "@/contract/errors";

import { ApiFailure } from "./failure";

const TIMEOUT_MS = 10_000;
const DOWNLOAD_TIMEOUT_MS = 60_000;

export interface Api {
  /** Throws an ApiFailure. `options` goes to axios, for an abort signal or an upload. */
  call<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    options?: AxiosRequestConfig,
  ): Promise<EndpointReply<E>>;
  /** Downloads a large response, or resolves to null if it still matches `entityTag`. */
  revalidate<E extends Endpoint>(
    endpoint: E,
    entityTag: string | undefined,
  ): Promise<{ reply: EndpointReply<E>; entityTag?: string } | null>;
  /** The address and headers that fetch a path of the server as the present user. */
  locate(path: string): { uri: string; headers?: Record<string, string> };
}

interface ApiDependencies {
  baseUrl: string;
  getToken(): string | null;
  onUnauthorized(reason: ErrorReply["reason"]): void;
}

function bearer(token: string | null): Record<string, string> | undefined {
  return token ? { Authorization: `Bearer ${token}` } : undefined;
}

function toFailure(error: unknown): unknown {
  if (!isAxiosError(error) || error.code === AxiosError.ERR_CANCELED) return error;
  if (error.code === AxiosError.ETIMEDOUT) return new ApiFailure("timeout");
  const body: unknown = error.response?.data;
  // No answer, or a page from a proxy or a Wi-Fi login, means that our server was not reached.
  if (typeof body !== "object" || body === null) return new ApiFailure("offline");
  const refusal = errorReply.safeParse(body).data;
  const retryAfterMs = (Number(error.response?.headers["retry-after"]) || 0) * 1000;
  return new ApiFailure(
    refusal?.code ?? "internal",
    refusal?.fields,
    refusal?.reason,
    retryAfterMs,
  );
}

export function createApi({ baseUrl, getToken, onUnauthorized }: ApiDependencies): Api {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: TIMEOUT_MS,
    responseType: "json",
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
  });

  async function sendRequest(
    endpoint: Endpoint,
    input: unknown,
    options?: AxiosRequestConfig,
  ): Promise<AxiosResponse> {
    const { params, query, body } = input as Partial<Record<InputPart, unknown>>;
    const token = getToken();
    try {
      return await http.request({
        method: endpoint.method,
        url: buildPath(endpoint, params),
        params: query,
        data: body,
        ...options,
        headers: { ...bearer(token), ...options?.headers },
      });
    } catch (error) {
      const failure = toFailure(error);
      const isUnauthorized = failure instanceof ApiFailure && failure.code === "sign_in_required";
      // A late 401 for an earlier session must not end the present one.
      if (isUnauthorized && token === getToken()) onUnauthorized(failure.reason);
      throw failure;
    }
  }

  return {
    locate: (path) => ({ uri: http.getUri({ url: path }), headers: bearer(getToken()) }),
    async call(endpoint, input, options) {
      const response = await sendRequest(endpoint, input, options);
      return endpoint.reply && response.data;
    },
    async revalidate(endpoint, entityTag) {
      const options: AxiosRequestConfig = {
        headers: { "If-None-Match": entityTag },
        timeout: DOWNLOAD_TIMEOUT_MS,
        validateStatus: (status) => status === 200 || status === 304,
      };
      const { status, data, headers } = await sendRequest(endpoint, {}, options);
      return status === 304 ? null : { reply: data, entityTag: headers.etag };
    },
  };
}
