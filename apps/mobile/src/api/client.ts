import { ApiError, isSessionError } from './errors';
import { createClient, type Client } from './generated/client';
import { zErrorResponse } from './generated/zod.gen';

export type ApiClient = Client;

export const REQUEST_TIMEOUT_MS = 15_000;
export const TRANSFER_TIMEOUT_MS = 120_000;

interface ApiClientOptions {
  apiUrl: string;
  fetch: typeof fetch;
  /** How long to wait for a response's headers. Its body gets TRANSFER_TIMEOUT_MS. */
  timeoutMs: number;
  token?: string;
  /** Aborts every request of the client. */
  signal?: AbortSignal;
  onSessionError?: (error: ApiError) => void;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  return createClient({
    baseUrl: options.apiUrl,
    auth: options.token,
    throwOnError: true,
    parseAs: 'json',
    fetch: async (request) => {
      const { status, text } = await fetchText(request, options);
      if (status >= 400) {
        const error = parseApiError(status, text);
        if (isSessionError(error)) options.onSessionError?.(error);
        throw error;
      }
      // The generated client skips validation for a 204 or a Content-Length of 0.
      // Dropping the status and the headers makes it validate every response.
      return new Response(text);
    },
  });
}

/** Reads a whole response, so that a timeout also covers a stalled body. */
async function fetchText(
  request: RequestInfo | URL,
  { fetch, timeoutMs, signal }: ApiClientOptions,
): Promise<{ status: number; text: string }> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, timeoutMs);
  if (signal?.aborted) abortRequest();
  signal?.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(request, { signal: controller.signal });
    clearTimeout(timer);
    timer = setTimeout(abortRequest, TRANSFER_TIMEOUT_MS);
    const text = await readText(response, controller.signal);
    return { status: response.status, text };
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

/** On Android, expo/fetch never settles `text()` of a response that is already aborted. */
function readText(response: Response, signal: AbortSignal): Promise<string> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = (): void =>
      reject(new Error('request was aborted before its body was read'));
    if (signal.aborted) rejectAsAborted();
    signal.addEventListener('abort', rejectAsAborted);
    response.text().then(resolve, reject);
  });
}

/** Throws if `text` is not the API's error body, as from a proxy or a captive portal. */
function parseApiError(status: number, text: string): ApiError {
  if (status === 413 && !text.startsWith('{')) {
    const message = 'This file is too large for the server.';
    return new ApiError(status, {
      code: 'content_too_large',
      message,
      details: {},
    });
  }
  return new ApiError(status, zErrorResponse.parse(JSON.parse(text)));
}
