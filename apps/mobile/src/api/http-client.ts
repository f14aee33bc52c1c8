/** The client of the server's API: it adds a timeout, validates responses and classifies failures. */
import { ApiError, errorResponseSchema } from '@traffic/core/api/errors';
import type { z } from 'zod';

const DEFAULT_TIMEOUT_MS = 15_000;

/**
 * No valid response arrived: no connection, a timeout, or the page of a proxy or captive portal.
 * The server may or may not have processed the request.
 */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

export interface RequestOptions {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Starts with a slash, for example `/v1/incidents`. */
  path: string;
  query?: Record<string, string | number | undefined>;
  /** Sent as JSON. */
  body?: unknown;
  token?: string | null;
  /** Covers the response body too. */
  timeoutMs?: number;
  /** Android pauses timers in the background, so background callers abort on a clock tick. */
  signal?: AbortSignal;
}

/** Each request rejects with `ApiError` when the server refuses it, and else with `NetworkError`. */
export interface HttpClient {
  getUrl: (path: string) => string;
  requestJson: <Schema extends z.ZodType>(
    responseSchema: Schema,
    options: RequestOptions,
  ) => Promise<z.output<Schema>>;
  requestBytes: (options: RequestOptions) => Promise<Uint8Array>;
}

interface HttpClientOptions {
  serverUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
}

function createRequestInit({ method = 'GET', body, token }: RequestOptions): RequestInit {
  const headers: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};
  if (body === undefined) return { method, headers };
  return {
    method,
    headers: { ...headers, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
}

export function createHttpClient({ serverUrl, fetch }: HttpClientOptions): HttpClient {
  const getUrl = (path: string): string => serverUrl.replace(/\/+$/, '') + path;

  async function performRequest<Result>(
    options: RequestOptions,
    readBody: (response: Response) => Promise<Result>,
  ): Promise<Result> {
    const { path, query = {}, timeoutMs = DEFAULT_TIMEOUT_MS, signal } = options;
    const search = new URLSearchParams(
      Object.entries(query)
        .filter(([, value]) => value !== undefined)
        .map(([name, value]) => [name, String(value)]),
    ).toString();
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    if (signal?.aborted) abortRequest();
    signal?.addEventListener('abort', abortRequest);
    try {
      const response = await fetch(getUrl(search ? `${path}?${search}` : path), {
        ...createRequestInit(options),
        signal: controller.signal,
      });
      if (response.ok) return await readBody(response);
      const { code, message, retryAfterS } = errorResponseSchema.parse(await response.json());
      throw new ApiError(code, message, retryAfterS);
    } catch (error) {
      if (error instanceof ApiError) throw error;
      throw new NetworkError(`${options.method ?? 'GET'} ${path} received no valid response`, {
        cause: error,
      });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  return {
    getUrl,
    requestJson: (responseSchema, options) =>
      performRequest(options, async (response) => responseSchema.parse(await response.json())),
    requestBytes: (options) =>
      performRequest(options, async (response) => new Uint8Array(await response.arrayBuffer())),
  };
}
